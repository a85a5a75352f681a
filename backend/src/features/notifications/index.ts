import type { ServerFeature } from '../../server';

export const notificationsFeature: ServerFeature = {};
