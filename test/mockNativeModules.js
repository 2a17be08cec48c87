require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('./memoryStorage').createMemoryStorage(),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The compiled file lacks the worklet annotations that Reanimated checks for.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Without a boundary, a render error fails the test that causes it.
jest.mock('@sentry/react-native', () => ({ ErrorBoundary: ({ children }) => children }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-audio', () => require('./fakeMedia').audioModule);
jest.mock('expo-camera', () => require('./fakeMedia').cameraModule);
jest.mock('expo-image-picker', () => require('./fakeMedia').imagePickerModule);
jest.mock('expo-image-manipulator', () => require('./fakeMedia').imageManipulatorModule);

// Jest has no layout engine, so each list is given the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
  };
});
