import type { Provider } from '@hourwell/domain/organisation';

export interface AuthorizationCode {
  code: string;
  codeVerifier: string;
  nonce: string;
  redirectUri: string;
}

/** Talks OpenID Connect with organisations' providers. Both calls reject with a `signInRefusal`. */
export interface IdentityProviders {
  endpointsOf(provider: Provider): Promise<{ authorizationEndpoint: string; tokenEndpoint: string }>;
  /** The account's claims, once the ID token's signature, issuer, audience, expiry and nonce have been checked. */
  redeem(provider: Provider, code: AuthorizationCode): Promise<{ sub: string; [claim: string]: unknown }>;
}
