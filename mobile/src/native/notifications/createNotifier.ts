import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifier } from '../../services/notifications';

/** On Android, Notifee reads the title and the body as HTML. */
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const forNotifee = async ({
  id,
  title,
  body,
  channel,
  payload,
}: LocalNotification): Promise<Notification> => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: { payload },
  android: {
    channelId: await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH }),
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

/** Call it once, as the bundle loads: Notifee wants its background handler before anything renders. */
export function createNotifier(): Notifier {
  let listener: ((payload: string) => void) | null = null;
  let unheard: string | null = null;
  const pressedIds = new Set<string | undefined>();

  function pressed(notification?: Notification) {
    const payload = notification?.data?.payload;
    if (typeof payload !== 'string') return;
    pressedIds.add(notification?.id);
    if (listener) listener(payload);
    else unheard = payload;
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) pressed(detail.notification);
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return {
    isAllowed: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    askPermission: async () => void (await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async show(notification) {
      await notifee.displayNotification(await forNotifee(notification));
    },
    async schedule(notification, timestamp) {
      await notifee.createTriggerNotification(await forNotifee(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // An inexact alarm rings in Doze too, and needs no special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    scheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress(next) {
      listener = next;
      if (unheard) next(unheard);
      unheard = null;
      // iOS tells of the press that started the app with an event. Android has to be asked, and
      // may answer with a press that was told before.
      if (Platform.OS === 'android')
        void notifee.getInitialNotification().then((initial) => {
          if (initial && !pressedIds.has(initial.notification.id)) pressed(initial.notification);
        });
      return () => (listener = null);
    },
  };
}
