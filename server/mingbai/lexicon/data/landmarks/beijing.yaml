# Landmarks: Beijing. Model-written.
# en, zh: the card's title. city: [English, Chinese].
# areas: [latitude, longitude, radius in meters] in WGS 84, not GCJ-02; circles inside the site.
# names: other names and plaque texts that identify the site, in simplified characters and in
#   reading order. en and zh identify it too, unless shared_names repeats them.
# shared_names: names that also exist elsewhere; they count only with the city or a nearby position.
# part_of: the en of an enclosing site, which this site wins over if a photo names both.

- en: Forbidden City
  zh: 故宫
  city: [Beijing, 北京]
  areas: [[39.9145, 116.3909, 350], [39.9185, 116.3907, 350]]
  names: [故宫博物院, 紫禁城, Palace Museum, 神武门, 太和门, 中和殿, 保和殿, 乾清门, 乾清宫, 交泰殿, 坤宁宫, 养心殿, 慈宁宫, 皇极殿, 建极绥猷, Hall of Supreme Harmony, Palace of Heavenly Purity, Gate of Divine Prowess, 太和殿, 协和门, 熙和门, 景运门, 隆宗门, 顺贞门, 宁寿宫, 储秀宫, 翊坤宫, 延禧宫, 钟粹宫, 景仁宫, 承乾宫, 寿康宫, 文华殿, 武英殿, 奉先殿, 钦安殿, 中正仁和, 皇建有极, 午门, 故宫博物馆, 允执厥中, 日精门, 月华门, 体仁阁, 弘义阁, 畅音阁, 贞度门, 昭德门, 锡庆门, 坤宁门, 养心门, 慈宁门, 宁寿门, 皇极门, 漱芳斋]
  shared_names: [御花园, 东华门, 西华门, 正大光明, Meridian Gate]
  history: Built from 1406 to 1420 for the Yongle Emperor, this walled palace was home to 24 Ming and Qing emperors. The last, Puyi, left in 1924, and it opened as the Palace Museum the next year.
  etiquette:
    - Book ahead with your passport and bring the original.
    - Enter at the south gate; the route runs one way to the north or east exit.
    - Step over the raised thresholds, and leave lighters and tripods behind.

- en: Tiananmen Gate
  zh: 天安门
  city: [Beijing, 北京]
  areas: [[39.9073, 116.3912, 110]]
  names: [天安门城楼, 世界人民大团结万岁, Tiananmen, Gate of Heavenly Peace, Tiananmen Rostrum, 中华人民共和国万岁世界人民大团结万岁]
  shared_names: [中华人民共和国万岁]
  history: The Gate of Heavenly Peace was first built in 1420 as the entrance to the Imperial City and rebuilt in 1651. Mao Zedong proclaimed the People's Republic from its rostrum on October 1, 1949.
  etiquette:
    - Carry your passport for the security checks.
    - Don't display banners or flags, or photograph the guards up close.

- en: Tiananmen Square
  zh: 天安门广场
  city: [Beijing, 北京]
  areas: [[39.9040, 116.3915, 200]]
  names: [人民英雄纪念碑, Monument to the People's Heroes]
  shared_names: [人民英雄永垂不朽]
  part_of: Tiananmen Gate
  history: The square was enlarged in the 1950s into one of the largest in the world. The Monument to the People's Heroes, completed in 1958, stands at its center, and the flag is raised every day at sunrise.
  etiquette:
    - Reserve ahead and allow plenty of time for passport and bag checks.
    - Stand quietly during the flag ceremony, and don't display banners.

- en: Chairman Mao Memorial Hall
  zh: 毛主席纪念堂
  city: [Beijing, 北京]
  areas: [[39.9010, 116.3916, 110]]
  names: [Mausoleum of Mao Zedong]
  history: The hall was completed in 1977, a year after Mao Zedong's death, and holds his embalmed body. It stands on the city's central axis, where an imperial gate once stood.
  etiquette:
    - Leave bags and cameras at the storage office first.
    - Remove your hat, stay silent and keep moving; flip-flops and tank tops are refused.

- en: Great Hall of the People
  zh: 人民大会堂
  city: [Beijing, 北京]
  areas: [[39.9033, 116.3875, 120]]
  history: It was built in ten months for the tenth anniversary of the People's Republic in 1959. The National People's Congress meets in its 10,000-seat auditorium.
  etiquette:
    - It closes to visitors during official meetings, so check first.
    - Bring your passport and check your bag.

- en: National Museum of China
  zh: 中国国家博物馆
  city: [Beijing, 北京]
  areas: [[39.9037, 116.3953, 130]]
  shared_names: [国家博物馆]
  history: Formed in 2003 from two older museums, it traces Chinese history from prehistoric times. Its best-known piece is the Houmuwu ding, a Shang dynasty bronze vessel weighing over 800 kg.
  etiquette:
    - Entry is free, but reserve days ahead with your passport.
    - Turn off your flash, and leave selfie sticks in your bag.

- en: Zhengyangmen (Qianmen Gate)
  zh: 正阳门
  city: [Beijing, 北京]
  areas: [[39.8992, 116.3916, 80], [39.8979, 116.3917, 80]]
  names: [正阳门箭楼, Zhengyangmen, Zhengyang Gate, 正阳门城楼, 前门箭楼]
  shared_names: [正阳门, 前门, Qianmen]
  history: Built in 1419, this was the main south gate of Beijing's inner city. The gatehouse and its arrow tower survived when the city walls were pulled down in the 1960s.
  etiquette:
    - Carry your passport; the gatehouse is inside the Tiananmen security zone.
    - Watch for the sightseeing tram on the shopping street to the south.

- en: Temple of Heaven
  zh: 天坛
  city: [Beijing, 北京]
  areas: [[39.8822, 116.4066, 450], [39.8765, 116.4068, 350], [39.8805, 116.4010, 350]]
  names: [天坛公园, 祈年殿, 祈年门, 皇穹宇, 皇乾殿, 圜丘, 圜丘坛, Hall of Prayer for Good Harvests, Imperial Vault of Heaven, Circular Mound Altar, 成贞门, 天坛祈年殿, 圜丘台, 神乐署]
  shared_names: [回音壁]
  history: Completed in 1420, this is where Ming and Qing emperors sacrificed to Heaven and prayed for good harvests. The round, triple-roofed Hall of Prayer was rebuilt after lightning burned it in 1889.
  etiquette:
    - The park ticket alone doesn't cover the main halls.
    - Ask before photographing people who are exercising, dancing or playing cards.

- en: Summer Palace
  zh: 颐和园
  city: [Beijing, 北京]
  areas: [[39.9975, 116.2690, 500], [39.9900, 116.2670, 650]]
  names: [佛香阁, 十七孔桥, 排云殿, 谐趣园, 德和园, 云辉玉宇, 清晏舫, Tower of Buddhist Incense, Seventeen Arch Bridge, 仁寿殿, 昆明湖, 众香界, 排云门, 廓如亭, 玉澜堂, 宜芸馆, 星拱瑶枢, 涵虚罨秀, 德辉殿, 文昌院, 山色湖光共一楼, 寿协仁符, 万寿山昆明湖, 听鹂馆]
  shared_names: [万寿山, 乐寿堂]
  history: The Qianlong Emperor laid out this lake garden from 1750. Anglo-French troops burned it in 1860, and Empress Dowager Cixi rebuilt it from the 1880s as her summer residence.
  etiquette:
    - Don't touch the painted beams of the Long Corridor.
    - Several inner courtyards need a separate or combined ticket.

- en: Old Summer Palace
  zh: 圆明园
  city: [Beijing, 北京]
  areas: [[40.0075, 116.2990, 650], [40.0090, 116.3080, 350]]
  names: [圆明园遗址公园, 大水法, 远瀛观, 海晏堂, Yuanmingyuan, Yuanmingyuan Park, 圆明园遗址, 西洋楼遗址, 谐奇趣, 黄花阵]
  history: Begun in the early 1700s, this vast garden was the main residence of several Qing emperors. British and French troops looted and burned it in 1860, and the ruins are kept as a memorial.
  etiquette:
    - Don't climb or sit on the ruins.
    - Many visitors see this as a place of national loss, so avoid joking poses.

- en: Lama Temple (Yonghe Temple)
  zh: 雍和宫
  city: [Beijing, 北京]
  areas: [[39.9458, 116.4110, 130]]
  names: [雍和门, Lama Temple, Yonghe Temple, Yonghegong, Yonghegong Lama Temple, 昭泰门, 寰海尊亲, 群生仁寿, 十地圆通, 福衍金沙, 慈隆宝叶, 四衢净辟]
  shared_names: [万福阁, 法轮殿, 永佑殿]
  history: Built in 1694 as the home of the future Yongzheng Emperor, it became a Tibetan Buddhist monastery in 1744. Its last hall holds an 18 m Maitreya carved from one sandalwood trunk.
  etiquette:
    - Burn the free incense outside the halls, three sticks at a time.
    - Don't take photos inside the halls, and turn prayer wheels clockwise.

- en: Beijing Confucius Temple and Imperial Academy
  zh: 北京孔庙
  city: [Beijing, 北京]
  areas: [[39.9454, 116.4078, 110]]
  names: [孔庙和国子监博物馆, Guozijian, 圜桥教泽, 学海节观]
  shared_names: [国子监, 孔庙, 辟雍, 先师门, 集贤门, Confucius Temple]
  history: The temple dates from 1302, and the academy beside it was the empire's highest school for three dynasties. Stone tablets list more than 50,000 graduates of the imperial examinations.
  etiquette:
    - Don't touch the inscribed tablets.
    - Leave the red wish plaques hung by students where they are.

- en: Beihai Park
  zh: 北海公园
  city: [Beijing, 北京]
  areas: [[39.9255, 116.3830, 280], [39.9295, 116.3815, 250]]
  names: [琼岛春阴, 北海白塔, 积翠堆云, 濠濮间]
  shared_names: [北海, 琼华岛, 五龙亭, 九龙壁]
  history: This imperial garden has been in use since the 12th century. The White Dagoba on its island was built in 1651, ahead of a visit by the Fifth Dalai Lama.
  etiquette:
    - Walk clockwise around the dagoba.
    - Don't swim in the lake or walk on the ice outside marked areas.

- en: Jingshan Park
  zh: 景山公园
  city: [Beijing, 北京]
  areas: [[39.9240, 116.3904, 200]]
  names: [寿皇殿, 绮望楼, Coal Hill]
  shared_names: [景山, 万春亭]
  history: The hill was raised in the early 1400s with earth from the Forbidden City's moat. The last Ming emperor took his life here in 1644 as rebels entered the city.
  etiquette:
    - Take turns at the summit viewpoint, which is packed at sunset.
    - Don't smoke among the old cypresses.

- en: Prince Gong's Mansion
  zh: 恭王府
  city: [Beijing, 北京]
  areas: [[39.9358, 116.3800, 120]]
  names: [恭王府博物馆, Prince Kung's Palace Museum, Prince Gong Mansion, 恭亲王府, 恭王府花园, 锡晋斋]
  history: It was built in the 1770s for Heshen, a famously corrupt minister, and later given to Prince Gong. It is the best preserved of Beijing's Qing princely homes.
  etiquette:
    - Book ahead with your passport.
    - Stay on the paths in the rock garden, and wait your turn at the Fu character stele.

- en: Beijing Drum and Bell Towers
  zh: 北京钟鼓楼
  city: [Beijing, 北京]
  areas: [[39.9393, 116.3897, 80], [39.9410, 116.3896, 70]]
  shared_names: [鼓楼, 钟楼, 钟鼓楼, Drum Tower, Bell Tower]
  history: The towers were founded in 1272 and rebuilt under the Ming and Qing. Their drums and 63-ton bell marked the hours for the city until 1924.
  etiquette:
    - The stairs are very steep, so use the handrail.
    - Don't strike the drums; staff perform at set times.

- en: Nanluoguxiang
  zh: 南锣鼓巷
  city: [Beijing, 北京]
  areas: [[39.9345, 116.3970, 70], [39.9362, 116.3969, 70], [39.9380, 116.3968, 70]]
  history: This lane and the alleys on either side keep the street plan of the 13th-century Yuan capital. Courtyard homes that once housed officials now sit behind snack shops.
  etiquette:
    - People live in the courtyards, so don't walk through open doors.
    - Keep your voice down in the side alleys.

- en: Beijing National Stadium (Bird's Nest)
  zh: 鸟巢
  city: [Beijing, 北京]
  areas: [[39.9915, 116.3905, 190]]
  names: [国家体育场, Beijing National Stadium]
  shared_names: [鸟巢, Bird's Nest, National Stadium]
  history: Designed by Herzog & de Meuron with Chinese partners, the steel lattice stadium opened for the 2008 Olympics. It also hosted the opening and closing ceremonies of the 2022 Winter Games.
  etiquette:
    - Expect a bag check to enter the Olympic Green.
    - Drones are banned here, as they are across Beijing.

- en: Water Cube
  zh: 水立方
  city: [Beijing, 北京]
  areas: [[39.9916, 116.3842, 120]]
  names: [国家游泳中心, National Aquatics Center, Beijing National Aquatics Center]
  shared_names: [水立方]
  history: The National Aquatics Center hosted swimming at the 2008 Olympics and curling in 2022. Its walls are inflated plastic cushions patterned on soap bubbles.
  etiquette:
    - Swimmers must wear a cap.
    - The water park and the sightseeing visit have separate tickets.

- en: National Center for the Performing Arts
  zh: 国家大剧院
  city: [Beijing, 北京]
  areas: [[39.9033, 116.3836, 120]]
  names: [National Centre for the Performing Arts]
  history: Paul Andreu's titanium and glass dome, nicknamed the Egg, opened in 2007. Visitors enter through a corridor beneath the surrounding lake.
  etiquette:
    - Check large bags and cameras before a performance.
    - Latecomers wait outside until a break.

- en: 798 Art District
  zh: 798艺术区
  city: [Beijing, 北京]
  areas: [[39.9835, 116.4890, 250]]
  names: [798 Art Zone]
  history: These electronics factories were built with East German help in the 1950s. Artists moved into the empty workshops around 2000, and it is now Beijing's main gallery district.
  etiquette:
    - Ask before taking photos inside a gallery.
    - Many galleries close on Mondays.

- en: Ming Tombs
  zh: 明十三陵
  city: [Beijing, 北京]
  areas: [[40.2990, 116.2430, 220], [40.2945, 116.2170, 220]]
  names: [十三陵, Thirteen Ming Tombs, 明长陵, 明定陵, 十三陵神道, 明昭陵]
  shared_names: [定陵, 长陵, 祾恩殿]
  history: Thirteen Ming emperors are buried in this valley, starting with the Yongle Emperor, who died in 1424. Only Dingling has been excavated, and its underground chambers are open.
  etiquette:
    - These are graves, so keep your voice down.
    - Don't climb on the stone animals of the Sacred Way.

- en: Marco Polo Bridge
  zh: 卢沟桥
  city: [Beijing, 北京]
  areas: [[39.8492, 116.2130, 150]]
  names: [卢沟晓月, Lugou Bridge]
  history: The stone bridge was completed in 1192, and Marco Polo admired it a century later. A clash here on July 7, 1937 began full-scale war between China and Japan.
  etiquette:
    - Don't climb on the carved lions.
    - It is also a war memorial, so behave quietly.

- en: Fragrant Hills
  zh: 香山公园
  city: [Beijing, 北京]
  areas: [[39.9905, 116.1830, 550]]
  names: [静宜园, Fragrant Hills Park]
  shared_names: [香山, 香山公园, Xiangshan Park, 香炉峰]
  history: Emperors kept a retreat in these hills from the 12th century, and the Qianlong Emperor enlarged it in 1745. Crowds come for the red leaves in late October.
  etiquette:
    - Don't pick the leaves.
    - Smoking and lighters are banned in the forest.

- en: Temple of Earth
  zh: 地坛
  city: [Beijing, 北京]
  areas: [[39.9515, 116.4095, 250]]
  names: [地坛公园, 方泽坛, Ditan Park]
  history: Built in 1530, this is where emperors sacrificed to the Earth at the summer solstice. Its altar is square, the traditional shape of the Earth.
  etiquette:
    - The altar needs its own ticket.
    - Give room to people practicing tai chi or water calligraphy.

- en: Tanzhe Temple
  zh: 潭柘寺
  city: [Beijing, 北京]
  areas: [[39.9040, 116.0240, 200]]
  names: [岫云禅寺]
  history: Tradition dates this hillside temple to AD 307, and a saying holds that it is older than Beijing itself. Its great ginkgo is known as the Emperor Tree.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.

- en: White Cloud Temple
  zh: 北京白云观
  city: [Beijing, 北京]
  areas: [[39.8995, 116.3378, 110]]
  shared_names: [白云观, White Cloud Temple]
  history: Founded in the 8th century, it became the seat of the Quanzhen school of Taoism under Qiu Chuji in the 1220s. It houses the Chinese Taoist Association.
  etiquette:
    - Dress modestly, and don't photograph the statues where signs forbid it.
    - Step over the thresholds, and keep clear of people who are praying.
