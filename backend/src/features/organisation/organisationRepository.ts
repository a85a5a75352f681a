import { type Organisation, organisationSettingsSchema, type Provider } from '@hourwell/domain/organisation';
import { defineCollection } from '../../database/Collection';
import type { Database, Transaction } from '../../database/Database';
import { organisationPath, ORGANISATIONS } from '../../database/openDatabase';
import type { DocumentStore } from '../../services/DocumentStore';

/** Every call reads the settings. As one text, they need parsing only when it has changed. */
const settings = defineCollection<{ organisationId: string; json: string }>('settings');
const providers = defineCollection<Provider>('providers');
const CURRENT = 'current';

const lastParsed = new Map<string, { json: string; organisation: Organisation }>();

export async function getOrganisation(db: Database): Promise<Organisation | null> {
  const stored = await db.get(settings, CURRENT);
  if (!stored) return null;
  const { organisationId: id, json } = stored;
  const known = lastParsed.get(id);
  if (known?.json === json) return known.organisation;
  // Parsing gives a setting that is newer than the last import its default.
  const organisation = { ...organisationSettingsSchema.parse(JSON.parse(json)), id };
  lastParsed.set(id, { json, organisation });
  return organisation;
}

export const putOrganisation = (tx: Transaction, { id, ...rest }: Organisation) =>
  tx.put(settings, CURRENT, { organisationId: id, json: JSON.stringify(rest) });

export const getProvider = (db: Database) => db.get(providers, CURRENT);
export const putProvider = (tx: Transaction, provider: Provider) => tx.put(providers, CURRENT, provider);

/** The document above an organisation's collections holds nothing; it lets scheduled work find them. */
export const registerOrganisation = (store: DocumentStore, id: string) =>
  store.transaction(async () => [{ path: organisationPath(id), fields: { formatVersion: 1 } }]);

export const listOrganisationIds = async (store: DocumentStore) =>
  (await store.query({ collection: ORGANISATIONS, filters: [], orderBy: null, descending: false })).map(
    ({ id }) => id,
  );
