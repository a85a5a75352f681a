import { calendarDateSchema, daysBetween } from '@hourwell/domain/calendar';
import type { PlannedDay } from '@hourwell/domain/schedule';
import type { DayAbsence } from '@hourwell/domain/time-report';
import { z } from 'zod';
import { defineRead } from '../Call';

export interface ScheduleDay extends PlannedDay {
  absences: DayAbsence[];
}

/** Up to a month at a time. */
export const getSchedule = defineRead(
  'schedule/get',
  z
    .strictObject({ from: calendarDateSchema, to: calendarDateSchema })
    .refine(({ from, to }) => from <= to && daysBetween(from, to) < 31),
).returns<{ days: ScheduleDay[] }>();
