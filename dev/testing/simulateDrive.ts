import { type Instant, instant } from '@hourwell/domain/calendar';
import { type Fix, packFixes, type Position, type Recording } from '@hourwell/domain/trips';

const METRES_PER_DEGREE = 111_195;
export const DEPOT: Position = { lat: 59.8586, lng: 17.6389 };

export interface DrivePlan {
  km: number;
  start: number;
  from?: Position;
  /** Another seed takes other roads. */
  seed?: number;
}

export const moved = <Place extends Position>(place: Place, east: number, north: number): Place => ({
  ...place,
  lat: place.lat + north / METRES_PER_DEGREE,
  lng: place.lng + east / METRES_PER_DEGREE / Math.cos((place.lat * Math.PI) / 180),
});

/** Numbers between -1 and 1. */
function chance(seed: number) {
  let state = 7919 * (seed + 1);
  return () => (2 * (state = (state * 48_271) % 2_147_483_647)) / 2_147_483_647 - 1;
}

/** A receiver's error, which wanders by about so many metres. */
function wandering(metres: number, random: () => number) {
  let [east, north] = [0, 0];
  return (place: Position) => {
    east = 0.98 * east + 0.35 * metres * random();
    north = 0.98 * north + 0.35 * metres * random();
    return moved({ lat: place.lat, lng: place.lng }, east, north);
  };
}

/** A fix a second along bending roads with junctions, exactly `km` long, from rest to rest. */
export function simulateDrive({ km, start, from = DEPOT, seed = 1 }: DrivePlan): Fix[] {
  const random = chance(seed);
  const seen = wandering(2, random);
  const bearing = Math.PI * random();
  const fixes: Fix[] = [];
  let [place, heading, speed, left] = [from, bearing, 0, km * 1000];
  const report = () => fixes.push({ ...seen(place), t: start + fixes.length * 1000, accuracy: 5, speed });

  report();
  while (left > 0) {
    const road = Math.min(left, Math.min(4000, 120 * km) * (1.2 + random()));
    const limit = road > 1500 ? 25 : 13;
    const bend = (0.8 * random()) / road;
    let course = bearing + 1.5 * random();
    for (let ahead = road; ahead > 0; ahead -= speed) {
      speed = Math.min(ahead, limit, speed + 1.5, Math.sqrt(3 * ahead + (road < left ? 25 : 0)));
      course += bend * speed;
      heading += Math.max(-0.35, Math.min(0.35, course - heading));
      place = moved(place, speed * Math.sin(heading), speed * Math.cos(heading));
      report();
    }
    left -= road;
  }
  speed = 0;
  report();
  return fixes;
}

/** A phone that lies still from the second after `at`, with poor reception. */
export function simulateParking(at: Position & { t: number }, seconds: number): Fix[] {
  const seen = wandering(10, chance(seconds));
  return Array.from({ length: seconds }, (_, second) => ({
    ...seen(at),
    t: at.t + (second + 1) * 1000,
    accuracy: 20,
    speed: 0,
  }));
}

/** The fixes as one unpaused recording. */
export function recordingOf(fixes: Fix[]): Recording {
  const timeOf = (fix?: Fix): Instant => instant(fix?.t ?? 0);
  return {
    segments: [{ start: timeOf(fixes[0]), end: timeOf(fixes.at(-1)) }],
    fixes: packFixes(fixes),
    faked: false,
  };
}
