import { randomUUID } from 'node:crypto';
import type { ArgumentOf, Client } from '@hourwell/api';
import { listUnmatchedTransactions } from '@hourwell/api/cards';
import { getClaim, saveClaim, saveExpense, submitClaim } from '@hourwell/api/claims';
import { saveTrip } from '@hourwell/api/trips';
import type { Settings } from './TestOrganisation';

type Heading = ArgumentOf<typeof saveClaim>['heading'];
type Entry = ArgumentOf<typeof saveExpense>['entry'];

/** A mileage rate, and a category that needs no receipt beside one that does. */
export const claimTestSettings: Settings = {
  trips: { mileageRates: [{ vehicle: 'private_car', from: '2020-01-01', perKm: 2.5 }] },
  claims: {
    categories: [
      { id: 'parking', name: 'Parking', receiptFree: true, payrollCode: '820' },
      { id: 'meals', name: 'Meals', payrollCode: '810' },
    ],
  },
};

export const kronor = (major: number) => ({ minor: Math.round(major * 100), currency: 'SEK' });

/** The steps of claiming, through the real calls. Whatever is not given happens on `date`. */
export const claimant = (client: Client, date: string) => ({
  call: client.call,

  async newClaim(heading: Partial<Heading> = {}) {
    const id = randomUUID();
    await client.call(saveClaim, { id, heading: { title: 'Site visit', from: date, to: date, ...heading } });
    return id;
  },

  async addExpense(
    claimId: string,
    { cardTxId, ...given }: Partial<Entry> & { cardTxId?: string } = {},
    id: string = randomUUID(),
  ) {
    const entry = { date, merchant: 'Centrumgaraget', amount: kronor(80), category: 'parking', ...given };
    await client.call(saveExpense, { claimId, id, entry, cardTxId });
    return id;
  },

  async logTrip(distanceKm: number, purpose = 'Inspection', id: string = randomUUID()) {
    const places = { from: 'Uppsala', to: 'Knivsta' };
    await client.call(saveTrip, {
      id,
      entry: { ...places, purpose, vehicle: 'private_car', distanceKm, when: { date } },
    });
    return id;
  },

  view: (id: string) => client.call(getClaim, { id }),
  submit: (id: string) => client.call(submitClaim, { id }),
  unmatched: async () => (await client.call(listUnmatchedTransactions, {})).items,
});
