import type { Instant } from '@hourwell/domain/calendar';
import { type Punch, type PunchRepair, type PunchState, repairFor } from '@hourwell/domain/punch';
import { v4 as uuid } from 'uuid';
import type { Outbox } from '../../outbox/Outbox';
import type { OutboxItem } from '../../outbox/OutboxKind';
import { punchOutbox } from './punchOutbox';
import { newPunch } from './recordPunch';

/** Once a later punch is stored, nothing can be put before it, and the time goes on the report by hand. */
export function repairOf({ payload, refusal }: OutboxItem<Punch>, state: PunchState): PunchRepair {
  const repair = repairFor(refusal?.code ?? '');
  return repair !== 'change-time' && state && state.at > payload.at ? 'report-by-hand' : repair;
}

/** Which punch the person is asked the time of. With nothing refused, it is a forgotten punch out. */
export function askedType(refused: OutboxItem<Punch> | undefined): Punch['type'] {
  if (!refused?.refusal) return 'out';
  const repair = repairFor(refused.refusal.code);
  if (repair === 'add-in') return 'in';
  return repair === 'add-out' ? 'out' : refused.payload.type;
}

/** Queues the punch whose time the person gave. It replaces the refused one, or goes before it if that lacked it. */
export async function statePunch(outbox: Outbox, at: Instant, refused: OutboxItem<Punch> | undefined) {
  const stated = newPunch(askedType(refused), at, true);
  await outbox.add(punchOutbox, stated.id, stated);
  if (!refused) return;
  if (stated.type !== refused.payload.type) await outbox.add(punchOutbox, uuid(), refused.payload);
  await outbox.discard(refused.id);
}
