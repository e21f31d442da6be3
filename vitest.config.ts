import { defaultExclude, defineConfig } from 'vitest/config';

const testOptions = { testTimeout: 60_000, hookTimeout: 120_000, restoreMocks: true };

// Files named *.test.tsx render React Native and run under Jest instead.
export default defineConfig({
  test: {
    globalSetup: 'test/harness/template-database.ts',
    projects: [
      {
        extends: false,
        test: {
          ...testOptions,
          name: 'node',
          include: ['{apps,packages,dev,scripts,test}/**/*.test.ts'],
          exclude: [...defaultExclude, 'test/console/**'],
        },
      },
      // A project's global setup runs only when one of its files does, so other runs skip the console's build.
      {
        extends: false,
        test: {
          ...testOptions,
          name: 'console',
          include: ['test/console/*.test.ts'],
          globalSetup: 'test/console/build.ts',
        },
      },
    ],
  },
});
