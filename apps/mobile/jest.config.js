const UNTRANSPILED = [
  '.*react-native.*',
  '.*expo.*',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  'gifted-charts-core',
  'immer',
  'react-redux',
  '@reduxjs',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/set-up.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED.map((name) => name.replaceAll('.*', '[^/]*')).join('|')})/)`,
    ],
  })),
};
