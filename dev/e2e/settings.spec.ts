import { getPunchState } from '@hourwell/backend/features/punch/punchRepository';
import { createOrganisation, expect, test } from './fixtures';

test('the language and the notification toggles outlast a restart', async ({ phoneOf }) => {
  const anna = await phoneOf(await createOrganisation({ people: { anna: { hired: '2019-05-13' } } }), 'anna');
  await anna.open('Settings');
  const toggles = anna.page.getByRole('switch');
  await toggles.last().click();
  await anna.page.getByRole('radio', { name: 'Svenska' }).click();
  await expect(anna.button('Logga ut')).toBeVisible();

  await anna.restart();
  await anna.press('Inställningar');
  await expect(toggles.first()).toBeChecked();
  await expect(toggles.last()).not.toBeChecked();
  await anna.press(/^Anna/);
  await expect(anna.text('13 maj 2019')).toBeVisible();
  await expect(anna.text('Mån–Fre')).toBeVisible();
});

test('signing out warns of an unsent punch, which is sent at the next sign-in', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const { db } = await org.context();
  const anna = await phoneOf(org, 'anna');
  await expect(anna.button('Punch in').first()).toBeEnabled();
  await anna.setOffline(true);
  await anna.button('Punch in').first().click();
  await anna.open('Settings');
  await anna.press('Sign out');
  await expect(anna.text('1 item has not been sent')).toBeVisible();
  await anna.press('Stay signed in');

  await anna.press('Sign out');
  await anna.press('Sign out anyway');
  await expect(anna.field('Company identifier')).toBeVisible();
  await anna.setOffline(false);
  expect(await getPunchState(db, 'anna')).toBeNull();
  await anna.signIn(org, 'anna');
  await expect.poll(() => getPunchState(db, 'anna')).toMatchObject({ type: 'in' });
});
