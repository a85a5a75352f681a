import {
  collectNotices,
  getNoticeSummary,
  listNotices,
  markAllNoticesRead,
  markNoticeRead,
} from '@hourwell/api/notifications';
import { route, type ServerFeature } from '../../server';
import { collect, deleteOldNotices, readAll, readOne, summarise } from './inbox';
import { pageNotices } from './noticeRepository';

export const notificationsFeature: ServerFeature = {
  routes: [
    route(listNotices, ({ db, caller }, { cursor }) => pageNotices(db, caller.id, cursor)),
    route(collectNotices, collect),
    route(getNoticeSummary, summarise),
    route(markNoticeRead, readOne),
    route(markAllNoticesRead, readAll),
  ],
  scheduled: deleteOldNotices,
};
