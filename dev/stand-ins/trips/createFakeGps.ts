import type { KeyValueStore } from '@hourwell/mobile/src/services/core';
import type { LocationAccess, LocationService, TripFix } from '@hourwell/mobile/src/services/trips';
import type { StoreApi } from 'zustand/vanilla';
import { DEPOT } from '../../testing/simulateDrive';
import type { PlayedFix } from './driveFaults';

const PERMISSIONS = {
  'will-allow': 'not-granted',
  'will-deny': 'not-granted',
  blocked: 'blocked',
  approximate: 'while-in-use',
  'while-in-use': 'while-in-use',
  always: 'always',
} satisfies Record<string, LocationAccess['permission']>;

export interface GpsSettings {
  permission: keyof typeof PERMISSIONS;
  turnedOn: boolean;
  /** The trip that is being tracked. */
  tripId: string | null;
}

export const NEW_PHONE: GpsSettings = { permission: 'will-allow', turnedOn: true, tripId: null };

/** A location service with a store of its own, like the real one's. It hears what `receive` is given. */
export function createFakeGps(settings: StoreApi<GpsSettings>, disk: KeyValueStore) {
  const listeners = new Set<(fix: TripFix) => void>();
  const isSeen = ({ permission, turnedOn }: GpsSettings) =>
    turnedOn && (permission === 'always' || permission === 'while-in-use');
  let writes = Promise.resolve();

  const location: LocationService = {
    wake: async () => undefined,
    async access() {
      const { permission, turnedOn } = settings.getState();
      return { permission: PERMISSIONS[permission], precise: permission !== 'approximate', turnedOn };
    },
    onAccessChange: (listener) =>
      settings.subscribe((now, before) => {
        if (now.permission !== before.permission || now.turnedOn !== before.turnedOn) listener();
      }),
    async ask(question) {
      const { permission } = settings.getState();
      if (permission === 'blocked') return 'blocked';
      if (permission === 'will-deny') return 'denied';
      settings.setState({ permission: question === 'always' ? 'always' : 'while-in-use' });
      return 'granted';
    },
    openSettings: async (page) =>
      settings.setState(page === 'app' ? { permission: 'always' } : { turnedOn: true }),
    start: async ({ tripId }) => settings.setState({ tripId }),
    stop: async () => settings.setState({ tripId: null }),
    onFix(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async storedFixes() {
      await writes;
      const batches = Object.values(await disk.getMany(await disk.getAllKeys()));
      return batches.flatMap((batch): TripFix[] => JSON.parse(batch ?? '[]'));
    },
    async clearStoredFixes() {
      await Promise.all((await disk.getAllKeys()).map((key) => disk.removeItem(key)));
    },
    position: async () => (isSeen(settings.getState()) ? DEPOT : null),
  };

  function receive(played: PlayedFix[]) {
    const { tripId } = settings.getState();
    if (!tripId || !isSeen(settings.getState())) return;
    const fixes = played.map((fix) => ({ faked: false, ...fix, tripId }));
    writes = writes.then(() => disk.setItem(`${fixes[0]?.t}+${fixes.length}`, JSON.stringify(fixes)));
    for (const fix of fixes) listeners.forEach((listener) => listener(fix));
  }

  return { location, receive };
}
