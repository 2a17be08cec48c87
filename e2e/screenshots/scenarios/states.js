// Stored states and stub switches that several scenarios share.
const { createTimestamp, createUuid, PEANUT_ALLERGY } = require('../../support/storedState');

const ALL_PREFERENCES = {
  ...PEANUT_ALLERGY,
  allergens: ['peanut', 'tree_nut', 'shellfish', 'fish', 'egg', 'dairy', 'gluten', 'soy', 'sesame'],
  diets: ['vegan', 'halal', 'no_alcohol'],
  allergyOwner: 'child',
  isSevere: true,
  spiceLevel: 0,
  note: 'No cilantro or raw onion, please, and could you bring the sauce separately?',
  noteZh: '请不要放香菜和生洋葱，酱汁可以另外放吗？',
};

const LONG_TITLE =
  'Temporary changes to security checks, luggage storage and opening hours during the National Day holiday';

const TRIP_SCANS = [
  { fixture: 'menu', saved: true, ageHours: 0.1 },
  { fixture: 'sign', ageHours: 0.2 },
  { fixture: 'paymentFailed', ageHours: 0.3 },
  { fixture: 'landmark', saved: true, ageHours: 24 },
  { fixture: 'app', ageHours: 24.1 },
  { fixture: 'notice', ageHours: 72, title: LONG_TITLE },
  { fixture: 'ingredients', isDraft: true, ageHours: 1 },
];

const SIGNED_IN = {
  account: {
    email: 'traveler@example.com',
    userId: createUuid(1),
    lastSyncedAt: createTimestamp(),
  },
  rawItems: { 'secure:accountToken': 'stub-account-token' },
};

module.exports = {
  ALL_PREFERENCES,
  FAILING_API: { failure: '500' },
  LONG_TITLE,
  SIGNED_IN,
  SLOW_API: { delayMs: 60_000 },
  TRIP_SCANS,
  UNREACHABLE_TEXT: "Couldn't reach the service, try again",
};
