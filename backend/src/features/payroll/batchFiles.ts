import { type Cell, csvText, type Separator } from '@hourwell/domain/csv';
import { decimalText, type Money } from '@hourwell/domain/money';
import type { Dimensions } from '@hourwell/domain/organisation';
import { kebabCase } from 'es-toolkit';
import type { PayrollLines } from './PayrollLines';
import type { Batch, BatchPart } from './payrollRepository';

type Columns<Line> = [heading: string, cell: (line: Line) => Cell][];

function columnsFor({ dimensionKinds }: Batch, separator: Separator) {
  const decimal = (text: string) => (separator === ';' ? text.replace('.', ',') : text);
  const hours = (minutes: number) => decimal((minutes / 60).toFixed(2));
  const amount = (money: Money | null) => money && decimal(decimalText(money));
  const dimensions: Columns<{ dimensions: Dimensions }> = dimensionKinds.map(({ id, name }) => [
    name,
    (line) => line.dimensions[id] ?? null,
  ]);
  const correction: Columns<{ correction: boolean }> = [
    ['Correction', (line) => (line.correction ? 'yes' : null)],
  ];
  const length: Columns<{ minutes: number }> = [
    ['Hours', (line) => hours(line.minutes)],
    ['Minutes', (line) => line.minutes],
  ];

  const columns: { [File in keyof PayrollLines]: Columns<PayrollLines[File][number]> } = {
    time: [
      ['Date', (line) => line.date],
      ['Pay code', (line) => line.payrollCode],
      ...dimensions,
      ...length,
      ...correction,
    ],
    absence: [
      ['Date', (line) => line.date],
      ['Pay code', (line) => line.payrollCode],
      ...length,
      ['Scheduled hours', (line) => hours(line.scheduledMinutes)],
      ['Calendar days', (line) => line.days],
      ...correction,
    ],
    balances: [
      ['Date', (line) => line.date],
      ['Balance', (line) => line.balance],
      ['Event', (line) => line.event],
      ['Days', (line) => (line.unit === 'days' ? decimal(String(Number(line.amount.toFixed(4)))) : null)],
      ['Hours', (line) => (line.unit === 'minutes' ? hours(line.amount) : null)],
      ['Minutes', (line) => (line.unit === 'minutes' ? line.amount : null)],
      ['Vacation year', (line) => line.vacationYear],
      ['Corrects', (line) => line.correctionOf],
    ],
    claims: [
      ['Claim', (line) => line.claimId],
      ['Title', (line) => line.title],
      ['Pay code', (line) => line.payrollCode],
      ['Amount', (line) => amount(line.amount)],
      ['Currency', (line) => line.amount.currency],
    ],
    costs: [
      ['Claim', (line) => line.claimId],
      ['Date', (line) => line.date],
      ['Category', (line) => line.category],
      ['Text', (line) => line.text],
      ...dimensions,
      ['Paid by', (line) => line.paidBy],
      ['Amount', (line) => amount(line.amount)],
      ['Original amount', (line) => amount(line.original)],
      ['Original VAT', (line) => amount(line.vat)],
      ['Original currency', (line) => line.original.currency],
      ['Kilometres', ({ kilometres }) => (kilometres === null ? null : decimal(kilometres.toFixed(2)))],
    ],
    unreported: [
      ['From', (line) => line.from],
      ['To', (line) => line.to],
      ['Status', (line) => line.status],
      ['Manager', (line) => line.manager],
    ],
    lockedOut: [
      ['Date', (line) => line.date],
      ['Pay code', ({ time }) => time && time.payrollCode],
      ['Hours', ({ time }) => time && hours(time.minutes)],
      ['Minutes', ({ time }) => time && time.minutes],
      ['Claim', ({ claim }) => claim && claim.title],
      ['Amount', ({ claim }) => claim && amount(claim.amount)],
      ['Currency', ({ claim }) => claim && claim.amount.currency],
    ],
  };
  return columns;
}

/** The batch as CSV files. The same batch always gives the same bytes. */
export function batchFiles(batch: Batch, parts: BatchPart[], separator: Separator = ',') {
  const byNumber = new Intl.Collator('en', { numeric: true });
  const people = parts.toSorted((a, b) => byNumber.compare(a.employeeNumber, b.employeeNumber));
  const columns = columnsFor(batch, separator);

  function fileOf<Kind extends keyof PayrollLines>(kind: Kind) {
    const headings = ['Employee number', 'Name', ...columns[kind].map(([heading]) => heading)];
    const rows = people.flatMap((part) =>
      part[kind].map((line) => [
        part.employeeNumber,
        part.name,
        ...columns[kind].map(([, cell]) => cell(line)),
      ]),
    );
    return {
      name: `${kebabCase(kind)}.csv`,
      rows: rows.length,
      text: csvText([headings, ...rows], separator),
    };
  }
  return (Object.keys(columns) as (keyof PayrollLines)[]).map(fileOf);
}
