const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  // nanoevents ships only as an ES module.
  transformIgnorePatterns: transformIgnorePatterns.map((path) => `${path}(?!nanoevents)`),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/support/setup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  // On two cores, Jest would use one.
  maxWorkers: 2,
};
