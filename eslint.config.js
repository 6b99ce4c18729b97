const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const JEST_FILES = ['**/__tests__/**', '__integration__/**', 'jest.setup.js'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|e2e|__integration__)/',
  message: 'Production code must not import dev/ or test code. Pass the fake in instead.',
};

function restrictLayers(layers, message) {
  return { regex: `^(@/|(\\.\\./)+)(${layers.join('|')})/`, allowTypeImports: true, message };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: JEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'coverage/',
    'ios/',
    'server/',
    'src/services/api/schema.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      // The compiler checks these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['*.js', 'dev/preview/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },

  restrictImports(['index.ts', 'src/**/*.{ts,tsx}']),
  restrictImports(
    ['src/{screens,features,components,navigation}/**/*.{ts,tsx}'],
    restrictLayers(['services'], 'Screens, features and components reach services through hooks.'),
  ),
  restrictImports(
    ['src/hooks/**/*.{ts,tsx}'],
    restrictLayers(['screens'], 'Hooks must not import screens.'),
  ),
  restrictImports(
    ['src/{services,store,lib}/**/*.{ts,tsx}'],
    restrictLayers(
      ['screens', 'features', 'hooks', 'components', 'navigation'],
      'Services, the store and lib must not import the layers above them.',
    ),
  ),

  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
]);
