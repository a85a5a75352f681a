import { getHome } from '@hourwell/api/home';
import { createOrganisation, expect, test } from './fixtures';

test('the company identifier works in any letter case and with stray spaces', async ({ newPhone }) => {
  const org = await createOrganisation({ people: { anna: { name: 'Anna Lindqvist' } } });
  const phone = await newPhone();
  await phone.tryToSignIn(`  ${org.id.toUpperCase()} `, org.emailOf('anna'));
  await expect(phone.text('Hi, Anna')).toBeVisible();
});

test('a wrong company identifier shows an error and stays', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.field('Company identifier').fill('no-such-company');
  await phone.press('Sign in');
  await expect(phone.text(/No company has that identifier/)).toBeVisible();
  await expect(phone.field('Company identifier')).toHaveValue('no-such-company');
});

test('someone whom the provider knows but who is not employed is turned away', async ({ newPhone }) => {
  const org = await createOrganisation();
  const phone = await newPhone();
  await phone.tryToSignIn(org.id, 'stranger@elsewhere.example');
  await expect(phone.text(/no active employment/)).toBeVisible();
});

test('a Swedish phone is met in Swedish', async ({ newPhone }) => {
  const phone = await newPhone({ locale: 'sv-SE' });
  await expect(phone.button('Logga in')).toBeVisible();
});

test('the sign-in and the last Home survive a restart with no network at all', async ({ phoneOf }) => {
  const phone = await phoneOf(await createOrganisation(), 'anna');
  await expect(phone.text('Time report')).toBeVisible();
  await phone.letListsBeSaved();
  await phone.page.route('**', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await phone.restart();
  await expect(phone.text(/^Offline\. Last updated/)).toBeVisible();
  await expect(phone.text('Time report')).toBeVisible();
});

test('an expired sign-in leads to Sign-in, and then back to the form with its draft', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const phone = await phoneOf(org, 'anna');
  await phone.open('Absence');
  await phone.button('New application').first().click();
  await phone.field(/^Comment/).fill('Moving house');
  await phone.expireSignIn();
  await expect(phone.text(/Your sign-in has expired/)).toBeVisible();
  await phone.signIn(org, 'anna');
  await expect(phone.field(/^Comment/)).toHaveValue('Moving house');
});

test('the next person on the phone sends nothing of the last one’s, whose punch waits for them', async ({
  phoneOf,
}) => {
  const org = await createOrganisation();
  const punchOf = async (person) => (await org.as(person).call(getHome, {})).time.punch;
  const phone = await phoneOf(org, 'anna');
  await phone.setOffline(true);
  await phone.press('Punch in');
  await phone.expireSignIn();
  await phone.setOffline(false);

  await phone.signIn(org, 'bo');
  await expect(phone.text('Time report')).toBeVisible();
  await expect(phone.text('Out')).toBeVisible();
  expect([await punchOf('anna'), await punchOf('bo')]).toEqual([null, null]);

  await phone.expireSignIn();
  await phone.signIn(org, 'anna');
  await expect.poll(() => punchOf('anna')).toMatchObject({ type: 'in' });
  expect(await punchOf('bo')).toBeNull();
});

test('a deactivated person is locked out at the next call', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const phone = await phoneOf(org, 'anna');
  await expect(phone.text('Time report')).toBeVisible();
  await org.import({ people: { anna: { active: false } } });
  await phone.restart();
  await expect(phone.field('Company identifier')).toBeVisible();
});
