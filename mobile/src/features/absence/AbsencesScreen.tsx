import { listAbsences } from '@hourwell/api/absence';
import { type Absence, isWaiting } from '@hourwell/domain/absence';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { ReadList } from '../../components/ReadList';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useToday } from '../../providers/SessionContext';
import { Button, Card, EmptyState } from '../../ui';
import { AbsenceRow } from './AbsenceRow';
import { absenceTexts } from './absenceTexts';

function sectionOf(absence: Absence, today: CalendarDate) {
  if (isWaiting(absence)) return 'waiting';
  return absence.status === 'approved' && absence.to >= today ? 'coming' : 'earlier';
}

export function AbsencesScreen({ navigation }: ScreenProps<'Absences'>) {
  const t = useTexts(absenceTexts);
  const today = useToday();
  const query = usePagedRead(listAbsences, {});
  const absences: Absence[] = query.data?.items ?? [];
  const apply = { label: t('new'), icon: 'plus' as const, onPress: () => navigation.navigate('NewAbsence') };

  const sections = (['waiting', 'coming', 'earlier'] as const).map((key) => {
    const latestFirst = absences.filter((absence) => sectionOf(absence, today) === key);
    return {
      key,
      title: t(`sections.${key}`),
      items: key === 'earlier' ? latestFirst : latestFirst.reverse(),
    };
  });

  return (
    <ReadList
      query={query}
      sections={sections}
      keyOf={({ id }) => id}
      renderItem={(absence) => (
        <Card flush>
          <AbsenceRow
            absence={absence}
            onPress={() => navigation.navigate('AbsenceDetail', { id: absence.id })}
          />
        </Card>
      )}
      empty={
        <EmptyState icon="tree-palm" title={t('empty.title')} message={t('empty.message')} action={apply} />
      }
      footer={(absences.length > 0 || !query.data) && <Button {...apply} />}
    />
  );
}
