const { projects } = require('../../jest.config');

// A sanitizer's runtime is preloaded for Node only. The servers and tools that tests start would
// inherit it.
delete process.env.LD_PRELOAD;

module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'engine',
  rootDir: '../..',
  // The soak tests take minutes, so only `npm run test:soak` runs them.
  testMatch: process.env.FAIRLEAD_SOAK
    ? ['<rootDir>/test/engine/soak.test.ts']
    : ['<rootDir>/test/engine/**/*.test.ts', '!**/soak.test.ts'],
  testTimeout: 120_000,
};
