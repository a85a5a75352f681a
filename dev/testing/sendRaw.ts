import type { Call, RefusedAnswer } from '@hourwell/api';
import { uidFor } from '@hourwell/backend/services/Accounts';
import { inProcessTransport } from './inProcessTransport';
import type { TestOrganisation } from './TestOrganisation';
import { watchStore } from './watchStore';

/** Sends any body as a person, or with no token. Tells the answer, and what was read and written. */
export async function sendRaw(org: TestOrganisation, person: string | null, call: Call, body: unknown) {
  const uid = person && uidFor({ organisationId: org.id, personId: org.idOf(person) });
  const { result, ...use } = await watchStore(org.server.services, () =>
    inProcessTransport(org.server)({
      url: `/${call.functionName}/${call.path}`,
      body,
      headers: uid ? { Authorization: `Bearer ${uid}` } : {},
      signal: new AbortController().signal,
    }),
  );
  const refusal =
    result.status === 200 ? null : ((result.data as RefusedAnswer | null)?.refusal.code ?? null);
  return { ...result, refusal, ...use };
}
