export interface ImportNote {
  file: string;
  row: number | null;
  /** The heading as the file spells it, or the path of a setting. */
  column: string | null;
  message: string;
}

export interface DocumentCounts {
  added: number;
  changed: number;
  removed: number;
}

export interface ImportReport {
  errors: ImportNote[];
  warnings: ImportNote[];
  /** By collection; empty when everything was already so. */
  changes: Record<string, DocumentCounts>;
  /** False after an error and after a dry run. */
  stored: boolean;
}

export const describeNote = ({ file, row, column, message }: ImportNote) =>
  `${[file, row && `row ${row}`, column].filter(Boolean).join(', ')}: ${message}`;
