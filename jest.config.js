const {createNodeProject, createPlatformProject} = require('./tests/support/jestProjects');

module.exports = {
  testTimeout: 60_000,
  // Each screen test file leaves its copy of React Native in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(relay|tests/relay|tests/recordings|services/native)/'],
    }),
    createNodeProject('relay', {
      testMatch: ['<rootDir>/relay/**/*.test.ts', '<rootDir>/tests/relay/**/*.test.ts'],
    }),
    createPlatformProject('components', 'ios', {
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/native/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/'],
    }),
    ...['ios', 'android'].map(platform =>
      createPlatformProject(platform, platform, {
        testMatch: ['<rootDir>/tests/**/*.test.tsx'],
        testPathIgnorePatterns: ['<rootDir>/tests/recordings/'],
      }),
    ),
  ],
};
