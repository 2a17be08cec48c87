const { SCENARIOS } = require('../screenshots/scenarios');
const { expect, test } = require('../support/fixtures');

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

// One screenshot scenario for each screen and sheet.
const SCENARIO_NAMES = [
  'onboarding-scan',
  'onboarding-setup-allergy',
  'home-full',
  'camera-landmark',
  'upload-offline',
  'menu-with-order',
  'menu-search',
  'menu-dish-sheet',
  'menu-actions-sheet',
  'result-payment-failed',
  'result-label-sheet',
  'order-review',
  'staff-view',
  'speak-typing',
  'face-to-face-full',
  'large-text-for-staff',
  'cards-custom',
  'card-editor-empty',
  'allergy-card-full',
  'emergency',
  'saved-full',
  'paywall-offer',
  'settings-free',
  'preferences-full',
  'sign-in-email',
];

/** Runs in the browser. Layout sizes are unaffected by the scale of a pressed control. */
function measureControls(elements) {
  return elements.map((element) => ({
    name: element.getAttribute('aria-label') ?? element.textContent,
    size: Math.min(element.offsetWidth, element.offsetHeight),
  }));
}

test.use({ viewport: { width: 320, height: 568 } });

for (const scenarioName of SCENARIO_NAMES) {
  test(`every control of ${scenarioName} has a name and a 44 px target`, async ({ app, page }) => {
    await app.runScenario(SCENARIOS[scenarioName]);

    const controls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll(measureControls);

    expect(controls.length).toBeGreaterThan(1);
    expect(controls.filter(({ name, size }) => name === '' || size < MIN_TOUCH_SIZE)).toEqual([]);
  });
}
