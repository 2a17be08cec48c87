import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { buildCard } from '../../../test/builders';
import { DAY_MS, getTimestamp } from '../../../test/time';
import { createEditTimestamp, selectIncomingCards } from '../merge';
import { ALLERGENS, applyPreferenceEdits } from '../preferences';

test('an edit is later than the previous version and not earlier than the clock', () => {
  assertProperty(
    fc.property(fc.integer({ min: -DAY_MS, max: DAY_MS }), (offsetMs) => {
      const timestamp = createEditTimestamp(getTimestamp(offsetMs));

      expect(timestamp > getTimestamp(offsetMs)).toBe(true);
      expect(timestamp >= getTimestamp()).toBe(true);
    }),
  );
});

describe('selectIncomingCards', () => {
  const card = buildCard();
  const serverCard = { ...card, en: 'From the server', updatedAt: getTimestamp(5) };

  function isAccepted(receivedCard, localCard, sentCards = []) {
    const cardsById = localCard ? { [card.id]: localCard } : {};
    return selectIncomingCards({ cardsById, sentCards, serverCards: [receivedCard] }).length === 1;
  }

  test('accepts a new card', () => {
    expect(isAccepted(serverCard, null)).toBe(true);
  });

  test('skips the tombstone of an unknown card', () => {
    expect(isAccepted({ ...serverCard, deletedAt: getTimestamp(5) }, null)).toBe(false);
  });

  test('skips an unchanged card', () => {
    expect(isAccepted({ ...card }, card)).toBe(false);
  });

  test("accepts the server's answer to a sent edit", () => {
    expect(isAccepted(serverCard, { ...card, isUnsynced: true }, [card])).toBe(true);
  });

  test('keeps an edit that was made during the request', () => {
    const editedCard = { ...card, updatedAt: getTimestamp(1), isUnsynced: true };

    expect(isAccepted(serverCard, editedCard, [card])).toBe(false);
  });
});

describe('applyPreferenceEdits', () => {
  test('an untouched field takes its current value', () => {
    const merged = applyPreferenceEdits(
      { spiceLevel: 0, note: '' },
      { spiceLevel: 3, note: '' },
      { spiceLevel: 3, note: 'No ice' },
    );

    expect(merged).toEqual({ spiceLevel: 0, note: 'No ice' });
  });

  test('an allergen follows the form if it was toggled there, and otherwise the store', () => {
    const versions = fc.record({ allergens: fc.subarray(ALLERGENS) });
    assertProperty(
      fc.property(versions, versions, versions, (current, initial, edited) => {
        const merged = applyPreferenceEdits(current, initial, edited);

        for (const allergen of ALLERGENS) {
          const hasAllergen = ({ allergens }) => allergens.includes(allergen);
          const isToggled = hasAllergen(edited) !== hasAllergen(initial);
          expect(hasAllergen(merged)).toBe(hasAllergen(isToggled ? edited : current));
        }
      }),
    );
  });
});
