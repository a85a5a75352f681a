import type { Collected, NoticeSummary } from '@hourwell/api/notifications';
import { addMinutes, type Instant, instant } from '@hourwell/domain/calendar';
import { MINUTES_PER_DAY } from '@hourwell/domain/minutes';
import type { Notice } from '@hourwell/domain/notifications';
import type { CallContext, Context, Transaction } from '../../server';
import { upcomingReminders } from '../tasks/reminders';
import {
  countUnreadNotices,
  deleteNotice,
  getNotices,
  listNoticesBefore,
  listUnreadNotices,
  putNotice,
} from './noticeRepository';

/** A notice bears the time at which its work began, and that work can commit minutes later. */
const LATE_COMMIT_MINUTES = 15;
const MOST_AT_ONCE = 10;
const KEPT_DAYS = 90;
const DELETED_PER_RUN = 500;

export async function collect(
  { db, caller, now }: CallContext,
  { token }: { token: string | null },
): Promise<Collected> {
  const certainUntil = addMinutes(now, -LATE_COMMIT_MINUTES);
  const from = instant(Math.min(Number(token ?? certainUntil), certainUntil));
  const unread = await listUnreadNotices(db, caller.id, { from }, MOST_AT_ONCE);
  return { messages: unread.reverse(), token: String(certainUntil) };
}

export async function summarise(ctx: CallContext): Promise<NoticeSummary> {
  const [unread, reminders] = await Promise.all([
    countUnreadNotices(ctx.db, ctx.caller.id),
    upcomingReminders(ctx),
  ]);
  return { unread, reminders };
}

export function markAsRead(tx: Transaction, userId: string, notices: readonly Notice[]) {
  for (const notice of notices) if (!notice.read) putNotice(tx, userId, { ...notice, read: true });
}

export const readOne = ({ db, caller }: CallContext, { id }: { id: string }) =>
  db.transaction(async (tx) => {
    markAsRead(tx, caller.id, await getNotices(tx, caller.id, [id]));
    return null;
  });

export const readAll = ({ db, caller }: CallContext, { until }: { until: Instant }) =>
  db.transaction(async (tx) => {
    markAsRead(tx, caller.id, await listUnreadNotices(tx, caller.id, { to: until }));
    return null;
  });

export async function deleteOldNotices({ db, now }: Context) {
  const old = await listNoticesBefore(db, addMinutes(now, -KEPT_DAYS * MINUTES_PER_DAY), DELETED_PER_RUN);
  if (old.length > 0) await db.transaction((tx) => old.forEach((notice) => deleteNotice(tx, notice)));
}
