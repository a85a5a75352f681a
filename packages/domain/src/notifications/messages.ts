import type { CalendarDate } from '../calendar';
import type { Outcome, Task } from '../tasks';
import type { DecidedTask, NoticedTask, NoticeKind, PushMessage } from './Notice';

/** One event always gets the same id. For a task, the event is its revision. */
const messageId = (kind: NoticeKind, eventId: string) => `${kind}-${eventId}`;

/** Every message that a task's assignee can have had about it. */
export const messageIdsOf = ({ revision }: Pick<Task, 'revision'>) => [
  messageId('task', revision),
  messageId('reminder', revision),
];

const noticed = ({ kind, refId, isChange, employeeName, dates, deadline }: Task): NoticedTask => ({
  kind,
  refId,
  isChange,
  employeeName,
  dates,
  deadline,
});

export const taskMessage = (task: Task): PushMessage => ({
  id: messageId('task', task.revision),
  kind: 'task',
  task: noticed(task),
});

export const reminderMessage = (task: Task): PushMessage => ({
  id: messageId('reminder', task.revision),
  kind: 'reminder',
  task: noticed(task),
});

export const decisionMessage = (
  { kind, refId, isChange, dates, revision }: DecidedTask & Pick<Task, 'revision'>,
  outcome: Outcome,
): PushMessage => ({
  id: messageId('decision', revision),
  kind: 'decision',
  task: { kind, refId, isChange, dates },
  outcome,
});

export const payslipMessage = ({ id, payDate }: { id: string; payDate: CalendarDate }): PushMessage => ({
  id: messageId('payslip', id),
  kind: 'payslip',
  payslipId: id,
  payDate,
});
