import { expect, it } from 'vitest';
import { lookUpPublicHolidays, regionsOf } from './lookUpPublicHolidays';

const days = async (country, region, year) =>
  (await lookUpPublicHolidays({ country, region }, year)).map(({ date }) => date.slice(5));

it('closes Sweden on the three eves that count as Sundays, and on no mere observance', async () => {
  expect((await days('SE', null, 2026)).join(' ')).toBe(
    '01-01 01-06 04-03 04-05 04-06 05-01 05-14 05-24 06-06 06-19 06-20 10-31 12-24 12-25 12-26 12-31',
  );
  expect(await lookUpPublicHolidays({ country: 'SE', region: null }, 2026)).toContainEqual({
    date: '2026-06-19',
    closedFrom: null,
    name: { en: 'Midsummer Eve', sv: 'Midsommarafton' },
  });
});

it("follows a German state's own holidays, and leaves 24 and 31 December workdays", async () => {
  expect(await days('DE', 'BY', 2026)).toContain('06-04');
  expect((await days('DE', null, 2026)).filter((day) => day >= '06')).toEqual(['10-03', '12-25', '12-26']);
});

it("gives the United Kingdom England's bank holidays, with substitute days", async () => {
  expect(await days('GB', null, 2027)).toEqual(expect.arrayContaining(['03-29', '08-30', '12-27', '12-28']));
  expect(await days('GB', 'SCT', 2027)).toContain('08-02');
});

it('lists every day of a holiday that lasts several', async () => {
  expect(await days('RO', null, 2027)).toEqual(expect.arrayContaining(['01-01', '01-02']));
});

it('knows which countries and regions there are', async () => {
  expect([await regionsOf('XX'), await regionsOf('SE')]).toEqual([null, []]);
  expect(await regionsOf('DE')).toContain('BY');
});
