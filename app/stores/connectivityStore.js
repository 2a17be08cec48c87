import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOffline: false }));

export function useIsOffline() {
  return useConnectivityStore((state) => state.isOffline);
}

export function setOffline(isOffline) {
  useConnectivityStore.setState({ isOffline });
}
