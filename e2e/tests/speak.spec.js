const { expect, test } = require('../support/fixtures');

const HOLD_MS = 3000;

test('acceptance check 2: with 20 texts used, translating opens the Paywall and counts nothing', async ({
  app,
}) => {
  await app.openApp({ allowance: { textUsed: 20 } });
  await app.openTab('Speak');

  await app.translateText('Thank you');

  await expect(app.getControl('Buy Mingbai Pro')).toBeVisible();
  expect((await app.readRecord('allowance')).textUsed).toBe(20);
  await app.tapButtons('Close');
  await expect(app.getField('Text to translate')).toHaveValue('Thank you');
});

test('acceptance check 3: the voice allowance returns at midnight China time', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime('2030-05-01T23:59:00+08:00');
  await app.openApp({ allowance: { dayKey: '2030-05-01', voiceUsed: 50 } });
  await app.expectText(/Voice 0\/50/);

  await page.clock.setFixedTime('2030-05-02T00:00:01+08:00');
  await app.startApp();

  await app.expectText(/Voice 50\/50/);
});

test('acceptance check 7: holding "I speak" translates the phrase, plays it and counts once', async ({
  app,
}) => {
  await app.openApp();
  await app.openTab('Speak');

  // The fake microphone plays SPOKEN_SENTENCE of support/device.js.
  await app.recordClip(HOLD_MS);

  await app.expectText(/^Where is the train station\W?$/i);
  await app.expectText(/火车站/);
  await app.expectText('Voice 49/50');
  expect((await app.readRecord('allowance')).voiceUsed).toBe(1);
  await app.tapButtons('Play aloud');
  await expect.poll(() => app.deviceCalls.join('\n')).toMatch(/speech\.speakText .*火车站/);
});

test('typed Chinese is translated into English', async ({ app }) => {
  await app.openApp();
  await app.openTab('Speak');

  await app.translateText('谢谢');

  await app.expectText(/^thank/i);
  await expect.poll(async () => (await app.readRecord('allowance')).textUsed).toBe(1);
});

test('a quick tap shows "Hold to speak", and the next hold records', async ({ app, page }) => {
  // With a fixed clock, the tap is short however slow the machine is.
  await page.clock.setFixedTime(Date.now());
  await app.openApp();
  await app.openTab('Speak');

  await app.tapButtons('I speak');

  await app.expectText('Hold to speak');
  await app.expectText('Voice 50/50');
  await app.startRecording();
});
