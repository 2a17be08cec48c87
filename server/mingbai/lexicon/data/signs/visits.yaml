# Hotels, museums, parks and other sights. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: name
    meaning: "This is a hotel or place to stay: {phrase}."
    steps:
      - Have your passport ready. Hotels must register every guest.
  terms:
    (大|)酒店|宾馆|大饭店: hotel
    (快捷|连锁|商务)酒店: budget hotel
    旅馆|旅店|旅社|招待所|客栈: guesthouse (hotel)
    民宿: homestay
    青年旅(舍|社): youth hostel
    度假(村|酒店): resort
    如家(快捷|)(酒店|): Home Inn hotel
    汉庭(酒店|): Hanting hotel
    (7|七)天(连锁|)酒店: 7 Days Inn hotel
    锦江之星: Jinjiang Inn hotel
    全季酒店: Ji Hotel
    希尔顿(酒店|): Hilton hotel
    万豪(酒店|): Marriott hotel
    假日酒店: Holiday Inn hotel
    山庄: country resort
    公寓酒店|酒店式公寓: apartment hotel
    住宿: lodging
    前台|总台: front desk
    入住登记|办理入住: hotel check-in
    礼宾(部|台): concierge

- topic:
    category: facility
    meaning: "This is hotel information: {phrase}."
    steps:
      - Ask the front desk if you need a different arrangement.
  terms:
    退房时间: checkout time
    入住时间: check-in time
    早餐时间: breakfast hours
    (用餐|供餐)时间: meal times
    请勿打扰: Do not disturb.
    请(即|立即|)(打扫|清理)(房间|): Please clean the room.
    插卡取电: Insert your key card for power.
    客房服务: room service
    (叫醒|叫早)服务: wake-up call
    (有偿|收费)(使用|物品|用品|商品): These items cost extra.
    免费(赠送|饮用|使用|提供): Free of charge.
    客满|满房: No vacancies.

- topic:
    category: disruption
    title: May not accept foreign guests
    meaning: This place says that it does not take foreign guests.
    steps:
      - Ask staff to confirm, and show your booking.
      - Contact your booking site for a refund and another hotel.
  terms:
    (不|暂不|恕不|无法|不能)接待(外宾|外籍人士|外国人|外籍客人|境外人员)|(仅|只)接待(内宾|大陆客人|中国大陆客人): Foreign guests are not accepted.

- topic:
    category: rule
    title: Booking required
    meaning: You need to book ahead, usually under your own name.
    card_id: help-book-with-passport
    steps:
      - Book online and choose 护照 (passport) as the ID type.
      - Bring the same passport. Ask at the ticket office if the form rejects it.
  terms:
    (实行|采取|)(实名制|实名|网上|线上|分时|分时段|网络|全员)预约(制|参观|购票|入园|入馆|): Named advance booking is required.
    (请|须|需|必须)(提前|)(网上|线上|)预约(参观|购票|): Book in advance.
    (请|须|需|必须)(提前|)实名(制|)预约(参观|购票|): Book in advance under your own name.
    预约(参观|入馆|入园|入口|通道): Entry by reservation.
    (无|未|没有)预约(者|)(不得|不能|谢绝|禁止|无法)(入内|入馆|入园|参观): No entry without a booking.
    (不设|不提供|取消)现场(售票|购票)|现场不售票: No tickets are sold on site.
    不售当日(门|)票: No same-day tickets.

- topic:
    category: disruption
    title: Sold out
    meaning: Tickets or bookings have run out.
    card_id: help-book-with-passport
    steps:
      - Try another date or time slot. Do not buy from resellers outside.
      - Ask at the ticket office whether passport holders have another option.
  terms:
    (门票|车票|票)(已|已经|全部|已全部|)(售罄|售完|约满): tickets are sold out
    (预约|名额)已满|(已|)约满: Fully booked.

- topic:
    category: disruption
    title: Closed on Mondays
    meaning: This place is closed on Mondays.
    steps:
      - Plan your visit for another day. It may open on public holidays.
  terms:
    (每|逢|每逢|)(周|星期)一(全天|例行|)(闭馆|闭园|休息|休馆|不开放): Closed on Mondays.

- topic:
    category: facility
    title: Admission
    meaning: This gives ticket or admission information.
    card_id: help-book-with-passport
    steps:
      - Have your passport ready. Tickets and discounts are often tied to an ID.
  terms:
    门票(价格|): admission ticket
    (成人|全价)票: adult ticket
    儿童票: child ticket
    学生票: student ticket
    (半价|优惠)票: discount ticket
    (联|套|通)票: combination ticket
    免票|免费(开放|参观|入园|入场): Free admission.
    凭票(入场|入内|入园|参观|入馆): Ticket required for entry.

- topic:
    category: name
    meaning: "This names a place to visit: {phrase}."
    steps:
      - Check the opening hours and whether you need to book. Bring your passport.
  terms:
    博物(馆|院): museum
    美术馆|艺术馆|画廊: art gallery
    纪念(馆|堂): memorial hall
    纪念碑: monument
    科技馆: science museum
    展览(馆|中心)|会展中心: exhibition center
    展(厅|室|区|馆)|陈列(室|馆): exhibition hall
    基本陈列|常设展(览|): permanent exhibition
    (临时|专题|特别)展(览|厅)|特展|临展(厅|): special exhibition
    序厅: introductory hall
    天文(馆|台): planetarium
    旧址: former site
    (烈士|)陵园: memorial cemetery
    道观: Taoist temple
    大雄宝殿: main Buddha hall
    祠堂: ancestral hall
    城墙: city wall
    温泉: hot spring
    瀑布: waterfall
    滑雪场: ski resort
    (溜冰|滑冰)场: skating rink
    自然保护区: nature reserve
    海滩|沙滩|海水浴场: beach
    老街|古街: old street
    (大|)剧(院|场): theater
    音乐厅: concert hall
    体育(馆|场|中心): stadium
    游泳(馆|池): swimming pool
    公园: park
    森林公园: forest park
    湿地公园: wetland park
    动物园: zoo
    植物园: botanical garden
    (水族|海洋)馆: aquarium
    游乐(园|场)|乐园: amusement park
    (风景|旅游|风景名胜)区|景区|景点: scenic area
    故居: former residence
    遗址: historic site
    寺庙|寺院: temple
    清真寺: mosque
    教堂: church
    (全国|)(重点|)文物保护单位: protected heritage site
    世界(文化|自然|)遗产: World Heritage Site
    古树(名木|): protected old tree

- topic:
    category: facility
    meaning: "This points to a visitor facility: {phrase}."
    steps:
      - Follow the arrow. For rides, check the price and the time of the last return.
  terms:
    (游客|旅游|游人)(服务|咨询|接待|)中心: visitor center
    (参观|游览)(路线|线路|方向): visitor route
    观景(台|平台|点): viewpoint
    索道|缆车: cable car
    观光(车|巴士)|游览车: sightseeing bus
    游船(码头|): boat rides
    (语音|电子)(导览|讲解)(器|): audio guide
    (登山|上山|下山)(路线|步道|道|口|方向): mountain trail
    (游步|步|栈|绿)道: walking trail
    (原路|请原路)返回: Go back the way you came.
    (参观|游览)(入口|由此进|由此去): visitor entrance
    (参观|游园|游览|入园|入馆|游客)须知: visitor rules
    讲解(服务|处)|导游服务: guided tours

- terms:
    本馆: this museum
    本园: this park
    馆内|园内|店内|院内: inside
    大堂: lobby
    客房: guest room
    房卡: key card
    标准间|标间|双床房: twin room
    大床房: double room
    单人间: single room
    套房: suite
    钟点房: hourly room
    宴会厅: banquet hall
    保险(箱|柜): safe
    毛巾|浴巾: towels
    拖鞋: slippers
    一次性: disposable
    广场: square
    花园: garden
    草坪|草地|绿地: lawn
    树木: trees
    动物: animals
    文物: cultural relics
    展品: exhibits
    展览: exhibition
    演出|表演: performance
    旅游: tourism
    团队|团体: groups
    散客: individual visitors
    身高: height
    半价: half price
    简介: introduction
    预约|预订: to book
    入住: to check in
    退房: to check out
    入园|入馆|入场: to enter
    寄存: to store
    烧香|燃香: to burn incense
    馆: hall
    楼: building
    区: area
    处: office
    部: department
    取消(实名|)预约(制|要求|)|免预约: Booking is no longer required.
    钥匙: key
    (损坏|遗失|丢失)(照价|)赔偿: You pay for loss or damage.
    矿泉水: bottled water
