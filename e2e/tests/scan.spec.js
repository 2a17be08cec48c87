const { expect, test } = require('../support/fixtures');

const UNREACHABLE_TEXT = "Couldn't reach the service, try again";

const isFreeScanUsed = async (app) => (await app.readRecord('allowance')).freeScanUsed;

test('acceptance check 9: a denied camera shows the explanation with "Open settings"', async ({
  app,
}) => {
  await app.denyPermissions();
  await app.openApp();

  await app.tapButtons('Scan');

  await app.expectText('Allow the camera to scan');
  await app.tapButtons('Open settings');
  await expect.poll(() => app.deviceCalls).toContain('linking.openSettings');
});

test('acceptance check 12: a payment screenshot is explained, with no pay action', async ({
  app,
  page,
}) => {
  await app.openApp();

  await app.scanFixture('paymentFailed');

  await app.expectText('The app does not process payments');
  await app.expectText('Payment failed');
  await app.expectText('What you can do');
  await app.expectText(/^Try another card/);
  await expect(page.getByRole('button', { name: /^(Pay|Buy|Confirm|Checkout)\b/i })).toHaveCount(0);
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('a photo from the live camera is scanned', async ({ app, page }) => {
  await app.openApp();
  await app.tapButtons('Scan');
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );

  await app.tapButtons('Take photo');

  await app.expectText('Auto chose: Menu');
  await app.expectText('Kung Pao Chicken');
});

test('a label of an app screenshot opens its explanation', async ({ app, page }) => {
  await app.openApp();
  await app.scanFixture('app');

  await app.tapButtons(/收货地址/);

  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText('Delivery address');
});

test('a landmark plaque shows its culture card', async ({ app }) => {
  await app.openApp();

  await app.scanFixture('landmark');

  await app.expectText('Yellow Crane Tower');
  await app.expectText('When you visit');
});

test('a long screenshot is sent as tiles of at most 2048 px and read to its end', async ({
  app,
  page,
}) => {
  await app.openApp();

  await app.scanFixture('longScreenshot', 'App screenshot');

  await expect(app.getControl(/取消订单/)).toBeVisible();
  const scanKey = await page.evaluate(() =>
    Object.keys(localStorage).find((key) => key.startsWith('scan:')),
  );
  const { images } = await app.readRecord(scanKey);
  expect(images.map(({ width, height }) => [width, height])).toEqual(Array(3).fill([750, 1800]));
});

test('an undecodable image is refused without a cost', async ({ app }) => {
  await app.openApp();
  await app.tapButtons('Scan');

  await app.pickFile({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await app.expectText(/^That image can't be opened/);
  expect(await isFreeScanUsed(app)).toBe(false);
});

test('an image without text costs nothing', async ({ app }) => {
  await app.openApp();

  await app.scanFixture('blank');

  await app.expectText('Nothing to read here');
  expect(await isFreeScanUsed(app)).toBe(false);
});

test('a failed scan costs nothing and keeps the photo for another attempt', async ({
  app,
  page,
}) => {
  await app.openApp();
  await page.route('**/scan', (route) => route.abort());
  await app.scanFixture('menu');
  await app.expectText(UNREACHABLE_TEXT);
  expect(await isFreeScanUsed(app)).toBe(false);

  await page.unroute('**/scan');
  await app.tapButtons('Try again');

  await app.expectText('Kung Pao Chicken');
  await expect.poll(() => isFreeScanUsed(app)).toBe(true);
});
