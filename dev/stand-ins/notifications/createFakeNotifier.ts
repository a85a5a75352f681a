import type { Instant } from '@hourwell/domain/calendar';
import type { LocalNotification, Notifier } from '@hourwell/mobile/src/services/notifications';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const EMPTY_TRAY = {
  allowed: true,
  shown: [] as LocalNotification[],
  scheduled: [] as (LocalNotification & { at: Instant })[],
};

/** A phone's notification tray. It keeps every showing, so that a double can be seen. */
export function createFakeNotifier(tray: StoreApi<typeof EMPTY_TRAY> = createStore(() => EMPTY_TRAY)) {
  let onPress: ((payload: string) => void) | null = null;
  const scheduledExcept = (id: string) => tray.getState().scheduled.filter((other) => other.id !== id);

  const notifier: Notifier = {
    isAllowed: async () => tray.getState().allowed,
    askPermission: async () => undefined,
    openSettings: async () => tray.setState({ allowed: true }),
    async show(notification) {
      if (tray.getState().allowed) tray.setState(({ shown }) => ({ shown: [notification, ...shown] }));
    },
    schedule: async (notification, at) =>
      tray.setState({ scheduled: [...scheduledExcept(notification.id), { ...notification, at }] }),
    scheduledIds: async () => tray.getState().scheduled.map(({ id }) => id),
    cancel: async (id) =>
      tray.setState(({ shown }) => ({
        shown: shown.filter((other) => other.id !== id),
        scheduled: scheduledExcept(id),
      })),
    cancelAll: async () => tray.setState({ shown: [], scheduled: [] }),
    onPress(listener) {
      onPress = listener;
      return () => (onPress = null);
    },
  };

  return {
    ...notifier,
    tray,
    async press({ id, payload }: LocalNotification) {
      await notifier.cancel(id);
      onPress?.(payload);
    },
    /** Lets the time of a scheduled notification come. */
    async ring(notification: LocalNotification) {
      tray.setState({ scheduled: scheduledExcept(notification.id) });
      await notifier.show(notification);
    },
  };
}
