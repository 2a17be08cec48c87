# Landmarks: Guizhou, Yunnan and Tibet. Model-written.
# beijing.yaml describes the format.

- en: Jiaxiu Tower
  zh: 甲秀楼
  city: [Guiyang, 贵阳]
  areas: [[26.5740, 106.7160, 100]]
  names: [Jiaxiu Pavilion]
  shared_names: [城南胜迹]
  history: The tower was first built in 1598 on a rock in the Nanming River, to bring local scholars success in the examinations. It is the emblem of Guiyang.
  etiquette:
    - Keep moving on the narrow bridge.
    - Don't sit on the stone rails.

- en: Huangguoshu Waterfall
  zh: 黄果树瀑布
  city: [Anshun, 安顺]
  areas: [[25.9920, 105.6665, 600]]
  names: [黄果树, 黄果树大瀑布, Huangguoshu Falls]
  history: The fall is about 78 m high and 101 m wide, and a cave runs behind it. The traveler Xu Xiake described it in 1638.
  etiquette:
    - Wear a raincoat; umbrellas block the narrow path.
    - The cave route is one-way and slippery.

- en: Mount Fanjing
  zh: 梵净山
  city: [Tongren, 铜仁]
  areas: [[27.9100, 108.6950, 1500]]
  names: [Fanjingshan, 红云金顶]
  history: This sacred Buddhist mountain has twin temples on top of a rock spire. Its forest is the only home of the Guizhou snub-nosed monkey.
  etiquette:
    - Daily numbers are limited, so book ahead.
    - Keep both hands free for the chains on the spire.

- en: Xijiang Miao Village
  zh: 西江千户苗寨
  city: [Qiandongnan, 黔东南]
  areas: [[26.4950, 108.1720, 600]]
  names: [千户苗寨]
  history: More than a thousand wooden stilt houses make this the largest Miao village in China. It is known for silverwork and embroidery.
  etiquette:
    - If you don't want the welcome rice wine, decline without touching the horn.
    - Ask before photographing residents.

- en: Old Town of Lijiang
  zh: 丽江古城
  city: [Lijiang, 丽江]
  areas: [[26.8730, 100.2350, 550]]
  names: [Lijiang Old Town, Lijiang Ancient Town, 大研古城, 大研古镇]
  shared_names: [木府, 四方街]
  history: This Naxi town grew from the 13th century as a market on the Tea Horse Road. Streams run along its lanes, and it never had a wall.
  etiquette:
    - Keep the streams clean; residents use them.
    - Ask before photographing Naxi elders.

- en: Jade Dragon Snow Mountain
  zh: 玉龙雪山
  city: [Lijiang, 丽江]
  areas: [[27.1050, 100.2150, 4500]]
  names: [Yulong Snow Mountain]
  shared_names: [蓝月谷]
  history: The 5,596 m massif is sacred to the Naxi people, who see it as their guardian god. A cable car climbs to 4,506 m beside its glacier.
  etiquette:
    - Move slowly, and go down if you feel ill from the altitude.
    - Stay on the boardwalk and carry out your oxygen cans.

- en: Dali Ancient City
  zh: 大理古城
  city: [Dali, 大理]
  areas: [[25.6950, 100.1620, 650]]
  names: [Dali Old Town, Dali Ancient Town, 洱海门]
  shared_names: [文献名邦, 五华楼]
  history: The walled town was built in 1382, in the heart of the former Nanzhao and Dali kingdoms. It is the center of Bai culture.
  etiquette:
    - Ask before entering a family courtyard.
    - Accept tea with both hands.

- en: Three Pagodas of Dali
  zh: 崇圣寺三塔
  city: [Dali, 大理]
  areas: [[25.7085, 100.1460, 380]]
  names: [大理三塔, Three Pagodas, 永镇山川]
  shared_names: [崇圣寺]
  history: The 69 m central pagoda was built in the 9th century under the Nanzhao kingdom. The two smaller ones were added later, and all have survived major earthquakes.
  etiquette:
    - Walk clockwise around the pagodas.
    - Don't take photos inside the temple halls.

- en: Stone Forest
  zh: 石林
  city: [Kunming, 昆明]
  areas: [[24.8170, 103.3240, 900]]
  names: [云南石林, Shilin Stone Forest]
  history: These limestone pillars formed from a seabed about 270 million years old. The Sani people tell of Ashima, a girl who turned into one of them.
  etiquette:
    - Keep to the marked paths, as it is easy to get lost.
    - Don't climb the sharp rocks.

- en: Tiger Leaping Gorge
  zh: 虎跳峡
  city: [Diqing, 迪庆]
  areas: [[27.1800, 100.0950, 1200], [27.2450, 100.1550, 2000]]
  history: The upper Yangtze squeezes between two snow mountains in one of the world's deepest gorges. Legend says that a tiger escaped a hunter by leaping across it.
  etiquette:
    - Don't hike after heavy rain, when rocks fall.
    - Stand on the uphill side when mules pass.

- en: Songzanlin Monastery
  zh: 松赞林寺
  city: [Shangri-La, 香格里拉]
  areas: [[27.8630, 99.7040, 350]]
  names: [噶丹松赞林寺, Ganden Sumtseling Monastery]
  history: Founded in 1679 under the Fifth Dalai Lama, it is Yunnan's largest Tibetan Buddhist monastery. It was rebuilt from the 1980s.
  etiquette:
    - Remove your hat, walk clockwise and take no photos in the halls.
    - Climb slowly; it stands at about 3,300 m.

- en: Potala Palace
  zh: 布达拉宫
  city: [Lhasa, 拉萨]
  areas: [[29.6570, 91.1170, 300]]
  names: [布达拉宫广场]
  history: The Fifth Dalai Lama began the palace in 1645 on the site of a 7th-century fortress. It was the winter home of the Dalai Lamas until 1959.
  etiquette:
    - Remove hats and sunglasses, and take no photos inside.
    - Arrive early for your timed ticket with your guide, and climb slowly.

- en: Jokhang Temple
  zh: 大昭寺
  city: [Lhasa, 拉萨]
  areas: [[29.6530, 91.1318, 150]]
  names: [Jokhang]
  shared_names: [八廓街]
  history: King Songtsen Gampo founded Tibet's holiest temple in the 7th century. It houses a statue of the Buddha said to have come with his Tang bride, Princess Wencheng.
  etiquette:
    - Walk clockwise, inside and on the Barkhor circuit.
    - Never step over pilgrims who are prostrating, and ask before taking photos.

- en: Tashilhunpo Monastery
  zh: 扎什伦布寺
  city: [Shigatse, 日喀则]
  areas: [[29.2685, 88.8700, 330]]
  names: [Tashi Lhunpo Monastery]
  history: Founded in 1447, it is the traditional seat of the Panchen Lamas. One chapel holds a gilded Maitreya 26 m tall.
  etiquette:
    - Walk clockwise and remove your hat.
    - Ask before taking photos; some chapels charge or forbid it.

- en: Daguan Tower
  zh: 昆明大观楼
  city: [Kunming, 昆明]
  areas: [[25.0245, 102.6715, 200]]
  shared_names: [大观楼, 拔浪千层]
  history: The tower was first built in the 1690s on the shore of Lake Dian. It is famous for a couplet of 180 characters by the poor scholar Sun Ranweng.
  etiquette:
    - Keep to the marked direction on the stairs.
    - Don't touch the inscriptions or lean over the railings.
