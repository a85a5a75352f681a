import { minutes } from '../minutes';
import { overlapOf } from '../schedule';
import { ordinaryRow, realSpan, rowsOverlap, type TimeRow, totalMinutes } from './TimeRow';

export const sourceOf = (pairs: readonly TimeRow[]) =>
  pairs.some((pair) => pair.source === 'stated') ? 'stated' : 'punch';

/**
 * The punched time that the `kept` rows do not already hold, as rows of hours. A kept row with clock times holds
 * what it overlaps of the pairs, and typed hours are taken to lie within them.
 */
export function punchedRemainder(pairs: readonly TimeRow[], kept: readonly TimeRow[], rowId: string) {
  const unheld = pairs.map((pair) => {
    const held = kept.reduce(
      (sum, row) => sum + Math.min(row.minutes, overlapOf(realSpan(row), realSpan(pair))),
      0,
    );
    return { ...pair, minutes: minutes(Math.max(0, pair.minutes - held)) };
  });
  const typed = kept.filter((row) => !pairs.some((pair) => rowsOverlap(pair, row)));
  let left = totalMinutes(unheld) - totalMinutes(typed);

  const inShifts = unheld.filter((pair) => pair.replacesShiftId !== null && pair.minutes > 0);
  let sharing = inShifts.length > 0 ? inShifts : unheld;
  const rows: TimeRow[] = [];
  // Each punched shift gets its share, since a shift with no row of its own would count as scheduled too.
  while (left > 0 && sharing[0]) {
    const { date, dimensions, comment, replacesShiftId } = sharing[0];
    const others = sharing.filter((pair) => pair.replacesShiftId !== replacesShiftId);
    const share = minutes(left - Math.ceil((left * totalMinutes(others)) / totalMinutes(sharing)));
    const id = `${rowId}_${rows.length}`;
    rows.push(
      ordinaryRow({
        id,
        date,
        minutes: share,
        source: sourceOf(pairs),
        dimensions,
        comment,
        replacesShiftId,
      }),
    );
    left -= share;
    sharing = others;
  }
  return rows;
}
