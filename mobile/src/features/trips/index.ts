import type { CalendarDate } from '@hourwell/domain/calendar';
import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { TripDetailScreen } from './detail/TripDetailScreen';
import { TripFormScreen } from './form/TripFormScreen';
import type { TripFormParams } from './form/useTripForm';
import { LiveTripScreen } from './live/LiveTripScreen';
import { TripIndicator } from './live/TripIndicator';
import { TripsScreen } from './log/TripsScreen';
import { RecorderLifecycle } from './recording/RecorderLifecycle';
import { recordingTexts } from './recording/recordingTexts';
import { recorderOf } from './recording/useRecorder';
import { tripOutbox } from './tripOutbox';
import { tripTexts } from './tripTexts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `month` is the first day of the month to show. */
      Trips: { month: CalendarDate } | undefined;
      LiveTrip: undefined;
      TripForm: TripFormParams | undefined;
      TripDetail: { tripId: string };
    }
  }
}

export const tripsFeature: Feature = {
  texts: [tripTexts, recordingTexts],
  screens: [
    defineScreen('Trips', TripsScreen, tripTexts, 'title'),
    defineScreen('LiveTrip', LiveTripScreen, recordingTexts, 'title', {
      headerShown: false,
      animation: 'slide_from_bottom',
    }),
    defineScreen('TripForm', TripFormScreen, tripTexts, 'form.title'),
    defineScreen('TripDetail', TripDetailScreen, tripTexts, 'trip'),
  ],
  outboxKinds: [tripOutbox],
  Lifecycle: RecorderLifecycle,
  Indicator: TripIndicator,
  onLaunch: (services) => services.location.wake(),
  async onSignOut(session) {
    await recorderOf(session).stop();
  },
};
