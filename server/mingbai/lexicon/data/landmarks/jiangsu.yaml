# Landmarks: Jiangsu. Model-written.
# beijing.yaml describes the format.

- en: Humble Administrator's Garden
  zh: 拙政园
  city: [Suzhou, 苏州]
  areas: [[31.3262, 120.6245, 140]]
  names: [与谁同坐轩, 卅六鸳鸯馆, 荷风四面, 十八曼陀罗花馆, 雪香云蔚]
  shared_names: [远香堂]
  history: A retired official began Suzhou's largest classical garden in 1509. Ponds fill much of it, and it borrows the view of a distant pagoda.
  etiquette:
    - Book a time slot with your passport.
    - Take turns at the moon gates, and stay off the rockeries.

- en: Lingering Garden
  zh: 留园
  city: [Suzhou, 苏州]
  areas: [[31.3175, 120.5880, 110]]
  names: [冠云峰, 五峰仙馆, 长留天地间, 吴下名园]
  history: The garden was first laid out in 1593. It is admired for its winding corridors and a 6.5 m limestone rock from Lake Tai.
  etiquette:
    - Keep quiet during music performances.
    - Don't sit on the antique furniture.

- en: Lion Grove Garden
  zh: 狮子林
  city: [Suzhou, 苏州]
  areas: [[31.3232, 120.6250, 80]]
  names: [Lion Forest Garden]
  history: Buddhist monks built the garden in 1342, with a maze of rocks said to look like lions. The family of the architect I. M. Pei later owned it.
  etiquette:
    - Follow the marked route through the rock maze and watch your head.
    - Hold on to children near the pond.

- en: Master of the Nets Garden
  zh: 网师园
  city: [Suzhou, 苏州]
  areas: [[31.3000, 120.6297, 70]]
  names: [Master-of-Nets Garden, 网师小筑, 殿春簃]
  history: This small garden began in the 12th century and was remade in the 18th. It is a model of making a little space feel large.
  etiquette:
    - The passages are narrow, so let groups pass.
    - Evening performances have a separate ticket.

- en: Tiger Hill
  zh: 虎丘
  city: [Suzhou, 苏州]
  areas: [[31.3380, 120.5765, 260]]
  names: [虎丘山, 虎丘塔, 虎丘剑池, 云岩寺塔, 虎阜禅寺, 吴中第一山]
  shared_names: [剑池]
  history: King Helü of Wu is said to have been buried here in 496 BC with 3,000 swords. The brick pagoda on top, finished in 961, leans about three degrees.
  etiquette:
    - The pagoda can't be climbed.
    - Don't touch the rock inscriptions.

- en: Hanshan Temple
  zh: 寒山寺
  city: [Suzhou, 苏州]
  areas: [[31.3125, 120.5648, 120]]
  names: [Cold Mountain Temple, 寒拾殿, 古寒山寺, 寒山古寺, 寒山禅寺, 妙利宗风]
  history: The temple was founded in the 6th century. A Tang poem by Zhang Ji about its midnight bell is learned by children in China and Japan.
  etiquette:
    - Ring the bell only with a ticket, three times.
    - Don't take photos inside the halls.

- en: Suzhou Museum
  zh: 苏州博物馆
  city: [Suzhou, 苏州]
  areas: [[31.3250, 120.6233, 70]]
  history: I. M. Pei, whose family came from Suzhou, designed this building, which opened in 2006. It recasts the city's white walls and gardens in modern geometry.
  etiquette:
    - Entry is free, but reserve ahead.
    - Don't use flash or feed the fish.

- en: Zhouzhuang Water Town
  zh: 周庄古镇
  city: [Suzhou, 苏州]
  areas: [[31.1170, 120.8450, 350]]
  names: [周庄, Zhouzhuang]
  shared_names: [双桥, 沈厅]
  history: The town took its name in 1086 and keeps many Ming and Qing houses along its canals. A painting of its Twin Bridges by Chen Yifei made it famous in the 1980s.
  etiquette:
    - Stay seated in the boats; a tip is expected if you ask for a song.
    - Keep quiet in the lanes at night.

- en: Sun Yat-sen Mausoleum
  zh: 中山陵
  city: [Nanjing, 南京]
  areas: [[32.0620, 118.8485, 330]]
  names: [Dr. Sun Yat-sen's Mausoleum, 中国国民党葬总理孙先生于此, 孙中山陵, 中山陵园]
  shared_names: [天下为公, 博爱, 天地正气]
  history: Sun Yat-sen, founder of the Republic of China, was buried here in 1929. A stairway of 392 steps climbs to his blue-roofed hall.
  etiquette:
    - Reserve ahead, even though entry is free.
    - Remove your hat, stay silent and take no photos in the memorial hall.

- en: Ming Xiaoling Mausoleum
  zh: 明孝陵
  city: [Nanjing, 南京]
  areas: [[32.0585, 118.8345, 400]]
  names: [治隆唐宋, Xiaoling Tomb, 此山明太祖之墓]
  history: The founder of the Ming dynasty was buried here in 1398. His tomb set the pattern for imperial burials for the next 500 years.
  etiquette:
    - Don't climb on the stone animals.
    - It is an unopened grave, so keep your voice down on the mound.

- en: Nanjing Confucius Temple (Fuzimiao)
  zh: 南京夫子庙
  city: [Nanjing, 南京]
  areas: [[32.0228, 118.7838, 200]]
  names: [Fuzimiao, 天下文枢, 江南贡院, 古秦淮]
  shared_names: [夫子庙, 秦淮河, Confucius Temple]
  history: The temple was founded in 1034 beside the Qinhuai River. The examination hall next to it was the largest in imperial China.
  etiquette:
    - The streets are free, but the temple and boats need tickets.
    - Follow the one-way routes during the Lantern Festival.

- en: Nanjing Presidential Palace
  zh: 南京总统府
  city: [Nanjing, 南京]
  areas: [[32.0460, 118.7920, 170]]
  names: [总统府]
  shared_names: [Presidential Palace]
  history: The site housed Qing governors and then the Taiping rebel king. Sun Yat-sen was sworn in here in 1912, and it served the Nationalist government until 1949.
  etiquette:
    - Book ahead with your passport.
    - Don't display flags or banners.

- en: Nanjing Massacre Memorial Hall
  zh: 侵华日军南京大屠杀遇难同胞纪念馆
  city: [Nanjing, 南京]
  areas: [[32.0370, 118.7420, 170]]
  names: [南京大屠杀遇难同胞纪念馆, 南京大屠杀纪念馆]
  history: The memorial opened in 1985 on the site of a mass grave. It commemorates the people killed by Japanese troops after the city fell in December 1937.
  etiquette:
    - Dress soberly, stay quiet and don't take selfies.
    - Don't photograph human remains; the exhibits may distress children.

- en: Jiming Temple
  zh: 鸡鸣寺
  city: [Nanjing, 南京]
  areas: [[32.0630, 118.7900, 110]]
  names: [古鸡鸣寺]
  shared_names: [鸡鸣寺]
  history: A temple has stood here since at least 527, and it took this name in 1387. It is now a nunnery, known for the cherry trees on its street.
  etiquette:
    - Use the three incense sticks given at the gate.
    - Don't shake the cherry trees or photograph the nuns.

- en: Zhonghua Gate
  zh: 南京中华门
  city: [Nanjing, 南京]
  areas: [[32.0145, 118.7765, 110]]
  names: [中华门瓮城]
  shared_names: [中华门, Zhonghua Gate]
  history: The south gate of Nanjing's Ming wall was built in the 1360s to 1380s. It has three inner courts to trap attackers and 27 vaults for hiding soldiers.
  etiquette:
    - Don't scratch the bricks, which bear their makers' names.
    - The horse ramps are slippery in rain.

- en: Lingshan Grand Buddha
  zh: 灵山大佛
  city: [Wuxi, 无锡]
  areas: [[31.4290, 120.0940, 500]]
  names: [灵山胜境, 灵山梵宫, Grand Buddha at Ling Shan]
  history: The 88 m bronze Buddha was completed in 1997 above Lake Tai. It stands on the site of a Tang dynasty temple.
  etiquette:
    - Wear the shoe covers in the Brahma Palace.
    - Don't copy the Buddha's pose for photos.

- en: Slender West Lake
  zh: 瘦西湖
  city: [Yangzhou, 扬州]
  areas: [[32.4100, 119.4160, 400]]
  names: [五亭桥, 瘦西湖公园]
  shared_names: [二十四桥]
  history: Salt merchants lined this old moat with gardens in the 1700s to impress visiting emperors. Its Five Pavilion Bridge dates from 1757.
  etiquette:
    - Wear the life jacket on boats.
    - Don't pull on the willows or blossoms for photos.

- en: Canglang Pavilion
  zh: 沧浪亭
  city: [Suzhou, 苏州]
  areas: [[31.2968, 120.6215, 80]]
  names: [Surging Wave Pavilion, Blue Wave Pavilion]
  history: The poet Su Shunqin laid out this garden in the 1040s, making it the oldest in Suzhou. Unusually, it borrows the canal outside its walls as part of the view.
  etiquette:
    - Keep to the paths, and don't climb the rockeries.
    - Let others pass on narrow bridges before you take photos.

- en: Ge Garden
  zh: 个园
  city: [Yangzhou, 扬州]
  areas: [[32.4015, 119.4385, 100]]
  names: [Geyuan Garden]
  history: A salt merchant built the garden in 1818. It is known for its bamboo and for four rockeries, each made of a different stone to suggest a season.
  etiquette:
    - Keep to the paths, and don't climb the rockeries.
    - Let others pass on narrow bridges before you take photos.

- en: Daming Temple
  zh: 扬州大明寺
  city: [Yangzhou, 扬州]
  areas: [[32.4235, 119.4085, 150]]
  names: [栖灵塔, 鉴真纪念堂, 平山堂, 淮东第一观]
  shared_names: [大明寺, Daming Temple]
  history: The temple was founded in the 5th century. Its abbot Jianzhen reached Japan in 753, on his sixth attempt, and taught Buddhist discipline there.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Jinshan Temple
  zh: 镇江金山寺
  city: [Zhenjiang, 镇江]
  areas: [[32.2175, 119.4110, 150]]
  names: [江天禅寺, 慈寿塔]
  shared_names: [金山寺, Jinshan Temple]
  history: This temple, founded in the 4th century, covers a hill that was once an island in the Yangtze. In legend the White Snake flooded it to win back her husband.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Yuejiang Tower
  zh: 阅江楼
  city: [Nanjing, 南京]
  areas: [[32.0965, 118.7415, 150]]
  history: The first Ming emperor wrote an essay in 1374 about a tower on this hill, but never built it. It was finally completed in 2001.
  etiquette:
    - Keep to the marked direction on the stairs.
    - Don't touch the inscriptions or lean over the railings.

- en: Tongli Water Town
  zh: 同里古镇
  city: [Suzhou, 苏州]
  areas: [[31.1610, 120.7170, 330]]
  names: [退思园, Tongli Ancient Town]
  shared_names: [同里, Tongli]
  history: This canal town has about 1,000 years of history and dozens of stone bridges. Its Retreat and Reflection Garden was built in the 1880s by a dismissed official.
  etiquette:
    - People live here, so ask before you photograph inside a home.
    - Take care on the canal banks, which have no railings.
