import { expect, test } from 'vitest';
import { isSameDrive } from './isSameDrive';

const at = (time) => Date.parse(`2026-03-02T${time}Z`);
const byHand = {
  date: '2026-03-02',
  from: 'Uppsala',
  to: 'Knivsta',
  start: null,
  end: null,
  odometerStart: null,
};
const recorded = { ...byHand, start: at('08:02'), end: at('08:33'), odometerStart: 48_210 };

test.each([
  ['recorded by a second phone', { from: 'Home', start: at('08:04'), end: at('08:35') }, true],
  ['also entered by hand', { to: 'knivsta' }, true],
  ['followed by one with a rounded start', { start: at('08:30'), end: at('09:00') }, false],
  ['driven back', { from: 'Knivsta', to: 'Uppsala' }, false],
  ['driven again that afternoon', { start: at('14:00') }, false],
  ['driven again at a later odometer reading', { odometerStart: 48_250 }, false],
  ['driven again the next day', { date: '2026-03-03' }, false],
])('a trip %s', (_, other, same) => {
  expect(isSameDrive(recorded, { ...byHand, ...other })).toBe(same);
});
