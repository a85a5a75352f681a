import type { CalendarDate } from '@hourwell/domain/calendar';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useToday } from '../../providers/SessionContext';
import { Segments } from '../../ui';
import { OpenShifts } from '../shifts/OpenShifts';
import { MySchedule } from './MySchedule';
import { scheduleTexts } from './scheduleTexts';

const VIEWS = ['week', 'month', 'open'] as const;

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Schedule: { view?: (typeof VIEWS)[number]; date?: CalendarDate | null } | undefined;
    }
  }
}

export function ScheduleScreen({ route, navigation }: ScreenProps<'Schedule'>) {
  const t = useTexts(scheduleTexts);
  const today = useToday();
  const view = route.params?.view ?? 'week';
  const show = (next: typeof view) => navigation.setParams({ view: next });
  const options = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));
  const header = <Segments label={t('title')} options={options} value={view} onChange={show} />;

  if (view === 'open') return <OpenShifts header={header} onMySchedule={() => show('week')} />;
  return (
    <MySchedule
      header={header}
      span={view}
      date={route.params?.date ?? today}
      onDate={(date) => navigation.setParams({ date })}
      onOpenShifts={() => show('open')}
    />
  );
}
