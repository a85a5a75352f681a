import type { RefusalData } from '@hourwell/domain/refusal';
import type { Session } from '../store/Session';

export interface OutboxItem<Payload = unknown> {
  /** The client id, by which the server knows a repeat. */
  id: string;
  kind: string;
  /** Its place in the queue. The phone's clock can be changed, so it orders nothing. */
  position: number;
  payload: Payload;
  /** Set when the server refused it. It then waits for the person to repair or discard it. */
  refusal: RefusalData | null;
}

/** One sort of thing that the outbox carries. Each has its own queue, so none holds up another. */
export interface OutboxKind<Payload = unknown> {
  name: string;
  /** Whether an item must wait until the server has answered the one before it. */
  ordered: boolean;
  /**
   * Resolves once the server has the item. A `Refusal` keeps it for repair, and any other failure has it sent
   * again, so it must be safe to repeat.
   */
  send(payload: Payload, session: Session, onProgress: (share: number) => void): Promise<void>;
  /** Runs after the item has left the outbox, sent or discarded: the place to delete its files. */
  release?(payload: Payload, session: Session): Promise<void>;
}
