import { randomUUID } from 'node:crypto';
import { createClient } from '@hourwell/api';
import { features } from '@hourwell/backend/features/index';
import { personIdOf } from '@hourwell/backend/features/people/personIdOf';
import { describeNote } from '@hourwell/backend/importing/ImportReport';
import { runImport } from '@hourwell/backend/importing/runImport';
import { authenticate } from '@hourwell/backend/middleware/authenticate';
import type { Server } from '@hourwell/backend/server/Context';
import { runScheduled } from '@hourwell/backend/server/runScheduled';
import { uidFor } from '@hourwell/backend/services/Accounts';
import type { ServerServices } from '@hourwell/backend/services/ServerServices';
import { calendarDate, clockTime, dateAt, instant, instantOf } from '@hourwell/domain/calendar';
import { importSources } from './importSources';
import { inProcessTransport } from './inProcessTransport';
import { peopleRows, usualEmail, usualPeople } from './peopleRows';
import type { OrganisationSketch, PersonSketch, Settings, TestOrganisation } from './TestOrganisation';

export interface NewOrganisation extends OrganisationSketch {
  /** The company identifier; a fresh one unless given. */
  id?: string;
  /** Where the clock stands, as for `setTime`. Time counts from the period that holds it. */
  now?: string | number;
}

const withChanges = (people: Record<string, PersonSketch>, changes: Record<string, PersonSketch> = {}) => ({
  ...people,
  ...Object.fromEntries(Object.entries(changes).map(([key, change]) => [key, { ...people[key], ...change }])),
});

/** Makes an organisation on these services through the real import. Its provider lies under `providersUrl`. */
export async function buildOrganisation(
  services: ServerServices,
  providersUrl: string,
  { id = `test-${randomUUID().slice(0, 8)}`, now, ...sketch }: NewOrganisation = {},
): Promise<TestOrganisation> {
  const provider = { issuer: `${providersUrl}/${id}`, clientId: `hourwell-${id}` };
  let settings: Settings = {
    name: 'Testbolaget AB',
    zone: 'Europe/Stockholm',
    currency: 'SEK',
    ...sketch.settings,
  };
  let people: Record<string, PersonSketch> = {};
  let stoppedAt: number | null = null;

  const zone = () => settings.zone ?? 'UTC';
  const uidOf = (person: string) => uidFor({ organisationId: id, personId: org.idOf(person) });
  const server: Server = {
    features,
    services: {
      ...services,
      accounts: { ...services.accounts, verify: async (uid) => ({ uid, signedInAt: org.now() }) },
      clock: () => instant(stoppedAt ?? Date.now()),
    },
  };

  const org: TestOrganisation = {
    id,
    server,
    idOf: (person) => personIdOf(people[person]?.employeeNumber ?? person),
    emailOf: (person) => people[person]?.email ?? usualEmail(id, person),
    as: (person) =>
      createClient({
        serverUrl: '',
        idToken: async () => uidOf(person),
        transport: inProcessTransport(server),
      }),
    context: (person = 'anna') => authenticate(server, uidOf(person)),
    now: server.services.clock,
    today: () => dateAt(org.now(), zone()),
    runScheduled: () => runScheduled(server, [id]),

    setTime(time) {
      stoppedAt =
        typeof time === 'string'
          ? instantOf(calendarDate(time.slice(0, 10)), clockTime(time.slice(11) || '12:00'), zone())
          : time;
    },

    async tryImport(changes, options) {
      const next = {
        settings: { ...settings, ...changes.settings },
        people: withChanges(people, changes.people),
      };
      const settingsFile = {
        ...next.settings,
        company: id,
        provider: { ...provider, ...next.settings.provider },
      };
      const sources = importSources({
        ...(changes.settings && { 'organisation.json': JSON.stringify(settingsFile) }),
        'people.csv': Object.keys(changes.people ?? {}).flatMap((key) => peopleRows(id, next.people, key)),
        ...changes.files,
      });
      const report = await runImport(server, { company: id, sources, ...options });
      if (report.stored) ({ settings, people } = next);
      return report;
    },

    async import(changes) {
      const report = await org.tryImport(changes);
      if (!report.stored)
        throw new Error(`The import failed:\n${report.errors.map(describeNote).join('\n')}`);
      return report;
    },
  };

  org.setTime(now ?? null);
  await org.import({ settings, people: withChanges(usualPeople, sketch.people), files: sketch.files });
  return org;
}
