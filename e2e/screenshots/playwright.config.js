const { defineConfig } = require('@playwright/test');

const { DEVICE_OPTIONS } = require('../support/device');

module.exports = defineConfig({
  testMatch: 'capture.js',
  globalSetup: '../support/globalSetup.js',
  outputDir: '../../.cache/screenshot-results',
  fullyParallel: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: { ...DEVICE_OPTIONS, actionTimeout: 20_000, reducedMotion: 'reduce' },
  projects: [
    { name: '390x844' },
    { name: '320x568', use: { viewport: { width: 320, height: 568 } } },
    { name: 'large-text', use: { textScale: 2, colorSchemes: ['light'] } },
  ],
});
