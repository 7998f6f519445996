const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED = ['constants', 'domain', 'types', 'utils'];

/** For each production directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'context', 'services', ...SHARED],
  components: ['hooks', 'context', 'services', ...SHARED],
  hooks: ['context', 'services', ...SHARED],
  context: ['services', ...SHARED],
  services: SHARED,
  native: SHARED,
  utils: SHARED,
  constants: ['domain', 'types'],
  types: ['domain', 'constants'],
  functions: ['domain'],
  domain: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'e2e'];
const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

function restrictImports([directory, allowedDirectories]) {
  const forbidden = DIRECTORIES.filter(
    (other) => other !== directory && !allowedDirectories.includes(other),
  );
  const patterns = [
    {
      group: forbidden.map((other) => `@/${other}/*`),
      message: `${directory}/ may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
    },
    { group: ['../*'], message: 'Import other directories through "@/".' },
    {
      group: ['react-native-reanimated', 'react-native-gesture-handler'],
      message: 'Either import adds Reanimated, 1.3 MB of bytecode, and exceeds the export limit.',
    },
  ];
  if (['services', 'domain', 'functions'].includes(directory)) {
    patterns.push({
      regex: '^(react|react-native|expo)($|[-/])',
      message: `${directory}/ runs without React and native modules.`,
    });
  }
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'functions/lib', 'dev/preview/public', 'android', 'ios'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-empty': 'error',
      // tsc reports these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(restrictImports),
  {
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap pushes twice. Use navigate.' },
      ],
    },
  },
  { files: ['utils/logger.ts'], rules: { 'no-console': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixture callback is named `use`, like the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
