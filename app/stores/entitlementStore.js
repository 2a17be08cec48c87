import { FREE_ENTITLEMENT, isProActive } from '../models/entitlement';
import { createPersistedStore } from './createPersistedStore';

export const useEntitlementStore = createPersistedStore('entitlement', FREE_ENTITLEMENT);

export function isProNow() {
  return isProActive(useEntitlementStore.getState(), Date.now());
}

export function useIsPro() {
  return useEntitlementStore(isProNow);
}

export function storeEntitlement({ isPro, expiresAt }) {
  useEntitlementStore.setState({ isPro, expiresAt, lastCheckedAt: new Date().toISOString() });
}

/** Ask the store for the entitlement. If it does not answer, the cached one stays. */
export async function refreshEntitlement(billing) {
  const cachedEntitlement = useEntitlementStore.getState();
  const entitlement = await billing.getEntitlement().catch(() => cachedEntitlement);
  // A purchase that finished during the request is newer than its answer.
  if (useEntitlementStore.getState() !== cachedEntitlement) return;
  if (entitlement === cachedEntitlement) {
    // Notify subscribers, because the cache may have expired since they rendered.
    useEntitlementStore.setState({});
  } else {
    storeEntitlement(entitlement);
  }
}
