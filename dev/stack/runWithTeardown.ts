import { StartError } from './StartError';

export type OnStop = (step: () => unknown) => void;

/** Runs `main`, and undoes what it started, last first, however it ends: Ctrl-C and uncaught errors included. */
export function runWithTeardown(main: (onStop: OnStop) => Promise<number>) {
  const steps: (() => unknown)[] = [];
  let stopping = false;

  async function stop(exitCode: number) {
    if (stopping) return;
    stopping = true;
    for (let step = steps.pop(); step; step = steps.pop())
      await Promise.resolve().then(step).catch(console.error);
    process.exit(exitCode);
  }

  function fail(error: unknown) {
    if (!stopping) console.error(error instanceof StartError ? error.message : error);
    return stop(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(130));
  process.on('uncaughtException', fail);
  main((step) => steps.push(step)).then(stop, fail);
}
