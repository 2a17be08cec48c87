import { fireEvent, screen } from '@testing-library/react-native';

import { buildLabel, buildMenuResult, buildScanResult } from '../../../test/builders';
import { media } from '../../../test/fakeMedia';
import {
  advanceTime,
  getAllowance,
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
  setAppState,
  setOffline,
  takePhoto,
} from '../../../test/renderApp';

const UNDO_EXPIRY_MS = 10_000;

async function scanWithResult(result) {
  server.handlers['/scan'] = () => result;
  await renderApp();
  await takePhoto();
}

describe('Camera', () => {
  test('acceptance check 9: a denied camera shows the explanation with Open settings', async () => {
    media.permissions.camera = 'denied';
    await renderApp();

    await pressButton('Scan');
    expect(screen.getByRole('heading', { name: 'Allow the camera to scan' })).toBeOnTheScreen();

    await pressButton('Open settings');
    expect(services.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in the system settings applies on return', async () => {
    media.permissions.camera = 'denied';
    await renderApp();
    await pressButton('Scan');

    await setAppState('background');
    media.permissions.camera = 'granted';
    await setAppState('active');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('an undecodable image is rejected before any upload', async () => {
    media.imageSize = null;
    await renderApp();
    await pressButton('Scan');

    await pressButton('Choose a photo');

    expect(screen.getByRole('alert', { name: /That image can't be opened/ })).toBeOnTheScreen();
    expect(server.listRequests('/scan')).toEqual([]);
  });

  test("a photo's position is not sent without consent", async () => {
    await renderApp();
    await pressButton('Scan');
    await pressControl('radio', 'Landmark');

    await pressButton('Choose a photo');

    expect(server.listRequests('/scan')[0].body).not.toHaveProperty('latitude');
  });

  test("a photo's position is sent rounded after consent", async () => {
    await renderApp();
    await pressButton('Scan');
    await pressControl('radio', 'Landmark');
    await pressButton('Allow');

    await pressButton('Choose a photo');

    expect(server.listRequests('/scan')[0].body).toMatchObject({
      mode: 'landmark',
      latitude: '39.916',
      longitude: '116.397',
    });
  });
});

describe('Scan Result', () => {
  test('acceptance check 12: a payment result explains, shows the banner and has no pay action', async () => {
    await scanWithResult(
      buildScanResult({
        kind: 'payment',
        title: 'Card declined',
        summary: 'The bank refused this card.',
        nextSteps: ['Try another card.', 'Offer cash.'],
        payment: { status: 'failed', amountCny: 58 },
      }),
    );

    expect(screen.getByText('The bank refused this card.')).toBeOnTheScreen();
    expect(screen.getByText('Try another card')).toBeOnTheScreen();
    expect(screen.getByText('Offer cash')).toBeOnTheScreen();
    expect(screen.getByText('The app does not process payments')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /\bpay\b/i })).not.toBeOnTheScreen();
  });

  test('the label sheet steps through the labels of an app screenshot', async () => {
    const labels = [
      buildLabel({ n: 1, translation: 'Search', explanation: 'Looks for trains.' }),
      buildLabel({ n: 2, translation: 'Orders', explanation: 'Lists your tickets.' }),
    ];
    await scanWithResult(buildScanResult({ kind: 'app', labels }));
    await pressButton(/Search/);
    expect(screen.getByText('Looks for trains.')).toBeOnTheScreen();

    await pressButton('Next');

    expect(screen.getByText('Lists your tickets.')).toBeOnTheScreen();
  });

  test('a low confidence shows the unclear banner', async () => {
    await scanWithResult(buildMenuResult({ confidence: 0.4 }));

    expect(screen.getByText('Image unclear — try better light')).toBeOnTheScreen();
  });

  test('a scan that finds nothing costs nothing', async () => {
    await scanWithResult(buildScanResult({ confidence: 0, labels: [] }));

    expect(screen.getByRole('heading', { name: 'Nothing to read here' })).toBeOnTheScreen();
    expect(getAllowance().freeScanUsed).toBe(false);
  });
});

describe('offline', () => {
  test('acceptance check 8: a saved scan opens, and Scan says that it needs internet', async () => {
    await scanWithResult(buildMenuResult());
    await pressControl('checkbox', 'Save');
    await setOffline(true);
    await restartApp();

    await openTab('Saved');
    await pressButton(/Dinner menu/);
    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();

    await pressButton('Back');
    await openTab('Home');
    await pressButton('Scan');
    expect(screen.getByRole('alert', { name: 'Scans need internet' })).toBeOnTheScreen();
  });

  test('a photo is kept as a draft and sent when it is tapped online', async () => {
    await renderApp();
    await setOffline(true);
    await takePhoto();
    expect(server.listRequests('/scan')).toEqual([]);

    await setOffline(false);
    await restartApp();
    await pressButton(/Draft · Auto/);

    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  async function deleteSavedMenu() {
    await seedScan(buildMenuResult());
    await renderApp();
    await openTab('Saved');
    const row = getButton(/Dinner menu/);
    await runAction(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );
  }

  test('Undo restores a deleted scan', async () => {
    await deleteSavedMenu();
    expect(screen.queryByText('Dinner menu')).not.toBeOnTheScreen();

    await pressButton('Undo');
    await advanceTime(UNDO_EXPIRY_MS);
    await pressButton(/Dinner menu/);

    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
  });

  test('a deleted scan and its image are gone once Undo expires', async () => {
    await deleteSavedMenu();

    await advanceTime(UNDO_EXPIRY_MS);

    expect(services.files.imageNames.size).toBe(0);
    await restartApp();
    expect(screen.queryByText('Dinner menu')).not.toBeOnTheScreen();
  });

  test('the filter keeps only scans of its kind', async () => {
    await seedScan(buildMenuResult());
    await seedScan(buildScanResult());
    await renderApp();
    await openTab('Saved');

    await pressControl('radio', 'Sign');

    expect(screen.getByText('Station exit')).toBeOnTheScreen();
    expect(screen.queryByText('Dinner menu')).not.toBeOnTheScreen();
  });
});
