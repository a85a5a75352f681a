import {
  deleteTrip,
  exportTrips,
  getDrivingHabits,
  getTrip,
  getTripRoute,
  listTrips,
  saveTrip,
} from '@hourwell/api/trips';
import { route, type ServerFeature } from '../../server';
import { readForExport, readMonth, readRoute, readTrip } from './readTrips';
import { deleteOldRoutes } from './routeRetention';
import { findHabits } from './tripRepository';
import { eraseTrip, storeTrip } from './writeTrips';

const LARGEST_RECORDING_BYTES = 2 * 1024 * 1024;

export const tripsFeature: ServerFeature = {
  routes: [
    route(listTrips, readMonth),
    route(exportTrips, readForExport),
    route(getTrip, readTrip),
    route(getTripRoute, readRoute),
    route(getDrivingHabits, ({ db, caller }) => findHabits(db, caller.id)),
    route(saveTrip, storeTrip, { maxBytes: LARGEST_RECORDING_BYTES }),
    route(deleteTrip, eraseTrip),
  ],
  scheduled: deleteOldRoutes,
};
