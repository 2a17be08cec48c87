const path = require('node:path');

const { createStubServer } = require('../../dev/stub/server');
const { runServer, test: baseTest } = require('../support/fixtures');
const { scaleText } = require('./scaleText');
const { SCENARIOS } = require('./scenarios');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
// Reanimated and Tamagui animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_MS = 700;
// expo-camera mirrors a webcam's preview; a phone's back camera is not mirrored.
const PHONE_STYLE = 'video { transform: none !important; } * { outline: none !important; }';

const test = baseTest.extend({
  textScale: [1, { option: true }],
  colorSchemes: [['light', 'dark'], { option: true }],
  apiPort: ({}, provide) => runServer(createStubServer(), provide),
});

/** Enlarge the text, and replace react-native-web's constant `fontScale`, which layouts read. */
async function simulateTextScale(page, textScale) {
  await page.addInitScript(scaleText, textScale);
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale:1\b/g, `fontScale:${textScale}`);
    await route.fulfill({ response, body });
  });
}

/** Runs in the browser. */
function scrollAllToEnd() {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  }
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(name, async ({ app, page, request, apiPort, textScale, colorSchemes }, { project }) => {
    async function captureSchemes(fileName) {
      await page.waitForTimeout(ANIMATION_MS);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.locator(`.t_${colorScheme}`).first().waitFor({ state: 'attached' });
        const outputPath = path.join(
          OUTPUT_DIRECTORY,
          `${project.name}-${colorScheme}`,
          `${fileName}.png`,
        );
        await page.screenshot({ path: outputPath, style: PHONE_STYLE });
      }
    }

    await request.put(`http://127.0.0.1:${apiPort}/switches`, { data: scenario.switches ?? {} });
    if (textScale !== 1) await simulateTextScale(page, textScale);
    await app.runScenario(scenario);

    await captureSchemes(name);
    if (scenario.capturesEnd) {
      await page.evaluate(scrollAllToEnd);
      await captureSchemes(`${name}-end`);
    }
  });
}
