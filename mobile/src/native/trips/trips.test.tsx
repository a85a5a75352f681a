import { fireEvent, render } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import BlobUtil from 'react-native-blob-util';
import { check, request, requestMultiple } from 'react-native-permissions';
import Share from 'react-native-share';
import { nativeTripServices } from '.';

jest.mock('react-native-background-geolocation', () => {
  const methods =
    'ready setConfig start stop changePace getLocations destroyLocations getProviderState getCurrentPosition requestTemporaryFullAccuracy onLocation';
  const library = {
    ...jest.requireActual('@transistorsoft/background-geolocation-types'),
    ...Object.fromEntries(methods.split(' ').map((name) => [name, jest.fn()])),
  };
  return { __esModule: true, default: library };
});
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('react-native-share', () => ({
  // The person backs out.
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('Not shared');
    return { success: false, dismissedAction: true };
  }),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const tracking = {
  tripId: 'trip',
  always: false,
  notice: { title: 'Recording', text: 'Open', channelName: 'Trips' },
};
const stored = {
  timestamp: '2026-03-02T08:00:00.000Z',
  coords: { latitude: 59, longitude: 17, accuracy: 5, speed: -1 },
  extras: { tripId: 'trip' },
};

function phone(os, statuses = {}, provider = {}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  check.mockImplementation(async (name) => statuses[name.split('.').at(-1)] ?? 'denied');
  BackgroundGeolocation.ready.mockResolvedValue({});
  BackgroundGeolocation.setConfig.mockResolvedValue({ enabled: false, isMoving: false });
  BackgroundGeolocation.getProviderState.mockResolvedValue({
    enabled: true,
    accuracyAuthorization: 0,
    ...provider,
  });
  return nativeTripServices({ googleMapsApiKey: '' });
}

test('the library is made ready once for each launch, keeping the settings of a drive under way', async () => {
  const { location } = phone('ios');
  await Promise.all([location.wake(), location.access(), location.stop()]);
  expect(BackgroundGeolocation.ready.mock.calls).toEqual([[expect.objectContaining({ reset: false })]]);
  await location.wake();
  expect(BackgroundGeolocation.ready).toHaveBeenCalledTimes(2);
});

test('tracking starts in motion, outlasts the app, never sleeps and uploads nothing', async () => {
  await phone('android').location.start(tracking);
  const { setConfig, start, changePace } = BackgroundGeolocation;
  const [config] = setConfig.mock.lastCall;
  expect(config).toMatchObject({
    geolocation: {
      distanceFilter: 0,
      locationUpdateInterval: 1000,
      pausesLocationUpdatesAutomatically: false,
      locationAuthorizationRequest: 'WhenInUse',
      filter: { policy: 0 },
    },
    activity: { disableStopDetection: true },
    app: { stopOnTerminate: false, startOnBoot: true, notification: tracking.notice },
    persistence: { maxDaysToPersist: 365, extras: { tripId: 'trip' } },
  });
  expect(config.http).toBeUndefined();
  expect(changePace).toHaveBeenCalledWith(true);
  expect(changePace.mock.invocationCallOrder[0]).toBeGreaterThan(start.mock.invocationCallOrder[0]);
});

test('tracking that woke up stationary after a reboot is set in motion', async () => {
  const { location } = phone('android');
  BackgroundGeolocation.setConfig.mockResolvedValue({ enabled: true, isMoving: false });
  await location.start(tracking);
  expect(BackgroundGeolocation.start).not.toHaveBeenCalled();
  expect(BackgroundGeolocation.changePace).toHaveBeenCalledWith(true);
});

test('samples are ignored, an unknown speed is null, and a faked fix is marked', () => {
  const listener = jest.fn();
  phone('ios').location.onFix(listener);
  const [emit] = BackgroundGeolocation.onLocation.mock.lastCall;
  emit({ ...stored, sample: true });
  emit({ ...stored, mock: true });
  expect(listener.mock.calls).toEqual([
    [{ lat: 59, lng: 17, t: Date.UTC(2026, 2, 2, 8), accuracy: 5, speed: null, tripId: 'trip', faked: true }],
  ]);
});

test('a long drive is read from the store a page at a time', async () => {
  const { location } = phone('ios');
  BackgroundGeolocation.getLocations.mockImplementation(async ({ offset, limit }) =>
    Array(4500)
      .fill(stored)
      .slice(offset, offset + limit),
  );
  expect(await location.storedFixes()).toHaveLength(4500);
  expect(BackgroundGeolocation.getLocations).toHaveBeenCalledTimes(3);
});

test.each([
  ['ios', {}, {}, { permission: 'not-granted' }],
  // Screen Time or device management forbids location.
  [
    'ios',
    { LOCATION_WHEN_IN_USE: 'unavailable', LOCATION_ALWAYS: 'unavailable' },
    {},
    { permission: 'blocked' },
  ],
  [
    'ios',
    { LOCATION_WHEN_IN_USE: 'granted', LOCATION_ALWAYS: 'blocked' },
    {},
    { permission: 'while-in-use' },
  ],
  [
    'ios',
    { LOCATION_WHEN_IN_USE: 'blocked' },
    { enabled: false },
    { permission: 'blocked', turnedOn: false },
  ],
  [
    'ios',
    { LOCATION_WHEN_IN_USE: 'granted' },
    { accuracyAuthorization: 1 },
    { permission: 'while-in-use', precise: false },
  ],
  [
    'ios',
    { LOCATION_WHEN_IN_USE: 'granted', LOCATION_ALWAYS: 'granted' },
    {},
    { permission: 'always', precise: true },
  ],
  ['android', { ACCESS_COARSE_LOCATION: 'granted' }, {}, { permission: 'while-in-use', precise: false }],
  [
    'android',
    { ACCESS_COARSE_LOCATION: 'granted', ACCESS_BACKGROUND_LOCATION: 'unavailable' },
    {},
    { permission: 'always' },
  ],
])('on %s, %j with %j is %j', async (os, statuses, provider, access) => {
  expect(await phone(os, statuses, provider).location.access()).toMatchObject(access);
});

test('Android is asked for fine and coarse location together, and a refusal of fine leads on to Settings', async () => {
  const { location } = phone('android');
  requestMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });
  expect([await location.ask('while-in-use'), await location.ask('precise')]).toEqual(['granted', 'blocked']);
  expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  await location.openSettings('location');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('iOS is asked for precise location under the purpose in Info.plist', async () => {
  const { location } = phone('ios');
  BackgroundGeolocation.requestTemporaryFullAccuracy.mockResolvedValue(0);
  expect(await location.ask('precise')).toBe('granted');
  expect(BackgroundGeolocation.requestTemporaryFullAccuracy).toHaveBeenCalledWith('Trip');
});

test('a single position never prompts, is not stored, and is never an old one', async () => {
  expect(await phone('ios').location.position()).toBeNull();
  expect(request).not.toHaveBeenCalled();
  expect(BackgroundGeolocation.getCurrentPosition).not.toHaveBeenCalled();

  const { location } = phone('ios', { LOCATION_WHEN_IN_USE: 'granted' });
  BackgroundGeolocation.getCurrentPosition
    .mockResolvedValueOnce({ ...stored, timestamp: new Date().toISOString() })
    .mockResolvedValueOnce({ ...stored, timestamp: new Date(Date.now() - 3600_000).toISOString() });
  expect([await location.position(), await location.position()]).toEqual([{ lat: 59, lng: 17 }, null]);
  expect(BackgroundGeolocation.getCurrentPosition).toHaveBeenCalledWith(
    expect.objectContaining({ persist: false }),
  );
});

test('Android has no map without a key, and a map draws a gap as a dashed line', () => {
  expect(phone('android').RouteMap).toBeNull();
  const { RouteMap } = phone('ios');
  const [start, end] = [
    { lat: 59, lng: 17 },
    { lat: 60, lng: 18 },
  ];
  const map = render(
    <RouteMap
      stretches={[{ kind: 'gap', points: [start, end] }]}
      start={start}
      end={end}
      area={{ ...start, latSpan: 2, lngSpan: 2 }}
    />,
  );
  expect(map.toJSON().children[0].props).toMatchObject({
    coordinates: [
      { latitude: 59, longitude: 17 },
      { latitude: 60, longitude: 18 },
    ],
    lineDashPattern: [4, 10],
  });
});

test('a map is fitted to the route again once it is ready, and follows it from then on', () => {
  const { RouteMap } = phone('ios');
  const start = { lat: 59, lng: 17 };
  const across = (span) => (
    <RouteMap
      fixed
      stretches={[]}
      start={start}
      end={start}
      area={{ ...start, latSpan: span, lngSpan: span }}
    />
  );
  const region = (span) => ({ latitude: 59, longitude: 17, latitudeDelta: span, longitudeDelta: span });
  const map = render(across(1));
  expect(map.root.props).toMatchObject({ initialRegion: region(1), region: undefined });
  fireEvent(map.root, 'mapReady');
  expect(map.root.props.region).toEqual(region(1));
  map.rerender(across(2));
  expect(map.root.props.region).toEqual(region(2));
});

test('a file is shared from the cache with its byte order mark, and backing out is no failure', async () => {
  await phone('android').shareFile({ name: 'log.csv', type: 'text/csv', text: '\ufeffå' });
  const [path, data, encoding] = BlobUtil.fs.writeFile.mock.lastCall;
  expect([path, encoding]).toEqual(['/cache/shared/log.csv', 'base64']);
  expect(Buffer.from(data, encoding).toString('hex')).toBe('efbbbfc3a5');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/shared/log.csv', type: 'text/csv', title: 'log.csv' }),
  );
});
