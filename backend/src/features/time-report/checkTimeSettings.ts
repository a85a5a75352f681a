import { isDeepStrictEqual } from 'node:util';
import type { Organisation } from '@hourwell/domain/organisation';
import type { Context } from '../../server';
import { hasAnyReport } from './reportRepository';

/** Stored reports are cut by the periods, timed in the zone and coded with the codes, so those must stay. */
export async function checkTimeSettings({ db, organisation }: Context, before: Organisation | null) {
  const problems: Record<string, string> = {};
  if (!before || !(await hasAnyReport(db))) return problems;
  for (const setting of ['periods', 'zone'] as const)
    if (!isDeepStrictEqual(before[setting], organisation[setting]))
      problems[setting] = 'Cannot be changed once time has been reported';
  const kept = organisation.timeReport.timeCodes.map(({ id }) => id);
  const removed = before.timeReport.timeCodes.find(({ id }) => !kept.includes(id));
  if (removed)
    problems['timeReport.timeCodes'] = `Reported time may use “${removed.id}”; keep it, with active: false`;
  return problems;
}
