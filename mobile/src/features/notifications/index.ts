import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { createAlarms } from './createAlarms';
import { NotificationLifecycle } from './NotificationLifecycle';
import { NotificationsScreen } from './NotificationsScreen';
import { notificationTexts } from './notificationTexts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
    }
  }
}

export const notificationsFeature: Feature = {
  texts: [notificationTexts],
  screens: [defineScreen('Notifications', NotificationsScreen, notificationTexts, 'title')],
  Lifecycle: NotificationLifecycle,
  async onSignOut(session) {
    await createAlarms(session).set([]);
    await session.services.notifier.cancelAll();
  },
};
