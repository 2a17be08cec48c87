import { create } from 'zustand';

import { selectIncomingCards } from '../models/merge';
import { endSession, useAccountStore } from './accountStore';
import { listCards, storeCards, useCardStore } from './cardStore';
import { usePreferencesStore } from './preferencesStore';

/** `status` is 'idle', 'syncing', 'failed' or 'tooManyCards'. */
export const useSyncStore = create(() => ({ status: 'idle' }));

/** Return false if the preferences were edited during the request, which leaves them unmerged. */
async function syncPreferences(api, signal) {
  const sentPreferences = usePreferencesStore.getState();
  const isFirstSync = useAccountStore.getState().lastSyncedAt === null;
  const mergedPreferences = await api.syncPreferences(sentPreferences, isFirstSync, signal);
  if (usePreferencesStore.getState() !== sentPreferences) return false;
  if (JSON.stringify(mergedPreferences) !== JSON.stringify(sentPreferences)) {
    await usePreferencesStore.setState(mergedPreferences);
  }
  return true;
}

async function syncCards(api, signal) {
  const sentCards = listCards()
    .filter((card) => card.isUnsynced)
    .map(({ isUnsynced, ...card }) => card);
  const { cards: serverCards } = await api.syncCards(sentCards, signal);
  const { cardsById } = useCardStore.getState();
  await storeCards(selectIncomingCards({ cardsById, sentCards, serverCards }));
}

/** Exchange preferences and cards with the server. Rejects, changing nothing, if it is unreachable. */
export async function synchronizeAccount(api, signal) {
  useSyncStore.setState({ status: 'syncing' });
  try {
    if (await syncPreferences(api, signal)) {
      useAccountStore.setState({ lastSyncedAt: new Date().toISOString() });
    }
    await syncCards(api, signal);
    useSyncStore.setState({ status: 'idle' });
  } catch (error) {
    useSyncStore.setState({ status: error.code === 'too_many_cards' ? 'tooManyCards' : 'failed' });
    if (error.status === 401 && !signal?.aborted) await endSession(api, { isSessionExpired: true });
    throw error;
  }
}
