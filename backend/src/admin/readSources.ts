import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { type ImportSource, WORKBOOK } from '../importing/ImportSource';
import { OperatorError } from '../server/OperatorError';

const MAX_MEGABYTES = 50;
/** Workbooks are picked up too, so that the import can say how to save them. Excel's lock files are not. */
const IMPORTABLE = /^[^.~].*\.(csv|tsv|txt|ya?ml|json|xlsx?)$/i;

async function readLimited(path: string) {
  if ((await stat(path)).size > MAX_MEGABYTES * 2 ** 20)
    throw new OperatorError(`${path} is larger than ${MAX_MEGABYTES} MB. Split it.`);
  return readFile(path);
}

const spelling = (path: string) => path.normalize().toLowerCase().replaceAll('\\', '/').replace(/^\.\//, '');

/** Finds a file as Windows would, and only ever inside the folder. */
function readerIn(folder: string): ImportSource['readBeside'] {
  let listing: Promise<Map<string, string>> | undefined;
  return async (name) => {
    listing ??= readdir(folder, { recursive: true }).then(
      (paths) =>
        new Map([
          ...paths.map((path) => [spelling(path), path] as const),
          ...paths.map((path) => [path, path] as const),
        ]),
    );
    const paths = await listing;
    const found = paths.get(name) ?? paths.get(spelling(name));
    return found && (await stat(join(folder, found))).isFile() ? readLimited(join(folder, found)) : null;
  };
}

async function filesAt(path: string) {
  const found = await stat(path).catch(() => null);
  if (!found) throw new OperatorError(`There is no file or folder ${path}.`);
  if (!found.isDirectory()) return [path];
  const names = (await readdir(path)).filter((name) => IMPORTABLE.test(name)).sort();
  if (names.length === 0) throw new OperatorError(`${path} holds no CSV or settings file.`);
  const isSavedAsText = (name: string) =>
    WORKBOOK.test(name) &&
    names.some((other) => !WORKBOOK.test(other) && parse(other).name === parse(name).name);
  return names.filter((name) => !isSavedAsText(name)).map((name) => join(path, name));
}

/** The files named, and the tables and settings that lie directly in the folders named. */
export async function readSources(paths: string[]): Promise<ImportSource[]> {
  const files = new Set((await Promise.all(paths.map(filesAt))).flat());
  return Promise.all(
    [...files].map(async (file) => ({
      name: basename(file),
      bytes: await readLimited(file),
      readBeside: readerIn(dirname(file)),
    })),
  );
}
