import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { buildDish, buildMenuResult } from '../../../test/builders';
import { buildOrder, formatFen, formatYuan, MAX_QUANTITY } from '../order';

const { dishes } = buildMenuResult();

const pricesInFen = fc.integer({ min: 0, max: 10_000_000 });

test('the total is price times quantity over the priced lines', () => {
  const order = buildOrder(dishes, { 'dish-1:0': 2, 'dish-2:0': 1, 'dish-3:0': 1 });

  expect(order).toMatchObject({ totalFen: 7100, itemCount: 4 });
});

test('an unpriced dish is excluded as one line, whatever its quantity', () => {
  expect(buildOrder(dishes, { 'dish-3:0': 3 })).toMatchObject({
    totalFen: 0,
    unpricedLineCount: 1,
  });
});

test('a free dish is priced', () => {
  expect(buildOrder([buildDish({ priceCny: 0 })], { 'dish-1:0': 1 }).unpricedLineCount).toBe(0);
});

test('each variant is a line with its own price', () => {
  const variants = [
    { zh: '小', en: 'Small', priceCny: 12 },
    { zh: '大', en: 'Large', priceCny: 18 },
  ];

  const { lines } = buildOrder([buildDish({ variants })], { 'dish-1:0': 1, 'dish-1:1': 2 });

  expect(lines.map((line) => line.totalFen)).toEqual([1200, 3600]);
});

test('the quantity of a dish that is not on the menu is ignored', () => {
  expect(buildOrder(dishes, { 'dish-9:0': 1 }).lines).toEqual([]);
});

test('any total equals the exact sum in fen', () => {
  const lines = fc.array(
    fc.record({ priceFen: fc.option(pricesInFen), qty: fc.nat(MAX_QUANTITY) }),
    { maxLength: 40 },
  );
  assertProperty(
    fc.property(lines, (entries) => {
      const menu = entries.map(({ priceFen }, id) =>
        buildDish({ id, priceCny: priceFen === null ? null : priceFen / 100 }),
      );
      const quantities = Object.fromEntries(entries.map(({ qty }, id) => [`${id}:0`, qty]));
      const expectedFen = entries.reduce(
        (sum, { priceFen, qty }) => sum + (priceFen ?? 0) * qty,
        0,
      );

      expect(buildOrder(menu, quantities).totalFen).toBe(expectedFen);
    }),
  );
});

test('formatFen writes any amount with its exact 2 decimals', () => {
  assertProperty(
    fc.property(pricesInFen, (amountFen) => {
      const decimals = String(amountFen % 100).padStart(2, '0');

      expect(formatFen(amountFen)).toBe(`¥${Math.floor(amountFen / 100)}.${decimals}`);
    }),
  );
});

test('formatYuan writes decimals only for a fractional price', () => {
  expect([28, 3.5].map(formatYuan)).toEqual(['¥28', '¥3.50']);
});
