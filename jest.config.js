// `.test.tsx` files run here, once as each phone; `.test.ts` files run under Vitest.
module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.tsx', `**/__tests__/**/*.test.${platform}.tsx`],
    setupFiles: ['<rootDir>/src/testing/jest/setup.ts'],
  })),
  testTimeout: 120_000,
};
