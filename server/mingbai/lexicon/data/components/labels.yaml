# Additives and processed ingredients of package labels. Model-written.
# Format: `names | English | cues`, where a cue is named, ~usual or ?possible. See docs/lexicon.md.
# Each would otherwise be read by its characters: 牛磺酸 (taurine) has no beef.
- role: nonfood
  entries:
    - 牛磺酸 甜蜜素 安赛蜜 焦糖色 蓖麻 蓖麻油 海藻酸 海藻糖 醋酸酯 乳酸链球菌素 乳酰 乳酸酯 | additive
    - 肉桂酸 月桂酸 琥珀酸 鸟苷酸 亚麻酸 花生四烯酸 酒石酸氢钾 | additive
    - 蛋白酶 乳化香精 乳浊剂 麦芽酚 麦芽糖醇 | additive
    - 微量元素 | trace elements
- role: ingredient
  entries:
    - 鸡蛋白 鸡蛋白粉 鸡蛋清 蛋清粉 蛋白液 卵白蛋白 卵清蛋白 | egg white | egg
    - 溶菌酶 | lysozyme | ~egg
    - 乳清蛋白 乳清蛋白粉 乳蛋白 牛乳蛋白 牛奶蛋白 乳铁蛋白 酪朊酸钠 | milk protein | dairy
    - 乳杆菌 | lactobacillus | ?dairy
    - 大豆分离蛋白 大豆蛋白粉 大豆组织蛋白 大豆浓缩蛋白 | soy protein | soy
    - 小麦蛋白 小麦蛋白粉 | wheat protein | gluten
    - 植物蛋白 植物蛋白粉 拉丝蛋白 | vegetable protein | ~soy ?gluten ?peanut
    - 胶原蛋白 | collagen | ~meat ?fish ?pork ?beef
    - 甲壳素 壳聚糖 | chitosan | ~shellfish
    - 蜂蜡 蜂胶 | beeswax | ~honey
    - 动物油 动物油脂 动物脂肪 | animal fat | meat ?pork ?beef
    - 磷虾油 | krill oil | shellfish
    - 豆粕 | soybean meal | soy
    - 杜兰小麦 杜兰粉 杜伦小麦 | durum wheat | gluten
    - 斯佩耳特 斯佩尔特 | spelt | gluten
    - 麦芽糖浆 | maltose syrup | ?gluten
    - 夏威夷果仁 | macadamia nut(s) | tree_nut
