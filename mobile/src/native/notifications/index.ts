import { createInboxPushService } from '../../services/createInboxPushService';
import type { NotificationServices } from '../../services/notifications';
import { createNotifier } from './createNotifier';

export const nativeNotificationServices = (): NotificationServices => ({
  createPushService: createInboxPushService,
  notifier: createNotifier(),
});
