import { listColleagues } from '@hourwell/api/colleagues';
import { COLLEAGUE_STATUSES, type ColleagueStatus } from '@hourwell/domain/colleagues';
import { useState } from 'react';
import { ReadList } from '../../components/ReadList';
import { useDebounced } from '../../data/useDebounced';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import { useProfile } from '../../providers/SessionContext';
import { Chips, EmptyState, SearchField, sectionsBy, Stack } from '../../ui';
import { ColleagueRow } from './ColleagueRow';
import { colleagueTexts } from './texts';

export function ColleaguesScreen() {
  const t = useTexts(colleagueTexts);
  const { sickAsOtherAbsence } = useProfile().organisation.colleagues;
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<ColleagueStatus | 'all'>('all');
  const search = useDebounced(typed.trim());
  const input = { search, status: filter === 'all' ? null : filter };
  const query = usePagedRead(listColleagues, input, { offline: search === '' });

  const statuses = COLLEAGUE_STATUSES.filter((status) => status !== 'sick' || !sickAsOtherAbsence);
  const filters = [
    { value: 'all' as const, label: t('all') },
    ...statuses.map((value) => ({ value, label: t(`statuses.${value}`) })),
  ];
  // The answer holds no ids, and two people can share a name.
  const rows = (query.data?.items ?? []).map((colleague, index) => ({ colleague, key: String(index) }));

  function showEveryone() {
    setTyped('');
    setFilter('all');
  }

  const empty =
    search || filter !== 'all'
      ? { title: t('noMatch.title'), action: { label: t('noMatch.action'), onPress: showEveryone } }
      : { title: t('empty.title'), action: { label: t('empty.action'), onPress: query.refetch } };

  return (
    <ReadList
      query={query}
      grouped
      header={
        <Stack>
          <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
          <Chips label={t('filter')} options={filters} value={filter} onChange={setFilter} />
        </Stack>
      }
      sections={sectionsBy(rows, ({ colleague }) => t(`statuses.${colleague.status}`))}
      keyOf={({ key }) => key}
      renderItem={({ colleague }) => <ColleagueRow {...colleague} />}
      empty={<EmptyState icon="users" message={t('empty.message')} {...empty} />}
    />
  );
}
