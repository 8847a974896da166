const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A directory may import its own row and the rows below it.
const IMPORT_LEVELS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['storage', 'formats'],
  ['rendering', 'services'],
  ['core'],
  ['constants', 'types', 'utils'],
];
const PURE_DIRECTORIES = ['core', 'constants', 'types', 'utils'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'benchmarks', 'testing'];
const PLATFORM_PACKAGES = '^(react|expo|@expo|@react-|@shopify|firebase|@firebase|zustand)';
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'testing/**', 'e2e/**'];

function restrictImports(files, forbiddenDirectories, isPure) {
  const patterns = [
    {
      regex: `^@/(${[...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|')})(/|$)`,
      message: 'Imports point one way. See docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Use an @/ import, which the import rule can check.' },
  ];
  if (isPure) {
    patterns.push({ regex: PLATFORM_PACKAGES, message: 'This directory is pure TypeScript.' });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const importRules = IMPORT_LEVELS.flatMap((directories, levelIndex) =>
  directories.map((directory) =>
    restrictImports(
      [`${directory}/**`],
      [...IMPORT_LEVELS.slice(0, levelIndex).flat(), 'functions', 'media-worker'],
      PURE_DIRECTORIES.includes(directory),
    ),
  ),
);
const directoriesAboveCore = IMPORT_LEVELS.flat().filter(
  (directory) => !PURE_DIRECTORIES.includes(directory),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks these, and the import plugin parses every dependency again to do so.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowTypedFunctionExpressions: true },
      ],
    },
  },
  ...importRules,
  restrictImports(['index.ts'], [], false),
  restrictImports(['functions/**', 'media-worker/**'], directoriesAboveCore, false),
]);
