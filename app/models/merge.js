/**
 * Return a timestamp for an edit of a record last changed at `previousUpdatedAt`.
 * It is always later than that one, so the edit wins even if this device's clock is behind.
 */
export function createEditTimestamp(previousUpdatedAt) {
  const earliestTimestamp = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTimestamp)).toISOString();
}

/**
 * Return the server's cards that the device must store after a sync.
 * A card edited since `sentCards` was read keeps its local version for the next sync.
 */
export function selectIncomingCards({ cardsById, sentCards, serverCards }) {
  const sentVersions = new Map(sentCards.map((card) => [card.id, card.updatedAt]));
  return serverCards.filter((serverCard) => {
    const localCard = cardsById[serverCard.id];
    if (!localCard) return !serverCard.deletedAt;
    if (localCard.isUnsynced) return sentVersions.get(localCard.id) === localCard.updatedAt;
    return Object.keys(serverCard).some((field) => serverCard[field] !== localCard[field]);
  });
}
