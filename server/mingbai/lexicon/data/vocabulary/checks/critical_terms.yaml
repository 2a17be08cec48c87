# Model-written. Terms that a model's translation must neither lose nor invent.
# `en` and `zh` are regular expressions that detect the term; `en` matches whole words and their
# plurals. `en_loose` and `zh_loose` also satisfy the check, but do not trigger it.
# A negation of a term must survive. With `is_required: false` the term itself may be paraphrased,
# but must not become the term that `opposite` names.

# Allergens and diets
- {name: peanut, en: peanut|groundnut, zh: 花生}
- {name: nut, en: nut, zh: 坚果, zh_loose: 果仁|干果, en_loose: '\w+nut'}
- {name: walnut, en: walnut, zh: 核桃, zh_loose: 胡桃}
- {name: free of charge, en: free, zh: 免费, is_required: false}
- {name: cashew, en: cashew, zh: 腰果}
- {name: almond, en: almond, zh: 杏仁, zh_loose: 巴旦木|扁桃, en_loose: apricot}
- {name: hazelnut, en: hazelnut, zh: '榛[子果]'}
- {name: pistachio, en: pistachio, zh: 开心果}
- {name: sesame, en: sesame, zh: 芝麻|麻酱|香油|麻油, en_loose: tahini}
- {name: shellfish, en: shellfish, zh: 贝类, zh_loose: 贝|甲壳|虾|蟹}
- {name: seafood, en: seafood, zh: 海鲜, zh_loose: 海产}
- {name: shrimp, en: shrimp|prawn, zh: '(?<!龙)虾', en_loose: shellfish}
- {name: crab, en: crab, zh: '蟹(?!味)', en_loose: shellfish}
- {name: lobster, en: lobster, zh: 龙虾, en_loose: 'cra[wy]fish'}
- {name: oyster, en: oyster, zh: 蚝|牡蛎, zh_loose: 平菇}
- {name: fish, en: fish, zh: '(?<![鱿墨章鲍鳄鲸鲨钓文枪鳕鳗])鱼(?![香腥])', zh_loose: 鱼, en_loose: '\w+fish|carp|bass|perch'}
- {name: egg, en: egg, zh: '(?<![笨坏混完脸])蛋(?!糕|白质)', zh_loose: 卵, en_loose: 'omelet(te)?|yolk|mayonnaise|custard'}
- {name: milk, en: milk|dairy, zh: '牛奶|[奶乳]制品', zh_loose: 奶|乳|豆浆|椰浆}
- {name: lactose, en: lactose, zh: 乳糖}
- {name: gluten, en: gluten, zh: 麸质, zh_loose: 麸|面筋|谷蛋白}
- {name: wheat, en: wheat, zh: 小麦, zh_loose: 麦}
- {name: soy, en: 'soya?|soybean', zh: '[大黄]豆|酱油', zh_loose: 豆|生抽|老抽}
- {name: pork, en: pork, zh: 猪肉, zh_loose: 猪|肉|排骨|叉烧}
- {name: lard, en: lard, zh: 猪油, en_loose: pork}
- {name: beef, en: beef, zh: 牛肉, zh_loose: 牛}
- {name: alcohol, en: alcohol, zh: 酒精|料酒, zh_loose: 酒|醇, en_loose: wine|alcoholic}
- {name: MSG, en: msg, zh: 味精, en_loose: glutamate}
- {name: penicillin, en: penicillin, zh: 青霉素, zh_loose: 盘尼西林}
- {name: allergy, en: allergic|allergy|allergies, zh: 过敏, en_loose: 'allergen|anaphyla\w+|antihistamine|sensitive'}
- {name: halal, en: halal, zh: '清真(?!寺)', en_loose: muslim|islamic}

# Units, after a number
- {name: yen, en: yen, zh: '日[元币]'}
- {name: dollar, en: 'dollar|usd|\$', zh: '美[元金]', zh_loose: '[港澳加新][元币]|\$'}
- {name: euro, en: euro|€, zh: 欧元, zh_loose: €}
- {name: pound, en: pound|lb|£, zh: '[镑磅]', zh_loose: £}
- {name: jin, en: jin|catty|catties, zh: '(?<!公)斤', en_loose: 500 ?g|500 gram}
- {name: kilogram, en: kg|kilo|kilogram, zh: 公斤|千克, zh_loose: kg}
- {name: milligram, en: mg|milligram, zh: 毫克, zh_loose: mg}
- {name: milliliter, en: ml|millilit(er|re), zh: 毫升, zh_loose: ml}
- {name: kilometer, en: km|kilomet(er|re), zh: 公里|千米, zh_loose: km}
- {name: mile, en: mile, zh: 英里}
- {name: minute, en: '(?<=[0-9] )minute', zh: 分钟, zh_loose: 分, en_loose: minute|min|hour}
- {name: hour, en: '(?<=[0-9] )hour', zh: '小时(?!候)', zh_loose: 钟头, en_loose: hour|hourly|h|hr|minute}
- {name: half tablet, en: 'half (a |of a )?(tablet|pill)', zh: '半[片粒]', en_loose: half, zh_loose: 半}

# Qualifiers
- {name: except, en: except, zh: 除了|除外, zh_loose: '[除只但不]', en_loose: but|besides|apart|other than|only|addition|aside|also}
- {name: possibility, en: 'm(ay|ight) (contain|have)', zh: '可能(会?有|含)', zh_loose: 可能|也许|或许|大概, en_loose: 'may|might|could|can|maybe|perhaps|likely|p(ossib|robab)\w+'}

# Terms that may be paraphrased
- {name: spicy, en: spicy, zh: 辣, en_loose: hot|chil+i|chilies|spice|pepper, is_required: false}
- {name: sugar, en: sugar, zh: '(?<![乳血])糖(?![尿果])', zh_loose: 糖|甜, is_required: false}
- {name: meat, en: meat, zh: '(?<![猪牛羊鸡鸭鱼虾蟹肌])肉', zh_loose: 肉|荤, en_loose: pork, is_required: false}
- {name: chicken, en: chicken, zh: 鸡肉, zh_loose: 鸡, is_required: false}
- {name: lamb, en: lamb|mutton, zh: 羊肉, is_required: false}
- {name: free of charge, en: free, zh: 免费, is_required: false}
- {name: cash, en: cash, zh: 现金, is_required: false}
- {name: left, en: left, zh: '左(?!右)', is_required: false, opposite: right}
- {name: right, en: '(turn|the|your|go|keep) right', zh: '(?<!左)右', en_loose: right, is_required: false, opposite: left}
- {name: north, en: north, zh: '北[站门边侧口]', zh_loose: 北, is_required: false, opposite: south}
- {name: south, en: south, zh: '南[站门边侧口]', zh_loose: 南, is_required: false, opposite: north}
- {name: east, en: east, zh: '东[站门边侧口]', zh_loose: 东, is_required: false, opposite: west}
- {name: west, en: west, zh: '西[站门边侧口]', zh_loose: 西, is_required: false, opposite: east}
- {name: before, en: before, zh: '[饭餐睡之]前', zh_loose: 前|先|再|才, en_loose: by|until|ago, is_required: false, opposite: after}
- {name: after, en: after, zh: '[饭餐之]后', zh_loose: 后|再|才, en_loose: later|then|in, is_required: false, opposite: before}
- {name: morning, en: 'morning|(?<=[0-9] )a\.?m', zh: 早上|上午|凌晨, zh_loose: 早, is_required: false, opposite: evening}
- {name: evening, en: 'afternoon|evening|(?<=[0-9] )p\.?m', zh: 下午|晚上, zh_loose: 晚, en_loose: night|tonight, is_required: false, opposite: morning}
- {name: minimum, en: at least|minimum, zh: 至少|最少, is_required: false, opposite: maximum}
- {name: maximum, en: at most|up to|maximum, zh: 最多|至多, is_required: false, opposite: minimum}
- {name: success, en: 'succe\w+', zh: '(?<![不没未有])成功', zh_loose: 成功, is_required: false, opposite: failure}
- {name: failure, en: 'fail\w*', zh: 失败, zh_loose: '[不没未]', en_loose: not|\w+n't, is_required: false, opposite: success}
