const { expect, test } = require('../support/fixtures');
const { SPENT_ALLOWANCE } = require('../support/storedState');

/** Runs in the browser. The store account is in secure storage, which outlives a reinstall. */
function eraseAppData() {
  Object.keys(localStorage)
    .filter((key) => !key.startsWith('secure:fakeBilling'))
    .forEach((key) => localStorage.removeItem(key));
}

test('acceptance check 10: Pro lifts the caps without an account, and Restore brings it back', async ({
  app,
  page,
}) => {
  await app.openApp({ allowance: SPENT_ALLOWANCE });

  await app.scanFixture('menu');
  await app.tapButtons('Buy Mingbai Pro');
  await app.expectText('Kung Pao Chicken');
  await app.tapButtons('Back');
  await app.openTab('Speak');
  await app.translateText('Thank you');
  await app.expectText(/谢谢/);

  await page.evaluate(eraseAppData);
  await app.startApp();
  await app.tapButtons('Skip', 'Get started', 'Settings');
  await app.expectText("You're on the free plan");
  await app.tapButtons('Restore purchase');
  await app.expectText(/^Active until/);
  await expect(app.getControl(/^Sign in/)).toBeVisible();
});
