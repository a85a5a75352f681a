import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin.ts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The `.web` files are the libraries' own; Hourwell has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const worklets = workletsPlugin(here('../../.dev/worklets'));

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: here('.'),
    cacheDir: here('../../.dev/vite'),
    plugins: [worklets, react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      dedupe: ['react', 'react-dom', 'react-native-web'],
      extensions,
      // Without `jsnext:main`, which would give moment's locales a second copy of moment.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: { extensions },
        moduleTypes: { '.js': 'jsx' },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: 10_000,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'app.html', 'signed-in.html'].map(here),
        moduleTypes: { '.js': 'jsx' },
      },
    },
  };
});
