import type { InputOf } from '@hourwell/api';
import type { exchangeToken, Profile, SignInPage } from '@hourwell/api/sign-in';
import { parseCompany, signInRefusal } from '@hourwell/domain/organisation';
import { openDatabase } from '../../database/openDatabase';
import type { CallContext, Server } from '../../server';
import { uidFor } from '../../services/Accounts';
import { getOrganisation, getProvider } from '../organisation/organisationRepository';
import { admit } from './admit';

async function findCompany({ services }: Server, company: string) {
  const id = parseCompany(company);
  if (!id) throw signInRefusal('unknown-company');
  const db = openDatabase(services.documents, id);
  const [organisation, provider] = await Promise.all([getOrganisation(db), getProvider(db)]);
  if (!organisation || !provider) throw signInRefusal('unknown-company');
  return { db, organisation, provider };
}

export async function describeSignInPage(
  server: Server,
  { company }: { company: string },
): Promise<SignInPage> {
  const { organisation, provider } = await findCompany(server, company);
  const { issuer, clientId, scopes } = provider;
  const endpoints = await server.services.identityProviders.endpointsOf(provider);
  return { company: organisation.id, name: organisation.name, issuer, clientId, scopes, ...endpoints };
}

export async function signIn(server: Server, { company, ...code }: InputOf<typeof exchangeToken>) {
  const { db, organisation, provider } = await findCompany(server, company);
  const person = await admit(db, provider, await server.services.identityProviders.redeem(provider, code));
  const uid = uidFor({ organisationId: organisation.id, personId: person.id });
  return { customToken: await server.services.accounts.customToken(uid) };
}

export const describeCaller = ({ caller: { id, name, role }, organisation }: CallContext): Profile => ({
  id,
  name,
  role,
  organisation,
});
