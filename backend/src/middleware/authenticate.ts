import type { Instant } from '@hourwell/domain/calendar';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { getOrganisation } from '../features/organisation/organisationRepository';
import { getPerson } from '../features/people/peopleRepository';
import { type CallContext, contextFor, type Server } from '../server/Context';
import { identityOf } from '../services/Accounts';

/** Whom a valid token names. It says nothing of whether they are still let in. */
export interface Bearer {
  db: Database;
  personId: string;
  signedInAt: Instant;
}

export async function verifyToken({ services }: Server, idToken: string | null): Promise<Bearer> {
  const token = idToken ? await services.accounts.verify(idToken) : null;
  const identity = token && identityOf(token.uid);
  if (!identity) throw commonRefusal('signed-out');
  const db = openDatabase(services.documents, identity.organisationId);
  return { db, personId: identity.personId, signedInAt: token.signedInAt };
}

/** The caller's role, staff and settings are read afresh, in one round trip. */
export async function letIn(server: Server, { db, personId, signedInAt }: Bearer): Promise<CallContext> {
  const [organisation, caller] = await Promise.all([getOrganisation(db), getPerson(db, personId)]);
  if (!organisation || !caller?.active || signedInAt < (caller.signInResetAt ?? 0))
    throw commonRefusal('signed-out');
  return { ...contextFor(server, organisation), caller };
}

export const authenticate = async (server: Server, idToken: string | null) =>
  letIn(server, await verifyToken(server, idToken));
