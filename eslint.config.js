const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');

const TEST_FILES = ['**/__tests__/**'];

/** Each directory of src/ and the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  core: ['app', 'features', 'design', 'db', 'services', 'i18n'],
  db: ['app', 'features', 'design', 'services', 'i18n'],
  design: ['app', 'features', 'db', 'services'],
  i18n: ['app', 'features', 'design', 'db', 'services'],
  services: ['app', 'features'],
  features: ['app'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
  target: `./src/${target}`,
  from: sources.map((source) => `./src/${source}`),
}));

const missingInHermes = [
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  expoConfig,
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'dev/public',
      'android',
      'ios',
      'src/db/migrations',
      '**/expo-env.d.ts',
    ],
  },
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.ts'], from: './dev' }, ...layerZones] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...missingInHermes],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath: the index bundles every module.',
          })),
        },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'subtitle',
              'label',
              'message',
              'placeholder',
              'hint',
              'saveLabel',
              'footnote',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
          callees: { exclude: ['.*'] },
          'object-properties': {
            include: ['title', 'subtitle', 'label', 'message', 'description'],
          },
        },
      ],
    },
  },
  {
    // These load a module on demand, or by a name that is known only at run time.
    files: [
      'src/i18n/languages.ts',
      'dev/index.ts',
      'dev/createDevServices.ts',
      'e2e/support/scenes.ts',
      ...TEST_FILES,
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', afterEach: 'readonly' },
    },
  },
]);
