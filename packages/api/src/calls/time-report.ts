import {
  type CalendarDate,
  calendarDateSchema,
  type DateRange,
  type Instant,
} from '@hourwell/domain/calendar';
import { idSchema } from '@hourwell/domain/input';
import type { PunchState } from '@hourwell/domain/punch';
import type { Shift } from '@hourwell/domain/schedule';
import {
  reportEditSchema,
  type ReportProgress,
  type ReportStatus,
  type TimeReport,
  type Timesheet,
} from '@hourwell/domain/time-report';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

export interface ReportView {
  sheet: Timesheet;
  progress: ReportProgress;
  /** A punch in with no punch out has no row yet, and flags its day. */
  punch: PunchState;
  /** The first day on which the person's time is counted. */
  balancesFrom: CalendarDate;
  /** Whether their agreement has a flex balance. */
  keepsFlex: boolean;
}

export interface TimeGlance {
  punch: PunchState;
  /** Today's, and last night's while it lasts. */
  shifts: Shift[];
  /** The earliest report that is still to be submitted, or else the current one. */
  report: { period: DateRange; status: ReportStatus; deadline: Instant };
}

const periodStart = calendarDateSchema;

export const getTimeReport = defineRead(
  'time-report/get',
  z.strictObject({ periodStart }),
).returns<ReportView>();

/** An edit is applied once, however often its `id` is sent. */
export const editTimeReport = defineWrite(
  'time-report/edit',
  z.strictObject({ id: idSchema.max(100), periodStart, edit: reportEditSchema }),
).returns<TimeReport>();

export const submitTimeReport = defineWrite(
  'time-report/submit',
  z.strictObject({ periodStart }),
).returns<TimeReport>();
