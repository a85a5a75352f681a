/**
 * What makes a refused punch acceptable. Any of them can also be discarded.
 * - `add-out`, `add-in`: ask for the missing punch, send it as stated, then this one again.
 * - `change-time`: ask when it really was, and send it again as stated.
 * - `report-by-hand`: later punches are already stored, so the time goes on the report as a row.
 */
export type PunchRepair = 'add-out' | 'add-in' | 'change-time' | 'report-by-hand';

const REPAIRS: Record<string, PunchRepair> = {
  'punch/already-in': 'add-out',
  'punch/not-in': 'add-in',
  'punch/in-future': 'change-time',
  'punch/too-old': 'change-time',
  'punch/too-long': 'change-time',
};

export const repairFor = (refusalCode: string): PunchRepair => REPAIRS[refusalCode] ?? 'report-by-hand';
