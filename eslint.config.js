import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const forbidImports = (files, group, message, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const REACT_NATIVE = ['react', 'react-native*', '@react-native*', 'expo', 'expo-*'];
const TESTS = ['**/*.test.js', '**/test/**'];

export default [
  {
    ignores: [
      'app/dist',
      'app/ios',
      'app/android',
      'app/generated',
      'data',
      '.cache',
      'test-results',
    ],
  },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'import/named': 'error',
      // The resolver does not read `exports` maps; the tests and the bundler catch these.
      'import/no-unresolved': ['error', { ignore: ['^[@a-z]'] }],
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  // Playwright reads a fixture's needs from its first parameter's pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  forbidImports(
    ['app/**'],
    ['@coffee-guide/server/*', '**/server/**'],
    'The app talks to the server over HTTP.',
    TESTS,
  ),
  forbidImports(
    ['app/src/data/**'],
    [
      ...REACT_NATIVE,
      '@coffee-guide/server/*',
      '**/screens/**',
      '**/components/**',
      '**/hooks/**',
      '**/device/**',
    ],
    'The data layer imports only domain; storage and files are passed in.',
    TESTS,
  ),
  forbidImports(
    ['domain/**'],
    [...REACT_NATIVE, 'node:*', '@coffee-guide/*', '**/app/**', '**/server/**'],
    'Domain is pure: no I/O and no other workspace.',
    TESTS,
  ),
  forbidImports(
    ['server/**'],
    [...REACT_NATIVE, '@coffee-guide/app/*', '**/app/src/**'],
    'The server imports only domain.',
  ),
];
