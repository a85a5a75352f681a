import { listClaims } from '@hourwell/api/claims';
import { useState } from 'react';
import { ReadList } from '../../components/ReadList';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { type Action, EmptyState, Section } from '../../ui';
import { ClaimCard } from './ClaimCard';
import { ClaimSheet } from './ClaimSheet';
import { claimTexts } from './claimTexts';
import { ExpenseShortcuts } from './ExpenseShortcuts';

export function ClaimsScreen() {
  const t = useTexts(claimTexts);
  const navigation = useAppNavigation();
  const query = usePagedRead(listClaims, {});
  const [creating, setCreating] = useState(false);
  const claims = query.data?.items;
  const create: Action = { label: t('new'), icon: 'plus', onPress: () => setCreating(true) };
  const open = (id: string) => navigation.navigate('ClaimDetail', { id });
  return (
    <>
      <ReadList
        query={query}
        items={claims}
        keyOf={({ id }) => id}
        header={
          <>
            <ExpenseShortcuts waiting={query.data?.waiting} />
            {claims?.length !== 0 && <Section title={t('claims')} action={create} />}
          </>
        }
        renderItem={(claim) => <ClaimCard claim={claim} onPress={() => open(claim.id)} />}
        empty={
          <EmptyState icon="receipt-text" title={t('none')} message={t('noneMessage')} action={create} />
        }
      />
      {creating && <ClaimSheet onSaved={open} onClose={() => setCreating(false)} />}
    </>
  );
}
