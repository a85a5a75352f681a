import { getTask } from '@hourwell/api/tasks';
import { commonRefusal } from '@hourwell/domain/refusal';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { EmptyState, Screen } from '../../ui';
import { DecisionButtons } from './DecisionButtons';
import { TaskContent } from './TaskContent';
import { taskTexts } from './taskTexts';

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>) {
  const t = useTexts(taskTexts);
  const { id } = route.params;
  // Someone else's sick leave or receipts are not kept on the approver's phone.
  const query = useRead(getTask, { id }, { staleTime: 0, offline: false });

  if (commonRefusal.is(query.error, 'not-found'))
    return (
      <Screen centered>
        <EmptyState
          icon="clipboard-check"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('gone.action'), onPress: () => navigation.popTo('Tasks') }}
        />
      </Screen>
    );

  return (
    <ReadScreen
      key={id}
      query={query}
      width="narrow"
      footer={({ task }) => !task.done && <DecisionButtons key={task.revision} task={task} />}
    >
      {(data) => <TaskContent {...data} />}
    </ReadScreen>
  );
}
