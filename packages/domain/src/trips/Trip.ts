import type { CalendarDate, Instant } from '../calendar';
import type { Money } from '../money';
import type { Dimensions } from '../organisation';
import type { Vehicle } from './settings';

export interface Allowance {
  perKm: number;
  amount: Money;
}

/** What a recording showed. It stays with the trip after a correction, and after the points are deleted. */
export interface Measurement {
  distanceKm: number;
  /** Stretches without signal, each counted as a straight line. */
  gaps: number;
  /** The phone marked some of the locations as faked. */
  faked: boolean;
}

/** An entry in the driver's log. Its points are stored apart, for the driver's eyes only. */
export interface Trip {
  id: string;
  userId: string;
  /** A recorded trip is a draft until its places and purpose are filled in. */
  status: 'draft' | 'logged';
  /** The day on which it began, in the organisation's zone. */
  date: CalendarDate;
  /** Null when a trip was entered by hand without times. */
  start: Instant | null;
  end: Instant | null;
  /** What is paid for, to two decimals. */
  distanceKm: number;
  /** Null for a trip entered by hand. */
  measured: Measurement | null;
  /** Why the driver changed the measured distance. */
  correctionReason: string | null;
  from: string;
  to: string;
  purpose: string;
  vehicle: Vehicle;
  registration: string;
  odometerStart: number | null;
  odometerEnd: number | null;
  dimensions: Dimensions;
  claimId: string | null;
  /** Set when its claim is submitted. From then on the trip cannot change. */
  lockedAllowance: Allowance | null;
}

/** A trip with what it pays; null when the organisation has no rate for that vehicle and day. */
export interface PricedTrip extends Trip {
  allowance: Allowance | null;
}

export const isLocked = (trip: Trip) => trip.lockedAllowance !== null;

/** What an approver should know about how the distance came about. */
export type TripMark = 'manual' | 'corrected' | 'faked' | 'gaps';

export function tripMarks({ measured, correctionReason }: Pick<Trip, 'measured' | 'correctionReason'>) {
  const marks: TripMark[] = [];
  if (!measured) marks.push('manual');
  if (correctionReason !== null) marks.push('corrected');
  if (measured?.faked) marks.push('faked');
  if (measured?.gaps) marks.push('gaps');
  return marks;
}
