const {createNodeProject, createPlatformProject} = require('../support/jestProjects');

module.exports = {
  rootDir: '../..',
  testTimeout: 60_000,
  projects: [
    createNodeProject('recordings', {testMatch: ['<rootDir>/tests/recordings/**/*.test.ts']}),
    createPlatformProject('recorded-screens', 'ios', {testMatch: ['<rootDir>/tests/recordings/**/*.test.tsx']}),
  ],
};
