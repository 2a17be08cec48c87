import { useMemo } from 'react';

import { useCardStore } from '../stores/cardStore';

/** Return the custom cards that are not deleted, last edited first. */
export function useCustomCards() {
  const cardsById = useCardStore((state) => state.cardsById);
  return useMemo(
    () =>
      Object.values(cardsById)
        .filter((card) => !card.deletedAt)
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    [cardsById],
  );
}
