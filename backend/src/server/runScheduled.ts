import { inspect } from 'node:util';
import { chunk } from 'es-toolkit';
import { openDatabase } from '../database/openDatabase';
import { getOrganisation, listOrganisationIds } from '../features/organisation/organisationRepository';
import { contextFor, type Server } from './Context';

const ORGANISATIONS_AT_ONCE = 10;

/** A failure stops no other feature or organisation. The run rejects at its end, with every failure. */
export async function runScheduled(server: Server, organisationIds?: string[]) {
  const { documents } = server.services;
  const failures: string[] = [];
  const noteFailure = (id: string) => (error: unknown) => void failures.push(`${id}: ${inspect(error)}`);

  async function runFor(id: string) {
    const organisation = await getOrganisation(openDatabase(documents, id));
    if (!organisation) return;
    for (const feature of server.features)
      await feature.scheduled?.(contextFor(server, organisation)).catch(noteFailure(id));
  }

  for (const ids of chunk(organisationIds ?? (await listOrganisationIds(documents)), ORGANISATIONS_AT_ONCE))
    await Promise.all(ids.map((id) => runFor(id).catch(noteFailure(id))));
  // Cloud Functions logs only the message.
  if (failures.length > 0) throw new Error(`Scheduled work failed.\n${failures.join('\n')}`);
}
