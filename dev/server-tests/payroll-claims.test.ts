import { matchTransaction } from '@hourwell/api/cards';
import { addClaimTrips, deleteClaim } from '@hourwell/api/claims';
import { markBatchPaid } from '@hourwell/backend/features/payroll/markBatchPaid';
import { expect, test } from 'vitest';
import { claimant, kronor } from '../testing/claimant';
import { decide } from '../testing/decide';
import { exportBatch, setUp } from '../testing/payrollMonth';

const DAY = '2027-02-01';
const rate = (currency, value, date = '2027-01-29', units = 1) => ({ date, currency, rate: value, units });
const mileageAt = (perKm) => ({
  trips: {
    mileageRates: [
      { vehicle: 'private_car', from: '2027-01-01', perKm: 2.5 },
      { vehicle: 'private_car', from: DAY, perKm },
    ],
  },
});

async function withClaim(...rates) {
  const org = await setUp();
  org.setTime('2027-03-02 09:00');
  await org.import({ settings: mileageAt(1.85), files: { 'rates.csv': rates } });
  const anna = claimant(org.as('anna'), DAY);
  const id = await anna.newClaim({ from: '2027-01-31' });
  return {
    org,
    anna,
    id,
    answer: (...verdict) => decide(org.as('maria'), 'approve_claim', id, ...verdict),
    async nextBatch() {
      const { lines } = await exportBatch(org);
      return ['claims', 'costs'].map((file) =>
        lines(file)
          .map((line) => line.replace(`${id},`, ''))
          .sort(),
      );
    },
  };
}

test('every line is converted and rounded once, and the card’s are booked but not paid', async () => {
  const { org, anna, id, answer, nextBatch } = await withClaim(
    rate('EUR', '11,25'),
    rate('EUR', 12, '2027-02-02'),
    rate('JPY', '6,8125', DAY, 100),
    rate('KWD', '34.1'),
  );
  const foreign = (merchant, minor, currency) =>
    anna.addExpense(id, { merchant, amount: { minor, currency } });
  await foreign('Berlin', 1002, 'EUR');
  await foreign('Berlin refund', -2, 'EUR');
  await foreign('Kuwait', 1005, 'KWD');
  await foreign('Tokyo', 1480, 'JPY');
  const expenseId = await anna.addExpense(id, { amount: kronor(1200) });
  await org.import({
    files: { 'cards.csv': [{ person: 'anna', date: DAY, merchant: 'GARAGE', amount: 1200 }] },
  });
  await anna.call(matchTransaction, { id: (await anna.unmatched())[0].id, claimId: id, expenseId });
  const tripIds = [await claimant(org.as('anna'), '2027-01-31').logTrip(10.01), await anna.logTrip(12.3)];
  await anna.call(addClaimTrips, { id, tripIds });
  await anna.submit(id);
  await answer();

  expect(await nextBatch()).toEqual([
    // 112.73 - 0.23 + 34.27 + 100.83, and 25.03 + 22.76
    ['Site visit,EXPENSE,247.60,SEK', 'Site visit,MILEAGE,47.79,SEK'],
    [
      '2027-01-31,mileage,Uppsala – Knivsta,,employee,25.03,25.03,,SEK,10.01',
      `${DAY},mileage,Uppsala – Knivsta,,employee,22.76,22.76,,SEK,12.30`,
      `${DAY},parking,Berlin refund,,employee,-0.23,-0.02,,EUR,`,
      `${DAY},parking,Berlin,,employee,112.73,10.02,,EUR,`,
      `${DAY},parking,Centrumgaraget,,company_card,1200.00,1200.00,,SEK,`,
      `${DAY},parking,Kuwait,,employee,34.27,1.005,,KWD,`,
      `${DAY},parking,Tokyo,,employee,100.83,1480,,JPY,`,
    ],
  ]);
});

test('a claim is paid once, at the rates of its last submission', async () => {
  const { org, anna, id, answer, nextBatch } = await withClaim(rate('EUR', 11));
  const reprice = (euro, perKm) =>
    org.import({ settings: mileageAt(perKm), files: { 'rates.csv': [rate('EUR', euro)] } });
  await anna.addExpense(id, { amount: { minor: 1000, currency: 'EUR' } });
  const tripIds = [await anna.logTrip(20)];
  await anna.call(addClaimTrips, { id, tripIds });
  await anna.submit(id);
  expect(await nextBatch()).toEqual([[], []]);

  await answer('rejected', 'It is 18 km');
  await anna.logTrip(18, 'Inspection', tripIds[0]);
  await reprice(11.5, 2);
  await anna.submit(id);
  await reprice(12, 3);
  await answer();
  expect((await nextBatch())[0]).toEqual(['Site visit,EXPENSE,115.00,SEK', 'Site visit,MILEAGE,36.00,SEK']);
  expect(await nextBatch()).toEqual([[], []]);

  const operator = await org.context('maria');
  expect([await markBatchPaid(operator, 3), await markBatchPaid(operator, 2)]).toEqual([0, 1]);
  await anna.submit(id);
  await expect(anna.call(deleteClaim, { id })).rejects.toThrow('claims/closed');
  await expect(anna.call(addClaimTrips, { id: await anna.newClaim(), tripIds })).rejects.toThrow(
    'in-another-claim',
  );
  expect([(await anna.view(id)).claim.status, await nextBatch()]).toEqual(['paid', [[], []]]);
});
