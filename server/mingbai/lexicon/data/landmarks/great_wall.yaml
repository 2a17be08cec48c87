# Landmarks: the Great Wall near Beijing. Model-written.
# beijing.yaml describes the format.

- en: Great Wall of China
  zh: 长城
  city: [Northern China, 华北]
  names: [万里长城, 不到长城非好汉]
  shared_names: [长城, Great Wall]
  history: Rival states built frontier walls from the 7th century BC, and the First Emperor linked several after 221 BC. Most of the brick and stone wall that you see today is from the Ming dynasty (1368–1644).
  etiquette:
    - Never carve on the bricks or take one; both are offenses.
    - Keep to restored sections; unrestored ones are unstable and mostly closed.

- en: Great Wall at Badaling
  zh: 八达岭长城
  city: [Beijing, 北京]
  areas: [[40.3560, 116.0100, 900]]
  names: [八达岭, 北门锁钥, 居庸外镇, Badaling, Badaling Great Wall]
  part_of: Great Wall of China
  history: This section was built from 1505 to guard the northern approach to Beijing. In 1957 it became the first part of the Great Wall to open to tourists.
  etiquette:
    - Book ahead with your passport.
    - Follow the one-way flow on busy days, and never carve on the bricks.

- en: Great Wall at Mutianyu
  zh: 慕田峪长城
  city: [Beijing, 北京]
  areas: [[40.4360, 116.5630, 1100]]
  names: [慕田峪, Mutianyu, Mutianyu Great Wall]
  part_of: Great Wall of China
  history: A wall first stood here in the 6th century, and the Ming rebuilt it in granite with closely spaced towers. Unusually, it has battlements on both sides.
  etiquette:
    - Don't cross the barriers onto the unrestored wall.
    - The cable car and the chairlift with toboggan use different tickets.

- en: Great Wall at Juyongguan
  zh: 居庸关长城
  city: [Beijing, 北京]
  areas: [[40.2890, 116.0680, 550]]
  names: [居庸关, Juyongguan, Juyong Pass, Juyongguan Great Wall]
  shared_names: [天下第一雄关]
  part_of: Great Wall of China
  history: This fortified pass has guarded the valley road to Beijing since the Ming rebuilt it in the 14th century. Its marble Cloud Platform of the 1340s is inscribed in six scripts.
  etiquette:
    - The steps are steep and uneven, so let people coming down pass.
    - Don't touch the carvings of the Cloud Platform.

- en: Great Wall at Simatai
  zh: 司马台长城
  city: [Beijing, 北京]
  areas: [[40.6600, 117.2850, 700]]
  names: [司马台, Simatai, Simatai Great Wall]
  part_of: Great Wall of China
  history: This Ming section climbs a knife-edge ridge and keeps much of its original brickwork. General Qi Jiguang strengthened it in the late 1500s.
  etiquette:
    - Reserve ahead, and stay between the open towers.
    - Only a short stretch is lit for night visits.

- en: Great Wall at Jinshanling
  zh: 金山岭长城
  city: [Chengde, 承德]
  areas: [[40.6770, 117.2420, 1100]]
  names: [金山岭, Jinshanling, Jinshanling Great Wall]
  part_of: Great Wall of China
  history: General Qi Jiguang rebuilt this stretch from about 1570, with 67 towers in about 10 km. Part is restored and part is left as it weathered.
  etiquette:
    - Don't step on crumbling parapets.
    - Camping and fires on the wall are not allowed.
