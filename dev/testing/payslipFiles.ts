import type { CsvRow, ImportFiles } from './TestOrganisation';

/** Enough of a PDF for the import, with the given text inside. */
export const pdfSaying = (text: string) => `%PDF-1.7\n${text}\n%%EOF\n`;

/** Payslips to import, each with its own PDF. Unless told otherwise they are Anna's. */
export function payslipFiles(...sketches: CsvRow[]): ImportFiles {
  const rows = sketches
    .map((sketch) => ({
      person: 'anna',
      payDate: '2026-02-25',
      net: '28 431,50',
      currency: 'SEK',
      ...sketch,
    }))
    .map((row, index) => ({ file: `slip-${index + 1}.pdf`, ...row }));
  const pdfs = rows.map(({ file, person, payDate, net }) => [file, pdfSaying(`${person} ${payDate} ${net}`)]);
  return { ...Object.fromEntries(pdfs), 'payslips.csv': rows };
}
