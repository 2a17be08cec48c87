/** @typedef {import('../services/apiSchema').components['schemas']['Preferences']} Preferences */

export const DIETS = ['vegetarian', 'vegan', 'halal', 'no_pork', 'no_beef', 'no_alcohol'];
export const ALLERGENS = [
  'peanut',
  'tree_nut',
  'shellfish',
  'fish',
  'egg',
  'dairy',
  'gluten',
  'soy',
  'sesame',
];
export const ALLERGY_OWNERS = ['me', 'child', 'companion'];
export const SPICE_LEVELS = [0, 1, 2, 3];
export const MAX_NOTE_LENGTH = 200;

/** @type {Preferences} */
export const DEFAULT_PREFERENCES = {
  diets: [],
  allergens: [],
  allergyOwner: 'me',
  isSevere: false,
  spiceLevel: 3,
  note: '',
  noteZh: '',
  updatedAt: null,
};
