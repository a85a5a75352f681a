import { type Instant, instantSchema } from '@hourwell/domain/calendar';
import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import type { Notice, PushMessage } from '@hourwell/domain/notifications';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

/** The caller's inbox, newest first. */
export const listNotices = defineRead('notifications/list', z.strictObject({ cursor: cursorSchema })).returns<
  Page<Notice>
>();

export interface Collected {
  /** Unread and new since the token, oldest first. One can come again in the next answers. */
  messages: PushMessage[];
  /** Where the next collection starts. */
  token: string;
}

/** A phone with no token yet starts from the present. */
export const collectNotices = defineRead(
  'notifications/collect',
  z.strictObject({
    token: z
      .string()
      .regex(/^\d{1,15}$/)
      .nullable()
      .default(null),
  }),
).returns<Collected>();

export interface Reminder {
  at: Instant;
  message: PushMessage;
}

export interface NoticeSummary {
  unread: number;
  /** Of the open tasks that are due next, for the phone to schedule. */
  reminders: Reminder[];
}

export const getNoticeSummary = defineRead(
  'notifications/summary',
  z.strictObject({}),
).returns<NoticeSummary>();

export const markNoticeRead = defineWrite(
  'notifications/read',
  z.strictObject({ id: idSchema }),
).returns<null>();

/** What arrived after `until` has not been seen, and stays unread. */
export const markAllNoticesRead = defineWrite(
  'notifications/read-all',
  z.strictObject({ until: instantSchema }),
).returns<null>();
