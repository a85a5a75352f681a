import {
  BALANCE_KINDS,
  type BalancesOnDate,
  type BalanceSummary,
  type Line,
} from '@hourwell/domain/balances';
import { type CalendarDate, calendarDateSchema } from '@hourwell/domain/calendar';
import type { Page } from '@hourwell/domain/input';
import { z } from 'zod';
import { defineRead } from '../Call';

export const getBalances = defineRead('balances/get', z.strictObject({})).returns<BalanceSummary>();

/** A balance's lines, newest first. Vacation's include those of its unpaid days. */
export interface StatementPage extends Page<Line> {
  /** The first date that the page covers. */
  from: CalendarDate;
  /** On the first page. */
  today: { summary: BalanceSummary; forecast: Line[] } | null;
}

export const getStatement = defineRead(
  'balances/statement',
  z.strictObject({ balance: z.enum(BALANCE_KINDS), cursor: calendarDateSchema.nullable().default(null) }),
).returns<StatementPage>();

export const getBalancesOn = defineRead(
  'balances/on-date',
  z.strictObject({ date: calendarDateSchema }),
).returns<BalancesOnDate>();
