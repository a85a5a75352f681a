import type { ServerServices } from '@hourwell/backend/services/ServerServices';
import { buildOrganisation } from '../testing/buildOrganisation';

const person = (employeeNumber: string, name: string) => ({
  employeeNumber,
  name,
  email: `${name.split(' ')[0]?.toLowerCase()}@harbour.example`,
});

/** A second organisation, newly set up. Its employee numbers are Nordvik's, and yet they share nothing. */
export const buildHarbour = (services: ServerServices, providersUrl: string) =>
  buildOrganisation(services, providersUrl, {
    id: 'harbour',
    settings: {
      name: 'Harbour & Finch Ltd',
      zone: 'Europe/London',
      currency: 'GBP',
      periods: { every: 'week' },
    },
    people: {
      anna: person('1001', 'Amelia Clarke'),
      bo: person('1002', 'Ben Whitfield'),
      cia: person('1003', 'Chloe Patel'),
      rolf: person('1004', 'Rhys Morgan'),
      maria: person('1005', 'Margaret Finch'),
      olof: person('1006', 'Oliver Grant'),
    },
  });
