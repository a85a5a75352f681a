import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

const { version } = createRequire(import.meta.url)('react-native-worklets/package.json');

const transform = (source: string, filename: string) =>
  transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
  })?.code ?? source;

/** Reanimated needs its Babel plugin wherever a worklet is written, as under Metro. It is slow, hence the cache. */
export const workletsPlugin = (cacheFolder: string) =>
  ({
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /(\/mobile\/src\/|react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\/).*\.(tsx?|js)$/,
        code: /worklet|reanimated|Gesture\./,
      },
      handler(source: string, filename: string) {
        const cached = join(cacheFolder, hash('sha256', version + filename + source));
        if (!existsSync(cached)) {
          mkdirSync(cacheFolder, { recursive: true });
          writeFileSync(cached, transform(source, filename));
        }
        return { code: readFileSync(cached, 'utf8'), map: null };
      },
    },
  }) satisfies Plugin;
