import type { SignInGrant, SignInRequest } from '@hourwell/mobile/src/services/core';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier, randomState } from 'openid-client';

/** The code flow with PKCE in a pop-up window, which stands in for the phone's system browser. */
export async function openSignInPage({
  authorizationEndpoint,
  clientId,
  scopes,
  parameters,
}: SignInRequest): Promise<SignInGrant | null> {
  const [codeVerifier, state] = [randomPKCECodeVerifier(), randomState()];
  const redirectUri = `${location.origin}/signed-in.html`;
  const query = new URLSearchParams({
    ...parameters,
    response_type: 'code',
    client_id: clientId,
    scope: scopes.join(' '),
    redirect_uri: redirectUri,
    state,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const popup = window.open(`${authorizationEndpoint}?${query}`, 'sign-in', 'width=440,height=720');
  if (!popup) throw new Error('Allow pop-ups for this page to sign in.');

  const channel = new BroadcastChannel('sign-in');
  let watch: number | undefined;
  const answer = await new Promise<URLSearchParams | null>((resolve) => {
    channel.onmessage = ({ data }) => {
      const received = new URLSearchParams(data);
      if (received.get('state') === state) resolve(received);
    };
    watch = window.setInterval(() => popup.closed && resolve(null), 300);
  });
  clearInterval(watch);
  channel.close();
  popup.close();

  if (!answer) return null;
  const code = answer.get('code');
  if (!code) throw new Error(`The provider refused: ${answer.get('error')}`);
  return { code, codeVerifier, redirectUri };
}
