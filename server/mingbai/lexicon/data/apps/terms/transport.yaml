# Ride-hailing, maps, shared bikes and power banks. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 打车|叫车|约车|网约车|去打车, en: taxi (ride-hailing), explanation: Books a car to pick you up., is_also_printed: true}
    - {zh: 立即叫车|确认呼叫|立即呼叫|同时呼叫|立即打车|确认叫车|确认用车|现在叫车, en: call a car (request the ride), explanation: Books the ride types that are ticked. You pay after the trip., warning: orders}
    - {zh: 确认上车点, en: confirm pickup point, explanation: Sets where the driver will meet you.}
    - {zh: 联系司机|打电话给司机, en: contact the driver, explanation: Calls or messages the driver. Messages are easier to translate.}
    - {zh: 取消行程|取消叫车|取消用车|取消呼叫, en: cancel ride, explanation: Cancels the car. It may cost a fee once a driver accepts., warning: cancels}
    - {zh: 一键报警|紧急求助|110报警, en: emergency (call the police), explanation: Contacts the police with your trip details. Only for emergencies.}
    - {zh: 路线|查看路线|路线规划, en: route (directions), explanation: Shows ways to get there.}
    - {zh: 导航|开始导航, en: start navigation, explanation: Gives turn-by-turn directions.}
    - {zh: 到这去|去这里|到这里|去这儿|到这里去, en: go here (directions), explanation: Plans a route to this place.}
    - {zh: 步行导航, en: walking navigation, explanation: Gives turn-by-turn directions on foot.}
    - {zh: 扫码用车|扫码开锁|扫码骑行|扫码骑车|扫码解锁, en: scan to unlock and ride, explanation: Scans the bike's code. Charging starts when it unlocks., warning: starts_rental}
    - {zh: 确认开锁|立即开锁|开锁|立即用车, en: unlock, explanation: Unlocks the bike and starts the charge., warning: starts_rental}
    - {zh: 我要还车|还车|确认还车|结束骑行|结束用车, en: return the bike (end ride), explanation: Stops the charge. Park in a marked zone first.}
    - {zh: 扫码租借|扫码借|立即租借|租借|扫码充电|借充电宝|扫码借充电宝, en: scan to rent, explanation: Releases a power bank and starts the charge., warning: starts_rental}
    - {zh: 免押金租借|免押租借|信用免押|免押金, en: rent with no deposit, explanation: Needs a Chinese credit score. Otherwise choose the deposit., warning: auto_debits}
    - {zh: 押金租借|支付押金|交押金|缴纳押金, en: pay a deposit, explanation: "Holds a deposit, which you can claim back after returning it.", warning: pays}
    - {zh: 退押金|退还押金|押金退还, en: refund deposit, explanation: Returns your deposit to the way that you paid.}
    - {zh: 归还|我要归还|如何归还, en: return it, explanation: Push the power bank into any station of the same brand.}
    - {zh: 呼叫快车, en: call an Express car, explanation: Books a standard car. You pay after the trip., warning: orders}
    - {zh: 呼叫出租车, en: call a taxi, explanation: Books a metered cab., warning: orders}
    - {zh: 骑行导航, en: cycling navigation, explanation: Gives turn-by-turn directions by bike.}
    - {zh: 开始骑行, en: start riding, explanation: Begins the ride or its directions.}
    - {zh: 关锁|锁车|我要锁车, en: lock the bike, explanation: Check that the app shows the ride as ended.}
    - {zh: 呼叫专车, en: call a premier car, explanation: Books a more expensive car., warning: orders}
    - {zh: 呼叫顺风车, en: request a hitch ride, explanation: Asks a private driver going your way., warning: orders}
    - {zh: 结束行程, en: end the trip, explanation: Stops the charges.}
    - {zh: 去乘车|立即乘车, en: ride now, explanation: Opens the code for the gate or the bus.}

- role: button
  importance: 2
  terms:
    - {zh: 修改目的地|修改终点, en: change destination, explanation: Updates the route and fare.}
    - {zh: 行程分享|分享行程, en: share trip, explanation: Lets someone follow your ride., warning: shares_location}
    - {zh: 预约用车|预约打车|预约叫车, en: schedule a ride, explanation: Books a car for later.}
    - {zh: 代叫|帮人叫车|代叫车|换乘车人, en: book for someone else, explanation: The driver will call that person.}
    - {zh: 添加途经点|途经点, en: add a stop, explanation: Adds a place on the way.}
    - {zh: 滴滴出行|滴滴, en: DiDi, explanation: China's main ride-hailing service.}
    - {zh: 地图, en: map, explanation: Shows this on a map., is_also_printed: true}
    - {zh: 地铁图|线路图, en: metro map, explanation: The city's metro lines., is_also_printed: true}
    - {zh: 实时公交, en: live bus times, explanation: When the next bus comes.}
    - {zh: 退出导航|结束导航, en: exit navigation, explanation: Stops the directions.}
    - {zh: 搜周边|周边搜索, en: search nearby, explanation: Finds places around this one.}
    - {zh: 下车提醒|到站提醒, en: stop alert, explanation: Tells you when to get off.}
    - {zh: 卫生间|厕所|洗手间|公厕, en: restrooms, explanation: Finds toilets nearby., is_also_printed: true}
    - {zh: 药店, en: pharmacies, explanation: Finds pharmacies nearby., is_also_printed: true}
    - {zh: 医院, en: hospitals, explanation: Finds hospitals nearby., is_also_printed: true}
    - {zh: 单车|共享单车|青桔骑行|哈啰单车, en: shared bike, explanation: Rents a bicycle by the minute.}
    - {zh: 电单车|助力车|电动车, en: e-bike, explanation: An electric bike. It costs more and has stricter parking zones.}
    - {zh: 充电宝|共享充电宝, en: power bank, explanation: Rents a portable phone charger.}
    - {zh: 临时锁车|临时停车, en: pause and lock, explanation: Locks the bike while the charge keeps running.}
    - {zh: 骑行卡|购买骑行卡|月卡|畅骑卡, en: ride pass, explanation: "A prepaid pass, which often renews by itself.", warning: subscribes}
    - {zh: 故障上报|报修|车辆报修, en: report a fault, explanation: Reports a broken bike or charger.}
    - {zh: 输入编号|手动输入|输入车辆编号, en: enter the number, explanation: Use this if the code will not scan.}
    - {zh: 手电筒|打开手电筒|轻触照亮, en: flashlight, explanation: Lights up the code.}
    - {zh: 附近网点|附近门店|附近柜机, en: nearby locations, explanation: Shows branches or stations on a map.}
    - {zh: 停车点|还车点, en: parking spot, explanation: End the ride here to avoid a fee.}
    - {zh: 计费规则|收费标准|计价规则, en: pricing rules, explanation: The rate and any extra fees.}
    - {zh: 代人叫车|为他人叫车, en: book a ride for someone else, explanation: The driver will call that person.}
    - {zh: 骑车, en: ride a bike, explanation: Finds and unlocks a shared bike.}
    - {zh: 用车, en: use a vehicle, explanation: Starts booking a car or unlocking a bike.}
    - {zh: 出入口, en: entrances and exits, explanation: Lists the station's exits and what is near each., is_also_printed: true}
    - {zh: 途经线路|途经路线, en: lines that stop here, explanation: The metro or bus lines at this station.}
    - {zh: 首末班车|首末车|首末班时间, en: first and last service, explanation: When the line starts and stops each day., is_also_printed: true}
    - {zh: 换向|切换方向|反向, en: switch direction, explanation: Shows the line going the other way.}
    - {zh: 路线详情, en: route details, explanation: Every step of the way.}
    - {zh: 更多方案|其他方案, en: more routes, explanation: Other ways to get there.}
    - {zh: 顺路搜|沿途搜|沿途搜索, en: search along the route, explanation: Finds places on your way.}
    - {zh: 未来用时, en: travel time later on, explanation: Estimates the trip for another departure time.}
    - {zh: 报障|故障报修, en: report a problem, explanation: Reports a broken bike or charger.}
    - {zh: 寻车|响铃寻车|寻车铃, en: ring the bike, explanation: Makes it sound so that you can find it.}
    - {zh: 继续导航, en: continue navigation, explanation: Returns to the directions.}
    - {zh: 语音播报, en: voice guidance, explanation: Turns spoken directions on or off.}
    - {zh: 修改上车点, en: change the pickup point, explanation: Moves where the driver meets you.}
    - {zh: 更多操作, en: more actions, explanation: "Shows the other choices, such as canceling."}
    - {zh: 车辆故障, en: report a broken bike, explanation: Reports a fault so that you are not charged.}
    - {zh: 找停车点|查看还车点|附近停车点, en: find a parking spot, explanation: Shows where you may end the ride.}
    - {zh: 关锁后仍在计费|关锁未结费, en: still charging after locking, explanation: Reports a ride that did not end.}
    - {zh: 按线路购票, en: buy by line and station, explanation: "Pick your line, then your station.", is_also_printed: true}
    - {zh: 按票价购票, en: buy by fare, explanation: Pick a fare if you know it., is_also_printed: true}
    - {zh: 线路查询|路线查询, en: route search, explanation: Finds a line or a route.}
    - {zh: 高德打车, en: Amap taxi, explanation: Books a car from several companies.}
    - {zh: 确认到达, en: confirm arrival, explanation: Ends the ride.}
    - {zh: 设为起点|从这里出发|从这出发, en: set as the starting point, explanation: Plans a route from this place.}
    - {zh: 设为终点, en: set as the destination, explanation: Plans a route to this place.}
    - {zh: 站点查询, en: search stops, explanation: Finds a bus stop or a station.}
    - {zh: 换乘查询, en: route and transfer search, explanation: Plans a trip by bus or metro., is_also_printed: true}
    - {zh: 附近站点|附近车站, en: nearby stops, explanation: Lists the stops near you., is_also_printed: true}
    - {zh: 公交线路, en: bus routes, explanation: Lists bus lines., is_also_printed: true}
    - {zh: 出口信息, en: exit information, explanation: Lists the station's exits., is_also_printed: true}
    - {zh: 重新规划, en: reroute, explanation: Finds a new route.}
    - {zh: 开不了锁|无法开锁, en: cannot unlock, explanation: Reports a bike that stays locked.}

- role: button
  importance: 1
  terms:
    - {zh: 图层, en: map layers, explanation: Changes the map's style.}
    - {zh: 路况, en: traffic, explanation: Shows congestion.}
    - {zh: 定位|重新定位, en: locate me, explanation: Centers on where you are.}
    - {zh: 全览, en: route overview, explanation: Shows the whole route.}
    - {zh: 上报, en: report, explanation: Reports a road or map problem.}
    - {zh: 回家, en: go home, explanation: Routes to your saved home. You can save your hotel as home.}
    - {zh: 去公司|去单位, en: go to work, explanation: Routes to your saved workplace.}
    - {zh: 收藏夹|我的收藏, en: favorites, explanation: What you have bookmarked.}
    - {zh: 地图选点, en: pick on the map, explanation: Chooses a place by moving the pin.}
    - {zh: 加油站|加油, en: gas stations, explanation: Finds fuel nearby., is_also_printed: true}
    - {zh: 充电站, en: charging stations, explanation: Finds chargers for electric cars., is_also_printed: true}
    - {zh: 停车场|停车, en: parking, explanation: Finds parking nearby., is_also_printed: true}
    - {zh: 银行, en: banks, explanation: Finds banks and ATMs., is_also_printed: true}
    - {zh: 商场, en: malls, explanation: Finds shopping centers., is_also_printed: true}
    - {zh: 地铁站, en: metro station, explanation: Finds metro stations., is_also_printed: true}
    - {zh: 公交站, en: bus stop, explanation: Finds bus stops., is_also_printed: true}
    - {zh: 货车, en: truck, explanation: Routes for trucks., is_also_printed: true}
    - {zh: 摩托车, en: motorcycle, explanation: Routes for motorcycles., is_also_printed: true}
    - {zh: 探索, en: explore, explanation: Suggestions nearby.}
    - {zh: 高德地图, en: Amap, explanation: A Chinese map app.}
    - {zh: 百度地图, en: Baidu Maps, explanation: A Chinese map app.}
    - {zh: 哈啰, en: Hello (bikes and rides), explanation: A bike and ride service.}
    - {zh: 怪兽充电, en: Energy Monster (power banks), explanation: Return it to a station of the same brand.}
    - {zh: 偏好设置|出行偏好, en: preferences, explanation: Sets how routes or cars are chosen.}
    - {zh: 车主|车主服务, en: for drivers, explanation: Services for car owners.}
    - {zh: 城际拼车, en: intercity shared ride, explanation: Books a shared car to another city.}
    - {zh: 送货|货运|搬家, en: deliveries and moving, explanation: Books a van., is_also_printed: true}
    - {zh: 评价司机, en: rate the driver, explanation: Opens the rating form.}
    - {zh: 司机招募|成为司机|车主招募, en: become a driver, explanation: "For drivers, not passengers."}
    - {zh: 测距, en: measure distance, explanation: Measures between points on the map.}
    - {zh: 模拟导航, en: simulated navigation, explanation: Previews the route.}
    - {zh: 举报违停, en: report bad parking, explanation: Reports a badly parked bike.}
    - {zh: 骑行记录, en: ride history, explanation: Lists your past rides.}

- role: field
  importance: 3
  terms:
    - {zh: 你要去哪儿|您要去哪儿|你要去哪|您要去哪|去哪儿|你想去哪儿|想去哪|要去哪儿|你要去哪里|您想去哪里, en: "where to? (destination)", explanation: "Type or paste your destination, ideally in Chinese."}
    - {zh: 目的地|终点, en: destination, explanation: Where you are going. Paste the Chinese name.}
    - {zh: 上车点|上车地点|上车位置|推荐上车点, en: pickup point, explanation: Wait exactly here. Drag the map to move it.}
    - {zh: 起点, en: starting point, explanation: Where the trip begins.}
    - {zh: 查找地点、公交、地铁|搜索地点|搜地点|搜地点、查公交、找路线, en: "search places, buses and metro", explanation: Type or paste a place name.}
    - {zh: 我的位置|当前位置, en: my location, explanation: Where your phone is now.}
    - {zh: 输入你的目的地|输入目的地|请输入目的地|输入终点|请输入终点, en: enter your destination, explanation: Paste the Chinese name of the place.}
    - {zh: 目的车站|请选择目的车站, en: destination station, explanation: Choose the station where you get off.}
    - {zh: 到哪儿去|到哪里去|去哪里|想去哪儿|您想去哪儿, en: "where to? (destination)", explanation: Paste the Chinese name of the place.}
    - {zh: 你在哪儿|从哪儿出发|您在哪儿上车|从哪里出发|您在哪儿, en: "where from? (pickup point)", explanation: Sets where the trip starts.}

- role: field
  importance: 2
  terms:
    - {zh: 车辆编号|单车编号, en: bike number, explanation: It is printed under the QR code.}
    - {zh: 购票张数|张数, en: number of tickets, explanation: How many tickets to buy.}

- role: message
  importance: 3
  terms:
    - {zh: 手机尾号|尾号, en: last digits, explanation: Drivers ask for the last four digits of your phone number.}
    - {zh: 车牌号|车牌, en: license plate, explanation: Match it before you get in.}
    - {zh: 司机已到达|司机已到达上车点, en: the driver has arrived, explanation: Go to the pickup point now.}
    - {zh: 司机已接单|司机正在赶来, en: the driver is on the way, explanation: Wait at the pickup point.}
    - {zh: 正在呼叫|正在为您呼叫|等待应答|正在寻找司机, en: looking for a driver, explanation: "Wait, or tick more ride types."}
    - {zh: 附近暂无车辆|暂无司机接单, en: no cars nearby, explanation: Try other ride types or a taxi stand.}
    - {zh: 骑行中, en: ride in progress, explanation: You are being charged until you end the ride.}
    - {zh: 租借中|使用中, en: rental in progress, explanation: You are being charged until you return it.}
    - {zh: 禁停区, en: no-parking zone, explanation: Ending the ride here costs a fee.}
    - {zh: 运营区外|超出运营区|服务区外, en: outside the service area, explanation: Ride back in to avoid a fee.}
    - {zh: 调度费|车辆管理费, en: relocation fee, explanation: Charged for parking outside a marked zone.}
    - {zh: 还车成功|归还成功, en: returned, explanation: The rental has ended.}
    - {zh: 开锁失败, en: could not unlock, explanation: "Try another bike, and check that no ride started."}
    - {zh: 封顶|每日封顶, en: price cap, explanation: The most that you pay in the period shown.}
    - {zh: 可借, en: available to rent, explanation: Power banks are in stock here.}
    - {zh: 可还, en: returns accepted, explanation: There are empty slots here.}
    - {zh: 在这里上车|从这里上车|在此上车|上车, en: get in here (pickup point), explanation: Wait at this spot for the car.}
    - {zh: 司机即将到达, en: the driver is almost there, explanation: Go to the pickup point now.}
    - {zh: 等待接驾|等待司机接驾, en: waiting for pickup, explanation: The driver is coming. Go to the pickup point.}
    - {zh: 正在为你寻找车辆|正在为您寻找车辆|正在寻找车辆, en: looking for a car, explanation: No driver has accepted yet.}
    - {zh: 开锁中|正在开锁, en: unlocking, explanation: Wait for the lock to open.}
    - {zh: 开锁成功|解锁成功, en: unlocked, explanation: The ride and its charges have started.}

- role: message
  importance: 2
  terms:
    - {zh: 预估|预估价|预计费用, en: estimated fare, explanation: The final fare can differ.}
    - {zh: 行程中, en: trip in progress, explanation: You are on the way.}
    - {zh: 行程结束|行程已结束, en: trip ended, explanation: Check the fare and whether it is paid.}
    - {zh: 起步价, en: base fare, explanation: The minimum charge.}
    - {zh: 里程费, en: distance charge, explanation: The part of the fare for distance.}
    - {zh: 时长费, en: time charge, explanation: The part of the fare for time.}
    - {zh: 高速费|过路费, en: tolls, explanation: Added to the fare.}
    - {zh: 取消费, en: cancellation fee, explanation: Charged for canceling late.}
    - {zh: 首班|首班车, en: first service, explanation: The first departure of the day.}
    - {zh: 末班|末班车, en: last service, explanation: The last departure of the day.}
    - {zh: 可能错过末班车, en: you may miss the last service, explanation: Consider a taxi.}
    - {zh: "步行{n}米", en: "walk {n} m", explanation: The distance on foot.}
    - {zh: "步行{n}公里", en: "walk {n} km", explanation: The distance on foot.}
    - {zh: "{n}号线|地铁{n}号线", en: "Metro Line {n}", explanation: Follow this number on station signs.}
    - {zh: "开往{place}|往{place}方向|开往{place}方向", en: "toward {place}", explanation: "The last stop, which names the direction on platform signs."}
    - {zh: "{n}分钟一班|{n}分钟一班车|约{n}分钟一班|约{n}分钟一班车|{n}分钟/趟", en: "every {n} min", explanation: How often it runs.}
    - {zh: 即将到站, en: arriving soon, explanation: The bus or train is almost here.}
    - {zh: 暂未开通|建设中|在建, en: not open yet (under construction), explanation: You cannot use this yet.}
    - {zh: 封闭|临时封闭|暂时关闭, en: closed, explanation: Use another exit or route.}
    - {zh: 进站口|进站, en: station entrance, explanation: Where to go in.}
    - {zh: 出站口|出站, en: station exit, explanation: The exit letter matches the signs.}
    - {zh: 站内换乘, en: transfer inside the station, explanation: Stay inside the gates.}
    - {zh: 下车|下车点, en: get off, explanation: "Where to leave the bus, train or car."}
    - {zh: 押金已缴纳|已交押金, en: deposit paid, explanation: Claim it back when you are done.}
    - {zh: 拥堵, en: heavy traffic, explanation: Expect delays.}
    - {zh: 畅通, en: clear roads, explanation: No delays.}
    - {zh: 行程录音保护中|录音保护中, en: the ride is being recorded, explanation: Audio is recorded for safety.}
    - {zh: 骑行时长|骑行时间|用车时长, en: ride time, explanation: How long you have had the bike.}
    - {zh: 骑行距离, en: ride distance, explanation: How far you have gone.}
    - {zh: 停车时长, en: parking time, explanation: How long the car has been parked.}
    - {zh: 先乘车后付款|先乘后付, en: "ride first, pay later", explanation: The fare is charged after you exit.}
    - {zh: 已到站, en: arrived at the stop, explanation: The vehicle is at this stop.}
    - {zh: 等待发车, en: waiting to depart, explanation: The vehicle has not left the first stop.}
    - {zh: 定位中|正在定位, en: finding your location, explanation: "Wait, or turn on location services."}
    - {zh: 剩余电量, en: battery left, explanation: How much charge remains.}
    - {zh: 续航|预计续航, en: range, explanation: How far the battery will take you.}

- role: message
  importance: 1
  terms:
    - {zh: "{n}分钟|约{n}分钟", en: "{n} min", explanation: A length of time.}
    - {zh: "{n}小时{n2}分钟|{n}小时{n2}分|{n}时{n2}分", en: "{n} h {n2} min", explanation: A length of time.}
    - {zh: "{n}公里", en: "{n} km", explanation: A distance.}
    - {zh: "{n}月{n2}日", en: "month {n}, day {n2}", explanation: Chinese dates put the month first.}

- role: option
  importance: 3
  terms:
    - {zh: 快车|滴滴快车, en: express (standard car), explanation: An ordinary private car at the standard price.}
    - {zh: 出租车|的士, en: taxi, explanation: A licensed cab that charges by the meter.}
    - {zh: 专车|礼橙专车, en: premier (private car), explanation: A better car at a higher price.}
    - {zh: 拼车|特价拼车, en: shared ride (carpool), explanation: "Cheaper and slower, with other passengers."}
    - {zh: 特惠快车|特惠|惊喜特价, en: discount Express, explanation: A cheaper car that may take longer to come.}

- role: option
  importance: 2
  terms:
    - {zh: 顺风车, en: hitch (private carpool), explanation: "A lift with a private driver, arranged ahead."}
    - {zh: 经济型|经济, en: economy, explanation: The cheapest cars.}
    - {zh: 舒适型|优享|优享型, en: comfort, explanation: A roomier car.}
    - {zh: 豪华车|豪华型, en: luxury car, explanation: The most expensive cars.}
    - {zh: 六座商务|商务型|六座, en: six-seat van, explanation: For groups or a lot of luggage.}
    - {zh: 代驾, en: designated driver, explanation: A driver for your own car. This is not a taxi.}
    - {zh: 现在|现在出发, en: leave now, explanation: Travels right away.}
    - {zh: 一口价, en: fixed price, explanation: The fare is set before the trip. Tolls may be extra.}
    - {zh: 步行少|少步行, en: less walking, explanation: Prefers routes with short walks.}
    - {zh: 换乘少|少换乘, en: fewer transfers, explanation: Prefers routes with fewer changes.}
    - {zh: 时间短|最快, en: fastest, explanation: Prefers the quickest route.}
    - {zh: 地铁优先, en: prefer metro, explanation: Uses the metro where it can.}
    - {zh: 推荐路线|推荐方案, en: recommended route, explanation: The app's first choice.}
    - {zh: 躲避拥堵, en: avoid traffic, explanation: Steers around congestion.}
    - {zh: 打表计价|打表, en: metered fare, explanation: You pay what the taxi's meter shows.}
    - {zh: 个人支付, en: pay personally, explanation: "You pay, rather than a company account."}
    - {zh: 感谢费|加价|加小费, en: tip to attract a driver, explanation: An extra that you add to the fare., warning: adds_cost}
    - {zh: 愿意等待|继续等待, en: keep waiting, explanation: Continues looking for a driver.}
    - {zh: 全选车型, en: select all ride types, explanation: You may get a more expensive car., warning: adds_cost}
    - {zh: 不走高速, en: avoid highways, explanation: A route with no tolls.}
    - {zh: 单程票, en: single-trip ticket, explanation: Valid for one trip today.}
    - {zh: 一日票, en: one-day pass, explanation: Unlimited rides for one day.}
    - {zh: 三日票, en: three-day pass, explanation: Unlimited rides for three days.}
    - {zh: 愿拼, en: willing to share, explanation: "Other passengers may join, for a lower fare."}
    - {zh: 不拼车|独享, en: no sharing, explanation: The car is for your group only.}
    - {zh: 实时用车|现在用车, en: ride now, explanation: Books a car for right now.}
    - {zh: 最短距离|距离最短, en: shortest distance, explanation: Prefers the shortest route.}
    - {zh: 少收费|避免收费, en: fewer tolls, explanation: Avoids toll roads.}
    - {zh: 大众常选, en: most popular route, explanation: The route that most people take.}

- role: tab
  importance: 3
  terms:
    - {zh: 驾车|开车|自驾, en: drive, explanation: Routes by car., is_also_printed: true}
    - {zh: 公交|公共交通|公交地铁, en: public transit (bus and metro), explanation: Routes by bus and metro., is_also_printed: true}
    - {zh: 地铁, en: metro (subway), explanation: Routes by metro., is_also_printed: true}
    - {zh: 步行, en: walk, explanation: Routes on foot., is_also_printed: true}
    - {zh: 骑行, en: cycle (bike), explanation: "Routes by bicycle, or shared bikes."}
