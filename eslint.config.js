import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const mayNotImport = (...packages) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: packages.map((name) => ({
        regex: `^(@hereabouts/${name}|(\\.\\./)+${name})(/|$)`,
        message: 'Imports run one way: app → core ← server.',
      })),
    },
  ],
});

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'app/android/', 'app/ios/', 'app/public/', 'e2e/test-results/'] },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['{core,server,e2e,bench,scripts}/**', 'app/*.config.js', 'app/{scripts,plugins}/**'],
    languageOptions: { globals: globals.node },
    // Outside the app, `use` is a Playwright fixture or a middleware call, and no bundler inlines the environment.
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  { files: ['{bench,scripts}/**', 'server/bin/**', '*/scripts/**'], rules: { 'no-console': 'off' } },
  {
    files: ['app/**/__tests__/**', 'app/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['app/**'], rules: mayNotImport('server') },
  { files: ['server/**'], rules: mayNotImport('app') },
  { files: ['core/**'], rules: mayNotImport('app', 'server') },
];
