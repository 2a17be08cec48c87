import NetInfo from '@react-native-community/netinfo';

export function createDeviceConnectivity(apiUrl) {
  // The default reachability probe requests a Google host, which is blocked in China.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    /** Call `onChange(isOffline)` now and on each change. Returns the unsubscribe function. */
    subscribe: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected === false)),
  };
}
