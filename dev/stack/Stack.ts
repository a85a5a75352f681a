import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const PROJECT_ID = 'demo-hourwell';
export const HOST = '127.0.0.1';

export const portOf = (url: string) => Number(new URL(url).port);

export const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Written by `npm run dev`, so that other commands in the same checkout find it. */
export const STACK_FILE = fromRoot('.dev/stack.json');

/** Where the parts of a running stack are. */
export interface Stack {
  pid: number;
  /** Holds all that the stack writes, and goes when it stops. */
  folder: string;
  /** The app in the browser, with its panel. */
  appUrl: string;
  /** The functions lie under it. */
  serverUrl: string;
  authUrl: string;
  firestoreUrl: string;
  /** Each organisation's OpenID Connect provider lies under it, by company identifier. */
  providersUrl: string;
  files: { url: string; folder: string; secret: string };
}

export function isAlive(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

export function runningStack(): Stack | null {
  if (process.env.HOURWELL_STACK) return JSON.parse(process.env.HOURWELL_STACK);
  const stack: Stack | null = existsSync(STACK_FILE) ? JSON.parse(readFileSync(STACK_FILE, 'utf8')) : null;
  return stack && isAlive(stack.pid) ? stack : null;
}

export function currentStack(): Stack {
  const stack = runningStack();
  if (!stack) throw new Error('The emulators are not running. Start them with `npm run dev`.');
  return stack;
}

/** The environment in which a process talks to this stack, and never to Google. */
export const environmentOf = (stack: Stack) => ({
  HOURWELL_STACK: JSON.stringify(stack),
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: new URL(stack.firestoreUrl).host,
  FIREBASE_AUTH_EMULATOR_HOST: new URL(stack.authUrl).host,
  METADATA_SERVER_DETECTION: 'none',
  VITE_SERVER_URL: stack.serverUrl,
  VITE_AUTH_URL: stack.authUrl,
  VITE_PROJECT_ID: PROJECT_ID,
});
