import { isApproval, type Task, taskId } from '@hourwell/domain/tasks';
import type { Navigation } from '../../navigation/defineScreen';
import { openTab } from '../../navigation/useAppNavigation';

/** Opens the screen on which the task is done. */
export function goToTask(
  navigation: Pick<Navigation, 'navigate'>,
  task: Pick<Task, 'kind' | 'refId' | 'dates'>,
) {
  if (isApproval(task.kind)) navigation.navigate('TaskDetail', { id: taskId(task) });
  else openTab(navigation, 'TimeReport', { date: task.dates.to });
}
