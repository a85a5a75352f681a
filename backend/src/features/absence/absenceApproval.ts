import { randomUUID } from 'node:crypto';
import type { AbsenceFigures } from '@hourwell/api/absence';
import { decideAbsence, decideChange, workDatesReached } from '@hourwell/domain/absence';
import { assertAffordable } from '@hourwell/domain/balances';
import { datesIn } from '@hourwell/domain/calendar';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { Task } from '@hourwell/domain/tasks';
import type { Database } from '../../server';
import { readAhead } from '../balances/readAhead';
import type { ApprovalHandler } from '../tasks/ApprovalHandler';
import { employeeOf } from '../tasks/employeeOf';
import { reportLateSchedule } from '../time-report/reportLateSchedule';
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

  async describe(ctx, task) {
    const [absence, employee] = await Promise.all([
      absenceOf(ctx.db, task),
      employeeOf(ctx.db, task),
      readAhead(ctx, task.employeeId),
    ]);
    return figuresOf(ctx, employee, absence);
  },

  async decide(ctx, tx, { task, employee, decision }) {
    const [absence, ready] = await Promise.all([
      absenceOf(tx, task),
      readAhead({ ...ctx, db: tx }, employee.id),
    ]);
    const isNew = absence.status === 'pending';
    if (isNew && decision.outcome === 'approved') {
      const costing = await loadCosting(ready, employee, absence);
      assertAffordable(costing && costing.effectOf(absence), absence);
    }
    const decided = isNew
      ? [decideAbsence(absence, decision)]
      : decideChange(absence, decision, ctx.organisation.absence, `${employee.id}_${randomUUID()}`);
    for (const one of decided) await saveAbsence(tx, one);
    if (decision.outcome === 'approved')
      await reportLateSchedule(ctx, tx, employee, datesIn(workDatesReached(absence)));
  },
};
