import { type Absence, partOf, workDatesReached } from '@hourwell/domain/absence';
import { addDays, type DateRange, instantOf } from '@hourwell/domain/calendar';
import type { CallContext, Transaction } from '../../server';
import { noteBalanceChange } from '../balances/noteBalanceChange';
import { recheckPresence } from '../colleagues/presenceRepository';
import { noteAbsenceForPayroll } from '../payroll/payrollRepository';
import { openTask } from '../tasks/taskWrites';
import { putAbsence } from './absenceRepository';

/** Stores it, and tells the features that are worked out from it. */
export async function saveAbsence(tx: Transaction, absence: Absence) {
  if (absence.status === 'approved' || absence.status === 'cancelled') {
    recheckPresence(tx, absence.userId);
    noteAbsenceForPayroll(tx, absence);
  }
  await Promise.all([
    putAbsence(tx, absence),
    noteBalanceChange(tx, absence.userId, workDatesReached(absence).from),
  ]);
  return absence;
}

/** The answer is needed on the day before the dates in question, or failing that, on their first day. */
export function askForApproval(ctx: CallContext, tx: Transaction, absence: Absence, dates: DateRange) {
  const { deadlines, zone } = ctx.organisation;
  const { from, fromTime } = partOf(absence, dates);
  const neededBy = [
    instantOf(addDays(from, -1), deadlines.at, zone),
    instantOf(from, fromTime ?? deadlines.at, zone),
  ].find((at) => at > ctx.now);
  openTask(ctx, tx, {
    kind: 'approve_absence',
    refId: absence.id,
    employee: ctx.caller,
    dates,
    neededBy,
    isChange: absence.status === 'approved',
  });
}
