# Landmarks: Shanghai. Model-written.
# beijing.yaml describes the format.

- en: The Bund
  zh: 外滩
  city: [Shanghai, 上海]
  areas: [[31.2360, 121.4878, 140], [31.2376, 121.4866, 140], [31.2393, 121.4860, 140], [31.2410, 121.4859, 140], [31.2427, 121.4861, 140]]
  names: [外滩万国建筑博览群]
  shared_names: [外滩]
  history: This riverfront was the financial center of Shanghai's International Settlement. Most of its banks, hotels and trading houses were built between 1900 and 1937.
  etiquette:
    - Follow the one-way routes that police set on busy evenings.
    - Decline strangers' invitations to a tea house or bar, a common scam.

- en: Oriental Pearl Tower
  zh: 东方明珠
  city: [Shanghai, 上海]
  areas: [[31.2419, 121.4953, 130]]
  names: [东方明珠广播电视塔, 东方明珠塔, 东方明珠电视塔, Oriental Pearl TV Tower, Oriental Pearl Radio & TV Tower]
  history: The 468 m television tower was completed in 1994 and was China's tallest structure until 2007. It became the symbol of the new Pudong district.
  etiquette:
    - Lighters and knives are taken at security.
    - Check which spheres your ticket includes.

- en: Shanghai Tower
  zh: 上海中心大厦
  city: [Shanghai, 上海]
  areas: [[31.2355, 121.5010, 80]]
  names: [上海之巅, 上海中心]
  history: At 632 m, this is China's tallest building, completed in 2015. Its glass skin twists about 120 degrees to reduce wind loads.
  etiquette:
    - Use the observation deck entrance, not the office lobby.
    - Check the visibility before buying a ticket.

- en: Jin Mao Tower
  zh: 金茂大厦
  city: [Shanghai, 上海]
  areas: [[31.2372, 121.5014, 70]]
  history: The 88-story tower was completed in 1999. Its tiers recall a pagoda, and its proportions are built on the lucky number eight.
  etiquette:
    - The hotel floors are for guests; use the observation deck entrance.
    - Expect a bag check.

- en: Shanghai World Financial Center
  zh: 上海环球金融中心
  city: [Shanghai, 上海]
  areas: [[31.2366, 121.5030, 70]]
  shared_names: [环球金融中心]
  history: The 492 m tower opened in 2008. The opening at its top eases wind pressure and earned it the nickname "the bottle opener."
  etiquette:
    - Check that the observatory is open before you go.
    - The office lobbies are for tenants only.

- en: Yu Garden
  zh: 豫园
  city: [Shanghai, 上海]
  areas: [[31.2288, 121.4877, 140]]
  names: [Yuyuan Garden, Yuyuan, 海上名园, 豫园商城, 点春堂]
  shared_names: [三穗堂, 玉玲珑, 九曲桥]
  history: The Ming official Pan Yunduan began this garden in 1559 for his parents' old age. It is known for its rockery and its walls topped with dragons.
  etiquette:
    - The bazaar is free, but the garden needs a ticket.
    - Keep moving on the zigzag bridge, and don't climb the rocks.

- en: Shanghai City God Temple
  zh: 上海城隍庙
  city: [Shanghai, 上海]
  areas: [[31.2276, 121.4882, 60]]
  names: [City God Temple of Shanghai]
  shared_names: [城隍庙, 保障海隅, City God Temple]
  history: This Taoist temple to Shanghai's guardian gods dates from the early 1400s. The bazaar around it grew out of its temple fairs.
  etiquette:
    - Finish your snacks before going in.
    - Step over thresholds and don't photograph the altars.

- en: Jing'an Temple
  zh: 静安寺
  city: [Shanghai, 上海]
  areas: [[31.2252, 121.4407, 90]]
  names: [静安古寺]
  history: Tradition dates the temple to AD 247, and it moved to this site in 1216. Its gilded halls were rebuilt in recent decades.
  etiquette:
    - Light incense only in the courtyard.
    - Step over thresholds and don't photograph people praying.

- en: Jade Buddha Temple
  zh: 玉佛禅寺
  city: [Shanghai, 上海]
  areas: [[31.2435, 121.4402, 90]]
  shared_names: [玉佛寺]
  history: The temple was founded in 1882 for two white jade Buddhas brought from Burma. It moved to this site in the 1920s.
  etiquette:
    - Don't photograph the seated Jade Buddha.
    - Don't bring meat or alcohol inside.

- en: Longhua Temple
  zh: 龙华寺
  city: [Shanghai, 上海]
  areas: [[31.1755, 121.4472, 120]]
  names: [龙华古寺, 龙华塔]
  shared_names: [龙华寺]
  history: By tradition Shanghai's oldest temple, it is said to date from AD 242. The core of its seven-story pagoda was built in 977.
  etiquette:
    - Hold incense above your head in crowds.
    - The pagoda can't be climbed.

- en: Shanghai Museum
  zh: 上海博物馆
  city: [Shanghai, 上海]
  areas: [[31.2303, 121.4706, 90]]
  names: [上海博物馆东馆]
  history: Founded in 1952, the museum is known for ancient bronzes, ceramics and calligraphy. Its People's Square building of 1996 is shaped like a bronze cauldron.
  etiquette:
    - There are two sites, People's Square and Pudong; check which one you need.
    - Bring your passport and turn off your flash.

- en: China Art Museum (China Pavilion)
  zh: 中华艺术宫
  city: [Shanghai, 上海]
  areas: [[31.1864, 121.4900, 130]]
  names: [China Art Museum]
  history: The red building was China's pavilion at Expo 2010, and its shape comes from traditional roof brackets. It reopened as an art museum in 2012.
  etiquette:
    - Special exhibitions need their own ticket.
    - Don't use flash or tripods.

- en: Nanjing Road Pedestrian Street
  zh: 南京路步行街
  city: [Shanghai, 上海]
  areas: [[31.2372, 121.4730, 90], [31.2382, 121.4765, 90], [31.2393, 121.4795, 90]]
  history: Laid out in the mid-1800s, Nanjing Road became the home of China's first great department stores. This stretch was closed to traffic in 1999.
  etiquette:
    - Decline strangers' invitations to tea, bars or massages.
    - Watch for traffic at the cross streets.

- en: Zhujiajiao Water Town
  zh: 朱家角古镇
  city: [Shanghai, 上海]
  areas: [[31.1120, 121.0500, 330]]
  names: [朱家角, Zhujiajiao, Zhujiajiao Ancient Town]
  shared_names: [放生桥]
  history: This canal town grew rich on rice and cloth under the Ming and Qing. Its five-arch Fangsheng Bridge was first built in 1571.
  etiquette:
    - Buy boat rides at the official docks.
    - Many houses are homes, so don't photograph through their doors.

- en: Site of the First Party Congress
  zh: 中共一大会址
  city: [Shanghai, 上海]
  areas: [[31.2222, 121.4707, 70]]
  names: [中国共产党第一次全国代表大会会址, 中国共产党第一次全国代表大会纪念馆, 中共一大纪念馆]
  history: Thirteen delegates, including Mao Zedong, met in this lane house in July 1921 to found the Chinese Communist Party. It became a museum in 1952.
  etiquette:
    - Bring your passport, as entry is usually by reservation.
    - Keep your voice down in the exhibition.
