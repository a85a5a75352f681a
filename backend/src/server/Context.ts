import { type CalendarDate, dateAt, type Instant } from '@hourwell/domain/calendar';
import type { Organisation } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import type { Database } from '../database/Database';
import { openDatabase, organisationPath } from '../database/openDatabase';
import { type FileStore, filesUnder } from '../services/FileStore';
import type { ServerServices } from '../services/ServerServices';
import type { ServerFeature } from './ServerFeature';

export interface Server {
  services: ServerServices;
  features: readonly ServerFeature[];
}

/** One piece of work for one organisation: a call, an import or a scheduled run. */
export interface Context extends Server {
  organisation: Organisation;
  db: Database;
  /** The organisation's own files. */
  files: FileStore;
  now: Instant;
  /** In the organisation's zone. */
  today: CalendarDate;
}

export interface CallContext extends Context {
  /** As the server's records have them at this call. */
  caller: Person;
}

export function contextFor({ services, features }: Server, organisation: Organisation): Context {
  const now = services.clock();
  return {
    services,
    features,
    organisation,
    db: openDatabase(services.documents, organisation.id),
    files: filesUnder(services.files, organisationPath(organisation.id)),
    now,
    today: dateAt(now, organisation.zone),
  };
}
