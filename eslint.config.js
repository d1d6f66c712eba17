const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

// A layer may import only from the layers listed before it.
const LAYERS = [
  'lib',
  'i18n',
  'utils',
  'storage',
  'atoms',
  'services',
  'providers',
  'hooks',
  'components'
];

const banDirectories = (directories, message) => ({
  regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`,
  message
});

const DEV_CODE = banDirectories(
  ['dev', 'test', 'bench'],
  'Production code must not import dev or test code.'
);
const NATIVE_CODE = banDirectories(['modules', 'widgets'], 'Only entry points import native code.');
const PARENT_DIRECTORY = {
  regex: '^\\.\\./',
  message: 'Use the @/ path so that layers are checked.'
};
const MMKV = { regex: '^react-native-mmkv$', message: 'Only src/storage accesses MMKV.' };
const STORAGE = {
  regex: '^@/storage/',
  message: 'UI code reads atoms and writes through services.'
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] }
});

const layerConfigs = LAYERS.map((layer, layerIndex) => {
  const higherLayers = LAYERS.slice(layerIndex + 1).map((higherLayer) => ({
    regex: `^@/${higherLayer}/`,
    message: `src/${layer} must not import src/${higherLayer}.`
  }));
  return restrictImports(
    [`src/${layer}/**`],
    [
      PARENT_DIRECTORY,
      ...higherLayers,
      ...(layer === 'storage' ? [] : [MMKV]),
      ...(layerIndex > LAYERS.indexOf('services') ? [STORAGE] : [])
    ]
  );
});

module.exports = defineConfig([
  { ignores: ['dist', 'dev/dist', 'ios', 'android', '**/.expo', 'test-results'] },
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',

      // tsc reports these, and the rules parse every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'max-lines': ['error', 220]
    }
  },
  ...layerConfigs,
  restrictImports(['app/**'], [DEV_CODE, NATIVE_CODE, MMKV, STORAGE]),
  restrictImports(['index.ts', 'modules/**', 'widgets/**'], [DEV_CODE, MMKV])
]);
