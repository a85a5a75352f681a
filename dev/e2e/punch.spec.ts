import { getHome } from '@hourwell/api/home';
import { syncPunches } from '@hourwell/api/punch';
import { dateAt, MS_PER_HOUR, timeAt } from '@hourwell/domain/calendar';
import { createOrganisation, expect, test } from './fixtures';

const ZONE = 'Europe/Stockholm';
const latestPunch = async (org) => (await org.as('anna').call(getHome, {})).time.punch;
const punchInAt = (org, at) =>
  org.as('anna').call(syncPunches, { punches: [{ id: 'earlier', type: 'in', at }] });

test('punching in shows In with a running timer, and stores the punch', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const phone = await phoneOf(org, 'anna');
  await expect(phone.text('Out')).toBeVisible();
  await phone.press('Punch in');
  await expect(phone.text('In')).toBeVisible();
  await expect(phone.page.getByRole('timer')).toHaveText(/^0:00:(0[2-9]|[1-5]\d)$/);
  await expect.poll(() => latestPunch(org)).toMatchObject({ type: 'in' });
});

test('a punch out made offline survives a restart and syncs with its original time', async ({ phoneOf }) => {
  const org = await createOrganisation();
  await punchInAt(org, Date.now() - MS_PER_HOUR);
  const phone = await phoneOf(org, 'anna');
  await expect(phone.text('In')).toBeVisible();
  await phone.setOffline(true);
  const before = Date.now();
  await phone.press('Punch out');
  await expect(phone.text('1 punch waiting to be sent')).toBeVisible();
  const after = Date.now();

  await phone.restart();
  await expect(phone.text('Out')).toBeVisible();
  expect(await latestPunch(org)).toMatchObject({ type: 'in' });
  await phone.setOffline(false);
  await expect(phone.text('1 punch waiting to be sent')).toBeHidden();
  const { type, at } = await latestPunch(org);
  expect(type).toBe('out');
  expect(at).toBeGreaterThanOrEqual(before);
  expect(at).toBeLessThanOrEqual(after);
});

test('the central button punches from any tab', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const phone = await phoneOf(org, 'anna');
  await phone.openTab('Schedule');
  await phone.press('Quick punch, in');
  await expect(phone.page.getByRole('alert')).toContainText('Punched in');
  await expect.poll(() => latestPunch(org)).toMatchObject({ type: 'in' });
});

test('after 16 hours punched in, the app asks when they left', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const cameAt = Math.floor(Date.now() / MS_PER_HOUR - 20) * MS_PER_HOUR;
  const leftAt = cameAt + MS_PER_HOUR / 2;
  await punchInAt(org, cameAt);
  const phone = await phoneOf(org, 'anna');
  await phone.press('Say when you left');
  await phone.field('Time').fill(timeAt(leftAt, ZONE).replace(':', '.'));
  await phone.press('Save');
  await expect(phone.button('Punch in')).toBeVisible();
  await expect.poll(() => latestPunch(org)).toMatchObject({ type: 'out' });
  const { at } = await latestPunch(org);
  expect([dateAt(at, ZONE), timeAt(at, ZONE)]).toEqual([dateAt(leftAt, ZONE), timeAt(leftAt, ZONE)]);
});

test('a punch in that a second phone got to first is shown for repair, and can be discarded', async ({
  phoneOf,
}) => {
  const org = await createOrganisation();
  const phone = await phoneOf(org, 'anna');
  await expect(phone.text('Time report')).toBeVisible();
  await phone.setOffline(true);
  await phone.press('Punch in');
  await punchInAt(org, Date.now() - MS_PER_HOUR);
  await phone.setOffline(false);
  await expect(phone.text(/You were already punched in/)).toBeVisible();
  await expect(phone.page.getByRole('timer')).toHaveText(/^1:0\d:\d\d$/);
  await phone.press('Discard');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(phone.text(/You were already punched in/)).toBeHidden();
});
