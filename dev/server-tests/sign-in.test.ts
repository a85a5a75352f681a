import { createClient } from '@hourwell/api';
import { exchangeToken, findOrganisation, getProfile } from '@hourwell/api/sign-in';
import { beforeAll, expect, test } from 'vitest';
import { currentStack } from '../stack/Stack';
import { createOrganisation } from '../testing/createOrganisation';
import { httpClient, idTokenFor, idTokenOf } from '../testing/httpClient';
import { anonymousClient, visitSignInPage } from '../testing/visitSignInPage';

const clientWith = (idToken) =>
  createClient({ serverUrl: currentStack().serverUrl, idToken: async () => idToken });
const exchange = (grant) => anonymousClient().call(exchangeToken, grant);

let org;
beforeAll(async () => {
  org = await createOrganisation({ people: { bo: { active: false } } });
});

test('an employee signs in on the organisation’s page, from the phone and from the browser', async () => {
  for (const redirectUri of [undefined, `${currentStack().appUrl}/signed-in.html`]) {
    const { customToken } = await exchange(await visitSignInPage(org.id, org.emailOf('anna'), redirectUri));
    const profile = await clientWith(await idTokenFor(customToken)).call(getProfile, {});
    expect(profile).toMatchObject({
      id: 'anna',
      name: 'Anna Lindqvist',
      role: 'employee',
      organisation: { id: org.id },
    });
  }
});

test('the company identifier is found in any letter case and with stray spaces', async () => {
  const page = await anonymousClient().call(findOrganisation, { company: `  ${org.id.toUpperCase()} ` });
  expect(page).toMatchObject({ company: org.id, name: 'Testbolaget AB' });
});

test.each(['no-such-company', '', 'a/b', '..', '__x__'])(
  'the company identifier “%s” is unknown',
  async (company) => {
    await expect(anonymousClient().call(findOrganisation, { company })).rejects.toThrow(
      'sign-in/unknown-company',
    );
  },
);

test.each(['stranger', 'bo'])(
  '%s has an account at the provider, but is no active employee',
  async (person) => {
    await expect(exchange(await visitSignInPage(org.id, org.emailOf(person)))).rejects.toThrow(
      'sign-in/not-employed',
    );
  },
);

test.each([{ nonce: 'another' }, { codeVerifier: 'x'.repeat(43) }, { code: 'made-up' }])(
  'a sign-in is refused with %o',
  async (change) => {
    const grant = await visitSignInPage(org.id, org.emailOf('anna'));
    await expect(exchange({ ...grant, ...change })).rejects.toThrow('sign-in/not-verified');
  },
);

test('a code works once, and only for its own organisation', async () => {
  const other = await createOrganisation({ people: { anna: { email: org.emailOf('anna') } } });
  const grant = await visitSignInPage(org.id, org.emailOf('anna'));
  await expect(exchange({ ...grant, company: other.id })).rejects.toThrow('sign-in/not-verified');
  await exchange(grant);
  await expect(exchange(grant)).rejects.toThrow('sign-in/not-verified');
});

test('a deactivated person is locked out at the next call', async () => {
  const cia = await httpClient(org, 'cia');
  await cia.call(getProfile, {});
  await org.import({ people: { cia: { active: false } } });
  await expect(cia.call(getProfile, {})).rejects.toThrow('common/signed-out');
});

test('an expired token, a malformed one and an account that is no person are all signed out', async () => {
  const [header, claims] = (await idTokenOf(org, 'anna')).split('.');
  const expired = { ...JSON.parse(Buffer.from(claims, 'base64url').toString()), exp: 1_000_000 };
  const tokens = [
    `${header}.${Buffer.from(JSON.stringify(expired)).toString('base64url')}.`,
    'not-a-token',
    await idTokenFor(await org.server.services.accounts.customToken('self-made-account')),
  ];
  for (const token of tokens)
    await expect(clientWith(token).call(getProfile, {})).rejects.toThrow('common/signed-out');
});

test('the client secret reaches neither the sign-in screen nor the profile', async () => {
  const secretive = await createOrganisation({ settings: { provider: { clientSecret: 'very-secret' } } });
  const answers = [
    await anonymousClient().call(findOrganisation, { company: secretive.id }),
    await secretive.as('anna').call(getProfile, {}),
  ];
  expect(JSON.stringify(answers)).not.toContain('very-secret');
});
