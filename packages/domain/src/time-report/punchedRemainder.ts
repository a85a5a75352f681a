import { minutes } from '../minutes';
import { overlapOf } from '../schedule';
import { ordinaryRow, realSpan, rowsOverlap, type TimeRow, totalMinutes } from './TimeRow';

/**
 * The punched time that the `kept` rows do not already hold, as rows of hours. A kept row with clock times comes
 * out of the pairs that it overlaps, and typed hours come out of the end of the day.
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

  return unheld.flatMap((pair, index) => {
    const share = Math.min(left, pair.minutes);
    if (share <= 0) return [];
    left -= share;
    const { date, source, dimensions, comment, replacesShiftId } = pair;
    const id = `${rowId}_${index}`;
    return ordinaryRow({ id, date, minutes: minutes(share), source, dimensions, comment, replacesShiftId });
  });
}
