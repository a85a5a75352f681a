import type { PushMessage } from '@hourwell/domain/notifications';
import type { Context, Transaction } from '../../server';

/** The sending side of push. */
export interface PushService {
  /** The message goes out if, and only if, the transaction commits. */
  send(ctx: Pick<Context, 'now'>, tx: Transaction, userId: string, message: PushMessage): void;
}
