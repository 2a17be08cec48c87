import { create } from 'zustand';

// `resumeAction` belongs to the action that opened the Paywall and waits for it to close.
const usePaywallStore = create(() => ({ resumeAction: null }));

export function waitForPaywallClose() {
  return new Promise((resolve) => usePaywallStore.setState({ resumeAction: resolve }));
}

export function notifyPaywallClosed() {
  usePaywallStore.getState().resumeAction?.();
  usePaywallStore.setState({ resumeAction: null });
}
