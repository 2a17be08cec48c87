// Builds what the app would have stored, so that a test can start in any state.
const fs = require('node:fs');

const { readFixtureResult, SCAN_FIXTURES } = require('../../dev/fixtures');

const HOUR_MS = 60 * 60 * 1000;
const CHINA_TIME_ZONE = 'Asia/Shanghai';

const PEANUT_ALLERGY = { allergens: ['peanut'], updatedAt: '2025-01-01T00:00:00.000Z' };
const SPENT_ALLOWANCE = { textUsed: 20, voiceUsed: 50, freeScanUsed: true };

const createTimestamp = (offsetHours = 0) =>
  new Date(Date.now() + offsetHours * HOUR_MS).toISOString();
const createUuid = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const serializeRecord = (state) => JSON.stringify({ version: 1, state });

function createScanRecords(
  { fixture, isDraft, ageHours = 0, result: changes, order, ...fields },
  id,
) {
  const { mode, width, height } = SCAN_FIXTURES[fixture];
  const result = { ...readFixtureResult(fixture), ...changes };
  const scan = {
    id,
    mode,
    kind: isDraft ? null : result.kind,
    title: isDraft ? '' : result.title,
    dishCount: isDraft ? 0 : result.dishes.length,
    images: [{ fileName: `${id}_0.jpg`, width, height }],
    position: null,
    createdAt: createTimestamp(-ageHours),
    saved: false,
    ...fields,
  };
  return { [`scan:${id}`]: scan, ...(!isDraft && { [`scanResult:${id}`]: result }) };
}

function createCardRecord(card, id) {
  const defaults = { category: 'dietary', pinyin: '', isMachineTranslated: false, deletedAt: null };
  return { [`card:${id}`]: { ...defaults, id, updatedAt: createTimestamp(), ...card } };
}

function createRecords({ scans = [], cards = [], utterances = [], allowance, isPro, ...records }) {
  const dayKey = new Date().toLocaleDateString('en-CA', { timeZone: CHINA_TIME_ZONE });
  const orders = scans.map(({ order }, index) => [createUuid(index), order]);
  return Object.assign(
    {
      settings: { hasOnboarded: true },
      allowance: { dayKey, ...allowance },
      conversation: {
        utterances: utterances.map((utterance, index) => ({
          id: createUuid(index),
          mode: 'voice',
          createdAt: createTimestamp(),
          ...utterance,
        })),
      },
      orders: { quantitiesByScanId: Object.fromEntries(orders.filter(([, order]) => order)) },
    },
    isPro && { entitlement: { isPro, expiresAt: null, lastCheckedAt: createTimestamp() } },
    ...scans.map((scan, index) => createScanRecords(scan, createUuid(index))),
    ...cards.map((card, index) => createCardRecord(card, createUuid(index))),
    records,
  );
}

/**
 * Return the localStorage items and the images of `state`.
 * @param {object} state Any key that is not listed here is the name of a store's record.
 * @param {object[]} [state.scans] A `fixture` name and, optionally, `isDraft`, `ageHours`, `order`
 *   (quantities by item key), `result` (changes to the fixture's result) and Scan fields.
 * @param {object[]} [state.cards]
 * @param {object[]} [state.utterances]
 * @param {object} [state.allowance] Today's usage.
 * @param {boolean} [state.isPro]
 * @param {Record<string, string>} [state.rawItems] Items that are stored without a record wrapper.
 */
function createStoredState({ rawItems, ...state }) {
  const { scans = [], isPro } = state;
  const records = Object.entries(createRecords(state));
  const items = {
    ...Object.fromEntries(records.map(([key, record]) => [key, serializeRecord(record)])),
    ...(isPro && { 'fakeBilling.receipt': createTimestamp(7 * 24) }),
    ...rawItems,
  };
  const images = [...new Set(scans.map(({ fixture }) => fixture))].map((name) => ({
    base64: fs.readFileSync(SCAN_FIXTURES[name].imagePath, 'base64'),
    fileNames: scans.flatMap(({ fixture }, index) =>
      fixture === name ? [`${createUuid(index)}_0.jpg`] : [],
    ),
  }));
  return { items, images };
}

/** Runs in the browser, on the app's origin. The image cache is that of dev/browserServices.js. */
async function writeStoredState({ items, images }) {
  Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
  const cache = await caches.open('scans');
  for (const { base64, fileNames } of images) {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    await Promise.all(fileNames.map((fileName) => cache.put(`/${fileName}`, new Response(blob))));
  }
}

module.exports = {
  createStoredState,
  createTimestamp,
  createUuid,
  PEANUT_ALLERGY,
  SPENT_ALLOWANCE,
  writeStoredState,
};
