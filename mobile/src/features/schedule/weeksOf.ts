import { type CalendarDate, isoWeek, isoWeekday } from '@hourwell/domain/calendar';

/** Consecutive days, cut at each Monday. */
export function weeksOf<Day extends { date: CalendarDate }>(days: readonly Day[]) {
  const weeks: { week: number; days: Day[] }[] = [];
  for (const day of days) {
    const current = isoWeekday(day.date) === 1 ? undefined : weeks[weeks.length - 1];
    if (current) current.days.push(day);
    else weeks.push({ week: isoWeek(day.date), days: [day] });
  }
  return weeks;
}
