import type { TripServices } from '@hourwell/mobile/src/services/trips';

export const tripStandIns = (): TripServices => ({});
export const TripPanel = () => null;
