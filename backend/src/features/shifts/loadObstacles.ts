import type { Absence } from '@hourwell/domain/absence';
import type { Person } from '@hourwell/domain/people';
import { rangeOver, withNeighbours } from '@hourwell/domain/schedule';
import { type OpenShift, shiftObstacle, shiftRefusal } from '@hourwell/domain/shifts';
import type { Context } from '../../server';
import { listAbsencesIn } from '../absence/absenceRepository';
import { loadPlan } from '../schedule/loadPlan';

/** For each shift, why the person cannot have it; null when they can. */
export async function loadObstacles(
  ctx: Context,
  person: Person,
  offered: readonly OpenShift[],
  knownAbsences?: Absence[],
) {
  if (offered.length === 0) return [];
  const range = withNeighbours(rangeOver(offered.map(({ date }) => date)));
  const [days, absences] = await Promise.all([
    loadPlan(ctx, person, range),
    knownAbsences ?? listAbsencesIn(ctx.db, person.id, range),
  ]);
  const commitments = {
    person,
    shifts: days.flatMap(({ shifts }) => shifts),
    approvedAbsences: absences.filter(({ status }) => status === 'approved'),
  };
  return offered.map((shift) => {
    if (shift.userId) return shiftRefusal('taken');
    return shift.startsAt <= ctx.now ? shiftRefusal('started') : shiftObstacle(shift, commitments);
  });
}
