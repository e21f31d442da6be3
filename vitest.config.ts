import { defineConfig } from 'vitest/config';

// Files named *.test.tsx render React Native and run under Jest instead.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev,scripts,test}/**/*.test.ts'],
    globalSetup: 'test/harness/template-database.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    restoreMocks: true,
  },
});
