import { type CalendarDate, parseClockTime } from '@hourwell/domain/calendar';
import { formatMinutes, minutes, parseDuration } from '@hourwell/domain/minutes';
import {
  type GridLine,
  isCorrection,
  isLateSchedule,
  PLAIN_LINE,
  plannedOn,
  type RowEntry,
  standingShifts,
  type TimeRow,
  type Timesheet,
  totalMinutes,
  workedOn,
} from '@hourwell/domain/time-report';
import { z } from 'zod';
import type { QueuedEdit } from '../editOutbox';

/** The row form's fields, as typed. */
export interface RowValues {
  id: string;
  date: CalendarDate;
  by: 'hours' | 'clock';
  hours: string;
  start: string;
  end: string;
  break: string;
  costing: GridLine;
  comment: string;
  replacesShiftId: string | null;
}

/** A bare whole number is minutes; `0:30`, `0,5` and `1 h` are read as hours. */
function parseBreak(text: string) {
  return /^\d{0,4}$/.test(text.trim()) ? minutes(Number(text)) : parseDuration(text);
}

export const rowFormSchema = z.custom<RowValues>().transform((values, context): RowEntry => {
  function read<Value>(
    field: 'hours' | 'start' | 'end' | 'break',
    parse: (text: string) => Value | null,
  ): Value {
    const value = parse(values[field]);
    if (value !== null && !(typeof value === 'number' && value < 0)) return value;
    context.addIssue({ code: 'custom', path: [field], message: field });
    return z.NEVER;
  }
  const { id, date, by, costing, comment, replacesShiftId } = values;
  const time =
    by === 'hours'
      ? { minutes: read('hours', parseDuration) }
      : {
          start: read('start', parseClockTime),
          end: read('end', parseClockTime),
          breakMinutes: read('break', parseBreak),
        };
  return { id, date, time, ...costing, comment: comment.trim(), replacesShiftId };
});

export function valuesOfEntry({ time, timeCode, dimensions, ...rest }: RowEntry): RowValues {
  const blank = { ...rest, costing: { timeCode, dimensions }, hours: '', start: '', end: '', break: '' };
  if ('minutes' in time) return { ...blank, by: 'hours', hours: formatMinutes(time.minutes) };
  return { ...blank, by: 'clock', start: time.start, end: time.end, break: String(time.breakMinutes || '') };
}

/** The row that a queued edit enters, or null when it enters none. */
export function entryOfEdit({ id, edit }: QueuedEdit): RowEntry | null {
  if (edit.kind === 'row') return edit.row;
  if (edit.kind !== 'cell' || edit.minutes === null) return null;
  const { date, timeCode, dimensions } = edit;
  return {
    id,
    date,
    time: { minutes: edit.minutes },
    timeCode,
    dimensions,
    comment: '',
    replacesShiftId: null,
  };
}

function valuesOfRow({
  start,
  end,
  breakMinutes,
  minutes: worked,
  startsAt: _at,
  source: _source,
  ...rest
}: TimeRow) {
  const time = start && end ? { start, end, breakMinutes } : { minutes: worked };
  return { ...valuesOfEntry({ ...rest, time }), hours: formatMinutes(worked) };
}

/** Absence can cut a filled row in parts, whose ids are the row's with a number added. */
export function storedRow({ report }: Timesheet, rowId: string | undefined) {
  const rows = report.rows.filter((row) => !isLateSchedule(row, report));
  return rows.find(({ id }) => id === rowId) ?? rows.find(({ id }) => id === rowId?.replace(/_\d+$/, ''));
}

/** What the form opens with: the row that was tapped, or else what the day's schedule suggests. */
export function openingValues(
  sheet: Timesheet,
  date: CalendarDate,
  rowId: string | undefined,
  newId: string,
): RowValues {
  const stored = storedRow(sheet, rowId);
  if (stored) return valuesOfRow(stored);

  const worked = workedOn(sheet, date);
  const day = plannedOn(sheet, date);
  const standing = worked.filter((row) =>
    isCorrection(row, sheet.report)
      ? isLateSchedule(row, sheet.report) && sheet.report.rows.includes(row)
      : day && standingShifts(day, sheet.report.rows).some(({ id }) => id === row.replacesShiftId),
  );
  const tapped = standing.find(({ id }) => id === rowId) ?? standing[0];
  if (tapped) {
    // Absence can cut a shift in two, and a deviation replaces both parts.
    const parts = standing.filter(({ replacesShiftId }) => replacesShiftId === tapped.replacesShiftId);
    return {
      ...valuesOfRow(tapped),
      id: newId,
      by: parts.length > 1 ? 'hours' : 'clock',
      hours: formatMinutes(totalMinutes(parts)),
    };
  }
  const shift = worked.length === 0 ? day?.shifts[0] : undefined;
  const clock = {
    start: shift?.start ?? '',
    end: shift?.end ?? '',
    break: String(shift?.breakMinutes || ''),
  };
  return {
    id: newId,
    date,
    by: 'hours',
    hours: '',
    ...clock,
    costing: PLAIN_LINE,
    comment: '',
    replacesShiftId: null,
  };
}
