import { saveTrip } from '@hourwell/api/trips';
import {
  addDays,
  type CalendarDate,
  clockTime,
  datesIn,
  instantOf,
  isoWeekday,
} from '@hourwell/domain/calendar';
import { driveFaults } from '../stand-ins/trips/driveFaults';
import { recordingOf, simulateDrive } from '../testing/simulateDrive';
import type { DemoFeature, DemoStory } from './DemoFeature';

const OFFICE = 'Office, Uppsala';
const DAYS_OFF = ['01-01', '01-06', '05-01', '06-06', '12-24', '12-25', '12-26', '12-31'];
const ZONE = 'Europe/Stockholm';

const errands = [
  { to: 'Knivsta substation', purpose: 'Transformer inspection', km: 21.4 },
  { to: 'Storvreta school', purpose: 'Solar panel survey', km: 14.8 },
  { to: 'Enköping heating plant', purpose: 'Customer meeting', km: 46.2 },
  { to: 'Boländerna depot', purpose: 'Collecting spare parts', km: 4.6 },
  { to: 'Bälinge solar park', purpose: 'Inverter service', km: 12.7 },
];

const drivers = [
  { person: 'anna', weekdays: [2, 4], vehicle: 'private_car', registration: 'MLB 84A', odometer: 48_210 },
  { person: 'bo', weekdays: [1, 3], vehicle: 'company_car', registration: 'NVK 207', odometer: 12_940 },
] as const;

const driveOn = (date: CalendarDate, time: string, km: number, seed: number) =>
  simulateDrive({ km, seed, start: instantOf(date, clockTime(time), ZONE) });

function logErrands(
  { org, at, start, today }: DemoStory,
  { person, weekdays, odometer, ...car }: (typeof drivers)[number],
) {
  const days = datesIn({ from: start, to: today }).filter(
    (date) => weekdays.some((day) => day === isoWeekday(date)) && !DAYS_OFF.includes(date.slice(5)),
  );
  days.forEach((date, turn) => {
    const seed = turn % errands.length;
    const { km, ...errand } = errands[seed] as (typeof errands)[number];
    const odometerStart = odometer + turn * 137;
    const entry = {
      from: OFFICE,
      ...errand,
      ...car,
      odometerStart,
      odometerEnd: odometerStart + Math.round(km),
    };
    const id = `${person}-${date}`;

    at(date, '11:00', () => {
      if (turn % 6 === 4) return org.as(person).call(saveTrip, { id, entry: { ...entry, when: { date } } });
      const fixes = driveOn(date, `09:${10 + ((turn * 7) % 40)}`, km, seed);
      if (turn % 7 !== 5) return org.as(person).call(saveTrip, { id, recording: recordingOf(fixes), entry });
      const correction = { distanceKm: Math.ceil(km), correctionReason: 'No signal in the tunnel' };
      return org.as(person).call(saveTrip, {
        id,
        recording: recordingOf(driveFaults.Tunnel(fixes)),
        entry: { ...entry, ...correction },
      });
    });
  });
}

export const tripsDemo: DemoFeature = {
  settings: {
    trips: {
      mileageRates: [
        { vehicle: 'private_car', from: '2023-01-01', perKm: 2.5 },
        { vehicle: 'company_car', from: '2023-01-01', perKm: 1.2 },
      ],
    },
  },
  story(story) {
    for (const driver of drivers) logErrands(story, driver);
    const yesterday = addDays(story.today, -1);
    story.at(yesterday, '15:30', () =>
      story.org.as('anna').call(saveTrip, {
        id: 'anna-unfinished',
        recording: recordingOf(driveOn(yesterday, '15:05', 8.3, 9)),
      }),
    );
  },
};
