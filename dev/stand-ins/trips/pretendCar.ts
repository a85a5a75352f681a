import type { Position } from '@hourwell/domain/trips';
import { panelSettings } from '../../browser/panel/panelSettings';
import { DEPOT, simulateDrive, simulateParking } from '../../testing/simulateDrive';
import { NEW_PHONE } from './createFakeGps';
import { type DriveFault, driveFaults, type PlayedFix } from './driveFaults';

const TICKS_PER_SECOND = 4;
/** A drive plays at 32 times its real speed. */
const FIXES_PER_TICK = 8;

export type Outing = { km: number; fault: DriveFault } | { parkedMinutes: number };

interface Car {
  at: Position;
  /** The time of the last fix that was heard. It runs ahead of the real clock while a drive plays. */
  clock: number;
  lastTripId: string | null;
  playing: { outing: Outing; from: Position; played: number } | null;
}

export const useGps = panelSettings('gps', NEW_PHONE);
export const useCar = panelSettings<Car>('car', { at: DEPOT, clock: 0, lastTripId: null, playing: null });

export const play = (outing: Outing) =>
  useCar.setState(({ at }) => ({ playing: { outing, from: at, played: 0 } }));

/** The next few fixes of what is playing, with their times counted from the last one played. */
function nextFixes({ outing, from, played }: NonNullable<Car['playing']>): PlayedFix[] {
  const all =
    'km' in outing
      ? driveFaults[outing.fault](simulateDrive({ km: outing.km, start: 1000, from }))
      : simulateParking({ ...from, t: 0 }, outing.parkedMinutes * 60);
  const reached = Math.max(0, ...all.slice(0, played).map(({ t }) => t));
  return all.slice(played, played + FIXES_PER_TICK).map((fix) => ({ ...fix, t: fix.t - reached }));
}

/** The car drives on through a pause and a restart of the app. At rest it gives a fix a second. */
export function runCar(receive: (fixes: PlayedFix[]) => void) {
  let ticks = 0;
  setInterval(() => {
    const { at, clock, lastTripId, playing } = useCar.getState();
    const { tripId } = useGps.getState();
    ticks += 1;
    if (!playing && (!tripId || ticks % TICKS_PER_SECOND !== 0)) return;

    const since = Math.max(Date.now() - 1000, tripId === lastTripId ? clock : 0);
    const next = playing ? nextFixes(playing) : [{ ...at, t: 1000, accuracy: 5, speed: 0 }];
    const fixes = next.map((fix) => ({ ...fix, t: since + fix.t }));
    const last = fixes.at(-1);
    if (!last) return useCar.setState({ playing: null });
    receive(fixes);
    useCar.setState({
      at: { lat: last.lat, lng: last.lng },
      playing: playing && { ...playing, played: playing.played + fixes.length },
      ...(tripId && { lastTripId: tripId, clock: Math.max(since, ...fixes.map(({ t }) => t)) }),
    });
  }, 1000 / TICKS_PER_SECOND);
}
