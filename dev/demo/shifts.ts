import { listOpenShifts, requestShift } from '@hourwell/api/shifts';
import { addDays, weekAround } from '@hourwell/domain/calendar';
import type { DemoFeature } from './DemoFeature';

/** Days from next week's Monday. */
const ON_OFFER = [
  [1, '17:30', '21:30', 0, 'Customer service'],
  [3, '06:00', '14:00', 30, 'Control room'],
  [5, '08:00', '16:00', 30, 'Charging stations E4'],
  [6, '08:00', '14:00', 0, 'Control room'],
  [12, '22:00', '06:00', 30, 'Heating plant'],
  [19, '08:00', '16:00', 30, 'Solar park Enköping'],
] as const;

export const shiftsDemo: DemoFeature = {
  files: ({ today }) => ({
    'shifts-open.csv': ON_OFFER.map(([day, Start, End, Break, Location]) => {
      return {
        'Employee number': '',
        Date: addDays(weekAround(today).from, 7 + day),
        Start,
        End,
        Break,
        Location,
      };
    }),
  }),
  story({ org, at, today }) {
    for (const person of ['rolf', 'sara'])
      at(addDays(today, -1), '15:10', async () => {
        const { items } = await org.as(person).call(listOpenShifts, {});
        const wanted = items.find(({ shift, obstacle }) => shift.end === '16:00' && !obstacle);
        if (wanted) await org.as(person).call(requestShift, { shiftId: wanted.shift.id });
      });
  },
};
