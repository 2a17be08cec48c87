// The merge rules of server/mingbai/sync/merge.py, for one account.
import { DEFAULT_PREFERENCES } from '../app/models/preferences';

const getUnion = (first, second) => [...new Set([...first, ...second])];

function clampToNow(record) {
  const now = new Date().toISOString();
  if (record.updatedAt <= now) return record;
  return { ...record, updatedAt: now, ...(record.deletedAt && { deletedAt: now }) };
}

/** Return both records, older first. `breakTie` and then the content make the order total. */
function sortByAge(records, breakTie) {
  const getRank = (record) => `${record.updatedAt} ${breakTie(record)} ${JSON.stringify(record)}`;
  return getRank(records[0]) <= getRank(records[1]) ? records : [records[1], records[0]];
}

function combinePreferences(older, newer) {
  const { note, noteZh } = older.note && !newer.note ? older : newer;
  const { allergyOwner } = older.allergens.length && !newer.allergens.length ? older : newer;
  const combined = {
    ...newer,
    allergens: getUnion(newer.allergens, older.allergens),
    diets: getUnion(newer.diets, older.diets),
    isSevere: newer.isSevere || older.isSevere,
    allergyOwner,
    note,
    noteZh,
  };
  if (JSON.stringify(combined) === JSON.stringify(newer)) return newer;
  return { ...combined, updatedAt: new Date(Date.parse(newer.updatedAt) + 1).toISOString() };
}

function mergePreferences(stored, received, { isFirstSync, baseUpdatedAt }) {
  const isConcurrent = ![undefined, stored.updatedAt, received.updatedAt].includes(baseUpdatedAt);
  if (received.updatedAt === null) return stored;
  if (stored.updatedAt === null) return clampToNow(received);
  const countAllergens = ({ allergens }) => allergens.length;
  const [older, newer] = sortByAge([stored, clampToNow(received)], countAllergens);
  return isFirstSync || isConcurrent ? combinePreferences(older, newer) : newer;
}

export function createFakeAccount() {
  const account = {
    preferences: DEFAULT_PREFERENCES,
    cardsById: new Map(),

    syncPreferences(received, query) {
      account.preferences = mergePreferences(account.preferences, received, query);
      return account.preferences;
    },

    syncCards(receivedCards) {
      for (const card of receivedCards.map(clampToNow)) {
        const stored = account.cardsById.get(card.id) ?? card;
        const [, newer] = sortByAge([stored, card], ({ deletedAt }) => deletedAt !== null);
        account.cardsById.set(card.id, newer);
      }
      return { cards: [...account.cardsById.values()] };
    },
  };
  return account;
}
