import { z } from 'zod';
import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  clockTimeSchema,
  type DateRange,
  dayCount,
  earlierDate,
  type Instant,
  laterDate,
  MIDNIGHT,
} from '../calendar';
import { idSchema, textSchema } from '../input';
import type { Person } from '../people';
import type { Refusal } from '../refusal';
import type { Shift } from '../schedule';
import type { Decision } from '../tasks';
import { type Absence, type AbsenceSpan, holdsDates } from './Absence';
import { absenceRefusal } from './absenceRefusal';
import { bothCover, firstOverlap } from './coverage';
import type { AbsenceSettings } from './settings';

const LONGEST_DAYS = 731;
const DAYS_BACK = 366;
const DAYS_AHEAD = 3 * 366;

export const absenceCommentSchema = textSchema(500);

export const applicationSchema = z.strictObject({
  id: idSchema.max(64),
  typeId: idSchema,
  from: calendarDateSchema,
  to: calendarDateSchema,
  fromTime: clockTimeSchema.nullable().default(null),
  toTime: clockTimeSchema.nullable().default(null),
  comment: absenceCommentSchema.default(''),
  acceptsUnpaid: z.boolean().default(false),
});

export type Application = z.output<typeof applicationSchema>;

export const endsBeforeStart = ({ from, to, fromTime, toTime }: AbsenceSpan) =>
  to < from || (to === from && toTime !== null && toTime <= (fromTime ?? MIDNIGHT));

/** The dates that a person can apply for: those of their employment that are counted here, and near enough. */
export function applicableDates(
  { balancesFrom, left }: Pick<Person, 'balancesFrom' | 'left'>,
  today: CalendarDate,
): DateRange {
  const horizon = addDays(today, DAYS_AHEAD);
  return {
    from: laterDate(balancesFrom, addDays(today, -DAYS_BACK)),
    to: earlierDate(left ?? horizon, horizon),
  };
}

export function datesRefusal(span: AbsenceSpan, applicable: DateRange): Refusal | null {
  if (endsBeforeStart(span)) return absenceRefusal('ends-before-start');
  if (dayCount(span) > LONGEST_DAYS) return absenceRefusal('too-long', { days: LONGEST_DAYS });
  if (span.from < applicable.from) return absenceRefusal('too-early', { date: applicable.from });
  return span.to > applicable.to ? absenceRefusal('too-late', { date: applicable.to }) : null;
}

/** `nightShifts` are the shifts of every `sharedNight`. */
export function overlapRefusal(
  absence: Absence,
  others: readonly Absence[],
  nightShifts: readonly Shift[],
): Refusal | null {
  const [date] = others
    .filter((other) => other.id !== absence.id && holdsDates(other))
    .flatMap(
      (other) =>
        firstOverlap(absence, other) ??
        nightShifts.find((shift) => bothCover(absence, other, shift))?.date ??
        [],
    )
    .sort();
  return date ? absenceRefusal('overlap', { date }) : null;
}

export function newAbsence(
  { typeId, ...application }: Application,
  { userId, settings, now }: { userId: string; settings: AbsenceSettings; now: Instant },
): Absence {
  const type = settings.types.find(({ id, active }) => active && id === typeId);
  if (!type) throw absenceRefusal('unknown-type');
  return {
    ...application,
    userId,
    type,
    status: 'pending',
    cancelledDates: [],
    changes: [],
    replacesId: null,
    createdAt: now,
    decidedBy: null,
    decidedAt: null,
    decisionComment: null,
  };
}

/** Tells a repeat from a form that was edited after an answer got lost. */
export const isSameApplication = (stored: Absence, application: Application) =>
  stored.type.id === application.typeId &&
  (['from', 'to', 'fromTime', 'toTime', 'comment'] as const).every(
    (field) => stored[field] === application[field],
  );

export const decideAbsence = (absence: Absence, { outcome, by, at, comment }: Decision): Absence => ({
  ...absence,
  status: outcome,
  decidedBy: by,
  decidedAt: at,
  decisionComment: comment,
});
