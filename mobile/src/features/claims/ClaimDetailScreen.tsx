import { type ClaimView, getClaim } from '@hourwell/api/claims';
import { useState } from 'react';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { Button, Columns, Segments, Stack } from '../../ui';
import { CardsTab } from './CardsTab';
import { ClaimOverview } from './ClaimOverview';
import { ClaimSheet } from './ClaimSheet';
import { claimTexts } from './claimTexts';
import { ExpensesTab } from './ExpensesTab';
import { TripsTab } from './TripsTab';
import { useClaimHeader } from './useClaimHeader';

const TABS = { expenses: ExpensesTab, trips: TripsTab, cards: CardsTab };

function ClaimTabs({ view }: { view: ClaimView }) {
  const t = useTexts(claimTexts);
  const [tab, setTab] = useState<keyof typeof TABS>('expenses');
  const Tab = TABS[tab];
  return (
    <Stack gap="md">
      <Segments
        value={tab}
        onChange={setTab}
        options={[
          { value: 'expenses', label: t('tabs.expenses') },
          { value: 'trips', label: t('tabs.trips') },
          { value: 'cards', label: t('tabs.cards'), count: view.cards.linked.length },
        ]}
      />
      <Tab view={view} />
    </Stack>
  );
}

export function ClaimDetailScreen({ navigation, route }: ScreenProps<'ClaimDetail'>) {
  const t = useTexts(claimTexts);
  const { id } = route.params;
  const query = useRead(getClaim, { id });
  const editable = query.data?.allowed.edit ?? false;
  const { editing, stopEditing } = useClaimHeader(id, editable);
  return (
    <ReadScreen
      query={query}
      footer={
        editable && (
          <Button label={t('review.open')} onPress={() => navigation.navigate('ClaimReview', { id })} />
        )
      }
    >
      {(view) => (
        <>
          <Columns>
            <ClaimOverview view={view} />
            <ClaimTabs view={view} />
          </Columns>
          {editing && <ClaimSheet claim={view.claim} onClose={stopEditing} />}
        </>
      )}
    </ReadScreen>
  );
}
