import { type CalendarDate, type DateRange, isWithin } from '@hourwell/domain/calendar';
import { isEmployedOn, type Person } from '@hourwell/domain/people';
import {
  groupByDate,
  matchingShift,
  nthShiftId,
  sharedMinutes,
  type Shift,
  withNeighbours,
} from '@hourwell/domain/schedule';
import type { ImportContext } from '../../server';
import { noteRosterChange } from './noteRosterChange';
import { readRoster, replaceRoster } from './rosterRepository';
import { shiftOfRow, type ShiftRow } from './shiftRows';

interface Entry {
  shift: Shift;
  /** Null for a shift that is already stored. */
  row: ShiftRow | null;
}

const byStart = ({ shift: a }: Entry, { shift: b }: Entry) =>
  (a.date + a.start).localeCompare(b.date + b.start);

function listedEntries(rows: ShiftRow[]): Entry[] {
  return [...groupByDate(rows)].flatMap(([date, ofDate]) =>
    ofDate
      .flatMap((row) => {
        const shift = shiftOfRow(row);
        return shift ? { shift: { ...shift, id: '', open: false }, row } : [];
      })
      .sort(byStart)
      .map(({ shift, row }, index) => ({ shift: { ...shift, id: nthShiftId(date, index) }, row })),
  );
}

function refuseOverlaps(entries: Entry[]) {
  entries.sort(byStart).forEach((later, index) => {
    const earlier = entries[index - 1];
    if (!earlier || sharedMinutes(earlier.shift, later.shift) === 0) return;
    const [blamed, { shift, row }] = later.row ? [later, earlier] : [earlier, later];
    const other = row ? `in row ${row.rowNumber}` : `on ${shift.date}, ${shift.start}–${shift.end}`;
    blamed.row?.error('start', `Overlaps the same person’s shift ${other}`);
  });
}

const timesOf = ({ date, start, end, breakMinutes, breakStart }: Shift) =>
  [date, start, end, breakMinutes, breakStart].join();

function firstChange(before: Shift[], after: Shift[]): CalendarDate | undefined {
  const missingFrom = (others: Shift[]) => {
    const known = new Set(others.map(timesOf));
    return (shift: Shift) => !known.has(timesOf(shift));
  };
  return [...before.filter(missingFrom(after)), ...after.filter(missingFrom(before))]
    .map(({ date }) => date)
    .sort()[0];
}

/**
 * Makes the rows the person's roster for `range`. A granted open shift stays, unless the file lists another shift at the
 * same time or says that the day is free.
 */
export async function importRoster(ctx: ImportContext, person: Person, rows: ShiftRow[], range: DateRange) {
  const around = await readRoster(ctx.db, person.id, withNeighbours(range));
  const before = around.filter(({ date }) => isWithin(date, range));
  const entries = listedEntries(rows);
  const grants = before.filter(({ open }) => open);
  const listed = entries.map(({ shift }) => {
    const same = grants.find(
      ({ date, start, end }) => date === shift.date && start === shift.start && end === shift.end,
    );
    return same ? { ...shift, id: same.id, open: true } : shift;
  });
  refuseOverlaps([
    ...entries,
    ...around.flatMap((shift) => (isWithin(shift.date, range) ? [] : { shift, row: null })),
  ]);

  const freeDates = rows.flatMap((row) => (row.start ? [] : row.date));
  const granted = grants.filter((shift) => !freeDates.includes(shift.date) && !matchingShift(shift, listed));
  const after = [...listed, ...granted];
  await replaceRoster(ctx.db, person.id, range, after);

  const named = new Set(rows.map(({ date }) => date));
  const dropped = before.filter(({ open, date }) => !open && !named.has(date)).map(({ date }) => date);
  if (dropped.length > 0)
    rows[0]?.warn(
      'date',
      `${person.name} loses ${dropped.length} shift(s) that the file no longer lists, the first on ${dropped[0]}`,
    );
  rows
    .find((row) => row.start && !isEmployedOn(person, row.date))
    ?.warn('date', `${person.name} is not employed on this date, so the shift does not count`);

  const changedFrom = firstChange(before, after);
  if (changedFrom) await noteRosterChange(ctx.db, person.id, changedFrom);
}
