import { commonRefusal } from '@hourwell/domain/refusal';
import { openDatabase } from '../database/openDatabase';
import { getOrganisation } from '../features/organisation/organisationRepository';
import { getPerson } from '../features/people/peopleRepository';
import { type CallContext, contextFor, type Server } from '../server/Context';
import { identityOf } from '../services/Accounts';

/** The token says only who calls. Their role, staff and settings are read afresh, in one round trip. */
export async function authenticate(server: Server, idToken: string | null): Promise<CallContext> {
  const token = idToken ? await server.services.accounts.verify(idToken) : null;
  const identity = token && identityOf(token.uid);
  if (!identity) throw commonRefusal('signed-out');

  const db = openDatabase(server.services.documents, identity.organisationId);
  const [organisation, caller] = await Promise.all([getOrganisation(db), getPerson(db, identity.personId)]);
  if (!organisation || !caller?.active || token.signedInAt < (caller.signInResetAt ?? 0))
    throw commonRefusal('signed-out');
  return { ...contextFor(server, organisation), caller };
}
