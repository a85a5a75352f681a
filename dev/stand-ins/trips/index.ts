import type { TripServices } from '@hourwell/mobile/src/services/trips';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFakeGps } from './createFakeGps';
import { runCar, useGps } from './pretendCar';

export { TripPanel } from './TripPanel';

const download: TripServices['shareFile'] = async ({ name, type, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};

export function tripStandIns(): TripServices {
  const { location, receive } = createFakeGps(useGps, createAsyncStorage('gps'));
  runCar(receive);
  return { location, RouteMap: null, shareFile: download };
}
