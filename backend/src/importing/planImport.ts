import { isDeepStrictEqual } from 'node:util';
import { plainWord } from '@hourwell/domain/input';
import type { Organisation, Provider } from '@hourwell/domain/organisation';
import { transactionOver } from '../database/openDatabase';
import { PendingWrites } from '../database/PendingWrites';
import {
  getOrganisation,
  putOrganisation,
  putProvider,
} from '../features/organisation/organisationRepository';
import { listPeople } from '../features/people/peopleRepository';
import type { Context } from '../server/Context';
import type { FileImport, ImportContext } from './FileImport';
import type { ImportReport } from './ImportReport';
import { type ImportSource, WORKBOOK } from './ImportSource';
import { readCsv } from './readCsv';

interface Given {
  settings: { name: string; organisation: Organisation; provider: Provider } | null;
  tables: ImportSource[];
  kind?: string;
}

/** The kind that was given, or else the longest that the file's name starts with. */
const importFor = (name: string, imports: FileImport[], given = name) =>
  imports
    .filter(({ kind }) => !WORKBOOK.test(name) && plainWord(given).startsWith(plainWord(kind)))
    .sort((a, b) => b.kind.length - a.kind.length)[0];

/** Runs every file through its feature with all writes held back. What is wrong is added to the report. */
export async function planImport(live: Context, { settings, tables, kind }: Given, report: ImportReport) {
  const pending = new PendingWrites(live.services.documents);
  const db = transactionOver(pending, live.organisation.id);
  const uploads: (() => Promise<void>)[] = [];
  const [before, peopleBefore] = await Promise.all([getOrganisation(db), listPeople(db)]);
  const ctx: Omit<ImportContext, 'readFile'> = {
    ...live,
    db,
    people: new Map(peopleBefore.map((person) => [person.id, person])),
    files: {
      ...live.files,
      put: async (...file) => void uploads.push(() => live.files.put(...file)),
      delete: async (path) => db.afterCommit(() => live.files.delete(path)),
    },
  };

  if (settings) {
    putOrganisation(db, settings.organisation);
    putProvider(db, settings.provider);
  }

  const imports = live.features.flatMap((feature) => feature.imports ?? []);
  for (const { name: file } of tables.filter(({ name }) => !importFor(name, imports, kind))) {
    const message = `Save it as CSV, under a name that starts with one of: ${imports.map((each) => each.kind).join(', ')}`;
    report.errors.push({ file, row: null, column: null, message });
  }
  for (const definition of imports) {
    for (const source of tables.filter(({ name }) => importFor(name, imports, kind) === definition))
      await definition.apply(
        { ...ctx, readFile: source.readBeside },
        readCsv(source, definition.columns, ctx.people, report),
      );
    // A person who could not be read would be an error on each of their rows in the other files too.
    if (definition.kind === 'people' && report.errors.length > 0) break;
  }

  const settingsChanged = !isDeepStrictEqual(before, live.organisation);
  if (settings && settingsChanged)
    for (const feature of live.features)
      for (const [column, message] of Object.entries((await feature.checkSettings?.(ctx, before)) ?? {}))
        report.errors.push({ file: settings.name, row: null, column, message });

  const unchanged = new Set(
    peopleBefore.filter((person) => isDeepStrictEqual(person, ctx.people.get(person.id))).map(({ id }) => id),
  );
  return {
    pending,
    uploads,
    settingsChanged,
    changedPeople: [...ctx.people.keys()].filter((id) => !unchanged.has(id)),
  };
}
