const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const LAYERS = ['screens', 'templates', 'components', 'hooks', 'stores', 'services', 'models'];

// Each layer of app/ may import only the layers after it, and nothing imports dev/.
const importZones = [
  { target: ['./app', './App.js', './index.js'], from: './dev' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./app/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./app/${upperLayer}`),
  })),
];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '.cache/', 'app/services/apiSchema.d.ts']),
  expoConfig,
  prettierConfig,
  { rules: { 'import/named': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // A Playwright fixture must destructure its first parameter, even if it uses nothing from it.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] },
  },
]);
