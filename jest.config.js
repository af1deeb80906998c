// `.test.tsx` files run here, once as each phone; `.test.ts` files run under Vitest.
const ES_MODULES = 'flatqueue|uuid';

module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.tsx'],
    setupFiles: ['<rootDir>/src/testing/jest/setup.ts'],
    transformIgnorePatterns: require('jest-expo/jest-preset').transformIgnorePatterns.map(
      (pattern) => pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
  })),
  testTimeout: 120_000,
};
