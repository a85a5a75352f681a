export const receiptLimits = {
  /** The app scales a photo to this before it uploads it. */
  longestEdge: 1600,
  shortestEdge: 32,
  bytes: 3_000_000,
  /** How many readings one user may start in each window. */
  readingsPerWindow: 60,
  readingWindowMinutes: 10,
} as const;
