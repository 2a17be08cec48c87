import { hasChinese } from '../utils/text';

/** @typedef {import('../services/apiSchema').components['schemas']['Translation']} Translation */

export const MAX_TEXT_LENGTH = 500;

export function reverseDirection(direction) {
  return direction === 'toZh' ? 'toUser' : 'toZh';
}

/** Return `selectedDirection`, unless `text` is written only in that direction's target script. */
export function resolveDirection(text, selectedDirection) {
  const hasLatinWord = /[a-z]{2,}/i.test(text);
  if (hasChinese(text) === hasLatinWord) return selectedDirection;
  return hasLatinWord ? 'toZh' : 'toUser';
}

/** Return the Chinese and English sides of an utterance. */
export function getUtterancePhrase({ direction, source, target, pinyin }) {
  return direction === 'toZh'
    ? { zh: target, en: source, pinyin }
    : { zh: source, en: target, pinyin };
}
