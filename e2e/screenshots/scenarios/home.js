const { PEANUT_ALLERGY, SPENT_ALLOWANCE } = require('../../support/storedState');
const { ALL_PREFERENCES, TRIP_SCANS } = require('./states');
const { checkBox, openTab, selectOption, tapButtons } = require('./steps');

const FIRST_USE = { settings: {} };
const TRIP = { scans: TRIP_SCANS, preferences: PEANUT_ALLERGY };

const dragScanRow = (app) => app.dragLeft(app.getControl(/^Draft/), 150);

function failStorageReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key === 'preferences') throw new Error('Simulated read error');
    return getItem.call(this, key);
  };
}

const failStorageWrites = (app) =>
  app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated full storage');
    };
  });

module.exports = {
  'onboarding-scan': { state: FIRST_USE },
  'onboarding-speak': { state: FIRST_USE, steps: [tapButtons('Next')] },
  'onboarding-cards': { state: FIRST_USE, steps: [tapButtons('Next', 'Next')] },
  'onboarding-setup': { state: FIRST_USE, steps: [tapButtons('Skip')] },
  'onboarding-setup-allergy': {
    state: FIRST_USE,
    steps: [tapButtons('Skip'), checkBox('Peanut')],
    capturesEnd: true,
  },

  'home-first-use': { capturesEnd: true },
  'home-full': { state: TRIP, capturesEnd: true },
  'home-long-text': {
    state: { preferences: ALL_PREFERENCES, scans: TRIP_SCANS.slice(5, 6) },
    capturesEnd: true,
  },
  'home-allowance-spent': { state: { ...TRIP, allowance: SPENT_ALLOWANCE } },
  'home-pro': { state: { ...TRIP, isPro: true } },
  'home-offline': { state: TRIP, isOffline: true, text: /^You're offline/ },

  'saved-empty': { steps: [openTab('Saved')] },
  'saved-full': { state: TRIP, steps: [openTab('Saved')], capturesEnd: true },
  'saved-no-match': {
    state: { scans: [{ fixture: 'sign' }] },
    steps: [openTab('Saved'), selectOption('Menu')],
  },
  'saved-swipe': { state: TRIP, steps: [openTab('Saved'), dragScanRow] },
  'saved-undo': {
    state: TRIP,
    steps: [openTab('Saved'), dragScanRow, (app) => app.releasePress()],
    text: 'Scan deleted',
  },

  'failure-startup': { initScript: failStorageReads, text: 'Something went wrong' },
  'failure-storage-full': {
    steps: [tapButtons('Settings'), failStorageWrites, selectOption('English (UK)')],
    text: /^Your latest changes aren't saved/,
  },
};
