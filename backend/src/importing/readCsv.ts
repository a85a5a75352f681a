import { plainWord } from '@hourwell/domain/input';
import Papa from 'papaparse';
import { CellError, type CellSurroundings } from './column';
import type { Columns, Row } from './FileImport';
import type { ImportNote, ImportReport } from './ImportReport';
import { type ImportSource, textOf } from './ImportSource';
import { dateOrderOf } from './parseDate';

const SEPARATORS = [';', ',', '\t', '|'];
/** How far down the headings are looked for, below a title and empty rows. */
const HEADING_ROWS = 30;

/** `employeeNumber` as "Employee number". */
const headingOf = (name: string) =>
  name
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/^./, (first) => first.toUpperCase());

/** Also undoes `="0042"`, with which systems stop Excel from dropping zeros. */
const tidy = (cell: string) =>
  cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');

/** The separator and the row with which the most of the columns are found. */
function findHeadings(text: string, columns: Columns) {
  const entries = Object.entries(columns);
  const nameOf = new Map([
    ...entries.flatMap(([name, { aliases }]) => aliases.map((alias) => [plainWord(alias), name] as const)),
    ...entries.map(([name]) => [plainWord(name), name] as const),
  ]);
  return SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADING_ROWS }).data.map((cells, index) => {
      const names = cells.map((cell) => nameOf.get(plainWord(cell)));
      return { delimiter, index, headings: cells.map(tidy), names, found: names.filter(Boolean).length };
    }),
  ).sort((a, b) => b.found - a.found)[0];
}

/** The rows whose cells can all be read. Everything wrong with the others is added to the report. */
export function readCsv<C extends Columns>(
  source: Pick<ImportSource, 'name' | 'bytes'>,
  columns: C,
  people: CellSurroundings['people'],
  { errors, warnings }: Pick<ImportReport, 'errors' | 'warnings'>,
): Row<C>[] {
  const note = (notes: ImportNote[], row: number | null, column: string | null, message: string) => {
    notes.push({ file: source.name, row, column, message });
  };
  const errorsBefore = errors.length;
  const text = textOf(source.bytes);
  const { delimiter, index = 0, headings = [], names = [], found } = findHeadings(text, columns) ?? {};
  const label = (name: string) => headings[names.indexOf(name)] ?? columns[name]?.heading ?? headingOf(name);

  const missing = Object.keys(columns).filter((name) => columns[name]?.required && !names.includes(name));
  if (!found) {
    note(errors, null, null, `No row of headings was found; expected ${missing.map(label).join(', ')}`);
    return [];
  }
  for (const name of missing) note(errors, index + 1, label(name), 'This column is missing');
  headings.forEach((heading, at) => {
    if (heading && !names[at]) note(warnings, index + 1, heading, 'Unknown column; it is not imported');
    if (names[at] && names.indexOf(names[at]) < at)
      note(errors, index + 1, heading, 'This column is there twice');
  });

  const parsed = Papa.parse<string[]>(text, { delimiter, transform: tidy });
  const [badQuote] = parsed.errors;
  if (badQuote) note(errors, (badQuote.row ?? 0) + 1, null, 'A quotation mark is misplaced or never closed');
  if (errors.length > errorsBefore) return [];

  const around = { people, dateOrder: dateOrderOf(parsed.data.slice(index + 1).flat()) };
  const has = (name: string) => names.includes(name);
  const rows: Row<C>[] = [];

  for (const [at, cells] of parsed.data.entries()) {
    const rowNumber = at + 1;
    if (at <= index || !cells.some(Boolean) || cells.join() === headings.join()) continue;
    if (cells.some((cell, place) => cell && !headings[place])) {
      note(
        errors,
        rowNumber,
        null,
        `A cell has no heading; put quotes around a value that holds “${delimiter}”`,
      );
      continue;
    }
    const error = (name: string, message: string) => note(errors, rowNumber, label(name), message);
    const warn = (name: string, message: string) => note(warnings, rowNumber, label(name), message);
    const row: Record<string, unknown> = { rowNumber, has, error, warn };
    const errorsAbove = errors.length;
    for (const [name, column] of Object.entries(columns)) {
      try {
        row[name] = column.read(cells[names.indexOf(name)] ?? '', around);
      } catch (thrown) {
        if (!(thrown instanceof CellError)) throw thrown;
        error(name, thrown.message);
      }
    }
    if (errors.length === errorsAbove) rows.push(row as Row<C>);
  }
  if (rows.length === 0 && errors.length === errorsBefore) note(warnings, null, null, 'The file has no rows');
  return rows;
}
