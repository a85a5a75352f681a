import { Linking, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import {
  check,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationAccess, LocationAnswer, LocationQuestion } from '../../services/trips';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_PURPOSE = 'Trip';

const { IOS, ANDROID } = PERMISSIONS;
const isIos = () => Platform.OS === 'ios';

const answerOf = (status: PermissionStatus): LocationAnswer =>
  status === 'granted' || status === 'denied' ? status : 'blocked';

export async function readAccess(): Promise<LocationAccess> {
  const [provider, inUse, always] = await Promise.all([
    BackgroundGeolocation.getProviderState(),
    check(isIos() ? IOS.LOCATION_WHEN_IN_USE : ANDROID.ACCESS_COARSE_LOCATION),
    check(isIos() ? IOS.LOCATION_ALWAYS : ANDROID.ACCESS_BACKGROUND_LOCATION),
  ]);
  // Before Android 10 there is no permission for the background: the ordinary one covers it.
  const granted = always === 'granted' || always === 'unavailable' ? 'always' : 'while-in-use';
  return {
    permission: ({ granted, denied: 'not-granted', blocked: 'blocked' } as const)[answerOf(inUse)],
    precise: isIos()
      ? provider.accuracyAuthorization === BackgroundGeolocation.AccuracyAuthorization.Full
      : (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted',
    turnedOn: provider.enabled,
  };
}

export async function askFor(question: LocationQuestion): Promise<LocationAnswer> {
  if (question === 'always')
    return answerOf(await request(isIos() ? IOS.LOCATION_ALWAYS : ANDROID.ACCESS_BACKGROUND_LOCATION));
  if (!isIos()) {
    // Android 12 ignores a request for fine location that does not name coarse location too.
    const answers = await requestMultiple([ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]);
    if (question === 'while-in-use') return answerOf(answers[ANDROID.ACCESS_COARSE_LOCATION]);
    // The library leaves coarse location out once it is granted, so `denied` may mean that no prompt came.
    return answers[ANDROID.ACCESS_FINE_LOCATION] === 'granted' ? 'granted' : 'blocked';
  }
  if (question === 'while-in-use') return answerOf(await request(IOS.LOCATION_WHEN_IN_USE));
  return BackgroundGeolocation.requestTemporaryFullAccuracy(PRECISE_PURPOSE).then(
    (accuracy) => (accuracy === BackgroundGeolocation.AccuracyAuthorization.Full ? 'granted' : 'denied'),
    () => 'blocked',
  );
}

/** iOS lets an app open only its own page. */
export const openSettings = (page: 'app' | 'location') =>
  page === 'location' && !isIos()
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
