import { randomUUID } from 'node:crypto';

import { DEFAULT_PREFERENCES } from '../app/models/preferences';
import { getTimestamp } from './time';

export const buildCue = (tag, likelihood = 'named') => ({ tag, likelihood });

export const buildPreferences = (overrides) => ({ ...DEFAULT_PREFERENCES, ...overrides });

export const buildDish = (overrides) => ({
  id: 'dish-1',
  labelNumber: 1,
  zh: '宫保鸡丁',
  pinyin: 'gōngbǎo jīdīng',
  en: 'Kung Pao Chicken',
  section: null,
  ingredients: [],
  cues: [],
  isRecognized: true,
  priceCny: 28,
  priceUnit: 'portion',
  variants: [],
  priceNotes: [],
  isSoldOut: false,
  ...overrides,
});

export const buildLabel = (overrides) => ({
  n: 1,
  box: { x: 0.1, y: 0.1, w: 0.4, h: 0.05 },
  original: '出口',
  pinyin: 'chūkǒu',
  translation: 'Exit',
  explanation: '',
  role: 'text',
  warning: null,
  isWordByWord: false,
  ...overrides,
});

export const buildScanResult = (overrides) => ({
  kind: 'sign',
  title: 'Station exit',
  summary: 'This way leads out of the station.',
  nextSteps: [],
  labels: [buildLabel()],
  dishes: [],
  confidence: 0.98,
  payment: null,
  landmark: null,
  fees: [],
  notes: [],
  facts: [],
  cues: [],
  cardId: null,
  ...overrides,
});

const MENU_DISHES = [
  { ingredients: ['chicken', 'peanuts'], cues: [buildCue('meat'), buildCue('peanut', 'usual')] },
  { zh: '拍黄瓜', pinyin: 'pāi huángguā', en: 'Smashed Cucumber', priceCny: 15 },
  { zh: '清蒸鱼', pinyin: 'qīngzhēng yú', en: 'Steamed Fish', priceCny: null },
].map((fields, index) => buildDish({ id: `dish-${index + 1}`, labelNumber: index + 1, ...fields }));

/** Return a menu with dishes at ¥28 (it has peanut), at ¥15 and without a price. */
export const buildMenuResult = (overrides) =>
  buildScanResult({
    kind: 'menu',
    title: 'Dinner menu',
    dishes: MENU_DISHES,
    labels: MENU_DISHES.map(({ labelNumber, zh }) => buildLabel({ n: labelNumber, original: zh })),
    ...overrides,
  });

const TRANSLATIONS = {
  toZh: { source: 'Where is the exit?', target: '出口在哪里？', pinyin: 'chūkǒu zài nǎlǐ' },
  toUser: { source: '在左边。', target: 'On the left.', pinyin: 'zài zuǒbian' },
};

export const buildTranslation = (direction, overrides) => ({
  ...TRANSLATIONS[direction],
  method: 'phrasebook',
  ...overrides,
});

export const buildCard = (overrides) => ({
  id: randomUUID(),
  category: 'dietary',
  en: 'No mango, please.',
  zh: '请不要放芒果。',
  pinyin: '',
  isMachineTranslated: false,
  updatedAt: getTimestamp(),
  deletedAt: null,
  ...overrides,
});

export const buildScan = (overrides) => ({
  id: randomUUID(),
  mode: 'menu',
  kind: 'menu',
  title: 'Dinner menu',
  dishCount: 3,
  images: [{ fileName: 'photo.jpg', width: 1536, height: 2048 }],
  position: null,
  createdAt: getTimestamp(),
  saved: false,
  ...overrides,
});

/** Return the argument of createDraft. */
export const buildPhoto = () => ({
  tiles: [{ uri: 'file:///cache/tile.jpeg', width: 1536, height: 2048 }],
  mode: 'menu',
  position: null,
});
