/** @typedef {import('../services/apiSchema').components['schemas']['Dish']} Dish */

export const MAX_QUANTITY = 99;

const FEN_PER_YUAN = 100;
const WEIGHT_UNITS = ['jin', 'liang', 'kg'];

/**
 * Return what can be ordered of `dish`: each of its variants, or the dish itself.
 * @param {Dish} dish
 */
export function listOrderItems(dish) {
  const variants = dish.variants.length > 0 ? dish.variants : [null];
  return variants.map((variant, index) => ({
    key: `${dish.id}:${index}`,
    dish,
    variant,
    priceCny: (variant ?? dish).priceCny,
  }));
}

export function isSoldByWeight(dish) {
  return WEIGHT_UNITS.includes(dish.priceUnit);
}

/**
 * @param {Dish[]} dishes
 * @param {Record<string, number>} quantities by order item key
 */
export function buildOrder(dishes, quantities) {
  const lines = dishes
    .flatMap(listOrderItems)
    .filter((item) => quantities[item.key] > 0)
    .map((item) => {
      const qty = quantities[item.key];
      const totalFen =
        item.priceCny === null ? null : Math.round(item.priceCny * FEN_PER_YUAN) * qty;
      return { ...item, qty, totalFen };
    });
  return {
    lines,
    totalFen: lines.reduce((sum, line) => sum + (line.totalFen ?? 0), 0),
    itemCount: lines.reduce((sum, line) => sum + line.qty, 0),
    unpricedLineCount: lines.filter((line) => line.totalFen === null).length,
  };
}

export function formatFen(amountFen) {
  return `¥${(amountFen / FEN_PER_YUAN).toFixed(2)}`;
}

export function formatYuan(priceCny) {
  return `¥${Number.isInteger(priceCny) ? priceCny : priceCny.toFixed(2)}`;
}
