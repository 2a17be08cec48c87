import { DEFAULT_PREFERENCES } from '../models/preferences';
import { eraseAllCards, eraseCards, listCards, storeCards } from './cardStore';
import { createPersistedStore } from './createPersistedStore';
import { usePreferencesStore } from './preferencesStore';

// `baseUpdatedAt` is the version of the preferences that the last sync returned.
const UNSYNCED = { lastSyncedAt: null, baseUpdatedAt: null };

export const useAccountStore = createPersistedStore('account', {
  // Null while signed out.
  email: null,
  // The account that the local cards and preferences came from. It outlives a sign-out.
  userId: null,
  ...UNSYNCED,
  isSessionExpired: false,
});

/** Return whether signing in as `userId` would merge another account's data into it. */
export function hasDataOfOtherAccount(userId) {
  const previousUserId = useAccountStore.getState().userId;
  const hasLocalData =
    usePreferencesStore.getState().updatedAt !== null ||
    listCards().some((card) => !card.deletedAt);
  return previousUserId !== null && previousUserId !== userId && hasLocalData;
}

async function prepareCardsForNewAccount() {
  await eraseCards(listCards().filter((card) => card.deletedAt));
  await storeCards(listCards().map((card) => ({ ...card, isUnsynced: true })));
}

/** Sign in. Unless `keepsLocalData`, the account's cards and preferences replace the local ones. */
export async function startSession(api, { token, userId, email }, keepsLocalData) {
  await api.storeAccountToken(token);
  if (!keepsLocalData) {
    usePreferencesStore.setState(DEFAULT_PREFERENCES);
    await eraseAllCards();
  }
  if (userId !== useAccountStore.getState().userId) await prepareCardsForNewAccount();
  await useAccountStore.setState({ email, userId, ...UNSYNCED, isSessionExpired: false });
}

export async function endSession(api, { isSessionExpired = false } = {}) {
  useAccountStore.setState({ email: null, ...UNSYNCED, isSessionExpired });
  await api.deleteAccountToken();
}

/** Sign out at once, also offline. An unrevoked token is deleted here and expires on the server. */
export async function signOut(api) {
  if (useAccountStore.getState().email === null) return;
  const token = await api.getAccountToken();
  await endSession(api);
  api.revokeSession(token).catch(() => {});
}

export async function deleteAccount(api) {
  await api.deleteAccount();
  await endSession(api);
  useAccountStore.setState({ userId: null });
}
