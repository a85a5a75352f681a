import { describe, expect, it } from 'vitest';
import { checkPunch, forgotToPunchOut, nextPunchType, repairFor, stateWithQueued, timeOfTap } from '.';

const HOUR = 3_600_000;
const EIGHT = Date.UTC(2026, 8, 7, 6);
const punch = (type, hours, stated = false) => ({
  id: `${type}${hours}`,
  type,
  at: EIGHT + hours * HOUR,
  stated,
});
const verdict = (state, next, nowHours = 48) =>
  checkPunch(state, next, EIGHT + nowHours * HOUR)?.code ?? 'ok';

describe('punching', () => {
  it('alternates strictly, starting with in', () => {
    expect([null, punch('in', 0), punch('out', 0)].map(nextPunchType)).toEqual(['in', 'out', 'in']);
    expect(verdict(null, punch('in', 0))).toBe('ok');
    expect(verdict(null, punch('out', 0))).toBe('punch/not-in');
    expect(verdict(punch('in', 0), punch('in', 1))).toBe('punch/already-in');
    expect(verdict(punch('out', 0), punch('out', 1))).toBe('punch/not-in');
  });

  it('forgives a clock that is a few minutes fast, and no more', () => {
    expect(verdict(null, punch('in', 0.05), 0)).toBe('ok');
    expect(verdict(null, punch('in', 0.1), 0)).toBe('punch/in-future');
    expect(verdict(null, punch('in', -9000), 0)).toBe('punch/too-old');
  });

  it('refuses a punch from before the latest one, which is then reported by hand', () => {
    expect(verdict(punch('out', 9), punch('in', 0))).toBe('punch/out-of-order');
    expect(repairFor(punch('in', 0), 'punch/out-of-order', punch('out', 9))).toBe('report-by-hand');
  });

  it('puts a tap after a latest punch whose clock was a little fast, and refuses a clock that is far behind', () => {
    const fast = punch('in', 0.05);
    expect(timeOfTap(fast, EIGHT)).toBe(fast.at + 1);
    expect(timeOfTap(fast, EIGHT + HOUR)).toBe(EIGHT + HOUR);
    expect(() => timeOfTap(fast, EIGHT - HOUR)).toThrow('clock-behind');
  });

  it.each([
    ['too-long', punch('in', -24), 'change-time'],
    ['too-long', punch('in', 0), 'send-again'],
    ['too-long', punch('out', -15), 'add-in'],
    ['not-in', null, 'add-in'],
    ['not-in', punch('in', 0), 'send-again'],
    ['not-in', punch('in', 24), 'report-by-hand'],
    ['in-future', punch('in', 0), 'change-time'],
    ['in-future', punch('out', 8), 'report-by-hand'],
  ])('repairs a punch out refused as %s, now that the latest punch is %j, with %s', (code, state, repair) => {
    expect(repairFor(punch('out', 9), `punch/${code}`, state)).toBe(repair);
  });

  it('never takes the next morning’s tap for the end of yesterday', () => {
    expect(forgotToPunchOut(punch('in', 0), EIGHT + 15.9 * HOUR)).toBe(false);
    expect(forgotToPunchOut(punch('in', 0), EIGHT + 16 * HOUR)).toBe(true);
    expect(verdict(punch('in', 0), punch('out', 23.9))).toBe('punch/too-long');
    expect(verdict(punch('in', 0), punch('out', 20, true))).toBe('ok');
    expect(verdict(punch('in', 0), punch('out', 24.1, true))).toBe('punch/too-long');
  });

  it('shows the state that the queue leads to, without the punches that the server will refuse', () => {
    expect(stateWithQueued(punch('in', 0), [punch('in', 1)]).at).toBe(EIGHT);
    expect(stateWithQueued(punch('in', 0), [punch('in', 1), punch('out', 9)]).type).toBe('out');
  });
});
