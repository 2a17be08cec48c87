import { buildCard } from '../../../test/builders';
import { createDevice, EMAIL } from '../../../test/createDevice';
import { installFakeServer } from '../../../test/fakeServer';
import { flushPromises } from '../../../test/time';

const CARD = buildCard();

let server;
let device;

const getAccount = () => server.getAccount(EMAIL);
const listServerCards = () => [...getAccount().cardsById.values()];

beforeEach(async () => {
  server = installFakeServer();
  device = await createDevice();
  await device.signIn();
  device.updatePreferences({ allergens: ['peanut'], isSevere: true });
  await device.saveCard(CARD);
  await device.synchronize();
  jest.advanceTimersByTime(1000);
});

describe('a new phone', () => {
  test('receives the cards and preferences', async () => {
    const newPhone = await createDevice();

    await newPhone.signIn();
    await newPhone.synchronize();

    expect(newPhone.getPreferences()).toEqual(device.getPreferences());
    expect(newPhone.listCards()).toEqual(device.listCards());
  });

  describe('with newer preferences of its own', () => {
    let newPhone;

    beforeEach(async () => {
      newPhone = await createDevice();
      newPhone.updatePreferences({ allergens: ['egg'] });
      await newPhone.signIn();
    });

    function expectBothAllergies() {
      expect(getAccount().preferences).toMatchObject({
        allergens: ['egg', 'peanut'],
        isSevere: true,
      });
      expect(newPhone.getPreferences()).toEqual(getAccount().preferences);
    }

    test('erases no allergy', async () => {
      await newPhone.synchronize();

      expectBothAllergies();
    });

    test('erases no allergy when its first sync fails and it restarts', async () => {
      server.failOnce('/sync/preferences');
      await expect(newPhone.synchronize()).rejects.toMatchObject({ status: 500 });

      newPhone = await newPhone.restart();
      await newPhone.synchronize();

      expectBothAllergies();
    });

    test('erases no allergy when it is edited during its first sync', async () => {
      const deliverResponse = server.delayOnce('/sync/preferences');
      const firstSync = newPhone.synchronize();
      await flushPromises();
      jest.advanceTimersByTime(1000);
      newPhone.updatePreferences({ spiceLevel: 0 });
      deliverResponse();
      await firstSync;

      await newPhone.synchronize();

      expectBothAllergies();
    });

    test.each([0, 1, 2])(
      'erases no allergy when it is killed after %i writes of its first sync',
      async (writeCount) => {
        newPhone.storage.remainingWriteCount = writeCount;
        await newPhone.synchronize();

        newPhone = await newPhone.restart();
        await newPhone.synchronize();

        expectBothAllergies();
      },
    );
  });
});

test('an allergy that is removed after the first sync stays removed', async () => {
  device.updatePreferences({ allergens: [] });

  await device.synchronize();

  expect(getAccount().preferences.allergens).toEqual([]);
});

test('an allergy added offline outlives a later edit on another phone', async () => {
  const otherPhone = await createDevice();
  await otherPhone.signIn();
  await otherPhone.synchronize();
  device.updatePreferences({ allergens: ['peanut', 'sesame'] });
  jest.advanceTimersByTime(1000);
  otherPhone.updatePreferences({ spiceLevel: 1 });
  await otherPhone.synchronize();

  await device.synchronize();

  expect(device.getPreferences()).toMatchObject({ allergens: ['peanut', 'sesame'], spiceLevel: 1 });
});

test('saving unchanged preferences does not make them newer', () => {
  const { updatedAt } = device.getPreferences();

  device.updatePreferences({ allergens: ['peanut'] });

  expect(device.getPreferences().updatedAt).toBe(updatedAt);
});

test('only unsynced cards are sent', async () => {
  await device.saveCard(buildCard({ en: 'Second card' }));

  await device.synchronize();

  expect(server.listRequests('/sync/cards').at(-1).body.cards).toMatchObject([
    { en: 'Second card' },
  ]);
});

test('a deletion syncs as a tombstone without text', async () => {
  await device.deleteCard(CARD);

  await device.synchronize();

  expect(listServerCards()).toMatchObject([{ en: '', zh: '', deletedAt: expect.any(String) }]);
});

describe('faults', () => {
  test('an edit outlives a failed sync and a restart', async () => {
    await device.saveCard({ ...CARD, en: 'Edited' });
    server.failOnce('/sync/cards', 503);
    await expect(device.synchronize()).rejects.toMatchObject({ status: 503 });

    device = await device.restart();
    await device.synchronize();

    expect(listServerCards()).toMatchObject([{ en: 'Edited' }]);
  });

  test('a kill after the server stored a card loses and duplicates nothing', async () => {
    await device.saveCard(buildCard({ en: 'Second card' }));
    server.delayOnce('/sync/cards');
    device.synchronize();
    await flushPromises();
    expect(listServerCards()).toHaveLength(2);

    device = await device.restart();
    await device.synchronize();

    expect(listServerCards()).toHaveLength(2);
    expect(device.listCards()).toEqual(listServerCards());
  });

  test('the card limit has its own status and keeps the card', async () => {
    await device.saveCard(buildCard());
    server.failOnce('/sync/cards', 409, 'too_many_cards');

    await expect(device.synchronize()).rejects.toMatchObject({ status: 409 });

    expect(device.useSyncStore.getState().status).toBe('tooManyCards');
    expect(device.listCards()).toHaveLength(2);
  });

  test('a rejected token ends the session and keeps the data', async () => {
    server.failOnce('/sync/preferences', 401);

    await expect(device.synchronize()).rejects.toMatchObject({ status: 401 });

    expect(device.useAccountStore.getState()).toMatchObject({
      email: null,
      isSessionExpired: true,
    });
    expect(device.listCards()).toHaveLength(1);
  });
});

describe('leaving an account', () => {
  test('signing out revokes the token and keeps the data', async () => {
    await device.signOut(device.api);
    await flushPromises();

    expect(server.listRequests('/auth/sign-out')).toMatchObject([{ token: `account:${EMAIL}` }]);
    expect(device.listCards()).toHaveLength(1);
  });

  test('signing out does not wait for the server', async () => {
    server.delayOnce('/auth/sign-out');

    await device.signOut(device.api);

    expect(await device.api.getAccountToken()).toBeNull();
  });

  test('Delete local data signs out and writes no tombstones', async () => {
    await device.deleteLocalData(device);
    expect(device.useAccountStore.getState().email).toBeNull();
    expect(device.listCards()).toEqual([]);

    await device.signIn();
    await device.synchronize();

    expect(device.listCards()).toMatchObject([{ id: CARD.id, deletedAt: null }]);
  });

  test('after an account deletion, the cards are uploaded to the next account unasked', async () => {
    await device.deleteAccount(device.api);
    expect(device.hasDataOfOtherAccount('user:ben@example.com')).toBe(false);

    await device.signIn('ben@example.com');
    await device.synchronize();

    expect([...server.getAccount('ben@example.com').cardsById.keys()]).toEqual([CARD.id]);
  });
});
