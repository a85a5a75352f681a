import type { Fix } from '@hourwell/domain/trips';
import { moved, simulateParking } from '../../testing/simulateDrive';

export type PlayedFix = Fix & { faked?: boolean };

const PARKED_SECONDS = 300;

function parkHalfway(fixes: Fix[]) {
  const half = fixes.length >> 1;
  const onward = fixes.slice(half).map((fix) => ({ ...fix, t: fix.t + PARKED_SECONDS * 1000 }));
  const parked = fixes.slice(half - 1, half).flatMap((fix) => simulateParking(fix, PARKED_SECONDS));
  return [...fixes.slice(0, half), ...parked, ...onward];
}

/** What phones do to a drive's fixes. */
export const driveFaults = {
  None: (fixes) => fixes,
  Tunnel: (fixes) => fixes.filter((_, index) => Math.abs(index - fixes.length / 2) > 20),
  Jumps: (fixes) => fixes.map((fix, index) => (index % 40 >= 37 ? moved(fix, 600, -400) : fix)),
  'Stale first fix': (fixes) => fixes.map((fix, index) => (index === 0 ? moved(fix, 3000, 0) : fix)),
  'Late batch': (fixes) => [...fixes.slice(0, 30), ...fixes.slice(60, 90), ...fixes.slice(30)],
  'Drift while parked': parkHalfway,
  'No speeds': (fixes) => fixes.map((fix) => ({ ...fix, speed: null })),
  'Faked locations': (fixes) => fixes.map((fix) => ({ ...fix, faked: true })),
} satisfies Record<string, (fixes: Fix[]) => PlayedFix[]>;

export type DriveFault = keyof typeof driveFaults;
