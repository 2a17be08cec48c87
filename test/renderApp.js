// Importing this module gives each test of a file an onboarded phone with no other data.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../App';
import { localization } from '../app/i18n';
import { getChinaDayKey } from '../app/models/allowance';
import { CLIP_TAIL_MS } from '../app/services/ClipRecorder';
import { flushRecords } from '../app/services/RecordStorage';
import { useAccountStore } from '../app/stores/accountStore';
import { useAllowanceStore } from '../app/stores/allowanceStore';
import { useCardStore } from '../app/stores/cardStore';
import { useConnectivityStore } from '../app/stores/connectivityStore';
import { useConversationStore } from '../app/stores/conversationStore';
import { useEntitlementStore } from '../app/stores/entitlementStore';
import { useOrderStore } from '../app/stores/orderStore';
import { usePreferencesStore } from '../app/stores/preferencesStore';
import { completeScan, createDraft, useScanStore } from '../app/stores/scanStore';
import { updateSettings, useSettingsStore } from '../app/stores/settingsStore';
import { useSyncStore } from '../app/stores/syncStore';
import { useToastStore } from '../app/stores/toastStore';
import { buildPhoto } from './builders';
import { resetMedia } from './fakeMedia';
import { installFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { flushPromises } from './time';

const STORES = [
  useAccountStore,
  useAllowanceStore,
  useCardStore,
  useConnectivityStore,
  useConversationStore,
  useEntitlementStore,
  useOrderStore,
  usePreferencesStore,
  useScanStore,
  useSettingsStore,
  useSyncStore,
  useToastStore,
];
// An upload needs a render, then an effect, then a response, then another render.
const SETTLE_ROUND_COUNT = 4;

const appStateListeners = new Set();

/** The current test's fake server and device services. */
export let server;
export let services;

async function clearMemoryAndStorage() {
  AsyncStorage.resetFaults();
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  await flushRecords();
  await AsyncStorage.clear();
}

beforeEach(async () => {
  server = installFakeServer();
  services = createFakeServices();
  resetMedia();
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await localization.changeLanguage('en-US');
  await clearMemoryAndStorage();
  updateSettings({ hasOnboarded: true });
});

/** Run `action`, then the renders and promises that follow from it, without advancing the clock. */
export async function runAction(action) {
  await act(async () => void action());
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(async () => {
      await flushPromises();
      jest.advanceTimersByTime(0);
    });
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await runAction(() => {});
}

export async function renderApp() {
  await flushRecords();
  render(<App services={services} />);
  await runAction(() => {});
}

/** Kill the app and start it again with only what it had written. */
export async function restartApp() {
  const writtenValues = new Map(AsyncStorage.values);
  screen.unmount();
  await clearMemoryAndStorage();
  writtenValues.forEach((value, key) => AsyncStorage.values.set(key, value));
  await renderApp();
}

/** Delete the app's data and start it again. The store account in `services.billing` stays. */
export async function reinstallApp() {
  screen.unmount();
  await clearMemoryAndStorage();
  updateSettings({ hasOnboarded: true });
  await renderApp();
}

export const getButton = (name) => screen.getByRole('button', { name });

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

/** Press a button twice before the screen can render again. */
export function pressButtonTwice(name) {
  const button = getButton(name);
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** iOS exposes a tab as a button whose label ends with its position. */
export function openTab(title) {
  const tab =
    screen.queryByRole('tab', { name: title }) ??
    screen.getByLabelText(new RegExp(`^${title}, tab`));
  return runAction(() => fireEvent.press(tab));
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

export function setAppState(state) {
  return runAction(() => appStateListeners.forEach((listener) => listener(state)));
}

export function setOffline(isOffline) {
  return runAction(() => services.connectivity.setOffline(isOffline));
}

/** From Home, open the camera and press the shutter. */
export async function takePhoto() {
  await pressButton('Scan');
  await pressButton('Take photo');
}

export const getAllowance = () => useAllowanceStore.getState();

export function seedAllowance(usage) {
  useAllowanceStore.setState({ dayKey: getChinaDayKey(Date.now()), ...usage });
}

/** Store a finished scan with `result` and return its id. */
export async function seedScan(result) {
  const scanId = await createDraft(services.files, buildPhoto());
  await completeScan(services.files, scanId, result.kind, result);
  return scanId;
}

/** Send a responder event, such as 'responderGrant', to a hold button. */
export function sendTouch(name, eventName, pageY = 0) {
  const button = getButton(name);
  return runAction(() => fireEvent(button, eventName, { nativeEvent: { pageX: 0, pageY } }));
}

/** Hold a Speak button for `durationMs`, release it and wait for the recording's tail. */
export async function holdButton(name, durationMs) {
  await sendTouch(name, 'responderGrant');
  await advanceTime(durationMs);
  await sendTouch(name, 'responderRelease');
  await advanceTime(CLIP_TAIL_MS);
}

export async function translateText(text) {
  await enterText('Text to translate', text);
  await pressButton('Translate');
}
