import { isWithin } from '@hourwell/domain/calendar';
import {
  isCorrection,
  isEditable,
  periodOf,
  type TimeReport,
  type TimeRow,
} from '@hourwell/domain/time-report';
import type { Context, Transaction } from '../../server';
import { reportsAround, reportsCorrecting } from './loadTimesheet';
import { putReport } from './reportRepository';

/** Stores a changed report, and points the reports that it corrects to it. */
export async function storeReport(ctx: Context, tx: Transaction, report: TimeReport) {
  putReport(tx, report);
  const late = [...report.rows, ...report.suggestions].filter((row) => isCorrection(row, report));
  for (const original of await reportsAround(
    { ...ctx, db: tx },
    report.userId,
    late.map(({ date }) => date),
  ))
    if (!original.correctedIn.includes(report.periodStart))
      putReport(tx, { ...original, correctedIn: [...original.correctedIn, report.periodStart] });
}

/** A rejected report is open again, so it takes back the time that turned up for it meanwhile. */
export async function withCorrectionsTakenBack(
  ctx: Context,
  tx: Transaction,
  report: TimeReport,
): Promise<TimeReport> {
  const holders = (await reportsCorrecting({ ...ctx, db: tx }, report.userId, [report])).filter(isEditable);
  const isItsOwn = (row: TimeRow) => isWithin(row.date, periodOf(report));
  const others = (rows: TimeRow[]) => rows.filter((row) => !isItsOwn(row));
  for (const holder of holders)
    putReport(tx, { ...holder, rows: others(holder.rows), suggestions: others(holder.suggestions) });

  const all = [report, ...holders];
  return {
    ...report,
    rows: [...report.rows, ...holders.flatMap(({ rows }) => rows.filter(isItsOwn))],
    suggestions: [
      ...report.suggestions,
      ...holders.flatMap(({ suggestions }) => suggestions.filter(isItsOwn)),
    ],
    dismissedIds: all.flatMap(({ dismissedIds }) => dismissedIds),
    dimensionValues: all.flatMap(({ dimensionValues }) => dimensionValues),
    correctedIn: report.correctedIn.filter(
      (start) => !holders.some(({ periodStart }) => periodStart === start),
    ),
  };
}
