import type { InputOf } from '@hourwell/api';
import type { AbsencePreview, previewAbsence as previewCall } from '@hourwell/api/absence';
import { absenceRefusal, type Application, isSameApplication, newAbsence } from '@hourwell/domain/absence';
import { assertAffordable } from '@hourwell/domain/balances';
import type { CallContext } from '../../server';
import { findAbsence } from './absenceRepository';
import { askForApproval, saveAbsence } from './absenceWrites';
import { examine } from './examine';

const absenceOf = ({ caller, organisation, now }: CallContext, application: Application) =>
  newAbsence(
    { ...application, id: `${caller.id}_${application.id}` },
    { userId: caller.id, settings: organisation.absence, now },
  );

export async function preview(ctx: CallContext, input: InputOf<typeof previewCall>): Promise<AbsencePreview> {
  const { refusal, effect } = await examine(
    ctx,
    absenceOf(ctx, { ...input, comment: '', acceptsUnpaid: true }),
  );
  return { effect, refusal: refusal && refusal.toJSON() };
}

export const apply = (ctx: CallContext, application: Application) =>
  ctx.db.transaction(async (tx) => {
    const absence = absenceOf(ctx, application);
    const [stored, { refusal, effect }] = await Promise.all([
      findAbsence(tx, absence.id),
      examine({ ...ctx, db: tx }, absence),
    ]);
    if (stored && isSameApplication(stored, application)) return stored;
    if (stored) throw absenceRefusal('already-sent', { id: stored.id });
    if (refusal) throw refusal;
    assertAffordable(effect, absence);

    askForApproval(ctx, tx, absence, absence);
    return saveAbsence(tx, absence);
  });
