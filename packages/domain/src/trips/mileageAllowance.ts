import { moneyOfProduct } from '../money';
import type { MileageRate, TripSettings } from './settings';
import type { Allowance, PricedTrip, Trip } from './Trip';

/** What mileage is paid at in one organisation. */
export interface MileageTerms {
  mileageRates: MileageRate[];
  currency: string;
}

export const mileageTerms = (organisation: { trips: TripSettings; currency: string }): MileageTerms => ({
  mileageRates: organisation.trips.mileageRates,
  currency: organisation.currency,
});

/** The distance at the rate for that vehicle on that day, or null when there is no such rate. */
export function mileageAllowance(
  { distanceKm, vehicle, date }: Pick<Trip, 'distanceKm' | 'vehicle' | 'date'>,
  { mileageRates, currency }: MileageTerms,
): Allowance | null {
  const [rate] = mileageRates
    .filter((candidate) => candidate.vehicle === vehicle && candidate.from <= date)
    .sort((a, b) => (a.from < b.from ? 1 : -1));
  return rate ? { perKm: rate.perKm, amount: moneyOfProduct([distanceKm, rate.perKm], currency) } : null;
}

export const priceTrip = (trip: Trip, terms: MileageTerms): PricedTrip => ({
  ...trip,
  allowance: trip.lockedAllowance ?? mileageAllowance(trip, terms),
});
