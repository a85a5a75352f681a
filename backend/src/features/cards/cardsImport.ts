import { createHash } from 'node:crypto';
import { type CardTransaction, isRefund, parseStatementAmount } from '@hourwell/domain/cards';
import { plainWord } from '@hourwell/domain/input';
import { groupBy, partition, uniqBy } from 'es-toolkit';
import { column, defineImport, type ImportContext, type Row, type Transaction } from '../../server';
import { withoutDecimal } from '../people/personIdOf';
import { findCardTransaction, putCardTransaction } from './cardRepository';
import { flagLookalikes } from './readCards';

const columns = {
  person: column.person(),
  date: column.date().alias('Transaction date', 'Purchase date', 'Datum', 'Transaktionsdatum', 'Köpdatum'),
  merchant: column.text(120).alias('Inköpsställe', 'Säljställe'),
  amount: column.text(30).alias('Belopp'),
  currency: column.currency().optional().alias('Valuta'),
  originalAmount: column.text(30).optional().alias('Foreign amount', 'Utländskt belopp'),
  originalCurrency: column.currency().optional().alias('Foreign currency', 'Utländsk valuta'),
  reference: column.text(80).optional().alias('Transaction id', 'Referens'),
};

type CardRow = Row<typeof columns>;

interface Line {
  row: CardRow;
  transaction: Omit<CardTransaction, 'id'>;
}

function amountIn(row: CardRow, name: 'amount' | 'originalAmount', currency: string) {
  const amount = parseStatementAmount(row[name] ?? '', currency);
  if (!amount) row.error(name, `“${row[name]}” is not an amount in ${currency}, such as 1234.50`);
  return amount?.minor ? amount : null;
}

/** A row of zero, such as a hotel's check of the card, gives no line. */
function linesOf(row: CardRow, homeCurrency: string): Line[] {
  const { person, date, merchant, reference, originalCurrency } = row;
  if (row.originalAmount && !originalCurrency)
    row.error('originalCurrency', 'An original amount needs its currency');
  const amount = amountIn(row, 'amount', row.currency ?? homeCurrency);
  const original =
    row.originalAmount && originalCurrency ? amountIn(row, 'originalAmount', originalCurrency) : null;
  if (!amount) return [];
  // Issuers often print the original amount without its sign.
  const originalAmount = original && {
    ...original,
    minor: Math.abs(original.minor) * Math.sign(amount.minor),
  };
  const charge = { date, merchant, amount, originalAmount };
  return [
    { row, transaction: { ...charge, userId: person.id, reference, matchedExpenseId: null, claimId: null } },
  ];
}

const fingerprintOf = ({ transaction: { userId, date, amount, merchant } }: Line) =>
  createHash('sha256')
    .update(JSON.stringify([userId, date, amount.minor, amount.currency, plainWord(merchant)]))
    .digest('hex')
    .slice(0, 32);

/** Spreadsheets drop leading zeros and add decimals. */
const referenceOf = ({ reference }: Pick<CardTransaction, 'reference'>) =>
  reference && plainWord(withoutDecimal(reference)).replace(/^0+/, '');

/**
 * Lines that look the same are numbered, so two real purchases stay two while a repeated file adds nothing.
 * References tell them apart across files too. Returns the lines that were new.
 */
async function storeAlike(db: Transaction, fingerprint: string, lines: Line[]) {
  const stored: CardTransaction[] = [];
  const nextId = () => `${fingerprint}-${stored.length + 1}`;
  for (let found; (found = await findCardTransaction(db, nextId()));) stored.push(found);

  const [referenced, plain] = partition(lines, (line) => Boolean(referenceOf(line.transaction)));
  const distinct = uniqBy(referenced, (line) => referenceOf(line.transaction));
  const added: [string, Line][] = [];
  function add(line: Line) {
    const transaction = { ...line.transaction, id: nextId() };
    putCardTransaction(db, transaction);
    stored.push(transaction);
    added.push([transaction.id, line]);
  }

  const known = new Set(stored.map(referenceOf));
  const unreferenced = stored.filter((transaction) => !referenceOf(transaction));
  for (const line of distinct.filter(({ transaction }) => !known.has(referenceOf(transaction)))) {
    const same = unreferenced.shift();
    if (same) putCardTransaction(db, { ...same, reference: line.transaction.reference });
    else add(line);
  }
  plain.slice(stored.length - distinct.length).forEach(add);
  return added;
}

async function warnOfLookalikes(ctx: ImportContext, added: Map<string, Line>) {
  const transactions = [...added].map(([id, line]) => ({ ...line.transaction, id }));
  const byHolder = Object.entries(groupBy(transactions, ({ userId }) => userId));
  const flagged = await Promise.all(byHolder.map(([userId, own]) => flagLookalikes(ctx, userId, own)));
  for (const { id, lookalike } of flagged.flat()) {
    if (!lookalike) continue;
    const { merchant, date, claim } = lookalike;
    added
      .get(id)
      ?.row.warn(
        'amount',
        `Resembles “${merchant}” on ${date}, claimed as own-paid in “${claim.title}” (${claim.status})`,
      );
  }
}

export const cardsImport = defineImport({
  kind: 'cards',
  columns,
  async apply(ctx, rows) {
    const lines = rows.flatMap((row) => linesOf(row, ctx.organisation.currency));
    const refunds = lines.filter(({ transaction }) => isRefund(transaction));
    if (refunds.length > 2 && refunds.length * 2 > lines.length)
      refunds[0]?.row.error(
        'amount',
        'Most amounts are negative; write purchases as positive and refunds as negative',
      );

    const groups = Object.entries(groupBy(lines, fingerprintOf));
    const added = await Promise.all(
      groups.map(([fingerprint, alike]) => storeAlike(ctx.db, fingerprint, alike)),
    );
    await warnOfLookalikes(ctx, new Map(added.flat()));
  },
});
