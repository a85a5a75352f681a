import type { Instant } from '@hourwell/domain/calendar';
import type { Notice } from '@hourwell/domain/notifications';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

type StoredNotice = Notice & { userId: string };

const notices = defineCollection<StoredNotice>('notices');
const newest = defineQuery(notices, { where: ['userId'], orderBy: 'at', descending: true });
const newestByRead = defineQuery(notices, { where: ['userId', 'read'], orderBy: 'at', descending: true });
const oldest = defineQuery(notices, { orderBy: 'at' });

const keyOf = (userId: string, id: string) => `${userId}.${id}`;

export const getNotices = (db: Database, userId: string, ids: readonly string[]) =>
  db.getMany(
    notices,
    ids.map((id) => keyOf(userId, id)),
  );

export const pageNotices = (db: Database, userId: string, cursor: string | null) =>
  db.page(newest({ userId }), cursor);

export const listUnreadNotices = (
  db: Database,
  userId: string,
  sent: { from?: Instant; to?: Instant },
  limit?: number,
) => db.list(newestByRead({ userId, read: false }, sent), limit);

export const countUnreadNotices = (db: Database, userId: string) =>
  db.count(newestByRead({ userId, read: false }));

export const listNoticesBefore = (db: Database, before: Instant, limit: number) =>
  db.list(oldest({}, { before }), limit);

export const putNotice = (tx: Transaction, userId: string, notice: Notice) =>
  tx.put(notices, keyOf(userId, notice.id), { ...notice, userId });

export const deleteNotice = (tx: Transaction, { userId, id }: Pick<StoredNotice, 'userId' | 'id'>) =>
  tx.delete(notices, keyOf(userId, id));
