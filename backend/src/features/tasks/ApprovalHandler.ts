import type { Person } from '@hourwell/domain/people';
import type { ApprovalKind, Decision, Task } from '@hourwell/domain/tasks';
import type { CallContext, Transaction } from '../../server';

export interface OpenApproval {
  task: Task;
  employee: Person;
}

/** A feature's part in approving. `describe` and `decide` run only for an open task and for the employee's own approver. */
export interface ApprovalHandler<Detail = unknown> {
  kind: ApprovalKind;
  /**
   * Gets what `describe` will begin with, in the task's own round trip. The id is as the caller gave it, and
   * `ownerId` is the one of their staff that it starts with.
   */
  readAhead?(ctx: CallContext, refId: string, ownerId: string | undefined): Promise<unknown>;
  /** What the approver sees. The app hands it to the feature's task view. */
  describe(ctx: CallContext, approval: Pick<OpenApproval, 'task'>): Promise<Detail>;
  /** Records the decision on the item. A refusal thrown here leaves the task open. */
  decide(ctx: CallContext, tx: Transaction, approval: OpenApproval & { decision: Decision }): Promise<void>;
}
