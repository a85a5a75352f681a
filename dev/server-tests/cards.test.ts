import {
  getCardTransaction,
  matchTransaction,
  setTransactionLink,
  unmatchTransaction,
} from '@hourwell/api/cards';
import { deleteExpense, listClaims } from '@hourwell/api/claims';
import { getTask } from '@hourwell/api/tasks';
import { taskId } from '@hourwell/domain/tasks';
import { describe, expect, test } from 'vitest';
import { uploadDrawnReceipt } from '../receipts/uploadDrawnReceipt';
import { claimant, claimTestSettings, kronor } from '../testing/claimant';
import { createOrganisation } from '../testing/createOrganisation';

const DAY = '2026-03-31';
const garage = { person: 'anna', date: DAY, merchant: 'CENTRUMGARAGET AB', amount: '80,00', reference: '' };
const hotel = { ...garage, merchant: 'STADSHOTELLET', amount: '1 295' };

async function setUp(...rows) {
  const org = await createOrganisation({ now: '2026-04-10 09:00', settings: claimTestSettings });
  const anna = claimant(org.as('anna'), DAY);
  const load = (...statement) => org.tryImport({ files: { 'cards.csv': statement } });
  const claimId = await anna.newClaim();
  if (rows.length > 0) await load(...rows);
  return { org, anna, load, claimId, ids: (await anna.unmatched()).map(({ id }) => id) };
}

test('the list of claims counts its owner’s waiting receipts and transactions', async () => {
  const { org, anna, claimId, ids } = await setUp(garage, garage, hotel);
  await uploadDrawnReceipt(org, 'anna');
  await anna.call(matchTransaction, { id: ids[0], claimId, expenseId: await anna.addExpense(claimId) });
  expect((await anna.call(listClaims, {})).waiting).toEqual({ receipts: 1, cards: 2 });
  expect((await org.as('bo').call(listClaims, {})).waiting).toEqual({ receipts: 0, cards: 0 });
});

describe('import', () => {
  test('two identical purchases stay two, and repeated or overlapping statements add nothing', async () => {
    const { anna, load } = await setUp(garage, garage);
    await load(garage, garage);
    await load({ ...garage, merchant: 'Centrumgaraget  AB', amount: 80 }, hotel);
    expect((await anna.unmatched()).map(({ amount }) => amount.minor).sort()).toEqual([129500, 8000, 8000]);
  });

  test('references tell identical purchases apart across files, and adding them later doubles nothing', async () => {
    const { anna, load } = await setUp(garage);
    await load({ ...garage, reference: '001' });
    expect(await anna.unmatched()).toHaveLength(1);
    await load({ ...garage, reference: '002' });
    await load({ ...garage, reference: '2' }, { ...garage, reference: '1' }, { ...garage, reference: '1.0' });
    await load(garage, garage);
    expect(await anna.unmatched()).toHaveLength(2);
  });

  test('a repeat leaves a match standing', async () => {
    const { anna, load, claimId, ids } = await setUp(garage);
    await anna.addExpense(claimId, { cardTxId: ids[0] });
    await load({ ...garage, reference: 'A1' });
    expect(await anna.unmatched()).toEqual([]);
  });

  test.each([
    [
      'an amount that can be read in two ways',
      [hotel, { ...garage, amount: '1,295' }],
      /not an amount in SEK/,
    ],
    ['purchases written as negative', [-80, -90, -1295].map((amount) => ({ ...garage, amount })), /negative/],
    ['an original amount with no currency', [{ ...garage, originalAmount: 7 }], /needs its currency/],
  ])('%s stops it', async (_, rows, message) => {
    const { anna, load } = await setUp();
    expect((await load(...rows)).errors).toMatchObject([{ message: expect.stringMatching(message) }]);
    expect(await anna.unmatched()).toEqual([]);
  });
});

test('a transaction within a claim’s dates blocks it, also when it arrives later, until it is taken off', async () => {
  const { anna, load, claimId } = await setUp();
  await anna.addExpense(claimId);
  await load(hotel, { ...hotel, date: '2026-04-01' }, { ...hotel, person: 'bo' });
  const { cards, allowed } = await anna.view(claimId);
  expect(cards.linked).toMatchObject([{ date: DAY }]);
  expect(allowed.submit).toBe(false);
  await expect(anna.submit(claimId)).rejects.toThrow('claims/unmatched-card');

  await anna.call(setTransactionLink, { id: cards.linked[0].id, claimId, linked: false });
  await anna.submit(claimId);
  expect(await anna.unmatched()).toHaveLength(2);
});

test('the likeliest expense is offered first, and matching moves it from the employee to the card', async () => {
  const { anna, claimId, ids } = await setUp(garage);
  const [id] = ids;
  const toBePaid = async () => (await anna.view(claimId)).totals.toBePaid;
  await anna.addExpense(claimId, { merchant: 'Taxi', amount: kronor(300) });
  const expenseId = await anna.addExpense(claimId);
  const { candidates } = await anna.call(getCardTransaction, { id });
  expect(candidates).toMatchObject([{ id: expenseId, likely: true }, { likely: false }]);

  await anna.call(matchTransaction, { id, claimId, expenseId });
  await anna.call(matchTransaction, { id, claimId, expenseId });
  expect(await toBePaid()).toEqual(kronor(300));
  await anna.call(unmatchTransaction, { id, claimId });
  expect(await toBePaid()).toEqual(kronor(380));
  expect(await anna.unmatched()).toHaveLength(1);
});

test('of two expenses that reach for one transaction at once, one gets it and the other is not made', async () => {
  const { anna, claimId, ids } = await setUp(garage);
  const claims = [claimId, await anna.newClaim()];
  const tries = await Promise.allSettled(claims.map((id) => anna.addExpense(id, { cardTxId: ids[0] })));
  expect(tries.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(['cards/transaction-matched']);
  expect((await Promise.all(claims.map(anna.view))).flatMap(({ claim }) => claim.expenses)).toHaveLength(1);
});

test('of two transactions that reach for one expense at once, one stays unmatched', async () => {
  const { anna, claimId, ids } = await setUp(garage, garage);
  const expenseId = await anna.addExpense(claimId);
  const tries = await Promise.allSettled(
    ids.map((id) => anna.call(matchTransaction, { id, claimId, expenseId })),
  );
  expect(tries.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(['cards/expense-matched']);
  expect(await anna.unmatched()).toHaveLength(1);
});

test('a refund lowers the total, and is unmatched again when its expense is deleted', async () => {
  const { anna, claimId } = await setUp(hotel, { ...hotel, amount: '-295' });
  for (const { id, merchant, amount } of await anna.unmatched())
    await anna.addExpense(claimId, { merchant, amount, cardTxId: id }, amount.minor < 0 ? 'refund' : 'stay');
  expect(await anna.view(claimId)).toMatchObject({
    totals: { total: kronor(1000), toBePaid: kronor(0) },
    warnings: [],
  });

  await anna.call(deleteExpense, { claimId, id: 'refund' });
  expect(await anna.unmatched()).toMatchObject([{ amount: kronor(-295) }]);
});

test('a late transaction that resembles an own-paid expense is flagged to operator, employee and approver', async () => {
  const { org, anna, load, claimId } = await setUp();
  await anna.addExpense(claimId);
  await anna.submit(claimId);
  const report = await load(hotel, { ...garage, date: '2026-04-02' }, { ...garage, person: 'bo' });

  expect(report.warnings.filter(({ file }) => file === 'cards.csv')).toMatchObject([
    { row: 3, message: expect.stringContaining('Site visit') },
  ]);
  expect(await anna.unmatched()).toMatchObject([
    { lookalike: { claim: { id: claimId } } },
    { lookalike: null },
  ]);
  const { detail } = await org
    .as('maria')
    .call(getTask, { id: taskId({ kind: 'approve_claim', refId: claimId }) });
  expect(detail.warnings).toMatchObject([{ kind: 'resembles-card' }]);
});

test('the flag stays when the transaction is turned into an expense on next month’s claim', async () => {
  const { anna, load, claimId } = await setUp();
  await anna.addExpense(claimId);
  await anna.submit(claimId);
  await load({ ...garage, date: '2026-04-02' });
  const [{ id: cardTxId, date, merchant }] = await anna.unmatched();
  const next = await anna.newClaim({ from: date, to: date });
  await anna.addExpense(next, { date, merchant, cardTxId });

  expect((await anna.view(claimId)).warnings).toMatchObject([{ kind: 'resembles-card' }]);
  expect((await anna.view(next)).warnings).toMatchObject([{ kind: 'duplicate' }]);
});

test('a late statement is matched to a submitted card expense, and never to an own-paid one', async () => {
  const { anna, load, claimId } = await setUp();
  const ownPaid = await anna.addExpense(claimId);
  const expenseId = await anna.addExpense(claimId, { amount: kronor(1295), paidBy: 'company_card' });
  await anna.submit(claimId);
  await load(hotel);
  const [{ id }] = await anna.unmatched();

  expect((await anna.call(getCardTransaction, { id })).candidates).toMatchObject([{ id: expenseId }]);
  await expect(anna.call(matchTransaction, { id, claimId, expenseId: ownPaid })).rejects.toThrow(
    'claims/closed',
  );
  await anna.call(matchTransaction, { id, claimId, expenseId });
  expect(await anna.view(claimId)).toMatchObject({
    claim: { status: 'submitted' },
    totals: { toBePaid: kronor(80) },
    warnings: [],
  });
});

test('another purchase cannot be matched to a card expense that is handed in, where nobody would see it', async () => {
  const { anna, load, claimId } = await setUp();
  const expenseId = await anna.addExpense(claimId, { paidBy: 'company_card' });
  await anna.submit(claimId);
  await load(hotel);
  const [{ id }] = await anna.unmatched();
  await expect(anna.call(matchTransaction, { id, claimId, expenseId })).rejects.toThrow('claims/closed');
  expect(await anna.unmatched()).toHaveLength(1);
});
