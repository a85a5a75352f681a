import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider from 'oidc-provider';
import type { Stack } from '../stack/Stack';
import { memoryAdapter } from './memoryAdapter';

const PHONE_REDIRECT = 'com.hourwell.app:/signed-in';
const TEN_MINUTES = 600;

const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });

/** A real OpenID Connect provider. Any e-mail address is an account; Hourwell decides who is let in. */
export function createProvider(company: string, { providersUrl, appUrl }: Stack) {
  const issuer = `${providersUrl}/${company}`;
  const path = new URL(issuer).pathname;
  return new Provider(issuer, {
    adapter: memoryAdapter,
    clients: [
      {
        client_id: `hourwell-${company}`,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [appUrl, appUrl.replace('127.0.0.1', 'localhost')]
          .map((url) => `${url}/signed-in.html`)
          .concat(PHONE_REDIRECT),
      },
    ],
    jwks: { keys: [signingKey] },
    cookies: { keys: [randomUUID()], long: { path, sameSite: 'lax' } },
    claims: { email: ['email', 'email_verified'], profile: ['preferred_username'] },
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_, { uid }) => `${path}/login/${uid}` },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, TEN_MINUTES]),
    ),
    findAccount: (_, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true, preferred_username: email.split('@')[0] }),
    }),
  });
}
