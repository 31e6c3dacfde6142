const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = [
  'app',
  'components',
  'constants',
  'hooks',
  'locales',
  'store',
  'services',
  'ports',
  'adapters',
  'lib',
  'modules',
  'plugins',
  'dev',
  'tests',
];
const SCREEN_IMPORTS = {
  allowed: ['components', 'hooks', 'constants', 'store', 'lib'],
  typesOnly: ['services', 'ports'],
};
const LAYER_IMPORTS = {
  app: { allowed: ['components', 'hooks'] },
  components: SCREEN_IMPORTS,
  hooks: SCREEN_IMPORTS,
  constants: { allowed: ['lib'] },
  locales: { allowed: [], runsOnNode: true },
  services: { allowed: ['store', 'ports', 'lib', 'locales'], runsOnNode: true },
  store: { allowed: ['lib'], runsOnNode: true },
  ports: { allowed: ['lib'], runsOnNode: true },
  lib: { allowed: [], runsOnNode: true },
  adapters: { allowed: ['ports', 'lib', 'modules'] },
  modules: { allowed: ['ports', 'lib'] },
  dev: { allowed: LAYERS.filter((layer) => layer !== 'adapters' && layer !== 'tests') },
};

function createBoundaryConfig([layer, { allowed, typesOnly = [], runsOnNode = false }]) {
  const patterns = LAYERS.filter((target) => target !== layer && !allowed.includes(target)).map(
    (target) => ({
      regex: `^@/${target}(/|$)`,
      allowTypeImports: typesOnly.includes(target),
      message: `${layer}/ may not import ${target}/. See docs/architecture.md.`,
    }),
  );
  patterns.push({ regex: '^\\.\\./', message: 'Import other directories with the @/ prefix.' });
  if (runsOnNode) {
    patterns.push({
      regex: '^(react|expo|@react-native|@expo)',
      message: `${layer}/ must run under plain Node.`,
    });
  }
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', 'dev/dist/', '**/.expo/', 'screenshots/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'dev/**', 'scripts/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'PluralRules'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
        ...['getHours', 'getMinutes', 'getDay', 'getDate', 'getTimezoneOffset'].map((property) => ({
          property,
          message: "Hermes caches the time zone. Use Luxon with the Clock port's zone.",
        })),
      ],
    },
  },
  {
    files: ['index.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: ['@/dev/*', './dev/*'] }],
    },
  },
  ...Object.entries(LAYER_IMPORTS).map(createBoundaryConfig),
]);
