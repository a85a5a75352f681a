import {
  addClaimTrips,
  deleteClaim,
  deleteExpense,
  getExpenseHints,
  listClaimableTrips,
  listClaims,
  listOpenClaims,
  removeClaimTrip,
  saveClaim,
  submitClaim,
} from '@hourwell/api/claims';
import { getReceiptImage, listReceiptInbox } from '@hourwell/api/receipts';
import { getTask } from '@hourwell/api/tasks';
import { deleteTrip, getTrip } from '@hourwell/api/trips';
import { taskId } from '@hourwell/domain/tasks';
import { describe, expect, test } from 'vitest';
import { uploadDrawnReceipt } from '../receipts/uploadDrawnReceipt';
import { claimant, claimTestSettings, kronor } from '../testing/claimant';
import { createOrganisation } from '../testing/createOrganisation';
import { decide } from '../testing/decide';

const DAY = '2026-03-02';
const euros = (major) => ({ minor: major * 100, currency: 'EUR' });
const rates = (...rows) => ({
  files: { 'rates.csv': rows.map(([date, rate]) => ({ date, currency: 'EUR', rate })) },
});
const uploadPhoto = async (org, person) => (await uploadDrawnReceipt(org, person)).id;
const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'ok').sort();

async function setUp() {
  const org = await createOrganisation({ now: '2026-03-10 09:00', settings: claimTestSettings });
  const anna = claimant(org.as('anna'), DAY);
  const id = await anna.newClaim();
  const task = () => org.as('maria').call(getTask, { id: taskId({ kind: 'approve_claim', refId: id }) });
  const inbox = async () => (await anna.call(listReceiptInbox, {})).items.map((receipt) => receipt.id);
  return { org, anna, id, task, inbox };
}

describe('totals', () => {
  test('expenses at the day’s rate and mileage make the total, and the card is left out of what is paid', async () => {
    const { org, anna, id } = await setUp();
    await org.import(rates(['2026-02-27', '11,25'], ['2026-03-03', '12']));
    await anna.addExpense(id, { amount: euros(20) });
    await anna.addExpense(id, { amount: kronor(1200), paidBy: 'company_card' });
    await anna.call(addClaimTrips, { id, tripIds: [await anna.logTrip(20)] });

    const figures = { total: kronor(1475), toBePaid: kronor(275), tripCount: 1 };
    expect((await anna.view(id)).totals).toMatchObject(figures);
    expect((await anna.call(listClaims, {})).items).toMatchObject([{ ...figures, expenseCount: 2 }]);
  });

  test('a missing rate is named, counts once it is imported, and is frozen at submission', async () => {
    const { org, anna, id } = await setUp();
    await anna.addExpense(id, { amount: euros(10) });
    await expect(anna.submit(id)).rejects.toMatchObject({
      code: 'claims/missing-rate',
      details: { currency: 'EUR', date: DAY },
    });

    await org.import(rates([DAY, 11]));
    await anna.submit(id);
    await org.import(rates([DAY, 12]));
    expect((await anna.view(id)).totals.total).toEqual(kronor(110));
  });

  test('a total that changed after the review is not submitted', async () => {
    const { anna, id } = await setUp();
    await anna.addExpense(id);
    await anna.addExpense(id, { amount: kronor(20) });
    await expect(anna.call(submitClaim, { id, reviewedTotal: kronor(80) })).rejects.toThrow(
      'claims/total-changed',
    );
    await anna.call(submitClaim, { id, reviewedTotal: kronor(100) });
  });

  test('a resent expense is stored once, and two at once are both kept', async () => {
    const { anna, id } = await setUp();
    await Promise.all([anna.addExpense(id, {}, 'one'), anna.addExpense(id, { amount: kronor(20) }, 'two')]);
    await anna.addExpense(id, {}, 'one');
    expect((await anna.view(id)).totals.total).toEqual(kronor(100));
  });
});

describe('approval', () => {
  test('a claim is locked, rejected, put right and approved', async () => {
    const { org, anna, id, task } = await setUp();
    const tripId = await anna.logTrip(20);
    await anna.call(addClaimTrips, { id, tripIds: [tripId] });
    await anna.submit(id);

    await expect(anna.addExpense(id)).rejects.toThrow('claims/closed');
    await expect(anna.call(deleteClaim, { id })).rejects.toThrow('claims/closed');
    await expect(anna.logTrip(200, 'Inspection', tripId)).rejects.toThrow('trips/locked');
    expect((await anna.call(listOpenClaims, {})).claims).toEqual([]);
    expect((await task()).detail).toMatchObject({
      trips: [{ distanceKm: 20 }],
      totals: { total: kronor(50) },
    });

    await decide(org.as('maria'), 'approve_claim', id, 'rejected', 'It is 18 km');
    expect(await anna.view(id)).toMatchObject({
      claim: { status: 'rejected', decision: { comment: 'It is 18 km' } },
      allowed: { edit: true },
    });
    await anna.logTrip(18, 'Inspection', tripId);
    await anna.submit(id);
    await decide(org.as('maria'), 'approve_claim', id);
    expect((await anna.view(id)).claim).toMatchObject({
      status: 'approved',
      submission: { payroll: [{ payrollCode: 'MILEAGE', amount: kronor(45) }] },
    });
  });

  test('submitting twice leaves the approver’s task as it is', async () => {
    const { anna, id, task } = await setUp();
    await anna.addExpense(id);
    await anna.submit(id);
    const { revision } = (await task()).task;
    await anna.submit(id);
    expect((await task()).task.revision).toBe(revision);
  });

  test('an expense saved while the claim is submitted is either in the frozen total or refused', async () => {
    const { anna, id } = await setUp();
    await anna.addExpense(id);
    const [late] = await Promise.allSettled([anna.addExpense(id, { amount: kronor(20) }), anna.submit(id)]);
    const { claim } = await anna.view(id);
    expect(claim.submission.totals.total).toEqual(kronor(late.status === 'fulfilled' ? 100 : 80));
    expect(claim.expenses).toHaveLength(late.status === 'fulfilled' ? 2 : 1);
  });

  test('nobody takes over a claim by saving one with its id', async () => {
    const { org, id } = await setUp();
    const heading = { title: 'Mine', from: DAY, to: DAY };
    await expect(org.as('bo').call(saveClaim, { id, heading })).rejects.toThrow('common/not-found');
  });
});

describe('receipts', () => {
  test('a receipt leaves the inbox with its expense, and comes back when that or its claim is deleted', async () => {
    const { org, anna, id, inbox } = await setUp();
    const receiptId = await uploadPhoto(org, 'anna');
    const expenseId = await anna.addExpense(id, { receiptId });
    expect(await inbox()).toEqual([]);
    await anna.call(deleteExpense, { claimId: id, id: expenseId });
    expect(await inbox()).toEqual([receiptId]);

    await anna.addExpense(id, { receiptId });
    await anna.call(deleteClaim, { id });
    await anna.call(deleteClaim, { id });
    expect((await anna.call(listClaims, {})).items).toEqual([]);
    expect(await inbox()).toEqual([receiptId]);
  });

  test('a receipt serves one expense, and only its owner’s', async () => {
    const { org, anna, id } = await setUp();
    const [receiptId, other] = [await uploadPhoto(org, 'anna'), await anna.newClaim()];
    const both = [id, other].map((claimId) => anna.addExpense(claimId, { receiptId }, 'same-id'));
    expect(await outcomes(both)).toEqual(['ok', 'receipts/on-an-expense']);
    await expect(anna.addExpense(id, { receiptId: await uploadPhoto(org, 'bo') })).rejects.toThrow(
      'common/not-found',
    );
  });

  test('a needed receipt blocks, and the approver sees it only once the claim is submitted', async () => {
    const { org, anna, id } = await setUp();
    await anna.addExpense(id, { category: 'meals' }, 'lunch');
    await expect(anna.submit(id)).rejects.toThrow('claims/missing-receipt');

    const receiptId = await uploadPhoto(org, 'anna');
    const image = () => org.as('maria').call(getReceiptImage, { id: receiptId });
    await anna.addExpense(id, { category: 'meals', receiptId }, 'lunch');
    await expect(image()).rejects.toThrow('common/not-found');
    await anna.submit(id);
    expect((await image()).url).toBeTruthy();
  });
});

test('a trip is in one claim at most, and can be claimed again once it is taken off', async () => {
  const { anna, id } = await setUp();
  const [tripId, other] = [await anna.logTrip(20), await anna.newClaim()];
  const both = [id, other].map((claimId) => anna.call(addClaimTrips, { id: claimId, tripIds: [tripId] }));
  expect(await outcomes(both)).toEqual(['ok', 'trips/in-another-claim']);
  expect((await anna.call(listClaimableTrips, { id })).trips).toEqual([]);

  for (const claimId of [id, other]) await anna.call(removeClaimTrip, { id: claimId, tripId });
  expect((await anna.call(listClaimableTrips, { id })).trips).toMatchObject([{ id: tripId }]);
});

test('a deleted trip that another phone saves again is paid by one claim only', async () => {
  const { anna, id } = await setUp();
  const [tripId, other] = [await anna.logTrip(20), await anna.newClaim()];
  await anna.call(addClaimTrips, { id, tripIds: [tripId] });
  await anna.call(deleteTrip, { id: tripId });
  await anna.logTrip(20, 'Inspection', tripId);
  await anna.call(addClaimTrips, { id: other, tripIds: [tripId] });
  await anna.submit(other);

  await expect(anna.submit(id)).rejects.toThrow('claims/empty');
  await anna.call(deleteClaim, { id });
  expect((await anna.call(getTrip, { id: tripId })).trip.claimId).toBe(other);
});

test('a drive that is logged twice is pointed out to the approver, also across claims', async () => {
  const { anna, id, task } = await setUp();
  for (const claimId of [await anna.newClaim(), id]) {
    await anna.call(addClaimTrips, { id: claimId, tripIds: [await anna.logTrip(20)] });
    await anna.submit(claimId);
  }
  expect((await task()).detail.warnings).toMatchObject([{ kind: 'duplicate', item: { type: 'trip' } }]);
});

test('a drive is pointed out as claimed twice when its first claim was moved from another month', async () => {
  const { anna, id, task } = await setUp();
  const first = await anna.newClaim({ from: '2026-02-02', to: '2026-02-02' });
  await anna.call(addClaimTrips, { id: first, tripIds: [await anna.logTrip(20)] });
  await anna.call(saveClaim, { id: first, heading: { title: 'Site visit', from: DAY, to: DAY } });
  await anna.submit(first);
  await anna.call(addClaimTrips, { id, tripIds: [await anna.logTrip(20)] });
  await anna.submit(id);
  expect((await task()).detail.warnings).toMatchObject([{ kind: 'duplicate', item: { type: 'trip' } }]);
});

test('the hints come from the person’s own history', async () => {
  const { org, anna, id } = await setUp();
  const expenseId = await anna.addExpense(id, { merchant: 'Pressbyrån Uppsala', category: 'meals' });
  const typed = { id: 'new', merchant: 'PRESSBYRAN', date: DAY, amount: kronor(80) };

  expect(await anna.call(getExpenseHints, typed)).toMatchObject({
    category: 'meals',
    duplicate: { id: expenseId },
  });
  expect(await anna.call(getExpenseHints, { ...typed, merchant: 'Pressbyrån Gävle' })).toEqual({
    category: 'meals',
    duplicate: null,
  });
  expect((await anna.call(getExpenseHints, { ...typed, id: expenseId, claimId: id })).duplicate).toBeNull();
  expect(await org.as('bo').call(getExpenseHints, typed)).toEqual({ category: null, duplicate: null });
});

describe('import', () => {
  test('a rate for 100 units is divided, and one that jumps gives a warning', async () => {
    const { org, anna, id } = await setUp();
    const report = await org.import({
      files: { 'rates.csv': 'Datum;Valuta;Kurs;Enhet\n2026-03-02;nok;96,125;100\n2026-03-03;NOK;96,2;\n' },
    });
    await anna.addExpense(id, { amount: { minor: 100_000, currency: 'NOK' } });
    expect((await anna.view(id)).totals.total).toEqual(kronor(961.25));
    expect(report.warnings).toContainEqual(
      expect.objectContaining({ row: 3, message: expect.stringContaining('0.96125') }),
    );
  });

  test.each([['0'], ['-11'], ['n/a']])('the rate %s stops the import', async (rate) => {
    const { org } = await setUp();
    expect(await org.tryImport(rates([DAY, rate]))).toMatchObject({ stored: false, errors: [{ row: 2 }] });
  });

  test.each(['1,000', '1.000'])('%s units could be one or a thousand, and stop the import', async (units) => {
    const { org } = await setUp();
    const files = { 'rates.csv': [{ date: DAY, currency: 'KRW', rate: '7.1', units }] };
    expect(await org.tryImport({ files })).toMatchObject({ stored: false, errors: [{ row: 2 }] });
  });

  test('the home currency cannot change under existing claims', async () => {
    const { org } = await setUp();
    await expect(org.import({ settings: { currency: 'EUR' } })).rejects.toThrow('there are claims');
  });
});
