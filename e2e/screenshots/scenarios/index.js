/**
 * @typedef {object} Scenario One state of one screen. Its key names the screenshot.
 * @property {object} [state] What the app has stored; see createStoredState.
 * @property {object} [switches] The switches of the canned API.
 * @property {boolean} [isOffline]
 * @property {boolean} [deniesPermissions]
 * @property {() => void} [initScript] Runs in the browser before the app.
 * @property {((app: object) => Promise<void>)[]} [steps] They start on the first screen.
 * @property {string | RegExp} [text] Visible text which shows that the state is reached.
 * @property {boolean} [capturesEnd] Adds `<key>-end`, scrolled to the end.
 */

/** @type {Record<string, Scenario>} */
const SCENARIOS = {
  ...require('./home'),
  ...require('./camera'),
  ...require('./results'),
  ...require('./speak'),
  ...require('./cards'),
  ...require('./paywall'),
  ...require('./settings'),
};

module.exports = { SCENARIOS };
