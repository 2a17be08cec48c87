# Rail, metro, bus, air and taxi travel. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: disruption
    title: Gate changed
    meaning: The boarding gate or platform has changed.
    card_id: help-find-gate
    steps:
      - Go to the new gate now. Check that the train or flight number matches your ticket.
      - Confirm the gate on the departure board or with staff.
  terms:
    "{noun}检票口(变更|更改|调整|改|临时调整|临时变更)(为|至|到){code}(检票口|号检票口|)": "{noun}: ticket gate changed to {code}."
    检票口(变更|更改|调整|改|临时调整|临时变更)(为|至|到){code}(检票口|号检票口|)|改(在|到|至|由){code}(号|)检票口(检票|): Ticket gate changed to {code}.
    "{noun}登机口(变更|更改|调整|改)(为|至|到){code}(登机口|号登机口|号|)": "{noun}: boarding gate changed to {code}."
    登机口(变更|更改|调整|改)(为|至|到){code}(登机口|号登机口|号|)|改(在|到|至){code}(号|)登机口(登机|): Boarding gate changed to {code}.
    (检票口|登机口)由{code}(号|)(变更|更改|调整|改)(为|至|到){code2}(号|): Gate changed from {code} to {code2}.
    "{noun}(检票口|登机口)由{code}(号|)(变更|更改|调整|改)(为|至|到){code2}(号|)": "{noun}: gate changed from {code} to {code2}."
    (检票口|登机口)(变更|更改|调整): Gate changed.
    "{noun}(改在|改至|改到|改为|调整至|调整到){code}(号|)(检票口|登机口)(检票|登机|)": "{noun}: gate changed to {code}."
    站台(变更|更改|调整): Platform changed.

- topic:
    category: disruption
    title: Delay
    meaning: A train or flight is running late.
    card_id: help-change-ticket
    steps:
      - Check the number against your ticket. Stay near the gate, as the delay can shrink.
      - Ask staff to rebook (改签) if you will miss a connection.
  terms:
    (预计|)(晚点|延误)(约|大约){noun}: Delayed by about {noun}.
    (预计|)(晚点|延误){noun}: Delayed by {noun}.
    "{noun}(预计|)(晚点|延误)(约|大约){noun2}": "{noun} delayed by about {noun2}."
    "{noun}(预计|)(晚点|延误){noun2}": "{noun} delayed by {noun2}."
    "{noun}(晚点|延误)(运行|)": "{noun} delayed."
    晚点|延误: Delayed.
    "{noun}(因|由于){noun2}(原因|影响|)(晚点|延误)": "{noun} delayed due to {noun2}."
    晚点未定|(晚点|延误|起飞)时间(待定|未定): Delayed, with no new time yet.

- topic:
    category: disruption
    title: Service canceled
    meaning: A train, flight or other service is canceled or suspended.
    card_id: help-change-ticket
    steps:
      - Check the number and date against your ticket.
      - Ask staff to rebook (改签) or refund (退票). Take your passport to the counter.
  terms:
    "{noun}(停运|停开|停航|停驶|临时停运|暂停运营|暂停运行|停止运行)": "{noun} canceled or suspended."
    "{noun}(取消|已取消)": "{noun} canceled."
    停运|停开|停航|停驶|临时停运|暂停运营|暂停运行: Service canceled or suspended.
    取消|已取消: Canceled.
    取消{noun}: "{noun} canceled."
    "{noun}(因|由于){noun2}(原因|影响|)(停运|停开|停航|取消|暂停运营)": "{noun} canceled due to {noun2}."

- topic:
    category: disruption
    title: Boarding closed
    meaning: Boarding or check-in has closed.
    card_id: help-change-ticket
    steps:
      - Check whether this is your train or flight.
      - Ask at the counter to rebook (改签) right away. Take your passport.
  terms:
    (已|)停止检票|检票(结束|停止)|停检: "Ticket gate closed: boarding has stopped."
    登机(结束|截止|口关闭)|停止登机: Boarding closed.
    值机(截止|结束)|停止值机: Check-in closed.

- topic:
    category: rule
    title: Gate closes early
    meaning: The gate or counter closes before the departure time.
    card_id: help-find-gate
    steps:
      - Be at the gate well before the printed cutoff. Late passengers are not let through.
  terms:
    (列车|)(开车|发车)前{n}分钟(停止|截止)(检票|进站|检票进站): Ticket gates close {n} minutes before departure.
    (列车|)(开车|发车)前{n}分钟(开始|)检票: Boarding starts {n} minutes before departure.
    (航班|)起飞前{n}分钟(停止|截止)(办理|)(值机|乘机手续|登机手续|值机手续): Check-in closes {n} minutes before departure.
    (航班|)起飞前{n}分钟(关闭登机口|停止登机|关闭舱门)|登机口(于|在|将于|)起飞前{n}分钟关闭: The boarding gate closes {n} minutes before departure.

- topic:
    category: disruption
    title: Boarding now
    meaning: Boarding is in progress.
    card_id: help-find-gate
    steps:
      - Go to the gate now if this is your train or flight.
      - Have your passport ready. At a station, use the staffed lane.
  terms:
    "{noun}(正在|开始|现在开始)(检票|登机)": "{noun} now boarding."
    (正在|开始|现在开始)(检票|登机)|检票中|登机中: Now boarding.
    (催促|最后)登机: Final boarding call.

- topic:
    category: disruption
    title: Station closed
    meaning: Trains do not stop at this station for now.
    card_id: help-other-exit
    steps:
      - Use the station before or after this one. Check the printed dates and times.
      - Ask staff for the best way to your destination.
  terms:
    (临时|)封站: Station closed.
    "{noun}(临时|)封站": "{noun} closed."
    (列车|)(通过不停车|不停靠|不停车通过|甩站|跳站|不停站): Trains do not stop.
    (列车|)(在|){noun}(通过不停车|不停靠|不停车|不停站): Trains do not stop at {noun}.

- topic:
    category: disruption
    title: Exit or entrance closed
    meaning: An exit or entrance is closed.
    card_id: help-other-exit
    steps:
      - Use another exit or entrance. Follow the 出口 (exit) signs.
      - Ask staff which one is nearest to your destination.
  terms:
    "{code}(号|)(出口|口|出入口|出站口)(临时|暂时|已|)(关闭|封闭|暂停使用|停用)": Exit {code} is closed.
    "{code}(号|)(出口|口|出入口|出站口)(因|由于){noun}(原因|需要|)(临时|暂时|)(关闭|封闭|暂停使用)": Exit {code} is closed due to {noun}.
    (本|此|该|)(出口|出入口|出站口)(临时|暂时|已|)(关闭|封闭|暂停使用|停用): This exit is closed.
    (本|此|该|)(入口|进站口)(临时|暂时|已|)(关闭|封闭|暂停使用|停用): This entrance is closed.

- topic:
    category: disruption
    title: Crowd control
    meaning: Entry is being limited because of crowds.
    steps:
      - Join the line and allow extra time.
      - Try a nearby station or entrance if you are in a hurry.
  terms:
    (采取|实施|)(限流|客流管制|客流控制)(措施|): Crowd control.
    客流(较大|过大|量大)|大客流: heavy crowds

- topic:
    category: disruption
    title: Service has ended
    meaning: There are no more trains or buses today.
    card_id: help-find-taxi
    steps:
      - Take a taxi or book a ride.
      - Check the first departure time (首班车) for tomorrow.
  terms:
    (今日|本站|本日|)(运营|运营服务)(已|已经|)结束|末班车已(过|开出|发出)|(已|)停止运营: Service has ended for today.

- topic:
    category: facility
    title: First and last trains
    meaning: This shows when the first and last services run.
    card_id: help-find-taxi
    steps:
      - Check the last departure for your direction. Arrive at least 10 minutes before it.
  terms:
    首末(班车|车|班)(时间|时刻表|): first and last train times
    首(班车|车|班)(时间|): first train
    末(班车|车|班)(时间|): last train
    运营时间: operating hours

- topic:
    category: facility
    title: Timetable
    meaning: This is a timetable (schedule) of departure times.
    steps:
      - Check the direction and the day first. Weekdays (工作日) and weekends often differ.
      - Read the times on the 24-hour clock. Many timetables list the hour, then its minutes.
  terms:
    (列车|运行|发车|班车|班次|)(时刻|时间)表: timetable
    发车间隔|行车间隔: time between departures

- topic:
    category: facility
    title: Seats available
    meaning: This shows how many tickets are still available on each train.
    card_id: help-book-with-passport
    steps:
      - Find your date and train. A number is the tickets left; 无 or 0 means sold out.
      - Buy at the ticket window with your passport.
  terms:
    余票(信息|查询|)|剩余(车票|票额|座位)|票额(信息|): remaining tickets
    无票: no tickets left
    有票: tickets available

- topic:
    category: facility
    meaning: "This is information for passengers on board or on the platform: {phrase}."
    steps:
      - Check the next stop and the direction against your route.
  terms:
    (本|此|这)侧(车门|)(开门|开启|打开|下车)|(将|)(开启|打开)本侧(车|)门: Doors open on this side.
    (对|另一)侧(车门|)(开门|开启|打开|下车): Doors open on the other side.
    (左侧|左边)(车门|)(将会|将|)(开门|开启|打开|下车)|(将|)(开启|打开)(左侧|左边)(车|)门: Doors open on the left.
    (右侧|右边)(车门|)(将会|将|)(开门|开启|打开|下车)|(将|)(开启|打开)(右侧|右边)(车|)门: Doors open on the right.
    (车门|屏蔽门|站台门)(即将|正在)关闭: The doors are closing.
    (列车|车辆|)即将(进站|到站|到达): The train is arriving.
    列车进站: Train approaching.
    (即将到达|前方到站(是|)|下一站是){place}: "Next stop: {place}."
    "{place}(到了|已到)": "This stop: {place}."
    (下一|后续)(班|趟|次)(列车|车)|下一(班|趟)|下(班|趟|次)(列车|车): next train
    (本|第一)(班|趟)(列车|车): this train
    "{n}分钟(后|)(到达|进站|到站)": Arrives in {n} minutes.
    (强|弱)冷车厢: cooler or warmer car
    区间车: short-route service
    (大站|)快车|直达(车|列车): express service

- topic:
    category: disruption
    title: Short delay
    meaning: The train is being held for a short time.
    steps:
      - Stay on board and listen for announcements. Do not force the doors.
  terms:
    (列车|)(临时停车|稍作停留|短暂停留|暂时停车|临时停靠): The train is stopping briefly.

- topic:
    category: disruption
    title: Do not board
    meaning: This train is not taking passengers.
    steps:
      - Stay on the platform, or get off, and wait for the next train.
  terms:
    (本次列车|本列车|本车|列车|)(不载客|停止载客|退出服务|退出运营|回库|回厂): This train is not in service.
    (请|)(全体|所有|全部)乘客下车: All passengers must get off.

- topic:
    category: rule
    title: Staffed lane
    meaning: Passport holders use the staffed lane, because many automatic gates read only Chinese ID cards.
    card_id: help-passport-lane
    steps:
      - Take your original passport to the staffed lane (人工通道).
      - Allow extra time. It is usually at one end of the gates.
  terms:
    人工(检票|验票|检票验票|)(通道|口): staffed lane
    人工(核验|验证|查验)(通道|口): staffed ID check lane
    人工(实名|实名制|身份)(验证|核验)(通道|口): staffed ID check lane
    (请|)刷(二代|本人|居民|)身份证(进站|检票|入园|): Scan your Chinese ID card.
    (实名制|实名)(验证|核验|验票)(口|处|通道|): ID check
    (自助|自动)(检票|验票|核验)(通道|口|闸机|机): automatic ticket gate

- topic:
    category: facility
    title: Security check
    meaning: There is a security check here.
    steps:
      - Put your bags on the scanner belt. Keep drinks in your hand, as staff may check them.
  terms:
    安检(口|处|区|通道|入口|)|安全检查: security check
    (请|)(主动|自觉|)(接受|配合)(安检|安全检查): Please go through the security check.
    逢包必(检|查): All bags are checked.
    (请|)试喝(一口|): Take a sip of your drink.
    液体(检测|检查): liquids check

- topic:
    category: rule
    title: Power bank rules
    meaning: There are restrictions on power banks and batteries.
    steps:
      - Check your power bank for the CCC (3C) mark and its capacity.
      - Keep it in your hand luggage, and ask staff before security.
  terms:
    充电宝(禁止|严禁|不得)托运|(禁止|严禁)托运(充电宝|锂电池): Power banks and batteries may not be checked in.
    (无|没有)(3C|CCC)(标识|标志|认证)(的|)充电宝: power banks without a 3C mark

- topic:
    category: facility
    title: Ticket gate
    meaning: This shows where tickets are checked for boarding.
    card_id: help-find-gate
    steps:
      - Match the gate and train number with your ticket.
      - Use the staffed lane with your passport.
  terms:
    "{code}(号|)检票口|检票口{code}": Ticket Gate {code}
    检票(口|处): ticket gate
    进站(通道|大厅): way to the trains
    (验证|验票)(口|处): ticket and ID check
    进站口: station entrance

- topic:
    category: facility
    meaning: "This is where passengers wait for their train or bus: {phrase}."
    card_id: help-find-gate
    steps:
      - Watch the departure board for your number and gate.
  terms:
    候车(室|厅|区|大厅): waiting room
    (软席|软卧|贵宾|军人)候车(室|区): special waiting lounge
    (母子|母婴)候车区|母子候车室: waiting area for parents with babies
    "{code}(号|)候车(室|厅|区)|第{code}候车室": Waiting Room {code}

- topic:
    category: facility
    meaning: "This points to a platform: {phrase}."
    steps:
      - Check the train number or direction before you board.
  terms:
    "{code}(号|)站台|站台{code}": Platform {code}
    站台|月台: platform

- topic:
    category: facility
    meaning: "This shows the direction of travel: {phrase}."
    steps:
      - Check that your stop is on this side. The name shown is usually the last stop.
  terms:
    (列车|本次列车|)(开往|往|去往|驶往){place}(方向|)|{place}方向: Toward {place}.
    下一站{place}|下站{place}: "Next stop: {place}."
    终点站{place}: "Last stop: {place}."
    列车运行前方(是|到站是){place}: "Next stop: {place}."
    下一站|下站: next stop
    终点站|终到站: last stop
    (始发|起点)站: first stop
    (列车|)(运行|行驶|行车)方向: direction of travel

- topic:
    category: facility
    title: Transfer
    meaning: This shows the way to another line.
    steps:
      - Follow the color and number of your next line.
  terms:
    换乘{noun}: Transfer to {noun}.
    换乘(通道|站|大厅|)|中转(换乘|)|便捷换乘: transfer

- topic:
    category: rule
    title: Transfer outside the gates
    meaning: To change lines here you must leave the station and enter again.
    steps:
      - Exit through the gates and follow the signs. You may have to pay again.
  terms:
    (出站|站外)换乘: Exit the station to transfer.

- topic:
    category: facility
    meaning: "This is a metro (subway) sign: {phrase}."
    steps:
      - Check the line number and direction against your route.
      - Expect a bag check at the entrance.
  terms:
    (地铁|轨道交通|){n}号线: Metro Line {n}
    地铁站: metro (subway) station
    地铁|轨道交通|城铁: metro (subway)
    轻轨: light rail
    有轨电车: tram
    磁悬浮|磁浮: maglev
    机场(快线|线|快轨): Airport Express
    (线路|线网|运营线路)(图|示意图): route map
    (站内|车站|周边|车站周边|站外)(示意|信息|街区|导向|地)图: station area map
    出(口|站)(信息|指引|导向): exit information
    票价(表|图): fare chart
    (充值|加值|售卡充值|售卡)(机|处|点): transit card top-up

- topic:
    category: facility
    title: Tickets
    meaning: This is where tickets are sold or changed.
    card_id: help-book-with-passport
    steps:
      - Have your passport ready. Machines may accept only Chinese ID cards.
      - Use a staffed window if a machine refuses you.
  terms:
    售票(处|厅|窗口|口|大厅|亭)|票务中心|购票(处|窗口): ticket office
    (自动|自助)(售票|购票|售取票|取票)(机|处|区|): ticket machine
    人工(售票|窗口)(处|窗口|): staffed ticket window
    取票(处|口|窗口): ticket pickup
    (退票|改签|退改签|退票改签)(处|窗口): refunds and ticket changes
    (火车票|机票|票务)代售(点|处): ticket agency
    (互联网|网络|网上|网购)取票(机|处|): pickup of tickets booked online
    (当日|当天)(车|)票: same-day tickets
    预售(票|): advance tickets

- topic:
    category: facility
    title: Service desk
    meaning: Staff here help with tickets, fares and directions.
    steps:
      - Show your ticket or ride code to the staff.
  terms:
    (客服|客户服务|乘客服务|旅客服务|顾客服务)(中心|台|处): customer service center
    补票(处|窗口|亭): fare adjustment
    (问讯|问询|咨询|询问)(处|台)|(总|综合|)服务台: information desk

- topic:
    category: facility
    meaning: "This points to trains or a railway station: {phrase}."
    steps:
      - Compare the full station name with your ticket. Big cities have several stations.
  terms:
    火车站: railway station
    高铁站: high-speed railway station
    中国铁路: China Railway

- topic:
    category: facility
    meaning: "This is a bus sign: {phrase}."
    steps:
      - Check the route number and direction before you board.
      - Have a ride code or exact change ready.
  terms:
    公交(车|)(站|站台|枢纽|总站|场站)|公共汽车站: bus stop
    (长途|)(汽车|客运|汽车客运)(站|总站): long-distance bus station
    "{n}路(公交|公交车|车|)": Bus {n}
    机场(大巴|巴士): airport bus
    (摆渡|接驳|穿梭)(车|巴士)|班车: shuttle bus
    无人售票: "No conductor: pay as you board."
    (不设|恕不)找(零|赎): No change given.
    (请|)自备零钱: Have exact change ready.
    前门上车: Board at the front door.
    后门下车: Leave by the rear door.
    (快速公交|公交专线)(站|): bus rapid transit
    (旅游|观光)专线: tourist bus route
    夜班(车|线)|夜间公交: night bus
    (上|下)车(请|)刷卡|上下车(均须|均需|请|)刷卡: Tap your card when you get on or off.
    (下车|到站)请按铃: Press the bell to get off.
    (本站|站点)(撤销|迁移|移至|临时取消): This stop has moved or closed.

- topic:
    category: facility
    title: Taxis and ride pickup
    meaning: This shows where to get a taxi or a booked ride.
    card_id: help-find-taxi
    steps:
      - Use the official line or pickup point. Ignore drivers who approach you.
      - Show the driver your destination in Chinese.
  terms:
    出租(车|汽车)(站|上客点|上车点|候车区|候客区|乘车处|停靠站|上客区|站点|扬招点): taxi stand
    出租(车|汽车)|的士|计程车: taxi
    网约车(上车点|上客点|上客区|候车区|乘车点): ride-hailing pickup
    网约车: ride-hailing
    (上客|上车)(点|区): pickup point
    (下客|落客|下车)(点|区): drop-off point
    空车: empty taxi (vacant)
    载客|重车|有客: occupied taxi
    起步价: base fare
    (打表|计价器): taxi meter
    手机尾号: last four digits of your phone number

- topic:
    category: facility
    meaning: "This is an airport or terminal sign: {phrase}."
    steps:
      - Follow the arrow. Keep your passport and boarding pass at hand.
  terms:
    "{code}(号|)航站楼": Terminal {code}
    航站楼|候机楼: terminal
    "{code}(号|)登机口|登机口{code}": Boarding Gate {code}
    登机口: boarding gate
    国内出发: domestic departures
    国际(及港澳台|港澳台|/港澳台|)出发: international departures
    国内到达: domestic arrivals
    国际(及港澳台|港澳台|/港澳台|)到达: international arrivals
    出发(层|大厅|厅|): departures
    到达(层|大厅|厅|): arrivals
    值机(柜台|区|岛|)|办理(乘机|登机)手续|办票(柜台|): check-in
    自助值机: self check-in
    行李(提取|领取)(处|厅|区|大厅|): baggage claim
    行李托运(处|)|托运行李: checked baggage
    (超规|超大|逾重)行李: oversize baggage
    行李(查询|服务): baggage inquiries
    行李转盘: baggage carousel
    航班(动态|信息): flight information
    (国际|国内)航班中转: connecting flights
    (不正常|延误)航班(服务|柜台): delayed flight desk
    行李打包(处|): baggage wrapping
    卫星厅: satellite terminal
    远机位(登机口|): bus boarding gates
    候机(厅|区|室|大厅): departure lounge
    转机|中转柜台: connecting flights
    贵宾(室|厅|休息室): VIP lounge
    免税店: duty-free shop
    (离境|)退税(处|点|): tax refund
    (飞|)机场: airport

- topic:
    category: facility
    title: Border control
    meaning: This is for passport control or customs.
    steps:
      - Have your passport and arrival card ready. Use the lane for foreigners (外国人).
      - Put your phone away. Photos are not allowed in this area.
  terms:
    边防检查|边检|出入境(边防|)检查: immigration inspection
    (中国|)海关: customs
    (卫生|检验|动植物|)检疫: quarantine
    外国人通道: foreigners' lane
    中国公民(通道|): Chinese citizens
    无申报通道: nothing to declare
    申报通道: goods to declare
    入境卡: arrival card
    过境免签: visa-free transit
    指纹(采集|留存): fingerprint collection
    口岸签证|落地签: visa on arrival

- topic:
    category: facility
    title: Luggage storage
    meaning: You can leave luggage here.
    steps:
      - Check the price and closing time. Keep the receipt, and take your passport with you.
  terms:
    (行李|小件|物品|自助)寄存(处|柜|)|寄存(处|柜)|存包(处|柜)|储物柜: luggage storage lockers

- topic:
    category: facility
    title: Lost and found
    meaning: This is the lost and found office.
    steps:
      - Show a photo of the item if you have one. Bring your passport.
  terms:
    失物招领(处|中心|): lost and found

- topic:
    category: facility
    meaning: "This tells you what to show: {phrase}."
    card_id: help-passport-lane
    steps:
      - Have it ready before you reach the gate. Your passport is your ID.
  terms:
    (请|)出示(有效|本人|)(身份证件|身份证|护照): Show your ID document.
    (请|)出示(车票|门票|乘车码|二维码|预约码|登机牌): Show your ticket or code.

- topic:
    category: rule
    title: Priority seating
    meaning: These seats or lanes are for people who need them.
    steps:
      - Give way to older, disabled or pregnant people and small children.
  terms:
    (爱心|老弱病残孕|老幼病残孕|优先)(专座|座位|座|专席|通道): priority seating or lane

- terms:
    "{code}次(列车|车|动车|高铁|旅客列车|)": train {code}
    "{code}(次|)航班|航班{code}": flight {code}
    "{n}(号|)(车厢|车)": Car {n}
    "{n}车{code}(号|座)": Car {n}, Seat {code}
    "{time}开": departs {time}
    "{time}到": arrives {time}
    (由|从|){place}(开往|飞往){place2}的{noun}: "{noun} from {place} to {place2}"
    (开往|飞往|前往){place}(方向|)的{noun}: "{noun} to {place}"
    (乘坐|乘){noun}的(旅客|乘客): passengers on {noun}
    (持|使用){noun}的(旅客|乘客|游客|观众)|持{noun}(旅客|乘客|游客): holders of a {noun}
    预计{time}(开车|发车|起飞|出发): Expected to depart at {time}.
    预计{time}到达: Expected to arrive at {time}.
    "{noun}(改为|变更为|调整为|调整至|改至){noun2}": "{noun} changed to {noun2}."
    "{noun}(恢复运营|恢复运行|恢复正常|正常运营|正常运行)": "{noun} running normally."
    (恢复|正常)(运营|运行)|恢复正常: Running normally.
    本站: this station
    车站: station
    站内: inside the station
    站厅(层|): concourse
    列车|火车: train
    本次列车: this train
    高铁: high-speed rail
    动车(组|): bullet train
    铁路: railway
    车次: train number
    航班: flight
    航班号: flight number
    航空(公司|): airlines
    公交(车|)|公共汽车|巴士|大巴: bus
    线路: route
    车厢: train car
    车门: doors
    屏蔽门|站台门: platform doors
    轨道: tracks
    闸机: ticket gates
    座位(号|): seat
    商务座: business class
    一等座: first class
    二等座: second class
    硬座: hard seat
    软座: soft seat
    硬卧: hard sleeper
    软卧: soft sleeper
    无座: standing, no seat
    上铺: upper berth
    中铺: middle berth
    下铺: lower berth
    餐车: dining car
    经济舱: economy class
    (公务|商务)舱: business class
    头等舱: first class
    登机牌: boarding pass
    登机时间: boarding time
    (开车|发车|出发|起飞)时间|开点: departure time
    到达时间|到点: arrival time
    目的地: destination
    状态: status
    正点|准点: On time.
    候车|正在候车: to wait for the train
    候补: waiting list, not a ticket
    车票: ticket
    票价: fare
    单程票: single-journey ticket
    (交通|公交|一)卡(通|): transit card
    乘车码: ride code
    (居民|二代|)身份证: Chinese ID card
    (有效|)(身份|)证件: ID document
    护照: passport
    签证: visa
    外籍|外国: foreign
    外国人|外宾|外籍人士: foreigners
    充电宝|移动电源: power banks
    锂电池: lithium batteries
    手推车: carts
    行李车: luggage carts
    码头: pier
    轮渡|渡轮: ferry
    入境: entering China
    出境: leaving China
    限乘当日当次车: Valid only on this train and date.
    仅供报销使用|报销凭证: Receipt only, not valid for travel.
    进站: to enter the station
    出站: to exit the station
    进出站|进出|出入: to enter and exit
    上车: to board
    下车: to get off
    上下车: to get on and off
    乘车: to ride
    乘坐|搭乘|乘: to take
    改乘|换乘: to change to
    检票|验票: to have your ticket checked
    购票|买票: to buy tickets
    取票: to collect tickets
    退票|办理退票(手续|): to get a refund
    改签|办理改签(手续|): to rebook
    退改签|办理退改签(手续|): to rebook or get a refund
    补票: to pay the fare difference
    充值: to top up
    投币: to insert coins
    登机: to board
    托运: to check in
    取出: to take out
    让座: to give up your seat
    合理安排(出行|行程|时间|出行时间): to plan your trip accordingly
    本站(开行|始发)的{noun}: "{noun} from this station"
    开行: to run
    始发: origin
    终到: destination
    途经|经停: via
    到站: arrival
    发车: departure
    班次: departures
    站名: station name
    车型: train type
    席别|座席|席位: seat class
    一等: first class
    二等: second class
    特等座: premier class
    动卧|卧铺: sleeper
    城际(铁路|列车|): intercity train
    普速(列车|): regular train
    复兴号: Fuxing high-speed train
    和谐号: Hexie high-speed train
    号线: line
    环线: loop line
    内圈: inner loop
    外圈: outer loop
    枢纽: transport hub
    客运: passenger transport
    东广场: East Square
    南广场: South Square
    西广场: West Square
    北广场: North Square
    (绿色|快速)通道: fast lane
    军人(依法|)优先: Military personnel have priority.
    重点旅客: passengers who need assistance
    商务(座|)候车(区|室): business class lounge
    (公安|临时身份证明|)制证(处|窗口|口): temporary ID office
    值班站长: duty station manager
    乘务员|列车员: train attendant
    接站|接客|接机: meeting arrivals
    送客|送站: seeing off passengers
    无(行李|包)通道: lane for people without bags
    宽通道|宽闸机: wide gate
    地标: floor marker
    (联络|对讲)(装置|器): intercom
    票卡: fare card
    纸质(车|)票: paper ticket
    电子客票: e-ticket
    纸币: banknotes
    硬币: coins
    零钱: small change
    找零: change
    出票口: ticket slot
    刷卡(区|处): tap your card here
    扫码(区|处|口): scan your code here
    全程: whole route
    分段(计价|收费): fare by distance
    单一票价|一票制: flat fare
    站牌: bus stop sign
    (即停即走|即停即离): "Drop-off only: no waiting."
    驶入: to drive in
    驶出|驶离: to drive out
    候客: to wait for passengers
    排队(候车|上车): to wait in line to board
    做好(下车准备|准备)|准备下车: to get ready to get off
    到达(站|地): destination station
    出发(站|地): departure station
    (购票|乘车|进站|安检|旅客|乘客)须知: passenger information
    (请|)(持|凭)票(进站|乘车|候车|上车): A ticket is required to enter.
    (一人一票|一人一卡): One ticket per person.
    (请|)(放入|插入|投入)车票: Insert your ticket.
    (出站|)请投票|回收车票: Insert your ticket to exit.
    头等舱休息室: first class lounge
    海关申报: customs declaration
    全列: whole train
    (请|)(取走|取回|收好)(您的|)(车票|证件|卡片): Take your ticket or card back.
    (请|)(放置|放入)(二代|)身份证: Place your Chinese ID card here.
    (请|)勿尾随: Do not follow others through the gate.
    车头: front of the train
    车尾: rear of the train
    排队(区|处): waiting line
    站点: stop
    (请|)(往|向)(车厢|)(中部|中间|后部|里面)(走|移动): Move down inside the car.
    以备(查验|检查): for inspection
    本车: this vehicle
