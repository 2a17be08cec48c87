# Model-written. How vocabulary combines into people, things, foods and places.
# Format: "English wordings = Chinese wordings"; docs/translation.md gives the syntax.

- category: person
  entries:
    - I | me = 我
    - you = 你 | 你们
    - we | us = 我们
    - he | him = 他
    - she | her = 她
    - they | them = 他们 | 她们
    - everyone | everybody = 大家 | 每个人
    - <owner> <kin> = <owner><kin>
    - my <kin> = 我<kin>
    - your <kin> = 你<kin>
    - his <kin> <= 他<kin>
    - her <kin> <= 她<kin>
    - our <kin> <= 我们<kin>
    - <person> ~and <person2> | <person> and <person2> = <person>和<person2> | <person>跟<person2>
    - both of us = 我们两个 | 我们俩
    - all of us = 我们所有人
    - Mr. <name> | Mr <name> = <name>先生
    - Ms. <name> | (Ms/Mrs/Miss) <name> = <name>女士
    - one of us = 我们中有一个人 | 我们有一个人
    - the <kin> = <kin>

- category: owner
  entries:
    - my = 我的
    - your = 你的 | 你们的
    - his = 他的
    - her = 她的
    - our = 我们的
    - their = 他们的
    - my <kin>'s = 我<kin>的 | 我的<kin>的

- category: subject
  entries:
    - <person> = <person>
    - ~def <item> = <item>
    - this | this one = 这个 | 这 | 这~mw
    - that | that one = 那个 | 那 | 那~mw
    - these = 这些
    - those = 那些
    - it = 它
    - this place = 这里 | 这个地方
    - someone | somebody = 有人
    - all ~pl <food> <= 所有(的/)<food>
    - the other ~pl <noun> <= (其他/其他的/别的)<noun>

- category: object
  entries:
    - ~obj <person> = <person>
    - <item> = <item>
    - <price> = <price>
    - this | this one = 这个 | 这~mw
    - that | that one = 那个 | 那~mw
    - these = 这些
    - those = 那些
    - it <= 它
    - something = 东西 | 点东西
    - this one and that one | this (one/) and that (one/) = 这个和那个

- category: noun
  entries:
    - <thing> = <thing>
    - <food> = <food>
    - <place> = <place>
    - <role> = <role>
    - <medicine> = <medicine>
    - <vehicle> = <vehicle>
    - <ticket> = <ticket>
    - <room> = <room>

- category: item
  entries:
    - <noun> = <noun>
    - <foods> = <foods>
    - <portion> = <portion>
    - <dose> => <dose>
    - <owner> ~bare <noun> = <owner><noun>
    - my ~bare <thing> <= 我<thing>
    - <owner> <body> = <owner><body>
    - this ~sg <noun> = 这~mw<noun> | 这(种/些/)<noun>
    - that ~sg <noun> = 那~mw<noun> | 那(种/)<noun>
    - this ~sg <unit> of <noun> = 这<unit><noun>
    - these ~pl <noun> = 这些<noun>
    - those ~pl <noun> = 那些<noun>
    - another ~sg <noun> = 另一~mw<noun> | (另外一~mw/别的/其他/其他的)<noun>
    - more <food> = 更多<food> | 更多的<food>
    - a little <food> | a bit of <food> = 一点<food> | (点/一些/些)<food>
    - a lot of ~pl <noun> | (lots of/many/much) <noun> = 很多<noun> | 许多<noun>
    - <noun> ~and <item> | <noun> and <item> = <noun>和<item> | <noun>(跟/与/还有)<item>
    - <portion> ~and <item> | <portion>(,/) and <item> | <portion>, <item> = <portion>和<item> | <portion>(，/还有/再加/再来)<item>
    - <portion> ~and <portion2> <= <portion><portion2>
    - <portion> ~and <portion2> ~and <portion3> <= <portion><portion2><portion3>
    - <number> more ~pl <noun> => 另外<number>~mw<noun>
    - <owner> ~bare <noun> ~and <item> | <owner> <noun> and <item> = <owner><noun>和<item>
    - <noun> or <item> = <noun>或<item> | <noun>或者<item>
    - food with <foods> | (anything/something/dishes/dish/food) (with/containing/that contains/that has/made with) <foods> = 含<foods>的食物 | (含/含有/有/带/放了/加了)<foods>的(食物/东西/菜/食品)
    - something without <foods> | (anything/something/dishes/dish/food) (without/with no) <foods> = 不含<foods>的菜 | (不含/没有/不带/不放/不加)<foods>的(食物/东西/菜/食品/)
    - <food> without <foods> | <food> with no <foods> = 不加<foods>的<food> | (不含/不放/没有)<foods>的<food>
    - <portion> without <foods> | <portion> with no <foods> => <portion>，不加<foods>
    - one without <foods> | one with no <foods> => 不加<foods>的
    - <food> with <foods> = 加<foods>的<food>
    - <ingredient>-free (food/dishes/dish/options) => 不含<ingredient>的食物
    - <ingredient>-free <food> => 不含<ingredient>的<food>
    - something <adjective> | anything <adjective> = <adjective>的东西 | <adjective>的(菜/食物)
    - a ~er <adjective> one | something ~er <adjective> | anything ~er <adjective> = <adjective>一点的 | 更<adjective>的 | <adjective>点的 | <adjective>一些的
    - a <color> one | <color> = <color>的
    - a <color> ~bare <thing> = <color>的<thing> | <color><thing>
    - medicine for ~bare <ailment> | (something/anything/medication) for <ailment> = 治<ailment>的药 | <ailment>(的/)药
    - size <label> = <label>码 | <label>号的
    - the sugar-free one <= 无糖的
    - the <food> one <= <food>(味/馅/口味)的
    - <foods>, including <foods2> | <foods>, (such as/like) <foods2> => <foods>，包括<foods2>

- category: portion
  entries:
    - <number> ~pl <noun> = <number>~mw<noun>
    - <number> ~pl <kin> = <number>个<kin>
    - <number> ~pl <unit> <noun> => <number><unit><noun>
    - a dozen <noun> = 一打<noun>
    - a <adjective> pair of <noun> | pair of <adjective> <noun> => 一双<adjective><noun>
    - <number> ~pl <unit> of ~bare <noun> = <number><unit><noun>
    - <number> ~pl <unit> = <number><unit>
    - <measure> of <food> = <measure><food> | <measure>的<food>
    - <number> of these | <number> of (this/this one/them) = <number>个这个 | 这个<number>~mw
    - half a portion of <food> = 半份<food>
    - a <unit> of ~bare <food> <= <unit><food>
    - <measure> of <medicine> = <measure><medicine>

- category: food
  entries:
    - <ingredient> = <ingredient>
    - ~sg <ingredient> <food_form> = <ingredient><food_form>
    - raw <ingredient> = 生的<ingredient> | 生<ingredient>
    - dried <ingredient> = 干<ingredient>
    - fried <ingredient> = 炸<ingredient>
    - stir-fried <ingredient> = 炒<ingredient>
    - steamed <ingredient> = 蒸<ingredient> | 清蒸<ingredient>
    - (grilled/roast/roasted) <ingredient> = 烤<ingredient>
    - fresh <ingredient> = 新鲜<ingredient> | 新鲜的<ingredient>
    - (crushed/chopped/ground) <ingredient> = <ingredient>碎
    - ~sg <ingredient> products = <ingredient>制品

- category: foods
  entries:
    - <food> = <food>
    - <food_list> = <food_list>
    - <food>, <foods> <= <food>、<foods>
    - any kind of ~bare <food> | all kinds of <food> | all <food> = 任何<food> | (所有/各种/所有的)<food>

- category: food_list
  entries:
    - <food> ~and <foods> | <food>, (and/as well as) <foods> = <food>和<foods> | <food>，(跟/与/及/以及/还有/和)<foods>
    - <food> or <foods> | <food>, (or/nor) <foods> = <food>或<foods> | <food>，(或/或者/或是)<foods>
    - <food>, <food_list> = <food>、<food_list>

- category: food_list
  cost: 2
  entries:
    # Speech has no commas: "peanuts sesame or shrimp".
    - <ingredient> <food_list> => <ingredient>、<food_list>
    - <ingredient>, <food_list> <= <ingredient><food_list>

- category: place
  entries:
    - the nearest ~bare <place> | closest <place> = 最近的<place>
    - the <name> Hotel = <name>酒店 | <name>(宾馆/饭店)
    - <name> Road = <name>路
    - <name> Street = <name>街
    - <name> Station = <name>站
    - <city> = <city>
    - <country> = <country>
    - <city> Station | <city> (railway/train) station = <city>站 | <city>火车站
    - <city> <compass> Station | <city> <compass> (railway/train) station = <city><compass>站
    - <city> <compass> = <city><compass>
    - <city> Airport = <city>机场
    - the <compass> gate = <compass>门
    - Exit <label> = <label>出口 | <label>(号出口/口/号口) | 出口<label>
    - gate <code> <= <code>口
    - Gate <label> = <label>号口 | <label>(号/)(登机口/检票口) | (登机口/检票口)<label> | <label>号门
    - boarding gate <label> => <label>号登机口
    - ticket gate <label> => <label>号检票口
    - Platform <label> = <label>站台 | <label>号站台 | 第<label>站台
    - Terminal <label> = <label>号航站楼 | <label>航站楼
    - Window <label> = <label>号窗口 | <label>窗口
    - Counter <label> = <label>号柜台 | <label>柜台
    - Room <label> | room number <label> = <label>号房间 | <label>(房间/号房/房/室)
    - Car <label> | (carriage/coach) <label> = <label>号车厢 | <label>(车厢/车)
    - Car <digits>, Seat <label> = <digits>车<label>号座 | <digits>(号/)车(厢/)<label>(号/座/)
    - Seat <label> = <label>号座位 | <label>(座位/号座/座)
    - Table <label> = <label>号桌
    - the <ordinal> floor = <ordinal>楼 | (第/)<ordinal>层
    - floor <digits> => <digits>楼
    - my hotel = 我住的酒店 | 我的酒店
    - the <compass> Station <= <compass>站
    - <compass> (railway/train/) station => <compass>站
    - the <ordinal> intersection | <ordinal> (crossing/junction/crossroads) = 第<ordinal>个路口 | 第<ordinal>个十字路口
    - the <ordinal> traffic light = 第<ordinal>个红绿灯
    - the next intersection | next (crossing/junction) = 下一个路口 | 下个路口

- category: vehicle
  entries:
    - the next ~bare <vehicle> = 下一班<vehicle> | 下(一/)趟<vehicle>
    - the last ~bare <vehicle> = 最后一班<vehicle> | 末班<vehicle>
    - the first ~bare <vehicle> = 第一班<vehicle> | (首班/头班)<vehicle>
    - the next departure <= 下(一/)(班/趟)车
    - the last departure <= 末班车 | 最后一班车
    - the first departure <= 首班车
    - train <code> | <code> train | train number <code> = <code>次列车 | <code>次(车/火车/高铁/) | <code>(列车/高铁)
    - flight <code> | flight number <code> = <code>航班 | <code>次航班 | 航班<code>
    - Line <digits> | (subway/metro) line <digits> | line number <digits> = <digits>号线 | 地铁<digits>号线 | <digits>号线地铁
    - bus <digits> | bus number <digits> | number <digits> bus = <digits>路公交车 | <digits>路(车/公交/)
    - ~def <vehicle> to <place> | <vehicle> for <place> = 去<place>的<vehicle> | (到/开往/飞往)<place>的<vehicle>
    - the <time> ~bare <vehicle> = <time>的<vehicle>
    - this service <= 这(趟/班)车 | 本次列车
    - the <time> departure <= <time>的车

- category: ticket
  entries:
    - <ticket> to <place> = 去<place>的<ticket> | 到<place>的<ticket>
    - <ticket> for <day> = <day>的<ticket>
    - <ticket> for <vehicle> = <vehicle>的<ticket>
    - <ticket> from <place> to <place2> = 从<place>到<place2>的<ticket>

- category: role
  entries:
    - anyone allergic to <allergen> <= (对/)<allergen>过敏(的/的人/者)
    - children under <digits> = <digits>岁以下的儿童 | <digits>岁以下(的/)(儿童/孩子/小孩)
    - pregnant women | pregnant woman = 孕妇
    - children under <digits> <= <digits>(岁/周岁)以下(的/)
    - people over <digits> <= <digits>(岁/周岁)以上(的/的人/老人/的老人/)

- category: location
  entries:
    - at <place> | (in/on) <place> = 在<place> | 在<place>(里/里面)
    - here = 在这里 | 在这边 | 在这
    - there | over there = 在那里 | 在那边 | 在那
    - on the left | on your left = 在左边 | 在你的左边 | 在左手边
    - on the right | on your right = 在右边 | 在你的右边 | 在右手边
    - ahead | straight ahead | in front = 在前面 | 在前边 | 在前方
    - at the back | behind = 在后面 | 在后边
    - upstairs = 在楼上
    - downstairs = 在楼下
    - inside = 在里面 | 在里边
    - outside = 在外面 | 在外边
    - nearby | near here | around here = 在附近 | 在这附近
    - across the street | across the road = 在马路对面 | 在对面
    - next door = 在隔壁
    - at the corner | on the corner | (just/) around the corner = 在拐角处
    - at home = 在家 | 在家里
    - in town = 在城里
    - abroad | overseas = 在国外
    - on the way = 在路上
    - on the <ordinal> floor = 在<ordinal>楼 | 在(第/)<ordinal>层
    - next to <place> | beside <place> = 在<place>旁边 | 在<place>的旁边
    - near <place> | close to <place> = 在<place>附近
    - opposite <place> | across from <place> = 在<place>对面 | 在<place>的对面
    - behind <place> = 在<place>后面
    - in front of <place> = 在<place>前面
    - outside <place> = 在<place>外面
    - at the entrance of <place> = 在<place>门口
    - on ~def <vehicle> | in <vehicle> = 在<vehicle>上 | 在<vehicle>里
    - in <owner> ~bare <thing> = 在<owner><thing>里 | 在<owner><thing>里面
    - in <owner> room = 在<owner>房间里 | 在<owner>房间
    - in the room = 在房间里 | 在房间

- category: destination
  entries:
    - to <place> = <place>
    - to <owner> ~bare <room> = <owner><room>
    - there = 那里 | 那边
    - here = 这里 | 这边

- category: plain_noun
  entries:
    # Not a food, whose adjective is often part of its name: "hot pot", "sour cream".
    - <thing> = <thing>
    - <place> = <place>
    - <role> = <role>
    - <room> = <room>
    - <vehicle> = <vehicle>
    - <ticket> = <ticket>

- category: noun
  cost: 1.2
  entries:
    - a <adjective> ~bare <plain_noun> = <adjective>的<plain_noun>
    - a very <adjective> ~bare <plain_noun> = 很<adjective>的<plain_noun> | 非常<adjective>的<plain_noun>
    - a ~er <adjective> ~bare <plain_noun> = <adjective>一点的<plain_noun> | (更<adjective>/<adjective>点)的<plain_noun>
    - the ~est <adjective> ~bare <plain_noun> | most <adjective> <plain_noun> = 最<adjective>的<plain_noun>
