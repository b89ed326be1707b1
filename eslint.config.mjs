import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** The app's layers, from the top. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks', 'theme', 'i18n'],
  ['store', 'lib'],
  ['sync'],
  ['api', 'storage'],
  ['services'],
  ['domain'],
];

const toSourcePaths = (names) => names.map((name) => `frontend/src/${name}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));
const PRODUCT_PATHS = ['frontend', 'backend', 'packages', 'content'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } },
      'import/internal-regex': '^@/',
    },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: PRODUCT_PATHS, from: 'dev' },
            { target: [...PRODUCT_PATHS, 'dev'], from: 'tests' },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@konin-biyori/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      // `async` turns a synchronous implementation's throw into the rejection that its interface promises.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['frontend/src/**', 'packages/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a service in from dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: 'Hermes may lack it.',
        })),
      ],
    },
  },
  {
    files: ['frontend/src/domain/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'zustand*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name=/^(now|random)$/], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'A rule takes the time and the random source as parameters.',
        },
      ],
    },
  },
);
