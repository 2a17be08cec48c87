# Model-written. Terms that a model's translation must neither lose nor invent.
# `en` and `zh` are regular expressions that detect the term; `en` matches whole words and their
# plurals. `en_loose` and `zh_loose` also satisfy the check, but do not trigger it.

# Allergens and diets
- {name: peanut, en: peanut|groundnut, zh: 花生}
- {name: nut, en: nut, zh: 坚果, zh_loose: 果仁|干果, en_loose: '\w+nut'}
- {name: walnut, en: walnut, zh: 核桃, zh_loose: 胡桃}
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
- {name: yuan, en: yuan|rmb|kuai, zh: '[0-9一二两三四五六七八九十百千万] ?(元|块钱)', zh_loose: '(?<![美欧日港])元|[块毛角]|人民币|¥', en_loose: renminbi|cny|¥}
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
- {name: hour, en: '(?<=[0-9] )hour', zh: '小时(?!候)', zh_loose: 钟头, en_loose: hour|hourly|h|hr}
