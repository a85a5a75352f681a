import { type CalendarDate, type DateRange, isWithin } from '@hourwell/domain/calendar';
import { isEmployedOn, type Person } from '@hourwell/domain/people';
import {
  groupByDate,
  matchingShift,
  sharedMinutes,
  type Shift,
  withLastingIds,
  withNeighbours,
} from '@hourwell/domain/schedule';
import type { ImportContext } from '../../server';
import { noteRosterChange } from './noteRosterChange';
import { readRoster, replaceRoster } from './rosterRepository';
import { placeOf, shiftOfRow, type ShiftRow } from './shiftRows';

/** What a file is the whole roster of. */
interface RosterScope {
  range: DateRange;
  places: ReadonlySet<string>;
}

interface Entry {
  shift: Shift;
  /** Null for a shift that is already stored. */
  row: ShiftRow | null;
}

const byStart = ({ shift: a }: Entry, { shift: b }: Entry) =>
  (a.date + a.start).localeCompare(b.date + b.start);

const listedEntries = (rows: ShiftRow[]): Entry[] =>
  rows
    .flatMap((row) => {
      const shift = shiftOfRow(row);
      return shift ? { shift: { ...shift, id: '', open: false }, row } : [];
    })
    .sort(byStart);

/** The file's copy of a granted open shift is that shift. The others succeed their date's imported ones. */
function identified(listed: Shift[], stored: Shift[]): Shift[] {
  const storedByDate = groupByDate(stored);
  return [...groupByDate(listed)].flatMap(([date, shifts]) => {
    const before = storedByDate.get(date) ?? [];
    const grantOf = (shift: Shift) =>
      before.find(({ open, start, end }) => open && start === shift.start && end === shift.end);
    const granted = shifts.flatMap((shift) => {
      const grant = grantOf(shift);
      return grant ? { ...shift, id: grant.id, open: true } : [];
    });
    const others = shifts.filter((shift) => !grantOf(shift));
    const imported = before.filter(({ open }) => !open);
    return [...granted, ...withLastingIds(others, imported)];
  });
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

function changedDates(before: Shift[], after: Shift[]): CalendarDate[] {
  const missingFrom = (others: Shift[]) => {
    const known = new Set(others.map(timesOf));
    return (shift: Shift) => !known.has(timesOf(shift));
  };
  return [...before.filter(missingFrom(after)), ...after.filter(missingFrom(before))].map(({ date }) => date);
}

/**
 * A row replaces the person's imported shifts on its date. On the scope's other dates, those at its places are
 * dropped, and returned. A granted open shift stays, unless the file lists another shift at the same time or says that
 * the day is free.
 */
export async function importRoster(
  ctx: ImportContext,
  person: Person,
  rows: ShiftRow[],
  { range, places }: RosterScope,
) {
  const around = await readRoster(ctx.db, person.id, withNeighbours(range));
  const before = around.filter(({ date }) => isWithin(date, range));
  const entries = listedEntries(rows);
  const listed = identified(
    entries.map(({ shift }) => shift),
    before,
  );

  const named = new Set(rows.map(({ date }) => date));
  const freeDates = rows.flatMap((row) => (row.start ? [] : row.date));
  const stays = (shift: Shift) =>
    shift.open
      ? !freeDates.includes(shift.date) && !matchingShift(shift, listed)
      : !named.has(shift.date) && !places.has(placeOf(shift.location));
  refuseOverlaps([
    ...entries,
    ...around.flatMap((shift) => (!isWithin(shift.date, range) || stays(shift) ? { shift, row: null } : [])),
  ]);
  const after = [...listed, ...before.filter(stays)];
  await replaceRoster(ctx.db, person.id, range, after);

  const kept = new Set(after.map(({ id }) => id));
  const lost = before.filter(({ id, date }) => !kept.has(id) && !freeDates.includes(date));
  const tell = (verb: string, shifts: Shift[], which: string) =>
    shifts[0] &&
    rows[0]?.warn(
      'date',
      `${person.name} ${verb} ${shifts.length} shift(s) ${which}, the first on ${shifts[0].date}`,
    );
  tell('loses', lost, 'that the file no longer lists');
  tell(
    'keeps',
    before.filter((shift) => !shift.open && stays(shift)),
    'at locations that are not in the file',
  );
  rows
    .find((row) => row.start && !isEmployedOn(person, row.date))
    ?.warn('date', `${person.name} is not employed on this date, so the shift does not count`);

  const changed = changedDates(before, after);
  if (changed.length > 0) await noteRosterChange(ctx, ctx.db, person, changed);
  return lost.filter(({ open, date }) => !open && !named.has(date));
}
