export interface Position {
  lat: number;
  lng: number;
}

export interface Point extends Position {
  /** Milliseconds since 1970. */
  t: number;
}

/** A kept point, with how it is reached from the one before. A break, such as a pause, has no line and no distance. */
export interface RoutePoint extends Point {
  after: 'drive' | 'gap' | 'break';
}

/** One location as the phone reported it. */
export interface Fix extends Point {
  /** Metres. */
  accuracy: number;
  /** Metres a second. Unknown is null, though Android may report it as 0. */
  speed: number | null;
}

export const WORST_ACCURACY_M = 50;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** The haversine distance. */
export function metresBetween(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const share = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(share)));
}

export const secondsBetween = (a: Point, b: Point) => (b.t - a.t) / 1000;

export const isOnEarth = ({ lat, lng }: Position) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
