import { listColleagues } from '@hourwell/api/colleagues';
import { route, type ServerFeature } from '../../server';
import { findColleagues } from './findColleagues';
import { refreshAfterImport, refreshDuePresence } from './refreshPresence';

export const colleaguesFeature: ServerFeature = {
  routes: [route(listColleagues, findColleagues)],
  afterImport: refreshAfterImport,
  scheduled: refreshDuePresence,
};
