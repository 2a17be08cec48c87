import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { buildCard } from '../../../test/builders';
import { createDevice, EMAIL } from '../../../test/createDevice';
import { createErrorResponse, installFakeServer } from '../../../test/fakeServer';
import { flushPromises } from '../../../test/time';
import { ALLERGENS } from '../../models/preferences';

const DEVICE_COUNT = 3;
const RUN_COUNT = 40;

const editsArbitrary = fc.record({
  type: fc.constantFrom('saveCard', 'saveCard', 'deleteCard', 'savePreferences'),
  cardId: fc.constantFrom('card-a', 'card-b'),
  text: fc.stringMatching(/^[a-z]{4}$/),
  allergens: fc.subarray(ALLERGENS),
});

function createStepsArbitrary(minDelayMs) {
  const step = fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    delayMs: fc.integer({ min: minDelayMs, max: minDelayMs + 1 }),
    kind: fc.constantFrom('edit', 'edit', 'sync', 'sync', 'lostResponse', 'editDuringSync'),
    edit: editsArbitrary,
  });
  return fc.array(step, { minLength: 5, maxLength: 25, size: 'max' });
}

/** Apply `edit`, and record in `expected` what remains if it is the latest one. */
async function applyEdit(device, { type, cardId, text, allergens }, expected) {
  if (type === 'saveCard') {
    expected.textsById[cardId] = text;
    await device.saveCard(buildCard({ id: cardId, en: text }));
  } else if (type === 'savePreferences') {
    // The time in the note makes each save a change.
    expected.preferences = { allergens, note: `${text} ${Date.now()}` };
    device.updatePreferences(expected.preferences);
  } else if (device.listLiveCards().some(({ id }) => id === cardId)) {
    delete expected.textsById[cardId];
    await device.deleteCard(buildCard({ id: cardId }));
  }
}

const STEP_RUNNERS = {
  edit: ({ runEdit }) => runEdit(),
  sync: ({ device }) => device.synchronize(),

  async lostResponse({ device, server }) {
    server.handleOnce('/sync/cards', (request, defaultHandler) => {
      defaultHandler(request);
      return createErrorResponse(504);
    });
    await expect(device.synchronize()).rejects.toMatchObject({ status: 504 });
  },

  async editDuringSync({ device, server, edit, runEdit }) {
    const path = edit.type === 'savePreferences' ? '/sync/preferences' : '/sync/cards';
    const deliverResponse = server.delayOnce(path);
    const synchronization = device.synchronize();
    await flushPromises();
    await runEdit();
    deliverResponse();
    await synchronization;
  },
};

const getTextsById = (cards) =>
  Object.fromEntries(cards.filter((card) => !card.deletedAt).map(({ id, en }) => [id, en]));

/** Run `steps` on signed-in devices, then sync each twice. */
async function runScenario(steps) {
  const server = installFakeServer();
  const devices = [];
  while (devices.length < DEVICE_COUNT) {
    const device = await createDevice();
    await device.signIn();
    await device.synchronize();
    devices.push(device);
  }
  const expected = { textsById: {}, preferences: { allergens: [], note: '' } };
  for (const { deviceIndex, delayMs, kind, edit } of steps) {
    jest.setSystemTime(Date.now() + delayMs);
    const device = devices[deviceIndex];
    const runEdit = () => applyEdit(device, edit, expected);
    await STEP_RUNNERS[kind]({ device, server, edit, runEdit });
  }
  for (const device of [...devices, ...devices]) await device.synchronize();
  return { devices, expected, account: server.getAccount(EMAIL) };
}

test('any order of edits, deletions and syncs on three devices converges on the latest edit', () =>
  assertProperty(
    fc.asyncProperty(createStepsArbitrary(10), async (steps) => {
      const { devices, expected, account } = await runScenario(steps);
      const { allergens, note } = expected.preferences;

      for (const device of devices) {
        expect(getTextsById(device.listCards())).toEqual(expected.textsById);
        expect(device.getPreferences()).toEqual(account.preferences);
      }
      // Concurrent edits keep each other's allergens, so there can be more than the latest edit's.
      expect(account.preferences).toMatchObject({
        note,
        allergens: expect.arrayContaining(allergens),
      });
    }),
    { numRuns: RUN_COUNT },
  ));

test('edits within the same millisecond converge too, with nothing left to send', () =>
  assertProperty(
    fc.asyncProperty(createStepsArbitrary(0), async (steps) => {
      const { devices, account } = await runScenario(steps);

      for (const device of devices) {
        expect(getTextsById(device.listCards())).toEqual(
          getTextsById([...account.cardsById.values()]),
        );
        expect(device.getPreferences()).toEqual(account.preferences);
        expect(device.listCards().filter((card) => card.isUnsynced)).toEqual([]);
      }
    }),
    { numRuns: RUN_COUNT },
  ));
