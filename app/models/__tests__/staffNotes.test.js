import { buildDish, buildPreferences } from '../../../test/builders';
import {
  ALLERGEN_PHRASES,
  COOKWARE_PHRASE,
  PRICE_FIRST_PHRASE,
  WEIGH_FIRST_PHRASE,
} from '../../data/staffPhrases';
import {
  composeAllergyHeadline,
  composeAllergyNotes,
  composeDietNotes,
  composeOrderLine,
  composePriceRequests,
} from '../staffNotes';

test('default preferences give no notes', () => {
  const preferences = buildPreferences();

  expect([...composeAllergyNotes(preferences), ...composeDietNotes(preferences)]).toEqual([]);
});

test('the headline says who is allergic, to what and how severely', () => {
  const preferences = { allergens: ['peanut', 'egg'], allergyOwner: 'child', isSevere: true };

  expect(composeAllergyHeadline(preferences)).toMatchObject({
    zh: '我的孩子对花生、蛋类严重过敏。',
    en: 'My child is severely allergic to peanuts, egg.',
  });
});

test('allergy notes name the forms of each allergen and the shared wok', () => {
  const notes = composeAllergyNotes(buildPreferences({ allergens: ['peanut', 'soy'] }));

  expect(notes).toEqual(
    expect.arrayContaining([ALLERGEN_PHRASES.peanut, ALLERGEN_PHRASES.soy, COOKWARE_PHRASE]),
  );
});

test.each([true, false])('the danger to life is stated exactly when isSevere=%s', (isSevere) => {
  const notes = composeAllergyNotes(buildPreferences({ allergens: ['fish'], isSevere }));

  expect(notes.some(({ zh }) => zh.includes('生命危险'))).toBe(isSevere);
});

test('an untranslated note is kept in English', () => {
  expect(composeDietNotes(buildPreferences({ note: 'No ice' }))).toEqual([
    { zh: '', en: 'No ice' },
  ]);
});

test.each([
  ['a priced portion', { dish: buildDish(), totalFen: 2800 }, []],
  ['a weight', { dish: buildDish({ priceUnit: 'jin' }), totalFen: 2800 }, [WEIGH_FIRST_PHRASE]],
  ['an unpriced dish', { dish: buildDish(), totalFen: null }, [PRICE_FIRST_PHRASE]],
])('%s gets its price request', (_, line, expectedPhrases) => {
  expect(composePriceRequests([line])).toEqual(expectedPhrases);
});

test.each([
  ['portion', '米饭', '2份'],
  ['jin', '鲈鱼', '2斤'],
  ['piece', '包子', '2个'],
  ['piece', '羊肉串', '2串'],
])('the unit %s of %s is counted as %s', (priceUnit, zh, expectedQuantity) => {
  const line = { dish: buildDish({ priceUnit, zh }), variant: null, qty: 2 };

  expect(composeOrderLine(line).quantity).toBe(expectedQuantity);
});

test("an order line's name includes its variant", () => {
  const line = { dish: buildDish(), variant: { zh: '大份' }, qty: 1 };

  expect(composeOrderLine(line).name).toBe('宫保鸡丁（大份）');
});
