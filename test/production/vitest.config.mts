import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    // The slow ones wait for the worker's sweeps, which come once a minute.
    include: [mode === 'faults' ? 'test/production/*.slow.ts' : 'test/production/*.test.ts'],
    globalSetup: 'test/production/support/build.ts',
    fileParallelism: false,
    isolate: false,
    testTimeout: mode === 'faults' ? 600_000 : 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
}));
