/** @typedef {import('../services/apiSchema').components['schemas']['Preferences-Output']} Preferences */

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

function applyListEdit(currentValues, initialValues, editedValues) {
  const addedValues = editedValues.filter((value) => !initialValues.includes(value));
  const isRemoved = (value) => initialValues.includes(value) && !editedValues.includes(value);
  return [...new Set([...currentValues, ...addedValues])].filter((value) => !isRemoved(value));
}

/**
 * Return the fields of `edited` with only the form's own changes from `initial` applied to
 * `current`, so that an allergen that was synced while the form was open is kept.
 */
export function applyPreferenceEdits(current, initial, edited) {
  const resolveValue = (field, value) => {
    if (Array.isArray(value)) return applyListEdit(current[field], initial[field], value);
    return value === initial[field] ? current[field] : value;
  };
  return Object.fromEntries(
    Object.entries(edited).map(([field, value]) => [field, resolveValue(field, value)]),
  );
}
