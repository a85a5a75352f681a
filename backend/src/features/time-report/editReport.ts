import type { InputOf } from '@hourwell/api';
import type { editTimeReport } from '@hourwell/api/time-report';
import type { CalendarDate, DateRange } from '@hourwell/domain/calendar';
import { type Dimensions, periodAfter, periodAround } from '@hourwell/domain/organisation';
import {
  applyEdit,
  datesOfEdit,
  isTooOldToCorrect,
  type ReportEdit,
  type TimeReport,
  timeRefusal,
} from '@hourwell/domain/time-report';
import { xor } from 'es-toolkit';
import type { CallContext, Context } from '../../server';
import { requireDimensions } from '../dimensions/requireDimensions';
import { storeReport } from './corrections';
import { loadTimesheet } from './loadTimesheet';
import { reportLateSchedule } from './reportLateSchedule';
import { getReport } from './reportRepository';
import { periodStarting } from './viewReport';

function checkReach(
  { organisation: { periods }, caller, today }: CallContext,
  period: DateRange,
  dates: CalendarDate[],
) {
  const furthest = periodAfter(periodAround(today, periods), periods);
  if (period.from > furthest.from) throw timeRefusal('not-started');
  for (const date of dates) {
    if (date > period.to) throw timeRefusal('other-period', { date });
    if (period.to < caller.balancesFrom) throw timeRefusal('not-counted', { date });
    if (isTooOldToCorrect(date, period)) throw timeRefusal('too-old', { date });
  }
}

function dimensionsOf(edit: ReportEdit): Dimensions {
  if (edit.kind === 'row') return edit.row.dimensions;
  return edit.kind === 'cell' && edit.minutes !== null ? edit.dimensions : {};
}

/** A value is checked when the report first uses it, so closing a project does not lock its rows. */
async function withDimensionNames(ctx: Context, report: TimeReport, edit: ReportEdit): Promise<TimeReport> {
  const unseen = Object.entries(dimensionsOf(edit)).filter(
    ([kind, code]) => !report.dimensionValues.some((value) => value.kind === kind && value.code === code),
  );
  const named = await requireDimensions(ctx, [Object.fromEntries(unseen)]);
  return { ...report, dimensionValues: [...report.dimensionValues, ...named] };
}

export function editReport(ctx: CallContext, { id, periodStart, edit }: InputOf<typeof editTimeReport>) {
  const period = periodStarting(ctx, periodStart);
  const dates = datesOfEdit(edit);
  checkReach(ctx, period, dates);
  return ctx.db.transaction(async (tx) => {
    const { sheet } = await loadTimesheet({ ...ctx, db: tx }, ctx.caller, period, dates);
    const edited = applyEdit(sheet, edit, id);
    if (edited === sheet) return sheet.report;
    const report = await withDimensionNames({ ...ctx, db: tx }, edited.report, edit);
    await storeReport(ctx, tx, report);
    const changed = xor(sheet.report.rows, report.rows).map(({ date }) => date);
    await reportLateSchedule(ctx, tx, ctx.caller, changed);
    return getReport(tx, ctx.caller.id, period);
  });
}
