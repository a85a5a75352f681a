import { ORDINARY } from './settings';
import type { TimeRow } from './TimeRow';

/** What the rows in one column of the period grid have in common. */
export type GridLine = Pick<TimeRow, 'timeCode' | 'dimensions'>;

export const PLAIN_LINE: GridLine = { timeCode: ORDINARY, dimensions: {} };

export const lineKey = ({ timeCode, dimensions }: GridLine) =>
  JSON.stringify([timeCode, ...Object.entries(dimensions).sort()]);

/** Each line once, in an order that typing does not change: plain time, then ordinary time by dimension, then other codes. */
export function gridLines(used: readonly GridLine[]): GridLine[] {
  const lines = new Map<string, GridLine>();
  for (const { timeCode, dimensions } of [PLAIN_LINE, ...used]) {
    const rank = (timeCode === ORDINARY ? 0 : 2) + Math.sign(Object.keys(dimensions).length);
    lines.set(rank + lineKey({ timeCode, dimensions }), { timeCode, dimensions });
  }
  return [...lines].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, line]) => line);
}
