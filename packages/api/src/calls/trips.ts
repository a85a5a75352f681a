import { calendarDateSchema } from '@hourwell/domain/calendar';
import { idSchema, type Page } from '@hourwell/domain/input';
import type { DimensionValue } from '@hourwell/domain/organisation';
import {
  type DrivingHabits,
  type PricedTrip,
  recordingSchema,
  type RoutePoint,
  tripEntrySchema,
} from '@hourwell/domain/trips';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

const oneTrip = z.strictObject({ id: idSchema });

export interface TripMonth {
  /** Recorded trips of any month that still lack their places and purpose. */
  drafts: PricedTrip[];
  trips: PricedTrip[];
}

/** One page of the log: the month around a date. */
export const listTrips = defineRead(
  'trips/list',
  z.strictObject({ month: calendarDateSchema }),
).returns<TripMonth>();

/** The finished trips of a period, twelve months to a page. */
export const exportTrips = defineRead(
  'trips/export',
  z.strictObject({
    from: calendarDateSchema,
    to: calendarDateSchema,
    cursor: calendarDateSchema.nullable().default(null),
  }),
).returns<Page<PricedTrip>>();

export interface TripDetail {
  trip: PricedTrip;
  dimensions: DimensionValue[];
  /** Whether the caller may edit or delete it. */
  canChange: boolean;
}

/** For the driver, and for their approver once it is in a submitted claim. */
export const getTrip = defineRead('trips/get', oneTrip).returns<TripDetail>();

/** For the driver alone. Null once the points have been deleted. */
export const getTripRoute = defineRead('trips/route', oneTrip).returns<{ points: RoutePoint[] | null }>();

export const getDrivingHabits = defineRead('trips/habits', z.strictObject({})).returns<DrivingHabits>();

/** Stores a recording, the driver's entry, or both. A trip's first recording is the one that stays. */
export const saveTrip = defineWrite(
  'trips/save',
  z.strictObject({
    id: idSchema,
    recording: recordingSchema.nullable().default(null),
    entry: tripEntrySchema.nullable().default(null),
  }),
).returns<TripDetail>();

export const deleteTrip = defineWrite('trips/delete', oneTrip).returns<null>();
