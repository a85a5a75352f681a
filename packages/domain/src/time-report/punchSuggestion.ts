import { type CalendarDate, instant, MS_PER_MINUTE, timeAt } from '../calendar';
import { type Minutes, minutes } from '../minutes';
import { Refusal } from '../refusal';
import { liesMostlyIn, matchingShift, without } from '../schedule';
import { addRows, removeRows } from './changeRows';
import { lineKey } from './gridLines';
import { punchedRemainder, sourceOf } from './punchedRemainder';
import type { EditOf, PunchChoice } from './ReportEdit';
import { ORDINARY } from './settings';
import { isCorrection } from './TimeReport';
import { orRefusal, timeRefusal } from './timeRefusal';
import {
  clockTimesOf,
  inClockOrder,
  ordinaryRow,
  realSpan,
  rowsOverlap,
  type TimeRow,
  totalMinutes,
} from './TimeRow';
import { plannedOn, type Timesheet, withReport, workedOn } from './Timesheet';

/** Punched time that is not in a day's rows, and what the employee can do with it. */
export interface PunchSuggestion {
  date: CalendarDate;
  pairs: TimeRow[];
  /** The day's total after each choice that would change it. */
  choices: { choice: Exclude<PunchChoice, 'dismiss'>; total: Minutes }[];
}

/** Typed hours say nothing of when they were worked, so they may be the same time as any pair. */
const mayBeSameTime = (row: TimeRow, pairs: readonly TimeRow[]) =>
  row.startsAt === null || pairs.some((pair) => pair.id === row.id || rowsOverlap(pair, row));

/**
 * What a pair can add to the counted time. One that lies mostly outside it, as overtime punched just before the
 * shift's end does, is cut to that part. Null for any other overlap.
 */
function additionOf(sheet: Timesheet, pair: TimeRow): TimeRow | null {
  const counted = workedOn(sheet, pair.date).filter((row) => rowsOverlap(pair, row));
  if (counted.length === 0) return pair;
  const [part, another] = without([realSpan(pair)], counted.map(realSpan));
  if (!part || another || pair.breakMinutes > 0 || 2 * (part.to - part.from) <= pair.minutes) return null;
  const startsAt = instant(part.from * MS_PER_MINUTE);
  const end = timeAt(instant(part.to * MS_PER_MINUTE), sheet.zone);
  return {
    ...pair,
    startsAt,
    start: timeAt(startsAt, sheet.zone),
    end,
    minutes: minutes(part.to - part.from),
  };
}

function isOffSchedule(sheet: Timesheet, pair: TimeRow) {
  const times = clockTimesOf(pair, sheet.zone);
  return !!times && !plannedOn(sheet, pair.date)?.shifts.some((shift) => liesMostlyIn(times, shift));
}

const isBookedAlike = (a: TimeRow, b: TimeRow) => lineKey(a) === lineKey(b) && a.comment === b.comment;

/** Punches say nothing of overtime or projects, so they correct plain ordinary time, or else the longest ordinary row. */
function rowToGiveWay(rows: readonly TimeRow[]) {
  const ordinary = rows.filter(({ timeCode }) => timeCode === ORDINARY);
  const plain = ordinary.find(({ dimensions, comment }) => !comment && Object.keys(dimensions).length === 0);
  return plain ?? ordinary.sort((a, b) => b.minutes - a.minutes)[0];
}

function replaceWith(sheet: Timesheet, date: CalendarDate, pairs: TimeRow[], rowId: string) {
  const displaced = workedOn(sheet, date).filter((row) => mayBeSameTime(row, pairs));
  const late = isCorrection({ date }, sheet.report);
  // What another report holds cannot be changed, so only the time beyond it is added.
  if (late && displaced.some((row) => !sheet.report.rows.includes(row))) {
    const beyond = minutes(totalMinutes(pairs) - totalMinutes(displaced));
    const source = sourceOf(pairs);
    const rows = beyond > 0 ? [ordinaryRow({ id: rowId, date, minutes: beyond, source })] : [];
    return dismiss(addRows(sheet, rows), pairs);
  }
  const yielding = rowToGiveWay(displaced);
  const replaced = displaced.filter((row) => yielding && isBookedAlike(row, yielding));
  const kept = displaced.filter((row) => !replaced.includes(row));
  const booked = yielding && { dimensions: yielding.dimensions, comment: yielding.comment };
  const shifts = (plannedOn(sheet, date)?.shifts ?? []).filter(
    ({ id }) => !late || replaced.some((row) => row.replacesShiftId === id),
  );
  const rows = inClockOrder(pairs).map((pair) => {
    const times = clockTimesOf(pair, sheet.zone);
    const shift = times && matchingShift(times, shifts);
    return { ...pair, ...booked, replacesShiftId: shift?.id ?? null };
  });
  const cleared = removeRows(sheet, (row) => replaced.some(({ id }) => id === row.id));
  if (kept.length === 0) return take(cleared, rows);

  const remainder = punchedRemainder(rows, kept, rowId);
  if (remainder.length === 0 && (yielding || totalMinutes(kept) > totalMinutes(pairs)))
    throw timeRefusal('punches-too-short', { date });
  // The pairs stay whole among the suggestions, so that a later one is weighed together with them.
  return dismiss(addRows(cleared, remainder), pairs);
}

function take(sheet: Timesheet, pairs: TimeRow[]) {
  const isLeft = (id: string) => !pairs.some((pair) => pair.id === id);
  return withReport(addRows(sheet, pairs), {
    suggestions: sheet.report.suggestions.filter(({ id }) => isLeft(id)),
    dismissedIds: sheet.report.dismissedIds.filter(isLeft),
  });
}

const dismiss = (sheet: Timesheet, pairs: TimeRow[]) =>
  withReport(sheet, {
    dismissedIds: [...new Set([...sheet.report.dismissedIds, ...pairs.map(({ id }) => id)])],
  });

export function answerSuggestion(sheet: Timesheet, { date, ids, choice }: EditOf<'punches'>, rowId: string) {
  const { suggestions, dismissedIds } = sheet.report;
  const pairs = suggestions.filter((pair) => pair.date === date && ids.includes(pair.id));
  if (choice === 'dismiss') return dismiss(sheet, pairs);
  if (pairs.length < ids.length) throw timeRefusal('punches-changed', { date });
  if (choice === 'replace') return replaceWith(sheet, date, pairs, rowId);
  return take(
    sheet,
    pairs.filter(({ id }) => !dismissedIds.includes(id)).map((pair) => additionOf(sheet, pair) ?? pair),
  );
}

/** Null when the day has no unanswered punches, or when they come to what is already reported. */
export function suggestionOn(sheet: Timesheet, date: CalendarDate): PunchSuggestion | null {
  const { suggestions, dismissedIds } = sheet.report;
  const pairs = inClockOrder(suggestions.filter((pair) => pair.date === date));
  const unanswered = pairs.filter(({ id }) => !dismissedIds.includes(id));
  if (unanswered.length === 0) return null;

  const worked = workedOn(sheet, date);
  const outcome = (choice: 'replace' | 'add') => {
    const ids = pairs.map(({ id }) => id);
    const after = orRefusal(() => answerSuggestion(sheet, { kind: 'punches', date, ids, choice }, 'preview'));
    return after instanceof Refusal ? [] : [{ choice, total: totalMinutes(workedOn(after, date)) }];
  };
  const [replace] = outcome('replace');
  const unchanged = replace?.total === totalMinutes(worked);
  // Hours that are handed in never give way to shorter punches, which may well be a call-out on top of them.
  const mayBeExtra =
    totalMinutes(pairs) < totalMinutes(worked.filter((row) => mayBeSameTime(row, pairs))) &&
    unanswered.every((pair) => isOffSchedule(sheet, pair));
  if (unchanged && !mayBeExtra) return null;
  const add = unanswered.every((pair) => additionOf(sheet, pair))
    ? outcome('add').filter(({ total }) => total !== replace?.total)
    : [];
  return { date, pairs, choices: replace && !unchanged ? [replace, ...add] : add };
}
