import { create } from 'zustand';

import { selectIncomingCards } from '../models/merge';
import { endSession, useAccountStore } from './accountStore';
import { listCards, storeCards, useCardStore } from './cardStore';
import { usePreferencesStore } from './preferencesStore';

/** `status` is 'idle', 'syncing', 'failed' or 'tooManyCards'. */
export const useSyncStore = create(() => ({ status: 'idle' }));

async function syncPreferences(api, signal) {
  const sent = usePreferencesStore.getState();
  const merged = await api.syncPreferences(sent, useAccountStore.getState().baseUpdatedAt, signal);
  if (JSON.stringify(merged) !== JSON.stringify(sent)) {
    // An edit made during the request has not seen `merged`, so the next sync merges them.
    if (usePreferencesStore.getState() !== sent) return;
    await usePreferencesStore.setState(merged);
  }
  useAccountStore.setState({ baseUpdatedAt: merged.updatedAt });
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
    await syncPreferences(api, signal);
    await syncCards(api, signal);
    useAccountStore.setState({ lastSyncedAt: new Date().toISOString() });
    useSyncStore.setState({ status: 'idle' });
  } catch (error) {
    useSyncStore.setState({ status: error.code === 'too_many_cards' ? 'tooManyCards' : 'failed' });
    if (error.status === 401 && !signal?.aborted) await endSession(api, { isSessionExpired: true });
    throw error;
  }
}
