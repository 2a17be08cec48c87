import { buildCue, buildDish, buildPreferences } from '../../../test/builders';
import { addFlagsToDishes, deriveFlags, LIKELIHOODS, listTagsToAsk } from '../dishFlags';
import { ALLERGENS } from '../preferences';

const ALL_CUES = [...ALLERGENS, 'pork', 'beef', 'meat', 'alcohol', 'blood', 'honey', 'spicy'].map(
  (tag) => buildCue(tag),
);

const listFlaggedTags = (cues, preferences) =>
  deriveFlags(cues, buildPreferences(preferences)).map(({ tag }) => tag);

test('default preferences flag nothing', () => {
  expect(listFlaggedTags(ALL_CUES, {})).toEqual([]);
});

test.each(ALLERGENS)('an allergy to %s flags that tag only', (allergen) => {
  expect(listFlaggedTags(ALL_CUES, { allergens: [allergen] })).toEqual([allergen]);
});

test.each(LIKELIHOODS)('an allergen with the likelihood %s is flagged', (likelihood) => {
  const flags = deriveFlags(
    [buildCue('egg', likelihood)],
    buildPreferences({ allergens: ['egg'] }),
  );

  expect(flags).toEqual([{ tag: 'egg', likelihood, reason: 'allergen' }]);
});

test.each([
  ['vegetarian', ['fish', 'meat', 'shellfish']],
  ['vegan', ['dairy', 'egg', 'fish', 'honey', 'meat', 'shellfish']],
  ['halal', ['alcohol', 'blood', 'pork']],
  ['no_pork', ['pork']],
  ['no_beef', ['beef']],
  ['no_alcohol', ['alcohol']],
])('the diet %s flags %j', (diet, expectedTags) => {
  expect(listFlaggedTags(ALL_CUES, { diets: [diet] }).sort()).toEqual(expectedTags);
});

test('halal asks for a check of meat that is not known to be pork', () => {
  const cues = [buildCue('meat'), buildCue('pork', 'possible')];

  const flags = deriveFlags(cues, buildPreferences({ diets: ['halal'] }));

  expect(flags.map(({ reason }) => reason)).toEqual(['diet', 'halalCheck']);
});

test.each([
  [0, ['spicy']],
  [1, ['spicy']],
  [2, []],
])('the spice level %i flags %j', (spiceLevel, expectedTags) => {
  expect(listFlaggedTags(ALL_CUES, { spiceLevel })).toEqual(expectedTags);
});

test('a possible allergen comes before a named diet conflict', () => {
  const cues = [buildCue('pork'), buildCue('peanut', 'possible')];

  const tags = listFlaggedTags(cues, { allergens: ['peanut'], diets: ['no_pork'] });

  expect(tags).toEqual(['peanut', 'pork']);
});

test('staff can be asked about an allergen that the dish has no cue for', () => {
  const preferences = buildPreferences({ allergens: ['sesame', 'peanut'] });
  const [dish] = addFlagsToDishes([buildDish({ cues: [buildCue('peanut')] })], preferences);

  expect(listTagsToAsk(dish, preferences)).toEqual(['peanut', 'sesame']);
});
