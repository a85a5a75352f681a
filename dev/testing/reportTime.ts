import { randomUUID } from 'node:crypto';
import type { ArgumentOf } from '@hourwell/api';
import { syncPunches } from '@hourwell/api/punch';
import { editTimeReport, getTimeReport, submitTimeReport } from '@hourwell/api/time-report';
import { calendarDate, clockTime, datesIn, instantOf, monthAround } from '@hourwell/domain/calendar';
import type { Outcome } from '@hourwell/domain/tasks';
import { reportIdOf, reviewOf } from '@hourwell/domain/time-report';
import { decide } from './decide';
import type { TestOrganisation } from './TestOrganisation';

type Edit = ArgumentOf<typeof editTimeReport>['edit'];
type Entry = Extract<Edit, { kind: 'row' }>['row'];

/** A punch at a Stockholm time such as `2026-03-02 08:00`. */
export const punchAt = (type: 'in' | 'out', moment: string) => ({
  id: randomUUID(),
  type,
  at: instantOf(calendarDate(moment.slice(0, 10)), clockTime(moment.slice(11)), 'Europe/Stockholm'),
});

/** The calls of one person's report for the month around `date`. */
export function reportTime(org: TestOrganisation, person: string, date: string = org.today()) {
  const client = org.as(person);
  const period = monthAround(calendarDate(date));
  const periodStart = period.from;
  const edit = (change: Edit) => client.call(editTimeReport, { id: randomUUID(), periodStart, edit: change });
  return {
    edit,
    addRow: (on: string, time: Entry['time'], more: Partial<Entry> = {}) =>
      edit({ kind: 'row', row: { id: randomUUID(), date: on, time, ...more } }),
    fill: () => edit({ kind: 'fill', dates: datesIn(period) }),
    punch: (from: string, to: string) =>
      client.call(syncPunches, { punches: [punchAt('in', from), punchAt('out', to)] }),
    submit: () => client.call(submitTimeReport, { periodStart }),
    decide: (outcome: Outcome = 'approved', comment = '', manager = 'maria') =>
      decide(org.as(manager), 'approve_time', reportIdOf(org.idOf(person), periodStart), outcome, comment),
    async read() {
      const { sheet } = await client.call(getTimeReport, { periodStart });
      return { ...sheet.report, review: reviewOf(sheet) };
    },
  };
}
