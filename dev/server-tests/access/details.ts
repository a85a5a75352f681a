import { getMyDetails } from '@hourwell/api/details';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

export const detailsAccess: AccessCase[] = [
  accessCase(getMyDetails, {
    others: 'own-data',
    prepare: (org) => org.import({ people: { anna: { email: `${PRIVATE}@example.com` } } }).then(() => ({})),
  }),
];
