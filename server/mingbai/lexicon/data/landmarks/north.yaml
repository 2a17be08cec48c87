# Landmarks: Northern and northeastern China. Model-written.
# beijing.yaml describes the format.

- en: Shanhaiguan Pass
  zh: 山海关
  city: [Qinhuangdao, 秦皇岛]
  areas: [[40.0080, 119.7530, 300], [39.9675, 119.7960, 250]]
  names: [天下第一关, 老龙头, Shanhaiguan, Shanhai Pass, First Pass Under Heaven, Old Dragon's Head, 山海关古城, 澄海楼]
  part_of: Great Wall of China
  history: The Ming built this fortress in 1381 where the Great Wall meets the sea. In 1644 General Wu Sangui opened its gates to the Manchus, who went on to rule China.
  etiquette:
    - The gate tower and Old Dragon's Head, on the shore, are about 5 km apart.
    - Don't climb on the battlements.

- en: Chengde Mountain Resort
  zh: 避暑山庄
  city: [Chengde, 承德]
  areas: [[40.9880, 117.9340, 700]]
  names: [承德避暑山庄, 澹泊敬诚, 烟波致爽, 热河行宫]
  shared_names: [丽正门, Mountain Resort]
  history: The Kangxi Emperor began this summer retreat in 1703. Qing rulers received Mongol and Tibetan leaders here, and built temples in their styles on the hills around it.
  etiquette:
    - Don't feed or chase the deer.
    - The outlying temples have their own tickets and ban photos in their halls.

- en: Five Great Avenues
  zh: 五大道
  city: [Tianjin, 天津]
  areas: [[39.1100, 117.1960, 350]]
  names: [五大道文化旅游区, 民园广场, Wudadao]
  history: These streets were laid out in the British concession in the early 1900s. Their European-style villas housed former presidents, warlords and merchants.
  etiquette:
    - Most villas are homes or offices, so stay outside the gates.
    - Agree on the price before taking a carriage or pedicab.

- en: Tianjin Eye
  zh: 天津之眼
  city: [Tianjin, 天津]
  areas: [[39.1533, 117.1802, 110]]
  history: This 120 m Ferris wheel, completed in 2008, is built on a road bridge across the Hai River. One turn takes about half an hour.
  etiquette:
    - Evening rides sell out, so book ahead.
    - Take photos from the riverbank, not from the roadway.

- en: Yungang Grottoes
  zh: 云冈石窟
  city: [Datong, 大同]
  areas: [[40.1105, 113.1240, 500]]
  names: [Yungang Caves]
  history: Carving began around 460 under the Northern Wei dynasty. The 45 main caves hold more than 50,000 Buddhist figures that mix Indian, Central Asian and Chinese styles.
  etiquette:
    - Never use flash, and obey the no-photo signs in painted caves.
    - Don't touch the soft sandstone.

- en: Hanging Temple
  zh: 悬空寺
  city: [Datong, 大同]
  areas: [[39.6590, 113.7080, 250]]
  names: [Hanging Monastery, Xuankong Temple]
  history: Founded about 1,500 years ago, the temple clings to a cliff on beams set into the rock. One hall honors the Buddha, Laozi and Confucius together.
  etiquette:
    - Tickets to climb are limited each day.
    - The walkways are one-way with low rails; don't stop to pose.

- en: Yingxian Wooden Pagoda
  zh: 应县木塔
  city: [Shuozhou, 朔州]
  areas: [[39.5653, 113.1820, 150]]
  names: [佛宫寺释迦塔, 峻极神工]
  shared_names: [释迦塔]
  history: Built in 1056 under the Liao dynasty, this 67 m tower is the oldest all-wood pagoda in China. Its interlocking brackets have carried it through many earthquakes.
  etiquette:
    - The upper floors are closed to protect the leaning frame.
    - No smoking or flame is allowed anywhere near it.

- en: Pingyao Ancient City
  zh: 平遥古城
  city: [Jinzhong, 晋中]
  areas: [[37.2030, 112.1780, 650]]
  names: [平遥县衙, 日升昌, 日升昌记, Ancient City of Ping Yao, 平遥城墙, 日升昌票号]
  history: Pingyao keeps its 14th-century walls and street plan almost whole. In the 1800s it was China's banking center, led by the Rishengchang draft bank.
  etiquette:
    - The streets are free; one pass covers the walls and museums.
    - Many courtyards are homes, so ask before entering.

- en: Mount Wutai
  zh: 五台山
  city: [Xinzhou, 忻州]
  areas: [[39.0080, 113.5930, 2000]]
  names: [Wutai Shan, Wutai Mountain, 大显通寺]
  shared_names: [菩萨顶, 塔院寺, 显通寺]
  history: One of China's four sacred Buddhist mountains, it is revered as the home of Manjushri, bodhisattva of wisdom. Chinese and Tibetan monasteries stand side by side here.
  etiquette:
    - Walk clockwise around stupas, and give way to pilgrims who are prostrating.
    - Remove your hat and don't take photos in the halls.

- en: Qiao Family Compound
  zh: 乔家大院
  city: [Jinzhong, 晋中]
  areas: [[37.4060, 112.4330, 200]]
  names: [Qiao's Family Compound]
  history: A family of Shanxi merchants built this walled home of 313 rooms from the 1750s. The film Raise the Red Lantern was shot here.
  etiquette:
    - Step over the thresholds, not on them.
    - Don't touch the brick and wood carvings.

- en: Jinci Temple
  zh: 晋祠
  city: [Taiyuan, 太原]
  areas: [[37.7080, 112.4360, 280]]
  names: [晋祠博物馆, 难老泉, 晋祠胜境, 三晋名泉]
  shared_names: [圣母殿]
  history: The shrine honors the founder of the ancient state of Jin. Its Hall of the Holy Mother, built in the 11th century, keeps lifelike Song dynasty clay figures.
  etiquette:
    - Don't use flash on the painted figures.
    - Don't touch the ancient cypresses or the iron guardians.

- en: Stork Tower
  zh: 鹳雀楼
  city: [Yongji, 永济]
  areas: [[34.8360, 110.2680, 300]]
  names: [Guanque Tower]
  history: A tower was built here by the Yellow River in the 6th century, and a Tang poem by Wang Zhihuan made it famous. The present one was completed in 2002.
  etiquette:
    - Leave the elevator for visitors who need it.
    - The top balconies are windy, so hold on to hats and children.

- en: Hukou Waterfall
  zh: 壶口瀑布
  city: [Linfen, 临汾]
  areas: [[36.1480, 110.4440, 600]]
  names: [黄河壶口瀑布]
  history: The Yellow River narrows here from about 300 m to less than 50 m and drops into a slot. The name means "spout of the kettle."
  etiquette:
    - Stay behind the rails; the muddy rock is very slippery.
    - The two banks are in different provinces and have separate tickets.

- en: Penglai Pavilion
  zh: 蓬莱阁
  city: [Yantai, 烟台]
  areas: [[37.8255, 120.7500, 350]]
  names: [丹崖仙境]
  history: The clifftop pavilion was built in 1061. In legend the Eight Immortals set out across the sea from here, and mirages sometimes appear offshore.
  etiquette:
    - Don't photograph the altars in the shrines.
    - Stay behind the cliff walls.

- en: Daming Lake
  zh: 大明湖
  city: [Jinan, 济南]
  areas: [[36.6745, 117.0190, 450]]
  names: [历下亭]
  shared_names: [超然楼]
  history: Jinan's springs feed this lake in the old city. The poet Du Fu attended a banquet at its Lixia Pavilion in 745.
  etiquette:
    - Don't pick the lotus or swim.
    - Crowds gather when the tower lights come on, so follow the stewards.

- en: Mount Tai
  zh: 泰山
  city: [Tai'an, 泰安]
  areas: [[36.2550, 117.1030, 1200], [36.2330, 117.1100, 1200]]
  names: [五岳独尊, 孔子登临处, Taishan Mountain, Tai Shan, 拔地通天, 东岳泰山, 泰山极顶, 昂头天外]
  shared_names: [南天门, 中天门, 玉皇顶, 十八盘, 碧霞祠]
  history: The foremost of China's five sacred peaks has been worshiped for 3,000 years. Emperors climbed it to sacrifice to Heaven, and its cliffs are covered with inscriptions.
  etiquette:
    - Give way to porters on the steps.
    - Don't carve on or take stones, and burn incense only in the burners.

- en: Dai Temple
  zh: 岱庙
  city: [Tai'an, 泰安]
  areas: [[36.1935, 117.1255, 170]]
  names: [天贶殿, 宋天贶殿]
  part_of: Mount Tai
  history: Emperors made offerings here to the god of Mount Tai before climbing. Its main hall was founded in 1009 and holds a mural 62 m long.
  etiquette:
    - Don't photograph the mural.
    - Don't tie anything to the ancient cypresses.

- en: Temple of Confucius in Qufu
  zh: 曲阜孔庙
  city: [Qufu, 曲阜]
  areas: [[35.5955, 116.9848, 230]]
  names: [曲阜三孔, 孔府, 孔林, 至圣林, 至圣庙, 先师手植桧]
  shared_names: [孔庙, 万仞宫墙, 金声玉振, 大成殿, 杏坛, 圣府, Temple of Confucius]
  history: The temple was founded at the home of Confucius in 478 BC, a year after he died. With his family's mansion and cemetery, it grew into one of the largest historic complexes in China.
  etiquette:
    - The cemetery is still used by his descendants, so keep quiet there.
    - Don't touch the steles or the dragon columns.

- en: Baotu Spring
  zh: 趵突泉
  city: [Jinan, 济南]
  areas: [[36.6605, 117.0100, 150]]
  names: [趵突泉公园, 泺源堂]
  history: The best known of Jinan's 72 springs appears in records more than 2,500 years old. The Qianlong Emperor is said to have named it the finest spring under heaven.
  etiquette:
    - Don't throw coins or food into the pools.
    - Fill bottles only at the marked drinking points.

- en: Zhanqiao Pier
  zh: 青岛栈桥
  city: [Qingdao, 青岛]
  areas: [[36.0595, 120.3145, 180]]
  names: [回澜阁]
  shared_names: [栈桥]
  history: The pier was built for the Qing navy in 1892 and later extended to 440 m. The pavilion at its end appears on Tsingtao beer labels.
  etiquette:
    - It closes in high wind and waves.
    - Stay off the slippery rocks when the tide is rising.

- en: Mount Lao
  zh: 崂山
  city: [Qingdao, 青岛]
  areas: [[36.1400, 120.6700, 700], [36.1750, 120.6250, 1500]]
  names: [Laoshan Mountain]
  shared_names: [崂山, 太清宫]
  history: This granite range on the coast has been a center of Taoism for about 2,000 years. Its Taiqing Palace is still an active temple.
  etiquette:
    - Ask before photographing Taoist priests.
    - Fires and smoking are banned on the trails.

- en: Shenyang Imperial Palace
  zh: 沈阳故宫
  city: [Shenyang, 沈阳]
  areas: [[41.7962, 123.4495, 150]]
  names: [沈阳故宫博物院, Mukden Palace, Shenyang Palace Museum, 大政殿, 盛京皇宫]
  shared_names: [崇政殿, 凤凰楼, 文溯阁]
  history: The Manchu rulers Nurhaci and Hong Taiji built this palace from 1625, before the Qing took Beijing. Its octagonal hall and flanking pavilions echo a camp of tents.
  etiquette:
    - Book with your passport, and check for Monday closing.
    - Don't use flash in the halls.

- en: Saint Sophia Cathedral
  zh: 圣索菲亚教堂
  city: [Harbin, 哈尔滨]
  areas: [[45.7681, 126.6215, 100]]
  names: [索菲亚教堂, 索菲亚广场, Saint Sophia Cathedral in Harbin, St. Sophia Church]
  history: Russians founded this Orthodox church in 1907 and finished the present green-domed brick building in 1932. It is now a museum and concert space.
  etiquette:
    - Keep quiet during recitals.
    - The square is icy in winter; watch for costume photo shoots.

- en: Harbin Central Street
  zh: 中央大街
  city: [Harbin, 哈尔滨]
  areas: [[45.7720, 126.6125, 80], [45.7750, 126.6118, 80]]
  names: [Zhongyang Street]
  shared_names: [中央大街, Central Street]
  history: The street grew up from 1898 with the Russian-built railway and was paved with granite in 1924. Baroque and Art Nouveau buildings line its 1.4 km.
  etiquette:
    - The cobbles are slippery in winter.
    - Ask the price before posing with performers or animals.

- en: Harbin Ice and Snow World
  zh: 哈尔滨冰雪大世界
  city: [Harbin, 哈尔滨]
  areas: [[45.7790, 126.5600, 400]]
  names: [Harbin Ice-Snow World]
  shared_names: [冰雪大世界]
  history: Every winter since 1999, workers have built a lit city from ice cut out of the Songhua River. It melts away in spring.
  etiquette:
    - Cover all skin, and keep your phone warm so that you can still pay.
    - Climb only on the slides and marked steps.

- en: Changbai Mountain
  zh: 长白山
  city: [Jilin Province, 吉林]
  areas: [[42.0250, 128.0600, 3000]]
  names: [长白山天池, Changbaishan]
  shared_names: [天池]
  history: This volcano on the North Korean border erupted violently in 946, leaving the crater that holds Heaven Lake. Manchus and Koreans both regard it as sacred.
  etiquette:
    - Stay on the boardwalks, and never cross a border marker.
    - Carry your passport; the summit often closes for weather.

- en: Zhaozhou Bridge
  zh: 赵州桥
  city: [Shijiazhuang, 石家庄]
  areas: [[37.7202, 114.7633, 150]]
  names: [Anji Bridge]
  shared_names: [安济桥]
  history: The craftsman Li Chun built this bridge around AD 600. It is the oldest surviving stone bridge with a shallow arch and open spandrels.
  etiquette:
    - Walk carefully, as the stone is worn smooth.
    - Don't sit on the carved railings.

- en: Longxing Temple
  zh: 正定隆兴寺
  city: [Zhengding, 正定]
  areas: [[38.1440, 114.5765, 170]]
  shared_names: [隆兴寺, 摩尼殿, Longxing Temple]
  history: Founded in 586, the temple keeps several Song dynasty halls. Its bronze Guanyin, cast in 971, stands more than 20 m tall.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Putuo Zongcheng Temple
  zh: 普陀宗乘之庙
  city: [Chengde, 承德]
  areas: [[41.0125, 117.9280, 280]]
  names: [小布达拉宫, 万法归一]
  history: The Qianlong Emperor completed this temple in 1771, modeling it on the Potala Palace in Lhasa. He received Mongol and Tibetan leaders here.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Wang Family Compound
  zh: 王家大院
  city: [Lingshi, 灵石]
  areas: [[36.8950, 111.8680, 250]]
  shared_names: [王家大院, Wang Family Compound]
  history: A clan of merchants and officials built these hillside courtyards mainly in the 17th to 19th centuries. They are known for carvings in brick, wood and stone.
  etiquette:
    - Don't touch the carvings or the stone tablets.
    - Bring your passport, as tickets are usually issued by name.
