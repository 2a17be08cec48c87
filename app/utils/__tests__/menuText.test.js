import { buildCue, buildDish } from '../../../test/builders';
import { localization } from '../../i18n';
import { formatItemPrice, getItemName, listPriceNotes } from '../menuText';

const t = localization.getFixedT('en-US');

test.each([
  [{ priceCny: 28 }, '¥28'],
  [{ priceCny: 128, priceUnit: 'jin' }, '¥128 per 500 g'],
  [{ priceCny: 68, priceNotes: [{ kind: 'from' }] }, 'From ¥68'],
  [{ priceCny: null, priceNotes: [{ kind: 'market' }] }, 'Market price'],
  [{ priceCny: null }, 'Price unknown'],
])('the price %j reads "%s"', (fields, expectedText) => {
  const dish = buildDish(fields);

  expect(formatItemPrice({ dish, priceCny: dish.priceCny }, t)).toBe(expectedText);
});

test('a fish sold by weight notes that a whole one is several units', () => {
  const dish = buildDish({ priceUnit: 'jin', cues: [buildCue('fish')] });

  expect(listPriceNotes(dish, t)).toEqual([expect.stringMatching(/two or three units/)]);
});

test('a printed condition is listed, but not the market price again', () => {
  const priceNotes = [
    { kind: 'market', text: 'Market price' },
    { kind: 'minimum', text: 'At least 5' },
  ];

  expect(listPriceNotes(buildDish({ priceNotes }), t)).toEqual(['At least 5']);
});

test("an item's name includes its size", () => {
  expect(getItemName({ dish: buildDish(), variant: { en: 'Large' } })).toBe(
    'Kung Pao Chicken (Large)',
  );
});
