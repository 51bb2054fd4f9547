import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // No test mocks a module, so the files of a worker can share the loaded server.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
