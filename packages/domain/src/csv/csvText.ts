import Papa from 'papaparse';

/** Spreadsheets that write a decimal comma expect semicolons between the columns. */
export type Separator = ',' | ';';
export type Cell = string | number | null;

/** Whatever a spreadsheet would take for a formula. A negative number stays a number. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@\t\r]/;

/** A file that Excel opens as UTF-8, and in which no text runs as a formula. */
export const csvText = (rows: Cell[][], separator: Separator) =>
  `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: separator, escapeFormulae: FORMULA })}\r\n`;
