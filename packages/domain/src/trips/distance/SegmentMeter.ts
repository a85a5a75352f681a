import { hasSpeed, LONGEST_HOP_M } from './drift';
import { type Fix, metresBetween } from './Fix';
import { GAP_METRES, GAP_SECONDS, type Line } from './Line';
import { closeTrack, EMPTY_TRACK, extendTrack, type Track } from './Track';

const FIXES_PER_CHECKPOINT = 64;
const LONGEST_SILENCE_SECONDS = 300;

/** Whether the car may have moved unseen between Start or Stop and the believed fix nearest to it. */
function isGapAtEdge(edge: number, outermost: Fix, believed: Fix): boolean {
  const seconds = Math.abs(edge - believed.t) / 1000;
  const rolled = hasSpeed(believed) ? ((believed.speed ?? 0) * seconds) / 2 : 0;
  const glimpsed = metresBetween(outermost, believed) - outermost.accuracy;
  const silence = Math.abs(edge - outermost.t) / 1000;
  return (
    (seconds > GAP_SECONDS && (rolled >= GAP_METRES || glimpsed > LONGEST_HOP_M)) ||
    silence > LONGEST_SILENCE_SECONDS
  );
}

/** Measures one unpaused stretch. A late fix costs a replay from the checkpoint before it, not from the start. */
export class SegmentMeter {
  /** In time order, one for each moment. */
  readonly fixes: Fix[] = [];
  private readonly checkpoints: Track[] = [];
  private track = EMPTY_TRACK;
  private measured = 0;

  add(fix: Fix) {
    let place = this.fixes.length;
    while ((this.fixes[place - 1]?.t ?? -Infinity) > fix.t) place -= 1;
    if (this.fixes[place - 1]?.t === fix.t) return;
    this.fixes.splice(place, 0, fix);
    if (place >= this.measured) return;
    const checkpoint = Math.floor(place / FIXES_PER_CHECKPOINT);
    this.track = this.checkpoints[checkpoint] ?? EMPTY_TRACK;
    this.measured = checkpoint * FIXES_PER_CHECKPOINT;
  }

  /** `end` is null while the segment is being recorded. */
  read(start: number, end: number | null): Line {
    for (const fix of this.fixes.slice(this.measured)) {
      if (this.measured % FIXES_PER_CHECKPOINT === 0)
        this.checkpoints[this.measured / FIXES_PER_CHECKPOINT] = this.track;
      this.track = extendTrack(this.track, fix);
      this.measured += 1;
    }
    const track = closeTrack(this.track);
    return { ...track.line, gaps: track.line.gaps + this.gapsAtEdges(track, start, end) };
  }

  private gapsAtEdges({ firstBelieved, lastBelieved }: Track, start: number, end: number | null): number {
    const [first, last] = [this.fixes[0], this.fixes.at(-1)];
    if (!first || !last || !firstBelieved || !lastBelieved)
      return Number(end !== null && end - start > GAP_SECONDS * 1000);
    return (
      Number(isGapAtEdge(start, first, firstBelieved)) +
      Number(end !== null && isGapAtEdge(end, last, lastBelieved))
    );
  }
}
