import { collectNotices } from '@hourwell/api/notifications';
import type { PushMessage } from '@hourwell/domain/notifications';
import { AppState } from 'react-native';
import type { Session } from '../store/Session';
import type { PushService } from './notifications';

const COLLECT_EVERY_MS = 60_000;
const PLACE = 'inbox-place';

/** How far this phone has come in the inbox. */
interface Place {
  token: string;
  deliveredIds: string[];
}

/** Push without a vendor: the server writes to the person's inbox, and the open app collects what is new. */
export function createInboxPushService({ client, shelf, services }: Session): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let place: Place | null = null;
  let lastCollection = Promise.resolve('');

  async function deliverNew() {
    const last = place ?? (await shelf.read<Place>(PLACE));
    const { messages, token } = await client.call(collectNotices, { token: last?.token ?? null });
    if (listeners.size === 0) return last?.token ?? token;
    place = { token, deliveredIds: messages.map(({ id }) => id) };
    for (const message of messages)
      if (!last?.deliveredIds.includes(message.id)) listeners.forEach((listener) => listener(message));
    await shelf.write(PLACE, place);
    return token;
  }

  // One that is under way may have missed what has just arrived, so each waits its turn.
  const collect = () => (lastCollection = lastCollection.then(deliverNew, deliverNew));

  function collectWhileOpen() {
    // A failed collection loses nothing: the next one starts from the same place.
    if (AppState.currentState !== 'background') collect().catch(() => undefined);
  }

  return {
    register: collect,
    onMessage(listener) {
      listeners.add(listener);
      const timer = setInterval(collectWhileOpen, COLLECT_EVERY_MS);
      const appState = AppState.addEventListener(
        'change',
        (state) => state === 'active' && collectWhileOpen(),
      );
      const stopReconnects = services.onReconnect(collectWhileOpen);
      return () => {
        listeners.delete(listener);
        clearInterval(timer);
        appState.remove();
        stopReconnects();
      };
    },
  };
}
