import { MS_PER_HOUR } from '@hourwell/domain/calendar';
import { type Provider, signInRefusal } from '@hourwell/domain/organisation';
import * as logger from 'firebase-functions/logger';
import * as openId from 'openid-client';
import type { IdentityProviders } from '../services/IdentityProviders';

const TIMEOUT_SECONDS = 6;

/** The provider could not be reached, or did not answer as a provider does. */
const isOutage = (error: unknown) =>
  error instanceof TypeError ||
  (error instanceof openId.ClientError &&
    ['OAUTH_TIMEOUT', 'OAUTH_RESPONSE_IS_NOT_CONFORM', 'OAUTH_RESPONSE_IS_NOT_JSON'].includes(
      error.code ?? '',
    ));

/** The operator needs the provider's own reason; the app gets only the refusal. */
function logFailure({ issuer }: Provider, error: unknown) {
  const { message, cause } = error as Error;
  const said =
    error instanceof openId.ResponseBodyError ? error.cause : (cause as Error | undefined)?.message;
  logger.warn(`Sign-in at ${issuer} failed: ${message}`, { said });
}

const refuseFor = (provider: Provider) => (error: unknown) => {
  logFailure(provider, error);
  throw signInRefusal(isOutage(error) ? 'provider-unavailable' : 'not-verified');
};

/** The claims by which a person is found at their first sign-in, and that the provider has left out. */
const missingClaims = ({ match }: Provider, claims: Record<string, unknown>) =>
  (match ? [match.claim] : ['email', 'email_verified']).filter((name) => claims[name] === undefined);

type Extension = (config: openId.Configuration) => void;

async function discover({ issuer, clientId, clientSecret }: Provider, extensions: Extension[]) {
  const options = { execute: extensions, timeout: TIMEOUT_SECONDS };
  const metadata = (
    await openId.discovery(new URL(issuer), clientId, undefined, undefined, options)
  ).serverMetadata();
  const withSecret = metadata.token_endpoint_auth_methods_supported?.includes('client_secret_post')
    ? openId.ClientSecretPost
    : openId.ClientSecretBasic;
  const config = new openId.Configuration(
    metadata,
    clientId,
    undefined,
    clientSecret ? withSecret(clientSecret) : openId.None(),
  );
  config.timeout = TIMEOUT_SECONDS;
  // Without these checks the library relies on TLS, and leaves the ID token's signature unchecked.
  for (const extend of [openId.enableNonRepudiationChecks, ...extensions]) extend(config);
  return config;
}

/** `extensions` are applied to each provider's configuration, as openid-client's `execute` option does. */
export function openIdProviders(extensions: Extension[] = []): IdentityProviders {
  const discovered = new Map<string, { config: openId.Configuration; until: number }>();

  async function configOf(provider: Provider) {
    const key = JSON.stringify([provider.issuer, provider.clientId, provider.clientSecret]);
    const known = discovered.get(key);
    if (known && known.until > Date.now()) return known.config;
    const config = await discover(provider, extensions).catch((error: unknown) => {
      logFailure(provider, error);
      throw signInRefusal('provider-unavailable');
    });
    discovered.set(key, { config, until: Date.now() + MS_PER_HOUR });
    return config;
  }

  return {
    async endpointsOf(provider) {
      const metadata = (await configOf(provider)).serverMetadata();
      const { authorization_endpoint: authorizationEndpoint, token_endpoint: tokenEndpoint } = metadata;
      if (!authorizationEndpoint || !tokenEndpoint) throw signInRefusal('provider-unavailable');
      return { authorizationEndpoint, tokenEndpoint };
    },

    async redeem(provider, { code, codeVerifier, nonce, redirectUri }) {
      const config = await configOf(provider);
      const answer = new URL(redirectUri);
      answer.search = new URLSearchParams({ code, iss: config.serverMetadata().issuer }).toString();
      const tokens = await openId
        .authorizationCodeGrant(config, answer, { pkceCodeVerifier: codeVerifier, expectedNonce: nonce })
        .catch(refuseFor(provider));
      const claims = tokens.claims();
      if (!claims) throw signInRefusal('not-verified');
      if (missingClaims(provider, claims).length === 0) return claims;

      // The standard lets a provider keep them out of the ID token, as Okta does.
      const userInfo = config.serverMetadata().userinfo_endpoint
        ? await openId.fetchUserInfo(config, tokens.access_token, claims.sub).catch(refuseFor(provider))
        : claims;
      for (const name of missingClaims(provider, userInfo))
        logger.warn(`${provider.issuer} sent no ${name}. Name a claim that it sends in provider.match.`);
      return userInfo;
    },
  };
}
