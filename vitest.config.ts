import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/workerCount.ts';

const SHARED_OPTIONS = {
  setupFiles: ['test/support/seedPropertyTests.ts'],
  expect: { poll: { timeout: 10_000 } },
};

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    projects: [
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'unit',
          // Loading the server's modules once a worker, not once a file, saves a second on each file.
          isolate: false,
          globalSetup: 'test/support/templateDatabase.ts',
          include: [
            '{domain,server,hub,console}/src/**/*.test.ts',
            'dev/**/*.test.ts',
            'test/{access,formats,integration}/**/*.test.ts',
          ],
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      ...['interop', 'faults', 'footage'].map(name => ({
        test: {
          ...SHARED_OPTIONS,
          name,
          include: [`test/${name}/**/*.test.ts`],
          globalSetup:
            name === 'faults' ? 'test/faults/support/globalSetup.ts' : [],
          testTimeout: 180_000,
          hookTimeout: 180_000,
          fileParallelism: false,
        },
      })),
    ],
  },
});
