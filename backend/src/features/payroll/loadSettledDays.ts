import { holidayAsSettled } from '@hourwell/domain/balances';
import type { DateRange } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import { planDays } from '@hourwell/domain/schedule';
import type { Context } from '../../server';
import { findSettlements } from '../balances/balanceRepository';
import { loadHolidays } from '../holidays/loadHolidays';
import { readRoster } from '../schedule/rosterRepository';
import type { SettledDay } from './absenceLines';

/** An approved period's days as the balances see them: under the settings of its approval. */
export async function loadSettledDays(
  ctx: Context,
  person: Person,
  period: DateRange,
): Promise<SettledDay[]> {
  const [roster, holidayOn, settled] = await Promise.all([
    readRoster(ctx.db, person.id, period),
    loadHolidays(ctx, person, period),
    findSettlements(ctx.db, person.id, [period.to]),
  ]);
  const { timeCodes } = settled[0]?.rules ?? ctx.organisation.timeReport;
  return planDays(period, {
    person,
    roster,
    holidayOn: (date, terms) => holidayAsSettled({ settled, holidayOn }, date, terms),
  }).map((day) => ({ ...day, timeCodes }));
}
