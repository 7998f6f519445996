const { projects, forceExit } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'emulator'),
  displayName: 'faults',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/faults/*.test.ts'],
  testTimeout: 120_000,
  maxConcurrency: 4,
  forceExit,
  // The app logs each fault that it recovers from.
  silent: true,
};
