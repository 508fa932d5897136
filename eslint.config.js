const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

/** The folders that each layer may import, besides itself. */
const LAYERS = {
  constants: [],
  domain: [],
  config: ['domain', 'assets'],
  i18n: ['domain'],
  render: ['domain'],
  services: ['domain', 'render', 'config', 'assets'],
  stores: ['domain', 'config'],
  hooks: ['domain', 'config', 'constants', 'i18n'],
  components: ['domain', 'config', 'constants', 'i18n', 'hooks'],
  context: ['domain', 'config', 'constants', 'i18n', 'hooks', 'components', 'stores', 'services'],
  features: [
    ...['domain', 'render', 'config', 'constants', 'i18n', 'assets'],
    ...['hooks', 'components', 'stores', 'context'],
  ],
};
LAYERS.app = [...LAYERS.features, 'features'];

const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', '@shopify/*'];

const layerRules = Object.entries(LAYERS).map(([layer, allowed]) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            // Inside a feature imports are relative, which keeps features apart.
            regex: `^@/(?!(${[...allowed, layer === 'features' ? '$' : layer].join('|')})(/|$))`,
            message: `${layer}/ may import only: ${allowed.join(', ') || 'itself'}.`,
          },
          { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' },
          ...(['domain', 'stores'].includes(layer) ? [{ group: FRAMEWORKS }] : []),
        ],
      },
    ],
  },
}));

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const message = 'The app makes no network requests.';

module.exports = defineConfig([
  { ignores: ['dist', 'out', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: Object.keys(LAYERS).map((layer) => `${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK, 'sendBeacon', 'downloadFileAsync'].map((property) => ({
          property,
          message,
        })),
      ],
    },
  },
  ...layerRules,
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['*.js', 'plugins/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
