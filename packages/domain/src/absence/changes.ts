import { z } from 'zod';
import { calendarDateSchema, type DateRange, type Instant, isWithin } from '../calendar';
import { idSchema } from '../input';
import type { Decision } from '../tasks';
import { type Absence, type AbsenceChange, type AbsenceExtent, isWaiting, pendingChange } from './Absence';
import { absenceRefusal } from './absenceRefusal';
import { absenceCommentSchema, decideAbsence, newAbsence } from './application';
import { absenceDates, partOf } from './coverage';
import type { AbsenceSettings } from './settings';

const MOST_CHANGES = 100;

export const changeRequestSchema = z.strictObject({
  id: idSchema.max(64),
  kind: z.enum(['cancel', 'sick']),
  from: calendarDateSchema,
  to: calendarDateSchema,
  comment: absenceCommentSchema.default(''),
});

export type ChangeRequest = z.output<typeof changeRequestSchema>;

const sickType = ({ types }: AbsenceSettings) => types.find(({ kind, active }) => active && kind === 'sick');

/** What its owner can ask for now. */
export function possibleChanges(absence: Absence, settings: AbsenceSettings): AbsenceChange['kind'][] {
  if (absence.status !== 'approved' || pendingChange(absence) || absence.changes.length >= MOST_CHANGES)
    return [];
  return absence.type.kind !== 'sick' && sickType(settings) ? ['cancel', 'sick'] : ['cancel'];
}

/** `withdraw` takes back whatever waits: the application, or a change to it. */
export type AbsenceAction = 'withdraw' | AbsenceChange['kind'];

export const ownerActions = (absence: Absence, settings: AbsenceSettings): AbsenceAction[] =>
  isWaiting(absence) ? ['withdraw'] : possibleChanges(absence, settings);

const datesTakenOut = (absence: AbsenceExtent, range: DateRange) =>
  absenceDates(absence).filter((date) => isWithin(date, range));

export function requestChange(
  absence: Absence,
  request: ChangeRequest,
  settings: AbsenceSettings,
  now: Instant,
): Absence {
  if (!possibleChanges(absence, settings).includes(request.kind)) throw absenceRefusal('not-changeable');
  if (request.to < request.from) throw absenceRefusal('ends-before-start');
  // Sick days beyond the absence would otherwise be dropped without a word.
  if (request.from < absence.from || request.to > absence.to || datesTakenOut(absence, request).length === 0)
    throw absenceRefusal('no-dates', { from: absence.from, to: absence.to });
  const change: AbsenceChange = {
    ...request,
    status: 'pending',
    requestedAt: now,
    decisionComment: null,
  };
  return { ...absence, changes: [...absence.changes, change] };
}

export const closeChange = (
  absence: Absence,
  status: Exclude<AbsenceChange['status'], 'pending'>,
  decisionComment: string | null = null,
): Absence => ({
  ...absence,
  changes: absence.changes.map((change) =>
    change.status === 'pending' ? { ...change, status, decisionComment } : change,
  ),
});

export function withoutDates(absence: Absence, range: DateRange): Absence {
  const rest = {
    ...absence,
    cancelledDates: [...absence.cancelledDates, ...datesTakenOut(absence, range)].sort(),
  };
  return absenceDates(rest).length > 0 ? rest : { ...rest, status: 'cancelled' };
}

/** The absence once its pending change is decided, followed by the sick leave that takes over its dates, if any. */
export function decideChange(
  absence: Absence,
  decision: Decision,
  settings: AbsenceSettings,
  sickLeaveId: string,
): Absence[] {
  const change = pendingChange(absence);
  if (!change) throw absenceRefusal('already-decided');
  const closed = closeChange(absence, decision.outcome, decision.comment);
  if (decision.outcome === 'rejected') return [closed];
  const rest = withoutDates(closed, change);
  if (change.kind === 'cancel') return [rest];

  const sickLeave = newAbsence(
    {
      ...partOf(absence, change),
      id: sickLeaveId,
      typeId: sickType(settings)?.id ?? '',
      comment: change.comment,
      acceptsUnpaid: false,
    },
    { userId: absence.userId, settings, now: change.requestedAt },
  );
  const cancelledDates = absence.cancelledDates.filter((date) => isWithin(date, change));
  return [rest, decideAbsence({ ...sickLeave, cancelledDates, replacesId: absence.id }, decision)];
}
