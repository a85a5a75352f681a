import type { FunctionName } from '@hourwell/api';
import { type HttpsOptions, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { features } from './features';
import { REGION } from './region';
import type { Server } from './server';
import { createApp } from './server/createApp';
import { runScheduled } from './server/runScheduled';
import type { ServerServices } from './services/ServerServices';

/** `createServices` runs at the first call, since a deploy loads this module without credentials. */
export function createFunctions(createServices: () => ServerServices, served = features) {
  let server: Server | undefined;
  const started = () => (server ??= { services: createServices(), features: served });
  const serve = (name: FunctionName, options: HttpsOptions) =>
    onRequest({ region: REGION, invoker: 'public', ...options }, createApp(name, started));

  return {
    api: serve('api', { memory: '512MiB', timeoutSeconds: 60 }),
    exchangeToken: serve('exchangeToken', { memory: '512MiB', timeoutSeconds: 30, maxInstances: 10 }),
    readReceipt: serve('readReceipt', {
      memory: '2GiB',
      cpu: 2,
      concurrency: 2,
      timeoutSeconds: 120,
      maxInstances: 20,
    }),
    scheduledWork: onSchedule(
      { region: REGION, schedule: '*/15 * * * *', memory: '1GiB', timeoutSeconds: 540, maxInstances: 1 },
      () => runScheduled(started()),
    ),
  };
}
