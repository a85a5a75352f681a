import { type Absence, coveredMinutes, workDatesReached } from '../absence';
import {
  addDays,
  type CalendarDate,
  dateAt,
  type DateRange,
  earlierDate,
  type Instant,
  isWithin,
  sharedDates,
} from '../calendar';
import { sumMinutes } from '../minutes';
import { termsOn } from '../people';
import { clockSpan, groupByDate, instantFrom, planDays, type PlannedDay } from '../schedule';
import {
  isEditable,
  periodOf,
  type TimeCode,
  type TimeRow,
  withoutAsScheduled,
  workedRows,
} from '../time-report';
import type { Amount } from './Amount';
import { averageDay, datesToEstimate } from './estimatedDays';
import type { Facts } from './Facts';
import type { Rules } from './Rules';

/** One work date as the ledger sees it, whatever the reporting mode. */
export interface Workday {
  date: CalendarDate;
  target: number;
  /** The target before a holiday cut it. */
  uncut: number;
  ordinary: number;
  /** The rest of the worked time, once for each code. */
  coded: { code: TimeCode; minutes: number }[];
  /** The absences that cover scheduled time. */
  away: { absence: Absence; minutes: number }[];
  /** Only a reported day moves flex by its rows. The others are taken to go as scheduled. */
  progress: 'reported' | 'unreported' | 'punched-in' | 'underway' | 'ahead';
  approved: boolean;
  /** Where the roster has no say the day is an average one, and this is the chance that it is worked. */
  estimate: Amount | null;
}

export interface Viewpoint {
  now: Instant;
  /** The last date that counts as having come: today, or the end of a period approved in advance. */
  asOf: CalendarDate;
  zone: string;
  rules: Rules;
  /** Whether pending applications are taken as granted. */
  withPending: boolean;
}

const endOf = ({ date, shifts }: PlannedDay, zone: string) =>
  instantFrom(date, Math.max(0, ...shifts.map((shift) => clockSpan(shift).to)), zone);

/** A punch in during last night's shift belongs to that shift. */
function workDateOfPunch(at: Instant, days: readonly PlannedDay[], zone: string) {
  const date = dateAt(at, zone);
  const dayBefore = addDays(date, -1);
  return days.some((day) => day.date === dayBefore && endOf(day, zone) > at) ? dayBefore : date;
}

function byCode(rows: readonly TimeRow[], date: CalendarDate, rules: Rules) {
  const worked = { ordinary: 0, hasOrdinary: false, coded: [] as Workday['coded'] };
  for (const { timeCode, minutes } of rows) {
    const code = rules.timeCodeOn(date, timeCode);
    const earlier = worked.coded.find((entry) => entry.code === code);
    if (earlier) earlier.minutes += minutes;
    else if (code && !code.ordinary) worked.coded.push({ code, minutes });
    else {
      worked.ordinary += minutes;
      worked.hasOrdinary = true;
    }
  }
  return worked;
}

/** The dates of `range` that can move a balance: all that have come, and those ahead on which leave draws one. */
export function workdays(facts: Facts, range: DateRange, view: Viewpoint): Map<CalendarDate, Workday> {
  const { now, asOf, zone, rules, withPending } = view;
  const { person, punchedInAt } = facts;
  const rowsByDate = groupByDate(facts.reports.flatMap(({ rows }) => rows));
  const reaches = facts.absences.map((absence) => ({ absence, dates: workDatesReached(absence) }));
  const isEstimated = datesToEstimate(facts, asOf);
  const yesterday = addDays(dateAt(now, zone), -1);

  const past = planDays({ from: range.from, to: earlierDate(range.to, asOf) }, facts);
  const ahead = reaches.flatMap(({ absence, dates }) => {
    const coming =
      absence.type.draws !== 'none' && sharedDates(dates, { from: addDays(asOf, 1), to: range.to });
    return coming ? planDays(coming, facts) : [];
  });

  const openDate = punchedInAt === null ? null : workDateOfPunch(punchedInAt, past, zone);

  /** For a day that has come, in a report that is not yet submitted. */
  function progressOf(planned: PlannedDay, accountedFor: number, hasOrdinary: boolean): Workday['progress'] {
    if (planned.date === openDate) return 'punched-in';
    if (accountedFor >= planned.targetMinutes) return 'reported';
    if (planned.date >= yesterday && now < endOf(planned, zone)) return 'underway';
    return hasOrdinary || planned.mode === 'discrepancy' ? 'reported' : 'unreported';
  }

  function workday(planned: PlannedDay): Workday {
    const { date, mode, shifts, targetMinutes: target, uncutMinutes: uncut } = planned;
    const absences = reaches.filter(({ dates }) => isWithin(date, dates)).map(({ absence }) => absence);
    const report = facts.reports.find((candidate) => isWithin(date, periodOf(candidate)));
    const approved = date <= asOf && report?.status === 'approved';
    if (shifts.length === 0 && !rowsByDate.has(date) && isEstimated(date)) {
      const average = averageDay(date, absences, termsOn(person, date));
      return {
        date,
        ...average,
        uncut: average.target,
        ordinary: 0,
        coded: [],
        progress: date > asOf ? 'ahead' : 'reported',
        approved,
      };
    }

    const away = absences
      .map((absence) => ({
        absence,
        minutes: sumMinutes(shifts.map((shift) => coveredMinutes(absence, shift))),
      }))
      .filter(({ minutes }) => minutes > 0);

    const stored = rowsByDate.get(date) ?? [];
    const rows = mode === 'discrepancy' ? withoutAsScheduled(stored) : stored;
    const granted = absences.filter(({ status }) => withPending || status === 'approved');
    const worked = date > asOf ? [] : workedRows(planned, rows, granted, zone);
    const { ordinary, hasOrdinary, coded } = byCode(worked, date, rules);

    const accountedFor = ordinary + sumMinutes(away.map(({ minutes }) => minutes));
    const isConfirmed = report && !isEditable(report);
    const progress =
      date > asOf ? 'ahead' : isConfirmed ? 'reported' : progressOf(planned, accountedFor, hasOrdinary);
    return { date, target, uncut, ordinary, coded, away, progress, approved, estimate: null };
  }

  return new Map([...past, ...ahead].filter(({ counted }) => counted).map((day) => [day.date, workday(day)]));
}
