import { panelSettings } from '../../browser/panel/panelSettings';
import { createFakeNotifier, EMPTY_TRAY } from './createFakeNotifier';
import { createFakePush } from './createFakePush';

export const useTray = panelSettings('notifications', EMPTY_TRAY);
export const notifier = createFakeNotifier(useTray);
export const fakePush = createFakePush();
