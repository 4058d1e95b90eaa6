const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** Directories of `src/`, lowest first. A layer may import only the layers before it. */
const LAYERS = [
  'lib',
  'services',
  'i18n',
  'theme',
  'storage',
  'store',
  'subscribers',
  'hooks',
  'components',
  'screens',
  'navigation',
  'platform',
];

const LAYER_ZONES = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} may import only lower layers.`,
}));

const IMPORT_ZONES = [
  ...LAYER_ZONES,
  { target: './src/*.{ts,tsx}', from: './src/platform', message: 'Only index.ts imports it.' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  {
    target: ['./src/hooks', './src/components', './src/screens'],
    from: ['./src/storage', './src/subscribers'],
    message: 'Call a store action.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API, or implements it unreliably.';

const HERMES_MISSING_PROPERTIES = [
  ...['Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_CALL =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]';

module.exports = defineConfig([
  { ignores: ['ios', 'android', '**/dist', '**/.expo', 'screenshots', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@{,assets,test}/**', group: 'internal' }],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Module augmentation needs an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['*.ts', '{src,dev,bench,modules,plugins,scripts}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'bench/peers/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeCheckedOnly.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      // Metro evaluates a module at its first require(), which is how data loads on first use.
      '@typescript-eslint/no-require-imports': 'off',
      // Reports syntax that makes React Compiler skip a component or hook.
      'react-hooks/todo': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', 'placeholder', 'message', 'footer', '.*Hint'],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'message'] },
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: [...TEST_FILES, 'src/components/Text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use @/components/Text.' },
        { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use a Sheet.' },
      ],
    },
  },
  // These files import packages that only `npm run bench` installs.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  // This file polyfills the benchmark's older Hermes.
  { files: ['bench/hermes/globals.ts'], rules: { 'no-extend-native': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
