import * as calls from '@hourwell/api/cards';
import { addDays } from '@hourwell/domain/calendar';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';
import { privateClaim } from './claims';

/** Anna's claim, and yesterday's transaction that fits its expense. */
async function privateTransaction(org: TestOrganisation) {
  const { anna, claimId, expenseId } = await privateClaim(org);
  const row = {
    person: 'anna',
    date: addDays(org.today(), -1),
    merchant: PRIVATE,
    amount: 80,
    reference: claimId,
  };
  await org.import({ files: { 'cards.csv': [row] } });
  const [transaction] = await anna.unmatched();
  return { id: transaction?.id ?? '', claimId, expenseId };
}

export const cardsAccess: AccessCase[] = [
  accessCase(calls.listUnmatchedTransactions, {
    others: 'own-data',
    prepare: (org) => privateTransaction(org).then(() => ({})),
  }),
  accessCase(calls.getCardTransaction, {
    others: 'refused',
    prepare: (org) => privateTransaction(org).then(({ id }) => ({ id })),
  }),
  accessCase(calls.matchTransaction, { others: 'refused', prepare: privateTransaction }),
  accessCase(calls.unmatchTransaction, {
    others: 'refused',
    async prepare(org) {
      const { id, claimId, expenseId } = await privateTransaction(org);
      await org.as('anna').call(calls.matchTransaction, { id, claimId, expenseId });
      return { id, claimId };
    },
  }),
  accessCase(calls.setTransactionLink, {
    others: 'refused',
    prepare: (org) => privateTransaction(org).then(({ id, claimId }) => ({ id, claimId, linked: false })),
  }),
];
