import { getDrivingHabits } from '@hourwell/api/trips';
import { NO_HABITS, rememberTrip } from '@hourwell/domain/trips';
import { useMemo } from 'react';
import { useRead } from '../../data/useRead';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { tripOutbox } from './tripOutbox';

/** The driver's recent places, purposes and cars, those of unsent trips included. */
export function useDrivingHabits() {
  const { data = NO_HABITS } = useRead(getDrivingHabits, {});
  const waiting = useOutboxItems(tripOutbox);
  return useMemo(() => {
    const habits = waiting.reduce(
      (sum, { payload }) => (payload.entry ? rememberTrip(sum, payload.trip) : sum),
      data,
    );
    return { ...habits, usualCar: habits.cars[0] ?? { vehicle: 'private_car' as const, registration: '' } };
  }, [data, waiting]);
}
