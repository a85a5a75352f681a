import { syncPunches } from '@hourwell/api/punch';
import type { Punch } from '@hourwell/domain/punch';
import { Refusal } from '@hourwell/domain/refusal';
import type { OutboxKind } from '../../outbox/OutboxKind';

/** The draft that holds the server's latest punch, so that the state is right offline and after a restart. */
export const SYNCED_PUNCH = 'punch/synced';

export const punchOutbox: OutboxKind<Punch> = {
  name: 'punch',
  ordered: true,
  async send(punch, { client, drafts }) {
    const { answers, state } = await client.call(syncPunches, { punches: [punch] });
    await drafts.set(SYNCED_PUNCH, state);
    const refusal = answers[0]?.refusal;
    if (refusal) throw new Refusal(refusal.code, refusal.details);
  },
};
