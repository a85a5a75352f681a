import { describeNote, type ImportNote } from '../importing/ImportReport';
import { type ImportRequest, runImport } from '../importing/runImport';
import type { Server } from '../server';
import { OperatorError } from '../server/OperatorError';
import { fromWhereTyped } from './fromWhereTyped';
import { readSources } from './readSources';

const NOTES_SHOWN = 100;

function printNotes(label: string, notes: ImportNote[]) {
  const inOrder = notes.toSorted((a, b) => a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0));
  for (const note of inOrder.slice(0, NOTES_SHOWN)) console.error(`${label}: ${describeNote(note)}`);
  if (notes.length > NOTES_SHOWN) console.error(`… and ${notes.length - NOTES_SHOWN} more`);
}

export async function importCommand(
  server: Server,
  paths: string[],
  options: Omit<ImportRequest, 'sources'>,
) {
  const { errors, warnings, changes, stored } = await runImport(server, {
    ...options,
    sources: await readSources(paths.map(fromWhereTyped)),
  });
  printNotes('Warning', warnings);
  printNotes('Error', errors);
  if (errors.length > 0)
    throw new OperatorError('Nothing was written. Correct the errors and run the import again.');

  for (const [collection, counts] of Object.entries(changes)) {
    const parts = Object.entries(counts).flatMap(([what, count]) => (count > 0 ? `${count} ${what}` : []));
    console.log(`${collection}: ${parts.join(', ')}`);
  }
  if (Object.keys(changes).length === 0) console.log('Nothing to change.');
  else console.log(stored ? 'Imported.' : 'Dry run: nothing was written.');
}
