// Set before the workers start, so that every run has the same daylight-saving transitions.
process.env.TZ = 'Europe/London';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  'react-error-boundary',
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper,
    testMatch,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }] },
      moduleNameMapper,
      testMatch: ['<rootDir>/test/**/*.test.ts', '!**/test/adapters/**'],
    },
    createPhoneProject('ios', [
      '<rootDir>/test/**/*.test.tsx',
      '!**/*.android.test.tsx',
      '<rootDir>/test/adapters/**/*.test.ts',
    ]),
    createPhoneProject('android', ['<rootDir>/test/acceptance/**/*.test.tsx', '<rootDir>/test/**/*.android.test.tsx']),
  ],
};
