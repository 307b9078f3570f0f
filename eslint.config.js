const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

/** A folder may import from its own row and from the rows below it. */
const LAYERS = [
  ['Routes'],
  ['Screens'],
  ['Components', 'Hooks', 'Contexts'],
  ['Services'],
  ['Store'],
  ['Sync', 'Rules'],
  ['Utils'],
  ['Constants'],
  ['Types'],
];
const FIRST_LAYER_WITHOUT_UI = 3;

const NOT_SHIPPED = { regex: '^[./]+(dev|test|bench)/', message: 'This is not shipped.' };
const PLATFORM = { regex: '^[./]+platform/', message: 'An entry point hands platform/ in.' };
const UI = { regex: '^(react|react-native|expo)($|-|/)', message: 'This layer has no platform.' };

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const layerRules = LAYERS.map((folders, index) => {
  const above = LAYERS.slice(0, index).flat().join('|');
  return {
    files: folders.map((folder) => `app/${folder}/**`),
    rules: forbid(
      NOT_SHIPPED,
      PLATFORM,
      ...(above ? [{ regex: `^(@|[./]+)(${above})/`, message: 'Imports point one way.' }] : []),
      ...(index >= FIRST_LAYER_WITHOUT_UI ? [UI] : []),
    ),
  };
});

const screens = require('node:fs').readdirSync(`${__dirname}/app/Screens`);

module.exports = defineConfig([
  globalIgnores(['dist', 'build', 'ios', 'android', '**/.expo', 'dev/public', 'test-results']),
  expo,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?[a-z]'], ['^@[A-Z]'], ['^\\.']] },
      ],
      'no-empty': 'error',
      // tsc makes these checks, several times faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'bench/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  { files: ['platform/**', 'modules/**', 'App.tsx', 'index*.ts'], rules: forbid(NOT_SHIPPED) },
  layerRules,
  {
    files: ['app/Screens/**'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: screens.map((screen) => ({
            target: `app/Screens/${screen}`,
            from: 'app/Screens',
            except: [screen],
            message: 'No screen imports another.',
          })),
        },
      ],
    },
  },
]);
