// Each function returns one step of a scenario.

const tapButtons =
  (...names) =>
  (app) =>
    app.tapButtons(...names);
const selectOption = (name) => (app) => app.selectOption(name);
const openTab = (name) => (app) => app.openTab(name);
const fillField = (label, text) => (app) => app.getField(label).fill(text);
const checkBox = (name) => (app) => app.getControl(name, 'checkbox').click();
const scanFixture = (name, modeTitle) => (app) => app.scanFixture(name, modeTitle);
const translateText = (text) => (app) => app.translateText(text);
const recordClip = () => (app) => app.recordClip(1000);

/** Open the newest stored scan from Home. */
const openLatestScan = () => tapButtons(/ · (Today|Yesterday)/);

/** Tap a button of a virtualized list, which may not be rendered yet. */
const tapListButton = (name) => async (app) => {
  await app.scrollUntilRendered(app.getControl(name));
  await app.tapButtons(name);
};

module.exports = {
  checkBox,
  fillField,
  openLatestScan,
  openTab,
  recordClip,
  scanFixture,
  selectOption,
  tapButtons,
  tapListButton,
  translateText,
};
