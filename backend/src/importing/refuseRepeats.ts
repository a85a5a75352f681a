import type { RowNotes } from './FileImport';

/** Marks each row whose key an earlier row has as an error, and returns the others. */
export function refuseRepeats<Name, R extends RowNotes<Name>>(
  rows: (R & RowNotes<Name>)[],
  column: NoInfer<Name>,
  keyOf: (row: R) => string,
): R[] {
  const firstRows = new Map<string, R>();
  for (const row of rows) {
    const first = firstRows.get(keyOf(row));
    if (first) row.error(column, `Listed twice; see row ${first.rowNumber}`);
    else firstRows.set(keyOf(row), row);
  }
  return [...firstRows.values()];
}
