import { type AppAuthError, authorize } from 'react-native-app-auth';
import type { SignInGrant, SignInRequest } from '../../services/core';

const REDIRECT_URI = 'com.hourwell.app:/signed-in';

/** AppAuth has no code for a closed browser: Android says so in words, and iOS gives its general error -3. */
const wasClosed = (error: AppAuthError) => /cancel|error -3\b/i.test(`${error.message} ${error.nativeError}`);

export async function openSignInPage(
  request: SignInRequest,
  { allowHttp = false } = {},
): Promise<SignInGrant | null> {
  const { authorizationEndpoint, tokenEndpoint, clientId, scopes, parameters } = request;
  try {
    const { authorizationCode, codeVerifier = '' } = await authorize({
      serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
      clientId,
      scopes,
      redirectUrl: REDIRECT_URI,
      additionalParameters: parameters,
      usePKCE: true,
      skipCodeExchange: true,
      iosPrefersEphemeralSession: true,
      dangerouslyAllowInsecureHttpRequests: allowHttp,
    });
    return { code: authorizationCode, codeVerifier, redirectUri: REDIRECT_URI };
  } catch (error) {
    if (wasClosed(error as AppAuthError)) return null;
    throw error;
  }
}
