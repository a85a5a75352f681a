import { type Money, sumMoney } from '../money';
import { roundKm } from './distance/TripMeter';
import type { PricedTrip, Trip } from './Trip';

export interface TripTotals {
  count: number;
  distanceKm: number;
  allowance: Money;
  /** Trips that the allowance leaves out, since the organisation has no rate for them. */
  withoutRate: number;
}

/** Drafts are left out: their vehicle and distance are not settled. */
export function tripTotals(all: readonly PricedTrip[], currency: string): TripTotals {
  const trips = all.filter((trip) => trip.status === 'logged');
  const amounts = trips.flatMap((trip) => trip.allowance?.amount ?? []);
  return {
    count: trips.length,
    distanceKm: roundKm(trips.reduce((sum, trip) => sum + trip.distanceKm, 0)),
    allowance: sumMoney(amounts, currency),
    withoutRate: trips.length - amounts.length,
  };
}

/** The order in which trips were driven, as far as the log knows it. */
export const byTimeDriven = (a: Trip, b: Trip) =>
  Date.parse(a.date) - Date.parse(b.date) ||
  (a.start ?? 0) - (b.start ?? 0) ||
  (a.odometerStart ?? 0) - (b.odometerStart ?? 0);
