import { signOut, useAccountStore } from './accountStore';
import { refreshAllowanceDay, useAllowanceStore } from './allowanceStore';
import { eraseAllCards, loadCards } from './cardStore';
import { clearConversation, useConversationStore } from './conversationStore';
import { loadStore } from './createPersistedStore';
import { useEntitlementStore } from './entitlementStore';
import { useOrderStore } from './orderStore';
import { usePreferencesStore } from './preferencesStore';
import { deleteAllScans, loadScans } from './scanStore';
import { useSettingsStore } from './settingsStore';

const PERSISTED_STORES = [
  useAccountStore,
  useAllowanceStore,
  useConversationStore,
  useEntitlementStore,
  useOrderStore,
  usePreferencesStore,
  useSettingsStore,
];

export async function loadLocalData({ api, files }) {
  await Promise.all([...PERSISTED_STORES.map(loadStore), loadCards(), loadScans(files)]);
  refreshAllowanceDay();
  // The iOS keychain outlives a reinstall, so a token can exist without its account record.
  if (useAccountStore.getState().email === null) await api.deleteAccountToken();
}

/** Sign out and delete scans, utterances and custom cards. The account's copies stay. */
export async function deleteLocalData({ api, files }) {
  await signOut(api);
  clearConversation();
  useOrderStore.setState({ quantitiesByScanId: {} });
  await Promise.all([deleteAllScans(files), eraseAllCards()]);
}
