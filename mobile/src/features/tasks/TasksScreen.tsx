import { listTasks } from '@hourwell/api/tasks';
import { urgencyOf } from '@hourwell/domain/tasks';
import { ReadList } from '../../components/ReadList';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { openTab } from '../../navigation/useAppNavigation';
import { useNow } from '../../providers/useNow';
import { EmptyState } from '../../ui';
import { goToTask } from './goToTask';
import { TaskCard } from './TaskCard';
import { taskTexts } from './taskTexts';

export function TasksScreen({ navigation }: ScreenProps<'Tasks'>) {
  const t = useTexts(taskTexts);
  const now = useNow(60_000);
  const tasks = usePagedRead(listTasks, {});
  const sections = (['overdue', 'soon', 'later'] as const).map((urgency) => ({
    key: urgency,
    title: t(`urgency.${urgency}`),
    items: tasks.data?.items.filter((task) => urgencyOf(task, now) === urgency) ?? [],
  }));

  return (
    <ReadList
      query={tasks}
      sections={sections}
      keyOf={({ id }) => id}
      renderItem={(task) => <TaskCard task={task} now={now} onPress={() => goToTask(navigation, task)} />}
      empty={
        <EmptyState
          icon="clipboard-check"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => openTab(navigation, 'TimeReport') }}
        />
      }
    />
  );
}
