import { plainName } from './DrivingHabits';
import type { Trip } from './Trip';

const differ = (a: number | null, b: number | null) => a !== null && b !== null && a !== b;

/** Whether two trips may be one drive, as when two phones recorded it or it was also entered by hand. */
export function isSameDrive(a: Trip, b: Trip): boolean {
  if (a.start && a.end && b.start && b.end) {
    const shared = Math.min(a.end, b.end) - Math.max(a.start, b.start);
    // Typed times are rounded, so trips that follow each other may share a few minutes.
    return shared > Math.min(a.end - a.start, b.end - b.start) / 2;
  }
  return (
    a.date === b.date &&
    plainName(a.from) === plainName(b.from) &&
    plainName(a.to) === plainName(b.to) &&
    !differ(a.start, b.start) &&
    !differ(a.odometerStart, b.odometerStart)
  );
}
