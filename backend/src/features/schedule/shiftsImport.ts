import { daysBetween } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import { groupByDate, rangeOver } from '@hourwell/domain/schedule';
import { groupBy, partition } from 'es-toolkit';
import { defineImport, type ImportContext } from '../../server';
import { importOpenShifts } from '../shifts/importOpenShifts';
import { importRoster } from './importRoster';
import { placeOf, shiftColumns, type ShiftRow } from './shiftRows';

type RosterRow = ShiftRow & { employeeNumber: Person };

const LONGEST_GAP_DAYS = 120;
/** With fewer rows than this for each shift that it leaves out, a file may be a list of changes and not a roster. */
const ROWS_PER_DROPPED_SHIFT = 4;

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

/** A file is the whole roster of the people that it names, at its locations, from its first date to its last. */
async function importRosters(ctx: ImportContext, rows: RosterRow[]) {
  if (hasStrayDate(rows)) return;
  const byPerson = groupBy(rows, ({ employeeNumber }) => employeeNumber.id);
  const people = new Set(rows.map(({ employeeNumber }) => employeeNumber));
  const scope = {
    range: rangeOver(rows.map(({ date }) => date)),
    places: new Set(rows.flatMap(({ start, location }) => (start ? placeOf(location) : []))),
  };
  const dropped = await Promise.all(
    [...people].map(async (person) => {
      const own = byPerson[person.id] ?? [];
      return (await importRoster(ctx, person, own, scope)).map(({ date }) => ({ person, date, row: own[0] }));
    }),
  ).then((each) => each.flat());
  const [first] = dropped;
  if (first && dropped.length * ROWS_PER_DROPPED_SHIFT > rows.length)
    first.row?.error(
      'date',
      `The file leaves out ${dropped.length} stored shift(s) between its dates, such as ${first.person.name}’s on ${first.date}; list those that stay, and give each day off a row without times`,
    );
}

export const shiftsImport = defineImport({
  kind: 'shifts',
  columns: shiftColumns,
  async apply(ctx, rows) {
    const [rostered, open] = partition(rows, (row): row is RosterRow => row.employeeNumber !== null);
    await Promise.all([
      rostered.length > 0 && importRosters(ctx, rostered),
      open.length > 0 && importOpenShifts(ctx, open),
    ]);
  },
});
