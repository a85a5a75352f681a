import type { Client } from '@hourwell/api';
import { decideTask, getTask } from '@hourwell/api/tasks';
import { type ApprovalKind, type Outcome, taskId } from '@hourwell/domain/tasks';

/** Opens an item's task and decides it, as an approver does. */
export async function decide(
  approver: Client,
  kind: ApprovalKind,
  refId: string,
  outcome: Outcome = 'approved',
  comment = '',
) {
  const { task } = await approver.call(getTask, { id: taskId({ kind, refId }) });
  return approver.call(decideTask, { id: task.id, revision: task.revision, outcome, comment });
}
