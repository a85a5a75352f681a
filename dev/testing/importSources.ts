import type { ImportSource } from '@hourwell/backend/importing/ImportSource';
import Papa from 'papaparse';
import type { CsvRow, ImportFiles } from './TestOrganisation';

const csvOf = (rows: CsvRow[]) => Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] });

/** Like a folder given to the import: tables and settings are read, and other files are there to be named. */
export function importSources(files: ImportFiles): ImportSource[] {
  const contents = new Map(
    Object.entries(files)
      .filter(([, content]) => !Array.isArray(content) || content.length > 0)
      .map(([name, content]) => [name, Buffer.from(Array.isArray(content) ? csvOf(content) : content)]),
  );
  return [...contents]
    .filter(([name]) => /\.(csv|tsv|txt|ya?ml|json)$/i.test(name))
    .map(([name, bytes]) => ({ name, bytes, readBeside: async (other) => contents.get(other) ?? null }));
}
