import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createEditTimestamp } from '../models/merge';
import {
  deleteRecord,
  deleteRecords,
  readRecordsById,
  writeRecord,
} from '../services/RecordStorage';

const CARD_PREFIX = 'card:';

/** Custom cards and their tombstones. `isUnsynced` marks an edit that the server has not seen. */
export const useCardStore = create(() => ({ cardsById: {} }));

export function listCards() {
  return Object.values(useCardStore.getState().cardsById);
}

export async function loadCards() {
  useCardStore.setState({ cardsById: await readRecordsById(CARD_PREFIX) });
}

export async function storeCards(cards) {
  if (cards.length === 0) return;
  const changes = Object.fromEntries(cards.map((card) => [card.id, card]));
  useCardStore.setState(({ cardsById }) => ({ cardsById: { ...cardsById, ...changes } }));
  await Promise.all(cards.map((card) => writeRecord(CARD_PREFIX + card.id, card)));
}

function storeEdit(card, isDeleted) {
  const updatedAt = createEditTimestamp(useCardStore.getState().cardsById[card.id]?.updatedAt);
  return storeCards([
    { ...card, updatedAt, deletedAt: isDeleted ? updatedAt : null, isUnsynced: true },
  ]);
}

/** Create a card, or replace the one with `id`. */
export function saveCard({ id = randomUUID(), category, en, zh, pinyin, isMachineTranslated }) {
  return storeEdit({ id, category, en, zh, pinyin, isMachineTranslated }, false);
}

export function deleteCard({ id, category }) {
  return storeEdit({ id, category, en: '', zh: '', pinyin: '', isMachineTranslated: false }, true);
}

/** Remove `cards` from this device only, without tombstones. */
export async function eraseCards(cards) {
  const cardsById = { ...useCardStore.getState().cardsById };
  cards.forEach((card) => delete cardsById[card.id]);
  useCardStore.setState({ cardsById });
  await Promise.all(cards.map((card) => deleteRecord(CARD_PREFIX + card.id)));
}

/** Remove every card from this device only, corrupt ones included. */
export function eraseAllCards() {
  useCardStore.setState({ cardsById: {} });
  return deleteRecords(CARD_PREFIX);
}
