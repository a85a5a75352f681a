import { dateAt } from '@hourwell/domain/calendar';
import { reportTime } from '../testing/reportTime';
import { createOrganisation, expect, test } from './fixtures';

const PROJECTS = {
  settings: { dimensionKinds: [{ id: 'project', name: 'Project' }] },
  files: { 'dimensions.csv': 'Kind,Code,Name\nproject,P-100,Harbour\nproject,P-200,Airport' },
};
const cells = (phone) => phone.field(/, Ordinary time$/);
const minutesOf = async (org, person) =>
  (await reportTime(org, person).read()).rows.map(({ minutes }) => minutes);

async function timeTabOf(phoneOf, org, person) {
  const phone = await phoneOf(org, person);
  await phone.openTab('Time');
  await expect(phone.button('Submit period')).toBeVisible();
  return phone;
}

async function submit(phone) {
  await phone.press('Submit period');
  await phone.press('Submit');
  await expect(phone.text('Submitted')).toBeVisible();
}

test('25 hours are blocked with the limit, and 7,5 on a project are saved', async ({ phoneOf }) => {
  const org = await createOrganisation(PROJECTS);
  const phone = await timeTabOf(phoneOf, org, 'anna');
  await phone.press('Add row');
  await phone.field('Hours worked').fill('25');
  await phone.press('Save');
  await expect(phone.text('A day can hold at most 24 hours. This would make 25:00.')).toBeVisible();
  expect(await minutesOf(org, 'anna')).toEqual([]);

  await phone.field('Hours worked').fill('7,5');
  await phone.press(/^Project/);
  await phone.page.getByRole('searchbox').fill('air');
  await phone.page.getByRole('radio', { name: /Airport/ }).click();
  await phone.press('Save');
  await expect(phone.button(/7:30 P-200 Airport/)).toBeVisible();
  expect(await minutesOf(org, 'anna')).toEqual([450]);
});

test('a submitted grid is read-only until it is rejected, and can then be changed and approved', async ({
  phoneOf,
}) => {
  const org = await createOrganisation();
  const bo = await timeTabOf(phoneOf, org, 'bo');
  await cells(bo).first().click();
  await bo.page.keyboard.type('7,5\n7.5\n7:30');
  await submit(bo);
  await expect(cells(bo)).toHaveCount(0);
  await expect(bo.button('Submit period')).toBeHidden();
  expect(await minutesOf(org, 'bo')).toEqual([450, 450, 450]);

  const maria = await phoneOf(org, 'maria');
  await maria.open('Tasks');
  await maria.press(/Time report/);
  await expect(maria.text('22:30').first()).toBeVisible();
  await maria.press('Reject');
  await maria.field('Comment').fill('The first day was eight hours');
  await maria.press('Send rejection');
  await expect(maria.text('Nothing to do')).toBeVisible();

  await bo.restart();
  await bo.openTab('Time');
  await expect(bo.text('The first day was eight hours')).toBeVisible();
  await cells(bo).first().fill('8');
  await submit(bo);

  await maria.restart();
  await maria.open('Tasks');
  await maria.press(/Time report/);
  await maria.press('Approve');
  await expect
    .poll(reportTime(org, 'bo').read)
    .toMatchObject({ status: 'approved', review: { workedMinutes: 1380 } });
});

test('cells typed offline outlast a restart and are sent on reconnecting', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const phone = await timeTabOf(phoneOf, org, 'bo');
  await phone.setOffline(true);
  await cells(phone).first().click();
  await phone.page.keyboard.type('8\n6:15', { delay: 250 });
  await phone.restart();
  await phone.openTab('Time');
  await expect(cells(phone).nth(0)).toHaveValue('8:00');
  await expect(cells(phone).nth(1)).toHaveValue('6:15');
  expect(await minutesOf(org, 'bo')).toEqual([]);
  await phone.setOffline(false);
  await expect.poll(() => minutesOf(org, 'bo')).toEqual([480, 375]);
});

test('a deviation replaces the scheduled shift', async ({ phoneOf }) => {
  const date = dateAt(Date.now(), 'Europe/Stockholm');
  const org = await createOrganisation({
    files: { 'shifts.csv': [{ employeeNumber: 'cia', date, start: '09:00', end: '15:00' }] },
  });
  const phone = await timeTabOf(phoneOf, org, 'cia');
  await expect(phone.button(/09:00–15:00.*As scheduled/)).toBeVisible();
  await phone.press('Add deviation');
  await phone.field('End').fill('1330');
  await phone.press('Save');
  await expect(phone.button(/09:00–13:30.*4:30.*−1:30/)).toBeVisible();
  await expect.poll(() => minutesOf(org, 'cia')).toEqual([270]);
});

test('time missing from an approved day is added as a correction, which the next report carries', async ({
  phoneOf,
}) => {
  const org = await createOrganisation();
  await reportTime(org, 'anna').submit();
  await reportTime(org, 'anna').decide();
  const phone = await phoneOf(org, 'anna');
  await phone.openTab('Time');
  await phone.press('Add a correction');
  await phone.field('Hours worked').fill('2');
  await phone.press('Save');
  await expect(phone.text('Correction on a later report')).toBeVisible();
  await phone.press('Next period');
  await expect(phone.text('Corrections to earlier periods')).toBeVisible();
  await expect(phone.button(/Entered by hand.*2:00/)).toBeVisible();
});

test('an expired sign-in keeps the row that was being typed', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const phone = await timeTabOf(phoneOf, org, 'anna');
  await phone.press('Add row');
  await phone.field('Hours worked').fill('6:45');
  await phone.field('Comment').fill('Stocktaking');
  await phone.expireSignIn();
  expect(await phone.field('Company identifier').inputValue(), 'from the moment it shows').toBe(org.id);
  await phone.signIn(org, 'anna');
  await expect(phone.field('Comment')).toHaveValue('Stocktaking');
  await phone.press('Save');
  await expect.poll(() => minutesOf(org, 'anna')).toEqual([405]);
});
