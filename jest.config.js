// Packages that ship untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@exodus/bytes',
  '@gorhom',
  '@shopify/flash-list',
  'sonner-native',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  // Metro compiles these packages from source. Their CommonJS builds break worklet closures.
  moduleNameMapper: { '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '$1/src' },
  roots: ['src', 'test', 'scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
