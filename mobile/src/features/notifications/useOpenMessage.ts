import { markNoticeRead } from '@hourwell/api/notifications';
import type { PushMessage } from '@hourwell/domain/notifications';
import { useWrite } from '../../data/useWrite';
import type { Navigation } from '../../navigation/defineScreen';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../providers/AppContext';
import { goToTask } from '../tasks/goToTask';

function goToSubject(navigation: Navigation, message: PushMessage) {
  if (message.kind === 'payslip') return navigation.navigate('Payslip', { id: message.payslipId });
  if (message.kind !== 'decision') return goToTask(navigation, message.task);
  const { kind, refId, dates } = message.task;
  switch (kind) {
    case 'approve_absence':
      return navigation.navigate('AbsenceDetail', { id: refId });
    case 'approve_claim':
      return navigation.navigate('ClaimDetail', { id: refId });
    case 'approve_time':
      return openTab(navigation, 'TimeReport', { date: dates.from });
    case 'approve_shift':
      return openTab(navigation, 'Schedule', { view: 'week', date: dates.from });
  }
}

/** Opens the screen that a message is about, and marks the message as read. */
export function useOpenMessage() {
  const navigation = useAppNavigation();
  const { notifier } = useServices();
  // Offline it simply stays unread.
  const markRead = useWrite(markNoticeRead, { onError: () => undefined });

  return (message: PushMessage) => {
    goToSubject(navigation, message);
    markRead.mutate({ id: message.id });
    void notifier.cancel(message.id);
  };
}
