import type { CalendarDate } from '../calendar';
import type { Outcome, Task } from '../tasks';
import type { DecidedTask, NoticedTask, PushMessage } from './Notice';

const noticed = ({ kind, refId, isChange, employeeName, dates, deadline }: Task): NoticedTask => ({
  kind,
  refId,
  isChange,
  employeeName,
  dates,
  deadline,
});

export const taskMessage = (task: Task): PushMessage => ({
  id: `task-${task.revision}`,
  kind: 'task',
  task: noticed(task),
});

export const reminderMessage = (task: Task): PushMessage => ({
  id: `reminder-${task.revision}`,
  kind: 'reminder',
  task: noticed(task),
});

export const decisionMessage = (
  { kind, refId, isChange, dates, revision }: DecidedTask & Pick<Task, 'revision'>,
  outcome: Outcome,
): PushMessage => ({
  id: `decision-${revision}`,
  kind: 'decision',
  task: { kind, refId, isChange, dates },
  outcome,
});

export const payslipMessage = ({ id, payDate }: { id: string; payDate: CalendarDate }): PushMessage => ({
  id: `payslip-${id}`,
  kind: 'payslip',
  payslipId: id,
  payDate,
});
