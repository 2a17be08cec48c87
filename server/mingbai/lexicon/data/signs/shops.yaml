# Shop fronts, restaurants, banks and other businesses. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: name
    meaning: "This is a bank or cash service: {phrase}."
    steps:
      - Look for your card's logo on the ATM. Not every machine takes foreign cards.
      - Bring your passport to change money at the counter.
  terms:
    银行: bank
    中国银行: Bank of China
    (中国|)工商银行: Industrial and Commercial Bank of China (ICBC)
    (中国|)建设银行: China Construction Bank
    (中国|)农业银行: Agricultural Bank of China
    交通银行: Bank of Communications
    招商银行: China Merchants Bank
    (中国|)邮政储蓄(银行|): Postal Savings Bank of China
    中信银行: China CITIC Bank
    (中国|)光大银行: China Everbright Bank
    (中国|)民生银行: China Minsheng Bank
    (上海浦东发展|浦发)银行: Shanghai Pudong Development Bank
    兴业银行: Industrial Bank
    平安银行: Ping An Bank
    华夏银行: Huaxia Bank
    (广发|广东发展)银行: China Guangfa Bank
    汇丰(银行|): HSBC Bank
    (农村商业|农商)银行|(农村|)信用社: rural commercial bank
    自助银行(服务|): self-service bank (ATM)
    (自动|自助)(取款|柜员|存取款|提款)机|取款机|存取款一体机: ATM
    (外币|货币)兑换(处|点|): currency exchange
    储蓄所: savings bank
    中国人民银行: People's Bank of China
    (本机|)(暂无|没有|无)现金|现金不足: This machine has no cash.
    商业银行: commercial bank
    花旗银行: Citibank
    渣打银行: Standard Chartered Bank
    东亚银行: Bank of East Asia
    现金(业务|服务|柜台|区): cash counter
    非现金(业务|区): non-cash services
    (网上|电子|手机)银行: online banking
    (取号|排队|叫号)机: queue ticket machine
    插卡(口|处): card slot
    (外汇|外币)(牌价|汇率)|汇率: exchange rates
    (个人|对私)业务: personal banking
    (公司|对公)业务: business banking
    (贵宾|财富)(理财|管理)中心: wealth management center
    (请|)插(入|)(银行|)卡: Insert your card.
    (请|)输入密码: Enter your PIN.
    (出钞|取款|存款|入钞)口: cash slot
    (凭条|回单)(口|出口|): receipt slot
    (请|)(注意|)(遮挡|保护)(好|)(您的|)密码: Shield your PIN.
    支行|分行|分理处: bank branch

- topic:
    category: name
    meaning: "This is a place to eat or drink: {phrase}."
    steps:
      - Ask for the menu (菜单) and scan it to see dishes and prices.
      - Tell staff about any allergy before you order.
  terms:
    餐厅|餐馆|饭馆|酒家|酒楼|菜馆|食府|饭庄|餐饮: restaurant
    饭店: restaurant or hotel
    中餐(厅|): Chinese restaurant
    西餐(厅|): Western restaurant
    快餐(店|厅|): fast food restaurant
    自助餐(厅|): buffet restaurant
    茶餐厅: Hong Kong-style cafe
    食堂: cafeteria
    美食(城|广场): food court
    (美食|小吃|餐饮)(街|一条街): food street
    小吃(店|城|): snack shop
    面馆|面庄: noodle restaurant
    火锅(店|城|): hot pot restaurant
    烧烤(店|城)|烤肉(店|)|烤串: barbecue restaurant
    饺子(馆|店): dumpling restaurant
    包子(铺|店): steamed bun shop
    粥(店|铺): congee restaurant
    烤鸭店: roast duck restaurant
    家常菜: home-style cooking
    川菜(馆|): Sichuan cuisine
    湘菜(馆|): Hunan cuisine
    粤菜(馆|): Cantonese cuisine
    东北菜: Northeastern cuisine
    (日本|日式)料理|日料: Japanese restaurant
    (韩国|韩式)料理: Korean restaurant
    素食(馆|餐厅|): vegetarian restaurant
    咖啡(厅|馆|店|屋): coffee shop (cafe)
    茶(馆|楼|室|社|艺): teahouse
    奶茶(店|)|茶饮: milk tea shop
    酒吧: bar
    (面包|蛋糕|西饼|糕点)(店|房|屋|坊)|烘焙(坊|): bakery
    甜品(店|站|): dessert shop
    麦当劳: McDonald's
    肯德基: KFC
    必胜客: Pizza Hut
    汉堡王: Burger King
    星巴克(咖啡|): Starbucks Coffee
    瑞幸(咖啡|): Luckin Coffee
    海底捞: Haidilao hot pot
    全聚德: Quanjude roast duck
    蜜雪冰城: Mixue ice cream and tea
    沙县小吃: Shaxian snacks
    (麻辣烫|串串香)(店|): spicy hot pot skewers
    拉面(馆|店|): hand-pulled noodles
    米(线|粉)(店|馆): rice noodle shop
    (海鲜|)(大排档|排档): open-air restaurant
    (比萨|披萨)(店|): pizza
    寿司(店|): sushi
    炸鸡(店|): fried chicken
    熟食(店|)|卤味: deli
    吉野家: Yoshinoya
    德克士: Dicos fried chicken
    赛百味: Subway sandwiches
    真功夫: Real Kungfu fast food
    味千(拉面|): Ajisen Ramen noodles
    呷哺呷哺: Xiabu Xiabu hot pot
    小肥羊: Little Sheep hot pot
    东来顺: Donglaishun hot pot
    庆丰包子(铺|): Qingfeng steamed bun shop
    好利来: Holiland bakery
    味多美: Wedome bakery
    稻香村: Daoxiangcun pastries
    哈根达斯: Haagen-Dazs ice cream
    喜茶: Heytea tea shop
    奈雪的茶: Nayuki tea shop
    霸王茶姬: Chagee tea shop
    周黑鸭: Zhou Hei Ya spiced duck
    绝味(鸭脖|): Juewei spiced duck
    老乡鸡: Laoxiangji fast food
    华莱士: Wallace fried chicken
    上岛咖啡: UBC Coffee
    农家(菜|乐|院|饭): farmhouse restaurant
    私房菜: private kitchen restaurant
    土菜(馆|): country-style restaurant
    (早餐|早点)(店|铺): breakfast shop
    小炒: stir-fried dishes
    盖(浇|)饭: rice with toppings
    鸡公煲: chicken casserole
    砂锅: clay pot dishes
    牛排(馆|店): steakhouse
    酒馆: pub
    咖啡吧|水吧: drinks bar
    夜宵|宵夜: late-night food
    永和(大王|豆浆): Yonghe fast food

- topic:
    category: name
    title: Halal food
    meaning: This place says that it serves halal food.
    steps:
      - Look for the halal certificate, and confirm with staff.
  terms:
    清真(餐厅|食品|饭店|): halal

- topic:
    category: name
    meaning: "This is a shop: {phrase}."
    steps:
      - Go in if it has what you need. Most shops take Alipay, WeChat Pay or cash.
  terms:
    商店|商铺|店铺|商行|店: shop
    超市: supermarket
    便利店|小卖(部|店): convenience store
    商场|商城|购物(中心|广场): shopping mall
    百货(商场|大楼|商店|公司|): department store
    专卖(店|): specialty store
    专营店: authorized store
    旗舰店: flagship store
    连锁(店|): chain store
    分店: branch store
    市场: market
    (菜|农贸)市场: food market
    批发市场: wholesale market
    夜市: night market
    书店|书城|书屋: bookstore
    新华书店: Xinhua Bookstore
    报刊亭|报亭: newsstand
    文具(店|)|文化用品|办公用品: stationery and office supplies
    眼镜(店|城|行|): eyeglasses shop
    (鲜|)花店: flower shop
    水果(店|超市): fruit shop
    烟酒(店|行|超市|)|名烟名酒: tobacco and liquor shop
    茶(庄|叶店|行): tea shop
    五金(店|): hardware store
    (服装|服饰|时装)(店|): clothing store
    鞋(店|城|业): shoe store
    珠宝(店|行|)|金店|首饰: jewelry store
    (礼品|纪念品|文创)(店|商店): gift shop
    (土|)特产(店|): local specialties
    (电器|家电)(城|商场|): electrical appliances
    (电脑|电子|数码)(城|广场|市场): electronics market
    家(具|居)(城|店|广场|): furniture store
    (福利|体育|中国福利|中国体育|)彩票: lottery
    家乐福: Carrefour
    沃尔玛: Walmart
    屈臣氏: Watsons
    宜家(家居|): IKEA
    优衣库: Uniqlo
    全家便利店: FamilyMart
    罗森: Lawson
    苏宁(电器|易购): Suning electronics
    国美(电器|): Gome electronics
    (母婴|孕婴)(店|用品): baby store
    (体育|运动|户外)用品(店|): sporting goods
    宠物(店|用品|医院): pet store
    (副食|食品|粮油)(店|商店|品): grocery store
    (古玩|古董)(城|市场|店|): antiques
    (琴|乐器)(行|店): musical instruments
    (自行|电动|)车行: bicycle and scooter shop
    手机(店|卖场|城|广场): phone store
    商业(街|中心|广场): shopping area
    华联(超市|商厦|): Hualian supermarket
    中百(仓储|超市): Zhongbai supermarket
    武商(量贩|广场): Wushang store
    京客隆: Jingkelong supermarket
    联华(超市|): Lianhua supermarket
    欧尚: Auchan supermarket
    量贩(店|): discount store
    物美(超市|): Wumart supermarket
    永辉(超市|): Yonghui supermarket
    大润发: RT-Mart supermarket
    华润万家: Vanguard supermarket
    盒马(鲜生|): Freshippo supermarket
    麦德龙: Metro wholesale store
    万达广场: Wanda Plaza mall
    名创优品: Miniso
    无印良品: Muji
    迪卡侬: Decathlon sporting goods
    李宁: Li-Ning sportswear
    安踏: Anta sportswear
    特步: Xtep sportswear
    耐克: Nike
    阿迪达斯: Adidas
    海澜之家: HLA menswear
    美特斯邦威: Metersbonwe clothing
    周大福: Chow Tai Fook jewelry
    老凤祥: Lao Feng Xiang jewelry
    天福茗茶: Tenfu tea shop
    吴裕泰: Wuyutai tea shop
    良品铺子: Bestore snack shop
    宝岛眼镜: Baodao eyeglasses shop
    商厦|商贸城: shopping center
    奥特莱斯|折扣店: outlet store
    卖场|大卖场: superstore
    专柜: brand counter
    门市(部|)|经营部|经销(部|处|店): sales outlet
    总店: main store
    直营店: company store
    加盟店: franchise store
    杂货(店|铺|)|日杂: general store
    零食(店|铺): snack shop
    饰品(店|): fashion accessories
    成人(用品|保健): adult products
    茗茶: fine tea
    书(吧|局|社|坊): bookstore
    花(坊|艺|卉): flower shop
    酒(行|庄|业): wine and liquor shop
    布(行|店): fabric shop
    鞋行|鞋柜: shoe store
    肉(店|铺): butcher
    二手(市场|店)|旧货(市场|): secondhand market

- topic:
    category: name
    meaning: "This business offers a service: {phrase}."
    steps:
      - Ask the price before you agree to anything.
  terms:
    理发(店|)|美发(店|厅|)|发廊|发型|造型: hair salon (barber)
    美容(院|店|): beauty salon
    美甲: nail salon
    按摩|推拿: massage
    足疗|足浴: foot massage
    洗浴(中心|)|桑拿: bathhouse
    (洗衣|干洗)(店|房|): laundry and dry cleaning
    照相馆|影楼|冲印|快照: photo studio
    图文(快印|)|快印|(打印|复印)店: print and copy shop
    网(吧|咖): internet cafe
    健身(房|中心|俱乐部|会所|): gym and fitness
    俱乐部|会所: club
    (电|)影(院|城): movie theater (cinema)
    旅行社: travel agency
    (房地产|地产|房产|置业)(中介|): real estate
    售楼(处|中心): property sales office
    保险(公司|): insurance
    证券(公司|): securities
    典当(行|): pawnshop
    (汽车维修|汽修)(厂|店|): car repair
    洗车(店|行|): car wash
    加油站: gas station
    中国石化: Sinopec gas station
    中国石油: PetroChina gas station
    (维修|售后|售后服务)(中心|站|点|部): repair center
    快递(站|点|柜|)|速递: express delivery
    物流: logistics
    邮局|邮政(局|所|支局|): post office
    中国邮政: China Post
    开锁|换锁: locksmith
    配钥匙: key cutting
    家政(服务|): housekeeping service
    链家(地产|): Lianjia real estate
    我爱我家: 5i5j real estate
    中国人寿(保险|): China Life insurance
    中国平安|平安保险: Ping An insurance
    中国人保: PICC insurance
    太平洋保险: China Pacific insurance
    顺丰(速运|快递|): SF Express delivery
    圆通(速递|快递): YTO Express delivery
    申通(快递|): STO Express delivery
    中通快递: ZTO Express delivery
    韵达(快递|): Yunda Express delivery
    菜鸟驿站: Cainiao parcel pickup
    新东方: New Oriental education
    修鞋|擦鞋|皮鞋美容: shoe repair and shine
    修车|自行车(修理|维修): vehicle or bicycle repair
    修表: watch repair
    手机(维修|修理): cell phone repair
    电脑(维修|修理): computer repair
    家电(维修|修理): appliance repair
    裁缝(店|)|改衣|缝纫: tailor and alterations
    汽车(美容|装饰): car detailing
    汽(车|)配(件|): auto parts
    补胎: tire repair
    租车|汽车租赁: car rental
    搬家(公司|): moving company
    中介: agency
    美容美发: beauty and hair salon
    烫(发|染)|染发: hair perms and coloring
    剪发|洗剪吹: haircut
    纹身|刺青: tattoos
    盲人按摩: massage by blind therapists
    水疗: spa
    婚纱摄影: wedding photography
    证件照: ID photos
    配镜|验光(配镜|): eye tests and glasses
    歌厅|卡拉OK|练歌房|量贩KTV: karaoke
    游戏厅|电玩(城|): game arcade
    舞厅|夜总会: nightclub
    废品(回收|收购)(站|): scrap recycling
    高价(回收|收购){noun}: We buy {noun} at high prices.
    宽带: broadband internet
    福彩|体彩|双色球: lottery
    学车: driving lessons
    浴池|澡堂: public bathhouse
    (移动|联通|电信|手机)(充值|缴费|交费): mobile phone top up
    (管道|下水道)疏通|疏通(下水道|管道): drain cleaning
    办证: document services
    上门(服务|): home visits
    上门维修: home repair service
    跆拳道: taekwondo
    发艺|发屋|剪艺: hair salon (barber)
    网络会所|网城: internet cafe
    宠物美容: pet grooming
    婚介(所|)|婚姻介绍(所|): matchmaking agency
    职介(所|)|职业介绍(所|): employment agency
    洗衣洗鞋: laundry and shoe cleaning
    保龄球(馆|): bowling
    密室逃脱: escape room
    画室: art studio
    自助洗衣(房|店|): laundromat
    加气站: gas filling station
    4S店: car dealership
    武术: martial arts

- topic:
    category: name
    meaning: "This is a mobile phone carrier: {phrase}."
    steps:
      - Bring your passport to buy a SIM card. Larger branches are more likely to register it.
  terms:
    中国移动(通信|): China Mobile
    中国联通: China Unicom
    中国电信: China Telecom
    营业厅: service hall

- topic:
    category: facility
    title: Pay here
    meaning: This shows where or how to pay.
    card_id: payment-scan-my-code
    steps:
      - Have your payment code or cash ready. Check the amount before you confirm.
  terms:
    收银(台|处|)|收款(台|处)|(结账|付款|缴费|收费)(处|台|窗口): cashier (checkout)
    自助(收银|结账|缴费)(机|区|): self-checkout
    (无|未)购物(通道|出口): exit without a purchase
    (可|欢迎|支持)(刷卡|使用银行卡): Bank cards accepted.
    (请|)扫码(支付|付款|缴费): Scan the QR code to pay.

- topic:
    category: rule
    meaning: "This limits how you can pay: {phrase}."
    card_id: payment-cash
    steps:
      - Check that you can pay this way before you order or buy.
  terms:
    (只|仅)(收|限|支持)现金: Cash only.
    (不收|不接受|不支持)现金: Cash not accepted.
    (不能|不可|不支持)刷卡: Cards not accepted.

- topic:
    category: rule
    title: Order by QR code
    meaning: Orders here are placed by scanning a QR code.
    card_id: payment-order-without-code
    steps:
      - Scan the code with WeChat or Alipay.
      - Ask staff to take your order if it does not work.
  terms:
    (请|)扫码(点餐|点单|下单): Scan the QR code to order.

- topic:
    category: facility
    meaning: "This is a promotion: {phrase}."
    steps:
      - Confirm the final price before you pay. 8折 means that you pay 80%, not that you get 80% off.
  terms:
    (全场|)1折: 90% off
    (全场|)2折: 80% off
    (全场|)(3|三)折: 70% off
    (全场|)(4|四)折: 60% off
    (全场|)(5|五)折: 50% off (half price)
    (全场|)(6|六)折: 40% off
    (全场|)(7|七)折: 30% off
    (全场|)(8|八)折: 20% off
    (全场|)(9|九)折: 10% off
    (全场|)(7.5|75|七五)折: 25% off
    (全场|)(8.5|85|八五)折: 15% off
    (全场|)(8.8|88|八八)折: 12% off
    (全场|)(9.5|95|九五)折: 5% off
    "{n}折": discount (pay {n} tenths of the price)
    满{n}(元|)减{n2}(元|): "{n2} yuan off when you spend {n}"
    买一(送|赠)一: Buy one, get one free.
    (第二件|第二杯)半价: Second one half price.
    特价|特惠|特卖: special price
    促销|优惠|打折|折扣|大减价: sale discount
    清仓|甩卖|清仓处理: clearance sale
    (盛大|隆重|)开业: grand opening
    新品(上市|): new arrivals
    "{n}折起": discounts (pay from {n} tenths of the price)
    (全场|)(5|五)折起: up to 50% off
    半价(优惠|销售): half price sale
    换季(清仓|特价|打折): end-of-season sale
    限时(抢购|优惠|特价|特惠): limited-time offer
    会员(价|专享|特价): member price
    买{n}(送|赠){n2}: Buy {n}, get {n2} free.
    大酬宾|酬宾: big sale
    (周年|)店庆: anniversary sale
    厂家直销: factory direct
    热(卖|销)(中|): best seller
    试营业: soft opening
    免费(品尝|试吃): free tasting
    免费(送货|配送)|送货上门: home delivery
    抽奖: prize draw

- topic:
    category: name
    meaning: "This is an advertisement: {phrase}."
    steps:
      - Carry on. It asks nothing of visitors.
  terms:
    招聘|诚聘|招工: Now hiring.
    (旺铺|店铺|门面|商铺)(出租|招租): shop for rent
    (房屋|房间|单间|有房)(出租|招租): rooms for rent
    出租|招租: for rent
    (旺铺|店铺|)转让|出售: for sale
    招商|招商加盟|加盟: business partners wanted
    招生: now enrolling
    广告位(招租|): advertising space
    招聘(启事|信息): "Job notice: now hiring."
    寻物启事: lost item notice
    寻人启事: missing person notice
    求购: wanted to buy
    求租: wanted to rent
    合租: shared rental
    家教: private tutoring

- topic:
    category: facility
    title: Opening hours
    meaning: This shows when the place is open.
    steps:
      - Check the days and times before you plan your visit. They use the 24-hour clock.
  terms:
    (营业|开放|开馆|开园|服务|办公|工作|参观)时间: opening hours
    (闭馆|闭园|关门|闭店)时间: closing time
    "{time}停止(入馆|入园|入场|入内|检票入园|检票入馆)": Last entry at {time}.
    "{time}停止售票": Ticket sales stop at {time}.
    停止(入馆|入园|入场)(时间|): last entry
    停止售票(时间|): ticket sales stop
    "{time}(闭馆|闭园|关门|清场)": Closes at {time}.
    "{time}(开馆|开园|开门)": Opens at {time}.
    (停止|结束)营业时间: closing time

- topic:
    category: facility
    meaning: "This says that the place is open: {phrase}."
    steps:
      - Check any printed days and times before you go in.
  terms:
    24小时(营业|服务|开放): Open 24 hours.
    (正在|正常|照常)(营业|开放)|营业中: Open.
    (已|现已)恢复(正常|)(营业|开放)|恢复正常(营业|开放): Open again.
    装修期间(正常|照常)营业: Open during renovation.

- topic:
    category: disruption
    title: Closed
    meaning: This place is closed, at least at some times.
    steps:
      - Check the printed dates and times. Come back when it reopens.
      - Ask staff about a refund if you already have a ticket.
  terms:
    "{noun}(暂停|停止|暂不|不对外|暂不对外|暂停对外)(营业|开放)": "{noun} closed."
    "{noun}(临时|暂时|已|将|)(关闭|封闭|闭馆|闭园|停业|歇业|闭店)": "{noun} closed."
    "{noun}(因|由于){noun2}(原因|需要|影响|)(临时|暂时|)(关闭|封闭|闭馆|闭园|停业|暂停营业|暂停开放)": "{noun} closed due to {noun2}."
    (暂停|暂不|暂不对外|暂停对外)(营业|开放)|(临时|暂时)(关闭|封闭|闭馆|闭园|停业): Temporarily closed.
    停止(营业|开放)|(已|)(关闭|封闭|闭馆|闭园|停业|歇业|闭店|打烊)|休息中: Closed.
    (不对外|未|不)开放: Not open to the public.
    (尚未|还未|暂未|未)(恢复|开始|正式|)(营业|开业|运营|开通)|(尚未|还未|暂未)(恢复|对外|)开放|未恢复开放: "Closed: not open yet."
    不再(营业|开放|对外开放)|永久(关闭|停业): Permanently closed.
    不对外营业: Not open to the public.
    暂不恢复(营业|开放): Still closed.
    (今日|今天|本日)(休息|不营业|不开放|店休|闭店|停业|闭馆): Closed today.
    (周末|双休日|周六日|周六周日)(休息|不营业|不开放|不办公): Closed on weekends.
    "{noun}(不营业|不开放|不办公|店休|休馆|休业)": "{noun}: closed."
    (周|星期)(日|天)休息: Closed on Sundays.
    (法定|)节假日休息: Closed on public holidays.
    (午休|午间休息)(时间|中|): Closed for lunch.
    (暂时|临时)离开|马上回来|外出中: Away for a moment.
    (盘点中|停业盘点|停业整顿|放假): Closed for now.
    (正在|停业)装修|装修(中|停业): Closed for renovation.

- terms:
    (恢复|重新)(开放|营业|开馆|开园): reopens
    即将(开业|开放|开幕)|敬请期待: "Not open yet: coming soon."
    不休息|无休|全年无休|不打烊: open every day
    (暂停|取消|停止)24小时(营业|服务|开放): No longer open 24 hours.
    (取消|不再|停止)免费停车: Parking is no longer free.
    不再(暂停|停止)(营业|开放): No longer closed.
    (未|没有)(停业|歇业): not closed
    (每天|每日)(开放|营业): open daily
    (不再|暂停|停止|取消)免费(开放|参观|入园|入场|): no longer free
    (吸烟区|吸烟室)(已|)(取消|撤销|关闭): There is no longer a smoking area.
    营业: open for business
    本店: this shop
    (内部|店面)装修: renovation
    商品|产品: goods
    会员: members
    发票: invoice
    小票: receipt
    批发: wholesale
    零售: retail
    销售|经销: sales
    代理: agent
    专业: professional
    精品: boutique
    时尚: fashion
    品牌: brand
    进口: imported
    进出口: import and export
    正宗: authentic
    老字号|中华老字号: time-honored brand
    特色: specialty
    风味: flavor
    美食: food
    早餐|早点: breakfast
    午餐: lunch
    晚餐: dinner
    外卖|外送: takeout and delivery
    订餐: meal orders
    点餐(处|区|台|): order here
    取餐(处|区|口|台|): food pickup
    餐具回收(处|): tray return
    包间|包厢|雅间: private room
    咖啡: coffee
    茶|茶叶: tea
    水果: fruit
    蔬菜: vegetables
    海鲜: seafood
    生鲜: fresh food
    面包: bread
    蛋糕: cake
    冷饮: cold drinks
    鲜花: flowers
    男装: menswear
    女装: womenswear
    童装: children's clothing
    内衣: underwear
    箱包|皮具: bags
    化妆品: cosmetics
    日用品|日用百货|生活用品: household goods
    玩具: toys
    图书: books
    音像: audio and video
    钟表: watches
    工艺品: handicrafts
    礼品: gifts
    电脑: computer
    笔记本(电脑|): laptop
    数码: digital products
    配件: accessories
    耗材: supplies
    建材: building materials
    装饰|装修: decoration
    维修|修理: repair
    回收: recycling
    租赁: rental
    打印: printing
    复印: photocopying
    传真: fax
    名片: business cards
    养生(馆|会所|堂): wellness spa
    养生|保健: health care
    娱乐: entertainment
    休闲: leisure
    购物: shopping
    生活: life
    理财: wealth management
    贷款: loans
    存款: deposits
    取款: cash withdrawal
    业务: services
    微软: Microsoft
    联想: Lenovo
    华为: Huawei
    银联: UnionPay
    售完|售罄|卖完: Sold out.
    (概不|恕不|不予)退换|不退不换: No returns or exchanges.
    谢绝(还价|议价): Fixed prices.
    (概不|恕不|谢绝)赊(账|欠): No credit given.
    小本(经营|生意): small business
    离(柜|店)概不负责: No claims after you leave the counter.
    (货|商品)(已|一经)售出|一经售出: once sold
    以旧换新: trade-in
    按需(取用|取餐|自取): Take only what you need.
    内设{noun}: "{noun} inside."
    雅座: private seating
    有座: seats available
    支持{noun}(支付|付款): "{noun} accepted."
    欢迎使用{noun}: Welcome to use {noun}.
    水暖: plumbing
    防盗门: security doors
    (墙|壁)纸: wallpaper
    桶装水: bottled water
    童鞋: children's shoes
    外贸: export goods
    雅思: IELTS
    托福: TOEFL
    (盛大|)开盘: homes now on sale
    鲜果: fresh fruit
    加饭: extra rice
    续杯: refills
    钱款: money
    分期(付款|): installments
    团购: group deals
    优惠券|代金券: coupons
    正品: genuine goods
    特许(经营|): licensed
    连锁机构: chain
    名品|名牌: famous brands
    家私: furniture
    床垫: mattresses
    木业|木材: lumber
    石材: stone
    管材|管业: pipes
    电动工具: power tools
    劳保(用品|): work safety supplies
    渔具: fishing tackle
    花鸟(市场|): flower and bird market
    水族: aquarium supplies
    办公(设备|家具): office equipment
    安防: security systems
    通讯器材: phone equipment
    助听器: hearing aids
    医疗器械: medical devices
    减肥|瘦身: weight loss
    隐形眼镜: contact lenses
    假发: wigs
    十字绣|刺绣: embroidery
    毛线: yarn
    牛仔(裤|): jeans
    西服|西装: suits
    羽绒服: down jackets
    皮草|皮衣: fur and leather
    袜(子|业): socks
    先(付款|买单|付费)后(用餐|消费|取餐): Pay first.
    取号: to take a number
    结账|买单: to pay the bill
    用餐|就餐: to dine
    购物(车|篮): shopping carts
    购物袋|塑料袋: shopping bags
    称重(处|台): weighing counter
    (最低|低)消(费|): minimum spend
    等位(区|): waiting for a table
    (请|)(取号|排队)(等位|等候叫号): Take a number and wait.
    (自助|)调料(区|台): sauce bar
    餐具: tableware
    酒水: drinks and alcohol
    啤酒: beer
    白酒: baijiu liquor
    香烟|烟草|卷烟: tobacco
    (不向|禁止向)未成年人(出售|销售|售)(烟酒|烟|酒): No sales of tobacco or alcohol to minors.
    饺子|水饺: dumplings
    面食|面条: noodles
    牛肉: beef
    羊肉: lamb
    烤鸭: roast duck
    烤鱼: grilled fish
    冰淇淋|冰激凌: ice cream
    果汁: juice
    牛奶|鲜奶: milk
    酸奶: yogurt
    乳业: dairy
    婚纱|婚庆: weddings
    窗帘: curtains
    布艺|家纺: home textiles
    灯(具|饰): lighting
    门窗: doors and windows
    陶瓷|瓷器: ceramics
    瓷砖: tiles
    卫浴|洁具: bathroom fittings
    轮胎: tires
    刻章: seal engraving
    (印刷|喷绘): printing
    (充值卡|电话卡|手机卡): phone cards
    (公话|话吧): call shop
    台球: billiards
    棋牌(室|): card and mahjong room
    瑜伽: yoga
    报刊|报纸: newspapers
