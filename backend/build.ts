import { copyFileSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import { bundleOptions } from './bundleOptions';

const here = import.meta.dirname;
const outdir = resolve(here, 'dist');
const readManifest = (folder: string) =>
  JSON.parse(readFileSync(resolve(here, folder, 'package.json'), 'utf8'));

function installedVersion(name: string): string {
  const folders = createRequire(import.meta.url).resolve.paths(name) ?? [];
  return readManifest(folders.map((folder) => join(folder, name)).find(existsSync) ?? name).version;
}

rmSync(outdir, { recursive: true, force: true });
const { metafile } = await build({
  ...bundleOptions(join(here, 'src/index.ts'), outdir),
  absWorkingDir: join(here, '..'),
  metafile: true,
});

const fromDev = Object.keys(metafile.inputs).filter((path) => path.startsWith('dev/'));
if (fromDev.length > 0) throw new Error(`The functions hold development code: ${fromDev.join(', ')}`);

const code = readdirSync(outdir)
  .map((file) => readFileSync(join(outdir, file), 'utf8'))
  .join();
const libraries = ['.', '../packages/domain', '../packages/api']
  .flatMap((folder) => Object.keys(readManifest(folder).dependencies))
  .filter((name) => new RegExp(`["\`]${name}["/]`).test(code))
  .sort();

const manifest = {
  name: 'hourwell-functions',
  private: true,
  type: 'module',
  main: 'index.js',
  dependencies: Object.fromEntries(libraries.map((name) => [name, installedVersion(name)])),
};
writeFileSync(join(outdir, 'package.json'), JSON.stringify(manifest, null, 2));
copyFileSync(join(here, '../.npmrc'), join(outdir, '.npmrc'));
console.log(`Built ${outdir}`);
