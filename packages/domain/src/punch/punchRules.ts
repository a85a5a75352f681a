import { type Instant, MS_PER_HOUR, MS_PER_MINUTE } from '../calendar';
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
]);

export const nextPunchType = (state: PunchState) => (state?.type === 'in' ? 'out' : 'in');

export const forgotToPunchOut = (state: PunchState, now: Instant) =>
  state?.type === 'in' && now - state.at >= FORGOTTEN_AFTER_HOURS * MS_PER_HOUR;

/** Why `punch` cannot follow `state`, or null when it can. */
export function checkPunch(
  state: PunchState,
  punch: Pick<Punch, 'type' | 'at' | 'stated'>,
  now: Instant,
): Refusal | null {
  if (punch.at > now + CLOCK_AHEAD_MINUTES * MS_PER_MINUTE) return punchRefusal('in-future');
  if (punch.at < now - OLDEST_PUNCH_DAYS * 24 * MS_PER_HOUR) return punchRefusal('too-old');
  if (state && punch.at < state.at) return punchRefusal('out-of-order');
  if (state?.type !== 'in') return punch.type === 'in' ? null : punchRefusal('not-in');
  if (punch.type === 'in') return punchRefusal('already-in');
  const hours = punch.stated ? LONGEST_STAY_HOURS : FORGOTTEN_AFTER_HOURS;
  return punch.at - state.at > hours * MS_PER_HOUR ? punchRefusal('too-long', { hours }) : null;
}

/** The state that the server will reach once it has the queued punches. It skips those that it will refuse. */
export const stateWithQueued = (synced: PunchState, queued: readonly Punch[]) =>
  queued.reduce((state, punch) => (checkPunch(state, punch, punch.at) ? state : stateAfter(punch)), synced);
