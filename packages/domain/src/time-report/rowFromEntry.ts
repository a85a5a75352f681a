import { addDays, type CalendarDate, type ClockTime, isWithin, minutesBetween } from '../calendar';
import { minutes } from '../minutes';
import { clockSpan, instantFrom, liesMostlyIn, matchingShift } from '../schedule';
import type { RowEntry } from './ReportEdit';
import { periodOf } from './TimeReport';
import { timeRefusal } from './timeRefusal';
import { ordinaryRow, type TimeRow } from './TimeRow';
import { plannedOn, type Timesheet } from './Timesheet';

interface Typed {
  date: CalendarDate;
  start: ClockTime;
  end: ClockTime;
}

/** Times typed on a day mean that day's shift where they can: 03:30 on a night shift is the next morning. */
function place(sheet: Timesheet, typed: Typed, staysOnItsDate: boolean) {
  const own = plannedOn(sheet, typed.date)?.shifts ?? [];
  const inOwnShift = [0, 1, -1]
    .map((days) => ({ ...typed, date: addDays(typed.date, days) }))
    .find((moved) => own.some((shift) => liesMostlyIn(moved, shift)));
  const asTyped = { startDate: inOwnShift?.date ?? typed.date, date: typed.date };
  if (inOwnShift || staysOnItsDate) return asTyped;

  const match = matchingShift(
    typed,
    sheet.days.flatMap((day) => day.shifts),
  );
  const period = periodOf(sheet.report);
  if (!match) return asTyped;
  if (isWithin(match.date, period) === isWithin(typed.date, period)) return { ...asTyped, date: match.date };
  if (liesMostlyIn(typed, match)) throw timeRefusal('other-period', { date: match.date });
  return asTyped;
}

function timesOf(sheet: Timesheet, entry: RowEntry, typed: Typed, before: TimeRow | undefined) {
  // A punch in the hour that a clock change repeats knows which of the two it was; its clock time does not.
  if (before?.date === typed.date && before.start === typed.start && before.end === typed.end)
    return { date: before.date, startsAt: before.startsAt, elapsed: before.minutes + before.breakMinutes };
  const { startDate, date } = place(sheet, typed, entry.replacesShiftId !== null);
  const { from, to } = clockSpan(typed);
  const startsAt = instantFrom(startDate, from, sheet.zone);
  const elapsed = minutesBetween(startsAt, instantFrom(startDate, to, sheet.zone));
  return { date, startsAt, elapsed };
}

/** Works out the entry's work date and minutes. Throws a refusal when it has none. */
export function rowFromEntry(sheet: Timesheet, entry: RowEntry): TimeRow {
  const { time, ...named } = entry;
  const day = plannedOn(sheet, entry.date);
  const replacing = day?.mode === 'discrepancy' && entry.replacesShiftId !== null;
  if (replacing && !day.shifts.some(({ id }) => id === entry.replacesShiftId))
    throw timeRefusal('unknown-shift', { date: entry.date });
  if ('minutes' in time) return ordinaryRow({ ...named, ...time, source: 'manual' });

  const before = sheet.report.rows.find(({ id }) => id === entry.id);
  const { date, startsAt, elapsed } = timesOf(sheet, entry, { date: entry.date, ...time }, before);
  if (time.breakMinutes >= elapsed) throw timeRefusal('break-too-long');
  const worked = minutes(elapsed - time.breakMinutes);
  const sameTimes = before?.startsAt === startsAt && before.end === time.end && before.minutes === worked;
  return { ...named, ...time, date, startsAt, minutes: worked, source: sameTimes ? before.source : 'manual' };
}
