# Landmarks: Fujian, Guangdong, Guangxi, Hainan, Hong Kong and Macau. Model-written.
# beijing.yaml describes the format.

- en: Gulangyu Island
  zh: 鼓浪屿
  city: [Xiamen, 厦门]
  areas: [[24.4470, 118.0630, 650]]
  names: [Gulangyu, Kulangsu, 日光岩, 菽庄花园, 鼓浪洞天]
  history: The island became an international settlement in 1903, and consuls and overseas Chinese filled it with villas. It has no private cars and is known for its pianos.
  etiquette:
    - Book the ferry ahead with your passport, and check which pier it leaves from.
    - Many villas are homes, so stay outside the gates.

- en: Nanputuo Temple
  zh: 南普陀寺
  city: [Xiamen, 厦门]
  areas: [[24.4430, 118.0925, 150]]
  names: [南普陀, South Putuo Temple, 鹭岛名山, 南普陀禅寺]
  history: The temple dates from the late Tang period and was rebuilt in 1684. It has housed a Buddhist college since 1925.
  etiquette:
    - Don't release animals into the ponds.
    - Bring no meat inside, and take no photos in the halls.

- en: Fujian Tulou
  zh: 福建土楼
  city: [Fujian, 福建]
  areas: [[24.6590, 117.0020, 300], [24.5870, 117.0550, 250]]
  names: [永定土楼, 南靖土楼, 承启楼, 振成楼, 田螺坑土楼群]
  history: Clans built these fortified homes of rammed earth, mostly from the 15th to the 20th centuries. The largest housed hundreds of relatives around one courtyard.
  etiquette:
    - Families still live here; go upstairs only if invited.
    - Don't smoke inside or touch the ancestral altar.

- en: Wuyi Mountains
  zh: 武夷山
  city: [Nanping, 南平]
  areas: [[27.6500, 117.9550, 2200]]
  names: [Mount Wuyi, Wuyi Mountain, Wuyishan]
  shared_names: [天游峰, 九曲溪]
  history: These red cliffs along the Nine Bend River are the home of Da Hong Pao tea. The philosopher Zhu Xi taught here in the 12th century.
  etiquette:
    - Don't pick tea leaves.
    - Stay seated on the bamboo rafts, and ask the price before a tasting.

- en: Quanzhou Kaiyuan Temple
  zh: 泉州开元寺
  city: [Quanzhou, 泉州]
  areas: [[24.9170, 118.5810, 140]]
  names: [桑莲法界]
  shared_names: [开元寺, 大开元寺, Kaiyuan Temple]
  history: The temple was founded in 686, and its twin stone pagodas date from the 13th century. Hindu carvings here recall Quanzhou's days as a great port.
  etiquette:
    - Don't photograph the statues in the main hall.
    - Stay outside the rails around the pagodas.

- en: Three Lanes and Seven Alleys
  zh: 三坊七巷
  city: [Fuzhou, 福州]
  areas: [[26.0850, 119.2920, 260]]
  names: [Sanfang Qixiang]
  history: This quarter keeps a street plan from the Tang dynasty and about 200 Ming and Qing houses. Many reformers and writers lived here.
  etiquette:
    - The lanes are free, but some houses need a ticket.
    - Don't smoke among the wooden buildings.

- en: Canton Tower
  zh: 广州塔
  city: [Guangzhou, 广州]
  areas: [[23.1090, 113.3191, 140]]
  names: [Guangzhou Tower]
  history: The 600 m tower opened in 2010 for the Asian Games. Its twisted shape earned it the nickname "Slim Waist."
  etiquette:
    - Tickets differ by height and ride, so check before paying.
    - Rooftop rides stop in bad weather.

- en: Chen Clan Ancestral Hall
  zh: 陈家祠
  city: [Guangzhou, 广州]
  areas: [[23.1295, 113.2405, 100]]
  names: [陈氏书院, 广东民间工艺博物馆, Chen Clan Academy]
  history: Chen families from across Guangdong completed this hall in 1894 as a shrine and a lodging for exam candidates. Its roofs are crowded with ceramic figures.
  etiquette:
    - Don't touch the carved screens.
    - Ask before photographing craftspeople at work.

- en: Sun Yat-sen Memorial Hall
  zh: 广州中山纪念堂
  city: [Guangzhou, 广州]
  areas: [[23.1353, 113.2595, 140]]
  shared_names: [中山纪念堂, Sun Yat-sen Memorial Hall]
  history: The octagonal hall was completed in 1931 on the site of Sun Yat-sen's presidential office. No column blocks the view in its auditorium.
  etiquette:
    - The auditorium closes to visitors during events.
    - Don't climb on the statue's base.

- en: Shamian Island
  zh: 沙面岛
  city: [Guangzhou, 广州]
  areas: [[23.1095, 113.2375, 150], [23.1095, 113.2410, 150]]
  names: [沙面, Shamian, 沙面建筑群]
  history: This sandbank was a British and French concession from 1861. About 150 European-style buildings stand under its banyan trees.
  etiquette:
    - Don't enter offices or photograph consulate guards.
    - Keep quiet in the churches during services.

- en: Temple of the Six Banyan Trees
  zh: 六榕寺
  city: [Guangzhou, 广州]
  areas: [[23.1308, 113.2550, 80]]
  names: [六榕, Liurong Temple]
  shared_names: [花塔]
  history: The temple was founded in 537. Its name comes from two characters that the poet Su Dongpo wrote here in 1100.
  etiquette:
    - Walk clockwise around the Flower Pagoda.
    - Keep quiet during chanting.

- en: Zhenhai Tower
  zh: 广州镇海楼
  city: [Guangzhou, 广州]
  areas: [[23.1408, 113.2600, 90]]
  shared_names: [镇海楼, Zhenhai Tower]
  history: The red five-story tower was built in 1380 on the north wall of Guangzhou. It now houses the city's history museum.
  etiquette:
    - Don't use flash in the galleries.
    - Don't climb on the cannons outside.

- en: Kaiping Diaolou
  zh: 开平碉楼
  city: [Jiangmen, 江门]
  areas: [[22.3730, 112.5790, 300]]
  names: [自力村碉楼群, 开平碉楼与村落, Kaiping Diaolou and Villages]
  history: Emigrants returning from abroad built these fortified towers, mostly in the 1920s and 1930s. About 1,800 survive, mixing Chinese and Western styles.
  etiquette:
    - Enter only towers marked open.
    - Keep to the paths between the rice fields.

- en: Elephant Trunk Hill
  zh: 象鼻山
  city: [Guilin, 桂林]
  areas: [[25.2705, 110.2915, 180]]
  names: [象山水月]
  shared_names: [象山, 象山景区]
  history: The hill looks like an elephant drinking from the Li River and is the emblem of Guilin. Poems have been carved in its arch since the Song dynasty.
  etiquette:
    - Don't touch the inscriptions.
    - Ask the price before posing with cormorants.

- en: Li River
  zh: 漓江
  city: [Guilin, 桂林]
  areas: [[24.9250, 110.5180, 700]]
  names: [Lijiang River, 黄布倒影, 九马画山]
  history: The river winds between limestone peaks for about 80 km from Guilin to Yangshuo. The view near Xingping is on the 20-yuan note.
  etiquette:
    - Use licensed boats and wear the life jacket.
    - Fishermen who pose with cormorants expect to be paid.

- en: Longji Rice Terraces
  zh: 龙脊梯田
  city: [Guilin, 桂林]
  areas: [[25.7600, 110.1200, 1000], [25.8100, 110.1500, 1300]]
  names: [Longsheng Rice Terraces, 金坑梯田]
  history: Zhuang and Yao farmers have built these terraces since the Yuan dynasty. They are flooded in late spring and turn gold in early autumn.
  etiquette:
    - Don't walk on the field walls.
    - Ask before photographing villagers.

- en: Nanshan Guanyin
  zh: 南山海上观音
  city: [Sanya, 三亚]
  areas: [[18.2925, 109.2085, 500]]
  names: [南山文化旅游区, Guanyin of Nanshan]
  shared_names: [南山寺]
  history: The 108 m statue of Guanyin, bodhisattva of compassion, was completed in 2005 on an artificial island. Its three faces look to the land and the sea.
  etiquette:
    - Cover up; beachwear is not suitable.
    - Don't point at the statue.

- en: Tianya Haijiao
  zh: 天涯海角
  city: [Sanya, 三亚]
  areas: [[18.2950, 109.3450, 500]]
  names: [南天一柱, 海判南天]
  shared_names: [天涯]
  history: The name means "the edge of the sky and the corner of the sea," as Hainan was a place of exile. The best-known boulder was inscribed in the Qing dynasty.
  etiquette:
    - Take turns for photos and don't climb the boulders.
    - Swim only in marked areas.

- en: Tian Tan Buddha
  zh: 天坛大佛
  city: [Hong Kong, 香港]
  areas: [[22.2540, 113.9050, 160], [22.2555, 113.9080, 120]]
  names: [Po Lin Monastery]
  shared_names: [宝莲禅寺]
  history: The 34 m bronze Buddha was completed in 1993 beside Po Lin Monastery. A flight of 268 steps leads to it.
  etiquette:
    - Bring no meat or alcohol into the monastery grounds.
    - Don't feed the wild cattle.

- en: Victoria Peak
  zh: 太平山顶
  city: [Hong Kong, 香港]
  areas: [[22.2712, 114.1500, 200]]
  names: [Peak Tower]
  shared_names: [太平山, 凌霄阁, The Peak]
  history: At 552 m, this is the highest hill on Hong Kong Island. The Peak Tram has climbed it since 1888.
  etiquette:
    - Wait in line for the tram, and stay seated on the way.
    - Don't feed the wild boars.

- en: Victoria Harbour
  zh: 维多利亚港
  city: [Hong Kong, 香港]
  areas: [[22.2895, 114.1700, 550]]
  names: [Victoria Harbor]
  shared_names: [星光大道, Avenue of Stars]
  history: This deep, sheltered harbor made Hong Kong a trading port after Britain took the island in 1841. Star Ferry boats have crossed it since the late 1800s.
  etiquette:
    - Stay seated on the ferry until the gangway is down.
    - Don't feed the birds or litter; fines are high.

- en: Wong Tai Sin Temple
  zh: 黄大仙祠
  city: [Hong Kong, 香港]
  areas: [[22.3427, 114.1936, 110]]
  names: [啬色园, 啬色园黄大仙祠, 赤松黄仙祠, Sik Sik Yuen Wong Tai Sin Temple]
  history: Founded on this site in 1921, the temple honors a Taoist healer along with Buddhist and Confucian figures. People shake bamboo sticks here to learn their fortune.
  etiquette:
    - Don't walk in front of people who are kneeling.
    - Agree on the fee before having a fortune read.

- en: Ruins of St. Paul's
  zh: 大三巴牌坊
  city: [Macau, 澳门]
  areas: [[22.1975, 113.5409, 80]]
  names: [大三巴, Ruínas de São Paulo, Ruins of Saint Paul's]
  shared_names: [Mater Dei]
  history: Jesuits built this church from 1602, with carvings by Japanese and Chinese craftsmen. A fire in 1835 left only the stone facade.
  etiquette:
    - Keep quiet in the crypt, which holds martyrs' remains.
    - Don't climb on the facade.

- en: A-Ma Temple
  zh: 妈阁庙
  city: [Macau, 澳门]
  areas: [[22.1862, 113.5313, 80]]
  names: [妈祖阁, Templo de A-Má]
  history: The temple to the sea goddess Mazu is traditionally dated to 1488. The name Macau probably comes from it.
  etiquette:
    - Watch for ash falling from the incense coils.
    - Don't photograph people praying.

- en: Foshan Ancestral Temple
  zh: 佛山祖庙
  city: [Foshan, 佛山]
  areas: [[23.0315, 113.1075, 110]]
  shared_names: [祖庙, 灵应祠, 万福台]
  history: The temple to the Taoist god Beidi was founded in the 11th century and rebuilt in 1372. It is known for its ceramic roof figures and its lion dances.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: Guangxiao Temple
  zh: 广州光孝寺
  city: [Guangzhou, 广州]
  areas: [[23.1320, 113.2510, 110]]
  names: [诃林]
  shared_names: [光孝寺, Guangxiao Temple]
  history: This is among the oldest Buddhist sites in southern China. Huineng, the sixth patriarch of Chan (Zen), was ordained here in 676.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.
