import {
  deleteTrip,
  exportTrips,
  getDrivingHabits,
  getTrip,
  getTripRoute,
  listTrips,
  saveTrip,
} from '@hourwell/api/trips';
import { addDays, MS_PER_HOUR } from '@hourwell/domain/calendar';
import { recordingOf, simulateDrive } from '../../testing/simulateDrive';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

const id = 'annas-trip';
const entry = { from: 'Office', to: PRIVATE, purpose: 'Service', vehicle: 'private_car' } as const;

const recordTrip = async (org: TestOrganisation) =>
  (
    await org.as('anna').call(saveTrip, {
      id,
      entry,
      recording: recordingOf(simulateDrive({ km: 20, start: org.now() - MS_PER_HOUR })),
    })
  ).trip;

const prepare = async (org: TestOrganisation) => ({ id: (await recordTrip(org)).id });

export const tripsAccess: AccessCase[] = [
  accessCase(listTrips, {
    others: 'own-data',
    prepare: async (org) => ({ month: (await recordTrip(org)).date }),
  }),
  accessCase(exportTrips, {
    others: 'own-data',
    prepare: async (org) => ({ from: addDays((await recordTrip(org)).date, -30), to: org.today() }),
  }),
  accessCase(getDrivingHabits, { others: 'own-data', prepare: (org) => recordTrip(org).then(() => ({})) }),
  accessCase(getTrip, { others: 'refused', prepare }),
  accessCase(getTripRoute, { others: 'refused', prepare }),
  accessCase(saveTrip, {
    others: 'refused',
    prepare: async (org) => ({ ...(await prepare(org)), entry: { ...entry, purpose: 'Repair' } }),
  }),
  accessCase(deleteTrip, { others: 'refused', prepare }),
];
