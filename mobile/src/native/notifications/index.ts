import type { AppConfig } from '../../config/AppConfig';
import { createInboxPushService } from '../../services/createInboxPushService';
import type { NotificationServices } from '../../services/notifications';
import { createNotifier } from './createNotifier';

export const nativeNotificationServices = (_config: AppConfig): NotificationServices => ({
  createPushService: createInboxPushService,
  notifier: createNotifier(),
});
