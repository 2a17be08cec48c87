import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceServices } from '../app/services/deviceServices';
import { browserServices } from './browserServices';
import { createFakeBilling } from './fakeBilling';

const isBrowser = Platform.OS === 'web';

// The API runs on the machine that served this bundle.
const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
// `?apiPort=` lets one static web export run against any API.
const queryPort = isBrowser ? new URLSearchParams(window.location.search).get('apiPort') : null;
const apiUrl = `http://${host}:${queryPort ?? process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

const platformServices = { ...createDeviceServices(apiUrl), ...(isBrowser && browserServices) };
const services = {
  ...platformServices,
  billing: createFakeBilling(platformServices.secureStorage),
};

registerRootComponent(() => <App services={services} />);
