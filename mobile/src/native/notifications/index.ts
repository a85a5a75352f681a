import type { AppConfig } from '../../config/AppConfig';
import type { NotificationServices } from '../../services/notifications';

export const nativeNotificationServices = (_config: AppConfig): NotificationServices => ({});
