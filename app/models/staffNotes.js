import {
  ALLERGEN_PHRASES,
  COOKWARE_PHRASE,
  DIET_PHRASES,
  MEASURE_WORDS,
  OWNER_PHRASES,
  REFUSAL_PHRASE,
  SPICE_PHRASES,
  TAG_NAMES,
  WEIGH_FIRST_PHRASE,
  PRICE_FIRST_PHRASE,
} from '../data/staffPhrases';
import { isSoldByWeight } from './order';

/** @typedef {{zh: string, en: string, pinyin?: string}} Phrase */

/** Return the sentence that says who is allergic to what, or null without allergens. */
export function composeAllergyHeadline({ allergens, allergyOwner, isSevere }) {
  if (allergens.length === 0) return null;
  const owner = OWNER_PHRASES[allergyOwner];
  const joinNames = (language, separator) =>
    allergens.map((allergen) => TAG_NAMES[allergen][language]).join(separator);
  return {
    zh: `${owner.zh}对${joinNames('zh', '、')}${isSevere ? '严重' : ''}过敏。`,
    pinyin: `${owner.pinyin} duì ${joinNames('pinyin', ', ')} ${isSevere ? 'yánzhòng ' : ''}guòmǐn`,
    en: `${owner.en} ${isSevere ? 'severely ' : ''}allergic to ${joinNames('en', ', ')}.`,
  };
}

/**
 * Return the allergy sentences in the order: who, severity, forms, cookware, permission to refuse.
 * @returns {Phrase[]}
 */
export function composeAllergyNotes(preferences) {
  const headline = composeAllergyHeadline(preferences);
  if (!headline) return [];
  const severity = preferences.isSevere
    ? { zh: '吃一点点也可能有生命危险。', en: 'Even a trace could be life-threatening.' }
    : { zh: '吃一点点也会生病。', en: 'Even a trace causes illness.' };
  const forms = preferences.allergens.map((allergen) => ALLERGEN_PHRASES[allergen]);
  return [headline, severity, ...forms, COOKWARE_PHRASE, REFUSAL_PHRASE];
}

/**
 * Return the diet, spice and free-text notes. An untranslated note has an empty `zh`.
 * @returns {Phrase[]}
 */
export function composeDietNotes({ diets, spiceLevel, note, noteZh }) {
  const freeTextNote = note && { zh: noteZh, en: note };
  return [
    ...diets.map((diet) => DIET_PHRASES[diet]),
    SPICE_PHRASES[spiceLevel],
    freeTextNote,
  ].filter(Boolean);
}

/** @returns {Phrase[]} */
export function composePriceRequests(lines) {
  return [
    lines.some((line) => isSoldByWeight(line.dish)) && WEIGH_FIRST_PHRASE,
    lines.some((line) => line.totalFen === null) && PRICE_FIRST_PHRASE,
  ].filter(Boolean);
}

/** @returns {Phrase} */
export function composeIngredientQuestion(dish, tag) {
  const name = TAG_NAMES[tag];
  return {
    zh: `${dish.zh}里有${name.zh}吗？油、酱料和汤底也算。`,
    pinyin: `${dish.pinyin} lǐ yǒu ${name.pinyin} ma? yóu, jiàngliào hé tāngdǐ yě suàn`,
    en: `Does this have ${name.en}? Oil, sauce and stock count too.`,
  };
}

/** @returns {Phrase} */
export function composePriceQuestion(dish) {
  return {
    zh: `${dish.zh}一份多少钱？请写给我看。`,
    pinyin: `${dish.pinyin} yí fèn duōshao qián? qǐng xiě gěi wǒ kàn`,
    en: 'How much is one portion of this? Please write it down.',
  };
}

/** Return the name and the quantity of an order line as staff read them. */
export function composeOrderLine({ dish, variant, qty }) {
  const isSkewer = dish.priceUnit === 'piece' && dish.zh.includes('串');
  return {
    name: variant ? `${dish.zh}（${variant.zh}）` : dish.zh,
    quantity: `${qty}${isSkewer ? '串' : MEASURE_WORDS[dish.priceUnit]}`,
  };
}
