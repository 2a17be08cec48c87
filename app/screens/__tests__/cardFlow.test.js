import { screen } from '@testing-library/react-native';

import { buildCard } from '../../../test/builders';
import {
  enterText,
  getAllowance,
  getButton,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
  restartApp,
  runAction,
  seedAllowance,
  server,
  services,
  setOffline,
} from '../../../test/renderApp';
import BUILT_IN_CARDS from '../../data/builtInCards.json';
import { listCards, saveCard } from '../../stores/cardStore';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { updateSettings } from '../../stores/settingsStore';

const CARD = buildCard();
const TRANSLATED_CHINESE = '出口在哪里？';

const getPreferences = () => usePreferencesStore.getState();

async function openCards() {
  await renderApp();
  await openTab('Cards');
}

async function fillNewCard(fields) {
  await openCards();
  await pressButton('New card');
  for (const [label, text] of Object.entries(fields)) await enterText(label, text);
}

async function chooseCustomCardAction(action) {
  await saveCard(CARD);
  await openCards();
  await pressButton(`Options for ${CARD.en}`);
  await pressButton(action);
}

async function openPreferences() {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^Preferences/);
}

describe('custom cards', () => {
  test('a translated card shows its back-translation and uses one text translation', async () => {
    await fillNewCard({ English: 'Where is the exit?' });

    await pressButton('Translate');
    expect(screen.getByText('On the left.')).toBeOnTheScreen();
    await pressButton('Save card');

    expect(screen.getByText(TRANSLATED_CHINESE)).toBeOnTheScreen();
    expect(screen.getByText('Machine translated')).toBeOnTheScreen();
    expect(getAllowance().textUsed).toBe(1);
  });

  test('a card with pasted Chinese is saved without a request and survives a restart', async () => {
    await fillNewCard({ English: CARD.en, Chinese: CARD.zh });

    await pressButton('Save card');
    await restartApp();
    await openTab('Cards');

    expect(screen.getByText(CARD.zh)).toBeOnTheScreen();
    expect(server.listRequests('/translate/text')).toEqual([]);
  });

  test('a double tap on Save creates one card', async () => {
    await fillNewCard({ English: CARD.en, Chinese: CARD.zh });

    await pressButtonTwice('Save card');

    expect(listCards()).toHaveLength(1);
  });

  test('a failed translation keeps the English and costs nothing', async () => {
    server.failOnce('/translate/text');
    await fillNewCard({ English: CARD.en });

    await pressButton('Translate');

    expect(screen.getByRole('alert', { name: /Couldn't reach the service/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('English')).toHaveDisplayValue(CARD.en);
    expect(getAllowance().textUsed).toBe(0);
  });

  test('edited English must be translated before it replaces the card', async () => {
    await chooseCustomCardAction('Edit');

    await enterText('English', 'Where is the exit?');
    expect(screen.queryByRole('button', { name: 'Save card' })).not.toBeOnTheScreen();
    await pressButton('Translate');
    await pressButton('Save card');

    expect(listCards()).toMatchObject([{ id: CARD.id, zh: TRANSLATED_CHINESE }]);
  });

  test('Delete removes a card from the list', async () => {
    await chooseCustomCardAction('Delete');

    expect(screen.queryByText(CARD.zh)).not.toBeOnTheScreen();
  });

  test('Undo restores a deleted card', async () => {
    await chooseCustomCardAction('Delete');

    await pressButton('Undo');

    expect(screen.getByText(CARD.zh)).toBeOnTheScreen();
  });
});

describe('built-in cards', () => {
  const [builtInCard] = BUILT_IN_CARDS;

  test('one can be duplicated but not edited or deleted', async () => {
    await openCards();
    await pressButton(`Options for ${builtInCard.en}`);
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).not.toBeOnTheScreen();

    await pressButton(/^Duplicate/);
    await pressButton('Save card');

    expect(screen.getAllByText(builtInCard.zh)).toHaveLength(2);
  });

  test('the allergy card opens offline with a spent allowance, with its disclaimer', async () => {
    updatePreferences({ allergens: ['sesame'], allergyOwner: 'child', isSevere: true });
    seedAllowance({ textUsed: 20, voiceUsed: 50, freeScanUsed: true });
    await renderApp();
    await setOffline(true);

    await pressButton(/My allergy card/);

    expect(screen.getByText('我的孩子对芝麻严重过敏。')).toBeOnTheScreen();
    expect(screen.getByText('Always confirm allergies with staff.')).toBeOnTheScreen();
  });

  test('the emergency card dials the ambulance', async () => {
    await renderApp();

    await pressButton('Emergency');
    await pressButton('Call Ambulance, 120');

    expect(services.linking.openURL).toHaveBeenCalledWith('tel:120');
  });
});

describe('preferences', () => {
  test('onboarding stores the chosen allergy and leads to Home', async () => {
    updateSettings({ hasOnboarded: false });
    await renderApp();
    await pressButton('Skip');
    await pressControl('checkbox', 'Peanut');

    await pressButton('Get started');

    expect(getButton('Scan')).toBeOnTheScreen();
    expect(getPreferences().allergens).toEqual(['peanut']);
  });

  test('onboarding without a choice leaves defaults that cannot win a sync', async () => {
    updateSettings({ hasOnboarded: false });
    await renderApp();
    await pressButton('Skip');

    await pressButton('Get started');

    expect(getPreferences().updatedAt).toBeNull();
  });

  test('the note is translated once, when it is saved', async () => {
    await openPreferences();
    await enterText('Note for staff', 'No cilantro');
    await pressButton('Save');

    await pressButton(/^Preferences/);
    await pressControl('checkbox', 'Egg');
    await pressButton('Save');

    expect(getPreferences()).toMatchObject({ note: 'No cilantro', noteZh: TRANSLATED_CHINESE });
    expect(getAllowance().textUsed).toBe(1);
  });

  test('a changed note never keeps the Chinese of the previous one', async () => {
    updatePreferences({ note: 'No cilantro', noteZh: '不要香菜' });
    server.failOnce('/translate/text');
    await openPreferences();

    await enterText('Note for staff', 'Extra cilantro');
    await pressButton('Save');

    expect(getPreferences()).toMatchObject({ note: 'Extra cilantro', noteZh: '' });
    expect(screen.getByRole('alert', { name: /staff will see it in English/ })).toBeOnTheScreen();
  });

  test('an allergy that is synced while the form is open survives its save', async () => {
    await openPreferences();
    await runAction(() => updatePreferences({ allergens: ['peanut'] }));

    await pressControl('checkbox', 'Egg');
    await pressButton('Save');

    expect(getPreferences().allergens).toEqual(['peanut', 'egg']);
  });
});

describe('the discard question', () => {
  test('Keep editing keeps the typed text', async () => {
    await fillNewCard({ English: CARD.en });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('English')).toHaveDisplayValue(CARD.en);
  });

  test('Discard leaves without saving', async () => {
    await openPreferences();
    await pressControl('checkbox', 'Peanut');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(getPreferences().allergens).toEqual([]);
  });
});
