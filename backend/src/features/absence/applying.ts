import type { InputOf } from '@hourwell/api';
import type { AbsencePreview, previewAbsence as previewCall } from '@hourwell/api/absence';
import {
  type Absence,
  absenceRefusal,
  applicableDates,
  type Application,
  datesRefusal,
  isSameApplication,
  newAbsence,
  overlapRefusal,
} from '@hourwell/domain/absence';
import { assertAffordable } from '@hourwell/domain/balances';
import type { CallContext, Transaction } from '../../server';
import { previewAbsence } from '../balances/previewAbsence';
import { findAbsence, listAbsencesFrom } from './absenceRepository';
import { askForApproval, saveAbsence } from './absenceWrites';

const absenceOf = ({ caller, organisation, now }: CallContext, application: Application) =>
  newAbsence(
    { ...application, id: `${caller.id}_${application.id}` },
    { userId: caller.id, settings: organisation.absence, now },
  );

/** In a transaction, the query for the others makes one of two racing applications start over and find the other. */
async function examine(ctx: CallContext, tx: Transaction | null, absence: Absence) {
  const refusal = datesRefusal(absence, applicableDates(ctx.caller, ctx.today));
  if (refusal) return { refusal, effect: null };
  const [others, effect] = await Promise.all([
    listAbsencesFrom(tx ?? ctx.db, absence.userId, absence.from),
    previewAbsence(ctx, tx, ctx.caller, absence),
  ]);
  const overlap = overlapRefusal(absence, others);
  return { refusal: overlap, effect: overlap ? null : effect };
}

export async function preview(ctx: CallContext, input: InputOf<typeof previewCall>): Promise<AbsencePreview> {
  const { refusal, effect } = await examine(
    ctx,
    null,
    absenceOf(ctx, { ...input, comment: '', acceptsUnpaid: true }),
  );
  return { effect, refusal: refusal && refusal.toJSON() };
}

export const apply = (ctx: CallContext, application: Application) =>
  ctx.db.transaction(async (tx) => {
    const absence = absenceOf(ctx, application);
    const [stored, { refusal, effect }] = await Promise.all([
      findAbsence(tx, absence.id),
      examine(ctx, tx, absence),
    ]);
    if (stored && isSameApplication(stored, application)) return stored;
    if (stored) throw absenceRefusal('already-sent', { id: stored.id });
    if (refusal) throw refusal;
    assertAffordable(effect, absence);

    askForApproval(ctx, tx, absence, absence);
    return saveAbsence(tx, absence);
  });
