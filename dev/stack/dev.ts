import { rmSync, writeFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { describeLogins } from '../demo/describeLogins';
import { planStack } from './planStack';
import { runProgram } from './runProgram';
import { runWithTeardown } from './runWithTeardown';
import { runningStack, STACK_FILE } from './Stack';
import { serveApp } from './startApp';
import { startEmulators } from './startEmulators';
import { StartError } from './StartError';
import { startSite } from './startSite';

const QUARTER_OF_AN_HOUR = 15 * 60_000;
const withDemo = process.env.DEMO !== 'off';

runWithTeardown(async (onStop) => {
  const running = runningStack();
  if (running) throw new StartError(`Hourwell already runs from this checkout, at ${running.appUrl}.`);

  const stack = await planStack(onStop);
  console.log('Starting the emulators, the sign-in page and the app…');
  const [demoExitCode] = await Promise.all([
    withDemo && runProgram(['tsx', 'dev/demo/load.ts'], onStop),
    startEmulators(stack, onStop, { watch: true }),
    startSite(stack),
    serveApp(stack, onStop),
  ]);
  writeFileSync(STACK_FILE, JSON.stringify(stack, null, 2));
  onStop(() => rmSync(STACK_FILE, { force: true }));

  if (demoExitCode) console.error('The demo data is incomplete; see above.');
  console.log(
    `\nHourwell is running at ${stack.appUrl}\n\n${withDemo ? describeLogins() : ''}Ctrl-C stops it.`,
  );

  for (;;) {
    await pause(QUARTER_OF_AN_HOUR);
    await runProgram(['tsx', 'dev/functions/scheduled.ts'], onStop);
  }
});
