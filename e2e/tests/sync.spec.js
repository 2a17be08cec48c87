const { randomUUID } = require('node:crypto');

const { startSmtpSink } = require('../../dev/smtpSink');
const { AppDriver } = require('../support/AppDriver');
const { expect, test: baseTest } = require('../support/fixtures');
const { SMTP_PORT } = require('../support/realServer');

const test = baseTest.extend({
  /** The sign-in codes that the worker has sent, by email address. */
  codesByEmail: async ({}, provide) => {
    const codesByEmail = new Map();
    const sink = startSmtpSink(SMTP_PORT, (email, code) => codesByEmail.set(email, code));
    await provide(codesByEmail);
    await new Promise((resolve) => sink.close(resolve));
  },

  secondApp: async ({ browser, webOrigin, apiPort }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage(), { webOrigin, apiPort }));
    await context.close();
  },
});

async function signInAndOpenAllergyCards(app, email, codesByEmail) {
  codesByEmail.delete(email);
  await app.openApp();
  await app.requestSignInCode(email);
  await expect.poll(() => codesByEmail.get(email)).toMatch(/^\d{6}$/);
  await app.enterSignInCode(codesByEmail.get(email));
  await app.expectText(/^Last synced/);
  await app.tapButtons('Back');
  await app.openTab('Cards');
  await app.selectOption('Allergies');
}

async function addCard(app, english, chinese) {
  await app.tapButtons('New card');
  await app.getField('English').fill(english);
  await app.getField('Chinese').fill(chinese);
  await app.tapButtons('Save card');
  await expect(app.getControl(`Options for ${english}`)).toBeVisible();
}

test('acceptance check 11: a custom card reaches a second device, at sign-in and while it is open', async ({
  app,
  secondApp,
  codesByEmail,
}) => {
  const email = `${randomUUID()}@example.com`;
  await signInAndOpenAllergyCards(app, email, codesByEmail);
  await addCard(app, 'Lychees make me ill.', '我吃荔枝会不舒服。');

  await signInAndOpenAllergyCards(secondApp, email, codesByEmail);
  await secondApp.expectText('我吃荔枝会不舒服。');

  await addCard(app, 'Durian makes me ill.', '我吃榴莲会不舒服。');
  await secondApp.expectText('我吃榴莲会不舒服。');

  await secondApp.tapButtons('Options for Durian makes me ill.', 'Delete');
  await expect(app.getText('我吃榴莲会不舒服。')).toHaveCount(0);
});
