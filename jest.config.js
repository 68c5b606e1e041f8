const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@noble',
  'i18next',
  'react-i18next',
  'react-error-boundary',
  'd3-',
  'internmap',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/src/testing/nativeMocks.ts'],
  // The presets leave out .mjs, which is what d3 ships.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
