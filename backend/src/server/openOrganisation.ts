import { parseCompany } from '@hourwell/domain/organisation';
import { openDatabase } from '../database/openDatabase';
import { getOrganisation } from '../features/organisation/organisationRepository';
import { type Context, contextFor, type Server } from './Context';
import { OperatorError } from './OperatorError';

/** For the operator's commands, which name the organisation by its company identifier. */
export async function openOrganisation(server: Server, company: string | undefined): Promise<Context> {
  if (!company)
    throw new OperatorError('Name the organisation with --company, or include its settings file.');
  const id = parseCompany(company);
  const organisation = id && (await getOrganisation(openDatabase(server.services.documents, id)));
  if (!organisation)
    throw new OperatorError(`There is no organisation “${company}”. Import its settings file first.`);
  return contextFor(server, organisation);
}
