# Fish, crustaceans and mollusks. Model-written.
# Format: `names | English | cues`, where a cue is named, ~usual or ?possible. See docs/lexicon.md.
- role: animal
  cues: "fish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 鱼 鱼肉 鲜鱼 活鱼 河鱼 海鱼 江鱼 鱼儿 小鱼 鱼仔 鱼鲜 | fish
    - 草鱼 鲩鱼 皖鱼 脆肉鲩 鲩 草鲩 脆鲩 脆肉皖 | grass carp
    - 鲤鱼 鲤 | carp
    - 鲫鱼 鲫 鲫瓜子 喜头鱼 | crucian carp
    - 鲢鱼 白鲢 鲢 | silver carp
    - 花鲢 胖头鱼 鳙鱼 雄鱼 大头鱼 包头鱼 胖鱼 | bighead carp
    - 青鱼 | black carp
    - 鲮鱼 鲮 | dace
    - 鲈鱼 海鲈鱼 鲈 | sea bass
    - 鳜鱼 桂鱼 桂花鱼 鳜 | mandarin fish
    - 黑鱼 乌鱼 生鱼 财鱼 乌棒 乌鳢 才鱼 蛇头鱼 | snakehead fish
    - 鲶鱼 鲇鱼 江团 清江鱼 鮰鱼 塘鲺 鲶 鲇 回鱼 胡子鱼 塘虱 鲶胡子 | catfish
    - 黄辣丁 黄骨鱼 昂刺鱼 黄颡鱼 嘎鱼 黄鸭叫 汪刺鱼 黄腊丁 黄刺鱼 黄丫头 昂公 昂子鱼 黄蜂鱼 嘎牙子 | yellow catfish
    - 武昌鱼 鳊鱼 | bream
    - 罗非鱼 福寿鱼 吴郭鱼 非洲鲫 | tilapia
    - 黄鱼 黄花鱼 大黄鱼 小黄鱼 小黄花 黄瓜鱼 | yellow croaker
    - 带鱼 白带鱼 牙带 | ribbonfish
    - 刀鱼 | knife fish
    - 鲳鱼 金鲳鱼 平鱼 金鲳 银鲳 鲳 仓鱼 白鲳 白仓 金仓鱼 昌鱼 | pomfret
    - 鲅鱼 马鲛鱼 马鲛 青花鱼 鲭鱼 鲅 鲭 土魠鱼 土魠 | mackerel
    - 石斑 石斑鱼 斑鱼 龙趸 老虎斑 青斑 斑 | grouper
    - 东星斑 | coral trout
    - 多宝鱼 大菱鲆 | turbot
    - 比目鱼 鲽鱼 偏口鱼 偏口 | flounder
    - 龙利鱼 | sole
    - 巴沙鱼 | basa fish
    - 鳕鱼 银鳕鱼 鳕 银雪鱼 | cod
    - 三文鱼 鲑鱼 鲑 三纹鱼 | salmon
    - 金枪鱼 吞拿鱼 鲔鱼 | tuna
    - 鳟鱼 虹鳟 虹鳟鱼 | trout
    - 鲟鱼 鲟 鲟龙 鲟龙鱼 | sturgeon
    - 鲷鱼 鲷 加吉鱼 | sea bream
    - 秋刀鱼 | Pacific saury
    - 沙丁鱼 | sardine(s)
    - 多春鱼 柳叶鱼 | capelin
    - 凤尾鱼 鳀鱼 | anchovy(ies)
    - 银鱼 白饭鱼 吻仔鱼 | whitebait
    - 白鱼 白水鱼 翘嘴鱼 刁子鱼 翘嘴 翘壳 翘壳鱼 白条鱼 餐条 | whitefish
    - 鲥鱼 | shad
    - 虱目鱼 | milkfish
    - 九肚鱼 豆腐鱼 龙头鱼 | Bombay duck fish
    - 耗儿鱼 剥皮鱼 马面鱼 剥皮牛 扒皮鱼 | filefish
    - 笋壳鱼 | marble goby
    - 河豚 | pufferfish
    - 鳗鱼 鳗 河鳗 海鳗 白鳝 星鳗 风鳗 鳗鲡 | eel
    - 鳝鱼 黄鳝 鳝 长鱼 盘鳝 鳝丝 | swamp eel
    - 泥鳅 鳅鱼 鳅 | loach
    - 马友 马友鱼 午鱼 | threadfin
    - 红衫鱼 红杉鱼 | golden threadfin bream
    - 鮸鱼 米鱼 | brown croaker
    - 梅童鱼 | baby croaker
    - 鮟鱇鱼 安康鱼 | monkfish
    - 鳐鱼 老板鱼 | skate
    - 鲨鱼 | shark
    - 旗鱼 剑鱼 | swordfish
    - 鰤鱼 油甘鱼 | yellowtail
    - 鲱鱼 希鲮鱼 | herring
    - 明太鱼 | pollock
    - 梭鱼 鲻鱼 乌头鱼 | mullet
    - 沙尖鱼 | whiting
    - 跳跳鱼 | mudskipper
    - 钳鱼 叉尾鱼 梭边鱼 凌波鱼 湄公鱼 | catfish
    - 雅鱼 裂腹鱼 | snow trout
    - 稻花鱼 禾花鱼 | paddy carp
    - 马步鱼 针鱼 | halfbeak
    - 鲐鱼 鲐鲅鱼 鲐 | chub mackerel
    - 鳎目鱼 鳎鱼 舌鳎 | tonguefish
    - 鲃鱼 | small pufferfish
    - 弹涂鱼 | mudskipper
    - 湟鱼 | naked carp
    - 时鱼 | seasonal fish
    - 鸦片鱼 | halibut
    - 红鱼 | red snapper
    - 黑鲷 黄脚立 黄翅鱼 | sea bream
    - 巴浪鱼 池鱼 竹荚鱼 | horse mackerel
    - 那哥鱼 | lizardfish
    - 舌头鱼 踏板鱼 龙脷 | sole
    - 麦穗鱼 船钉鱼 棍子鱼 | gudgeon
    - 马口鱼 溪鱼 | stream fish
    - 太阳鱼 | sunfish
    - 鸭嘴鱼 | paddlefish
    - 胭脂鱼 | Chinese sucker fish
- role: animal
  cues: "shellfish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 虾 鲜虾 虾子 海虾 活虾 白虾 青虾 海老 虾虾 小虾 草虾 麻虾 沙虾 白米虾 蛎虾 | shrimp
    - 大虾 明虾 对虾 基围虾 九节虾 竹节虾 中虾 斑节虾 南美虾 白对虾 | prawn(s)
    - 虎虾 黑虎虾 老虎虾 | tiger prawn(s)
    - 河虾 小河虾 | river shrimp
    - 甜虾 北极虾 | sweet shrimp
    - 龙虾 大龙虾 澳龙 波龙 波士顿龙虾 小青龙 伊势虾 | lobster
    - 小龙虾 龙虾仔 | crayfish
    - 皮皮虾 濑尿虾 虾蛄 虾爬子 琵琶虾 富贵虾 虾姑 赖尿虾 虾虎 虾耙子 | mantis shrimp
    - 蟹 螃蟹 海蟹 河蟹 花蟹 蟳 红蟹 石蟹 飞蟹 白蟹 江蟹 湖蟹 奄仔蟹 | crab
    - 大闸蟹 毛蟹 六月黄 | hairy crab
    - 梭子蟹 | swimming crab
    - 青蟹 肉蟹 膏蟹 蝤蛑 | mud crab
    - 帝王蟹 | king crab
    - 面包蟹 | brown crab
    - 软壳蟹 | soft-shell crab
    - 鱿鱼 鲜鱿 鱿 枪乌贼 小管 透抽 中卷 小卷 锁管 鱿鱼仔 吊片 吊筒 吊桶 | squid
    - 墨鱼 乌贼 花枝 目鱼 墨斗鱼 | cuttlefish
    - 章鱼 八爪鱼 八带 望潮 八爪 小章鱼 | octopus
    - 鲍鱼 鲍 鲜鲍 鲍仔 鲍鱼仔 大连鲍 九孔 | abalone
    - 扇贝 带子 元贝 鲜贝 夏夷贝 日月贝 帆立贝 珍珠贝 | scallop(s)
    - 生蚝 蚝 牡蛎 海蛎 海蛎子 蚵仔 蚵 蚝仔 蛎黄 蛎 蛎子 蛎蝗 乳山蚝 蚝肉 | oyster(s)
    - 蛤蜊 花甲 花蛤 蛤 蚬 蚬子 文蛤 白蛤 白贝 蛤仔 嘎啦 蛤蛎 蚬仔 蛤肉 花蚬子 花盖 蛤喇 海蛤 海白 芒果螺 花夹 天鹅蛋 芒果贝 毛蛤蜊 紫石房蛤 沙蛤 | clam(s)
    - 蛏子 蛏 圣子 竹蛏 圣子皇 | razor clam(s)
    - 青口 青口贝 贻贝 淡菜 海虹 | mussel(s)
    - 北极贝 | surf clam(s)
    - 象拔蚌 | geoduck
    - 蚌 河蚌 | freshwater mussel(s)
    - 血蛤 毛蚶 蚶 | cockle(s)
    - 螺 螺蛳 田螺 石螺 螺丝 螺狮 螺师 山坑螺 螺肉 | river snail(s)
    - 海螺 花螺 响螺 香螺 角螺 | sea snail(s)
    - 蜗牛 | snail(s)
    - 贝 贝类 贝壳 | shellfish
    - 牡丹虾 | spot prawn(s)
    - 红虾 | red shrimp
    - 沼虾 | river prawn(s)
    - 鳌虾 | langoustine(s)
    - 雪蟹 松叶蟹 长脚蟹 | snow crab
    - 赤贝 | ark shell
    - 鸟贝 | cockle(s)
    - 泥螺 | mud snail(s)
    - 钉螺 辣螺 东风螺 | sea snail(s)
    - 沙白 黄蚬 黄蚬子 油蛤 | clam(s)
    - 海兔 笔管 笔管鱼 比管 笔管鱿 | baby squid
- role: protein
  cues: "fish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 鱼片 | fish fillet(s) | ?egg
    - 鱼柳 鱼排 鱼扒 | fish fillet | ?egg
    - 鱼头 | fish head
    - 鱼丸 鱼蛋 鱼圆 鱼丸子 | fish ball(s) | ?egg ?pork
    - 鱼豆腐 | fish tofu | ~soy ?egg
    - 鱼饼 鱼糕 甜不辣 竹轮 鱼板 黑轮 鸣门卷 | fish cake | ?egg
    - 鱼肚 花胶 鱼泡 鱼鳔 鱼胶 | fish maw
    - 鱼翅 | shark fin
    - 鱼籽 鱼子 飞鱼籽 明太子 | fish roe
    - 鱼子酱 鱼籽酱 | caviar
    - 咸鱼 腊鱼 风干鱼 糟鱼 | salted fish
    - 鱼干 小鱼干 火焙鱼 鲞 鱼鲞 丁香鱼 公鱼仔 | dried fish
    - 杂鱼 小杂鱼 | assorted fish
    - 木鱼花 柴鱼 鲣鱼 | bonito flakes
    - 蟹棒 蟹柳 蟹肉棒 蟹足棒 蟹味棒 | crab stick(s) | ~shellfish ?egg ?gluten
    - 鱼块 瓦块鱼 | fish chunk(s)
    - 鱼腩 | fish belly
    - 鱼杂 | fish roe and maw
    - 鱼滑 鱼蓉 鱼茸 | fish paste | ?egg ?pork
    - 鱼皮 | fish skin
    - 鱼尾 | fish tail
    - 鱼嘴 鱼唇 | fish lip(s)
    - 鱼米 | diced fish | ?egg
    - 鱼松 | fish floss
    - 鱼腐 | fried fish puff(s) | ~egg
    - 乌鱼子 | cured mullet roe
    - 大脂 中脂 | fatty tuna
    - 赤身 | lean tuna
    - 海上鲜 | fresh whole fish
    - 鱼酥 | crispy fish | ~gluten
- role: protein
  cues: "shellfish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 虾仁 虾球 青虾仁 河虾仁 虾肉 | shrimp | ?egg
    - 虾滑 虾胶 虾蓉 虾泥 虾糕 | shrimp paste | ?egg ?fish ?pork ?gluten
    - 虾丸 虾丸子 | shrimp ball(s) | ?egg ?fish
    - 虾尾 龙虾尾 小龙虾尾 | crayfish tail(s)
    - 蟹肉 | crab meat
    - 蟹黄 蟹粉 蟹膏 秃黄油 | crab roe | ?egg
    - 蟹籽 蟹子 | crab roe | ~fish
    - 鱿鱼须 | squid tentacle(s)
    - 墨鱼仔 目鱼仔 | baby cuttlefish
    - 海瓜子 | baby clam(s)
    - 甲壳类 甲壳纲 甲壳 | crustacean(s)
    - 软体动物 | mollusk(s)
    - 海鲜 海味 海产 海产品 | seafood | ~fish
    - 河鲜 | river seafood | ~fish
    - 罗氏虾 | giant river prawn(s)
    - 海皇 海鲜皇 | assorted seafood | ~fish
    - 兰花蚌 桂花蚌 | sea clam(s)
    - 沙虫 沙蚕 | sandworm(s)
    - 蚝豉 蚝干 | dried oyster(s)
    - 虾饼 | shrimp cake(s) | ?gluten ?egg ?pork
    - 虾排 | breaded shrimp cutlet | ~gluten ?egg ?fish
    - 虾片 | prawn cracker(s) | ?gluten
    - 虾条 | shrimp stick(s) | ~gluten
    - 鱿鱼圈 | squid ring(s)
    - 鱿鱼花 鱿花 | scored squid
    - 墨鱼丸 花枝丸 | cuttlefish ball(s) | ?fish ?pork ?egg
    - 龙虾丸 蟹丸 蟹黄丸 | seafood ball(s) | ~fish ?egg ?pork
    - 小海鲜 | assorted small seafood | ?fish
    - 龙珠 | squid beak(s) | ?peanut
- role: protein
  cues: "?shellfish ?fish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 海参 辽参 刺参 | sea cucumber | ~shellfish
    - 海胆 | sea urchin | ~shellfish
    - 海蜇 海蜇头 海蜇皮 蜇头 蜇皮 | jellyfish | ?sesame
    - 海肠 | sea worm(s)
    - 三鲜 | three delicacies | ~shellfish ~pork ~egg
- role: ingredient
  cues: "shellfish"
  entries:
    - 虾米 海米 虾皮 开洋 金钩 虾干 樱花虾 小虾米 虾米皮 金勾 | dried shrimp
    - 虾籽 | shrimp roe
    - 干贝 瑶柱 江珧柱 贝柱 | dried scallop
    - 虾酱 虾膏 马拉盏 | fermented shrimp paste
- role: animal
  cues: "shellfish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 海怪 虾怪 | hermit crab
    - 佛手螺 藤壶 狗爪螺 | barnacle(s)
    - 海豆芽 | lamp shell(s)
- role: protein
  cues: "?shellfish ?fish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 海星 | starfish
    - 海葵 沙蒜 | sea anemone
    - 海蜈蚣 | ragworm(s)
- role: animal
  cues: "fish"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 黑头鱼 石九公 | rockfish
    - 泥猛 | rabbitfish
    - 狗母鱼 | lizardfish
    - 红友鱼 | mangrove snapper
