# Model-written. Prices, amounts, times, dates and durations, built on the number slots.
# Format: "English wordings = Chinese wordings"; docs/translation.md gives the syntax.

- category: price
  entries:
    - <digits> yuan | ¥<digits> | yuan <digits> = <digits>元 | ¥<digits> | <digits>(元/块/块钱)人民币 | 人民币<digits>元 | <digits>人民币
    - <digits> dollars | <digits> (dollar/US dollars/USD/bucks) | $<digits> = <digits>美元 | <digits>美金 | $<digits>
    - <digits> euros | <digits> euro | €<digits> = <digits>欧元
    - <digits> British pounds | £<digits> = <digits>英镑
    - <digits> Hong Kong dollars = <digits>港币 | <digits>港元
    - <digits> yen = <digits>日元
    - <number> yuan <= <number>(块/块钱/元)

- category: amount
  entries:
    - <price> = <price>
    - <digits> = <digits>

- category: rate
  entries:
    - <price> or <price2> = <price>或<price2>
    - <price> = <price>
    - <amount> per person | <amount> (one/each/for each) person = 每人<amount> | (每位/一位/一个人/一人/每个人)<amount> | <amount>(一位/一个人/一人/每人/每位)
    - <amount> each | <amount> (apiece/per piece) = <amount>一个 | <amount>一~mw | (每/一)~mw<amount>
    - <amount> per night | <amount> one night = 每晚<amount> | (一晚/一晚上/一个晚上)<amount> | <amount>(一晚/一晚上/每晚/一个晚上)
    - <amount> per day | <amount> one day = 每天<amount> | 一天<amount> | <amount>(一天/每天)
    - <amount> per hour | <amount> one hour = 每小时<amount> | 一(个/)小时<amount> | <amount>(一小时/一个小时/每小时)
    - <amount> per jin (500 g) <= <amount>(一斤/每斤) | (一斤/每斤)<amount>
    - <amount> per liang (50 g) <= <amount>(一两/每两) | 每两<amount>
    - <amount> (per/one) jin => <amount>一斤
    - <amount> per ~bare <unit> | <amount> one <unit> = <amount>一<unit> | (每/一)<unit><amount> | <amount>每<unit>
    - <price> for <number> = <price><number>个 | <price><number>~mw | <number>~mw<price>
    - <amount> in total | <amount> (altogether/total/in all) = 一共<amount> | (总共/共/合计/总计)<amount>
    - (about/around) <rate> = 大约<rate> | (大概/差不多)<rate> | <rate>左右
    - more than <digits> yuan <= <digits>多(块/元/块钱) | <digits>(块/元)多
    - about <digits> yuan <= <digits>来(块/块钱)
    - less than <price> | under <price> = 不到<price> | <price>(以下/以内/不到)
    - more than <price> | over <price> = <price>以上 | 超过<price>
    - at least <price> = 至少<price> | (起码/最少)<price>
    - at most <price> = 最多<price>
    - <price> for <measure> <= <price><measure>
    - <price> for <portion> <= <price><portion>
    - <amount> for <party> <= <party>(一共/)<amount>

- category: unit
  entries:
    - a bottle = 瓶
    - a cup = 杯
    - a glass = 杯
    - a bowl = 碗
    - a portion | serving | order = 份
    - a plate = 盘
    - a box = 盒
    - a pack | packet = 包
    - a bag = 袋
    - a can = 罐 | 听
    - a pot = 壶
    - a pair = 双
    - a skewer = 串
    - a basket | steamer = 笼
    - a slice = 片
    - a piece = 块
    - a spoonful | spoon = 勺
    - a set = 套
    - a dozen = 打

- category: measure
  entries:
    - <digits> kg | <digits> (kilogram/kilo) = <digits>公斤 | <digits>(千克/kg)
    - <digits> g | <digits> gram = <digits>克 | <digits>g
    - <digits> mg | <digits> milligram = <digits>毫克 | <digits>mg
    - <digits> ml | <digits> (milliliter/millilitre) = <digits>毫升 | <digits>ml
    - <digits> ~pl liter | <digits> litre => <digits>升
    - <digits> L <= <digits>升
    - <number> jin => <number>斤
    - <number> liang => <number>两
    - half a jin => 半斤
    - half a (kilo/kilogram) = 半公斤
    - <digits> degrees | <digits> degrees (Celsius/C) = <digits>度 | <digits>摄氏度
    - <digits> pound => <digits>磅
    - <weight> <= <weight>
    - <digits>.<digits2> degrees <= <digits>度<digits2>
    - <digits> units = <digits>个单位 | <digits>单位

- category: distance
  entries:
    - <digits> m | <digits> (meter/metre) = <digits>米 | <digits>m
    - <digits> km | <digits> (kilometer/kilometre) = <digits>公里 | <digits>(千米/km)
    - <digits> cm | <digits> (centimeter/centimetre) = <digits>厘米 | <digits>(公分/cm)
    - <digits> miles | <digits> mile = <digits>英里
    - <number> ~pl <stop> = <number><stop>
    - (about/around) <distance> = 大约<distance> | (大概/差不多)<distance> | <distance>左右

- category: stop
  entries:
    - a stop = 站

- category: time_unit
  entries:
    - a minute | min | mins = 分钟
    - an hour | hr | hrs = 个小时 | 小时 | 个钟头
    - a day = 天
    - a night = 晚 | 个晚上 | 晚上 | 夜
    - a week = 周 | 个星期 | 星期 | 个礼拜
    - a month = 个月
    - a year = 年
    - a second = 秒 | 秒钟

- category: duration
  entries:
    - <number> ~pl <time_unit> = <number><time_unit>
    - half an hour = 半小时 | 半个小时 | 半个钟头
    - half a day = 半天
    - half a month = 半个月
    - half a year = 半年
    - 1.5 hours | one hour and a half | one and a half hours = 一个半小时
    - <number> and a half hours = <number>个半小时
    - a few minutes = 几分钟
    - a few hours = 几个小时
    - a few days | several days = 几天
    - a long time = 很久 | 很长时间
    - a while | a moment = 一会儿 | 一会
    - <digits> to <digits2> ~pl <time_unit> | <digits> (or/-) <digits2> <time_unit> = <digits>到<digits2><time_unit> | <digits>(至/-)<digits2><time_unit>
    - <number> hours (and/) <number2> minutes = <number>小时<number2>分钟 | <number>(个/)小时<number2>(分/分钟)
    - (about/around) <duration> = 大约<duration> | (大概/差不多)<duration> | <duration>左右
    - at least <duration> = 至少<duration>
    - more than <duration> | over <duration> = <duration>以上 | 超过<duration>
    - about <digits> ~pl <time_unit> <= <digits>来<time_unit>
    - more than <digits> ~pl <time_unit> <= <digits>多<time_unit>
    - more than <number> ~pl <time_unit> <= <number>个多<time_unit>
    - less than <duration> | under <duration> = 不到<duration>
    - 10 to 20 minutes <= 十几分钟

- category: clock
  entries:
    - <hour>:00 | <hour> oclock = <hour>点 | <hour>(点钟/点整/时)
    - <hour>:30 | half past <hour> | <hour> thirty = <hour>点半
    - <hour>:15 | quarter past <hour> = <hour>点15分 | <hour>点一刻
    - <hour>:45 = <hour>点45分 | <hour>点三刻
    - <number> minutes to <hour>:00 <= 差<number>分<hour>点 | <hour>点差<number>分
    - quarter to <hour> = <hour>点差一刻 | 差一刻<hour>点
    - <hour>:<minute> = <hour>点<minute>分 | <hour>点<minute> | <hour>:<minute> | <hour>时<minute>分

- category: spoken_clock
  entries:
    - <clock> => <clock>
    - <hour> => <hour>点
    - <hour> <minute> => <hour>点<minute>分
    - <minute> past <hour> => <hour>点<minute>分
    - <hour> oh <minute> => <hour>点<minute>分

- category: time
  entries:
    - <clock> = <clock>
    - <clock> in the morning <= (早上/上午/早晨/凌晨)<clock>
    - <clock> in the afternoon <= 下午<clock>
    - <clock> in the evening <= (晚上/傍晚)<clock>
    - <clock> at night <= (夜里/半夜)<clock>
    - 12:00 noon | noon | midday | 12 (noon/p.m) | twelve (noon/p.m) = 中午12点 | 中午十二点(钟/)
    - midnight | 12 (midnight/a.m) | twelve a.m = 半夜12点 | (半夜/晚上/夜里)(十二/12)点
    - <clock> (midday) <= 中午<clock>
    - <stated_time> => <stated_time>
    - <time> <day> | <day> at <time> = <day><time>
    - <clock> <day> <= <day><clock>
    - <spoken_clock> <day> | <day> at <spoken_clock> => <day><spoken_clock>

- category: stated_time
  entries:
    # A time wherever it occurs, unlike "twelve fifty", which may be a price.
    - <clock> => <clock>
    - <spoken_clock> (a.m/in the morning) => 上午<spoken_clock>
    - <spoken_clock> (p.m/in the afternoon) => 下午<spoken_clock>
    - <spoken_clock> (in the evening/at night) => 晚上<spoken_clock>

- category: time
  cost: 1.5
  entries:
    - <spoken_clock> => <spoken_clock>

- category: weekday
  entries:
    - Monday = 星期一 | 周一 | 礼拜一
    - Tuesday = 星期二 | 周二 | 礼拜二
    - Wednesday = 星期三 | 周三 | 礼拜三
    - Thursday = 星期四 | 周四 | 礼拜四
    - Friday = 星期五 | 周五 | 礼拜五
    - Saturday = 星期六 | 周六 | 礼拜六
    - Sunday = 星期日 | 星期天 | 周日 | 周天 | 礼拜天

- category: month
  entries:
    - January = 1月 | 一月
    - February = 2月 | 二月
    - March = 3月 | 三月
    - April = 4月 | 四月
    - May = 5月 | 五月
    - June = 6月 | 六月
    - July = 7月 | 七月
    - August = 8月 | 八月
    - September = 9月 | 九月
    - October = 10月 | 十月
    - November = 11月 | 十一月
    - December = 12月 | 十二月

- category: date
  entries:
    - <weekday> = <weekday>
    - <month> <digits> | <digits> <month> = <month><digits>号 | <month><digits>日
    - <month> <ordinal> | <ordinal> (of/) <month> => <month><ordinal>号
    - <month> <digits>, <digits2> = <digits2>年<month><digits>日 | <digits2>年<month><digits>号

- category: day
  entries:
    - today = 今天 | 今日
    - tomorrow = 明天 | 明日
    - yesterday = 昨天 | 昨日
    - the day after tomorrow = 后天
    - the day before yesterday = 前天
    - tonight | this evening = 今晚 | 今天晚上
    - last night = 昨晚 | 昨天晚上
    - this morning = 今天早上 | 今天上午 | 今早
    - this afternoon = 今天下午
    - tomorrow morning = 明天早上 | 明天上午 | 明早
    - tomorrow afternoon = 明天下午
    - tomorrow (evening/night) = 明天晚上 | 明晚
    - yesterday morning = 昨天早上 | 昨天上午
    - yesterday afternoon = 昨天下午
    - on <date> | <date> = <date>
    - next <weekday> = 下<weekday> | 下个<weekday>
    - last <weekday> = 上<weekday> | 上个<weekday>
    - this <weekday> = 这<weekday> | (这个/本)<weekday>
    - on <date> morning | <date> morning = <date>上午 | <date>早上
    - on <date> afternoon | <date> afternoon = <date>下午
    - on <date> (evening/night) | <date> (evening/night) = <date>晚上
    - this week = 这周 | 这个星期 | 本周
    - next week = 下周 | 下个星期 | 下星期
    - last week = 上周 | 上个星期 | 上星期
    - this month = 这个月 | 本月
    - next month = 下个月
    - last month = 上个月
    - this year = 今年
    - next year = 明年
    - last year = 去年
    - this weekend = 这个周末
    - next weekend = 下个周末
    - last weekend = 上个周末

- category: when
  entries:
    - <day> = <day>
    - at <time> = <time> | 在<time>
    - (before/by) <time> = <time>之前 | (在/)<time>(前/以前/之前)
    - after <time> = <time>以后 | (在/)<time>(后/之后/以后)
    - (around/at about/at around) <time> = <time>左右 | (大约/大概)<time>
    - from <date> to <date2> = 从<date>到<date2>
    - from <ordinal> to <ordinal2> => 从<ordinal>号到<ordinal2>号
    - from <time> to <time2> = 从<time>到<time2> | <time>(到/至/-)<time2>
    - in <duration> = <duration>后 | <duration>(以后/之后) | 过<duration>
    - within <duration> = <duration>内 | (在/)<duration>(内/以内/之内)
    - <duration> ago = <duration>前 | <duration>(以前/之前)
    - <duration> in advance | <duration> early = 提前<duration>
    - every <duration> = 每<duration> | 每隔<duration>
    - in <month> = <month> | (在/)<month>(份/)
    - now | right now | at the moment = 现在 | 目前
    - right away | immediately | at once = 马上 | 立即 | 立刻 | 赶紧
    - later = 稍后 | 待会儿 | 待会 | 等会儿 | 等会 | 一会儿 | 一会
    - soon = 很快
    - just now = 刚才
    - recently = 最近
    - every day | daily = 每天 | 每日
    - every week = 每周 | 每个星期
    - every year = 每年
    - every morning = 每天早上
    - every (night/evening) = 每天晚上
    - in the morning = 早上 | 上午
    - in the afternoon = 下午
    - in the evening | at night = 晚上
    - on weekends | on the weekend = 周末
    - next time = 下次 | 下一次
    - last time = 上次 | 上一次
    - this time = 这次
    - sometimes = 有时候 | 有时
    - usually = 通常 | 一般 | 平时
    - as soon as possible = 尽快
    - in advance = 提前
    - for now | temporarily = 暂时
    - all day = 整天 | 全天
    - before meals | before (eating/food/meal) = 饭前 | 餐前
    - after meals | after (eating/food/meal) = 饭后 | 餐后
    - before bed | at bedtime | before (sleeping/bedtime) = 睡前 | 睡觉前
    - on an empty stomach = 空腹
    - with (food/meals) = 随餐

- category: times
  entries:
    - once | one time = 一次 | 1次
    - twice | two times = 两次 | 2次
    - <number> times = <number>次

- category: frequency
  entries:
    - <times> a day | <times> (per day/daily/every day) = 每天<times> | (一天/一日/每日/1天/1日)<times>
    - <times> a week | <times> per week = 每周<times> | (一周/一个星期)<times>
    - once every <duration> = 每<duration>一次 | (每隔/)<duration>一次

- category: pill
  entries:
    - a tablet | pill = 片 | 片药
    - a capsule = 粒 | 颗 | 粒药
    - a sachet = 袋 | 包
    - a drop = 滴

- category: dose
  entries:
    - <number> ~pl <pill> = <number><pill>
    - half a (tablet/pill) = 半片
    - one and a half tablets = 一片半
    - <measure> = <measure>
    - one and a half (tablet/pill) => 一片半

- category: label
  entries:
    - <digits> = <digits>
    - <code> = <code>

- category: party
  entries:
    - <number> ~pl <guest> = <number><guest>
    - <party> ~and <party2> | <party> and <party2> = <party>和<party2> | <party>(，/)<party2>

- category: guest
  entries:
    - a person = 个人 | 位 | 人
    - an adult = 个大人 | 个成人 | 位成人 | 大
    - a child | kid = 个孩子 | 个小孩 | 个儿童 | 位儿童 | 小

- category: term
  entries:
    - <item> = <item>
    - <foods> = <foods>
    - <rate> = <rate>
    - <duration> = <duration>
    - <when> = <when>
    - <distance> = <distance>
    - <measure> = <measure>
    - <frequency> = <frequency>
    - <party> = <party>
    - <code> = <code>
    - <location> = <location>
    - <language> = <language>
    - <method> = <method>
    - <discount> = <discount>
    - <adjective> = <adjective>

- category: term
  cost: 0.05
  entries:
    - <digits> = <digits>
    - <date> = <date>
    - <time> <= <time>
    - <stated_time> => <stated_time>
