import { Platform } from 'react-native';
import type { AppConfig } from '../../config/AppConfig';
import type { TripServices } from '../../services/trips';
import { createLocationService } from './createLocationService';
import { RouteMap } from './RouteMap';
import { shareFile } from './shareFile';

export const nativeTripServices = (config: Pick<AppConfig, 'googleMapsApiKey'>): TripServices => ({
  location: createLocationService(),
  // Android's map crashes when it mounts without a key. Apple's needs none.
  RouteMap: Platform.OS === 'android' && !config.googleMapsApiKey ? null : RouteMap,
  shareFile,
});
