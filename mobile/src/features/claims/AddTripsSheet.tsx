import { addClaimTrips, type ClaimLabel, listClaimableTrips } from '@hourwell/api/claims';
import { MAX_CLAIM_TRIPS } from '@hourwell/domain/claims';
import { useState } from 'react';
import { Loaded } from '../../components/Loaded';
import { useRead } from '../../data/useRead';
import { useWrite } from '../../data/useWrite';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, CheckboxRow, EmptyState, RowGroup, Sheet, SkeletonList } from '../../ui';
import { claimTexts } from './claimTexts';

/** The unclaimed trips within the claim's dates, all ticked to begin with. */
export function AddTripsSheet({ claim, onClose }: { claim: ClaimLabel; onClose(): void }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const query = useRead(listClaimableTrips, { id: claim.id }, { offline: false });
  const adding = useWrite(addClaimTrips, { onSuccess: onClose });
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const tripIds = (query.data?.trips ?? [])
    .map(({ id }) => id)
    .filter((id) => !leftOut[id])
    .slice(0, MAX_CLAIM_TRIPS);

  function openLog() {
    onClose();
    navigation.navigate('Trips');
  }

  const footer = !!query.data?.trips.length && (
    <Button
      label={t('trips.addCount', { count: tripIds.length })}
      disabled={tripIds.length === 0}
      loading={adding.isPending}
      onPress={() => adding.mutate({ id: claim.id, tripIds })}
    />
  );

  return (
    <Sheet title={t('trips.add')} onClose={onClose} footer={footer}>
      <Loaded query={query} skeleton={<SkeletonList count={2} />}>
        {({ trips }) =>
          trips.length === 0 ? (
            <EmptyState
              icon="car"
              title={t('trips.noneClaimable')}
              message={t('trips.noneClaimableMessage', { dates: format.range(claim) })}
              action={{ label: t('trips.openLog'), onPress: openLog }}
            />
          ) : (
            <RowGroup>
              {trips.map(({ id, from, to, date, distanceKm, allowance }) => (
                <CheckboxRow
                  key={id}
                  label={`${from} – ${to}`}
                  hint={[
                    format.date(date),
                    `${format.number(distanceKm)} km`,
                    allowance && format.money(allowance.amount),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  value={!leftOut[id]}
                  onChange={(ticked) => setLeftOut({ ...leftOut, [id]: !ticked })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Sheet>
  );
}
