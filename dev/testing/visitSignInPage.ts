import { createClient } from '@hourwell/api';
import { findOrganisation } from '@hourwell/api/sign-in';
import { calculatePKCECodeChallenge, randomNonce, randomPKCECodeVerifier } from 'openid-client';
import { PASSWORD } from '../provider/password';
import { currentStack } from '../stack/Stack';

export const anonymousClient = () =>
  createClient({ serverUrl: currentStack().serverUrl, idToken: async () => null });

/** Does what a browser does on the organisation's sign-in page. Returns the input for `exchangeToken`. */
export async function visitSignInPage(
  company: string,
  email: string,
  redirectUri = 'com.hourwell.app:/signed-in',
) {
  const page = await anonymousClient().call(findOrganisation, { company });
  const [codeVerifier, nonce] = [randomPKCECodeVerifier(), randomNonce()];
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: page.clientId,
    scope: page.scopes.join(' '),
    redirect_uri: redirectUri,
    prompt: 'login',
    nonce,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });

  const cookies: string[] = [];
  async function follow(url: URL, form?: Record<string, string>) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { Cookie: cookies.join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.replace(/;.*/, '')));
    const next = response.headers.get('Location');
    if (!next) throw new Error(`The provider answered ${response.status}: ${await response.text()}`);
    return new URL(next, url);
  }

  const form = await follow(new URL(`${page.authorizationEndpoint}?${query}`));
  const back = await follow(await follow(form, { email, password: PASSWORD }));
  return { company, code: back.searchParams.get('code') ?? '', codeVerifier, nonce, redirectUri };
}
