import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'app/test/**', '*.config.{mjs,mts}'];

/** Layers from the top down: none may import one above it. */
function downwardOnly(root, layers) {
  const paths = (names) => names.map((name) => `${root}/${name}`);
  return layers
    .slice(1)
    .map((layer, index) => ({ target: paths(layer), from: paths(layers.slice(0, index + 1).flat()) }));
}

const zones = [
  ...downwardOnly('.', [['test', 'bench'], ['dev'], ['app', 'server'], ['contract']]),
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  ...downwardOnly('./app/src', [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks', 'context'],
    ['services'],
    ['device', 'theme', 'i18n', 'utils'],
  ]),
  ...downwardOnly('./server/src', [['ops'], ['features'], ['platform']]),
  ...downwardOnly('./server/src/features', [
    ['me', 'downloads', 'tracking', 'complaints'],
    ['prescriptions', 'deliveries', 'cart', 'dispensing'],
    ['orders'],
    ['consultations', 'wellness', 'messages'],
    ['records', 'extraction', 'pharmacies', 'slots', 'payments'],
    ['auth', 'subscriptions', 'family', 'media', 'notifications', 'catalogue', 'places', 'system'],
  ]),
];

const ZOD_STAYS_OFF_THE_PHONE = {
  regex: '^zod|^(@furasira/contract|\\.\\.)/(routes/|schemas$|errors$)',
  allowTypeImports: true,
  message: 'Import types only: zod stays off the phone.',
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'test/results',
    'dev/public',
    'server/src/platform/database/tables.d.ts',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  { files: ['app/src/**', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['app/src/**', 'contract/src/rules/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [ZOD_STAYS_OFF_THE_PHONE], paths: ['date-fns', '@expo/vector-icons'] },
      ],
    },
  },
  {
    files: ['app/src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['axios', '**/services/http', '**/services/api-hooks'] },
      ],
    },
  },
  { files: ['app/src/i18n/**', 'server/data/**'], rules: { 'max-lines': 'off' } },
  {
    // `require` is how Metro evaluates a module on first use.
    files: ['app/src/navigation/screens/**', 'dev/app/index.ts'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
