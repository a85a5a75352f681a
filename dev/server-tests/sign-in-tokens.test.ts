import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { exchangeToken, getProfile } from '@hourwell/api/sign-in';
import { openIdProviders } from '@hourwell/backend/adapters/openIdProviders';
import { resetSignIn } from '@hourwell/backend/features/sign-in/resetSignIn';
import express from 'express';
import { allowInsecureRequests } from 'openid-client';
import { afterAll, expect, test } from 'vitest';
import { memoryServices } from '../stand-ins/server/memoryServices';
import { buildOrganisation } from '../testing/buildOrganisation';

const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

// A provider that answers each code with whatever ID token and user info the test put in it.
const [key, otherKey] = [1, 2].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
const server = express()
  .get('/.well-known/openid-configuration', (_, response) =>
    response.json({
      issuer,
      authorization_endpoint: `${issuer}/auth`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/keys`,
      userinfo_endpoint: `${issuer}/user`,
    }),
  )
  .get('/keys', (_, response) => response.json({ keys: [key.publicKey.export({ format: 'jwk' })] }))
  .post('/token', express.urlencoded(), ({ body: { code } }, response) =>
    code === 'outage'
      ? response.sendStatus(503)
      : response.json({ token_type: 'Bearer', access_token: code, id_token: code }),
  )
  .get('/user', (request, response) => {
    const { sub, userInfo } = claimsOf(request.get('Authorization'));
    response.json({ sub, ...userInfo });
  })
  .listen(0, '127.0.0.1');
await once(server, 'listening');
const issuer = `http://127.0.0.1:${server.address().port}`;
afterAll(() => server.close());

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

function idToken(claims = {}, { privateKey } = key) {
  const now = Math.floor(Date.now() / 1000);
  const usual = { iss: issuer, aud: 'hourwell', iat: now, exp: now + 600, nonce: 'nonce', sub: 'account-1' };
  const signed = `${encode({ alg: 'RS256' })}.${encode({ ...usual, email: 'Anna@Example.com', email_verified: true, ...claims })}`;
  return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
}

async function setUp(provider = {}) {
  const services = { ...memoryServices(), identityProviders: openIdProviders([allowInsecureRequests]) };
  const org = await buildOrganisation(services, issuer, {
    settings: { provider: { issuer, clientId: 'hourwell', ...provider } },
    people: { anna: { employeeNumber: '0042', email: 'anna@example.com' } },
  });
  async function personFor(code) {
    const input = {
      company: org.id,
      code,
      codeVerifier: 'verifier',
      nonce: 'nonce',
      redirectUri: 'com.hourwell.app:/signed-in',
    };
    const { customToken } = await org.as('nobody').call(exchangeToken, input);
    return customToken.replace(`${org.id}:`, '');
  }
  return { org, personFor };
}

test.each([
  ['another key’s signature', () => idToken({}, otherKey)],
  ['no signature', () => `${encode({ alg: 'none' })}.${idToken().split('.')[1]}.`],
  ['another issuer', () => idToken({ iss: 'https://elsewhere.example' })],
  ['another audience', () => idToken({ aud: 'another-app' })],
  ['an expiry in the past', () => idToken({ exp: Math.floor(Date.now() / 1000) - 600 })],
  ['another nonce', () => idToken({ nonce: 'replayed' })],
  ['no nonce', () => idToken({ nonce: undefined })],
])('an ID token with %s is refused', async (_, token) => {
  const { personFor } = await setUp();
  await expect(personFor(token())).rejects.toThrow('sign-in/not-verified');
  expect(await personFor(idToken())).toBe('42');
});

test.each([false, undefined, 'false'])(
  'an address whose email_verified is %j admits nobody',
  async (verified) => {
    const { personFor } = await setUp();
    await expect(personFor(idToken({ email_verified: verified }))).rejects.toThrow('sign-in/not-employed');
  },
);

test('claims that the ID token leaves out are fetched from the user info of the same account', async () => {
  const { personFor } = await setUp();
  const thin = (userInfo) => idToken({ email_verified: undefined, userInfo });
  const verified = { email: 'anna@example.com', email_verified: true };
  await expect(personFor(thin({ ...verified, sub: 'account-2' }))).rejects.toThrow('sign-in/not-verified');
  await expect(personFor(thin({ email_verified: true }))).rejects.toThrow('sign-in/not-employed');
  expect(await personFor(thin(verified))).toBe('42');
});

test('after the first sign-in the account counts, and no longer the address', async () => {
  const { org, personFor } = await setUp();
  await personFor(idToken());
  expect(await personFor(idToken({ email: 'anna.married@example.com' }))).toBe('42');
  await expect(personFor(idToken({ sub: 'account-2' }))).rejects.toThrow('sign-in/not-employed');

  await resetSignIn(await org.context(), '0042');
  expect(await personFor(idToken({ sub: 'account-2' }))).toBe('42');
});

test('a reset ends the sign-ins made before it, also after the next import', async () => {
  const { org } = await setUp();
  const operator = await org.context();
  const profileAfterSignIn = (signedInAt) => {
    org.server.services.accounts.verify = async (uid) => ({ uid, signedInAt });
    return org.as('anna').call(getProfile, {});
  };
  await resetSignIn(operator, '42');
  await org.import({ people: { anna: { name: 'Anna Ny' } } });
  await expect(profileAfterSignIn(operator.now - 1000)).rejects.toThrow('common/signed-out');
  expect(await profileAfterSignIn(operator.now + 1000)).toMatchObject({ name: 'Anna Ny' });
});

test('a claim that the organisation names finds the person instead', async () => {
  const { personFor } = await setUp({ match: { claim: 'employee_id', to: 'employeeNumber' } });
  await expect(personFor(idToken())).rejects.toThrow('sign-in/not-employed');
  expect(await personFor(idToken({ email: undefined, employee_id: 42 }))).toBe('42');
});

test('a provider that is down is told apart from one that says no', async () => {
  await expect((await setUp()).personFor('outage')).rejects.toThrow('sign-in/provider-unavailable');
  const lost = await setUp({ issuer: `${issuer}/nothing-here` });
  await expect(lost.personFor(idToken())).rejects.toThrow('sign-in/provider-unavailable');
});
