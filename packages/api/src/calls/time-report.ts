import { type CalendarDate, calendarDateSchema } from '@hourwell/domain/calendar';
import { idSchema } from '@hourwell/domain/input';
import {
  reportEditSchema,
  type ReportProgress,
  type TimeReport,
  type Timesheet,
} from '@hourwell/domain/time-report';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

export interface ReportView {
  sheet: Timesheet;
  progress: ReportProgress;
  /** The first day on which the person's time is counted. */
  balancesFrom: CalendarDate;
  /** Whether their agreement has a flex balance. */
  keepsFlex: boolean;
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
