# Units that follow a price (28元/份) or a name (鲈鱼(斤)). Model-written.
# terms: simplified, lowercase spellings. unit: the API's priceUnit. en: the plural in a note.
# note: shown when `unit` alone does not say what the price buys.
- {terms: [份, 例, 例牌, 客, 单], unit: portion, en: portions}
- {terms: [盘, 碟], unit: portion, en: plates}
- {terms: [碗, 盅, 钵, 盆], unit: portion, en: bowls}
- {terms: [煲, 锅, 壶, 窝], unit: portion, en: pots}
- {terms: [笼, 屉], unit: portion, en: steamers}
- {terms: [杯], unit: portion, en: cups}
- {terms: [瓶, 支, 樽], unit: portion, en: bottles}
- {terms: [罐, 听], unit: portion, en: cans}
- {terms: [扎], unit: portion, en: jugs}
- {terms: [盒, 包, 袋, 桶, 箱, 件], unit: portion, en: packs}
- {terms: [套, 组], unit: portion, en: sets}
- {terms: [把, 手], unit: portion, en: bunches, note: Priced per bunch}
- {terms: [对, 双], unit: portion, en: pairs, note: Priced per pair}
- {terms: [打], unit: portion, en: dozen, note: Priced per dozen}
- {terms: [半打], unit: portion, en: half dozen, note: Priced for six}
- {terms: [桌, 席, 围], unit: portion, en: tables, note: Priced per table}
- {terms: [半斤, 250g, 250克], unit: portion, en: half jin, note: Priced per 250 g}
- {terms: [100g, 100克], unit: portion, en: 100 g, note: Priced per 100 g}
- {terms: [磅], unit: portion, en: pounds, note: Priced per pound}
- {terms: [串, 签], unit: piece, en: skewers}
- {terms: [个, 只, 条, 根, 张, 片, 块, 粒, 颗, 枚, 头, 尾, 卷, 贯, 球], unit: piece, en: pieces}
- {terms: [位, 位上, 人], unit: person, en: people}
- {terms: [斤, 市斤, 500g, 500克], unit: jin, en: jin (500 g each)}
- {terms: [两, 50g, 50克], unit: liang, en: liang (50 g each)}
- {terms: [公斤, 千克, kg, 1000g, 1000克], unit: kg, en: kg}
