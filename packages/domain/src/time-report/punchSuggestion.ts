import type { CalendarDate } from '../calendar';
import { type Minutes, minutes } from '../minutes';
import { Refusal } from '../refusal';
import { matchingShift } from '../schedule';
import { addRows, removeRows } from './changeRows';
import type { EditOf, PunchChoice } from './ReportEdit';
import { ORDINARY } from './settings';
import { isCorrection } from './TimeReport';
import { orRefusal, timeRefusal } from './timeRefusal';
import { clockTimesOf, inClockOrder, ordinaryRow, rowsOverlap, type TimeRow, totalMinutes } from './TimeRow';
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

function replaceWith(sheet: Timesheet, date: CalendarDate, pairs: TimeRow[], rowId: string) {
  const displaced = workedOn(sheet, date).filter((row) => mayBeSameTime(row, pairs));
  const late = isCorrection({ date }, sheet.report);
  // What another report holds cannot be changed, so only the time beyond it is added.
  if (late && displaced.some((row) => !sheet.report.rows.includes(row))) {
    const beyond = minutes(totalMinutes(pairs) - totalMinutes(displaced));
    const rows = beyond > 0 ? [ordinaryRow({ id: rowId, date, minutes: beyond, source: 'punch' })] : [];
    return dismiss(addRows(sheet, rows), pairs);
  }
  const [only] = displaced.length === 1 ? displaced : [];
  const booked = only?.timeCode === ORDINARY ? { dimensions: only.dimensions, comment: only.comment } : {};
  const rows = pairs.map((pair) => {
    const times = late ? null : clockTimesOf(pair, sheet.zone);
    const shift = times && matchingShift(times, plannedOn(sheet, date)?.shifts ?? []);
    return { ...pair, ...booked, replacesShiftId: shift?.id ?? null };
  });
  return take(
    removeRows(sheet, (row) => displaced.includes(row)),
    rows,
  );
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
    pairs.filter(({ id }) => !dismissedIds.includes(id)),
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
  const replace = outcome('replace');
  if (replace[0]?.total === totalMinutes(worked)) return null;
  const overlaps = worked.some((row) => unanswered.some((pair) => rowsOverlap(pair, row)));
  const add = overlaps ? [] : outcome('add').filter(({ total }) => total !== replace[0]?.total);
  return { date, pairs, choices: [...replace, ...add] };
}
