import { CallFailure } from '@hourwell/api';
import { exportTrips } from '@hourwell/api/trips';
import type { DateRange } from '@hourwell/domain/calendar';
import type { Page } from '@hourwell/domain/input';
import { type PricedTrip, tripsCsv } from '@hourwell/domain/trips';
import { useMutation } from '@tanstack/react-query';
import { useLanguage, useTexts } from '../../../i18n/useTexts';
import { useProfile, useSession } from '../../../providers/SessionContext';
import type { Session } from '../../../store/Session';
import { tripOutbox } from '../tripOutbox';
import { tripTexts } from '../tripTexts';

/** Trips that wait on the phone are sent first, so that the file leaves none out. */
async function allTripsIn({ client, outbox }: Session, range: DateRange) {
  if (!(await outbox.flush(tripOutbox))) throw new CallFailure('offline');
  const trips: PricedTrip[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<PricedTrip> = await client.call(exportTrips, { ...range, cursor });
    trips.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return trips;
}

/** Shares a period as a CSV file. The result says whether it had any trips to share. */
export function useShareLog() {
  const t = useTexts(tripTexts);
  const session = useSession();
  const language = useLanguage();
  const { zone } = useProfile().organisation;

  return useMutation({
    networkMode: 'always',
    async mutationFn({ name, range }: { name: string; range: DateRange }) {
      const trips = await allTripsIn(session, range);
      if (trips.length === 0) return false;
      const text = tripsCsv(trips, {
        zone,
        decimalComma: language === 'sv',
        heading: (column) =>
          t(`fields.${column}`) + (column === 'distance' || column === 'measured' ? ' (km)' : ''),
        vehicle: (vehicle) => t(`vehicles.${vehicle}`),
      });
      await session.services.shareFile({
        name: `${t('share.fileName')}-${name}.csv`,
        type: 'text/csv',
        text,
      });
      return true;
    },
  });
}
