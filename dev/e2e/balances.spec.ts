import { syncPunches } from '@hourwell/api/punch';
import { addDays, addMonths, dateAt, monthAround, MS_PER_HOUR } from '@hourwell/domain/calendar';
import { applyFor } from '../testing/applyFor';
import { reportTime } from '../testing/reportTime';
import { createOrganisation, expect, test } from './fixtures';

const lastMonth = addMonths(monthAround(dateAt(Date.now(), 'Europe/Stockholm')).from, -1);
const everyDay = { week: Array(7).fill('08:00-17:00 60') };

/** Live since last month, when its leave year began. Every day is a workday, so any date will do for today. */
async function organisation() {
  const org = await createOrganisation({
    now: lastMonth,
    people: { anna: everyDay, cia: everyDay },
    settings: {
      holidays: { calendars: { none: {} } },
      balances: {
        policies: { own: { preset: 'UK', vacation: { yearStart: lastMonth.slice(5), annualDays: 25 } } },
      },
      timeReport: {
        timeCodes: [
          { id: 'ordinary', name: 'Ordinary time' },
          { id: 'overtime', name: 'Evening work', countsAsOvertime: true, compFactor: 1.5 },
        ],
      },
    },
  });
  org.setTime(null);
  return org;
}

async function approve(maria, task) {
  await maria.open('Tasks');
  await maria.press(task);
  await maria.press('Approve');
  await expect(maria.button('Approve')).toBeHidden();
}

test('a long day moves flex at once, and its line opens the day', async ({ phoneOf }) => {
  const anna = await phoneOf(await organisation(), 'anna');
  await expect(anna.button(/^Flex 0:00/i)).toBeVisible();
  await anna.openTab('Time');
  await anna.press('Add row');
  await anna.field('Hours worked').fill('8:40');
  await anna.press('Save');
  await anna.openTab('Home');
  await anna.press(/^Flex \+0:40 \+0:40 not yet approved/i);
  await expect(anna.text(/days are not reported/)).toBeVisible();
  await anna.press(/Worked 8:40 of 8:00 \+0:40/);
  await expect(anna.button('Add row')).toBeVisible();
});

test('a punch out moves flex at once', async ({ phoneOf }) => {
  const org = await organisation();
  await org
    .as('rolf')
    .call(syncPunches, { punches: [{ id: 'in', type: 'in', at: Date.now() - MS_PER_HOUR }] });
  const rolf = await phoneOf(org, 'rolf');
  await rolf.press('Punch out');
  await expect(rolf.button(/^Flex \+1:0\d/i)).toBeVisible();
});

test('approved overtime moves comp time', async ({ phoneOf }) => {
  const org = await organisation();
  const report = reportTime(org, 'cia', lastMonth);
  await report.addRow(lastMonth, { start: '17:00', end: '19:00' }, { timeCode: 'overtime' });
  await report.submit();
  const cia = await phoneOf(org, 'cia');
  await expect(cia.button(/^Comp time 3:00 \+3:00 not yet approved/i)).toBeVisible();

  await approve(await phoneOf(org, 'maria'), /Time report/);
  await cia.restart();
  await cia.press(/^Comp time 3:00 All approved/i);
  await expect(cia.button(/Evening work 2:00 × 1\.5 \+3:00/)).toBeVisible();
});

test('approved vacation moves days, in the figures, on the chart and on a date', async ({ phoneOf }) => {
  const org = await organisation();
  await applyFor(org.as('cia'), addDays(lastMonth, 2), addDays(lastMonth, 4));
  const cia = await phoneOf(org, 'cia');
  await expect(cia.button(/^Vacation 22 days Left to book −3 not yet approved/i)).toBeVisible();

  await approve(await phoneOf(org, 'maria'), /Absence/);
  await applyFor(org.as('cia'), addDays(org.today(), 40), addDays(org.today(), 44));
  await cia.open('Balances');
  await cia.press(/^Vacation.*17 days left to book.*Taken 3 Booked 0 Pending 5 Left 17/);
  const chart = cia.page.getByRole('img', { name: /^Chart\. 25 days on .*, 22 days today/ });
  await expect(cia.text(/· Forecast$/)).toBeHidden();
  await chart.click();
  await expect(cia.text(/· Forecast$/).locator('..')).toContainText('17 days');
  await cia.press('Show as a table');
  await expect(cia.text('At the end of each month')).toBeVisible();
  await cia.press(/Vacation.*3 workdays −3/);
  await expect(cia.text('Approved')).toBeVisible();

  await cia.back();
  await cia.back();
  await cia.press(/^On a date/);
  await cia.press('End of last month');
  await expect(cia.text('These follow from the time reported so far.')).toBeVisible();
  await expect(cia.text('22 days')).toBeVisible();
  await cia.press('Next leave year');
  await expect(cia.text('25 days')).toBeVisible();
});

test('offline, the last figures show with their date', async ({ phoneOf }) => {
  const cia = await phoneOf(await organisation(), 'cia');
  await cia.open('Balances');
  const vacation = cia.button(/^Vacation As of \d+ \w+ 25 days/);
  await expect(vacation).toBeVisible();
  await cia.setOffline(true);
  await cia.letListsBeSaved();
  await cia.restart();
  await cia.open('Balances');
  await expect(cia.text(/^Offline\. Last updated/)).toBeVisible();
  await expect(vacation).toBeVisible();
});
