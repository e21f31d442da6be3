import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// The app shows dates in the phone's time zone, which must not depend on the developer's.
process.env.TZ = 'UTC';

const TRANSFORMED_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|lucide-react-native|@shopify/flash-list';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/harness/phone/environment.mjs',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
    setupFilesAfterEnv: ['<rootDir>/test/harness/phone/setup.ts'],
  };
}

// Files named *.test.ts need no React Native and run under Vitest instead.
export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/harness/phone/global-setup.mjs',
  globalTeardown: '<rootDir>/test/harness/phone/global-teardown.mjs',
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
