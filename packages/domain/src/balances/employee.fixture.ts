import type { z } from 'zod';
import { type Absence, absenceSettingsSchema, workDatesReached } from '../absence';
import {
  addDays,
  type CalendarDate,
  calendarDate,
  clockTime,
  instant,
  instantOf,
  monthAround,
} from '../calendar';
import { minutes } from '../minutes';
import type { Terms } from '../people';
import { planDays, type Shift } from '../schedule';
import { officeWorker } from '../schedule/schedule.fixture';
import {
  emptyReport,
  ordinaryRow,
  type ReportStatus,
  type TimeReport,
  timeReportSettingsSchema,
  type TimeRow,
} from '../time-report';
import type { Adjustment } from './Adjustment';
import type { Amount } from './Amount';
import { effectOfAbsence } from './effectOfAbsence';
import type { Employment, Facts } from './Facts';
import { type Account, type Line, linesOf, type Reason, sumLines } from './Line';
import { replayFrom } from './replayFrom';
import type { LedgerSettings } from './Rules';
import { balanceSettingsSchema } from './settings';
import { settle } from './settle';
import type { Settlement } from './Settlement';
import { summarise } from './summarise';
import { NO_ABSENCE } from './vacation/absenceTally';

type PolicyInput = NonNullable<NonNullable<z.input<typeof balanceSettingsSchema>>['policies']>[string];

const zone = 'Europe/Stockholm';
const { types } = absenceSettingsSchema.parse({});
const timeReport = timeReportSettingsSchema.parse({
  timeCodes: [
    { id: 'ordinary', name: 'Ordinary' },
    { id: 'extra', name: 'Extra hours', compFactor: 1 },
    { id: 'simple', name: 'Simple overtime', countsAsOvertime: true, compFactor: 1.5 },
    { id: 'qualified', name: 'Qualified overtime', countsAsOvertime: true, compFactor: 2 },
    { id: 'paid', name: 'Paid overtime', countsAsOvertime: true },
  ],
});

/** A date alone means late that evening. */
const at = (moment: string) =>
  instantOf(calendarDate(moment.slice(0, 10)), clockTime(moment.slice(11) || '23:00'), zone);

/** Office hours on the first days of the week. */
export function weekOf(daysPerWeek: number, hoursPerDay = 8): Partial<Terms> {
  const end = clockTime(`${hoursPerDay + 9}:00`);
  const day = { start: clockTime('08:00'), end, breakMinutes: minutes(60) };
  const pattern = Array.from({ length: 7 }, (_, index) => (index < daysPerWeek ? day : null));
  return { pattern, daysPerWeek, minutesPerWeek: minutes(daysPerWeek * hoursPerDay * 60) };
}

/** `from` is the day of go-live. */
type Start = Partial<Omit<Terms, 'from'> & Record<'hired' | 'from' | 'left', string>>;

/** One person's records, kept and settled as the server keeps and settles them. */
class Employee {
  person: Employment;
  policy: PolicyInput;
  roster: Shift[] = [];
  /** From what time each is closed; null is all day. */
  holidays: Record<string, string | null> = {};
  absentBefore = NO_ABSENCE;
  punchedIn: string | null = null;
  absences: Absence[] = [];
  settlements: Settlement[] = [];
  private adjustments: Adjustment[] = [];
  private reports = new Map<string, TimeReport>();
  private changedDates: CalendarDate[] = [];

  constructor(policy: PolicyInput, { hired = '2015-01-01', from = hired, left, ...terms }: Start = {}) {
    this.policy = policy;
    const [first] = officeWorker(terms).terms;
    this.person = {
      hired: calendarDate(hired),
      left: left ? calendarDate(left) : null,
      balancesFrom: calendarDate(from),
      terms: [{ ...first, from: calendarDate(hired) }],
    };
  }

  get settings(): LedgerSettings {
    const balances = balanceSettingsSchema.parse({ policies: { own: this.policy } });
    return { zone, periods: { every: 'month' }, balances, timeReport };
  }

  changeTerms(from: string, changes: Partial<Terms>) {
    const { terms } = this.person;
    this.person = {
      ...this.person,
      terms: [...terms, { ...terms[0], ...changes, from: calendarDate(from) }],
    };
    return this;
  }

  leave(date: string) {
    this.person = { ...this.person, left: calendarDate(date) };
    return this;
  }

  adjust(balance: Account, date: string, amount: Amount, more: Partial<Adjustment> = {}) {
    const blank = {
      kind: 'correction',
      year: null,
      granted: null,
      expires: null,
      reason: '',
      author: '',
    } as const;
    this.adjustments.push({
      id: `${balance}-${date}-${amount}-${more.year}`,
      balance,
      date: calendarDate(date),
      amount,
      ...blank,
      ...more,
    });
    this.changedDates.push(calendarDate(date));
    return this;
  }

  open(balance: Account, amount: Amount, more: Partial<Adjustment> = {}) {
    return this.adjust(balance, this.person.balancesFrom, amount, { kind: 'opening', ...more });
  }

  private reportOn(date: CalendarDate) {
    const period = monthAround(date);
    const report = this.reports.get(period.from) ?? emptyReport('anna', period);
    this.reports.set(period.from, report);
    return report;
  }

  /** A row for an approved month goes on the open report. */
  addRows(rows: readonly TimeRow[]) {
    for (const row of rows) {
      let report = this.reportOn(row.date);
      while (report.status === 'approved') report = this.reportOn(addDays(report.periodEnd, 1));
      report.rows.push(row);
      this.changedDates.push(row.date);
    }
    return this;
  }

  work(date: string, worked: number, timeCode = 'ordinary') {
    return this.addRows([
      ordinaryRow({
        id: 'row',
        date: calendarDate(date),
        minutes: minutes(worked),
        source: 'manual',
        timeCode,
      }),
    ]);
  }

  private application(typeId: string, from: string, to: string, more: Partial<Absence>): Absence {
    const type = types.find(({ id }) => id === typeId);
    if (!type) throw new Error(`No absence type ${typeId}`);
    const span = {
      from: calendarDate(from),
      to: calendarDate(to),
      fromTime: null,
      toTime: null,
      cancelledDates: [],
    };
    const decision = { status: 'approved', decidedBy: null, decidedAt: null, decisionComment: null } as const;
    const rest = {
      userId: 'anna',
      comment: '',
      acceptsUnpaid: false,
      changes: [],
      replacesId: null,
      createdAt: instant(0),
    };
    return { id: `${typeId}-${from}`, type, ...span, ...decision, ...rest, ...more };
  }

  /** Approved unless said otherwise. It replaces an earlier one of the same type and first date. */
  away(typeId: string, from: string, to = from, more: Partial<Absence> = {}) {
    const absence = this.application(typeId, from, to, more);
    this.absences = [...this.absences.filter(({ id }) => id !== absence.id), absence];
    this.changedDates.push(workDatesReached(absence).from);
    return this;
  }

  mark(month: string, status: ReportStatus) {
    this.reportOn(calendarDate(`${month}-01`)).status = status;
    return this;
  }

  approve(...months: string[]) {
    for (const month of months) {
      const stored = settle(this.mark(month, 'approved').facts(), this.settings, at(`${month}-28`));
      if (stored.length === 0) continue;
      this.settlements = [
        ...new Map(
          [...this.settlements, ...stored].map((one) => [one.through, JSON.parse(JSON.stringify(one))]),
        ).values(),
      ];
      this.changedDates = this.absences
        .filter(({ status }) => status === 'pending')
        .map((absence) => workDatesReached(absence).from);
    }
    return this;
  }

  facts(alsoChanged: CalendarDate[] = []): Facts {
    const last = this.settlements[this.settlements.length - 1];
    const from = last && replayFrom(last, this.person, [...this.changedDates, ...alsoChanged], this.settings);
    const settled = this.settlements.filter(({ through }) => from && through >= from);
    const start = this.settlements[this.settlements.length - settled.length - 1] ?? null;
    const isAfterStart = (date: CalendarDate) => !start || date > start.through;
    return {
      person: this.person,
      roster: this.roster,
      holidayOn: (date) => {
        const closedFrom = this.holidays[date];
        const name = { en: 'Holiday', sv: 'Helgdag' };
        return closedFrom === undefined
          ? null
          : { date, name, closedFrom: closedFrom ? clockTime(closedFrom) : null };
      },
      start,
      settled,
      reports: [...this.reports.values()].filter(({ periodEnd }) => isAfterStart(periodEnd)),
      absences: this.absences.filter(({ to }) => isAfterStart(to)),
      adjustments: this.adjustments.filter(({ date }) => isAfterStart(date)),
      absentBefore: this.absentBefore,
      punchedInAt: this.punchedIn ? at(this.punchedIn) : null,
    };
  }

  plan(month: string) {
    return planDays(monthAround(calendarDate(`${month}-01`)), this.facts());
  }

  /** The summary and the ledger, with `history` holding every line so far. */
  on(moment: string) {
    const { summary, ledger } = summarise(this.facts(), this.settings, at(moment));
    return {
      ...ledger,
      ...summary,
      history: [...this.settlements.flatMap(({ lines }) => lines), ...ledger.lines],
    };
  }

  ask(moment: string, typeId: string, from: string, to = from, more: Partial<Absence> = {}) {
    const candidate = this.application(typeId, from, to, { status: 'pending', ...more });
    return effectOfAbsence(
      this.facts([workDatesReached(candidate).from]),
      candidate,
      this.settings,
      at(moment),
    );
  }
}

export const employee = (policy: PolicyInput | string, start?: Start) =>
  new Employee(typeof policy === 'string' ? { preset: policy } : policy, start);

export const sumOf = (lines: readonly Line[], kind: Reason['kind'], balance: Account = 'vacation') =>
  sumLines(linesOf(lines, balance).filter(({ reason }) => reason.kind === kind));
