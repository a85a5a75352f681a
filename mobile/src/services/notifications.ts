import type { Instant } from '@hourwell/domain/calendar';
import type { PushMessage } from '@hourwell/domain/notifications';
import type { Session } from '../store/Session';
import type { Unsubscribe } from './core';

/** How messages from the server reach this phone. */
export interface PushService {
  /** Resolves to the token under which this phone receives. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** Android lists each channel by name in the app's settings. */
  channel: { id: string; name: string };
  /** Handed back when it is pressed. */
  payload: string;
}

/** The phone's own notifications. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Shows also while the app is closed. `at` lies in the future. */
  schedule(notification: LocalNotification, at: Instant): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Removes it, whether shown or scheduled. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also tells of a press from before anyone listened, such as the one that started the app. */
  onPress(listener: (payload: string) => void): Unsubscribe;
}

export interface NotificationServices {
  createPushService(session: Session): PushService;
  notifier: Notifier;
}
