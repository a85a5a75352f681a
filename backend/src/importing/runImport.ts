import { parseCompany } from '@hourwell/domain/organisation';
import { chunk } from 'es-toolkit';
import { registerOrganisation } from '../features/organisation/organisationRepository';
import { contextFor, type Server } from '../server/Context';
import { openOrganisation } from '../server/openOrganisation';
import { OperatorError } from '../server/OperatorError';
import { followUp, rememberFollowUp } from './followUps';
import type { ImportReport } from './ImportReport';
import type { ImportSource } from './ImportSource';
import { planImport } from './planImport';
import { readSettings } from './readSettings';
import { changesOf, countChanges, storeChanges } from './storeChanges';

const FILES_AT_ONCE = 16;

export interface ImportRequest {
  sources: ImportSource[];
  /** Needed only when no settings file is among the sources. */
  company?: string;
  /** The kind of every CSV file, when their names do not say. */
  kind?: string;
  dryRun?: boolean;
}

const isSettings = ({ name }: ImportSource) => /\.(ya?ml|json)$/i.test(name);

export async function runImport(
  server: Server,
  { sources, company, kind, dryRun }: ImportRequest,
): Promise<ImportReport> {
  const { documents } = server.services;
  const report: ImportReport = { errors: [], warnings: [], changes: {}, stored: false };

  const [settingsSource, another] = sources.filter(isSettings);
  if (another)
    throw new OperatorError(`Give one settings file, not both ${settingsSource?.name} and ${another.name}.`);
  const read = settingsSource && readSettings(settingsSource, report.errors);
  if (report.errors.length > 0) return report;
  const settings = read ? { ...read, name: settingsSource.name } : null;
  if (settings && company && parseCompany(company) !== settings.organisation.id)
    throw new OperatorError(`${settings.name} is for ${settings.organisation.id}, not ${company}.`);

  const ctx = settings ? contextFor(server, settings.organisation) : await openOrganisation(server, company);
  const tables = sources.filter((source) => !isSettings(source));
  const plan = await planImport(ctx, { settings, tables, kind }, report);
  if (report.errors.length > 0) return report;

  const changes = await changesOf(documents, plan.pending);
  report.changes = countChanges(changes);
  if (dryRun) return report;

  // Files go first, so that no document ever names one that is not there.
  for (const uploads of chunk(plan.uploads, FILES_AT_ONCE))
    await Promise.all(uploads.map((upload) => upload()));
  await registerOrganisation(documents, ctx.organisation.id);
  await rememberFollowUp(ctx, plan.changedPeople, plan.settingsChanged);
  await storeChanges(documents, changes);
  for (const effect of plan.pending.effects) await effect();
  await followUp(ctx);
  return { ...report, stored: true };
}
