import { planStack } from './planStack';
import { runProgram } from './runProgram';
import { type OnStop, runWithTeardown } from './runWithTeardown';
import { environmentOf, runningStack } from './Stack';
import { serveBuiltApp } from './startApp';
import { startEmulators } from './startEmulators';

// withStack.ts "command" ["command" …] [-- arguments for each command]
const given = process.argv.slice(2);
const cut = given.includes('--') ? given.indexOf('--') : given.length;
const [commands, appended] = [given.slice(0, cut), given.slice(cut + 1)];

async function startStack(onStop: OnStop) {
  const stack = await planStack(onStop);
  const needsBrowser = commands.some((command) => /playwright|bench\/app/.test(command));
  await Promise.all([
    startEmulators(stack, onStop),
    import('./startSite').then(({ startSite }) => startSite(stack)),
    needsBrowser && serveBuiltApp(stack, onStop),
  ]);
  return stack;
}

runWithTeardown(async (onStop) => {
  // The server benchmark fills and empties the database, so it never borrows the one of `npm run dev`.
  const borrowed = commands.some((command) => command.includes('bench/server')) ? null : runningStack();
  Object.assign(process.env, environmentOf(borrowed ?? (await startStack(onStop))));
  for (const command of commands) {
    const exitCode = await runProgram([...command.split(' '), ...appended], onStop);
    if (exitCode !== 0) return exitCode;
  }
  return 0;
});
