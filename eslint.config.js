const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const MOBILE_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A directory may import only from the rows below its own.
const SOURCE_LAYERS = [
  ['../app'],
  ['shell'],
  ['features'],
  ['components'],
  ['hooks'],
  ['queries', 'stores'],
  ['services', 'theme', 'i18n', 'utils'],
];
const FEATURE_LAYERS = [
  ['nearby', 'search', 'place-detail', 'settings', 'onboarding'],
  ['trips', 'saved', 'invites', 'alerts', 'export', 'analytics'],
  ['collections'],
  ['offline', 'location'],
  ['subscription'],
];

const sourceZones = SOURCE_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `${MOBILE_SOURCE}/${name}`),
  from: SOURCE_LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `${MOBILE_SOURCE}/${name}`),
}));

const featureZones = FEATURE_LAYERS.flatMap((layer, index) =>
  layer.map((feature) => ({
    target: `${MOBILE_SOURCE}/features/${feature}`,
    from: FEATURE_LAYERS.slice(0, index + 1)
      .flat()
      .filter((name) => name !== feature)
      .map((name) => `${MOBILE_SOURCE}/features/${name}`),
  })),
);

const STAND_IN_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};
const ZOD_IMPORTS = {
  group: ['zod', '@hereabouts/shared/contract'],
  allowTypeImports: true,
  message: 'Import only types from the contract, so that zod stays out of the app bundle.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|nativewind)',
  message: 'model/ must import neither React nor Expo.',
};

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DurationFormat',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API on both platforms.' }));

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'apps/mobile/{ios,android}/']),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // tsc reports these, and the rules parse every dependency to do so.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['apps/api/src/**', 'packages/shared/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(STAND_IN_IMPORTS),
  },
  {
    files: ['apps/mobile/{app,src,modules}/**', 'apps/mobile/index.tsx'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(STAND_IN_IMPORTS, ZOD_IMPORTS),
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...sourceZones, ...featureZones] },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: [`${MOBILE_SOURCE}/features/*/model/**`],
    ignores: TEST_FILES,
    rules: restrictImports(STAND_IN_IMPORTS, ZOD_IMPORTS, FRAMEWORK_IMPORTS),
  },
  {
    files: ['apps/mobile/**', 'packages/shared/src/**'],
    rules: { 'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES] },
  },
]);
