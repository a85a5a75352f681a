import {
  collectNotices,
  getNoticeSummary,
  listNotices,
  markAllNoticesRead,
  markNoticeRead,
} from '@hourwell/api/notifications';
import { taskMessage } from '@hourwell/domain/notifications';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase } from './AccessCase';
import { mariasTask } from './tasks';

const mariasInbox = {
  as: 'maria',
  others: 'own-data',
  prepare: (org: TestOrganisation) => mariasTask(org).then(() => ({})),
} as const;

export const notificationsAccess: AccessCase[] = [
  accessCase(listNotices, mariasInbox),
  accessCase(collectNotices, mariasInbox),
  accessCase(getNoticeSummary, mariasInbox),
  accessCase(markNoticeRead, {
    ...mariasInbox,
    prepare: async (org) => ({ id: taskMessage(await mariasTask(org)).id }),
  }),
  accessCase(markAllNoticesRead, {
    ...mariasInbox,
    prepare: (org) => mariasTask(org).then(() => ({ until: org.now() })),
  }),
];
