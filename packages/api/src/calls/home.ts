import type { BalanceSummary } from '@hourwell/domain/balances';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { z } from 'zod';
import { defineRead } from '../Call';
import type { TimeGlance } from './time-report';

export interface Home {
  /** The day that it tells of. */
  date: CalendarDate;
  time: TimeGlance;
  balances: BalanceSummary;
  openTasks: number;
}

export const getHome = defineRead('home/get', z.strictObject({})).returns<Home>();
