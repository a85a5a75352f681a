import {
  type CalendarDate,
  type DateRange,
  datesIn,
  isoWeekday,
  minuteOfDay,
  timeAtMinute,
} from '../calendar';
import type { Holiday } from '../holidays';
import { type Minutes, minutes, sumMinutes } from '../minutes';
import { isEmployedOn, type Person, type ReportingMode, type Terms, termsOn } from '../people';
import { breakSpan, clockSpan, nthShiftId, type Shift, workingSpans } from './Shift';
import { lengthOf, without } from './Span';

export interface ScheduleFacts {
  person: Pick<Person, 'hired' | 'left' | 'balancesFrom' | 'terms'>;
  /** The person's imported and granted shifts. */
  roster: readonly Shift[];
  holidayOn(date: CalendarDate, terms: Terms): Holiday | null;
}

export interface PlannedDay {
  date: CalendarDate;
  mode: ReportingMode;
  /** Earliest first. */
  shifts: Shift[];
  holiday: Holiday | null;
  /** False outside employment and before `balancesFrom`: nothing is expected, and nothing can be reported. */
  counted: boolean;
  /** The shifts' wall-clock length less breaks. */
  targetMinutes: Minutes;
  /** The target before a holiday cut it. */
  uncutMinutes: Minutes;
}

export const shiftMinutes = (shift: Shift) => minutes(lengthOf([clockSpan(shift)]) - shift.breakMinutes);

function cutByHoliday(shift: Shift, { closedFrom }: Holiday): Shift[] {
  if (!closedFrom) return [];
  const left = without(workingSpans(shift), [{ from: minuteOfDay(closedFrom), to: Infinity }]);
  const last = left[left.length - 1];
  if (!last) return [];
  const keepsBreak = left.length > 1;
  return [
    {
      ...shift,
      end: timeAtMinute(last.to),
      breakMinutes: keepsBreak ? shift.breakMinutes : minutes(0),
      breakStart: keepsBreak ? timeAtMinute(breakSpan(shift).from) : null,
    },
  ];
}

function patternShift(date: CalendarDate, { pattern }: Terms): Shift | null {
  const usual = pattern?.[isoWeekday(date) - 1];
  if (!usual) return null;
  const { start, end, breakMinutes } = usual;
  return {
    id: nthShiftId(date, 0),
    date,
    start,
    end,
    breakMinutes,
    breakStart: null,
    location: '',
    open: false,
  };
}

function planDay(date: CalendarDate, rostered: readonly Shift[], facts: ScheduleFacts): PlannedDay {
  const { person } = facts;
  const terms = termsOn(person, date);
  const holiday = facts.holidayOn(date, terms);
  const employed = isEmployedOn(person, date);
  const counted = employed && date >= person.balancesFrom;

  const usual = rostered.every((shift) => shift.open) ? patternShift(date, terms) : null;
  const uncut = usual ? [usual, ...rostered] : [...rostered];
  const shifts = usual && holiday ? [...cutByHoliday(usual, holiday), ...rostered] : uncut;
  const target = (of: Shift[]) => sumMinutes(counted ? of.map(shiftMinutes) : []);
  return {
    date,
    mode: terms.reportingMode,
    shifts: employed ? shifts.sort((a, b) => minuteOfDay(a.start) - minuteOfDay(b.start)) : [],
    holiday,
    counted,
    targetMinutes: target(shifts),
    uncutMinutes: target(uncut),
  };
}

export function groupByDate<Item extends { date: CalendarDate }>(items: readonly Item[]) {
  const groups = new Map<CalendarDate, Item[]>();
  for (const item of items) {
    const group = groups.get(item.date);
    if (group) group.push(item);
    else groups.set(item.date, [item]);
  }
  return groups;
}

/** One entry for each date. Holidays cut the weekly pattern, and never a rostered shift. */
export function planDays(range: DateRange, facts: ScheduleFacts): PlannedDay[] {
  const rostered = groupByDate(facts.roster);
  return datesIn(range).map((date) => planDay(date, rostered.get(date) ?? [], facts));
}
