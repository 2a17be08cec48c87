import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from './createPersistedStore';

// 200 utterances of the longest clip stay under Android's limit of about 2 MB a value.
export const MAX_UTTERANCE_COUNT = 200;

export const useConversationStore = createPersistedStore('conversation', { utterances: [] });

/**
 * Append an utterance. A correction removes the utterance `replacedId`.
 * @param {import('../models/translation').Translation} translation
 */
export function addUtterance(translation, { direction, mode, replacedId }) {
  const createdAt = new Date().toISOString();
  const utterance = { ...translation, id: randomUUID(), direction, mode, createdAt };
  useConversationStore.setState(({ utterances }) => ({
    utterances: [...utterances.filter(({ id }) => id !== replacedId), utterance].slice(
      -MAX_UTTERANCE_COUNT,
    ),
  }));
}

export function clearConversation() {
  useConversationStore.setState({ utterances: [] });
}
