// Render dev/fixtures/images.html and rewrite each image's result. Needs `npm run dev:server`.
const { pathToFileURL } = require('node:url');

const { chromium } = require('@playwright/test');

const { RENDERED_FIXTURES } = require('../dev/fixtures');
const { createLaunchOptions } = require('../e2e/support/chromium');
const { writeScanResult } = require('./writeScanResult');

async function generateFixtures() {
  const browser = await chromium.launch(createLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.goto(pathToFileURL(require.resolve('../dev/fixtures/images.html')).href);
    for (const [name, fixture] of Object.entries(RENDERED_FIXTURES)) {
      await page.locator(`#${name}`).screenshot({ path: fixture.imagePath, quality: 70 });
      await writeScanResult(fixture);
    }
  } finally {
    await browser.close();
  }
}

generateFixtures();
