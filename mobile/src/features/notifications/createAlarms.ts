import { type Instant } from '@hourwell/domain/calendar';
import type { LocalNotification } from '../../services/notifications';
import type { Session } from '../../store/Session';
import { takeTurns } from '../../store/takeTurns';

const TIMES = 'notifications/alarms';
const MOST_REMEMBERED = 200;

export interface Alarm {
  at: Instant;
  notification: LocalNotification;
}

/** Reminders that the phone rings by itself. It remembers which, so that the server's copy is not shown too. */
export function createAlarms({ drafts, services }: Pick<Session, 'drafts' | 'services'>) {
  const { notifier, now } = services;
  const remembered = () => drafts.get<{ id: string; at: Instant }[]>(TIMES) ?? [];
  const inTurn = takeTurns();

  async function replace(alarms: readonly Alarm[]) {
    const wantedIds = alarms.map(({ notification }) => notification.id);
    for (const id of await notifier.scheduledIds()) if (!wantedIds.includes(id)) await notifier.cancel(id);

    const kept = remembered().filter(({ at }) => at <= now());
    for (const { notification, at } of alarms) {
      if (at <= now()) continue;
      await notifier.schedule(notification, at);
      kept.push({ id: notification.id, at });
    }
    await drafts.set(TIMES, kept.slice(-MOST_REMEMBERED));
  }

  return {
    has: (id: string) => remembered().some((alarm) => alarm.id === id),
    /** Makes these the only alarms. If that fails, the server's reminders still come. */
    set: (alarms: readonly Alarm[]) => inTurn(() => replace(alarms)).catch(() => undefined),
  };
}
