import { filterExcursions, type Fork } from './excursions';
import { type Fix, WORST_ACCURACY_M } from './Fix';
import { filterJumps, type JumpFilter, lastBelieved, NO_JUMPS } from './jumps';
import { closeLine, EMPTY_LINE, type Line } from './Line';
import { filterWalks, NO_WALK, untilParked, type WalkFilter } from './walks';

/** An unbroken recording as measured so far. It is never changed, so an earlier one can be gone back to. */
export interface Track {
  line: Line;
  firstBelieved: Fix | null;
  lastBelieved: Fix | null;
  lastAccurate: Fix | null;
  jumps: JumpFilter;
  forks: readonly Fork[];
  walk: WalkFilter;
}

export const EMPTY_TRACK: Track = {
  line: EMPTY_LINE,
  firstBelieved: null,
  lastBelieved: null,
  lastAccurate: null,
  jumps: NO_JUMPS,
  forks: [],
  walk: NO_WALK,
};

function believe(draft: Track, fix: Fix) {
  draft.firstBelieved ??= fix;
  draft.lastBelieved = fix;
  [draft.forks, draft.line] = filterExcursions(draft.forks, draft.line, fix);
  [draft.walk, draft.line] = filterWalks(draft.walk, draft.line, fix);
}

/** The track after one more fix, which is later than all before it. */
export function extendTrack(track: Track, fix: Fix): Track {
  const repeated = fix.lat === track.lastAccurate?.lat && fix.lng === track.lastAccurate.lng;
  if (repeated || fix.accuracy > WORST_ACCURACY_M) return track;
  const [jumps, believed] = filterJumps(track.jumps, fix);
  const draft = { ...track, jumps, lastAccurate: fix };
  for (const each of believed) believe(draft, each);
  return draft;
}

/** The track as it is if no more fixes come. */
export function closeTrack(track: Track): Track {
  const draft = { ...track };
  for (const fix of lastBelieved(track.jumps)) believe(draft, fix);
  return { ...draft, line: closeLine(untilParked(draft.walk, draft.line)) };
}
