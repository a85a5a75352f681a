import { createInboxPushService } from '@hourwell/mobile/src/services/createInboxPushService';
import type { NotificationServices } from '@hourwell/mobile/src/services/notifications';
import { fakePush, notifier } from './pretendPhone';

export { NotificationPanel } from './NotificationPanel';

/** The real inbox delivers here too; the panel's test messages come on top. */
export const notificationStandIns = (): NotificationServices => ({
  notifier,
  createPushService(session) {
    const inbox = createInboxPushService(session);
    return {
      register: inbox.register,
      onMessage(listener) {
        const stops = [inbox.onMessage(listener), fakePush.onMessage(listener)];
        return () => stops.forEach((stop) => stop());
      },
    };
  },
});
