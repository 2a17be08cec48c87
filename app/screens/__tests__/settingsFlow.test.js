import { screen } from '@testing-library/react-native';

import { buildCard, buildMenuResult, buildPreferences } from '../../../test/builders';
import { SIGN_IN_CODE } from '../../../test/fakeServer';
import {
  enterText,
  getButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAction,
  seedScan,
  server,
  services,
  setOffline,
} from '../../../test/renderApp';
import { getTimestamp } from '../../../test/time';
import { listCards, saveCard } from '../../stores/cardStore';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';

const EMAIL = 'ana@example.com';
const OTHER_EMAIL = 'ben@example.com';
const CARD = buildCard();

const listServerCards = (email) => [...server.getAccount(email).cardsById.values()];

async function openSettings() {
  await renderApp();
  await pressButton('Settings');
}

async function signIn(email = EMAIL, code = SIGN_IN_CODE) {
  await pressButton(/^Sign in/);
  await enterText('Email', email);
  await pressButton('Send code');
  await enterText('6-digit code', code);
  await pressButton('Sign in');
}

describe('sign-in', () => {
  test('it uploads the local cards', async () => {
    await saveCard(CARD);
    await openSettings();

    await signIn();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(listServerCards(EMAIL)).toMatchObject([{ id: CARD.id }]);
  });

  test('spaces around the email and inside the code do not matter', async () => {
    await openSettings();

    await signIn(` ${EMAIL} `, '482 913');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  test('a wrong code is explained and can be corrected', async () => {
    await openSettings();

    await signIn(EMAIL, '000000');

    expect(screen.getByRole('alert', { name: /That code is wrong/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('000000');
  });

  test('a rejected session signs out and says so', async () => {
    server.failOnce('/sync/cards', 401, 'invalid_token');
    await openSettings();

    await signIn();

    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });
});

describe('signing in to a different account', () => {
  beforeEach(async () => {
    await saveCard(CARD);
    updatePreferences({ allergens: ['peanut'] });
    server.getAccount(OTHER_EMAIL).preferences = buildPreferences({
      allergens: ['egg'],
      updatedAt: getTimestamp(-1000),
    });
    await openSettings();
    await signIn();
    await pressButton('Sign out');
    await signIn(OTHER_EMAIL);
  });

  test('nothing is merged until the user agrees', async () => {
    expect(listServerCards(OTHER_EMAIL)).toEqual([]);

    await pressButton('Add them to this account');

    expect(listServerCards(OTHER_EMAIL)).toMatchObject([{ id: CARD.id }]);
    expect(usePreferencesStore.getState().allergens).toEqual(['peanut', 'egg']);
  });

  test("Replace takes that account's data and leaves the first account intact", async () => {
    await pressButton('Replace them');

    expect(listCards()).toEqual([]);
    expect(usePreferencesStore.getState().allergens).toEqual(['egg']);
    expect(listServerCards(EMAIL)).toMatchObject([{ id: CARD.id, deletedAt: null }]);
  });
});

describe('sync', () => {
  beforeEach(async () => {
    await openSettings();
    await signIn();
  });

  test("a live notification shows another device's card", async () => {
    await pressButton('Back');
    await openTab('Cards');

    server.getAccount(EMAIL).syncCards([CARD]);
    await runAction(() => server.sockets.at(-1).onmessage({ data: '{"changed":"cards"}' }));

    expect(screen.getByText(CARD.zh)).toBeOnTheScreen();
  });

  test('an offline edit is sent on reconnection', async () => {
    await setOffline(true);
    await runAction(() => saveCard(CARD));
    expect(listServerCards(EMAIL)).toEqual([]);

    await setOffline(false);

    expect(listServerCards(EMAIL)).toMatchObject([{ id: CARD.id }]);
  });

  test('a failed account deletion is shown and keeps the session', async () => {
    server.failOnce('/account');

    await pressButton('Delete account');
    await pressButton('Delete');

    expect(screen.getByRole('alert', { name: /Couldn't reach the service/ })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getButton('Sign out')).toBeOnTheScreen();
  });
});

test('Delete local data removes scans and cards only after the confirmation', async () => {
  await seedScan(buildMenuResult());
  await saveCard(CARD);
  await openSettings();
  await pressButton('Delete local data');
  expect(listCards()).toHaveLength(1);

  await pressButton('Delete');

  expect(listCards()).toEqual([]);
  expect(services.files.imageNames.size).toBe(0);
});

test('English (UK) changes the spelling', async () => {
  await openSettings();

  await pressControl('radio', 'English (UK)');
  await restartApp();

  expect(screen.getByText(/Practise ordering/)).toBeOnTheScreen();
});
