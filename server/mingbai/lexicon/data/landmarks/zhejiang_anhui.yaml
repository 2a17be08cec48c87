# Landmarks: Zhejiang and Anhui. Model-written.
# beijing.yaml describes the format.

- en: West Lake
  zh: 西湖
  city: [Hangzhou, 杭州]
  areas: [[30.2460, 120.1430, 1300], [30.2555, 120.1470, 600]]
  names: [三潭印月, 断桥残雪, 苏堤春晓, 平湖秋月, 花港观鱼, 曲院风荷, 柳浪闻莺, West Lake Cultural Landscape of Hangzhou, 双峰插云, 南屏晚钟, 西湖十景, 西泠桥]
  shared_names: [西湖, West Lake, 断桥, 苏堤, 白堤]
  history: Poets and governors, among them Bai Juyi and Su Dongpo, shaped this lake with causeways and islands from the 9th century. Its stone lanterns appear on the one-yuan note.
  etiquette:
    - Don't swim, or pick lotus flowers.
    - Take boats from official docks, where prices are posted.

- en: Leifeng Pagoda
  zh: 雷峰塔
  city: [Hangzhou, 杭州]
  areas: [[30.2339, 120.1450, 130]]
  names: [雷峰夕照, 雷峰塔遗址]
  part_of: West Lake
  history: The pagoda was built in the 970s, collapsed in 1924 and was rebuilt in 2002. In legend it imprisoned the White Snake, a spirit who loved a man.
  etiquette:
    - Don't throw coins onto the old foundations.
    - Leave the elevator for visitors who need it.

- en: Lingyin Temple
  zh: 灵隐寺
  city: [Hangzhou, 杭州]
  areas: [[30.2428, 120.0967, 280]]
  names: [灵隐禅寺, 云林禅寺, 灵隐飞来峰, 灵鹫飞来, 最胜觉场, 咫尺西天, 灵隐古刹]
  shared_names: [飞来峰, 灵隐]
  part_of: West Lake
  history: An Indian monk is said to have founded the temple in 326. The cliffs facing it hold hundreds of Buddhist carvings from the 10th to the 14th centuries.
  etiquette:
    - Use the incense given at the gate, and light it only at the burners.
    - Don't photograph the statues in the halls or touch the cliff carvings.

- en: Six Harmonies Pagoda
  zh: 六和塔
  city: [Hangzhou, 杭州]
  areas: [[30.1983, 120.1265, 130]]
  names: [Liuhe Pagoda]
  part_of: West Lake
  history: The pagoda was first built in 970 to calm the tidal bore of the Qiantang River. It also served as a lighthouse.
  etiquette:
    - The stairs are steep, so let people pass at the landings.
    - Watch the river tide only from behind the barriers.

- en: Yue Fei Temple
  zh: 岳王庙
  city: [Hangzhou, 杭州]
  areas: [[30.2552, 120.1300, 100]]
  names: [心昭天日, Tomb of Yue Fei, 宋岳鄂王墓]
  shared_names: [岳王庙, 岳飞墓]
  part_of: West Lake
  history: The temple was founded in 1221 for Yue Fei, a Song general put to death on false charges. Iron figures of his accusers kneel before his tomb.
  etiquette:
    - Don't hit or spit on the kneeling figures, as was once the custom.
    - Keep quiet at the tomb.

- en: Xitang Water Town
  zh: 西塘古镇
  city: [Jiaxing, 嘉兴]
  areas: [[30.9460, 120.8880, 380]]
  names: [Xitang, Xitang Ancient Town]
  shared_names: [西塘, 烟雨长廊]
  history: This market town keeps Ming and Qing houses along nine waterways. Covered walkways run for about a kilometer beside its canals.
  etiquette:
    - Some lanes fit only one person, so wait your turn.
    - The canals have no rails, so keep children close.

- en: Wuzhen Water Town
  zh: 乌镇
  city: [Jiaxing, 嘉兴]
  areas: [[30.7500, 120.4800, 550], [30.7415, 120.4920, 300]]
  names: [Wuzhen, 乌镇西栅, 乌镇东栅]
  shared_names: [西栅, 东栅]
  history: This town near the Grand Canal has 1,300 years of history in silk and indigo cloth. The novelist Mao Dun grew up here.
  etiquette:
    - The east and west areas have separate tickets.
    - The canals have no rails, so keep children close.

- en: Mount Putuo
  zh: 普陀山
  city: [Zhoushan, 舟山]
  areas: [[29.9900, 122.3850, 1700]]
  names: [Putuoshan, 不肯去观音院, 海天佛国]
  shared_names: [南海观音, 普济禅寺, 法雨禅寺]
  history: This island is one of China's four sacred Buddhist mountains, devoted to Guanyin, bodhisattva of compassion. Pilgrims have come for more than 1,000 years.
  etiquette:
    - Cover your shoulders and knees in the temples.
    - Three sticks of incense are enough; give way to pilgrims who are bowing.

- en: Tianyi Pavilion
  zh: 天一阁
  city: [Ningbo, 宁波]
  areas: [[29.8735, 121.5355, 110]]
  names: [天一阁博物院, 天一阁博物馆, Tianyige Museum]
  shared_names: [南国书城]
  history: The Ming official Fan Qin built this library in the 1560s. It is the oldest private library still standing in China.
  etiquette:
    - Fire has been banned here for centuries, so don't smoke.
    - Don't use flash near the books.

- en: Yellow Mountain (Huangshan)
  zh: 黄山
  city: [Huangshan, 安徽]
  areas: [[30.1330, 118.1670, 2500]]
  names: [Yellow Mountain, Mount Huangshan, Huangshan Mountain, 立马空东海, 黄山迎客松]
  shared_names: [迎客松, 光明顶, 天都峰, 莲花峰, 始信峰]
  history: Its granite peaks, twisted pines and seas of cloud inspired a whole school of painting. It was named in 747 for the legendary Yellow Emperor.
  etiquette:
    - Give way to porters, and stop walking before taking photos.
    - Don't smoke or touch the old pines.

- en: Hongcun Village
  zh: 宏村
  city: [Huangshan, 黄山]
  areas: [[30.0035, 117.9850, 280]]
  names: [Hongcun]
  shared_names: [月沼]
  history: The Wang clan founded the village in 1131. Its water channels pass the houses in a plan said to resemble an ox.
  etiquette:
    - Keep the channels clean; residents use the water.
    - Ask before entering a home, and don't block students who are painting.

- en: Mount Jiuhua
  zh: 九华山
  city: [Chizhou, 池州]
  areas: [[30.4790, 117.8050, 1500]]
  names: [Jiuhuashan, Jiuhua Mountain]
  history: This sacred Buddhist mountain is devoted to Dizang, the bodhisattva who rescues the dead. A Korean monk who died here in 794 is revered as his incarnation.
  etiquette:
    - Never photograph the preserved bodies of monks.
    - Many pilgrims are in mourning, so keep quiet.

- en: Orchid Pavilion
  zh: 绍兴兰亭
  city: [Shaoxing, 绍兴]
  areas: [[29.9320, 120.5010, 250]]
  names: [兰亭古迹]
  shared_names: [兰亭, 鹅池, Orchid Pavilion]
  history: Poets gathered here in 353 to float wine cups down a stream. Wang Xizhi's preface to their poems is the most admired work of Chinese calligraphy.
  etiquette:
    - Don't touch the carvings or the stone tablets.
    - Bring your passport, as tickets are usually issued by name.

- en: Lu Xun's Native Place
  zh: 鲁迅故里
  city: [Shaoxing, 绍兴]
  areas: [[29.9955, 120.5810, 150]]
  shared_names: [三味书屋, 百草园, 鲁迅故居]
  history: Lu Xun, the leading writer of modern China, was born on this street in 1881. His family's houses and his schoolroom are kept as he described them.
  etiquette:
    - Bring your passport, as entry is usually by reservation.
    - Don't touch the furniture in the rooms.

- en: Guoqing Temple
  zh: 国清寺
  city: [Tiantai, 天台]
  areas: [[29.1735, 121.0420, 180]]
  names: [国清讲寺, 隋代古刹]
  history: Founded in 598, it is the home of the Tiantai school of Buddhism, which spread to Japan and Korea. A plum tree in its grounds is said to be as old as the temple.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Xidi Village
  zh: 西递
  city: [Huangshan, 黄山]
  areas: [[29.9045, 117.9910, 280]]
  names: [Xidi, 西递古村, 胶州刺史]
  history: The Hu clan settled here in the 11th century, and its merchants built the white-walled houses under the Ming and Qing. The stone arch at the entrance dates from 1578.
  etiquette:
    - People live here, so ask before you enter or photograph a home.
    - Keep the water channels clean.

- en: Old Drunkard's Pavilion
  zh: 醉翁亭
  city: [Chuzhou, 滁州]
  areas: [[32.2800, 118.2910, 150]]
  names: [Zuiweng Pavilion]
  history: The pavilion was built in the 1040s for the governor Ouyang Xiu. His essay about drinking here with his guests is learned by every Chinese student.
  etiquette:
    - Don't touch the carvings or the stone tablets.
    - Bring your passport, as tickets are usually issued by name.
