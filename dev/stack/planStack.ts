import { randomInt, randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { REGION } from '@hourwell/backend/region';
import getPort, { portNumbers } from 'get-port';
import which from 'which';
import type { OnStop } from './runWithTeardown';
import { environmentOf, fromRoot, HOST, PROJECT_ID, type Stack } from './Stack';
import { StartError } from './StartError';

const PREREQUISITES = {
  java: 'Java is missing. The Firestore emulator needs it: install a JDK, version 17 or later.',
  firebase: 'The Firebase CLI is missing. Install it with `npm install --global firebase-tools@14`.',
};

/** Below the ports that the system hands to outgoing connections, and apart from other checkouts'. */
let lastPort = randomInt(550, 1500) * 20;
export const freePort = async () =>
  (lastPort = await getPort({ host: HOST, port: portNumbers(lastPort + 1, lastPort + 200) }));

async function appPort() {
  const wanted = Number(process.env.PORT);
  if (!wanted) return freePort();
  if ((await getPort({ host: HOST, port: wanted })) === wanted) return wanted;
  throw new StartError(`Port ${wanted} is busy. Set PORT to another, or unset it to get a free one.`);
}

/** Checks the prerequisites, chooses ports and a scratch folder, and points this process at them. */
export async function planStack(onStop: OnStop): Promise<Stack> {
  for (const [program, advice] of Object.entries(PREREQUISITES))
    if (!which.sync(program, { nothrow: true })) throw new StartError(advice);

  // The Functions emulator does not watch files under a folder whose name starts with a dot.
  const folder = fromRoot(`dev/dist/stack-${process.pid}`);
  for (const needed of [folder, fromRoot('.dev')]) mkdirSync(needed, { recursive: true });
  onStop(() => rmSync(folder, { recursive: true, force: true }));

  const address = async (port = freePort()) => `http://${HOST}:${await port}`;
  const siteUrl = await address();
  const stack: Stack = {
    pid: process.pid,
    folder,
    appUrl: await address(appPort()),
    serverUrl: `${await address()}/${PROJECT_ID}/${REGION}`,
    authUrl: await address(),
    firestoreUrl: await address(),
    providersUrl: `${siteUrl}/providers`,
    files: { url: `${siteUrl}/files`, folder: join(folder, 'files'), secret: randomUUID() },
  };
  Object.assign(process.env, environmentOf(stack));
  return stack;
}
