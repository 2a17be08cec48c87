const { expect } = require('@playwright/test');

const { SCAN_FIXTURES } = require('../../dev/fixtures');
const { createStoredState, writeStoredState } = require('./storedState');

/** Operates the app's web export by roles and visible text. A string matches a whole name. */
class AppDriver {
  constructor(page, { webOrigin, apiPort }) {
    this.page = page;
    this.webOrigin = webOrigin;
    this.apiPort = apiPort;
    /** The calls that the stand-ins of dev/browserServices.js have logged. */
    this.deviceCalls = [];
    page.on(
      'console',
      (message) => message.type() === 'info' && this.deviceCalls.push(message.text()),
    );
  }

  /** Store `state` (see createStoredState) without starting the app. */
  async storeState(state) {
    await this.page.goto(`${this.webOrigin}/blank`);
    await this.page.evaluate(writeStoredState, createStoredState(state));
  }

  /** Start or restart the app on what is stored. */
  async startApp() {
    await this.page.goto(`${this.webOrigin}/?apiPort=${this.apiPort}`);
    await expect(this.page.getByRole('button').first()).toBeVisible();
  }

  async openApp(state = {}) {
    await this.storeState(state);
    await this.startApp();
  }

  /** Reach the state of a Scenario; see screenshots/scenarios/index.js. */
  async runScenario({ state, deniesPermissions, initScript, isOffline, steps = [], text }) {
    if (deniesPermissions) await this.denyPermissions();
    if (initScript) await this.page.addInitScript(initScript);
    await this.openApp(state);
    if (isOffline) await this.setOffline(true);
    for (const step of steps) await step(this);
    if (text) await this.expectText(text);
  }

  /** Return the last match, because a sheet follows the screen that it covers. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label) {
    return this.getControl(label, 'textbox');
  }

  async expectText(text) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  /** Tap each of the buttons `names` in turn. */
  async tapButtons(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  async selectOption(name) {
    await this.getControl(name, 'radio').click();
  }

  async openTab(name) {
    await this.getControl(name, 'tab').click();
  }

  /** Choose `file`, a path or a Playwright file payload, from the camera screen's library. */
  async pickFile(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButtons('Choose a photo');
    await (await fileChooser).setFiles(file);
  }

  /** From Home, scan the image of the fixture `name`. */
  async scanFixture(name, modeTitle = 'Auto') {
    await this.tapButtons('Scan');
    await this.selectOption(modeTitle);
    await this.pickFile(SCAN_FIXTURES[name].imagePath);
  }

  /** Scroll the virtualized list in the middle of the screen until `locator` is rendered. */
  async scrollUntilRendered(locator) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height * 0.6);
    await expect(async () => {
      if ((await locator.count()) === 0) await this.page.mouse.wheel(0, height / 3);
      await expect(locator).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
  }

  /** Press the button `name` until `releasePress`. */
  async startPress(name) {
    await this.getControl(name).hover();
    await this.page.mouse.down();
  }

  async releasePress() {
    await this.page.mouse.up();
  }

  /** Start to record, and wait until audio is being captured. */
  async startRecording(name = 'I speak') {
    await this.startPress(name);
    await expect(this.getControl('Listening', 'progressbar')).toBeVisible();
  }

  async recordClip(durationMs, name) {
    await this.startRecording(name);
    await this.page.waitForTimeout(durationMs);
    await this.releasePress();
  }

  async translateText(text) {
    await this.getField('Text to translate').fill(text);
    await this.tapButtons('Translate');
  }

  /** Press the right end of `locator` and move left by `distance`, without a release. */
  async dragLeft(locator, distance) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const start = { x: x + width - 20, y: y + height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(start.x - distance, start.y, { steps: 12 });
  }

  /** From Home, open Sign in and send `email`. */
  async requestSignInCode(email) {
    await this.tapButtons('Settings', /^Sign in/);
    await this.getField('Email').fill(email);
    await this.tapButtons('Send code');
  }

  async enterSignInCode(code) {
    await this.getField('6-digit code').fill(code);
    await this.tapButtons('Sign in');
  }

  async denyPermissions() {
    await this.page.context().clearPermissions();
    await this.page.context().grantPermissions([]);
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    await this.page.waitForFunction((isOnline) => navigator.onLine === isOnline, !isOffline);
  }

  readRecord(key) {
    return this.page.evaluate((itemKey) => JSON.parse(localStorage.getItem(itemKey))?.state, key);
  }
}

module.exports = { AppDriver };
