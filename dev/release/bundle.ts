import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { fromRoot } from '../stack/Stack';

const run = (folder: string, program: string, ...options: string[]) =>
  execFileSync(program, options, { cwd: fromRoot(folder), stdio: ['ignore', 'ignore', 'inherit'] });

for (const platform of ['android', 'ios']) {
  const folder = fromRoot(`mobile/dist/${platform}`);
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, { recursive: true });
  const options = {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': folder,
  };
  run(
    'mobile',
    'react-native',
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const fromDev = sources.filter((source) =>
    resolve(fromRoot('mobile'), source).startsWith(fromRoot('dev/')),
  );
  if (fromDev.length > 0)
    throw new Error(`The ${platform} bundle holds development code: ${fromDev.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(bundle).size / 1e6).toFixed(1)} MB, nothing from dev/`,
  );
}

run('backend', 'tsx', 'build.ts');
console.log('functions: backend/dist, nothing from dev/');
