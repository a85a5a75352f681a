import { getSchedule } from '@hourwell/api/schedule';
import { addDays, earlierDate, monthAround, weekAround } from '@hourwell/domain/calendar';
import type { Shift } from '@hourwell/domain/schedule';
import type { DemoStory } from './DemoFeature';

/** Hands over the shifts that a person has worked up to yesterday, a week at a time and before each month is submitted. */
export function afterEachWeek(
  { org, at, start, today }: DemoStory,
  person: string,
  report: (shifts: Shift[]) => Promise<unknown>,
) {
  for (let from = start; from < today;) {
    const range = {
      from,
      to: [weekAround(from).to, monthAround(from).to, addDays(today, -1)].reduce(earlierDate),
    };
    from = addDays(range.to, 1);
    at(from, from === today ? '00:00' : '07:00', async () => {
      const { days } = await org.as(person).call(getSchedule, range);
      await report(days.flatMap(({ shifts, absences }) => (absences.length > 0 ? [] : shifts)));
    });
  }
}

/** Differs from day to day, and is the same in every run. */
export const scatter = (date: string, salt: number, size: number) =>
  Math.floor(Math.abs(Math.sin(Date.parse(date) / 86_400_000 + salt * 7.3)) * 10_007) % size;
