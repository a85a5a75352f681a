import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import { bundleOptions } from '../../backend/bundleOptions';
import { freePort } from './planStack';
import type { OnStop } from './runWithTeardown';
import { fromRoot, HOST, isAlive, portOf, PROJECT_ID, type Stack } from './Stack';
import { StartError } from './StartError';

const LOG = '.dev/emulators.log';

function writeJson(file: string, content: object) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(content, null, 2));
}

async function buildFunctions({ folder }: Stack, onStop: OnStop, watch: boolean) {
  const dependencies = { 'firebase-admin': '*', 'firebase-functions': '*' };
  writeJson(join(folder, 'functions/package.json'), { type: 'module', main: 'index.js', dependencies });
  const bundler = await context(bundleOptions(fromRoot('dev/functions/index.ts'), join(folder, 'functions')));
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();
}

async function configure({ folder, serverUrl, authUrl, firestoreUrl }: Stack) {
  const at = (port: number) => ({ host: HOST, port });
  copyFileSync(fromRoot('backend/firestore.rules'), join(folder, 'firestore.rules'));
  writeJson(join(folder, 'firebase.json'), {
    functions: { source: 'functions', runtime: 'nodejs22' },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: at(portOf(authUrl)),
      functions: at(portOf(serverUrl)),
      firestore: { ...at(portOf(firestoreUrl)), websocketPort: await freePort() },
      hub: at(await freePort()),
      logging: at(await freePort()),
      eventarc: at(await freePort()),
      tasks: at(await freePort()),
      ui: { enabled: false },
    },
  });
  // With these settings of its own, the CLI sends no usage figures and fetches no news.
  writeJson(join(folder, 'config/configstore/firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
}

/** Each call that finds no free process starts one, which takes seconds, and Home makes four calls at once. */
async function warmFunctions({ serverUrl }: Stack) {
  const answers = await Promise.all(
    [...Array(4).fill('api'), 'exchangeToken'].map((name) =>
      fetch(`${serverUrl}/${name}/warm`, { method: 'POST' }),
    ),
  );
  if (answers.some(({ headers }) => !headers.get('Content-Type')?.includes('json')))
    throw new StartError(`The functions did not load; see ${LOG}.`);
}

/** Auth, Firestore and Functions. With `watch`, the functions follow changes to their source. */
export async function startEmulators(stack: Stack, onStop: OnStop, { watch = false } = {}) {
  await Promise.all([buildFunctions(stack, onStop, watch), configure(stack)]);

  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: stack.folder,
      // In a group of its own it gets one signal, ours; a second would make it leave Firestore running.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: join(stack.folder, 'config'),
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exited = once(cli, 'exit');
  onStop(async () => {
    if (cli.kill('SIGINT')) await exited;
    // The CLI can leave a process of the functions behind in its group.
    if (cli.pid && isAlive(-cli.pid)) process.kill(-cli.pid, 'SIGKILL');
  });

  const log = createWriteStream(fromRoot(LOG));
  let lastError = '';
  const ready = new Promise<void>((resolve) => {
    for (const input of [cli.stdout, cli.stderr])
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (line.includes('All emulators ready')) resolve();
        if (line.includes('Error:')) lastError = ` (${line.trim()})`;
        if (line.includes('"severity":"ERROR"')) console.error(line.replaceAll('\\n', '\n'));
      });
  });
  void exited.then(() => {
    throw new StartError(`The emulators stopped${lastError}; see ${LOG}.`);
  });
  await ready;
  await warmFunctions(stack);
}
