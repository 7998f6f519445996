const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '<rootDir>/dev/testing/esbuild-transformer.js' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

// `watchPlugins` is a global option, which a project may not set.
function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/{components,hooks,context,native}/**/__tests__/*.test.{ts,tsx}'],
    // The screens reach the emulators through Firebase's Node builds.
    testEnvironment: '<rootDir>/dev/testing/screen-environment.js',
    resolver: '<rootDir>/dev/testing/screen-resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-screens.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The Firebase SDKs keep their connections and timers open.
  forceExit: true,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{constants,domain,services,utils,dev}/**/__tests__/*.test.ts'],
      testPathIgnorePatterns: ['\\.emulator\\.test\\.ts$'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: [
        '<rootDir>/functions/**/__tests__/**/*.test.ts',
        '<rootDir>/{services,dev}/**/__tests__/*.emulator.test.ts',
      ],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
