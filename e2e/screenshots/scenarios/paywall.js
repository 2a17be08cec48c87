const { SPENT_ALLOWANCE } = require('../../support/storedState');
const { openTab, scanFixture, tapButtons, translateText } = require('./steps');

const openPaywall = tapButtons(/^Text \d+/);
const buyPro = tapButtons('Buy Mingbai Pro');
const SPENT = { allowance: SPENT_ALLOWANCE };

const createStoreState = (outcome) => ({ rawItems: { 'fakeBilling.outcome': outcome } });

module.exports = {
  'paywall-offer': { steps: [openPaywall], text: '$4.99', capturesEnd: true },
  'paywall-scan-spent': { state: SPENT, steps: [scanFixture('menu')], text: '$4.99' },
  'paywall-text-spent': {
    state: SPENT,
    steps: [openTab('Speak'), translateText('Thank you')],
    text: '$4.99',
  },
  'paywall-voice-spent': {
    state: SPENT,
    steps: [openTab('Speak'), tapButtons('I speak')],
    text: '$4.99',
  },
  'paywall-active': { steps: [openPaywall, buyPro], text: 'Pro is active' },
  'paywall-cancelled': { state: createStoreState('cancelled'), steps: [openPaywall, buyPro] },
  'paywall-failed': { state: createStoreState('failed'), steps: [openPaywall, buyPro] },
  'paywall-pending': { state: createStoreState('pending'), steps: [openPaywall, buyPro] },
  'paywall-unavailable': { state: createStoreState('unavailable'), steps: [openPaywall] },
  'paywall-nothing-to-restore': { steps: [openPaywall, tapButtons('Restore purchase')] },
  'paywall-offline': { isOffline: true, steps: [openPaywall] },
};
