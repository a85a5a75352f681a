import type { PushMessage } from '@hourwell/domain/notifications';
import type { PushService } from '@hourwell/mobile/src/services/notifications';

/** A push service that delivers whatever it is told to. */
export function createFakePush(): PushService & { emit(message: PushMessage): void } {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    register: async () => 'fake-token',
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (message) => listeners.forEach((listener) => listener(message)),
  };
}
