import { syncPunches } from '@hourwell/api/punch';
import { getSchedule } from '@hourwell/api/schedule';
import { addDays } from '@hourwell/domain/calendar';
import { clockSpan, instantFrom, type Shift } from '@hourwell/domain/schedule';
import type { TestOrganisation } from '../testing/TestOrganisation';
import { afterEachWeek, scatter } from './afterEachWeek';
import type { DemoFeature } from './DemoFeature';

/** Punches within `slack` minutes of each shift's ends, as far as the clock has come. */
async function punchFor(org: TestOrganisation, person: string, shifts: Shift[], slack: number) {
  const punches = shifts
    .flatMap((shift) => {
      const { from, to } = clockSpan(shift);
      const near = (minute: number, salt: number) =>
        instantFrom(shift.date, minute + scatter(shift.date, salt, 2 * slack) - slack, 'Europe/Stockholm');
      return [
        { id: `in-${shift.id}`, type: 'in', at: near(from - 2, 1) },
        { id: `out-${shift.id}`, type: 'out', at: near(to + 2, 2) },
      ] as const;
    })
    .filter(({ at }) => at <= org.now());
  if (punches.length > 0) await org.as(person).call(syncPunches, { punches });
}

export const punchDemo: DemoFeature = {
  story(story) {
    const { org, at, today } = story;
    afterEachWeek(story, 'anna', (shifts) => punchFor(org, 'anna', shifts, 20));
    for (const person of ['rolf', 'sara']) {
      afterEachWeek(story, person, (shifts) => punchFor(org, person, shifts, 3));
      for (const changeOfShift of ['06:10', '14:10', '22:10'])
        at(today, changeOfShift, async () => {
          const { days } = await org.as(person).call(getSchedule, { from: addDays(today, -1), to: today });
          await punchFor(
            org,
            person,
            days.flatMap(({ shifts }) => shifts),
            3,
          );
        });
    }
  },
};
