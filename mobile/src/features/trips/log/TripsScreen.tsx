import { addMonths, monthAround } from '@hourwell/domain/calendar';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ReadList } from '../../../components/ReadList';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { useToday } from '../../../providers/SessionContext';
import { Button, EmptyState, IconButton, SideBySide, Stepper } from '../../../ui';
import { TripIndicator } from '../live/TripIndicator';
import { AccessBanner } from '../recording/AccessBanner';
import { useRecorder } from '../recording/useRecorder';
import { useStartTrip } from '../recording/useStartTrip';
import { TripCard } from '../TripCard';
import { tripTexts } from '../tripTexts';
import { useDrivingHabits } from '../useDrivingHabits';
import { MonthTotals } from './MonthTotals';
import { ShareSheet } from './ShareSheet';
import { useTripMonth } from './useTripMonth';

export function TripsScreen({ navigation, route }: ScreenProps<'Trips'>) {
  const t = useTexts(tripTexts);
  const format = useFormat();
  const thisMonth = monthAround(useToday()).from;
  const month = route.params?.month ?? thisMonth;
  const { query, toFinish, logged, totals } = useTripMonth(month);
  const driving = useStore(useRecorder().store, (state) => state.drive !== null);
  const start = useStartTrip();
  const [sharing, setSharing] = useState(false);
  // Read here, the form has them at once, and also offline.
  useDrivingHabits();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <IconButton icon="share" label={t('share.open')} onPress={() => setSharing(true)} />,
    });
  }, [navigation, t]);

  const addByHand = () => navigation.navigate('TripForm');
  const step = (months: number) => () => navigation.setParams({ month: addMonths(month, months) });

  return (
    <>
      <ReadList
        query={query}
        sections={[
          { key: 'to-finish', title: t('toFinish'), items: toFinish },
          { key: 'logged', title: t('trips'), items: logged },
        ]}
        keyOf={({ trip }) => trip.id}
        renderItem={({ trip, status }) => (
          <TripCard
            trip={trip}
            status={status}
            onPress={() =>
              trip.status === 'draft' && status !== 'refused'
                ? navigation.navigate('TripForm', { trip })
                : navigation.navigate('TripDetail', { tripId: trip.id })
            }
          />
        )}
        header={
          <>
            {driving ? <TripIndicator flush /> : <AccessBanner />}
            <Stepper
              label={format.month(month)}
              previous={{ label: t('previousMonth'), onPress: step(-1) }}
              next={{ label: t('nextMonth'), onPress: step(1), disabled: month >= thisMonth }}
            />
            {!!totals?.count && <MonthTotals totals={totals} />}
          </>
        }
        empty={
          <EmptyState
            icon="car"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: 'plus', onPress: addByHand }}
          />
        }
        footer={
          <SideBySide>
            <Button variant="tinted" icon="plus" label={t('addByHand')} onPress={addByHand} />
            {!driving && <Button icon="play" {...start} />}
          </SideBySide>
        }
      />
      {sharing && <ShareSheet month={month} onClose={() => setSharing(false)} />}
    </>
  );
}
