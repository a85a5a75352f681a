import { type AppAuthError, authorize } from 'react-native-app-auth';
import type { SignInGrant, SignInRequest } from '../../services/core';

/** Entra ID registers only addresses with a host, and ends them with a slash. Google takes only those without. */
const redirectUriFor = (issuer: string) =>
  issuer.startsWith('https://login.microsoftonline.')
    ? 'com.hourwell.app://signed-in/'
    : 'com.hourwell.app:/signed-in';

/** AppAuth has no code for a closed browser: Android says so in words, and iOS gives its general error -3. */
const wasClosed = (error: AppAuthError) => /cancel|error -3\b/i.test(`${error.message} ${error.nativeError}`);

export async function openSignInPage(
  request: SignInRequest,
  { allowHttp = false } = {},
): Promise<SignInGrant | null> {
  const { issuer, authorizationEndpoint, tokenEndpoint, clientId, scopes, parameters } = request;
  const redirectUri = redirectUriFor(issuer);
  try {
    const { authorizationCode, codeVerifier = '' } = await authorize({
      serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
      clientId,
      scopes,
      redirectUrl: redirectUri,
      additionalParameters: parameters,
      usePKCE: true,
      skipCodeExchange: true,
      // Not every provider obeys `prompt=login`, so the browser must not remember the last person.
      iosPrefersEphemeralSession: true,
      androidPrefersEphemeralSession: true,
      dangerouslyAllowInsecureHttpRequests: allowHttp,
    });
    return { code: authorizationCode, codeVerifier, redirectUri };
  } catch (error) {
    if (wasClosed(error as AppAuthError)) return null;
    throw error;
  }
}
