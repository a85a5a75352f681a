import type { Client } from '@hourwell/api';
import type { ImportReport } from '@hourwell/backend/importing/ImportReport';
import type { CallContext, Server } from '@hourwell/backend/server/Context';
import type { CalendarDate, Instant } from '@hourwell/domain/calendar';
import type { organisationSettingsSchema, providerSchema } from '@hourwell/domain/organisation';
import type { ReportingMode, Role } from '@hourwell/domain/people';
import type { z } from 'zod';

export type CsvRow = Record<string, string | number | boolean | null | undefined>;

/** By file name. A list of rows becomes a CSV file with their keys as its headings. */
export type ImportFiles = Record<string, string | Uint8Array | CsvRow[]>;

export type Settings = Partial<z.input<typeof organisationSettingsSchema>> & {
  provider?: Partial<z.input<typeof providerSchema>>;
};

export interface TermsSketch {
  from?: string;
  reportingMode?: ReportingMode;
  policy?: string;
  holidayCalendar?: string;
  /** Monday first, each day like `08:00-17:00 60` or empty. Rostered staff have an empty list. */
  week?: string[];
  daysPerWeek?: number;
  hoursPerWeek?: number;
  annualDays?: number;
}

/** Unless told otherwise: an employee under Maria, in day mode, 08:00-17:00 with an hour's break on weekdays. */
export interface PersonSketch extends Omit<TermsSketch, 'from'> {
  /** The person's key, and so their id, unless given. */
  employeeNumber?: string;
  name?: string;
  email?: string | null;
  role?: Role;
  /** Another person's key. */
  manager?: string | null;
  active?: boolean;
  hired?: string;
  left?: string;
  balancesFrom?: string;
  /** Each row changes the first terms from its date. */
  laterTerms?: TermsSketch[];
}

export interface OrganisationSketch {
  settings?: Settings;
  /** By key. These add to, or change, the people already there. */
  people?: Record<string, PersonSketch>;
  files?: ImportFiles;
}

export interface TestOrganisation {
  /** The company identifier. */
  id: string;
  server: Server;
  idOf(person: string): string;
  emailOf(person: string): string;
  /** The real client on the real routes, in this process and on this organisation's clock. */
  as(person: string): Client;
  /** What a route would be handed, for calling a service or a repository. */
  context(person?: string): Promise<CallContext>;
  /** Stops the clock at a local time such as `2026-03-02 08:00`, or at an instant. Null lets it run again. */
  setTime(time: string | number | null): void;
  now(): Instant;
  today(): CalendarDate;
  /** Runs the real import, and rejects if it has errors. */
  import(changes: OrganisationSketch): Promise<ImportReport>;
  /** The same, with the errors in the report. */
  tryImport(changes: OrganisationSketch, options?: { dryRun: boolean }): Promise<ImportReport>;
  runScheduled(): Promise<void>;
}
