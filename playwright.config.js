const { defineConfig } = require('@playwright/test');

const { DEVICE_OPTIONS } = require('./e2e/support/device');
const { API_PORT, SERVER_PROCESSES } = require('./e2e/support/realServer');

module.exports = defineConfig({
  testDir: 'e2e/tests',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  webServer: SERVER_PROCESSES,
  // OCR uses every core, so parallel tests would only slow each other.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...DEVICE_OPTIONS,
    apiPort: API_PORT,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
