import { patternRuns } from './patternRuns';

const full = { start: '08:00', end: '17:00', breakMinutes: 60 };
const short = { ...full, end: '14:00' };

test('a day off or other hours end a run of weekdays', () => {
  expect(patternRuns([full, full, null, full, short, null, null])).toEqual([
    { ...full, first: 0, last: 1 },
    { ...full, first: 3, last: 3 },
    { ...short, first: 4, last: 4 },
  ]);
});
