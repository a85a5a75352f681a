import type { PushMessage } from '@hourwell/domain/notifications';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useSession } from '../../providers/SessionContext';
import type { LocalNotification } from '../../services/notifications';
import { refreshAfterWrite } from '../../store/lastLists';
import { createAlarms } from './createAlarms';
import { notificationTexts } from './notificationTexts';
import { useMutedKinds } from './useMutedKinds';
import { useNoticeSummary } from './useNoticeSummary';
import { useOpenMessage } from './useOpenMessage';
import { usePermission } from './usePermission';
import { useWording } from './useWording';

/** What a notification carries until it is pressed, which can be after the app is updated. */
interface Payload {
  format: 1;
  accountId: string;
  message: PushMessage;
}

/** Shows what the server pushes, schedules known deadlines, and follows a press. */
export function NotificationLifecycle() {
  const session = useSession();
  const { accountId } = session;
  const { notifier, createPushService } = session.services;
  const t = useTexts(notificationTexts);
  const language = useLanguage();
  const word = useWording();
  const open = useOpenMessage();
  const [muted] = useMutedKinds();
  const allowed = usePermission();
  const reminders = useNoticeSummary()?.reminders;
  const alarms = useMemo(() => createAlarms(session), [session]);

  function notificationOf(message: PushMessage): LocalNotification {
    const { title, lines } = word(message);
    return {
      id: message.id,
      title,
      body: lines.join(' · '),
      channel: { id: message.kind, name: t(`kinds.${message.kind}`) },
      payload: JSON.stringify({ format: 1, accountId, message } satisfies Payload),
    };
  }

  const show = useEffectEvent((message: PushMessage) => {
    if (!muted.includes(message.kind) && !alarms.has(message.id)) void notifier.show(notificationOf(message));
  });
  useEffect(() => {
    const push = createPushService(session);
    let refresh: ReturnType<typeof setTimeout>;
    const stop = push.onMessage((message) => {
      show(message);
      // Messages that arrive together share one refresh.
      clearTimeout(refresh);
      refresh = setTimeout(() => refreshAfterWrite(session.queryClient), 0);
    });
    // Offline, the service registers by itself once it gets through.
    push.register().catch(() => undefined);
    return stop;
  }, [createPushService, session]);

  const onPress = useEffectEvent(
    (payload: Payload) => payload.accountId === accountId && open(payload.message),
  );
  useEffect(() => notifier.onPress((payload) => onPress(JSON.parse(payload))), [notifier]);

  const setAlarms = useEffectEvent(() => {
    const wanted = muted.includes('reminder') ? [] : reminders;
    if (wanted)
      void alarms.set(wanted.map(({ at, message }) => ({ at, notification: notificationOf(message) })));
  });
  useEffect(() => setAlarms(), [reminders, muted, language, allowed]);

  return null;
}
