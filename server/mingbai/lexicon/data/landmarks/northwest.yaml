# Landmarks: Shaanxi, Gansu, Qinghai and Xinjiang. Model-written.
# beijing.yaml describes the format.

- en: Terracotta Army
  zh: 兵马俑
  city: [Xi'an, 西安]
  areas: [[34.3850, 109.2731, 350]]
  names: [秦始皇兵马俑, 秦始皇兵马俑博物馆, 秦兵马俑, 秦始皇帝陵博物院, 秦兵马俑一号坑, 秦兵马俑一号坑大厅, Terracotta Warriors, Terra-cotta Warriors and Horses, Emperor Qinshihuang's Mausoleum Site Museum, Museum of Qin Terra-cotta Warriors and Horses, 兵马俑博物馆, 秦兵马俑博物馆, 秦陵兵马俑, 秦始皇陵, 兵马俑一号坑, 秦兵马俑二号坑遗址, 秦兵马俑三号坑遗址, 秦兵马俑二号坑, 秦兵马俑三号坑]
  history: About 8,000 life-size clay soldiers guard the tomb of China's First Emperor, who died in 210 BC. Farmers digging a well found them in 1974.
  etiquette:
    - Book with your passport, and ignore touts who offer other "terracotta" sites.
    - Don't use flash or tripods, or hold anything out over the pits.

- en: Giant Wild Goose Pagoda
  zh: 大雁塔
  city: [Xi'an, 西安]
  areas: [[34.2198, 108.9594, 200]]
  names: [大慈恩寺, Big Wild Goose Pagoda, Dayan Pagoda, Da Ci'en Temple, 慈恩寺塔, 玄奘三藏院]
  history: It was built in 652 to hold the scriptures that the monk Xuanzang brought from India. His journey inspired the novel Journey to the West.
  etiquette:
    - It stands in a working temple, so don't take photos in the halls.
    - Climbing the pagoda needs a second ticket.

- en: Small Wild Goose Pagoda
  zh: 小雁塔
  city: [Xi'an, 西安]
  areas: [[34.2408, 108.9373, 150]]
  names: [Little Wild Goose Pagoda]
  shared_names: [荐福寺]
  history: The pagoda was built from 707 to store Buddhist texts. The great earthquake of 1556 broke off its top, leaving 13 stories.
  etiquette:
    - Bring your passport for entry.
    - Ask staff before ringing the bell.

- en: Xi'an City Wall
  zh: 西安城墙
  city: [Xi'an, 西安]
  areas: [[34.2530, 108.9423, 130]]
  names: [City Wall of Xi'an, Fortifications of Xi'an, 西安古城墙, 西安明城墙]
  shared_names: [永宁门, 安远门, 长乐门, 安定门]
  history: The Ming built this wall in the 1370s, partly on Tang foundations. At nearly 14 km around, it is among the most complete city walls in China.
  etiquette:
    - Cycle slowly and give way to walkers.
    - Don't sit on the battlements.

- en: Xi'an Bell Tower
  zh: 西安钟楼
  city: [Xi'an, 西安]
  areas: [[34.2610, 108.9423, 90]]
  names: [Bell Tower of Xi'an]
  shared_names: [钟楼, Bell Tower]
  history: The tower was built in 1384 and moved in 1582 to the crossing of the city's four main streets. Its bell once announced the dawn.
  etiquette:
    - Reach it by the underpass, never across the traffic circle.
    - Don't strike the bell or block the stairs for photos.

- en: Xi'an Drum Tower
  zh: 西安鼓楼
  city: [Xi'an, 西安]
  areas: [[34.2618, 108.9388, 80]]
  names: [Drum Tower of Xi'an, 文武盛地]
  shared_names: [鼓楼, 声闻于天, Drum Tower]
  history: The tower was built in 1380, and its drum marked nightfall. The Muslim Quarter begins just behind it.
  etiquette:
    - Don't beat the drums.
    - Don't take pork or alcohol into the halal restaurants nearby.

- en: Great Mosque of Xi'an
  zh: 西安大清真寺
  city: [Xi'an, 西安]
  areas: [[34.2633, 108.9364, 80]]
  names: [化觉巷清真大寺, Xi'an Great Mosque]
  shared_names: [清真大寺, 大清真寺, 省心楼]
  history: Tradition dates the mosque to 742, though its buildings are mostly Ming and Qing. It is laid out like a Chinese temple but faces west toward Mecca.
  etiquette:
    - Cover your shoulders and knees.
    - Only Muslims may enter the prayer hall; don't photograph people praying.

- en: Shaanxi History Museum
  zh: 陕西历史博物馆
  city: [Xi'an, 西安]
  areas: [[34.2255, 108.9505, 120]]
  history: The museum opened in 1991 in halls modeled on Tang palaces. It is known for Zhou bronzes and for Tang gold, silver and tomb murals.
  etiquette:
    - Free tickets go days ahead, so reserve early with your passport.
    - Don't use flash.

- en: Xi'an Stele Forest
  zh: 西安碑林
  city: [Xi'an, 西安]
  areas: [[34.2545, 108.9480, 110]]
  names: [西安碑林博物馆, 碑林博物馆, Beilin Museum, Forest of Stone Steles Museum]
  shared_names: [碑林]
  history: The collection began in 1087 to protect Confucian classics carved in stone. It includes a stele of 781 that records early Christianity in China.
  etiquette:
    - Don't touch the stones or make your own rubbings.
    - Turn off your flash.

- en: Huaqing Palace
  zh: 华清宫
  city: [Xi'an, 西安]
  areas: [[34.3640, 109.2070, 230]]
  names: [Huaqing Pool, Huaqing Hot Springs, 骊山华清宫, 海棠汤]
  shared_names: [华清池]
  history: These hot springs were the winter retreat of the Tang emperor Xuanzong and his consort Yang Guifei. Chiang Kai-shek was seized here by his own generals in 1936.
  etiquette:
    - Don't step or throw coins into the excavated baths.
    - The evening show has a separate ticket.

- en: Mount Hua
  zh: 华山
  city: [Weinan, 渭南]
  areas: [[34.4830, 110.0820, 1500]]
  names: [西岳华山, 华山论剑, Huashan Mountain, Hua Shan]
  shared_names: [华山, 长空栈道, 苍龙岭]
  history: The western of China's five sacred peaks has sheltered Taoist hermits for 2,000 years. Its stairways are cut straight into the granite.
  etiquette:
    - Stop walking before you take a photo.
    - Keep your harness clipped on the plank walk, and obey one-way signs.

- en: Mausoleum of the Yellow Emperor
  zh: 黄帝陵
  city: [Yan'an, 延安]
  areas: [[35.5880, 109.2680, 600]]
  names: [轩辕庙]
  shared_names: [人文初祖]
  history: This hill of ancient cypresses is honored as the tomb of the legendary ancestor of the Chinese people. A national ceremony is held here every April.
  etiquette:
    - Remove your hat and keep quiet at the tomb.
    - Don't touch the cypresses or smoke near them.

- en: Famen Temple
  zh: 法门寺
  city: [Baoji, 宝鸡]
  areas: [[34.4385, 107.9010, 400]]
  history: The temple guards a relic revered as a finger bone of the Buddha. It was found in 1987 in a crypt sealed since 874, with Tang imperial treasures.
  etiquette:
    - Stay silent and put your camera away near the relic.
    - Walk clockwise around the pagoda.

- en: Mogao Caves
  zh: 莫高窟
  city: [Dunhuang, 敦煌]
  areas: [[40.0400, 94.8060, 700]]
  names: [Mogao Grottoes, 敦煌石窟, 石室宝藏, 三危揽胜]
  shared_names: [九层楼, 藏经洞]
  history: Buddhists carved and painted caves at this Silk Road oasis for a thousand years from 366. A sealed library of some 50,000 manuscripts was found here in 1900.
  etiquette:
    - No photos are allowed inside any cave.
    - Book well ahead, stay with your guide, and keep bags from brushing the walls.

- en: Singing Sand Dunes and Crescent Lake
  zh: 鸣沙山月牙泉
  city: [Dunhuang, 敦煌]
  areas: [[40.0875, 94.6700, 900]]
  names: [月牙泉, Crescent Lake, Crescent Spring, Mingsha Mountain, 月泉阁]
  shared_names: [鸣沙山]
  history: This crescent-shaped spring has survived among high dunes for at least 2,000 years. The sand hums as it slides.
  etiquette:
    - Stay behind the fence around the spring.
    - Carry your litter off the dunes, and don't startle the camels.

- en: Jiayuguan Fort
  zh: 嘉峪关
  city: [Jiayuguan, 甘肃]
  areas: [[39.8013, 98.2160, 400]]
  names: [嘉峪关关城, Jiayu Pass, Jiayuguan Pass, 嘉峪关长城, 嘉峪关城楼]
  shared_names: [天下第一雄关, 天下雄关]
  part_of: Great Wall of China
  history: Begun in 1372, this fort marked the western end of the Ming Great Wall. Exiles left China through its outer gate.
  etiquette:
    - Don't scratch or climb the rammed-earth walls.
    - There is little shade, so carry water.

- en: Zhangye Danxia
  zh: 张掖七彩丹霞
  city: [Zhangye, 张掖]
  areas: [[38.9600, 100.0700, 3000]]
  names: [七彩丹霞, 张掖丹霞, Zhangye National Geopark]
  history: Layers of sandstone and minerals were laid down over millions of years, then tilted and eroded into striped hills. The colors are strongest after rain.
  etiquette:
    - Never leave the boardwalk; footprints scar the crust for decades.
    - Use the park shuttle between viewpoints.

- en: Maijishan Grottoes
  zh: 麦积山石窟
  city: [Tianshui, 天水]
  areas: [[34.3520, 106.0030, 350]]
  names: [麦积山]
  history: Nearly 200 caves were cut into this haystack-shaped cliff from around AD 400. They are famous for their gentle clay figures.
  etiquette:
    - The cliff stairways are one-way.
    - Don't use flash or push a lens through the screens.

- en: Labrang Monastery
  zh: 拉卜楞寺
  city: [Xiahe, 夏河]
  areas: [[35.1945, 102.5070, 500]]
  history: Founded in 1709, it is one of the six great monasteries of the Gelug school of Tibetan Buddhism. Prayer wheels line a path of about 3 km around it.
  etiquette:
    - Walk and turn the prayer wheels clockwise.
    - Ask before photographing monks or pilgrims, and take no photos in the halls.

- en: Kumbum Monastery
  zh: 塔尔寺
  city: [Xining, 西宁]
  areas: [[36.4850, 101.5680, 450]]
  names: [Ta'er Monastery, Ta'er Temple]
  history: The monastery grew up in the 1500s at the birthplace of Tsongkhapa, founder of the Gelug school. It is known for sculptures made of yak butter.
  etiquette:
    - Remove hats and sunglasses in the halls, and take no photos there.
    - Walk clockwise and don't step over people who are prostrating.

- en: Qinghai Lake
  zh: 青海湖
  city: [Qinghai, 青海]
  areas: [[36.8500, 100.2500, 20000], [36.5800, 100.4950, 1200]]
  names: [青海湖二郎剑]
  history: China's largest lake is salty and lies 3,200 m above sea level. Tibetans and Mongols hold it sacred, and pilgrims walk around it.
  etiquette:
    - Don't swim, fish or wash in the lake.
    - The shore is herders' pasture; ask before crossing a fence.

- en: Id Kah Mosque
  zh: 艾提尕尔清真寺
  city: [Kashgar, 喀什]
  areas: [[39.4722, 75.9842, 100]]
  names: [艾提尕清真寺]
  history: The yellow-tiled mosque was founded in 1442 and is among the largest in China. It has long been the center of Uyghur life in Kashgar.
  etiquette:
    - Cover your arms and legs, and remove your shoes before stepping on carpets.
    - Don't photograph worshipers or security posts.

- en: Kashgar Old City
  zh: 喀什古城
  city: [Kashgar, 喀什]
  areas: [[39.4735, 75.9920, 380]]
  names: [喀什噶尔古城, 喀什噶尔老城, Kashgar Old Town]
  history: Kashgar has been a Silk Road market for 2,000 years. Much of its mud-brick Uyghur quarter was rebuilt after 2009.
  etiquette:
    - Ask before photographing residents, especially children.
    - Carry your passport, and check whether a time is local or Beijing time.

- en: Heavenly Lake of Tianshan
  zh: 天山天池
  city: [Fukang, 新疆]
  areas: [[43.8880, 88.1320, 1800]]
  names: [Tianshan Tianchi]
  shared_names: [天池]
  history: This glacial lake lies at about 1,900 m below Bogda Peak. Legend makes it the pool of the Queen Mother of the West.
  etiquette:
    - Don't swim or wash in the lake.
    - Ask before entering a Kazakh yurt.

- en: Jiaohe Ruins
  zh: 交河故城
  city: [Turpan, 吐鲁番]
  areas: [[42.9530, 89.0640, 550]]
  names: [Jiaohe Ancient City]
  history: This city was dug out of a river plateau more than 2,000 years ago. It was abandoned after Mongol-era wars in the 14th century.
  etiquette:
    - Stay on the paved path; the earth walls crumble easily.
    - Summer heat passes 40°C, so carry water.

- en: Daming Palace
  zh: 大明宫
  city: [Xi'an, 西安]
  areas: [[34.2920, 108.9590, 650]]
  names: [大明宫国家遗址公园, 大明宫遗址, 含元殿遗址]
  shared_names: [大明宫, 丹凤门]
  history: Tang emperors ruled from this palace for more than 200 years from 663. It was destroyed as the dynasty fell, and its foundations are now a park.
  etiquette:
    - Keep off the earthen foundations.
    - Bring water, as the site is large and has little shade.

- en: Tang Paradise
  zh: 大唐芙蓉园
  city: [Xi'an, 西安]
  areas: [[34.2145, 108.9695, 350]]
  names: [紫云楼]
  history: This park opened in 2005 near the site of a Tang imperial garden. Its halls are modern buildings in Tang style, and are lit up at night.
  etiquette:
    - Ask before you photograph visitors in costume.
    - Keep to the paths around the lake.
