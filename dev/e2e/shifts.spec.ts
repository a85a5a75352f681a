import { listOpenShifts } from '@hourwell/api/shifts';
import { addDays, dateAt } from '@hourwell/domain/calendar';
import { createOrganisation, expect, test } from './fixtures';

function withOpenShift() {
  const date = addDays(dateAt(Date.now(), 'Europe/Stockholm'), 7);
  return createOrganisation({
    files: { 'shifts.csv': [{ employeeNumber: '', date, start: '18:00', end: '22:00', location: 'Depot' }] },
  });
}

async function request(phone) {
  await phone.openTab('Schedule');
  await phone.page.getByRole('tab', { name: 'Open shifts' }).click();
  await phone.press(/^Request,/);
  await expect(phone.button(/^Cancel,/)).toBeVisible();
}

test('requesting an open shift makes a pending request, and the button becomes Cancel', async ({
  phoneOf,
}) => {
  const org = await withOpenShift();
  const status = async () => (await org.as('anna').call(listOpenShifts, {})).items[0].request.status;
  const phone = await phoneOf(org, 'anna');
  await request(phone);
  await expect(phone.text('Pending')).toBeVisible();
  expect(await status()).toBe('pending');

  await phone.press(/^Cancel,/);
  await expect(phone.button(/^Request,/)).toBeVisible();
  expect(await status()).toBe('cancelled');
});

test('a granted shift moves from the open shifts to the schedule', async ({ phoneOf }) => {
  const org = await withOpenShift();
  const rolf = await phoneOf(org, 'rolf');
  await request(rolf);

  const maria = await phoneOf(org, 'maria');
  await maria.open('Tasks');
  await maria.press(/Shift request/);
  await maria.press('Approve');
  await expect(maria.text('Nothing to do')).toBeVisible();

  await rolf.restart();
  await rolf.openTab('Schedule');
  await rolf.press('Next week');
  await expect(rolf.text('18:00–22:00')).toBeVisible();
  await rolf.page.getByRole('tab', { name: 'Open shifts' }).click();
  await expect(rolf.text('No open shifts')).toBeVisible();
});
