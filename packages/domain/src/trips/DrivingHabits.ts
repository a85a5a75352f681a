import type { Vehicle } from './settings';
import type { Trip } from './Trip';

const MOST_REMEMBERED = 40;

/** What the form offers from the driver's own history, the most recent first. */
export interface DrivingHabits {
  places: string[];
  purposes: string[];
  cars: { vehicle: Vehicle; registration: string }[];
}

export const NO_HABITS: DrivingHabits = { places: [], purposes: [], cars: [] };

export const plainName = (text: string) => text.toLowerCase().replace(/\s+/g, '');

const distinct = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  items
    .filter((item, index) => items.findIndex((other) => keyOf(other) === keyOf(item)) === index)
    .slice(0, MOST_REMEMBERED);

export const rememberTrip = (
  habits: DrivingHabits,
  { from, to, purpose, vehicle, registration }: Trip,
): DrivingHabits => ({
  places: distinct([to, from, ...habits.places], plainName),
  purposes: distinct([purpose, ...habits.purposes], plainName),
  cars: distinct(
    [{ vehicle, registration }, ...habits.cars],
    (car) => car.vehicle + plainName(car.registration),
  ),
});
