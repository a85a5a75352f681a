import { minutes } from '@hourwell/domain/minutes';
import { breakSpan, clockSpan, type Shift } from '@hourwell/domain/schedule';
import { column, type Row } from '../../server';

/** The heading must be there, so that a misspelt one cannot empty the roster. The cell may be empty. */
const mayBeEmpty = <Optional>(of: { optional(): Optional }) => ({ ...of.optional(), required: true });

export const shiftColumns = {
  employeeNumber: mayBeEmpty(column.person().alias('Person')),
  date: column.date().alias('Datum'),
  start: mayBeEmpty(column.time().alias('Start time', 'From', 'Starttid', 'Från')),
  end: mayBeEmpty(column.time().alias('End time', 'To', 'Slut', 'Sluttid', 'Till')),
  break: column.minutes().optional().alias('Break minutes', 'Rast', 'Rastminuter'),
  breakStart: column.time().optional().alias('Raststart', 'Rast från'),
  location: column.text(100).optional().alias('Plats', 'Arbetsplats'),
};

export type ShiftRow = Row<typeof shiftColumns>;

export const placeOf = (location: string | null) => location?.toLowerCase() ?? '';

type ListedShift = Omit<Shift, 'id' | 'open'>;

/** Null for a row without times, which says that there is no shift, and for one with an error. */
export function shiftOfRow(row: ShiftRow): ListedShift | null {
  const { date, start, end, breakStart } = row;
  const refuse = (...error: Parameters<ShiftRow['error']>) => {
    row.error(...error);
    return null;
  };
  if (!start && !end) return null;
  if (!start || !end) return refuse(start ? 'end' : 'start', 'Empty; a shift needs both a start and an end');
  if (start === '00:00' && end === '00:00')
    return refuse('end', '00:00–00:00 can mean a day off or 24 hours; for a day off, leave both times empty');

  const shift = {
    date,
    start,
    end,
    breakMinutes: row.break ?? minutes(0),
    breakStart,
    location: row.location ?? '',
  };
  if (shift.breakMinutes > 0 && shift.breakMinutes < 5)
    return refuse(
      'break',
      `${shift.breakMinutes} can be hours or minutes; write minutes, such as 60, or 1:00`,
    );
  const { from, to } = clockSpan(shift);
  if (shift.breakMinutes >= to - from) return refuse('break', 'The break is as long as the shift');
  if (shift.breakMinutes > 0 && breakSpan(shift).to > to)
    return refuse('breakStart', 'The break does not lie within the shift');
  return shift;
}
