const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const UI_DIRECTORIES = ['src/components', 'src/hooks', 'src/navigation', 'src/screens'];
const BASE_DIRECTORIES = [
  'src/config',
  'src/services',
  'src/themes',
  'src/translations',
  'src/utils',
];

/** The import direction of docs/architecture.md: a `target` may not import `from`. */
const LAYER_ZONES = [
  { target: ['src/components', 'src/hooks'], from: 'src/screens' },
  { target: ['src/api', 'src/realtime', 'src/store', ...BASE_DIRECTORIES], from: UI_DIRECTORIES },
  { target: BASE_DIRECTORIES, from: ['src/realtime', 'src/store'] },
  // The exceptions are for their types.
  { target: BASE_DIRECTORIES, from: 'src/api', except: ['./types.ts', './ApiError.ts'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/*.gen.ts',
    '**/.expo/',
    'android/',
    'build/',
    'ios/',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package again to find what the compiler already reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'import/no-default-export': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the barrel bundles every icon.',
            },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'The app must not import from dev/.' }],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] },
  },
]);
