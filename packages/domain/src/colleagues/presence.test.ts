import { describe, expect, test } from 'vitest';
import { addDays, instantOf } from '../calendar';
import { expectedAt, presenceOf } from './presence';

const zone = 'Europe/Stockholm';
const [monday, tuesday, wednesday] = ['2026-03-02', '2026-03-03', '2026-03-04'];
const at = (time, date = tuesday) => instantOf(date, time, zone);
const punchIn = (time, date) => ({ type: 'in', at: at(time, date) });
const punchOut = (time, date) => ({ type: 'out', at: at(time, date) });
const nights = { start: '22:00', end: '06:00' };

const away = (kind, rest) => ({
  type: { kind },
  status: 'approved',
  from: tuesday,
  to: wednesday,
  fromTime: null,
  toTime: null,
  cancelledDates: [],
  ...rest,
});

function lookAt(
  time,
  {
    mode = 'day',
    hours = { start: '08:00', end: '17:00' },
    absence,
    punch = null,
    sickAsOtherAbsence = false,
  } = {},
) {
  const days = [addDays(tuesday, -1), tuesday].map((date) => ({ date, mode, shifts: [{ date, ...hours }] }));
  const facts = { days, absences: absence ? [absence] : [], zone, settings: { sickAsOtherAbsence } };
  const { expected, holdsUntil } = expectedAt(at(time), facts);
  return { status: null, ...presenceOf(expected, punch, at(time)), holdsUntil };
}

describe('who is at work', () => {
  test.each([
    ['scheduled, and never punches', '10:00', {}, 'at_work'],
    ['before the shift', '07:59', {}, null],
    ['as the shift ends', '17:00', {}, null],
    ['on a night shift that began yesterday', '03:00', { hours: nights }, 'at_work'],
    ['punched in outside the schedule', '19:00', { punch: punchIn('08:00') }, 'at_work'],
    ['punched out early', '15:00', { punch: punchOut('14:00') }, null],
    ['usually punches, and has not come in', '10:00', { punch: punchOut('17:00', monday) }, null],
    ['last punched long ago', '10:00', { punch: punchOut('17:00', '2026-02-02') }, 'at_work'],
    [
      'reports deviations, and punched yesterday',
      '10:00',
      { mode: 'discrepancy', punch: punchOut('17:00', monday) },
      'at_work',
    ],
    ['reports deviations, and punched out', '15:00', { mode: 'discrepancy', punch: punchOut('14:00') }, null],
    ['forgot to punch out yesterday', '06:00', { punch: punchIn('08:00', monday) }, null],
  ])('%s', (_case, time, facts, status) => expect(lookAt(time, facts).status).toBe(status));
});

describe('who is away', () => {
  const afternoon = { to: tuesday, fromTime: '13:00', toTime: '15:00' };

  test.each([
    ['sick', '10:00', { absence: away('sick') }, 'sick'],
    [
      'sick, where the organisation hides it',
      '10:00',
      { absence: away('sick'), sickAsOtherAbsence: true },
      'other_absence',
    ],
    ['on parental leave', '10:00', { absence: away('parental') }, 'other_absence'],
    ['only applied', '10:00', { absence: away('vacation', { status: 'pending' }) }, 'at_work'],
    ['on a cancelled date', '10:00', { absence: away('vacation', { cancelledDates: [tuesday] }) }, 'at_work'],
    ['before a part of the day', '12:59', { absence: away('other', afternoon) }, 'at_work'],
    [
      'left without punching out',
      '14:00',
      { absence: away('other', afternoon), punch: punchIn('08:00') },
      'other_absence',
    ],
    ['came in during a vacation', '10:00', { absence: away('vacation'), punch: punchIn('09:00') }, 'at_work'],
    [
      'ending the night shift before a vacation',
      '03:00',
      { hours: nights, absence: away('vacation') },
      'at_work',
    ],
    [
      "sick for last night's shift",
      '03:00',
      { hours: nights, absence: away('sick', { from: monday, to: monday }) },
      'sick',
    ],
  ])('%s', (_case, time, facts, status) => expect(lookAt(time, facts).status).toBe(status));

  test('only a vacation shows its end, which is the last day before they are back', () => {
    const interrupted = away('vacation', { to: '2026-03-13', cancelledDates: ['2026-03-06'] });
    expect(lookAt('10:00', { absence: interrupted }).until).toBe('2026-03-05');
    expect(lookAt('10:00', { absence: away('sick') }).until).toBeNull();
    expect(lookAt('10:00', { absence: away('parental') }).until).toBeNull();
  });

  test('an answer holds until the next shift or absence begins or ends, or until midnight', () => {
    const holdsUntil = (time) => lookAt(time, { absence: away('other', afternoon) }).holdsUntil;
    expect(['07:00', '08:00', '13:00', '15:00', '17:00'].map(holdsUntil)).toEqual([
      at('08:00'),
      at('13:00'),
      at('15:00'),
      at('17:00'),
      at('00:00', wednesday),
    ]);
  });
});
