/** Columns for `count` tiles, evened out: four tiles where three fit become two rows of two. */
export function columnCount(width: number, tileWidth: number, count: number): number {
  const fitting = Math.max(1, Math.floor(width / tileWidth));
  return count === 0 ? 1 : Math.ceil(count / Math.ceil(count / fitting));
}
