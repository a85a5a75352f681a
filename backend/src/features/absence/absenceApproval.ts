import { randomUUID } from 'node:crypto';
import type { AbsenceFigures } from '@hourwell/api/absence';
import { decideAbsence, decideChange } from '@hourwell/domain/absence';
import { assertAffordable } from '@hourwell/domain/balances';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { Task } from '@hourwell/domain/tasks';
import type { Database } from '../../server';
import type { ApprovalHandler } from '../tasks/ApprovalHandler';
import { findAbsence } from './absenceRepository';
import { saveAbsence } from './absenceWrites';
import { figuresOf } from './figuresOf';
import { loadCosting } from './loadCosting';

async function absenceOf(db: Database, { refId }: Task) {
  const absence = await findAbsence(db, refId);
  if (!absence) throw commonRefusal('not-found');
  return absence;
}

/** Decides whatever waits: the application itself, or a change to it. */
export const absenceApproval: ApprovalHandler<AbsenceFigures> = {
  kind: 'approve_absence',
  describe: async (ctx, { task, employee }) => figuresOf(ctx, employee, await absenceOf(ctx.db, task)),

  async decide(ctx, tx, { task, employee, decision }) {
    const absence = await absenceOf(tx, task);
    const isNew = absence.status === 'pending';
    if (isNew && decision.outcome === 'approved') {
      const costing = await loadCosting({ ...ctx, db: tx }, employee, absence);
      assertAffordable(costing && costing.effectOf(absence), absence);
    }
    const decided = isNew
      ? [decideAbsence(absence, decision)]
      : decideChange(absence, decision, ctx.organisation.absence, `${employee.id}_${randomUUID()}`);
    for (const one of decided) await saveAbsence(tx, one);
  },
};
