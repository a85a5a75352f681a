import type { Person } from '@hourwell/domain/people';
import type { Transaction } from '../database/Database';
import type { Context } from '../server/Context';
import type { Column } from './column';

export interface ImportContext extends Context {
  /** Collects the writes of every file. They are stored only if none has an error and it is no dry run. */
  db: Transaction;
  /** Everyone by id, as this import leaves them. */
  people: Map<string, Person>;
  /** A file that a row names, from the folder of the CSV file; null if there is none. */
  readFile(name: string): Promise<Uint8Array | null>;
}

export type Columns = Record<string, Column<unknown>>;

export interface RowNotes<Name = string> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Whether the file has this column at all. */
  has(column: Name): boolean;
  /** Stops the whole import. */
  error(column: Name, message: string): void;
  warn(column: Name, message: string): void;
}

export type Row<C extends Columns> = { [Name in keyof C]: ReturnType<C[Name]['read']> } & RowNotes<
  keyof C & string
>;

/** One kind of CSV file. */
export interface FileImport<C extends Columns = Columns> {
  /** The file is `<kind>.csv`, or has a name that starts so, like `shifts-march.csv`. */
  kind: string;
  /** `employeeNumber` is the column headed "Employee number", in any letter case. */
  columns: C;
  /** Gets the rows whose cells could all be read. Applying the same rows again must change nothing. */
  apply(ctx: ImportContext, rows: Row<C>[]): unknown;
}

export const defineImport = <C extends Columns>(definition: FileImport<C>) =>
  definition as unknown as FileImport;
