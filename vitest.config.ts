import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/workerCount';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seedPropertyTests.ts'],
    maxWorkers: WORKER_COUNT,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          // Loading the server's modules once a worker, not once a file, saves a second on each file.
          isolate: false,
          include: [
            '{domain,server,hub,console}/src/**/*.test.ts',
            'dev/**/*.test.ts',
            'test/{access,formats,integration}/**/*.test.ts',
          ],
        },
      },
      ...['interop', 'faults', 'footage'].map(name => ({
        extends: true as const,
        test: {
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
