import { defineConfig } from 'vitest/config';

const onEmulators = { testTimeout: 90_000, hookTimeout: 180_000, fileParallelism: false };

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,backend}/**/*.test.ts', 'dev/{stack,release,tools}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'server', include: ['dev/server-tests/**/*.test.ts'], ...onEmulators } },
      { test: { name: 'faults', include: ['dev/faults/**/*.test.ts'], ...onEmulators } },
    ],
  },
});
