import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import type { OnStop } from './runWithTeardown';
import { fromRoot } from './Stack';

/** Runs one of the project's tools to its end, and gives its exit code. */
export async function runProgram([program = '', ...rest]: string[], onStop: OnStop): Promise<number> {
  const PATH = [fromRoot('node_modules/.bin'), process.env.PATH].join(delimiter);
  // Vite stops when its input ends, so the input is a pipe that stays open for as long as we run.
  const child = spawn(program, rest, {
    cwd: fromRoot(''),
    env: { ...process.env, PATH },
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  onStop(() => child.kill() && exited);
  const [code] = await exited;
  return code ?? 1;
}
