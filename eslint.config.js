const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// A directory in src/ may import only the directories that follow it in this list.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'theme',
  'store',
  'i18n',
  'services',
  'database',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    // The route parameter types contain no code.
    except: upperLayer === 'navigation' && layer === 'screens' ? ['./routes.ts'] : [],
    message: `src/${layer} must not import src/${upperLayer}.`,
  })),
);

const boundaryZones = [
  {
    target: ['./index.ts', './src', './modules'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'The app must not import development code.',
  },
  {
    target: ['./src/*.tsx', './src/!(services)/**', './src/services/*.ts', './dev/**'],
    from: ['./src/services/device/**', './modules/**'],
    message: 'Only index.ts imports the device services.',
  },
];

module.exports = defineConfig([
  globalIgnores(['android', 'build', '**/.expo', 'src/database/migrations']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type check covers these two, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
]);
