import type { Instant } from '@hourwell/domain/calendar';
import type { Punch } from '@hourwell/domain/punch';
import { v4 as uuid } from 'uuid';
import type { Session } from '../../store/Session';
import { punchOutbox } from './punchOutbox';

/** How long a saved punch stays on the phone for its position to arrive. */
const POSITION_WAIT_MS = 4000;

export const newPunch = (type: Punch['type'], at: Instant, stated = false): Punch => ({
  id: uuid(),
  type,
  at,
  stated,
  lat: null,
  lng: null,
});

/** Saves the punch at once. Where one is wanted, a position that arrives in time is added before it is sent. */
export async function recordPunch({ outbox, services }: Session, punch: Punch, withPosition: boolean) {
  await outbox.add(punchOutbox, punch.id, punch, withPosition ? { sendInMs: POSITION_WAIT_MS } : {});
  if (!withPosition) return;

  async function addPosition() {
    const position = await services.location.position();
    const waiting = outbox.itemsOf(punchOutbox).some(({ id, refusal }) => id === punch.id && !refusal);
    if (position && waiting)
      await outbox.add(punchOutbox, punch.id, { ...punch, lat: position.lat, lng: position.lng });
  }
  // The punch stands without its position.
  addPosition().catch(() => undefined);
}
