import { daysBetween } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import { groupByDate, rangeOver } from '@hourwell/domain/schedule';
import { defineImport } from '../../server';
import { importOpenShifts } from '../shifts/importOpenShifts';
import { importRoster } from './importRoster';
import { shiftColumns, type ShiftRow } from './shiftRows';

const LONGEST_GAP_DAYS = 120;

/** A file replaces all that lies between its dates, so one mistyped year would empty the roster. */
function hasStrayDate(rows: ShiftRow[]) {
  const dates = [...groupByDate(rows)].sort(([a], [b]) => (a < b ? -1 : 1));
  return dates.some(([date, [row]], index) => {
    const [before, [rowBefore]] = dates[index - 1] ?? [date, []];
    if (daysBetween(before, date) <= LONGEST_GAP_DAYS) return false;
    const stray = index < dates.length / 2 ? rowBefore : row;
    stray?.error('date', `No shift lies between ${before} and ${date}; correct the date, or use two files`);
    return true;
  });
}

/** A file is the whole roster of the people that it names, from its first date to its last. */
export const shiftsImport = defineImport({
  kind: 'shifts',
  columns: shiftColumns,
  async apply(ctx, rows) {
    const byPerson = new Map<Person | null, ShiftRow[]>();
    for (const row of rows) {
      if (!byPerson.has(row.employeeNumber)) byPerson.set(row.employeeNumber, []);
      byPerson.get(row.employeeNumber)?.push(row);
    }
    const rostered = rows.filter((row) => row.employeeNumber);
    if (hasStrayDate(rostered)) return;
    const range = rostered.length > 0 ? rangeOver(rostered.map(({ date }) => date)) : null;
    await Promise.all(
      [...byPerson].map(([person, own]) =>
        person && range ? importRoster(ctx, person, own, range) : importOpenShifts(ctx, own),
      ),
    );
  },
});
