const { TEST_LOGIN_CODE } = require('../../../dev/stub/cannedRoutes');
const { PEANUT_ALLERGY } = require('../../support/storedState');
const { ALL_PREFERENCES, FAILING_API, SIGNED_IN, SLOW_API, UNREACHABLE_TEXT } = require('./states');
const { checkBox, tapButtons } = require('./steps');

const LONG_EMAIL = 'a.very.long.address.for.bookings@international-travel.example.com';

const openSettings = tapButtons('Settings');
const openPreferences = tapButtons('Settings', /^Preferences/);
const requestCode =
  (email = 'traveler@example.com') =>
  (app) =>
    app.requestSignInCode(email);
const enterCode = (code) => (app) => app.enterSignInCode(code);
const showAccount = (app) =>
  app.getControl(/^Sign (in|out)/).evaluate((element) => element.scrollIntoView({ block: 'end' }));

module.exports = {
  'settings-free': { steps: [openSettings], capturesEnd: true },
  'settings-signed-in-pro': {
    state: { ...SIGNED_IN, isPro: true },
    steps: [openSettings, showAccount],
    text: 'Up to date',
    capturesEnd: true,
  },
  'settings-long-text': {
    state: { ...SIGNED_IN, account: { ...SIGNED_IN.account, email: LONG_EMAIL } },
    steps: [openSettings, showAccount],
  },
  'settings-sync-loading': {
    state: SIGNED_IN,
    switches: SLOW_API,
    steps: [openSettings, showAccount],
  },
  'settings-sync-error': {
    state: SIGNED_IN,
    switches: FAILING_API,
    steps: [openSettings, showAccount],
  },
  'settings-sync-offline': {
    state: SIGNED_IN,
    isOffline: true,
    steps: [openSettings, showAccount],
  },
  'settings-session-expired': {
    state: { account: { isSessionExpired: true } },
    steps: [openSettings, showAccount],
  },
  'settings-delete-local-sheet': { steps: [tapButtons('Settings', 'Delete local data')] },
  'settings-delete-account-sheet': {
    state: SIGNED_IN,
    steps: [tapButtons('Settings', 'Delete account')],
  },
  'settings-delete-account-error': {
    state: SIGNED_IN,
    switches: FAILING_API,
    steps: [tapButtons('Settings', 'Delete account', 'Delete')],
    text: UNREACHABLE_TEXT,
  },

  'article-privacy': { steps: [tapButtons('Settings', 'Privacy notice')] },
  'article-disclaimer': { steps: [tapButtons('Settings', 'Disclaimer')] },
  'article-credits': { steps: [tapButtons('Settings', 'Credits')] },

  'preferences-empty': { steps: [openPreferences] },
  'preferences-full': {
    state: { preferences: ALL_PREFERENCES },
    steps: [openPreferences],
    capturesEnd: true,
  },
  'preferences-discard-sheet': {
    steps: [openPreferences, checkBox('Egg'), tapButtons('Back')],
    text: 'Keep editing',
  },

  'sign-in-email': { steps: [tapButtons('Settings', /^Sign in/)] },
  'sign-in-invalid-email': { steps: [requestCode('traveler')], text: /^Enter an email address/ },
  'sign-in-loading': { switches: SLOW_API, steps: [requestCode()] },
  'sign-in-error': { switches: FAILING_API, steps: [requestCode()], text: UNREACHABLE_TEXT },
  'sign-in-offline': {
    isOffline: true,
    steps: [requestCode()],
    text: 'Signing in needs internet.',
  },
  'sign-in-code': { steps: [requestCode(LONG_EMAIL)], text: 'Check your email' },
  'sign-in-wrong-code': {
    steps: [requestCode(), enterCode('000000')],
    text: /^That code is wrong/,
  },
  'sign-in-merge': {
    state: { account: { userId: SIGNED_IN.account.userId }, preferences: PEANUT_ALLERGY },
    steps: [requestCode(), enterCode(TEST_LOGIN_CODE)],
    text: 'Replace them',
  },
};
