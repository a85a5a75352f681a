import type { DateRange, Instant } from '../calendar';
import type { Person } from '../people';
import type { Decision } from './Decision';

export const APPROVAL_KINDS = ['approve_absence', 'approve_time', 'approve_claim', 'approve_shift'] as const;
export type ApprovalKind = (typeof APPROVAL_KINDS)[number];
export type TaskKind = ApprovalKind | 'submit_time';

/** What a task is about. An item has one task of a kind, which is reopened when the item comes back. */
export interface TaskRef {
  kind: TaskKind;
  refId: string;
}

export interface Task extends TaskRef {
  id: string;
  /** New each time the task is opened. A decision names the revision that the approver saw. */
  revision: string;
  /** Whose item it is. */
  employeeId: string;
  employeeName: string;
  /** Null while the employee has no approver. */
  assigneeId: string | null;
  /** The dates that the item is about. */
  dates: DateRange;
  /** The item's own name, such as a claim's title. It shows in the inbox and never in a notification. */
  title: string | null;
  /** It asks to change an absence that is already approved. */
  isChange: boolean;
  openedAt: Instant;
  deadline: Instant;
  done: boolean;
  /** Null while open. A task that ends without a decision is deleted. */
  decision: Decision | null;
}

export const taskId = ({ kind, refId }: TaskRef) => `${kind}-${refId}`;

export const isApproval = (kind: TaskKind): kind is ApprovalKind => kind !== 'submit_time';

export const assigneeOf = (kind: TaskKind, employee: Pick<Person, 'id' | 'approverId'>) =>
  isApproval(kind) ? employee.approverId : employee.id;

/** What to call a task. Told as plain absence, an approved cancellation would read as leave granted. */
export const topicOf = <Kind extends TaskKind>({ kind, isChange }: { kind: Kind; isChange: boolean }) =>
  isChange ? 'absence_change' : kind;
