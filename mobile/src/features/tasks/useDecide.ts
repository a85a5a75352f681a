import { decideTask, getTask, listTasks } from '@hourwell/api/tasks';
import type { Page } from '@hourwell/domain/input';
import type { Task } from '@hourwell/domain/tasks';
import type { InfiniteData } from '@tanstack/react-query';
import { queryKeyOf } from '../../data/queryKeyOf';
import { useWrite } from '../../data/useWrite';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSession } from '../../providers/SessionContext';
import { useToast } from '../../ui';
import { taskTexts } from './taskTexts';

/** Sends a decision, then goes back to an inbox from which the task is already gone. */
export function useDecide(onDecided: () => void) {
  const t = useTexts(taskTexts);
  const toast = useToast();
  const navigation = useAppNavigation();
  const { queryClient } = useSession();

  return useWrite(decideTask, {
    onSuccess(decided, { id, outcome }) {
      onDecided();
      queryClient.setQueryData(queryKeyOf(getTask, { id }), decided);
      queryClient.setQueriesData<InfiniteData<Page<Task>>>(
        { queryKey: [listTasks.path] },
        (list) =>
          list && {
            ...list,
            pages: list.pages.map((page) => ({
              ...page,
              items: page.items.filter((task) => task.id !== id),
            })),
          },
      );
      toast(t(`decided.${outcome}`, { name: decided.task.employeeName }));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
