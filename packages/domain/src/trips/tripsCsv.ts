import { type Instant, timeAt } from '../calendar';
import { csvText } from '../csv';
import { decimalText } from '../money';
import type { Vehicle } from './settings';
import type { PricedTrip } from './Trip';
import { byTimeDriven } from './tripTotals';

export interface CsvStyle {
  zone: string;
  decimalComma: boolean;
  heading(column: TripColumn): string;
  vehicle(vehicle: Vehicle): string;
}

const COLUMNS = [
  'date',
  'start',
  'end',
  'vehicle',
  'registration',
  'odometerStart',
  'odometerEnd',
  'from',
  'to',
  'purpose',
  'distance',
  'measured',
  'correctionReason',
  'allowance',
  'currency',
] as const;

export type TripColumn = (typeof COLUMNS)[number];

function rowOf(trip: PricedTrip, style: CsvStyle): string[] {
  const time = (at: Instant | null) => (at === null ? '' : timeAt(at, style.zone));
  const number = (value?: number | string | null) =>
    String(value ?? '').replace('.', style.decimalComma ? ',' : '.');
  const cells: Record<TripColumn, string> = {
    ...trip,
    start: time(trip.start),
    end: time(trip.end),
    vehicle: style.vehicle(trip.vehicle),
    odometerStart: number(trip.odometerStart),
    odometerEnd: number(trip.odometerEnd),
    distance: number(trip.distanceKm),
    measured: number(trip.measured?.distanceKm),
    correctionReason: trip.correctionReason ?? '',
    allowance: number(trip.allowance && decimalText(trip.allowance.amount)),
    currency: trip.allowance?.amount.currency ?? '',
  };
  return COLUMNS.map((column) => cells[column]);
}

/** The log as a tax audit asks for it, oldest trip first. */
export function tripsCsv(trips: readonly PricedTrip[], style: CsvStyle): string {
  const data = trips
    .filter((trip) => trip.status === 'logged')
    .sort(byTimeDriven)
    .map((trip) => rowOf(trip, style));
  return csvText([COLUMNS.map(style.heading), ...data], style.decimalComma ? ';' : ',');
}
