import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildMenuResult } from '../../../test/builders';
import {
  advanceTime,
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
  seedScan,
  server,
  services,
  takePhoto,
  translateText,
} from '../../../test/renderApp';
import { flushPromises } from '../../../test/time';
import { AppText } from '../../components/AppText';
import { REQUEST_TIMEOUT_MS } from '../../services/HttpService';
import { useScanStore } from '../../stores/scanStore';

// Sentry's React Native package re-exports this error boundary.
jest.mock('@sentry/react-native', () => jest.requireActual('@sentry/react'));
jest.mock('../../components/AppText', () => {
  const actualModule = jest.requireActual('../../components/AppText');
  return { ...actualModule, AppText: jest.fn(actualModule.AppText) };
});

const FAILURE_MESSAGE = "Couldn't reach the service, try again";

const listScans = () => Object.values(useScanStore.getState().scansById);

describe('a late response', () => {
  test('after the timeout it is not counted, and the retry is counted once', async () => {
    const deliverResponse = server.delayOnce('/translate/text');
    await renderApp();
    await openTab('Speak');
    await translateText('Where is the exit?');
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByRole('alert', { name: FAILURE_MESSAGE })).toBeOnTheScreen();

    await pressButton('Translate');
    await runAction(deliverResponse);

    expect(screen.getAllByText('出口在哪里？')).toHaveLength(1);
    expect(getAllowance().textUsed).toBe(1);
  });

  test('after the user left the upload it costs nothing and keeps the draft', async () => {
    const deliverResponse = server.delayOnce('/scan');
    await renderApp();
    await takePhoto();

    await pressButton('Back');
    await runAction(deliverResponse);

    expect(getButton('Take photo')).toBeOnTheScreen();
    expect(getAllowance().freeScanUsed).toBe(false);
    expect(listScans()).toMatchObject([{ kind: null }]);
  });

  test('after Cancel it costs nothing and leaves no photo', async () => {
    const deliverResponse = server.delayOnce('/scan');
    await renderApp();
    await takePhoto();

    await pressButton('Cancel');
    await runAction(deliverResponse);

    expect(getAllowance().freeScanUsed).toBe(false);
    expect(services.files.imageNames.size).toBe(0);
  });

  test('a Cancel while the result is being written keeps the scan that was counted', async () => {
    const deliverResponse = server.delayOnce('/scan');
    await renderApp();
    await takePhoto();
    const { setItem } = AsyncStorage;
    const cancelButton = getButton('Cancel');
    const writeSpy = jest.spyOn(AsyncStorage, 'setItem').mockImplementationOnce(async (...args) => {
      fireEvent.press(cancelButton);
      await flushPromises();
      return setItem(...args);
    });

    await runAction(deliverResponse);
    writeSpy.mockRestore();

    expect(getAllowance().freeScanUsed).toBe(true);
    await restartApp();
    await pressButton(/Dinner menu/);
    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
  });
});

test('a failed scan costs nothing and is sent again from the same photo', async () => {
  server.failOnce('/scan', 503);
  await renderApp();
  await takePhoto();
  expect(screen.getByRole('heading', { name: FAILURE_MESSAGE })).toBeOnTheScreen();
  expect(getAllowance().freeScanUsed).toBe(false);

  await pressButton('Try again');

  const [failedRequest, retriedRequest] = server.listRequests('/scan');
  expect(retriedRequest.body.image).toBe(failedRequest.body.image);
  expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
});

describe('a double tap', () => {
  test('on the shutter makes one scan', async () => {
    await renderApp();
    await pressButton('Scan');

    await pressButtonTwice('Take photo');

    expect(server.listRequests('/scan')).toHaveLength(1);
    expect(listScans()).toHaveLength(1);
  });

  test('on Translate is counted once', async () => {
    await renderApp();
    await openTab('Speak');
    await enterText('Text to translate', 'Where is the exit?');

    await pressButtonTwice('Translate');

    expect(server.listRequests('/translate/text')).toHaveLength(1);
    expect(getAllowance().textUsed).toBe(1);
  });
});

describe('storage', () => {
  test('a failed write is shown, and is written by Try again once there is space', async () => {
    await seedScan(buildMenuResult());
    await renderApp();
    await pressButton(/Dinner menu/);
    AsyncStorage.isFull = true;
    await pressControl('checkbox', 'Save');
    expect(screen.getByRole('alert', { name: /aren't saved yet/ })).toBeOnTheScreen();

    AsyncStorage.isFull = false;
    await pressButton('Try again');

    expect(screen.queryByRole('alert', { name: /aren't saved yet/ })).not.toBeOnTheScreen();
    await restartApp();
    expect(listScans()).toMatchObject([{ saved: true }]);
  });

  test('a photo without space is refused, and the next one works without a restart', async () => {
    services.files.isFull = true;
    await renderApp();
    await takePhoto();
    expect(screen.getByRole('alert', { name: /no room for the photo/ })).toBeOnTheScreen();

    services.files.isFull = false;
    await pressButton('Take photo');

    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
  });

  test('a corrupt result offers to scan its photo again', async () => {
    const scanId = await seedScan(buildMenuResult());
    AsyncStorage.values.set(`scanResult:${scanId}`, '{"version":1,"sta');
    await renderApp();
    await pressButton(/Dinner menu/);

    await pressButton('Scan the photo again');

    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
  });

  test('a read error at start-up can be retried and overwrites nothing', async () => {
    await seedScan(buildMenuResult());
    AsyncStorage.isUnreadable = true;
    await renderApp();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

    AsyncStorage.isUnreadable = false;
    await pressButton('Try again');

    expect(getButton(/Dinner menu/)).toBeOnTheScreen();
  });
});

test('a render error shows the failure screen, and Try again returns to Home', async () => {
  await seedScan(buildMenuResult({ labels: null }));
  await renderApp();
  // React logs each error that a boundary catches.
  console.error.mockImplementationOnce(() => {});

  await pressButton(/Dinner menu/);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  await pressButton('Try again');
  expect(getButton('Scan')).toBeOnTheScreen();
});

test('a quantity tap re-renders only its quantity and the total', async () => {
  await seedScan(buildMenuResult());
  await renderApp();
  await pressButton(/Dinner menu/);
  await pressButton('Add one Smashed Cucumber');
  AppText.mockClear();

  await pressButton('Add one Kung Pao Chicken');

  const renderedTexts = AppText.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toEqual([1, '¥43.00', 'Order · 2']);
});
