const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*', 'axios'];
const folders = (...names) => names.map((name) => `**/${name}/**`);
const forbid = (files, group, message) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const OUTER = folders('lib', 'query', 'providers', 'hooks', 'screens', 'testing');

module.exports = defineConfig([
  { ignores: ['dist*/', 'ios/', 'android/', '.expo/', 'test-results/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  forbid(['app/**', 'src/**'], folders('testing'), 'Stand-ins stay out of the release bundle.'),
  forbid(['src/components/**'], OUTER, 'Components take data by props.'),
  forbid(['src/wording/**'], [...PLATFORM, ...OUTER], 'Wording is free of React and platform.'),
  forbid(
    ['src/core/**'],
    [...PLATFORM, 'i18next', ...OUTER, ...folders('components', 'wording', 'translations', 'data')],
    'The core knows no React, platform or wording.',
  ),
  { files: ['src/testing/**'], rules: { 'no-restricted-imports': 'off' } },
]);
