# Meat, poultry and their parts. Model-written.
# Format: `names | English | cues`, where a cue is named, ~usual or ?possible. See docs/lexicon.md.
- role: animal
  cues: "pork"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 猪 猪肉 大肉 豚 豚肉 藏香猪 香猪 | pork
    - 黑猪 黑猪肉 黑毛猪 黑豚 | black pork
    - 土猪 土猪肉 | farm pork
    - 乳猪 | suckling pig
    - 野猪 山猪 山猪肉 | wild boar
- role: animal
  cues: "beef"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 牛 牛肉 | beef
    - 黄牛 黄牛肉 | beef
    - 牦牛 牦牛肉 | yak meat
    - 和牛 | Wagyu beef
    - 安格斯 安格斯牛 安格斯牛肉 | Angus beef
    - 小牛 小牛肉 牛仔肉 | veal
- role: animal
  cues: "meat"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 鸡 鸡肉 | chicken
    - 土鸡 走地鸡 柴鸡 笨鸡 草鸡 跑山鸡 散养鸡 农家鸡 跑地鸡 本鸡 家鸡 芦花鸡 麻鸡 胡须鸡 杏花鸡 放山鸡 | free-range chicken
    - 仔鸡 子鸡 童子鸡 小鸡 嫩鸡 春鸡 雏鸡 笋鸡 | spring chicken
    - 公鸡 小公鸡 | rooster
    - 老鸡 老母鸡 母鸡 | hen
    - 乌鸡 竹丝鸡 乌骨鸡 | black chicken
    - 三黄鸡 清远鸡 | yellow chicken
    - 火鸡 | turkey
    - 鸭 鸭肉 鸭子 老鸭 仔鸭 水鸭 麻鸭 番鸭 土鸭 谷鸭 白鸭 洋鸭 | duck
    - 鹅 鹅肉 大鹅 老鹅 狮头鹅 | goose
    - 鸽 鸽子 老鸽 | pigeon
    - 乳鸽 | squab
    - 鹌鹑 | quail
    - 羊 羊肉 羔羊 滩羊 肥羊 小羔羊 湖羊 | lamb
    - 山羊 黑山羊 | goat
    - 兔 兔肉 兔子 仔兔 兔儿 兔兔 | rabbit
    - 驴 驴肉 | donkey meat
    - 马肉 | horse meat
    - 狗肉 香肉 | dog meat
    - 鹿 鹿肉 | venison
    - 骆驼 驼肉 | camel
    - 蛇 蛇肉 水蛇 | snake
    - 蛙 田鸡 石蛙 美蛙 蛙蛙 青蛙 林蛙 石鸡 | frog
    - 牛蛙 | bullfrog
    - 甲鱼 水鱼 鳖 团鱼 | soft-shell turtle
    - 鳄鱼 | crocodile
    - 狍子 | roe deer
    - 樱桃鸭 填鸭 | Pekin duck
    - 禽 家禽 | poultry
    - 肉鸡 | chicken
    - 海豚 | dolphin
- role: protein
  cues: "pork"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 五花肉 五花 猪五花 三层肉 花肉 花腩 腩肉 五花腩 带皮五花 精五花 五花肉片 五花片 | pork belly
    - 猪蹄 猪手 猪脚 蹄花 猪爪 元蹄 猪仔脚 猪蹄子 猪脚圈 前蹄 | pork trotter(s)
    - 肘子 肘 猪肘 蹄膀 蹄髈 肘花 圆蹄 蹄胖 前肘 后肘 扎蹄 | pork knuckle
    - 猪耳 猪耳朵 耳朵 耳丝 耳片 顺风 顺风耳 耳叶 猪耳丝 脆耳 千层耳 层层脆 | pig ear(s)
    - 猪头肉 猪脸 拱嘴 猪拱嘴 猪脸肉 猪鼻 嘴边肉 骨仔肉 | pig head meat
    - 猪颈肉 松板肉 松阪肉 松阪猪 | pork neck
    - 梅花肉 梅肉 梅头肉 前腿肉 夹心肉 前夹肉 后腿肉 眉毛肉 | pork shoulder
    - 猪扒 猪排 大排 | pork chop | ?egg
    - 猪红 猪血 血旺 旺子 | pork blood curd | blood
    - 血肠 米血 猪血糕 米血糕 | blood sausage | blood
    - 猪润 猪肝 粉肝 胆肝 | pork liver
    - 猪肚 肚头 猪肚尖 | pork tripe
    - 肥肠 大肠 猪大肠 肠头 粉肠 生肠 小肠 九转肠 脆肠 套肠 苦肠 | pork intestine(s)
    - 腰花 猪腰 腰片 猪腰子 凤尾腰花 | pork kidney
    - 脑花 猪脑 | pork brain
    - 猪杂 猪什 下水 | pork offal
    - 肉皮 猪皮 皮肚 | pork rind
    - 皮冻 肉皮冻 猪皮冻 | pork aspic
    - 叉烧 叉烧肉 叉 花叉 肥叉 瘦叉 | char siu pork | ~soy ~gluten ~alcohol ?honey ?shellfish
    - 烧腩 烧腩仔 | crispy roast pork
    - 扣肉 | steamed pork belly | ~soy ~gluten ~alcohol
    - 白肉 | sliced boiled pork
    - 酥肉 | crispy fried pork | ~egg ~gluten
    - 咸肉 南风肉 家乡肉 腌肉 | salted pork
    - 腊肉 腊猪肉 老腊肉 烟熏腊肉 土腊肉 | cured pork
    - 腊肠 腊味肠 广式腊肠 | Chinese sausage | ~alcohol
    - 猪骨 筒骨 大骨 棒骨 筒子骨 大骨头 骨棒 龙骨 脊骨 扇骨 大棒骨 扇子骨 汤骨 腔骨 猪筒骨 猪脊骨 月亮骨 | pork bone(s)
    - 猪柳 | pork patty
    - 猪尾 猪尾巴 | pig tail
    - 猪软骨 | pork cartilage
    - 咸蹄 咸猪手 | salted pork trotter
    - 伊比利亚 伊比利猪 伊比利 | Iberian pork
    - 帕尔玛火腿 帕尔马火腿 帕玛火腿 | Parma ham
    - 猪颊肉 猪面肉 | pork cheek
    - 猪腱 猪展 | pork shank
    - 猪横脷 | pork spleen
    - 猪天梯 | pork palate
    - 猪鼻筋 鼻筋 | pork snout tendon
    - 火腩 | crispy roast pork belly
    - 焗猪扒 | baked pork chop | ~dairy ~egg
    - 猪心 | pork heart
    - 猪肺 | pork lung
    - 猪舌 猪口条 | pork tongue
    - 猪里脊 猪柳肉 通脊 | pork loin
    - 猪肋排 猪小排 猪排骨 猪仔骨 | pork rib(s)
    - 猪肉丸 猪肉圆 | pork meatball(s) | ?egg
    - 腊排骨 | cured pork rib(s)
    - 腊猪蹄 腊猪脚 腊蹄子 | cured pork trotter(s)
    - 腊猪脸 腊猪头 | cured pig head
    - 烧排骨 | braised pork rib(s) | ~soy ~gluten
    - 护心肉 隔山肉 肝连 肝连肉 | pork skirt
    - 小肚 | pork bladder
    - 坛子腊肉 油底肉 | crock-preserved pork
    - 油边 猪油边 | pork skirt
    - 猪鞭 | pork pizzle
    - 猪黄喉 | pork aorta
- role: protein
  cues: "meat ~pork"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 瘦肉 精肉 | lean pork
    - 肥肉 | fatty pork
    - 鲜肉 | pork
    - 卤肉 腊汁肉 | braised pork | ~soy ~gluten ~alcohol
    - 酱肉 | soy-braised pork | ~soy ~gluten
    - 熏肉 烟熏肉 | smoked pork
    - 烤肉 | grilled meat | ?beef ?sesame
    - 臊子 哨子 绍子 肉臊 肉燥 燥子 肉哨 肉绍 | minced pork | ~soy ~gluten
    - 肉酱 | meat sauce | ?beef
    - 杂酱 炸酱 | minced pork sauce | ~soy ~gluten
    - 腊味 | cured meat(s) | ~alcohol
    - 烧腊 烧味 | Cantonese roast meat(s) | ~soy ~gluten
    - 卤味 卤菜 卤货 | soy-braised meat(s) | ~soy ~gluten ?beef
    - 贡丸 | pork ball(s)
    - 丸子 圆子 | meatball(s) | ?egg ?beef
    - 黄喉 | aorta | ?beef
    - 脆骨 软骨 月牙骨 | cartilage
    - 蹄筋 | tendon(s) | ?beef
    - 杂碎 | offal | ?beef
    - 肉松 | pork floss | ~soy ?fish
    - 荤 荤菜 | meat dish(es) | ?beef
    - 拆骨肉 巴骨肉 贴骨肉 | pork off the bone
    - 风肉 风干肉 风吹肉 | air-dried pork
    - 酸肉 | fermented pork
    - 小肉 | minced pork
    - 锅烧 脆哨 脆臊 | crispy pork
    - 大肠头 | pork intestine
    - 肉肉 | meat
    - 肉脯 猪肉脯 | pork jerky | ?fish
    - 臀尖 二刀肉 坐臀肉 | pork rump
    - 黑白切 | sliced pork offal
    - 烧肉 | braised pork | ~soy ~gluten ~alcohol ?shellfish
    - 炖肉 | stewed pork | ~soy ~gluten ~alcohol
    - 焖肉 | braised pork | ~soy ~gluten ~alcohol
- role: protein
  cues: "meat ~pork"
  seasoning: "?soy ?gluten"
  entries:
    - 火腿 云腿 金华火腿 宣威火腿 火腿片 方腿 诺邓火腿 西式火腿 三文治火腿 | ham
    - 火腿肠 王中王 | ham sausage | ?soy
    - 培根 烟肉 烟熏培根 | bacon
    - 香肠 肉肠 红肠 肠仔 脆皮肠 亲亲肠 台湾肠 台肠 热狗肠 玉米肠 鸡肉肠 脆骨肠 风干肠 蒜肠 腊肠仔 黑椒肠 早餐肠 法兰克福肠 小香肠 维也纳肠 干肠 | sausage(s)
    - 烤肠 | grilled sausage
    - 淀粉肠 | starch sausage | ~soy
    - 午餐肉 餐肉 | luncheon meat
    - 萨拉米 莎乐美 意式香肠 | salami | ?beef
- role: protein
  cues: "beef"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 肥牛 肥牛片 肥牛肉 | sliced fatty beef
    - 肥牛卷 牛肉卷 | beef roll(s)
    - 雪花牛 雪花牛肉 雪花肥牛 | marbled beef
    - 牛腩 坑腩 牛坑腩 崩沙腩 爽腩 牛南 | beef brisket
    - 牛腱 牛腱子 牛展 腱子肉 腱子 金钱腱 牛键 牛键子 牛腱肉 腱肉 花腱 | beef shank
    - 牛柳 牛里脊 | beef tenderloin | ?egg ?shellfish
    - 牛仔骨 牛小排 | beef short rib(s)
    - 牛肋条 牛肋 肋条 | beef rib finger(s)
    - 牛筋 牛蹄筋 板筋 牛板筋 筋头巴脑 | beef tendon
    - 毛肚 牛肚 千层肚 金钱肚 黑毛肚 鲜毛肚 草肚 蜂窝肚 肚仁 肚领 | beef tripe
    - 百叶肚 牛百叶 牛柏叶 | beef omasum
    - 牛杂 牛什 牛下水 | beef offal
    - 牛尾 | oxtail
    - 牛鞭 | beef pizzle
    - 牛丸 牛肉丸 牛筋丸 牛肉丸子 | beef ball(s) | ?pork
    - 吊龙 | beef loin
    - 匙柄 匙仁 上脑 | beef chuck
    - 胸口油 胸口捞 | brisket fat
    - 牛肉干 干巴 | beef jerky
    - 牛油 | beef tallow or butter | ?dairy
    - 牛舌 | beef tongue
    - 牛肉粒 牛粒 | beef cube(s)
    - 牛肋排 牛排骨 牛肋骨 | beef rib(s)
    - 板腱 牡蛎肉 | beef top blade
    - 免治牛肉 免治牛 | minced beef
    - 牛三宝 牛三星 | three kinds of beef offal
    - 牛脸肉 牛颊 | beef cheek
    - 牛霖 | beef round
    - 牛黄喉 | beef aorta
    - 牛骨髓 | beef bone marrow
    - 雪花肉 肥牛粒 | marbled beef
    - 咸牛肉 | corned beef
    - 牛骨 牛大骨 牛棒骨 牛骨头 | beef bone(s)
    - 牛头肉 牛头皮 | beef head meat
    - 牛蹄 牛掌 | beef trotter(s)
    - 牛胸 牛胸肉 | beef brisket
    - 牛肉饼 | beef patty | ?gluten ?egg
    - 牛滑 | beef paste | ?egg
    - 牛肠 | beef intestine(s)
    - 嫩牛 | tender beef | ?egg
    - 牛窝骨 | beef kneecap
- role: protein
  cues: "meat"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 滑鸡 | tender chicken | ?shellfish
    - 凤爪 鸡爪 鸡脚 鸡爪子 凤足 鸡手 爪爪 | chicken feet
    - 鸡翅 鸡翼 翅中 鸡翅中 鸡中翅 中翅 鸡中翼 全翅 凤翼 鸡翅膀 翅膀根 对翅 鸡全翅 单骨鸡翅 | chicken wing(s) | ?sesame
    - 翅尖 鸡翅尖 | chicken wing tip(s)
    - 翅根 鸡翅根 | chicken drumette(s)
    - 鸡腿 琵琶腿 鸡髀 手枪腿 鸡小腿 大鸡腿 鸡全腿 凤腿 | chicken leg(s)
    - 鸡腿肉 | chicken thigh
    - 鸡胸 鸡胸肉 鸡脯 鸡脯肉 | chicken breast
    - 鸡柳 | chicken strip(s) | ?egg
    - 鸡排 鸡扒 | chicken cutlet | ?egg
    - 鸡杂 鸡什 鸡下水 | chicken giblet(s)
    - 鸡架 鸡骨架 鸡叉骨 鸡锁骨 | chicken frame
    - 掌中宝 鸡脆骨 鸡软骨 | chicken cartilage
    - 骨肉相连 | chicken and cartilage skewer(s)
    - 郡肝 菌肝 郡花 郡把 鸡郡 胗花 | gizzard(s)
    - 鸭掌 鸭爪 鸭脚 | duck feet
    - 鹅掌 | goose feet
    - 鹅肝 | goose liver
    - 鸭血 | duck blood curd | blood ?pork
    - 鸡血 | chicken blood curd | blood
    - 羊血 | lamb blood curd | blood
    - 血 血豆腐 红豆腐 血块 鲜血 | blood curd | blood ?pork
    - 羊排 | lamb chop(s)
    - 羊蝎子 | lamb spine
    - 羊杂 羊杂碎 羊杂割 羊下水 | lamb offal
    - 羊肉卷 肥羊卷 羔羊卷 | sliced lamb roll(s)
    - 羊油 | lamb fat
    - 蚕蛹 茧蛹 | silkworm pupae | ?shellfish
    - 蜂蛹 | bee pupae | ?shellfish
    - 知了 金蝉 知了猴 | cicada(s) | ?shellfish
    - 蚂蚱 | grasshopper(s) | ?shellfish
    - 蝎子 | scorpion(s) | ?shellfish
    - 鸡块 | chicken piece(s)
    - 鸡丁 鸡粒 | diced chicken | ?egg ?peanut
    - 鸡丝 | shredded chicken
    - 鸡球 | boneless chicken | ?egg
    - 鸡胗 鸡肫 鸡珍 | chicken gizzard(s)
    - 鸭肠 | duck intestine(s)
    - 鹅肠 | goose intestine(s)
    - 板鸭 | pressed duck
    - 羊腿 羊棒骨 | leg of lamb
    - 羊腩 | lamb brisket
    - 羊宝 羊蛋 | lamb offal
    - 羊鞭 羊枪 | lamb pizzle
    - 鸟 雀 麻雀 禾花雀 | small bird(s)
    - 鸵鸟 | ostrich
    - 野鸡 山鸡 雉鸡 | pheasant
    - 竹鼠 | bamboo rat
    - 龟 乌龟 | turtle
    - 娃娃鱼 | giant salamander
    - 虫 竹虫 豆丹 | insect larvae | ?shellfish
    - 肥油 板油 | pork or lamb fat | ~pork
    - 鸡皮 | chicken skin
    - 鸡心 | chicken heart(s)
    - 鸡屁股 鸡尖 七里香 | chicken tail(s)
    - 提灯 | chicken oviduct and yolk | egg
    - 跳跳骨 | pork cartilage | ~pork
    - 心管 喉管 | aorta | ~pork ?beef
    - 双脆 | gizzard and tripe | ~pork
    - 卤拼 | soy-braised platter | ~soy ~gluten ~pork ?beef ?egg
    - 凤片 凤脯 凤肉 | chicken breast | ?egg
    - 凤肝 | chicken liver
    - 鸡膝 | chicken knee cartilage
    - 鸡肉串 鸡串 | chicken skewer(s) | ?sesame
    - 鸭件 鸭块 | duck piece(s)
    - 烧鸭丝 火鸭 火鸭丝 | shredded roast duck | ~soy ~gluten
    - 掌翼 | goose feet and wings
    - 羊小排 法式羊排 | rack of lamb
    - 羊上脑 | lamb chuck
    - 腊鸡 风鸡 咸鸡 | cured chicken
    - 腊鸭 咸鸭 | cured duck
    - 咸鹅 风鹅 | cured goose
    - 鸡肉丸 鸡丸 鸡肉丸子 | chicken ball(s) | ?egg
    - 鸡蓉 鸡茸 | minced chicken | ?egg
    - 鸭胸 鸭脯 | duck breast
    - 鸭架 鸭架子 | duck frame
    - 鸭货 | braised duck part(s) | ~soy ~gluten
    - 鸭四宝 | duck feet, wings, tongue and gizzard
    - 鸡油 | chicken fat
    - 羊脸 羊头肉 | lamb head meat
    - 羊腰 羊腰子 | lamb kidney
    - 羊肚 | lamb tripe
    - 羊蹄 | lamb trotter(s)
    - 烧鸡 | braised chicken | ~soy ~gluten
    - 炒鸡 | stir-fried chicken | ~soy ~gluten ?shellfish
    - 鸡脆 | chicken cartilage
    - 太阳卷 | lamb roll(s)
    - 羊球 | lamb testicle(s)
    - 肉筋 | meat tendon | ?pork ?beef
    - 鸭胗 鸭胗花 鸭肫 鸭郡肝 | duck gizzard(s)
    - 血浆鸭 | duck cooked in its blood | blood ~soy ~gluten
    - 羊肉丸 羊肉丸子 | lamb meatball(s) | ?egg
- role: protein
  seasoning: "?soy ?gluten"
  entries:
    - 丸滑 | ball(s) and paste(s) | ~pork ~fish ~shellfish ?beef ?egg
- role: protein
  cues: "pork"
  seasoning: "?soy ?gluten"
  entries:
    - 米肠 | rice and blood sausage | ~blood
- role: ingredient
  cues: "meat"
  entries:
    - 鸡精 鸡粉 | chicken bouillon | ?egg
    - 高汤 骨汤 老汤 肉汤 大骨汤 骨头汤 猪骨汤 浓汤宝 | bone broth | ~pork
    - 明胶 吉利丁 | gelatin | ?pork ?beef
    - 雪蛤 | snow frog jelly
    - 阿胶 | donkey-hide gelatin
- role: ingredient
  cues: "beef"
  entries:
    - 牛脂 | beef tallow
- role: ingredient
  cues: "pork"
  entries:
    - 猪油 大油 荤油 白油 化猪油 熟猪油 | lard
    - 油渣 猪油渣 脂渣 油梭子 油滋啦 猪油粕 | pork crackling(s)
- role: part
  cues: "meat ~pork"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 肉 | _ / pork
    - 肉块 | _ chunk(s) / pork chunk(s)
    - 排骨 小排 肋排 仔排 子排 精排 肉排 寸骨 排条 | _ rib(s) / pork rib(s)
    - 骨 骨头 | _ bone(s) / pork rib(s)
    - 肝 肝尖 | _ liver / pork liver
    - 肚 肚丝 肚条 肚片 肚尖 | _ tripe / pork tripe | ?beef
    - 肠 | _ intestine(s) / sausage
    - 腰 腰子 | _ kidney / kidney
    - 肺 | _ lung / pork lung
    - 舌 口条 脷 舌头 | _ tongue / tongue | ?beef
    - 蹄 | _ trotter(s) / trotter(s)
    - 腩 | _ belly / brisket | ?beef
    - 脑 | _ brain / brain
    - 筋 | _ tendon / tendon | ?beef
- role: part
  cues: "meat ~pork"
  seasoning: "?soy ?gluten ?alcohol ?egg"
  entries:
    - 肉丝 | shredded _ / shredded pork
    - 肉片 | sliced _ / sliced pork
    - 肉丁 肉粒 | diced _ / diced pork
    - 肉末 肉沫 肉碎 肉糜 肉馅 肉泥 肉蓉 肉茸 绞肉 免治肉 | minced _ / minced pork
    - 肉丸 肉圆 肉丸子 | _ meatball(s) / pork meatball(s)
    - 肉饼 | _ patty / pork patty | ?gluten
    - 肉段 | _ piece(s) / battered pork
    - 里脊 里脊肉 里肌 里肌肉 | _ tenderloin / pork tenderloin
- role: part
  cues: "meat"
  seasoning: "?soy ?gluten ?alcohol"
  entries:
    - 肉串 | _ skewer(s) / meat skewer(s) | ?pork ?beef
    - 翅 翼 翅膀 | _ wing(s) / chicken wing(s)
    - 腿 髀 | _ leg(s) / leg meat | ?pork
    - 爪 脚 掌 | _ feet / feet | ?pork
    - 胗 肫 肾 | _ gizzard(s) / gizzard(s)
    - 脖 脖子 颈 | _ neck / neck
    - 胸 胸肉 | _ breast / breast meat
    - 锁骨 | _ collarbone / duck collarbone
    - 下巴 | _ jaw / duck jaw
    - 骨髓 | _ marrow / bone marrow | ?beef ?pork
