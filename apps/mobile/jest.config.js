const { resolveBabelOptions } = require('jest-expo/src/resolveBabelOptions');

/** Packages published as untranspiled source or as ES modules only. */
const TRANSFORMED = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@exodus',
  'uuid',
  'd3-',
  'internmap',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, options] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { ...resolveBabelOptions(__dirname), ...options }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // Tests that need no renderer run under Vitest.
    testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.ts$'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/styles.ts',
      // Its Node build, so that requests reach the real server.
      '^axios$': require.resolve('axios'),
      // Its source, as Metro takes it: the CommonJS build's worklets capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^@/(.*)$': '<rootDir>/$1',
    },
    // Each file in testing/__mocks__ stands in for the library of its name, in every test.
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/testing/global-setup.js',
  globalTeardown: '<rootDir>/testing/global-teardown.js',
  // The app's own timers, such as cache expiry and background sync, outlive its tests.
  forceExit: true,
  testTimeout: 240_000,
};
