const path = require('node:path');
const [packagePattern, ...otherPatterns] = require('jest-expo/jest-preset').transformIgnorePatterns;

// Keeps Node's fetch. The expo/fetch mock of jest-expo resolves with no status and no body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const commonOptions = {
  rootDir: path.resolve(__dirname, '../..'),
  modulePaths: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

/** A project for code that does not import React Native. */
function createNodeProject(displayName, options) {
  return {
    ...commonOptions,
    displayName,
    testEnvironment: 'node',
    transform: {
      '\\.[jt]sx?$': ['babel-jest', {presets: ['babel-preset-expo'], caller: {name: 'jest', isServer: true}}],
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpLogger.ts'],
    ...options,
  };
}

/** A project that runs on the jest-expo preset of `platform`. */
function createPlatformProject(displayName, platform, options) {
  return {
    ...commonOptions,
    displayName,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpLogger.ts', '<rootDir>/tests/support/setUpNativeMocks.js'],
    transformIgnorePatterns: [
      packagePattern.replace('.pnpm|', '.pnpm|@shopify/flash-list|gifted-charts-core|'),
      ...otherPatterns,
    ],
    ...options,
  };
}

module.exports = {createNodeProject, createPlatformProject};
