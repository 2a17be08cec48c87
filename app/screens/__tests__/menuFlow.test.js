import { screen } from '@testing-library/react-native';

import { buildDish, buildLabel, buildMenuResult } from '../../../test/builders';
import {
  enterText,
  getAllowance,
  getButton,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  seedScan,
  server,
  services,
  takePhoto,
} from '../../../test/renderApp';
import { updatePreferences } from '../../stores/preferencesStore';

const PEANUT_WARNING = 'Usually has peanut · Confirm with staff';

async function openMenu(result = buildMenuResult()) {
  await seedScan(result);
  await renderApp();
  await pressButton(/Dinner menu/);
}

async function openStaffView() {
  await openMenu();
  await pressButton('Add one Kung Pao Chicken');
  await pressButton('Add one Kung Pao Chicken');
  await pressButton('Order · 2');
  await pressButton('Show staff');
}

test('acceptance check 4: quantities 2, 1, 1 total ¥71.00 and exclude the unpriced dish', async () => {
  await renderApp();
  await takePhoto();

  for (const name of ['Kung Pao Chicken', 'Kung Pao Chicken', 'Smashed Cucumber', 'Steamed Fish']) {
    await pressButton(`Add one ${name}`);
  }
  await pressButton('Order · 4');

  expect(screen.getByRole('heading', { name: 'Your order' })).toBeOnTheScreen();
  expect(screen.getByText('¥71.00')).toBeOnTheScreen();
  expect(screen.getByText('estimated')).toBeOnTheScreen();
  expect(screen.getByText('Estimate excludes 1 items')).toBeOnTheScreen();
});

test('acceptance check 5: a peanut allergy flags only the dish with a peanut cue', async () => {
  updatePreferences({ allergens: ['peanut'] });
  await renderApp();

  await takePhoto();
  expect(screen.getAllByText(PEANUT_WARNING)).toHaveLength(1);

  await pressControl('radio', 'Flagged 1');
  expect(getButton('Add one Kung Pao Chicken')).toBeOnTheScreen();
  expect(screen.queryByText('Smashed Cucumber')).not.toBeOnTheScreen();
});

test('acceptance check 6: Staff View shows large Chinese names, quantities and a peanut note', async () => {
  updatePreferences({ allergens: ['peanut'] });

  await openStaffView();

  expect(screen.getByText('宫保鸡丁').props.style.fontSize).toBeGreaterThanOrEqual(32);
  expect(screen.getByText('2份')).toBeOnTheScreen();
  expect(screen.getByText('我对花生过敏。')).toBeOnTheScreen();
});

test('a scan sends the diet and allergens but not the free-text note', async () => {
  updatePreferences({ allergens: ['egg'], diets: ['halal'], note: 'I am pregnant' });
  await renderApp();

  await takePhoto();

  const [{ body }] = server.listRequests('/scan');
  expect(JSON.parse(body.preferences)).toEqual({
    allergens: ['egg'],
    diets: ['halal'],
    spiceLevel: 3,
  });
});

test('a stored menu follows an allergy that is added later', async () => {
  await openMenu();

  await pressButton('Add my allergies');
  await pressControl('checkbox', 'Peanut');
  await pressButton('Save');

  expect(screen.getByText(PEANUT_WARNING)).toBeOnTheScreen();
});

test('an unrecognized dish says that its ingredients are unknown', async () => {
  const dishes = [buildDish({ isRecognized: false })];

  await openMenu(buildMenuResult({ dishes, labels: [buildLabel()] }));

  expect(screen.getByText('Ingredients unknown · Confirm with staff')).toBeOnTheScreen();
});

test('search keeps only the matching dishes', async () => {
  await openMenu();

  await pressButton('Search dishes');
  await enterText('Search dishes', 'huanggua');

  expect(screen.getByText('Smashed Cucumber')).toBeOnTheScreen();
  expect(screen.queryByText('Kung Pao Chicken')).not.toBeOnTheScreen();
});

test('the answer to an ingredient question is shown in English', async () => {
  updatePreferences({ allergens: ['peanut'] });
  await openMenu();
  await pressButton(/^Smashed Cucumber/);
  await pressButton('Does this have peanut?');
  expect(screen.getByText(/^拍黄瓜里有花生吗/)).toBeOnTheScreen();

  await pressControl('radio', '没有');

  expect(screen.getByRole('alert', { name: /no, it doesn't have that/ })).toBeOnTheScreen();
});

test('the English toggle of Staff View hides the English names', async () => {
  await openStaffView();
  expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();

  await pressControl('switch', 'English');

  expect(screen.queryByText('Kung Pao Chicken')).not.toBeOnTheScreen();
});

test('the screen stays awake until Staff View closes', async () => {
  await openStaffView();
  expect(services.display.startPresentation).toHaveBeenCalledTimes(1);
  expect(services.display.endPresentation).not.toHaveBeenCalled();

  await pressButton('Close');

  expect(services.display.endPresentation).toHaveBeenCalledTimes(1);
});

test('quantities survive a restart', async () => {
  await openMenu();
  await pressButton('Add one Smashed Cucumber');

  await restartApp();
  await pressButton(/Dinner menu/);

  expect(screen.getByText('¥15.00')).toBeOnTheScreen();
});

test('the sample menu can be ordered from without using the free scan', async () => {
  await renderApp();

  await pressButton(/Try a sample menu/);
  await pressButton('Add one Kung Pao Chicken');

  expect(getButton('Order · 1')).toBeEnabled();
  expect(getAllowance().freeScanUsed).toBe(false);
});
