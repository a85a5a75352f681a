import BackgroundGeolocation, { type Config } from 'react-native-background-geolocation';
import type { Tracking } from '../../services/trips';

const { ActivityType, DesiredAccuracy, LocationFilterPolicy, LogLevel, PersistMode } = BackgroundGeolocation;

/** Every fix, once a second, unfiltered, into the library's own store. With no `http.url` it sends nothing. */
export const trackingConfig = (tracking?: Tracking): Config => ({
  geolocation: {
    desiredAccuracy: DesiredAccuracy.High,
    // Automotive navigation would move fixes onto the nearest road, also in a car park.
    activityType: ActivityType.OtherNavigation,
    distanceFilter: 0,
    disableElasticity: true,
    locationUpdateInterval: 1000,
    fastestLocationUpdateInterval: 1000,
    // A parked phone repeats its fix, and that is how a standstill is told from lost signal.
    allowIdenticalLocations: true,
    pausesLocationUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // The library prompts for whatever is named here and not yet granted.
    locationAuthorizationRequest: tracking?.always ? 'Always' : 'WhenInUse',
    disableLocationAuthorizationAlert: true,
    filter: { policy: LocationFilterPolicy.PassThrough, trackingAccuracyThreshold: 0 },
  },
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  app: {
    stopOnTerminate: false,
    startOnBoot: true,
    notification: { ...tracking?.notice, smallIcon: 'drawable/ic_notification' },
  },
  persistence: {
    persistMode: PersistMode.Location,
    maxDaysToPersist: 365,
    maxRecordsToPersist: -1,
    locationsOrderDirection: 'ASC',
    disableProviderChangeRecord: true,
    extras: tracking ? { tripId: tracking.tripId } : {},
  },
  logger: { debug: false, logLevel: LogLevel.Off },
});
