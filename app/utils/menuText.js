import { formatYuan } from '../models/order';

/** Return the English name of an order item, with its size if it has one. */
export function getItemName({ dish, variant }) {
  return variant ? `${dish.en} (${variant.en})` : dish.en;
}

/** Return for example "¥128 per 500 g". */
export function formatUnitPrice(priceCny, priceUnit, t) {
  return t(`prices.units.${priceUnit}`, { price: formatYuan(priceCny) });
}

export function formatItemPrice({ dish, priceCny }, t) {
  const hasNote = (kind) => dish.priceNotes.some((note) => note.kind === kind);
  if (priceCny === null) return t(hasNote('market') ? 'prices.market' : 'prices.unknown');
  const price = formatUnitPrice(priceCny, dish.priceUnit, t);
  return hasNote('from') ? t('prices.from', { price }) : price;
}

/** Return the conditions of a dish's price that formatItemPrice does not show. */
export function listPriceNotes(dish, t) {
  const notes = dish.priceNotes.filter(({ kind }) => kind !== 'market').map(({ text }) => text);
  const isFish = dish.cues.some(
    ({ tag, likelihood }) => tag === 'fish' && likelihood !== 'possible',
  );
  return isFish && dish.priceUnit === 'jin' ? [...notes, t('prices.wholeFish')] : notes;
}

export function formatIngredients(dish) {
  const text = dish.ingredients.join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
