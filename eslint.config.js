const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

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
]);
