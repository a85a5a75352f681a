import type { CalendarDate, Instant } from '../calendar';
import type { ApprovalKind, Outcome, Task } from '../tasks';

export const NOTICE_KINDS = ['task', 'reminder', 'decision', 'payslip'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** All that a notice knows of a task. It has no title, type, comment or amount to show on a locked screen. */
export type NoticedTask = Pick<Task, 'kind' | 'refId' | 'isChange' | 'employeeName' | 'dates' | 'deadline'>;

export type DecidedTask = Pick<Task, 'refId' | 'isChange' | 'dates'> & { kind: ApprovalKind };

/** What is sent. The app words it in the reader's language. */
export type PushMessage = { id: string } & (
  | { kind: 'task' | 'reminder'; task: NoticedTask }
  | { kind: 'decision'; task: DecidedTask; outcome: Outcome }
  | { kind: 'payslip'; payslipId: string; payDate: CalendarDate }
);

/** A message in someone's inbox. */
export type Notice = PushMessage & { at: Instant; read: boolean };
