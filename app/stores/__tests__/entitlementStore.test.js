import { createDevice } from '../../../test/createDevice';
import { installFakeServer } from '../../../test/fakeServer';
import { DAY_MS, START_TIME } from '../../../test/time';
import { unavailableBilling } from '../../services/BillingService';

const PRO = { isPro: true, expiresAt: null };
const FREE = { isPro: false, expiresAt: null };

const createBilling = (entitlement) => ({ getEntitlement: async () => entitlement });

let device;

beforeEach(async () => {
  installFakeServer();
  device = await createDevice();
});

test.each([
  [6, true],
  [7, false],
])(
  '%i days after the last check, a restart without the store has isPro=%s',
  async (dayCount, isPro) => {
    device.storeEntitlement(PRO);
    await device.flushRecords();

    jest.setSystemTime(START_TIME + dayCount * DAY_MS);
    device = await device.restart();
    await device.refreshEntitlement(unavailableBilling);

    expect(device.isProNow()).toBe(isPro);
  },
);

test('a failed check does not extend the cache', async () => {
  device.storeEntitlement(PRO);
  jest.setSystemTime(START_TIME + 6 * DAY_MS);
  await device.refreshEntitlement(unavailableBilling);

  jest.setSystemTime(START_TIME + 7 * DAY_MS);

  expect(device.isProNow()).toBe(false);
});

test('a successful check renews an expired cache', async () => {
  device.storeEntitlement(PRO);
  jest.setSystemTime(START_TIME + 30 * DAY_MS);

  await device.refreshEntitlement(createBilling(PRO));

  expect(device.isProNow()).toBe(true);
});

test('a refund ends Pro inside the 7 days', async () => {
  device.storeEntitlement(PRO);

  await device.refreshEntitlement(createBilling(FREE));

  expect(device.isProNow()).toBe(false);
});

test('a check that started before a purchase does not undo it', async () => {
  const refresh = device.refreshEntitlement(createBilling(FREE));

  device.storeEntitlement(PRO);
  await refresh;

  expect(device.isProNow()).toBe(true);
});

test.each([
  ['text', 20],
  ['voice', 50],
  ['scan', 1],
])('the free %s allowance ends after %i uses', (kind, limit) => {
  for (let count = 0; count < limit; count += 1) {
    expect(device.hasAllowance(kind)).toBe(true);
    device.recordUsage(kind);
  }

  expect(device.hasAllowance(kind)).toBe(false);
});

test('a Pro scan leaves the free scan unused', () => {
  device.storeEntitlement(PRO);
  device.recordUsage('scan');

  device.storeEntitlement(FREE);

  expect(device.hasAllowance('scan')).toBe(true);
});

test('a response after midnight counts toward the new day', () => {
  device.recordUsage('text');

  jest.setSystemTime(START_TIME + DAY_MS);
  device.recordUsage('text');

  expect(device.useAllowanceStore.getState()).toMatchObject({ dayKey: '2027-03-11', textUsed: 1 });
});
