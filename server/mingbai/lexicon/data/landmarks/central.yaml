# Landmarks: Henan, Hubei, Hunan and Jiangxi. Model-written.
# beijing.yaml describes the format.

- en: Shaolin Temple
  zh: 少林寺
  city: [Dengfeng, 登封]
  areas: [[34.5075, 112.9355, 450]]
  names: [嵩山少林, 嵩山少林寺, Shaolin Monastery, 天下第一祖庭, 少林禅寺, 少林寺塔林, 少林文化人类遗产]
  shared_names: [塔林, 天下第一名刹]
  history: The monastery was founded in 495 and is honored as the cradle of Chan (Zen) Buddhism and Shaolin kung fu. Its Pagoda Forest holds more than 200 tombs of monks.
  etiquette:
    - Ask before photographing monks, and don't interrupt training.
    - Ask the price before accepting incense or a blessing.

- en: Longmen Grottoes
  zh: 龙门石窟
  city: [Luoyang, 洛阳]
  areas: [[34.5555, 112.4700, 550]]
  names: [卢舍那大佛, Longmen Caves]
  shared_names: [龙门, 奉先寺, 宾阳洞]
  history: Carving began in 493, when the Northern Wei moved their capital to Luoyang. The cliffs hold about 100,000 figures, including a 17 m Buddha funded by Empress Wu Zetian.
  etiquette:
    - Don't touch the carvings or use flash.
    - The route is one-way, from the west bank to the east bank.

- en: White Horse Temple
  zh: 白马寺
  city: [Luoyang, 洛阳]
  areas: [[34.7230, 112.5990, 230]]
  names: [Baima Temple, 中国第一古刹, 释源祖庭]
  history: By tradition this was China's first Buddhist temple, founded in AD 68. It is named for the horse that carried scriptures here from the west.
  etiquette:
    - Take off your shoes where asked in the Thai, Indian and Burmese halls.
    - Step over thresholds and don't photograph the statues inside.

- en: Kaifeng Iron Pagoda
  zh: 开封铁塔
  city: [Kaifeng, 开封]
  areas: [[34.8167, 114.3650, 170]]
  names: [开宝寺塔, Iron Pagoda]
  shared_names: [铁塔, 铁塔公园]
  history: The 55 m pagoda was built in 1049, when Kaifeng was the Song capital. It is named for the color of its glazed bricks.
  etiquette:
    - Walk around it clockwise.
    - Don't rub the molded Buddha tiles.

- en: Daxiangguo Temple
  zh: 大相国寺
  city: [Kaifeng, 开封]
  areas: [[34.7920, 114.3490, 130]]
  shared_names: [相国寺]
  history: Founded in 555, it was the imperial temple of the Northern Song capital. Its four-sided, thousand-armed Guanyin was carved from one ginkgo trunk.
  etiquette:
    - Don't photograph the statues in the halls.
    - Light incense only in the courtyard.

- en: Yinxu Ruins
  zh: 殷墟
  city: [Anyang, 安阳]
  areas: [[36.1215, 114.3190, 300]]
  names: [殷墟博物馆, Yinxu, Yin Xu, Yinxu Museum, 妇好墓]
  history: This was the last Shang capital, from about 1300 to 1046 BC. Oracle bones dug up here carry the earliest known body of Chinese writing.
  etiquette:
    - Some pits hold human remains, so behave respectfully.
    - Don't use flash.

- en: Yellow Crane Tower
  zh: 黄鹤楼
  city: [Wuhan, 武汉]
  areas: [[30.5470, 114.2970, 170]]
  names: [黄鹤楼公园, 气吞云梦, Huanghelou, 楚天极目, 南维高拱, 北斗平临, 势连衡岳, 三楚一楼, 帘卷乾坤]
  history: A tower first stood here in AD 223, and a Tang poem by Cui Hao made it famous. It was destroyed many times; the present one was finished in 1985.
  etiquette:
    - Use the separate staircases for going up and down.
    - Day and evening visits have different tickets.

- en: Hubei Provincial Museum
  zh: 湖北省博物馆
  city: [Wuhan, 武汉]
  areas: [[30.5640, 114.3600, 150]]
  names: [曾侯乙编钟]
  history: The museum holds the contents of the tomb of Marquis Yi of Zeng, buried about 433 BC, including 65 bronze bells. The Sword of Goujian is also here.
  etiquette:
    - Reserve ahead with your passport.
    - Keep the line moving at the sword, and turn off your flash.

- en: Wudang Mountains
  zh: 武当山
  city: [Shiyan, 十堰]
  areas: [[32.4008, 111.0040, 1200], [32.4270, 111.0150, 1300]]
  names: [治世玄岳, Mount Wudang, Wudang Mountain, 武当金顶, 武当山古建筑群, 大岳太和宫]
  shared_names: [紫霄宫, 金顶, 太和宫, 南岩宫]
  history: The Yongle Emperor built a vast complex of Taoist temples here from 1412. The mountains are the legendary home of tai chi.
  etiquette:
    - Don't photograph altars, or ask Taoist priests their age.
    - Step over thresholds and don't point at statues.

- en: Three Gorges Dam
  zh: 三峡大坝
  city: [Yichang, 宜昌]
  areas: [[30.8235, 111.0035, 1400]]
  names: [三峡大坝旅游区, 坛子岭]
  history: The 2.3 km dam across the Yangtze was built from 1994 and is the world's largest power station. Its reservoir displaced about 1.3 million people.
  etiquette:
    - Bring your passport and stay with the shuttle route.
    - Drones are strictly banned.

- en: Zhangjiajie National Forest Park
  zh: 张家界国家森林公园
  city: [Zhangjiajie, 张家界]
  areas: [[29.3350, 110.4400, 2500]]
  names: [武陵源, Wulingyuan, 袁家界, 金鞭溪, 黄石寨, 百龙天梯]
  shared_names: [天子山]
  history: It became China's first national forest park in 1982. Erosion has left about 3,000 sandstone pillars in the area, many over 200 m tall.
  etiquette:
    - Don't feed the monkeys, and keep food and plastic bags out of sight.
    - Keep your passport handy for gates and lifts.

- en: Tianmen Mountain
  zh: 天门山
  city: [Zhangjiajie, 张家界]
  areas: [[29.0500, 110.4800, 1200]]
  names: [天门山国家森林公园, 天门洞, Tianmenshan]
  history: The 131 m arch through the mountain is said to have opened when a cliff collapsed in AD 263. A flight of 999 steps leads up to it.
  etiquette:
    - Your ticket fixes your route and time.
    - Wear the shoe covers on the glass walkways.

- en: Fenghuang Ancient Town
  zh: 凤凰古城
  city: [Xiangxi, 湘西]
  areas: [[27.9510, 109.6000, 450]]
  names: [Phoenix Ancient Town, Fenghuang Ancient City]
  history: This Qing garrison town on the Tuo River is known for its stilt houses and its Miao and Tujia people. The writer Shen Congwen was born here.
  etiquette:
    - Ask before photographing people in traditional dress.
    - Cross the stepping stones in single file.

- en: Yueyang Tower
  zh: 岳阳楼
  city: [Yueyang, 岳阳]
  areas: [[29.3845, 113.0885, 200]]
  names: [巴陵胜状, 南极潇湘, 北通巫峡, 洞庭天下水, 岳阳天下楼, 三醉亭]
  history: The tower overlooks Dongting Lake and owes its fame to an essay of 1046 by Fan Zhongyan. The present wooden building dates from 1880.
  etiquette:
    - Numbers inside are limited, so wait your turn.
    - No smoking is allowed near the timber frame.

- en: Yuelu Academy
  zh: 岳麓书院
  city: [Changsha, 长沙]
  areas: [[28.1830, 112.9360, 120]]
  names: [惟楚有材, 于斯为盛, 道南正脉, 惟楚有材于斯为盛, 赫曦台]
  history: Founded in 976, it was one of the great academies of imperial China, and the philosopher Zhu Xi lectured here. It is now part of Hunan University.
  etiquette:
    - Classes are still held, so keep your voice down.
    - Don't touch the steles.

- en: Aiwan Pavilion
  zh: 爱晚亭
  city: [Changsha, 长沙]
  areas: [[28.1835, 112.9325, 90]]
  history: Built in 1792, the pavilion is named after a Tang poem about maple leaves at dusk. Mao Zedong came here as a student and later wrote its plaque.
  etiquette:
    - Don't pick the maple leaves.
    - Smoking is banned on the hill.

- en: Orange Isle
  zh: 橘子洲
  city: [Changsha, 长沙]
  areas: [[28.1715, 112.9555, 200], [28.1850, 112.9565, 150]]
  names: [橘子洲头, Juzizhou, Orange Island]
  history: This 5 km island in the Xiang River features in a poem that Mao Zedong wrote in 1925. A 32 m granite bust of him as a young man was completed in 2009.
  etiquette:
    - Reserve ahead.
    - Avoid mocking poses at the statue, and don't pick the fruit.

- en: Tengwang Pavilion
  zh: 滕王阁
  city: [Nanchang, 南昌]
  areas: [[28.6840, 115.8757, 150]]
  names: [瑰伟绝特, Pavilion of Prince Teng, 东引瓯越, 南溟迥深, 西控蛮荆, 北辰高远, 栋宿浦云, 滕阁秋风, 襟江带湖, 西江第一楼]
  history: A Tang prince built the first pavilion in 653, and a preface by the young poet Wang Bo made it famous. The present one, the 29th, was finished in 1989.
  etiquette:
    - Leave the elevator for visitors who need it.
    - Don't lean over the balcony rails.

- en: Mount Lu
  zh: 庐山
  city: [Jiujiang, 九江]
  areas: [[29.5600, 115.9750, 2500]]
  names: [Lushan National Park, Lushan Mountain, 含鄱口, 庐山瀑布, 庐山国家公园]
  shared_names: [三叠泉]
  history: Poets and monks have celebrated these misty peaks for 1,600 years. Foreign residents built a summer town here from 1895, later used by China's leaders.
  etiquette:
    - Many villas are occupied; enter only those marked open.
    - Stay on the paths in fog.

- en: Guanlin Temple
  zh: 关林
  city: [Luoyang, 洛阳]
  areas: [[34.6075, 112.4775, 170]]
  names: [关林庙]
  history: By tradition the head of the general Guan Yu was buried here in 220. The halls, which honor him as a god of loyalty, date mostly from the 1590s.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Songyang Academy
  zh: 嵩阳书院
  city: [Dengfeng, 登封]
  areas: [[34.4815, 113.0275, 150]]
  history: The site began as a temple in 484 and became one of the great Confucian academies of the Song dynasty. Two cypresses here are thousands of years old.
  etiquette:
    - Don't touch the carvings or the stone tablets.
    - Bring your passport, as tickets are usually issued by name.

- en: Tianxin Pavilion
  zh: 天心阁
  city: [Changsha, 长沙]
  areas: [[28.1870, 112.9760, 110]]
  history: The pavilion stands on the last stretch of Changsha's old city wall. It burned in the great fire of 1938 and was rebuilt in 1983.
  etiquette:
    - Keep to the marked direction on the stairs.
    - Don't touch the inscriptions or lean over the railings.

- en: Guiyuan Temple
  zh: 归元禅寺
  city: [Wuhan, 武汉]
  areas: [[30.5480, 114.2545, 130]]
  names: [归元寺, 归元古刹]
  history: This Chan Buddhist temple was founded in 1658. Visitors count along its 500 gilded arhats, up to their own age, to learn their fortune.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Wuhan Yangtze River Bridge
  zh: 武汉长江大桥
  city: [Wuhan, 武汉]
  areas: [[30.5525, 114.2830, 300]]
  history: Opened in 1957 with Soviet help, it was the first road and rail bridge across the Yangtze. Cars use the upper deck and trains the lower.
  etiquette:
    - Keep to the sidewalk, and don't climb the railings.
    - Don't photograph the guards or fly a drone.
