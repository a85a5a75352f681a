import * as calls from '@hourwell/api/claims';
import { claimant, claimTestSettings, kronor } from '../../testing/claimant';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

/** Anna's open claim for today, with one expense. */
export async function privateClaim(org: TestOrganisation) {
  await org.import({ settings: claimTestSettings });
  const anna = claimant(org.as('anna'), org.today());
  const claimId = await anna.newClaim({ title: PRIVATE });
  return { anna, claimId, expenseId: await anna.addExpense(claimId) };
}

const itsId = async (org: TestOrganisation) => ({ id: (await privateClaim(org)).claimId });
const nothing = (org: TestOrganisation) => privateClaim(org).then(() => ({}));

async function withTrip(org: TestOrganisation) {
  const { anna, claimId } = await privateClaim(org);
  return { id: claimId, tripId: await anna.logTrip(20, PRIVATE) };
}

export const claimsAccess: AccessCase[] = [
  accessCase(calls.listClaims, { others: 'own-data', prepare: nothing }),
  accessCase(calls.listOpenClaims, { others: 'own-data', prepare: nothing }),
  accessCase(calls.getClaim, { others: 'refused', prepare: itsId }),
  accessCase(calls.deleteClaim, { others: 'refused', prepare: itsId }),
  accessCase(calls.submitClaim, { others: 'refused', prepare: itsId }),
  accessCase(calls.saveClaim, {
    others: 'refused',
    prepare: async (org) => ({
      ...(await itsId(org)),
      heading: { title: 'Renamed', from: org.today(), to: org.today() },
    }),
  }),
  accessCase(calls.saveExpense, {
    others: 'refused',
    async prepare(org) {
      const { claimId, expenseId } = await privateClaim(org);
      return {
        claimId,
        id: expenseId,
        entry: { date: org.today(), merchant: 'Garage', amount: kronor(90), category: 'parking' },
      };
    },
  }),
  accessCase(calls.deleteExpense, {
    others: 'refused',
    prepare: (org) => privateClaim(org).then(({ claimId, expenseId }) => ({ claimId, id: expenseId })),
  }),
  accessCase(calls.getExpenseHints, {
    others: 'own-data',
    prepare: (org) =>
      privateClaim(org).then(() => ({
        id: 'another',
        merchant: 'Centrumgaraget',
        date: org.today(),
        amount: kronor(80),
      })),
  }),
  accessCase(calls.listClaimableTrips, {
    others: 'refused',
    prepare: (org) => withTrip(org).then(({ id }) => ({ id })),
  }),
  accessCase(calls.addClaimTrips, {
    others: 'refused',
    prepare: (org) => withTrip(org).then(({ id, tripId }) => ({ id, tripIds: [tripId] })),
  }),
  accessCase(calls.removeClaimTrip, {
    others: 'refused',
    async prepare(org) {
      const { id, tripId } = await withTrip(org);
      await org.as('anna').call(calls.addClaimTrips, { id, tripIds: [tripId] });
      return { id, tripId };
    },
  }),
];
