import type { NotificationServices } from '@hourwell/mobile/src/services/notifications';

export const notificationStandIns = (): NotificationServices => ({});
export const NotificationPanel = () => null;
