import { AppState } from 'react-native';
import BackgroundGeolocation, { type Location } from 'react-native-background-geolocation';
import type { LocationService, TripFix } from '../../services/trips';
import { askFor, openSettings, readAccess } from './locationPermission';
import { trackingConfig } from './trackingConfig';

/** Reading a long drive in one call can exhaust the phone's memory. */
const FIXES_PER_PAGE = 2000;
const FRESH_MS = 60_000;

const timeOf = ({ timestamp }: Location) => new Date(timestamp).getTime();

/** Samples are the library's tries on the way to a fix. */
function fixesOf(location: Location): TripFix[] {
  const { latitude, longitude, accuracy, speed = -1 } = location.coords;
  if (location.sample || accuracy < 0) return [];
  return [
    {
      lat: latitude,
      lng: longitude,
      t: timeOf(location),
      accuracy,
      speed: speed < 0 ? null : speed,
      tripId: location.extras?.tripId ?? '',
      faked: location.mock ?? false,
    },
  ];
}

async function storedFixes() {
  const fixes: TripFix[] = [];
  for (let offset = 0; ; offset += FIXES_PER_PAGE) {
    const page = (await BackgroundGeolocation.getLocations({ offset, limit: FIXES_PER_PAGE })) as Location[];
    fixes.push(...page.flatMap(fixesOf));
    if (page.length < FIXES_PER_PAGE) return fixes;
  }
}

async function position() {
  const { permission, turnedOn } = await readAccess();
  // Without the permission, the library would prompt for it.
  if (!turnedOn || permission === 'not-granted' || permission === 'blocked') return null;
  if (permission === 'while-in-use')
    await BackgroundGeolocation.setConfig({ geolocation: { locationAuthorizationRequest: 'WhenInUse' } });
  const found = await BackgroundGeolocation.getCurrentPosition({
    persist: false,
    samples: 1,
    timeout: 10,
    maximumAge: FRESH_MS,
    desiredAccuracy: 100,
  }).catch(() => null);
  // At its timeout the library answers with the last place it knew, however old.
  return found && Date.now() - timeOf(found) <= FRESH_MS
    ? { lat: found.coords.latitude, lng: found.coords.longitude }
    : null;
}

export function createLocationService(): LocationService {
  let woken: Promise<unknown> | undefined;
  // A reset would take the trip's id off the fixes of a drive that is under way. `start` sets everything anew.
  const wake = () => (woken = BackgroundGeolocation.ready({ ...trackingConfig(), reset: false }));
  const awake = () => woken ?? wake();

  return {
    // Android can destroy the app's screen and keep this code running. The library must then be made ready again.
    wake: async () => void (await wake()),
    openSettings,
    access: () => awake().then(readAccess),
    ask: (question) => awake().then(() => askFor(question)),
    storedFixes: () => awake().then(storedFixes),
    position: () => awake().then(position),
    async start(tracking) {
      await awake();
      const { enabled, isMoving } = await BackgroundGeolocation.setConfig(trackingConfig(tracking));
      if (!enabled) await BackgroundGeolocation.start();
      // It starts as stationary, and would sleep through the first 200 metres.
      if (!enabled || !isMoving) await BackgroundGeolocation.changePace(true);
    },
    async stop() {
      await awake();
      await BackgroundGeolocation.stop();
    },
    async clearStoredFixes() {
      await awake();
      await BackgroundGeolocation.destroyLocations();
    },
    onFix(listener) {
      const subscription = BackgroundGeolocation.onLocation(
        (location) => fixesOf(location).forEach((fix) => listener(fix)),
        // A failed try shows as lost signal, since no fix comes.
        () => undefined,
      );
      return () => subscription.remove();
    },
    onAccessChange(listener) {
      // The library tells of changes only while it tracks. Others are made in Settings, away from the app.
      const subscriptions = [
        BackgroundGeolocation.onProviderChange(() => listener()),
        AppState.addEventListener('change', (state) => state === 'active' && listener()),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
