import NetInfo from '@react-native-community/netinfo';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { media } from '../../../test/fakeMedia';
import { API_URL } from '../../../test/fakeServices';
import { createDeviceServices } from '../deviceServices';
import { encodeUploadTiles } from '../ImageService';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));

let services;

beforeEach(() => {
  services = createDeviceServices(API_URL);
});

describe('display', () => {
  const SYSTEM_BRIGHTNESS = 0.3;
  let brightness;

  beforeEach(() => {
    brightness = SYSTEM_BRIGHTNESS;
    Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
    Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
    Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
      if (Platform.OS === 'android') brightness = SYSTEM_BRIGHTNESS;
    });
  });

  afterEach(() => services.display.endPresentation());

  test('a presentation is awake at full brightness', async () => {
    await services.display.startPresentation();

    expect(brightness).toBe(1);
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  test('the brightness is restored after an exit that does not wait for the start', async () => {
    services.display.startPresentation();
    await services.display.endPresentation();

    expect(brightness).toBe(SYSTEM_BRIGHTNESS);
  });

  test('the brightness is restored after two starts', async () => {
    await services.display.startPresentation();
    await services.display.startPresentation();
    await services.display.endPresentation();

    expect(brightness).toBe(SYSTEM_BRIGHTNESS);
  });

  test('the screen may sleep again although the brightness could not be read', async () => {
    Brightness.getBrightnessAsync.mockRejectedValue(new Error('No activity'));

    await services.display.startPresentation();
    await services.display.endPresentation();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('connectivity', () => {
  test('the reachability probe is off', () => {
    const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;

    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [{ isConnected: false }, true],
    [{ isConnected: null }, false],
    [{ isConnected: true, isInternetReachable: false }, false],
  ])('the state %j means isOffline=%s', (state, isOffline) => {
    const onChange = jest.fn();
    services.connectivity.subscribe(onChange);

    NetInfo.addEventListener.mock.calls[0][0](state);

    expect(onChange).toHaveBeenLastCalledWith(isOffline);
  });
});

describe('location', () => {
  test('the position is rounded', async () => {
    const coords = { latitude: 31.23968, longitude: 121.49981 };
    Location.getCurrentPositionAsync.mockResolvedValue({ coords });

    expect(await services.location.getPosition()).toEqual({ latitude: 31.24, longitude: 121.5 });
  });

  test.each([
    ['is refused', () => Promise.reject(new Error('Denied'))],
    ['takes too long', () => new Promise(() => {})],
  ])('there is no position when the request %s', async (_, getCurrentPosition) => {
    Location.getCurrentPositionAsync.mockImplementation(getCurrentPosition);

    const position = services.location.getPosition();
    await jest.runAllTimersAsync();

    expect(await position).toBeNull();
  });
});

describe('encodeUploadTiles', () => {
  test.each([
    [{ width: 4032, height: 3024 }, [{ width: 2048, height: 1536 }]],
    [{ width: 640, height: 480 }, [{ width: 640, height: 480 }]],
    [{ width: 1080, height: 4000 }, Array(2).fill({ width: 1080, height: 2000 })],
  ])('re-encodes %j as the JPEG tiles %j', async (imageSize, expectedSizes) => {
    media.imageSize = imageSize;

    const tiles = await encodeUploadTiles('file:///photo.heic');

    expect(tiles).toEqual(
      expectedSizes.map((size) => ({ ...size, uri: expect.stringMatching(/\.jpeg$/) })),
    );
  });
});

test.each(['getOffer', 'buy', 'restore', 'getEntitlement'])(
  'without a store adapter, billing.%s reports the store as unavailable',
  async (method) => {
    await expect(services.billing[method]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);
