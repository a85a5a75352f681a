import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { runProgram } from './runProgram';
import type { OnStop } from './runWithTeardown';
import { HOST, portOf, type Stack } from './Stack';
import { StartError } from './StartError';

const vite = (onStop: OnStop, ...rest: string[]) =>
  runProgram(
    [
      'vite',
      ...rest,
      '--config',
      'dev/browser/vite.config.ts',
      '--logLevel',
      'warn',
      '--clearScreen',
      'false',
    ],
    onStop,
  );

async function serve({ appUrl }: Stack, onStop: OnStop, ...command: string[]) {
  void vite(onStop, ...command, '--host', HOST, '--port', String(portOf(appUrl)), '--strictPort').then(() => {
    throw new StartError(`The app could not be served at ${appUrl}; see above.`);
  });
  while (!(await fetch(`${appUrl}/signed-in.html`).catch(() => null))) await pause(200);
}

/** The app in the browser, following changes to its source. */
export const serveApp = (stack: Stack, onStop: OnStop) => serve(stack, onStop, 'dev');

/** The app in the browser, built once, which loads far quicker in tests. */
export async function serveBuiltApp(stack: Stack, onStop: OnStop) {
  const outDir = ['--outDir', join(stack.folder, 'app')];
  if ((await vite(onStop, 'build', ...outDir, '--emptyOutDir')) !== 0)
    throw new StartError('The app did not build; see above.');
  await serve(stack, onStop, 'preview', ...outDir);
}
