/** Screen tests (*.test.tsx) render the whole app under the preset of `platform`. */
function createScreenProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: '<rootDir>/dev/testing/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/{src,dev,modules,plugins,scripts}/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
