import { type PayrollLine, payrollLines } from '@hourwell/domain/balances';
import type { TimeReport } from '@hourwell/domain/time-report';
import type { Context } from '../../server';
import { findSettlement } from './balanceRepository';

/** For each approved report, what its settlement has for payroll. */
export const payrollLinesOf = (
  { db }: Context,
  reports: readonly Pick<TimeReport, 'userId' | 'periodEnd'>[],
): Promise<PayrollLine[][]> =>
  Promise.all(
    reports.map(async ({ userId, periodEnd }) => {
      const settlement = await findSettlement(db, userId, periodEnd);
      return settlement ? payrollLines(settlement) : [];
    }),
  );
