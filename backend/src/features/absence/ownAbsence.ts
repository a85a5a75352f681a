import type { InputOf } from '@hourwell/api';
import type { AbsenceDetail, requestAbsenceChange, withdrawAbsence } from '@hourwell/api/absence';
import { absenceRefusal, closeChange, ownerActions, requestChange } from '@hourwell/domain/absence';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext, Database } from '../../server';
import { readAhead } from '../balances/readAhead';
import { openTaskOf, withdrawTask } from '../tasks/taskWrites';
import { findAbsence } from './absenceRepository';
import { askForApproval, saveAbsence } from './absenceWrites';
import { figuresOf } from './figuresOf';

async function ownAbsence({ caller }: CallContext, db: Database, id: string) {
  const absence = await findAbsence(db, id);
  if (absence?.userId !== caller.id) throw commonRefusal('not-found');
  return absence;
}

export async function show(ctx: CallContext, { id }: { id: string }): Promise<AbsenceDetail> {
  const [absence, ready] = await Promise.all([ownAbsence(ctx, ctx.db, id), readAhead(ctx, ctx.caller.id)]);
  return {
    ...(await figuresOf(ready, ctx.caller, absence)),
    actions: ownerActions(absence, ctx.organisation.absence),
  };
}

export const askForChange = (
  ctx: CallContext,
  { absenceId, ...request }: InputOf<typeof requestAbsenceChange>,
) =>
  ctx.db.transaction(async (tx) => {
    const absence = await ownAbsence(ctx, tx, absenceId);
    const earlier = absence.changes.find(({ id }) => id === request.id);
    if (earlier?.kind === request.kind && earlier.from === request.from && earlier.to === request.to)
      return absence;
    if (earlier) throw absenceRefusal('already-sent', { id: absence.id });
    const { balancesFrom } = ctx.caller;
    if (absence.from < balancesFrom && request.from < balancesFrom)
      throw absenceRefusal('too-early', { date: balancesFrom });

    const changed = requestChange(absence, request, ctx.organisation.absence, ctx.now);
    askForApproval(ctx, tx, changed, request);
    return saveAbsence(tx, changed);
  });

export const withdraw = (ctx: CallContext, { id, changeId }: InputOf<typeof withdrawAbsence>) =>
  ctx.db.transaction(async (tx) => {
    const task = { kind: 'approve_absence', refId: id } as const;
    const [absence] = await Promise.all([ownAbsence(ctx, tx, id), openTaskOf(tx, task)]);
    const waiting = changeId ? absence.changes.find((change) => change.id === changeId) : absence;
    if (!waiting) throw commonRefusal('not-found');
    if (waiting.status === 'withdrawn') return absence;
    if (waiting.status !== 'pending') throw absenceRefusal('already-decided');

    await withdrawTask(tx, task);
    return saveAbsence(
      tx,
      changeId ? closeChange(absence, 'withdrawn') : { ...absence, status: 'withdrawn' },
    );
  });
