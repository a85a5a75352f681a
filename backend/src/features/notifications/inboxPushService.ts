import { putNotice } from './noticeRepository';
import type { PushService } from './PushService';

/** Push without a vendor: the message is put in the person's inbox, from which their app collects it. */
export const inboxPushService: PushService = {
  send: ({ now }, tx, userId, message) => putNotice(tx, userId, { ...message, at: now, read: false }),
};
