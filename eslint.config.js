const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const phone = require('./eslint.phone');

const tests = ['**/*.test.*', '**/test/**'];

const tooling = {
  group: ['@fellglow/dev', '@fellglow/tools', '**/dev/**', '**/tools/**', '**/test/**'],
  message: 'Shipped code never imports dev, test or tools.',
};
const mobile = {
  group: ['@fellglow/mobile', '**/mobile/**', '@/**'],
  message: 'Only the app imports its code.',
};
const server = {
  group: ['@fellglow/server', '**/server/**'],
  message: 'Only the server imports its code.',
};
const adapters = { group: ['**/adapters/**'], message: 'Entry points hand adapters in.' };
const platforms = {
  regex: '^(node:|react|expo|express|axios|drizzle)',
  message: 'Core is pure: no React and no I/O.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons singly: the barrel adds 2,000 modules.',
};

const forbidImports = (files, patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'playwright-report/'] },
  expo,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // The type checker does these jobs, without parsing every dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['apps/**', 'packages/**'], ignores: tests, rules: { 'no-console': 'error' } },
  forbidImports(['packages/core/**'], [tooling, mobile, server, platforms]),
  forbidImports(['apps/server/**'], [tooling, mobile]),
  forbidImports(['apps/mobile/**'], [tooling, server, iconBarrel]),
  forbidImports(['apps/mobile/{app,src}/**'], [tooling, server, iconBarrel, adapters]),
  {
    files: ['packages/core/**', 'apps/mobile/{app,src}/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from the caller or the Clock.' },
      ],
    },
  },
  {
    files: ['packages/core/**', 'apps/mobile/**'],
    ignores: ['**/*.web.*', ...tests],
    rules: {
      'no-restricted-globals': ['error', ...phone.restrictedGlobals],
      'no-restricted-syntax': ['error', ...phone.restrictedSyntax],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: ['apps/mobile/src/theme/**', ...tests],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...phone.restrictedSyntax,
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b|^#[0-9a-fA-F]{3,8}$|rgba?\\(/]',
          message: 'Colours belong in src/theme.',
        },
      ],
    },
  },
]);
