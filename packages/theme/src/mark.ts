/** Hourwell's mark, as round-capped strokes: a clock whose lower part holds water, like a well. */
export const mark = {
  grid: 64,
  strokeWidth: 4,
  dial: 'M32 12a20 20 0 1 0 0 40a20 20 0 1 0 0-40Z',
  hands: 'M32 20v11l7.5-4.5',
  /** Filled, not stroked. */
  water: 'M14 40.5c6-3.5 12-3.5 18 0s12 3.5 18 0A20 20 0 0 1 14 40.5Z',
} as const;
