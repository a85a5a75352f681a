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

/** `extensions` are applied to each provider's configuration, as openid-client's `execute` option does. */
export function openIdProviders(
  extensions: ((config: openId.Configuration) => void)[] = [],
): IdentityProviders {
  const discovered = new Map<string, { metadata: openId.ServerMetadata; until: number }>();

  async function metadataOf(provider: Provider) {
    const known = discovered.get(provider.issuer);
    if (known && known.until > Date.now()) return known.metadata;
    try {
      const options = { execute: extensions, timeout: TIMEOUT_SECONDS };
      const config = await openId.discovery(
        new URL(provider.issuer),
        provider.clientId,
        undefined,
        undefined,
        options,
      );
      discovered.set(provider.issuer, { metadata: config.serverMetadata(), until: Date.now() + MS_PER_HOUR });
      return config.serverMetadata();
    } catch (error) {
      logFailure(provider, error);
      throw signInRefusal('provider-unavailable');
    }
  }

  function configure({ clientId, clientSecret }: Provider, metadata: openId.ServerMetadata) {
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
    // Without this the library relies on TLS, and leaves the ID token's signature unchecked.
    for (const extend of [openId.enableNonRepudiationChecks, ...extensions]) extend(config);
    return config;
  }

  return {
    async endpointsOf(provider) {
      const { authorization_endpoint: authorizationEndpoint, token_endpoint: tokenEndpoint } =
        await metadataOf(provider);
      if (!authorizationEndpoint || !tokenEndpoint) throw signInRefusal('provider-unavailable');
      return { authorizationEndpoint, tokenEndpoint };
    },

    async redeem(provider, { code, codeVerifier, nonce, redirectUri }) {
      const metadata = await metadataOf(provider);
      const answer = new URL(redirectUri);
      answer.search = new URLSearchParams({ code, iss: metadata.issuer }).toString();
      const tokens = await openId
        .authorizationCodeGrant(configure(provider, metadata), answer, {
          pkceCodeVerifier: codeVerifier,
          expectedNonce: nonce,
        })
        .catch((error: unknown) => {
          logFailure(provider, error);
          throw signInRefusal(isOutage(error) ? 'provider-unavailable' : 'not-verified');
        });
      const claims = tokens.claims();
      if (!claims) throw signInRefusal('not-verified');
      return claims;
    },
  };
}
