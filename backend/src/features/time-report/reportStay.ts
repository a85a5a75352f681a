import { type CalendarDate, dateAt } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import {
  isTooOldToCorrect,
  openPeriodFor,
  recordStay,
  type Stay,
  stayRow,
} from '@hourwell/domain/time-report';
import type { Context, Transaction } from '../../server';
import { storeReport } from './corrections';
import { loadTimesheet } from './loadTimesheet';
import { getProgress } from './reportRepository';

/** Puts a closed pair of punches on the report that is open for its work date. */
export async function reportStay(ctx: Context, tx: Transaction, person: Person, stay: Stay) {
  const { zone, periods } = ctx.organisation;
  const progress = await getProgress(tx, person.id);
  const sheetFor = async (date: CalendarDate) =>
    (await loadTimesheet({ ...ctx, db: tx }, person, openPeriodFor(date, progress, periods), [date])).sheet;

  const startDate = dateAt(stay.from, zone);
  if (isTooOldToCorrect(startDate, openPeriodFor(startDate, progress, periods))) return;
  const likely = await sheetFor(startDate);
  const pair = stayRow(
    stay,
    likely.days.flatMap(({ shifts }) => shifts),
    zone,
  );
  if (pair.minutes === 0) return;
  const sheet = pair.date === startDate ? likely : await sheetFor(pair.date);
  await storeReport(ctx, tx, recordStay(sheet, pair).report);
}
