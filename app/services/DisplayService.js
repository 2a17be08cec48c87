import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'presentation';

let previousBrightness = null;
// Calls are serialized so that a fast exit cannot restore the brightness before it is raised.
let operationQueue = Promise.resolve();

function enqueueOperation(operation) {
  // The text stays readable without these adjustments, so a failure is not reported.
  operationQueue = operationQueue.then(operation).catch(() => {});
  return operationQueue;
}

async function raiseBrightness() {
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  previousBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness() {
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (previousBrightness === null) return;
  // iOS brightness is system-wide; Android's is an override on the app's window.
  await (Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(previousBrightness));
  previousBrightness = null;
}

/** A presentation keeps the screen awake at full brightness while another person reads it. */
export const deviceDisplay = {
  startPresentation: () => enqueueOperation(raiseBrightness),
  endPresentation: () => enqueueOperation(restoreBrightness),
};
