import { defineConfig } from 'vitest/config';

const TESTS = 'test/**/*.test.{ts,tsx}';
const TESTS_WITH_MOCKS = 'test/device/**/*.test.{ts,tsx}';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seed.ts'],
    // The default leaves a core free, but these tests often wait for PostgreSQL and Chromium.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'device', include: [TESTS_WITH_MOCKS] } },
      // Without isolation, a worker imports the server once, and not for each file.
      {
        extends: true,
        test: { name: 'main', include: [TESTS], exclude: [TESTS_WITH_MOCKS], isolate: false },
      },
    ],
  },
});
