const { SPENT_ALLOWANCE } = require('../../support/storedState');
const { FAILING_API, SLOW_API, UNREACHABLE_TEXT } = require('./states');
const { scanFixture, selectOption, tapButtons } = require('./steps');

const openCamera = tapButtons('Scan');
const UNDECODABLE_FILE = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

module.exports = {
  'camera-live': { steps: [openCamera] },
  'camera-payment': { steps: [openCamera, selectOption('Payment')] },
  'camera-landmark': { steps: [openCamera, selectOption('Landmark')] },
  'camera-offline': { isOffline: true, steps: [openCamera], text: 'Scans need internet' },
  'camera-denied': { deniesPermissions: true, steps: [openCamera], text: 'Open settings' },
  'camera-undecodable': {
    steps: [openCamera, (app) => app.pickFile(UNDECODABLE_FILE)],
    text: /^That image can't be opened/,
  },

  'upload-loading': { switches: SLOW_API, steps: [scanFixture('menu')], text: /^Reading the/ },
  'upload-error': { switches: FAILING_API, steps: [scanFixture('menu')], text: UNREACHABLE_TEXT },
  'upload-offline': { isOffline: true, steps: [scanFixture('menu')], text: 'Open my cards' },
  'upload-empty': {
    switches: { scan: 'blank' },
    steps: [scanFixture('blank', 'Sign')],
    text: 'Nothing to read here',
  },
  'upload-allowance-spent': {
    state: { allowance: SPENT_ALLOWANCE },
    steps: [scanFixture('menu'), (app) => app.expectText('Restore purchase'), tapButtons('Close')],
    text: 'Your free scan is used',
  },
};
