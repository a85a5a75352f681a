import { exchangeToken, findOrganisation, getProfile } from '@hourwell/api/sign-in';
import { visitSignInPage } from '../../testing/visitSignInPage';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

export const signInAccess: AccessCase[] = [
  accessCase(findOrganisation, { others: 'shared', prepare: (org) => ({ company: org.id }) }),
  accessCase(exchangeToken, {
    others: 'shared',
    prepare: (org) => visitSignInPage(org.id, org.emailOf('bo')),
  }),
  accessCase(getProfile, {
    others: 'own-data',
    prepare: (org) => org.import({ people: { anna: { name: PRIVATE } } }).then(() => ({})),
  }),
];
