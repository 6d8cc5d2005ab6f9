import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The app's *.test.tsx files mount components, and run under jest-expo.
    include: ['{contract,server,app,dev,test,bench}/**/*.test.ts'],
    exclude: [...defaultExclude, 'test/production/**'],
    globalSetup: 'test/support/templates.ts',
    setupFiles: 'test/support/seed-properties.ts',
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
