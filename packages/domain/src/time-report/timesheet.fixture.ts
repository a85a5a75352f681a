import type { z } from 'zod';
import { addDays, calendarDate, clockTime, instantOf, monthAround } from '../calendar';
import type { ReportingMode } from '../people';
import { planDays, type Shift } from '../schedule';
import { officeWorker } from '../schedule/schedule.fixture';
import { applyEdit } from './applyEdit';
import { recordStay, stayRow } from './recordStay';
import { reportDays } from './reportDays';
import { reportEditSchema, type rowEntrySchema } from './ReportEdit';
import { timeReportSettingsSchema } from './settings';
import { emptyReport } from './TimeReport';
import type { SheetAbsence, Timesheet } from './Timesheet';

const zone = 'Europe/Stockholm';

const { timeCodes } = timeReportSettingsSchema.parse({
  timeCodes: [
    { id: 'ordinary', name: 'Ordinary' },
    { id: 'overtime', name: 'Overtime', countsAsOvertime: true, compFactor: 1.5 },
  ],
});

interface SheetOptions extends Partial<Timesheet> {
  month?: string;
  /** Makes the person rostered; without it they keep office hours. */
  roster?: Shift[];
}

export function emptySheet(
  reportingMode: ReportingMode,
  { month = '2026-09', roster, ...more }: SheetOptions = {},
): Timesheet {
  const period = monthAround(calendarDate(`${month}-01`));
  const person = officeWorker({ reportingMode, ...(roster && { pattern: null }) });
  const around = { from: addDays(period.from, -3), to: addDays(period.to, 1) };
  const days = planDays(around, { person, roster: roster ?? [], holidayOn: () => null });
  const report = emptyReport('anna', period);
  return { report, days, absences: [], elsewhere: [], approvedThrough: null, timeCodes, zone, ...more };
}

export const absenceOn = (date: string, more: Partial<SheetAbsence> = {}): SheetAbsence => ({
  id: `absence-${date}`,
  from: calendarDate(date),
  to: calendarDate(date),
  fromTime: null,
  toTime: null,
  cancelledDates: [],
  name: { en: 'Sick leave', sv: 'Sjukfrånvaro' },
  draws: 'none',
  pending: false,
  ...more,
});

let lastId = 0;
const newId = () => `id-${++lastId}`;

export const edited = (sheet: Timesheet, edit: z.input<typeof reportEditSchema>) =>
  applyEdit(sheet, reportEditSchema.parse(edit), newId());

type Entry = z.input<typeof rowEntrySchema>;

export const entered = (sheet: Timesheet, date: string, time: Entry['time'], more: Partial<Entry> = {}) =>
  edited(sheet, { kind: 'row', row: { id: newId(), date, time, ...more } });

const at = (moment: string) =>
  instantOf(calendarDate(moment.slice(0, 10)), clockTime(moment.slice(11)), zone);

/** Moments are written `2026-09-07 08:00`. */
export function punched(sheet: Timesheet, from: string, to: string) {
  const shifts = sheet.days.flatMap((day) => day.shifts);
  return recordStay(sheet, stayRow({ id: newId(), from: at(from), to: at(to), stated: false }, shifts, zone));
}

export const dayOf = (sheet: Timesheet, date: string) => reportDays(sheet).find((day) => day.date === date);
