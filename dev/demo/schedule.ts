import { addDays, datesIn, daysBetween, isoWeekday, weekAround } from '@hourwell/domain/calendar';
import type { DemoFeature } from './DemoFeature';
import { demoPeople } from './demoPeople';

const ROTATION = [
  { Start: '06:00', End: '14:00', Break: 30, Location: 'Control room' },
  { Start: '13:45', End: '22:00', Break: 30, Location: 'Control room' },
  { Start: '22:00', End: '06:00', Break: 30, Location: 'Heating plant' },
];

export const scheduleDemo: DemoFeature = {
  files: ({ start, today }) => ({
    'shifts.csv': [demoPeople.rolf, demoPeople.sara].flatMap(({ employeeNumber }, turn) =>
      datesIn({ from: start, to: addDays(weekAround(today).to, 35) })
        .filter((date) => isoWeekday(date) <= 5)
        .map((date) => {
          const week = Math.floor(daysBetween(weekAround(start).from, date) / 7);
          return {
            'Employee number': employeeNumber,
            Date: date,
            ...ROTATION[(week + turn) % ROTATION.length],
          };
        }),
    ),
  }),
};
