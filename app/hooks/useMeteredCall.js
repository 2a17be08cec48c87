import { useNavigation } from '@react-navigation/native';

import { hasAllowance, recordUsage } from '../stores/allowanceStore';
import { useConnectivityStore } from '../stores/connectivityStore';
import { waitForPaywallClose } from '../stores/paywallStore';

/**
 * Return the one path to a cloud call that the allowance covers: connectivity, then allowance or
 * Paywall, then the request, then the counter.
 */
export function useMeteredCall() {
  const navigation = useNavigation();

  /** Open the Paywall if the allowance of `kind` is spent. Resolves with whether a call may start. */
  async function requireAllowance(kind) {
    if (hasAllowance(kind)) return true;
    navigation.navigate('Paywall', { spentKind: kind });
    await waitForPaywallClose();
    return hasAllowance(kind);
  }

  /**
   * Only the status 'succeeded' costs anything.
   * @returns {Promise<{status: 'succeeded' | 'empty' | 'offline' | 'spent' | 'failed' | 'aborted',
   *   result?: any, errorCode?: string}>}
   */
  async function sendMeteredCall({ kind, signal, sendRequest, isEmpty, storeResult }) {
    if (useConnectivityStore.getState().isOffline) return { status: 'offline' };
    if (!(await requireAllowance(kind))) return { status: 'spent' };
    let result;
    try {
      result = await sendRequest();
    } catch (error) {
      return { status: signal.aborted ? 'aborted' : 'failed', errorCode: error.code };
    }
    if (isEmpty?.(result)) return { status: 'empty' };
    // The result is stored first, so that a crash in between cannot charge for a lost result.
    await storeResult?.(result);
    recordUsage(kind);
    return { status: 'succeeded', result };
  }

  return { requireAllowance, sendMeteredCall };
}
