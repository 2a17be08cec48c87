const { expect, test } = require('../support/fixtures');
const { createUuid } = require('../support/storedState');

const SWIPE_DISTANCE = 220;

async function swipeScanAway(app) {
  await app.openApp({ scans: [{ fixture: 'landmark' }] });
  await app.openTab('Saved');
  await app.dragLeft(app.getControl(/^Yellow Crane Tower/), SWIPE_DISTANCE);
  await app.releasePress();
}

test('acceptance check 8: offline, a saved scan opens and Scan says that it needs internet', async ({
  app,
}) => {
  await app.openApp();
  await app.scanFixture('menu');
  await app.getControl('Save', 'checkbox').check();
  await app.startApp();
  await app.setOffline(true);

  await app.openTab('Saved');
  await app.tapButtons(/ \d+ dishes /);
  await app.expectText('Kung Pao Chicken');
  await expect(app.getControl(/^Your photo/, 'img').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await app.tapButtons('Back');
  await app.openTab('Home');
  await app.tapButtons('Scan');
  await app.expectText('Scans need internet');
});

test('a photo taken offline survives a restart as a draft and is sent later', async ({ app }) => {
  await app.openApp();
  await app.setOffline(true);
  await app.scanFixture('menu');
  await app.expectText(/^Your photo is kept as a draft/);

  await app.setOffline(false);
  await app.startApp();
  await app.openTab('Saved');
  await app.tapButtons(/^Draft/);

  await app.expectText('Kung Pao Chicken');
});

test('a swipe deletes a scan', async ({ app }) => {
  await swipeScanAway(app);

  await expect(app.getControl('No scans yet', 'heading')).toBeVisible();
  await expect.poll(() => app.readRecord(`scan:${createUuid(0)}`)).toBeUndefined();
});

test('Undo restores a swiped scan', async ({ app }) => {
  await swipeScanAway(app);

  await app.tapButtons('Undo');

  await app.tapButtons(/^Yellow Crane Tower/);
  await app.expectText('When you visit');
});
