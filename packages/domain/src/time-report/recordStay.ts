import { dateAt, type Instant, minutesBetween, timeAt } from '../calendar';
import { minutes } from '../minutes';
import { breakSpan, matchingShift, type Shift, workDate } from '../schedule';
import { addRows, rowRefusal } from './changeRows';
import { clockTimesOf, inClockOrder, isPunched, ordinaryRow, realSpan, type TimeRow } from './TimeRow';
import { plannedOn, rowsOn, type Timesheet, withReport } from './Timesheet';
import { rowSpans } from './workedRows';

/** A shorter gap between two pairs is a slip of the thumb or an errand, not the day's break. */
const SHORTEST_BREAK_MINUTES = 15;

/** A closed pair of punches. Its id is that of the punch in. */
export interface Stay {
  id: string;
  from: Instant;
  to: Instant;
  /** Whether either time was given afterwards. */
  stated: boolean;
}

/** The stay as a row on its work date, with no break. */
export function stayRow({ id, from, to, stated }: Stay, shifts: readonly Shift[], zone: string): TimeRow {
  const times = { date: dateAt(from, zone), start: timeAt(from, zone), end: timeAt(to, zone) };
  const row = ordinaryRow({
    id,
    ...times,
    startsAt: from,
    minutes: minutesBetween(from, to),
    source: stated ? 'stated' : 'punch',
  });
  return { ...row, date: workDate(clockTimesOf(row, zone) ?? times, shifts) };
}

/** A pair that spans the shift's break has it deducted, unless a gap between the shift's pairs shows that it was punched. */
function settleBreak(sheet: Timesheet, pair: TimeRow): Timesheet {
  const shifts = plannedOn(sheet, pair.date)?.shifts ?? [];
  const shiftOf = (row: TimeRow) => {
    const times = row.date === pair.date ? clockTimesOf(row, sheet.zone) : null;
    return times && matchingShift(times, shifts);
  };
  const shift = shiftOf(pair);
  if (!shift?.breakMinutes) return sheet;

  const isOfShift = (row: TimeRow) => isPunched(row) && shiftOf(row) === shift;
  const { rows, suggestions } = sheet.report;
  const stays = inClockOrder([...sheet.elsewhere, ...rows, ...suggestions].filter(isOfShift)).map(realSpan);
  const longEnough = Math.min(SHORTEST_BREAK_MINUTES, shift.breakMinutes);
  const punched = stays.some(({ from }, index) => from - (stays[index - 1]?.to ?? from) >= longEnough);
  const pause = breakSpan(shift);

  function settle(row: TimeRow): TimeRow {
    if (!isOfShift(row)) return row;
    const spans = rowSpans(row.date, row, sheet.zone).some(
      ({ from, to }) => from < pause.from && pause.to < to,
    );
    const elapsed = row.minutes + row.breakMinutes;
    const breakMinutes = minutes(spans && !punched ? Math.min(elapsed, pause.to - pause.from) : 0);
    return { ...row, breakMinutes, minutes: minutes(elapsed - breakMinutes) };
  }
  return withReport(sheet, { rows: rows.map(settle), suggestions: suggestions.map(settle) });
}

/**
 * In day and period mode the pair becomes a row. Where that could count an hour twice (typed hours on the day,
 * an overlapping row, discrepancy mode) or the row does not fit, it is only suggested.
 */
export function recordStay(sheet: Timesheet, pair: TimeRow): Timesheet {
  const suggested = settleBreak(
    withReport(sheet, { suggestions: [...sheet.report.suggestions, pair] }),
    pair,
  );
  const suggestions = suggested.report.suggestions.slice(0, -1);
  const row = suggested.report.suggestions[suggestions.length] ?? pair;
  const rest = withReport(suggested, { suggestions });
  const inDoubt =
    plannedOn(sheet, pair.date)?.mode === 'discrepancy' ||
    rowsOn(sheet, pair.date).some(({ startsAt }) => startsAt === null) ||
    rowRefusal(rest, row) !== null;
  return inDoubt ? suggested : addRows(rest, [row]);
}
