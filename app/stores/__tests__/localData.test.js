import {
  buildCard,
  buildMenuResult,
  buildPhoto,
  buildScan,
  buildTranslation,
} from '../../../test/builders';
import { createDevice } from '../../../test/createDevice';
import { installFakeServer } from '../../../test/fakeServer';
import { MAX_RECENT_SCAN_COUNT } from '../../models/scan';

const RESULT = buildMenuResult();
const CORRUPT_JSON = '{"version":1,"sta';

let device;

beforeEach(async () => {
  installFakeServer();
  device = await createDevice();
});

const listKeys = (prefix) =>
  [...device.storage.values.keys()].filter((key) => key.startsWith(prefix));
const listScanIds = () => device.listScans().map(({ id }) => id);
const addUtterance = (source) =>
  device.addUtterance(buildTranslation('toZh', { source }), { direction: 'toZh', mode: 'text' });

async function addScan() {
  jest.advanceTimersByTime(1000);
  const scanId = await device.createDraft(device.files, buildPhoto());
  await device.completeScan(device.files, scanId, 'menu', RESULT);
  return scanId;
}

describe('scans', () => {
  test('only the latest 20 unsaved results are kept, with every saved scan and draft', async () => {
    const draftId = await device.createDraft(device.files, buildPhoto());
    const savedId = await addScan();
    await device.setScanSaved(savedId, true);
    const recentIds = [];
    while (recentIds.length <= MAX_RECENT_SCAN_COUNT) recentIds.push(await addScan());

    expect(listScanIds()).toEqual([draftId, savedId, ...recentIds.slice(1)]);
  });

  test('records hold no absolute URI', async () => {
    await addScan();

    expect([...device.storage.values.values()].join()).not.toContain('file://');
  });

  test("a draft's position is dropped once it has a result", async () => {
    const photo = { ...buildPhoto(), position: { latitude: 39.916, longitude: 116.397 } };
    const scanId = await device.createDraft(device.files, photo);

    await device.completeScan(device.files, scanId, 'landmark', RESULT);

    expect(device.listScans()).toMatchObject([{ position: null }]);
  });

  test('a deletion removes the record, the result, the image and the order', async () => {
    const scanId = await addScan();
    device.changeQuantity(scanId, 'dish-1:0', 1);

    await device.deleteScan(device.files, scanId);

    expect(listKeys('scan')).toEqual([]);
    expect(device.files.imageNames.size).toBe(0);
    expect(device.useOrderStore.getState().quantitiesByScanId).toEqual({});
  });

  test('a deletion while the result is being written leaves no partial scan', async () => {
    const scanId = await device.createDraft(device.files, buildPhoto());

    await Promise.all([
      device.completeScan(device.files, scanId, 'menu', RESULT),
      device.deleteScan(device.files, scanId),
    ]);

    expect(device.listScans()).toEqual([]);
    expect(listKeys('scan')).toEqual([]);
  });

  test('a new result clears the order, because its dish ids name other dishes', async () => {
    const scanId = await addScan();
    device.changeQuantity(scanId, 'dish-1:0', 1);

    await device.completeScan(device.files, scanId, 'menu', RESULT);

    expect(device.useOrderStore.getState().quantitiesByScanId).toEqual({});
  });
});

test.each([
  [-1, {}],
  [100, { dish: 99 }],
])('a quantity changed by %i stays between 0 and 99', (change, expectedQuantities) => {
  device.changeQuantity('scan', 'dish', change);

  expect(device.useOrderStore.getState().quantitiesByScanId.scan).toEqual(expectedQuantities);
});

test('the conversation drops its oldest utterance at the limit', () => {
  for (let index = 0; index <= device.MAX_UTTERANCE_COUNT; index += 1) addUtterance(String(index));

  const { utterances } = device.useConversationStore.getState();
  expect(utterances).toHaveLength(device.MAX_UTTERANCE_COUNT);
  expect(utterances[0].source).toBe('1');
});

describe('killed during a save', () => {
  test.each([
    [0, []],
    [1, [null]],
    [2, [null]],
    [3, ['menu']],
  ])(
    'after %i writes, the new scan has the kinds %j and an earlier one is intact',
    async (writeCount, expectedKinds) => {
      const earlierId = await addScan();
      device.storage.remainingWriteCount = writeCount;
      await addScan();

      device = await device.restart();

      const kinds = device.listScans().map(({ kind }) => kind);
      expect(kinds).toEqual(['menu', ...expectedKinds]);
      expect(device.files.imageNames.size).toBe(kinds.length);
      expect(await device.readScanResult(earlierId)).toEqual(RESULT);
    },
  );

  test('the result of an interrupted deletion is removed at the next start', async () => {
    const scanId = await addScan();
    device.storage.remainingWriteCount = 1;
    await device.deleteScan(device.files, scanId);

    device = await device.restart();

    expect(listKeys('scan')).toEqual([]);
  });
});

describe('full storage', () => {
  test('earlier records stay intact', async () => {
    const card = buildCard();
    await device.saveCard(card);
    device.storage.isFull = true;
    await device.saveCard({ ...card, en: 'Edited' });

    device = await device.restart();

    expect(device.listCards()).toMatchObject([{ en: card.en }]);
  });

  test('an unwritten result can still be read', async () => {
    device.storage.isFull = true;

    expect(await device.readScanResult(await addScan())).toEqual(RESULT);
    expect(device.storageStatus.getState().hasWriteError).toBe(true);
  });

  test('the next write also writes what had failed', async () => {
    device.storage.isFull = true;
    device.updatePreferences({ allergens: ['peanut'] });
    await device.flushRecords();

    device.storage.isFull = false;
    await device.saveCard(buildCard());

    expect((await device.restart()).getPreferences().allergens).toEqual(['peanut']);
  });

  test('a deletion makes room for a failed write at once', async () => {
    const card = buildCard();
    await device.saveCard(card);
    device.storage.maxValueCount = device.storage.values.size;
    await device.saveCard(buildCard({ en: 'Second card' }));

    await device.eraseCards([card]);

    expect(device.storageStatus.getState().hasWriteError).toBe(false);
    expect((await device.restart()).listCards()).toMatchObject([{ en: 'Second card' }]);
  });
});

describe('one corrupt record', () => {
  test.each([CORRUPT_JSON, 'null', '{"version":1,"state":42}'])(
    'a scan stored as %s loses no other scan',
    async (json) => {
      const [corruptId, intactId] = [await addScan(), await addScan()];
      device.storage.values.set(`scan:${corruptId}`, json);

      device = await device.restart();

      expect(listScanIds()).toEqual([intactId]);
    },
  );

  test('a corrupt conversation loses no card or preference', async () => {
    device.updatePreferences({ allergens: ['peanut'] });
    await device.saveCard(buildCard());
    device.storage.values.set('conversation', CORRUPT_JSON);

    device = await device.restart();

    expect(device.getPreferences().allergens).toEqual(['peanut']);
    expect(device.listCards()).toHaveLength(1);
  });
});

describe('start-up', () => {
  test('with 500 scans and 1,000 cards it reads no scan result', async () => {
    const writeRecord = (key, state) =>
      device.storage.values.set(key, JSON.stringify({ version: device.STORAGE_VERSION, state }));
    for (const scan of Array.from({ length: 500 }, () => buildScan({ saved: true }))) {
      writeRecord(`scan:${scan.id}`, scan);
      writeRecord(`scanResult:${scan.id}`, RESULT);
    }
    for (const card of Array.from({ length: 1000 }, buildCard))
      writeRecord(`card:${card.id}`, card);

    device = await device.restart();

    expect([device.listScans().length, device.listCards().length]).toEqual([500, 1000]);
    expect(device.storage.readKeys.filter((key) => key.startsWith('scanResult:'))).toEqual([]);
  });

  test('a token that outlived a reinstall is deleted', async () => {
    await device.api.storeAccountToken('account:ana');

    device = await device.restart();

    expect(await device.api.getAccountToken()).toBeNull();
  });
});

describe('deleteLocalData', () => {
  test('removes scans, images, utterances and cards, corrupt ones included', async () => {
    await addScan();
    addUtterance('Hello');
    await device.saveCard(buildCard());
    device.storage.values.set('scan:corrupt', CORRUPT_JSON).set('card:corrupt', CORRUPT_JSON);

    await device.deleteLocalData(device);

    expect([...listKeys('scan'), ...listKeys('card'), ...device.files.imageNames]).toEqual([]);
    expect((await device.restart()).useConversationStore.getState().utterances).toEqual([]);
  });

  test('removes a scan that a full disk had left unwritten', async () => {
    device.storage.isFull = true;
    await addScan();

    await device.deleteLocalData(device);
    device.storage.isFull = false;
    await device.flushRecords();

    expect(listKeys('scan')).toEqual([]);
  });

  test('keeps the preferences, the allowance and the entitlement', async () => {
    device.updatePreferences({ allergens: ['peanut'] });
    device.recordUsage('scan');
    device.storeEntitlement({ isPro: true, expiresAt: null });

    await device.deleteLocalData(device);
    device = await device.restart();

    expect(device.getPreferences().allergens).toEqual(['peanut']);
    expect(device.useAllowanceStore.getState().freeScanUsed).toBe(true);
    expect(device.isProNow()).toBe(true);
  });
});
