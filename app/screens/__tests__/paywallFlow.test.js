import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { OUTCOME_KEY } from '../../../dev/fakeBilling';
import {
  getAllowance,
  getButton,
  openTab,
  pressButton,
  pressButtonTwice,
  reinstallApp,
  renderApp,
  restartApp,
  seedAllowance,
  sendTouch,
  server,
  services,
  setAppState,
  setOffline,
  takePhoto,
  translateText,
} from '../../../test/renderApp';
import { DAY_MS, START_TIME } from '../../../test/time';
import { unavailableBilling } from '../../services/BillingService';

const BUY_TITLE = 'Buy Mingbai Pro';

const queryPaywall = () => screen.queryByRole('heading', { name: 'Scan and talk without limits' });

async function openPaywall() {
  await renderApp();
  await pressButton(/Text \d+\/20/);
}

async function translateWithSpentAllowance() {
  seedAllowance({ textUsed: 20 });
  await renderApp();
  await openTab('Speak');
  await translateText('Where is the exit?');
}

describe('allowance', () => {
  test('acceptance check 2: with textUsed = 20 the Paywall opens and the counter is unchanged', async () => {
    await translateWithSpentAllowance();

    expect(queryPaywall()).toBeOnTheScreen();
    expect(getAllowance().textUsed).toBe(20);
    expect(server.listRequests('/translate/text')).toEqual([]);
  });

  test.each([
    ['restarted', restartApp],
    ['returned to the foreground', () => setAppState('active')],
  ])(
    'acceptance check 3: after midnight in China, an app %s shows Voice 50/50',
    async (_, reopen) => {
      jest.setSystemTime(Date.parse('2027-03-10T23:59:00+08:00'));
      seedAllowance({ voiceUsed: 50 });
      await renderApp();
      expect(screen.getByText(/Voice 0\/50/)).toBeOnTheScreen();

      jest.setSystemTime(Date.parse('2027-03-11T00:00:00+08:00'));
      await reopen();

      expect(screen.getByText(/Voice 50\/50/)).toBeOnTheScreen();
    },
  );

  test('a second scan opens the Paywall', async () => {
    await renderApp();
    await takePhoto();
    await pressButton('Back');
    expect(screen.getByText(/Scan 0 free/)).toBeOnTheScreen();

    await takePhoto();

    expect(queryPaywall()).toBeOnTheScreen();
    expect(server.listRequests('/scan')).toHaveLength(1);
  });

  test('with voiceUsed = 50 a hold opens the Paywall', async () => {
    seedAllowance({ voiceUsed: 50 });
    await renderApp();
    await openTab('Speak');

    await sendTouch('I speak', 'responderGrant');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('closing the Paywall keeps the typed text', async () => {
    await translateWithSpentAllowance();

    await pressButton('Close');

    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Where is the exit?');
    expect(getButton('Translate')).toBeEnabled();
  });
});

describe('purchase', () => {
  test('acceptance check 10: Pro lifts the caps without sign-in and is restored after a reinstall', async () => {
    seedAllowance({ textUsed: 20, freeScanUsed: true });
    await openPaywall();
    await pressButton(BUY_TITLE);
    await pressButton('Done');
    await takePhoto();
    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
    expect(server.listRequests('/auth/request')).toEqual([]);

    await reinstallApp();
    await pressButton(/Text 20\/20/);
    await pressButton('Restore purchase');

    expect(screen.getByRole('heading', { name: 'Pro is active' })).toBeOnTheScreen();
  });

  test('the translation that opened the Paywall goes on after a purchase', async () => {
    await translateWithSpentAllowance();

    await pressButton(BUY_TITLE);

    expect(screen.getByText('出口在哪里？')).toBeOnTheScreen();
  });

  test('the scan that opened the Paywall goes on after a purchase', async () => {
    seedAllowance({ freeScanUsed: true });
    await renderApp();
    await takePhoto();

    await pressButton(BUY_TITLE);

    expect(screen.getByText('Kung Pao Chicken')).toBeOnTheScreen();
  });

  test('a double tap on Buy buys once', async () => {
    jest.spyOn(services.billing, 'buy');
    await openPaywall();

    await pressButtonTwice(BUY_TITLE);

    expect(services.billing.buy).toHaveBeenCalledTimes(1);
  });

  test('an expired subscription brings the allowance back', async () => {
    await openPaywall();
    await pressButton(BUY_TITLE);
    await pressButton('Done');
    expect(getButton('Pro')).toBeOnTheScreen();

    jest.setSystemTime(START_TIME + 8 * DAY_MS);
    await setAppState('active');

    expect(getButton(/Text 20\/20/)).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  test("it shows the offer's price and period", async () => {
    await openPaywall();

    expect(screen.getByText('$4.99')).toBeOnTheScreen();
    expect(screen.getByText('per week')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', /You weren't charged/],
    ['failed', /The store couldn't finish that/],
    ['pending', /waiting for approval/],
  ])('a %s purchase is explained and grants nothing', async (outcome, message) => {
    await AsyncStorage.setItem(OUTCOME_KEY, outcome);
    await openPaywall();

    await pressButton(BUY_TITLE);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(getButton(BUY_TITLE)).toBeEnabled();
  });

  test('Restore says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert', { name: /No active purchase/ })).toBeOnTheScreen();
  });

  test('an unavailable store is explained and offers no Buy', async () => {
    services.billing = unavailableBilling;

    await openPaywall();

    expect(screen.getByRole('alert', { name: /The store isn't available/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_TITLE })).not.toBeOnTheScreen();
  });

  test('Buy and Restore are disabled offline', async () => {
    await openPaywall();

    await setOffline(true);

    expect(getButton(BUY_TITLE)).toBeDisabled();
    expect(getButton('Restore purchase')).toBeDisabled();
  });
});
