import { addDays, type CalendarDate, dateAt, instantOf } from '../calendar';
import { commonRefusal } from '../refusal';
import { roundKm } from './distance/TripMeter';
import type { Recording } from './Recording';
import type { Measurement, Trip } from './Trip';
import { LONGEST_TRIP_KM, type TripEntry } from './TripEntry';
import { tripRefusal } from './tripRefusal';

type Owner = Pick<Trip, 'id' | 'userId'>;
type Times = Pick<Trip, 'date' | 'start' | 'end'>;

/** Odometers show whole kilometres, so two readings can be this far from the true distance. */
const ODOMETER_SLACK_KM = 1;

const blankTrip = ({ id, userId }: Owner, times: Times): Trip => ({
  id,
  userId,
  status: 'draft',
  ...times,
  distanceKm: 0,
  measured: null,
  correctionReason: null,
  from: '',
  to: '',
  purpose: '',
  vehicle: 'private_car',
  registration: '',
  odometerStart: null,
  odometerEnd: null,
  dimensions: {},
  claimId: null,
  lockedAllowance: null,
});

/** A stopped drive is a draft, whatever it measured. */
export function draftTrip(
  owner: Owner,
  segments: Recording['segments'],
  measured: Measurement,
  zone: string,
): Trip {
  const [start, end] = [segments[0]?.start, segments.at(-1)?.end];
  if (start === undefined || end === undefined) throw commonRefusal('invalid-input', { field: 'segments' });
  return {
    ...blankTrip(owner, { date: dateAt(start, zone), start, end }),
    measured,
    distanceKm: measured.distanceKm,
  };
}

export const odometerDistance = (first: number | null, last: number | null) =>
  first === null || last === null ? null : roundKm(last - first);

type StatedDistance = Pick<TripEntry, 'distanceKm' | 'odometerStart' | 'odometerEnd' | 'correctionReason'>;

/** What is paid for: the measured distance unless corrected with a reason; by hand, the typed one or the odometer's. */
export function paidDistance(
  entry: StatedDistance,
  measured: Measurement | null,
): Pick<Trip, 'distanceKm' | 'correctionReason'> {
  const byOdometer = odometerDistance(entry.odometerStart, entry.odometerEnd);
  if (byOdometer !== null && byOdometer < 0) throw tripRefusal('odometer-backwards');
  const distanceKm = roundKm(entry.distanceKm ?? measured?.distanceKm ?? byOdometer ?? 0);
  if (distanceKm > LONGEST_TRIP_KM) throw tripRefusal('too-far', { limit: LONGEST_TRIP_KM });
  if (distanceKm === 0) throw tripRefusal('distance-needed');
  if (!measured && byOdometer !== null && Math.abs(distanceKm - byOdometer) > ODOMETER_SLACK_KM)
    throw tripRefusal('odometer-disagrees', { km: byOdometer });
  const corrected = measured !== null && distanceKm !== measured.distanceKm;
  if (corrected && !entry.correctionReason) throw tripRefusal('reason-needed');
  return { distanceKm, correctionReason: corrected ? entry.correctionReason : null };
}

/** An end before the start is on the next day. */
function timesOf({ date, start, end }: NonNullable<TripEntry['when']>, zone: string): Times {
  const overnight = start !== null && end !== null && end < start;
  return {
    date,
    start: start && instantOf(date, start, zone),
    end: end && instantOf(overnight ? addDays(date, 1) : date, end, zone),
  };
}

/** The trip with the driver's entry. Where there is none `before`, it is a new one entered by hand. */
export function logTrip(
  owner: Owner,
  before: Trip | null,
  { when, ...entry }: TripEntry,
  { zone, today }: { zone: string; today: CalendarDate },
): Trip {
  const times = when && !before?.measured ? timesOf(when, zone) : null;
  if (times && times.date > today) throw tripRefusal('in-future');
  const trip = before ?? (times && blankTrip(owner, times));
  if (!trip) throw commonRefusal('not-found');
  return {
    ...trip,
    ...times,
    ...entry,
    ...paidDistance(entry, trip.measured),
    registration: entry.registration.toUpperCase(),
    status: 'logged',
  };
}
