import { getSchedule } from '@hourwell/api/schedule';
import { expect, it } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';
import { reportTime } from '../testing/reportTime';

const now = '2026-09-01 08:00';
const file = (...lines) => ({
  files: { 'shifts.csv': ['Employee number,Date,Start,End,Break,Break start,Location', ...lines].join('\n') },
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

const WEEK = ['09-28', '09-29', '09-30', '10-01', '10-02'].map((day) => `rolf,2026-${day},7,15`);

it('replaces the named people’s shifts between the file’s dates, and says what that removes', async () => {
  const org = await createOrganisation({
    now,
    ...file(...WEEK, 'rolf,2026-10-04,7,15', 'anna,2026-09-30,10,14'),
  });
  const { warnings } = await org.import(file(WEEK[0], 'rolf,2026-09-29,8,16', WEEK[3], 'rolf,2026-10-02,,'));
  expect(await shiftsOf(org, 'rolf')).toEqual([
    '2026-09-28 07:00-15:00 0',
    '2026-09-29 08:00-16:00 0',
    '2026-10-01 07:00-15:00 0',
    '2026-10-04 07:00-15:00 0',
  ]);
  expect(await shiftsOf(org, 'anna')).toContain('2026-09-30 10:00-14:00 0');
  expect(warnings.map(({ message }) => message)).toContainEqual(expect.stringContaining('loses 1 shift'));
});

it('does not take a list of changes for the whole roster', async () => {
  const org = await createOrganisation({ now, ...file(...WEEK) });
  await expect(org.import(file('rolf,2026-09-28,8,16', 'anna,2026-10-02,8,16'))).rejects.toThrow(
    'leaves out 4 stored shift(s)',
  );
  await org.import(file('rolf,2026-09-28,,', 'rolf,2026-10-02,,'));
  expect(await shiftsOf(org, 'rolf')).toHaveLength(3);
});

it('leaves a person’s shifts at another location alone, and refuses to overlap them', async () => {
  const org = await createOrganisation({ now, ...file('rolf,2026-09-29,22,6,,,Plant') });
  const depot = (start) => file(`${WEEK[0]},,,Depot`, `rolf,2026-09-30,${start},15,,,Depot`);
  await expect(org.import(depot(5))).rejects.toThrow('Overlaps');
  await org.import(depot(7));
  expect(await shiftsOf(org, 'rolf')).toHaveLength(3);
});

it('keeps a deviation on its own shift when others of that day come and go', async () => {
  const [morning, evening] = ['cia,2026-09-28,6,10', 'cia,2026-09-28,14,22'];
  const org = await createOrganisation({ now, ...file(evening) });
  const report = reportTime(org, 'cia');
  const monday = async () => (await report.read()).review.days[27];
  await report.addRow('2026-09-28', { minutes: 420 }, { replacesShiftId: (await monday()).shifts[0].id });
  await org.import(file(morning, evening));
  expect((await monday()).workedMinutes).toBe(240 + 420);
  const { warnings } = await org.import(file(evening));
  expect((await monday()).workedMinutes).toBe(420);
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
