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
  /** What the approver sees. The app hands it to the feature's task view. `ctx.db` remembers its gets. */
  describe(ctx: CallContext, task: Task): Promise<Detail>;
  /** Records the decision on the item. A refusal thrown here leaves the task open. */
  decide(ctx: CallContext, tx: Transaction, approval: OpenApproval & { decision: Decision }): Promise<void>;
}
