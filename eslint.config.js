const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

/** For each directory in src: the other paths in src that it may import. */
const ALLOWED_IMPORTS = {
  screens: ['components', 'db', 'theme', 'utils', 'api/types.ts'],
  components: ['theme', 'utils'],
  db: ['utils', 'api/types.ts'],
  api: ['utils'],
  theme: [],
  utils: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedPaths].map((path) => `./${path}`),
}));

const appFiles = ['./src/App.tsx', './src/startApp.ts'];
const nonAdapterPaths = layerZones
  .map((zone) => zone.target)
  .filter((path) => path !== './src/api');

module.exports = defineConfig([
  globalIgnores(['**/dist', 'ios', 'android', '**/.expo', 'test-results', 'coverage']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/NAME: the package root adds 1.9 MB.',
          allowTypeImports: true,
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: appFiles, from: './src/api', except: ['./types.ts'] },
            { target: [...appFiles, ...nonAdapterPaths], from: './modules' },
            { target: ['./src', './modules', './index.ts'], from: './dev' },
            { target: './modules', from: './src' },
          ],
        },
      ],
    },
  },
]);
