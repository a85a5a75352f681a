import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { addDays } from '@hourwell/domain/calendar';
import { parseMoney } from '@hourwell/domain/money';
import { payslipMessage } from '@hourwell/domain/notifications';
import { type Payslip, payslipIdOf } from '@hourwell/domain/payslips';
import { column, defineImport, type ImportContext, refuseRepeats, type Row } from '../../server';
import { findPayslip, pdfPathOf, putPayslip } from './payslipRepository';

const MAX_MEGABYTES = 5;
/** Older payslips are history being loaded, and nobody is notified of them. */
const NEWS_DAYS = 31;

const columns = {
  person: column.person(),
  payDate: column.date().alias('Utbetalningsdag', 'Utbetalningsdatum'),
  net: column.text(40).alias('Net pay', 'Netto', 'Nettolön'),
  currency: column.currency().optional().alias('Valuta'),
  file: column.text(400).alias('Fil', 'PDF'),
  run: column
    .custom('a number from 1 to 9', (text) => (/^[1-9]([.,]0+)?$/.test(text) ? parseInt(text) : null))
    .optional()
    .alias('Körning'),
};

type PayslipRow = Row<typeof columns>;

const idOf = ({ payDate, run }: PayslipRow) => payslipIdOf(payDate, run ?? 1);

function faultOf(bytes: Uint8Array) {
  if (bytes.length > MAX_MEGABYTES * 2 ** 20) return `is larger than ${MAX_MEGABYTES} MB`;
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!content.subarray(0, 1024).includes('%PDF-')) return 'is not a PDF';
  return content.lastIndexOf('%%EOF') < 0 ? 'is cut short' : null;
}

async function readRow(ctx: ImportContext, row: PayslipRow) {
  const currency = row.currency ?? ctx.organisation.currency;
  const net = parseMoney(row.net, currency);
  if (!net) row.error('net', `“${row.net}” is not an amount in ${currency}`);
  const pdf = await ctx.readFile(row.file);
  const fault = pdf ? faultOf(pdf) : 'was not found beside the CSV file';
  if (fault) row.error('file', `“${row.file}” ${fault}`);
  if (!net || !pdf || fault) return null;

  const revision = createHash('sha256').update(pdf).digest('hex').slice(0, 16);
  const payslip: Payslip = { id: idOf(row), payDate: row.payDate, net, revision };
  return { ...row, payslip, pdf };
}

type ReadRow = NonNullable<Awaited<ReturnType<typeof readRow>>>;

async function store(ctx: ImportContext, { person, payslip, pdf, warn }: ReadRow) {
  const earlier = await findPayslip(ctx.db, person.id, payslip.id);
  if (isDeepStrictEqual(earlier, payslip)) return;
  if (earlier) {
    warn(
      'payDate',
      `Replaces ${person.name}'s payslip of ${payslip.payDate}; to keep both, give this one another Run`,
    );
  }
  await ctx.files.put(pdfPathOf(person.id, payslip.id), pdf, 'application/pdf');
  putPayslip(ctx.db, person.id, payslip);
  if (person.active && payslip.payDate >= addDays(ctx.today, -NEWS_DAYS)) {
    ctx.services.push.send(ctx, ctx.db, person.id, payslipMessage(payslip));
  }
}

export const payslipsImport = defineImport({
  kind: 'payslips',
  columns,
  async apply(ctx, rows) {
    const read: ReadRow[] = [];
    for (const row of refuseRepeats(rows, 'payDate', (row) => `${row.person.id}:${idOf(row)}`)) {
      const whole = await readRow(ctx, row);
      if (whole) read.push(whole);
    }
    // By content, since a copy under another name would show one person's pay to another just the same.
    const distinct = refuseRepeats(read, 'file', ({ payslip }) => payslip.revision);
    await Promise.all(distinct.map((row) => store(ctx, row)));
  },
});
