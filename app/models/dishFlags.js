/**
 * @typedef {import('../services/apiSchema').components['schemas']['Cue']} Cue
 * @typedef {Cue & {reason: 'allergen' | 'diet' | 'halalCheck' | 'spice'}} Flag
 */

export const LIKELIHOODS = ['named', 'usual', 'possible'];

const REASONS_BY_PRIORITY = ['allergen', 'diet', 'halalCheck', 'spice'];
const MAX_FLAGGED_SPICE_LEVEL = 1;
const ANIMAL_TAGS = ['meat', 'fish', 'shellfish'];
const EXCLUDED_TAGS_BY_DIET = {
  vegetarian: ANIMAL_TAGS,
  vegan: [...ANIMAL_TAGS, 'egg', 'dairy', 'honey'],
  halal: ['pork', 'alcohol', 'blood'],
  no_pork: ['pork'],
  no_beef: ['beef'],
  no_alcohol: ['alcohol'],
};

function findFlagReason(tag, { allergens, diets, spiceLevel }) {
  if (allergens.includes(tag)) return 'allergen';
  if (diets.some((diet) => EXCLUDED_TAGS_BY_DIET[diet].includes(tag))) return 'diet';
  if (tag === 'meat' && diets.includes('halal')) return 'halalCheck';
  if (tag === 'spicy' && spiceLevel <= MAX_FLAGGED_SPICE_LEVEL) return 'spice';
  return null;
}

function compareFlags(first, second) {
  return (
    REASONS_BY_PRIORITY.indexOf(first.reason) - REASONS_BY_PRIORITY.indexOf(second.reason) ||
    LIKELIHOODS.indexOf(first.likelihood) - LIKELIHOODS.indexOf(second.likelihood)
  );
}

/**
 * Return the cues that conflict with `preferences`, most serious first.
 * @param {Cue[]} cues
 * @returns {Flag[]}
 */
export function deriveFlags(cues, preferences) {
  // Asking whether the meat is halal is misleading for a dish that is known to be pork.
  const isPork = cues.some((cue) => cue.tag === 'pork' && cue.likelihood !== 'possible');
  return cues
    .map((cue) => ({ ...cue, reason: findFlagReason(cue.tag, preferences) }))
    .filter(({ reason }) => reason !== null && !(isPork && reason === 'halalCheck'))
    .sort(compareFlags);
}

/** Return whether `flag` is an allergen or an excluded ingredient rather than a caution. */
export function isConflict(flag) {
  return flag.reason === 'allergen' || flag.reason === 'diet';
}

export function addFlagsToDishes(dishes, preferences) {
  return dishes.map((dish) => ({ ...dish, flags: deriveFlags(dish.cues, preferences) }));
}

/**
 * Return the tags worth asking staff about: the dish's conflicts, then every other allergen of
 * the user, because a missing cue proves nothing.
 */
export function listTagsToAsk(dish, { allergens, diets }) {
  const flaggedTags = dish.flags
    .filter((flag) => flag.reason !== 'halalCheck')
    .map(({ tag }) => tag);
  const mainDietTags = diets.map((diet) => EXCLUDED_TAGS_BY_DIET[diet][0]);
  return [...new Set([...flaggedTags, ...allergens, ...mainDietTags])];
}
