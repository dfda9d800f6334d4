const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-camera-kit',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-view-shot',
];
const TEST_FILES = ['*.test.ts', '*.test.tsx', '**/__tests__/**'];

const DEV_RESTRICTION = { group: ['**/dev/**'], message: 'src/ must not import from dev/.' };
const NATIVE_RESTRICTION = {
  group: [...NATIVE_ONLY_PACKAGES, '**/services/native/**', './native/**'],
  message: 'Get device capabilities from useServices(). Only index.js imports services/native.',
};

/** Forbids the files in `directory` to import from any of `forbiddenDirectories` of src/. */
function restrictLayer(directory, forbiddenDirectories, baseRestrictions = [NATIVE_RESTRICTION]) {
  const layerRestrictions = forbiddenDirectories.map(forbiddenDirectory => ({
    group: [`../**/${forbiddenDirectory}`],
    message: `src/${directory} must not import from src/${forbiddenDirectory}.`,
  }));
  return {
    files: [`src/${directory}/**`],
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_RESTRICTION, ...baseRestrictions, ...layerRestrictions] },
      ],
    },
  };
}

const ABOVE_COMPONENTS = ['navigation', 'screens'];
const ABOVE_STORE = [...ABOVE_COMPONENTS, 'components', 'hooks'];
const ABOVE_DOMAIN = [...ABOVE_STORE, 'store'];

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android',
    'ios',
    'server',
    'build',
    'coverage',
    'test-results',
    'src/store/api/generatedApi.ts',
  ],
  reportUnusedDisableDirectives: true,
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      extends: 'plugin:@typescript-eslint/recommended',
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEV_RESTRICTION, NATIVE_RESTRICTION] }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/styles/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${COLOR_PATTERN}]`,
            message: 'Color literals belong in src/styles.',
          },
        ],
      },
    },
    // Screens import the navigators' parameter types, so type-only imports are allowed there.
    {
      files: ['src/screens/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['../**/navigation'],
                allowTypeImports: true,
                message: 'src/screens may import only types from src/navigation.',
              },
            ],
          },
        ],
      },
    },
    restrictLayer('components', ABOVE_COMPONENTS),
    restrictLayer('components/ui', [...ABOVE_COMPONENTS, 'store', 'domain']),
    restrictLayer('hooks', ABOVE_COMPONENTS),
    restrictLayer('store', ABOVE_STORE),
    ...['domain', 'services', 'styles', 'i18n', 'utils'].map(directory =>
      restrictLayer(directory, ABOVE_DOMAIN),
    ),
    restrictLayer('services/native', ABOVE_DOMAIN, []),
    {
      files: TEST_FILES,
      excludedFiles: ['e2e/**'],
      extends: 'plugin:jest/recommended',
      rules: {
        // jest.mock factories and jest.isolateModules need require().
        '@typescript-eslint/no-require-imports': 'off',
        'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      },
    },
    {
      files: ['e2e/**'],
      // Playwright fixtures destructure their first parameter, even when they need nothing from it.
      // Their `use` callback is not a React hook.
      rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
