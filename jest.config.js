const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
  // Noon in every time zone, so that no test crosses midnight.
  fakeTimers: { enableGlobally: true, now: new Date(2025, 0, 15, 12).getTime() },
};

module.exports = {
  // The first screen test of a file also pays for transforming the app on a cold cache.
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, preset: 'jest-expo/ios' },
    // Only the phone implementations of the services differ by platform.
    { ...sharedOptions, preset: 'jest-expo/android', roots: ['<rootDir>/src/services'] },
  ],
};
