// West of UTC, code that reads a calendar date in the process's zone is off by one day.
process.env.TZ = 'America/Sao_Paulo';

const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'pretendard-std',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    setupFiles: ['<rootDir>/test/setup/emulateHermes.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mockLibraries.ts',
      '<rootDir>/test/setup/mockDevice.ts',
      '<rootDir>/test/setup/mockBottomSheet.tsx',
    ],
    clearMocks: true,
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    moduleNameMapper: {
      // expo-router's test library installs this mock, under which bottom-sheet crashes.
      '^react-native-reanimated/mock$': 'react-native-reanimated/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a cold run also transforms every route.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', [
      '<rootDir>/{test/acceptance,src/services/native}/**/*.test.{ts,tsx}',
    ]),
  ],
};
