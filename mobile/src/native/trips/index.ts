import type { AppConfig } from '../../config/AppConfig';
import type { TripServices } from '../../services/trips';

export const nativeTripServices = (_config: AppConfig): TripServices => ({});
