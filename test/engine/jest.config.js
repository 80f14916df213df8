const { projects } = require('../../jest.config');

// A sanitizer's runtime is preloaded for Node only. The servers and tools that tests start would
// inherit it.
delete process.env.LD_PRELOAD;

module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'engine',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/engine/**/*.test.ts'],
  testTimeout: 120_000,
};
