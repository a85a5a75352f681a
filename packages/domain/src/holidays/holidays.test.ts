import { expect, it } from 'vitest';
import { holidaysOfYear } from './holidaysOfYear';
import { calendarNamed, holidaySettingsSchema } from './settings';

const calendarOf = (settings, zone = 'Europe/Stockholm') =>
  calendarNamed(holidaySettingsSchema.parse(settings), null, zone);
const holiday = (date) => ({ date, closedFrom: null, name: { en: 'Public', sv: 'Allmän' } });

it("follows the zone's country unless a calendar is set", () => {
  const zones = [
    'Europe/Stockholm',
    'Europe/Berlin',
    'Europe/London',
    'Europe/Oslo',
    'Europe/Helsinki',
    'Europe/Paris',
    'UTC',
  ];
  expect(zones.map((zone) => calendarOf({}, zone).country)).toEqual([
    'SE',
    'DE',
    'GB',
    'NO',
    'FI',
    'FR',
    null,
  ]);
  expect(calendarOf({ calendars: { leeds: { country: 'uk' } } }).country).toBe('GB');
});

it("lays the organisation's own closed days, half days and open days over the public ones", () => {
  const closed = [
    { date: '2027-04-30', name: 'Moving house' },
    { date: '04-30', from: '12:00', name: 'Walpurgis Night' },
    { date: '12-31', from: '13:00', name: 'Stocktaking' },
  ];
  const calendar = calendarOf({ calendars: { office: { country: 'SE', closed, open: ['01-06'] } } });
  const days = (year) =>
    holidaysOfYear(
      calendar,
      year,
      ['01-01', '01-06', '12-31'].map((day) => holiday(`${year}-${day}`)),
    ).map(({ date, closedFrom }) => [date, closedFrom]);
  expect(days(2027)).toEqual([
    ['2027-01-01', null],
    ['2027-04-30', null],
    ['2027-12-31', '13:00'],
  ]);
  expect(days(2028)).toEqual([
    ['2028-01-01', null],
    ['2028-04-30', '12:00'],
    ['2028-12-31', '13:00'],
  ]);
});
