import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { unavailableBilling } from './BillingService';
import { createDeviceConnectivity } from './ConnectivityService';
import { deviceDisplay } from './DisplayService';
import { deviceFiles } from './FileService';
import { deviceLocation } from './LocationService';
import { deviceSpeech } from './SpeechService';

/** Return everything that App needs from the phone. An entry point may replace any member. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    billing: unavailableBilling,
    connectivity: createDeviceConnectivity(apiUrl),
    display: deviceDisplay,
    files: deviceFiles,
    linking: Linking,
    location: deviceLocation,
    secureStorage: SecureStore,
    speech: deviceSpeech,
  };
}
