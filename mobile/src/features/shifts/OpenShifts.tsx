import { listOpenShifts } from '@hourwell/api/shifts';
import type { ReactNode } from 'react';
import { ReadList } from '../../components/ReadList';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import { EmptyState } from '../../ui';
import { OpenShiftCard } from './OpenShiftCard';
import { shiftTexts } from './shiftTexts';

export function OpenShifts({ header, onMySchedule }: { header: ReactNode; onMySchedule(): void }) {
  const t = useTexts(shiftTexts);
  const query = usePagedRead(listOpenShifts, {});
  return (
    <ReadList
      query={query}
      header={header}
      items={query.data?.items}
      keyOf={({ shift }) => shift.id}
      renderItem={(offer) => <OpenShiftCard offer={offer} listedAt={query.dataUpdatedAt} />}
      empty={
        <EmptyState
          icon="calendar-check"
          title={t('empty')}
          message={t('emptyHint')}
          action={{ label: t('seeSchedule'), onPress: onMySchedule }}
        />
      }
    />
  );
}
