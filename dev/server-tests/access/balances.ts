import { getBalances, getBalancesOn, getStatement } from '@hourwell/api/balances';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

const withCorrection = (org: TestOrganisation) =>
  org.import({
    files: {
      'adjustments.csv': [
        {
          person: 'anna',
          date: org.today(),
          balance: 'flex',
          kind: 'correction',
          amount: 2,
          reason: PRIVATE,
        },
      ],
    },
  });

export const balancesAccess: AccessCase[] = [
  accessCase(getBalances, { others: 'own-data', prepare: () => ({}) }),
  accessCase(getStatement, {
    others: 'own-data',
    async prepare(org) {
      await withCorrection(org);
      return { balance: 'flex' as const };
    },
  }),
  accessCase(getBalancesOn, { others: 'own-data', prepare: (org) => ({ date: org.today() }) }),
];
