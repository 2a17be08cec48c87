const fs = require('node:fs');
const path = require('node:path');

const { readFixtureResult } = require('../../dev/fixtures');
const { expect, test } = require('../support/fixtures');
const { PEANUT_ALLERGY } = require('../support/storedState');

const REAL_MENU_PATH = path.resolve(__dirname, '../../../shared/eval/menus/menu_03.jpg');
const MIN_STAFF_FONT_SIZE = 32;

const getFontSize = (locator) =>
  locator.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

/** Return the innermost element that holds both the dish `name` and `text`. */
function getSharedContainer(app, name, text) {
  return app.page
    .locator('div')
    .filter({ has: app.getText(name) })
    .filter({ hasText: text })
    .last();
}

test('acceptance check 1: the free scan shows dishes, and a second scan opens the Paywall', async ({
  app,
}) => {
  await app.openApp({ settings: {} });
  await app.tapButtons('Next', 'Next', 'Next', 'Get started');
  await app.expectText(/Scan 1 free$/);

  await app.scanFixture('menu');
  await app.expectText('Kung Pao Chicken');
  await app.expectText('Mapo Tofu');
  await app.tapButtons('Back');
  await app.expectText(/Scan 0 free$/);

  await app.scanFixture('menu');
  await expect(app.getControl('Buy Mingbai Pro')).toBeVisible();
});

test('acceptance check 4: the total leaves out the unpriced dish and says so', async ({ app }) => {
  await app.openApp();
  await app.scanFixture('menu');

  await app.tapButtons(
    'Add one Kung Pao Chicken',
    'Add one Kung Pao Chicken',
    'Add one Mapo Tofu',
    'Add one Steamed Sea Bass',
  );
  await app.tapButtons('Order · 4');

  await app.expectText('Your order');
  await app.expectText('¥71.00');
  await app.expectText('estimated');
  await app.expectText('Estimate excludes 1 items');
});

test('acceptance check 5: a peanut allergy flags the dish with peanuts', async ({ app }) => {
  await app.openApp({ settings: {} });
  await app.tapButtons('Skip');
  await app.getControl('Peanut', 'checkbox').click();
  await app.tapButtons('Get started');

  await app.scanFixture('menu');

  const row = getSharedContainer(app, 'Kung Pao Chicken', /peanut · Confirm with staff/);
  await expect(row).toBeVisible();
  // A container with a second dish would mean that the warning belongs to another row.
  await expect(row.getByRole('button', { name: /^Add one/ })).toHaveCount(1);
});

test('acceptance check 6: Staff View shows large Chinese dishes, quantities and the peanut note', async ({
  app,
}) => {
  await app.openApp({ preferences: PEANUT_ALLERGY });
  await app.scanFixture('menu');
  await app.tapButtons('Add one Mapo Tofu', 'Add one Mapo Tofu', 'Order · 2');

  await app.tapButtons('Show staff');

  await app.expectText(/对花生过敏/);
  await app.expectText(/^(×\s?2|2\s?份)$/);
  expect(await getFontSize(app.getText('麻婆豆腐'))).toBeGreaterThanOrEqual(MIN_STAFF_FONT_SIZE);
  await expect.poll(() => app.deviceCalls).toContain('display.startPresentation');
});

test('tapping a label on the photo scrolls to its dish and highlights the row', async ({ app }) => {
  const { dishes, labels } = readFixtureResult('menu');
  const dish = dishes.find(({ zh }) => zh === '担担面');
  const { box } = labels.find(({ n }) => n === dish.labelNumber);
  await app.openApp({ scans: [{ fixture: 'menu' }] });
  await app.tapButtons(/ \d+ dishes /, 'Show the photo full screen');
  const photo = app.page.getByRole('dialog').getByRole('img', { name: /^Your photo/ });
  const overlay = photo.locator('svg');
  const { width, height } = await overlay.boundingBox();

  await overlay.click({
    position: { x: (box.x + box.w / 2) * width, y: (box.y + box.h / 2) * height },
  });

  await expect(app.getText(dish.en)).toBeInViewport();
  const [selectedColor, nextColor] = await Promise.all(
    [dish, dishes[dishes.indexOf(dish) + 1]].map(({ en }) =>
      app.getText(en).evaluate(findBackgroundColor),
    ),
  );
  expect(selectedColor).not.toBe(nextColor);
});

/** Runs in the browser. */
function findBackgroundColor(element) {
  let ancestor = element;
  while (getComputedStyle(ancestor).backgroundColor === 'rgba(0, 0, 0, 0)')
    ancestor = ancestor.parentElement;
  return getComputedStyle(ancestor).backgroundColor;
}

test('a photograph of a real menu can be ordered and shown to staff', async ({ app }) => {
  test.skip(!fs.existsSync(REAL_MENU_PATH), `The evaluation photo ${REAL_MENU_PATH} is absent.`);
  await app.openApp();
  await app.tapButtons('Scan');
  const scanResponse = app.page.waitForResponse('**/scan');
  await app.pickFile(REAL_MENU_PATH);
  const { dishes } = await (await scanResponse).json();
  const dish = dishes.find(
    ({ priceCny, variants, isRecognized }) => priceCny > 0 && variants.length === 0 && isRecognized,
  );
  expect(dish.en).toMatch(/^[A-Z][a-z]/);
  await app.expectText('estimated');

  await app.scrollUntilRendered(app.getControl(`Add one ${dish.en}`));
  await app.tapButtons(`Add one ${dish.en}`, 'Order · 1');
  await app.expectText(`¥${dish.priceCny.toFixed(2)}`);
  await app.tapButtons('Show staff');

  await expect(app.getControl('可以做', 'radio')).toBeVisible();
  expect(await getFontSize(app.getText(dish.zh))).toBeGreaterThanOrEqual(MIN_STAFF_FONT_SIZE);
});
