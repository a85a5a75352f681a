import type { Punch, PunchState } from './Punch';
import { checkPunch, nextPunchType } from './punchRules';

/**
 * What makes a refused punch acceptable. Any of them can also be discarded.
 * - `add-out`, `add-in`: ask for the missing punch, send it as stated, then this one again.
 * - `change-time`: ask when it really was, and send it again as stated.
 * - `send-again`: what stood in its way has been repaired.
 * - `report-by-hand`: other punches have taken its place, so the time goes on the report as a row.
 */
type PunchRepair = 'add-out' | 'add-in' | 'change-time' | 'send-again' | 'report-by-hand';

const WRONG_CLOCK = ['punch/in-future', 'punch/too-old'];

const REPAIRS: Record<string, PunchRepair> = {
  'punch/already-in': 'add-out',
  'punch/not-in': 'add-in',
  'punch/too-long': 'change-time',
};

/** Goes by the state as it is now, which other punches and repairs may have changed since the refusal. */
export function repairFor(punch: Punch, refusalCode: string, state: PunchState): PunchRepair {
  if (WRONG_CLOCK.includes(refusalCode))
    return punch.type === nextPunchType(state) ? 'change-time' : 'report-by-hand';
  const refusal = checkPunch(state, punch, punch.at);
  return refusal ? (REPAIRS[refusal.code] ?? 'report-by-hand') : 'send-again';
}
