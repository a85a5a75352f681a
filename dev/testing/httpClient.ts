import { createClient } from '@hourwell/api';
import { uidFor } from '@hourwell/backend/services/Accounts';
import { currentStack } from '../stack/Stack';
import type { TestOrganisation } from './TestOrganisation';

/** A real ID token from the Auth emulator. */
export async function idTokenFor(customToken: string): Promise<string> {
  const response = await fetch(
    `${currentStack().authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: customToken, returnSecureToken: true }),
    },
  );
  if (!response.ok) throw new Error(`The Auth emulator refused the token: ${await response.text()}`);
  return (await response.json()).idToken;
}

export const idTokenOf = async (org: TestOrganisation, person: string) =>
  idTokenFor(
    await org.server.services.accounts.customToken(
      uidFor({ organisationId: org.id, personId: org.idOf(person) }),
    ),
  );

/** The real client, over HTTP to the Functions emulator, and so on the real clock. */
export async function httpClient(org: TestOrganisation, person: string) {
  const idToken = await idTokenOf(org, person);
  return createClient({ serverUrl: currentStack().serverUrl, idToken: async () => idToken });
}
