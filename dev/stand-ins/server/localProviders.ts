import { openIdProviders } from '@hourwell/backend/adapters/openIdProviders';
import type { IdentityProviders } from '@hourwell/backend/services/IdentityProviders';
import type { Provider } from '@hourwell/domain/organisation';
import { allowInsecureRequests } from 'openid-client';
import type { Stack } from '../../stack/Stack';

/** The real OpenID Connect client, with plain HTTP allowed. The stack answers for `https://login.<company>.example`. */
export function localProviders({ providersUrl }: Stack): IdentityProviders {
  const real = openIdProviders([allowInsecureRequests]);
  const local = (provider: Provider) => ({
    ...provider,
    issuer: provider.issuer.replace(/^https:\/\/login\.([\w-]+)\.example$/, `${providersUrl}/$1`),
  });
  return {
    endpointsOf: (provider) => real.endpointsOf(local(provider)),
    redeem: (provider, code) => real.redeem(local(provider), code),
  };
}
