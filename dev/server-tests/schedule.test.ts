import { getSchedule } from '@hourwell/api/schedule';
import { expect, it } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';

const now = '2026-09-01 08:00';
const file = (...lines) => ({
  files: { 'shifts.csv': ['Employee number,Date,Start,End,Break,Break start', ...lines].join('\n') },
});

async function shiftsOf(org, person) {
  const { days } = await org.as(person).call(getSchedule, { from: '2026-09-28', to: '2026-10-04' });
  return days.flatMap(({ shifts }) =>
    shifts.map(({ date, start, end, breakMinutes }) => `${date} ${start}-${end} ${breakMinutes}`),
  );
}

it('reads a roster as Swedish Excel saves it, and a repeat changes nothing', async () => {
  const org = await createOrganisation({ now });
  const files = {
    'shifts.csv':
      '\uFEFFAnst.nr;Datum;Från;Till;Rast;Plats\r\nROLF;2026-09-30;22.00;6;0:30;Verket\r\n;;;;;\r\nrolf;2026-10-02;0700;15:30:00;;\r\n',
  };
  await org.import({ files });
  expect(await shiftsOf(org, 'rolf')).toEqual(['2026-09-30 22:00-06:00 30', '2026-10-02 07:00-15:30 0']);
  expect((await org.import({ files })).changes).toEqual({});
});

it('replaces the named people’s shifts between the file’s dates, and says what that removes', async () => {
  const org = await createOrganisation({
    now,
    ...file('rolf,2026-09-28,7,15', 'rolf,2026-09-30,7,15', 'rolf,2026-10-04,7,15', 'anna,2026-09-30,10,14'),
  });
  const { warnings } = await org.import(file('rolf,2026-09-29,8,16', 'rolf,2026-10-01,,'));
  expect(await shiftsOf(org, 'rolf')).toEqual([
    '2026-09-28 07:00-15:00 0',
    '2026-09-29 08:00-16:00 0',
    '2026-10-04 07:00-15:00 0',
  ]);
  expect(await shiftsOf(org, 'anna')).toContain('2026-09-30 10:00-14:00 0');
  expect(warnings.map(({ message }) => message)).toContainEqual(expect.stringContaining('loses 1 shift'));
});

it.each([
  ['nobody,2026-09-29,7,15', 'Employee number', 'not a known employee number'],
  ['rolf,2026-09-29,7,', 'End', 'both a start and an end'],
  ['rolf,2026-09-29,0,0', 'End', 'a day off or 24 hours'],
  ['rolf,2026-09-29,7,15,1', 'Break', 'hours or minutes'],
  ['rolf,2026-09-29,7,8,60', 'Break', 'as long as the shift'],
  ['rolf,2026-09-29,7,15,30,14:45', 'Break start', 'within the shift'],
  ['rolf,2026-09-29,5,15', 'Start', 'Overlaps the same person’s shift in row 2'],
  ['rolf,2027-09-29,7,15', 'Date', 'No shift lies between'],
])('stores nothing of a file with the row %s', async (line, column, message) => {
  const org = await createOrganisation({ now });
  const { errors } = await org.tryImport(file('rolf,2026-09-28,22,6', line));
  expect(errors).toEqual([{ file: 'shifts.csv', row: 3, column, message: expect.stringContaining(message) }]);
  expect(await shiftsOf(org, 'rolf')).toEqual([]);
});
