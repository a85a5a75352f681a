import { type Instant, instant, MS_PER_HOUR, MS_PER_MINUTE } from '../calendar';
import { defineRefusals, type Refusal } from '../refusal';
import { type Punch, type PunchState, stateAfter } from './Punch';

/** After this long punched in, a plain tap no longer says when the person left. */
export const FORGOTTEN_AFTER_HOURS = 16;
const LONGEST_STAY_HOURS = 24;
const OLDEST_PUNCH_DAYS = 365;
const CLOCK_AHEAD_MINUTES = 5;

export const punchRefusal = defineRefusals('punch', [
  'already-in',
  'not-in',
  'in-future',
  'too-old',
  'out-of-order',
  'too-long',
  'clock-behind',
]);

export const nextPunchType = (state: PunchState) => (state?.type === 'in' ? 'out' : 'in');

export const forgotToPunchOut = (state: PunchState, now: Instant) =>
  state?.type === 'in' && now - state.at >= FORGOTTEN_AFTER_HOURS * MS_PER_HOUR;

/**
 * The time of a tap. The latest punch may come from a clock that was a few minutes fast, and the tap then follows
 * straight after it. Throws when this clock is further behind, since its time would be wrong.
 */
export function timeOfTap(state: PunchState, now: Instant): Instant {
  if (!state || now > state.at) return now;
  if (state.at > now + CLOCK_AHEAD_MINUTES * MS_PER_MINUTE) throw punchRefusal('clock-behind');
  return instant(state.at + 1);
}

/** Why `punch` cannot follow `state`, or null when it can. */
export function checkPunch(
  state: PunchState,
  punch: Pick<Punch, 'type' | 'at' | 'stated'>,
  now: Instant,
): Refusal | null {
  if (punch.at > now + CLOCK_AHEAD_MINUTES * MS_PER_MINUTE) return punchRefusal('in-future');
  // However long ago a punch in was forgotten, it can be closed, or the person could never punch again.
  const closes = state?.type === 'in' && punch.at >= state.at;
  if (!closes && punch.at < now - OLDEST_PUNCH_DAYS * 24 * MS_PER_HOUR) return punchRefusal('too-old');
  if (state && punch.at < state.at) return punchRefusal('out-of-order');
  if (state?.type !== 'in') return punch.type === 'in' ? null : punchRefusal('not-in');
  if (punch.type === 'in') return punchRefusal('already-in');
  const hours = punch.stated ? LONGEST_STAY_HOURS : FORGOTTEN_AFTER_HOURS;
  return punch.at - state.at > hours * MS_PER_HOUR ? punchRefusal('too-long', { hours }) : null;
}

/** The state that the server will reach once it has the queued punches. It skips those that it will refuse. */
export const stateWithQueued = (synced: PunchState, queued: readonly Punch[]) =>
  queued.reduce((state, punch) => (checkPunch(state, punch, punch.at) ? state : stateAfter(punch)), synced);
