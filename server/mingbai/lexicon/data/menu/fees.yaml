# Charges that a menu adds to the dishes. Model-written.
# terms: found anywhere in a text. names: only when they are the whole text.
# unit: the API's priceUnit when the menu prints none.
- {terms: [茶位费, 茶位, 茶水费, 茶芥], en: Tea charge, unit: person}
- {terms: [餐位费, 餐位, 座位费, 开台费], en: Cover charge, unit: person}
- {terms: [餐具费, 消毒餐具], names: [餐具, 碗筷], en: Tableware, unit: person}
- {terms: [调料费, 小料费, 酱料费, 蘸料费, 自助调料, 自助小料, 自助蘸料], en: Sauce bar, unit: person}
- {terms: [锅底费], names: [锅底], en: Hotpot base, unit: portion}
- {terms: [加工费], en: Cooking fee, unit: portion}
- {terms: [服务费], en: Service charge, unit: portion}
- {terms: [打包费, 打包盒, 餐盒费, 包装费], names: [打包, 餐盒], en: Takeout packaging, unit: portion}
- {terms: [纸巾, 餐巾纸, 湿巾], en: Napkins, unit: portion}
- {terms: [包间费, 包厢费, 包房费], en: Private room, unit: portion}
- {terms: [开瓶费], en: Corkage, unit: portion}
- {terms: [炭火费, 炉火费], en: Charcoal, unit: portion}
- {terms: [配送费, 外送费, 送餐费], en: Delivery, unit: portion}
