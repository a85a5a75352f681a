import { type Punch, type PunchState, repairFor } from '@hourwell/domain/punch';
import { v4 as uuid } from 'uuid';
import type { Outbox } from '../../outbox/Outbox';
import type { OutboxItem } from '../../outbox/OutboxKind';
import { punchOutbox } from './punchOutbox';

export const repairOf = ({ payload, refusal }: OutboxItem<Punch>, state: PunchState) =>
  repairFor(payload, refusal?.code ?? '', state);

/** Which punch the person is asked the time of. With nothing refused, it is a forgotten punch out. */
export function askedType(refused: OutboxItem<Punch> | undefined, state: PunchState): Punch['type'] {
  if (!refused) return 'out';
  const repair = repairOf(refused, state);
  if (repair === 'add-in') return 'in';
  return repair === 'add-out' ? 'out' : refused.payload.type;
}

/** Moves it to the end of the queue, behind the punches that repaired it. */
export async function sendAgain(outbox: Outbox, refused: OutboxItem<Punch>) {
  await outbox.add(punchOutbox, uuid(), refused.payload);
  await outbox.discard(refused.id);
}

/** Queues the punch whose time the person gave. It replaces the refused one, or goes before it if that lacked it. */
export async function statePunch(outbox: Outbox, stated: Punch, refused: OutboxItem<Punch> | undefined) {
  await outbox.add(punchOutbox, stated.id, stated);
  if (!refused) return;
  await (stated.type === refused.payload.type ? outbox.discard(refused.id) : sendAgain(outbox, refused));
}
