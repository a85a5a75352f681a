import { describe, expect, it } from 'vitest';
import { checkPunch, forgotToPunchOut, nextPunchType, repairFor, stateWithQueued } from '.';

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
    expect(repairFor('punch/out-of-order')).toBe('report-by-hand');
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
