import { dateAt } from '@hourwell/domain/calendar';
import type { PushMessage } from '@hourwell/domain/notifications';
import { isApproval, topicOf } from '@hourwell/domain/tasks';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useProfile } from '../../providers/SessionContext';
import { notificationTexts } from './notificationTexts';

/** Words a message, alike for the inbox and for the phone's own notification. */
export function useWording() {
  const t = useTexts(notificationTexts);
  const format = useFormat();
  const { zone } = useProfile().organisation;

  return (message: PushMessage) => {
    if (message.kind === 'payslip')
      return { title: t('payslip'), lines: [t('payDate', { date: format.date(message.payDate) })] };
    const dates = format.range(message.task.dates);
    if (message.kind === 'decision')
      return { title: t(`${message.outcome}.${topicOf(message.task)}`), lines: [dates] };

    const { kind, employeeName, deadline } = message.task;
    const task = t(`task.${topicOf(message.task)}`);
    return {
      title: message.kind === 'reminder' ? t('reminder', { task }) : task,
      lines: [
        isApproval(kind) ? `${employeeName}, ${dates}` : dates,
        t('due', { deadline: `${format.date(dateAt(deadline, zone))} ${format.time(deadline)}` }),
      ],
    };
  };
}
