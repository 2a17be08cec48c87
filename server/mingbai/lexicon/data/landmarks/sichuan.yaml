# Landmarks: Sichuan and Chongqing. Model-written.
# beijing.yaml describes the format.

- en: Chengdu Panda Base
  zh: 成都大熊猫繁育研究基地
  city: [Chengdu, 成都]
  areas: [[30.7385, 104.1420, 550]]
  names: [大熊猫繁育研究基地, Chengdu Research Base of Giant Panda Breeding]
  shared_names: [熊猫基地]
  history: The base began in 1987 with six rescued pandas. It now cares for more than 200 and is a leading breeding center.
  etiquette:
    - Keep quiet, and never use flash or tap the glass.
    - Feeding the animals or throwing anything can earn a lifetime ban.

- en: Wuhou Shrine
  zh: 武侯祠
  city: [Chengdu, 成都]
  areas: [[30.6480, 104.0470, 140]]
  names: [汉昭烈庙, 成都武侯祠博物馆, Wuhou Temple, 明良千古, 武侯祠博物馆, 汉昭烈之陵]
  shared_names: [名垂宇宙]
  history: The shrine honors Zhuge Liang, strategist of the Three Kingdoms period. It adjoins the tomb of his ruler, Liu Bei, who died in 223.
  etiquette:
    - Don't touch the statues or steles.
    - Keep your voice down at the tomb.

- en: Jinli Ancient Street
  zh: 锦里古街
  city: [Chengdu, 成都]
  areas: [[30.6478, 104.0492, 80]]
  names: [锦里, Jinli]
  part_of: Wuhou Shrine
  history: Jinli takes its name from Chengdu's ancient brocade trade. The street was rebuilt in Qing style and opened in 2004.
  etiquette:
    - Agree on the price before an ear cleaning or a photo.
    - Hold skewers point down in the crowds.

- en: Kuanzhai Alley
  zh: 宽窄巷子
  city: [Chengdu, 成都]
  areas: [[30.6665, 104.0510, 170]]
  names: [宽巷子, 窄巷子, Wide and Narrow Alleys]
  history: These lanes are what remains of a Manchu garrison quarter built in 1718. They reopened with teahouses and shops in 2008.
  etiquette:
    - Teahouse seats are for paying guests.
    - A few courtyards are still private homes.

- en: Du Fu Thatched Cottage
  zh: 杜甫草堂
  city: [Chengdu, 成都]
  areas: [[30.6625, 104.0262, 190]]
  names: [少陵草堂, 杜甫草堂博物馆, Du Fu Thatched Cottage Museum, 诗史堂, 工部祠]
  shared_names: [草堂]
  history: The Tang poet Du Fu settled here in 759 as a war refugee and wrote about 240 poems. The cottage is a modern reconstruction.
  etiquette:
    - Don't smoke near the thatch.
    - Don't carve on the bamboo.

- en: Qingyang Palace
  zh: 青羊宫
  city: [Chengdu, 成都]
  areas: [[30.6630, 104.0395, 140]]
  names: [Qingyang Temple, Green Ram Temple]
  history: Chengdu's leading Taoist temple dates from at least the Tang dynasty, and its halls are from the Qing. Visitors stroke its bronze goats for luck.
  etiquette:
    - Don't photograph the altars.
    - Step over thresholds, and ask before photographing priests.

- en: Wenshu Monastery
  zh: 成都文殊院
  city: [Chengdu, 成都]
  areas: [[30.6780, 104.0700, 150]]
  shared_names: [文殊院]
  history: Chengdu's best-preserved Buddhist monastery was rebuilt in 1697. It is named for Manjushri, bodhisattva of wisdom.
  etiquette:
    - Bring no meat or alcohol inside.
    - Walk clockwise around the pagoda.

- en: Dujiangyan Irrigation System
  zh: 都江堰
  city: [Chengdu, 成都]
  areas: [[31.0020, 103.6070, 550]]
  names: [Dujiangyan, 宝瓶口, 飞沙堰, 安澜索桥, 都江堰水利工程, 深淘滩低作堰]
  shared_names: [鱼嘴, 二王庙]
  history: The governor Li Bing built these works around 256 BC to divide the Min River without a dam. They still water the Chengdu plain.
  etiquette:
    - Don't rock the suspension bridge.
    - Stay behind the rails; the current is very fast.

- en: Mount Qingcheng
  zh: 青城山
  city: [Chengdu, 成都]
  areas: [[30.9030, 103.5620, 1100]]
  names: [Qingcheng Mountain, 青城天下幽, 西蜀第一山]
  shared_names: [天师洞]
  history: Zhang Daoling is said to have preached here in AD 143, making it a birthplace of religious Taoism. Temples are hidden along its forest paths.
  etiquette:
    - The front and back mountains have separate entrances and tickets.
    - Ask before photographing priests.

- en: Leshan Giant Buddha
  zh: 乐山大佛
  city: [Leshan, 乐山]
  areas: [[29.5469, 103.7693, 350]]
  names: [嘉州凌云寺大弥勒石像]
  shared_names: [凌云寺]
  history: The 71 m seated Buddha was carved from the cliff between 713 and 803. The monk Haitong hoped that it would calm the rivers below.
  etiquette:
    - The cliff stairway is narrow and one-way, so keep moving.
    - Avoid poses that pretend to touch the Buddha's head.

- en: Mount Emei
  zh: 峨眉山
  city: [Leshan, 乐山]
  areas: [[29.5250, 103.3360, 1300], [29.5650, 103.3900, 2800]]
  names: [Emeishan, Emei Mountain, 峨眉金顶, 震旦第一山, 峨眉天下秀]
  shared_names: [金顶, 报国寺, 万年寺, 天下名山]
  history: This 3,099 m sacred Buddhist mountain is devoted to the bodhisattva Samantabhadra. A golden statue of him stands on the summit.
  etiquette:
    - Don't feed or stare at the monkeys, and hide food and plastic bags.
    - Walk clockwise around the summit statue.

- en: Jiuzhaigou Valley
  zh: 九寨沟
  city: [Aba, 阿坝]
  areas: [[33.1650, 103.9050, 4500], [33.2350, 103.9100, 3500]]
  names: [Jiuzhaigou, Jiuzhai Valley, Jiuzhaigou National Park, 诺日朗瀑布, 五花海]
  history: The valley is named for its nine Tibetan villages. Mineral deposits dam its clear blue lakes, which became a World Heritage Site in 1992.
  etiquette:
    - Stay on the boardwalks and don't touch the water.
    - Walk slowly; the upper lakes are at about 3,000 m.

- en: Sanxingdui Museum
  zh: 三星堆博物馆
  city: [Guanghan, 广汉]
  areas: [[31.0040, 104.2180, 350]]
  names: [三星堆, Sanxingdui]
  history: Pits found in 1986 revealed a Bronze Age culture of about 3,000 years ago that left no known writing. It made huge masks and a bronze tree nearly 4 m tall.
  etiquette:
    - Book ahead with your passport.
    - Don't use flash or lean on the cases.

- en: Hongya Cave
  zh: 洪崖洞
  city: [Chongqing, 重庆]
  areas: [[29.5650, 106.5753, 120]]
  names: [Hongyadong, 洪崖洞民俗风貌区]
  history: This 11-story complex opened in 2006 on a cliff by an old city gate. It imitates the stilt houses that once lined Chongqing's rivers.
  etiquette:
    - Both the 1st and 11th floors open onto streets; say which one to your driver.
    - Don't step into the road for photos.

- en: Jiefangbei (Liberation Monument)
  zh: 解放碑
  city: [Chongqing, 重庆]
  areas: [[29.5603, 106.5733, 90]]
  names: [人民解放纪念碑, Jiefangbei, 抗战胜利纪功碑]
  history: The monument was completed in 1947 to mark victory over Japan and renamed in 1950. It was once among the tallest structures in the city center.
  etiquette:
    - Don't climb on its base.
    - Follow police directions on holiday evenings.

- en: Ciqikou Ancient Town
  zh: 磁器口古镇
  city: [Chongqing, 重庆]
  areas: [[29.5830, 106.4470, 230]]
  shared_names: [磁器口, Ciqikou]
  history: This river port is about 1,000 years old and is named for the porcelain shipped from it. Its stepped lanes keep the feel of old Chongqing.
  etiquette:
    - Snacks are often priced per 500 g, so ask first.
    - People live in the side lanes, so keep your voice down.

- en: Dazu Rock Carvings
  zh: 大足石刻
  city: [Chongqing, 重庆]
  areas: [[29.7540, 105.7950, 450]]
  names: [宝顶山石刻]
  shared_names: [宝顶山]
  history: Some 50,000 figures were carved here, mainly from the 9th to the 13th centuries. They mix Buddhist, Taoist and Confucian teaching with scenes of daily life.
  etiquette:
    - Don't touch the carvings.
    - Don't use flash, which harms the paint and gilding.

- en: Huanglong Valley
  zh: 黄龙风景名胜区
  city: [Aba, 阿坝]
  areas: [[32.7400, 103.8280, 1500]]
  names: [黄龙五彩池, 黄龙古寺]
  shared_names: [黄龙, Huanglong]
  history: Calcite has built thousands of colored pools along this valley, which climbs above 3,500 m. It became a World Heritage Site in 1992.
  etiquette:
    - Stay on the boardwalk, and don't touch the water.
    - Walk slowly, as the altitude can make you ill.

- en: Chongqing People's Auditorium
  zh: 重庆市人民大礼堂
  city: [Chongqing, 重庆]
  areas: [[29.5645, 106.5500, 120]]
  names: [重庆人民大礼堂]
  shared_names: [人民大礼堂]
  history: The hall was completed in 1954, when Chongqing governed China's southwest. Its dome copies the Temple of Heaven, above a steel frame.
  etiquette:
    - Check for events, as the hall closes during meetings.
    - Leave room for the dancers in the square.
