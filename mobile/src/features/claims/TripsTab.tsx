import { type ClaimView, removeClaimTrip } from '@hourwell/api/claims';
import { useState } from 'react';
import { useWrite } from '../../data/useWrite';
import { useTexts } from '../../i18n/useTexts';
import { type Action, Button, EmptyState, IconButton, Stack } from '../../ui';
import { TripCard } from '../trips/TripCard';
import { AddTripsSheet } from './AddTripsSheet';
import { claimTexts } from './claimTexts';
import { useOpenItem } from './useOpenItem';

export function TripsTab({ view }: { view: ClaimView }) {
  const t = useTexts(claimTexts);
  const open = useOpenItem(view);
  const removal = useWrite(removeClaimTrip);
  const [adding, setAdding] = useState(false);
  const { claim, trips, allowed } = view;
  const add: Action = { label: t('trips.add'), icon: 'plus', onPress: () => setAdding(true) };
  return (
    <>
      {trips.length === 0 && <EmptyState icon="car" title={t('trips.none')} />}
      <Stack>
        {trips.map((trip) => (
          <TripCard
            key={trip.id}
            trip={trip}
            onPress={allowed.edit ? undefined : () => open({ type: 'trip', id: trip.id })}
            trailing={
              allowed.edit && (
                <IconButton
                  icon="x"
                  color="muted"
                  label={t('trips.remove', { name: `${trip.from} – ${trip.to}` })}
                  disabled={removal.isPending}
                  onPress={() => removal.mutate({ id: claim.id, tripId: trip.id })}
                />
              )
            }
          />
        ))}
        {allowed.edit && <Button variant="tinted" {...add} />}
      </Stack>
      {adding && <AddTripsSheet claim={claim} onClose={() => setAdding(false)} />}
    </>
  );
}
