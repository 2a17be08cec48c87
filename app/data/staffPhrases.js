// Model-written templates for staff. Allergy and diet sentences never come from machine translation.

export const TAG_NAMES = {
  peanut: { zh: '花生', pinyin: 'huāshēng', en: 'peanuts' },
  tree_nut: { zh: '坚果', pinyin: 'jiānguǒ', en: 'tree nuts' },
  shellfish: { zh: '虾、蟹、贝类', pinyin: 'xiā, xiè, bèilèi', en: 'shellfish' },
  fish: { zh: '鱼', pinyin: 'yú', en: 'fish' },
  egg: { zh: '蛋类', pinyin: 'dànlèi', en: 'egg' },
  dairy: { zh: '奶制品', pinyin: 'nǎizhìpǐn', en: 'dairy' },
  gluten: { zh: '小麦等含麸质的谷物', pinyin: 'xiǎomài děng hán fūzhì de gǔwù', en: 'gluten' },
  soy: { zh: '大豆', pinyin: 'dàdòu', en: 'soy' },
  sesame: { zh: '芝麻', pinyin: 'zhīma', en: 'sesame' },
  pork: { zh: '猪肉或猪油', pinyin: 'zhūròu huò zhūyóu', en: 'pork or lard' },
  beef: { zh: '牛肉或牛油', pinyin: 'niúròu huò niúyóu', en: 'beef or tallow' },
  meat: { zh: '肉或动物油', pinyin: 'ròu huò dòngwùyóu', en: 'meat or animal fat' },
  alcohol: { zh: '酒或料酒', pinyin: 'jiǔ huò liàojiǔ', en: 'alcohol or cooking wine' },
  blood: { zh: '血制品', pinyin: 'xuèzhìpǐn', en: 'blood' },
  honey: { zh: '蜂蜜', pinyin: 'fēngmì', en: 'honey' },
  spicy: { zh: '辣椒', pinyin: 'làjiāo', en: 'hot peppers' },
};

export const OWNER_PHRASES = {
  me: { zh: '我', pinyin: 'wǒ', en: 'I am' },
  child: { zh: '我的孩子', pinyin: 'wǒ de háizi', en: 'My child is' },
  companion: { zh: '我的同伴', pinyin: 'wǒ de tóngbàn', en: 'My companion is' },
};

export const ALLERGEN_PHRASES = {
  peanut: {
    zh: '请不要放花生、花生油、花生酱或花生碎，也不要用掺了花生的调和油、芝麻酱、辣椒油。',
    en: 'Use no peanuts, peanut oil, paste or crumbs, and no blended oil, sesame paste or hot oil that has peanut in it.',
  },
  tree_nut: {
    zh: '请不要放核桃、腰果、杏仁、松子、榛子、开心果、板栗等坚果，也不要用坚果油或坚果酱。',
    en: 'Use no walnuts, cashews, almonds, pine nuts, hazelnuts, pistachios, chestnuts or other nuts, and no nut oil or paste.',
  },
  shellfish: {
    zh: '请不要放虾、蟹、贝类、螺、鱿鱼，也不要用虾皮、虾酱、蚝油、XO酱或海鲜汤。',
    en: 'Use no shrimp, crab, clams, snails or squid, and no dried shrimp, shrimp paste, oyster sauce, XO sauce or seafood stock.',
  },
  fish: {
    zh: '请不要放鱼、鱼丸、鱼干、鱼籽，也不要用鱼露、沙茶酱或鱼汤。',
    en: 'Use no fish, fish balls, dried fish or roe, and no fish sauce, shacha sauce or fish stock.',
  },
  egg: {
    zh: '请不要放鸡蛋、鸭蛋、鹌鹑蛋、皮蛋、蛋黄酱或鸡蛋面，也不要用蛋液腌肉或挂糊。',
    en: 'Use no eggs of any kind, mayonnaise or egg noodles, and no egg in a marinade or batter.',
  },
  dairy: {
    zh: '请不要放牛奶、羊奶、奶粉、黄油、奶油、奶酪、酸奶、炼乳或奶精。',
    en: 'Use no milk, milk powder, butter, cream, cheese, yogurt, condensed milk or creamer.',
  },
  gluten: {
    zh: '请不要放面粉、面条、面筋、大麦，也不要用含小麦的酱油、蚝油、醋、豆瓣酱、甜面酱或啤酒。',
    en: 'Use no flour, wheat noodles, seitan or barley, and no soy sauce, oyster sauce, vinegar, bean paste or beer made with wheat.',
  },
  soy: {
    zh: '请不要放黄豆、毛豆、豆腐、豆皮、豆浆，也不要用酱油、豆瓣酱、豆豉或大豆油。',
    en: 'Use no soybeans, edamame, tofu, tofu skin or soy milk, and no soy sauce, bean paste, fermented black beans or soybean oil.',
  },
  sesame: {
    zh: '请不要放芝麻、芝麻油（香油）、芝麻酱，也不要用加了芝麻的辣椒油或蘸料。',
    en: 'Use no sesame seeds, oil or paste, and no hot oil or dip that has sesame in it.',
  },
};

export const COOKWARE_PHRASE = {
  zh: '请先把锅、铲、刀和砧板洗干净，并用没用过的油。做好再挑出来是不行的。',
  en: 'Wash the wok, spatula, knife and board first, and use fresh oil. Picking it out afterwards does not work.',
};

export const REFUSAL_PHRASE = {
  zh: '请把这段话给厨师看。如果没把握，直接告诉我就好。',
  en: 'Please show this to the chef. If you are not sure, just tell me.',
};

export const DIET_PHRASES = {
  vegetarian: {
    zh: '我吃素，不吃任何肉、鱼和海鲜。请不要用肉末、猪油、高汤、鸡精、蚝油或虾皮。',
    en: 'I am vegetarian: no meat, fish or seafood. Use no minced meat, lard, stock, chicken seasoning, oyster sauce or dried shrimp.',
  },
  vegan: {
    zh: '我吃纯素，肉、鱼、海鲜、蛋、奶、蜂蜜都不吃。请只用植物油，不要用高汤、鸡精、蚝油或虾皮。',
    en: 'I am vegan: no meat, fish, seafood, egg, dairy or honey. Use only vegetable oil, and no stock, chicken seasoning, oyster sauce or dried shrimp.',
  },
  halal: {
    zh: '我只吃清真食品。请不要用猪肉、猪油、骨汤、火腿、血制品或料酒。其他肉类也必须是清真的。',
    en: 'I eat only halal food. Use no pork, lard, bone stock, ham, blood or cooking wine. Any other meat must be halal.',
  },
  no_pork: {
    zh: '我不吃猪肉。猪油、猪肉末、火腿、香肠和猪骨汤也不行。',
    en: 'I do not eat pork. That includes lard, minced pork, ham, sausage and pork stock.',
  },
  no_beef: {
    zh: '我不吃牛肉。牛油、牛杂和牛骨汤也不行。',
    en: 'I do not eat beef. That includes tallow, beef offal and beef stock.',
  },
  no_alcohol: {
    zh: '请不要放任何酒，料酒、黄酒、啤酒和酒酿都不行。',
    en: 'Use no alcohol at all: no cooking wine, rice wine, beer or fermented rice.',
  },
};

// The key is the spice level. The highest level needs no note.
export const SPICE_PHRASES = {
  0: {
    zh: '一点辣都不要，不放辣椒、辣油和花椒。',
    en: 'Not spicy at all: no hot peppers, hot oil or Sichuan pepper.',
  },
  1: { zh: '请做微辣。', en: 'Please make it only mildly spicy.' },
  2: { zh: '最多中辣。', en: 'Medium spicy at most.' },
};

export const ORDER_GREETING = { zh: '你好，我想点：', en: 'Hello, I would like to order:' };

export const NOTES_BELOW_PHRASE = {
  zh: '下面还有饮食要求，请看完再下单。',
  en: 'Please read my dietary notes below before placing the order.',
};

export const WEIGH_FIRST_PHRASE = {
  zh: '按重量算的菜，请先称好并告诉我总价，我同意了再做。',
  en: 'For dishes sold by weight, weigh first and tell me the total. Cook them once I agree.',
};

export const PRICE_FIRST_PHRASE = {
  zh: '没有标价的菜，请先告诉我价格。',
  en: 'For dishes with no listed price, please tell me the price first.',
};

export const MEASURE_WORDS = {
  portion: '份',
  piece: '个',
  person: '位',
  jin: '斤',
  liang: '两',
  kg: '公斤',
};

// `key` selects the English meaning under `staff.answers` in the locale file.
export const STAFF_ANSWERS = {
  order: [
    { key: 'canMake', zh: '可以做', tone: 'primary' },
    { key: 'cannotMake', zh: '做不了', tone: 'danger' },
    { key: 'unsure', zh: '不确定', tone: 'warning' },
  ],
  ingredient: [
    { key: 'has', zh: '有', tone: 'danger' },
    { key: 'hasNot', zh: '没有', tone: 'primary' },
    { key: 'unsure', zh: '不确定', tone: 'warning' },
  ],
};
