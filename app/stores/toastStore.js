import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 5000;

export const useToastStore = create(() => ({ toast: null }));

let dismissTimer;

/** Hide the current toast and call its `onExpire`. */
export function expireToast() {
  clearTimeout(dismissTimer);
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  toast?.onExpire?.();
}

/** Hide the current toast and call its `onUndo` instead of its `onExpire`. */
export function undoToast() {
  clearTimeout(dismissTimer);
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  toast?.onUndo();
}

/** @param {{onUndo?: () => void, onExpire?: () => void}} [callbacks] */
export function showToast(message, callbacks) {
  expireToast();
  useToastStore.setState({ toast: { message, ...callbacks } });
  AccessibilityInfo.announceForAccessibility(message);
  dismissTimer = setTimeout(expireToast, TOAST_DURATION_MS);
}
