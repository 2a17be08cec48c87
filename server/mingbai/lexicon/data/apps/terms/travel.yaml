# Flights and hotels, as in Ctrip. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 2
  terms:
    - {zh: 机票|飞机票|航班|国内机票, en: flights, explanation: Searches and books plane tickets., is_also_printed: true}
    - {zh: 查询机票|搜索机票|搜索航班|机票查询, en: search flights, explanation: Lists the flights for your cities and date.}
    - {zh: 值机|值机选座|在线值机|办理值机|选座值机, en: check in for a flight, explanation: Chooses a seat. Passport holders may still need the counter., is_also_printed: true}
    - {zh: 航班动态, en: flight status, explanation: "Live times, gates and delays."}
    - {zh: 登机牌|电子登机牌, en: boarding pass, explanation: Show this at security and the gate., is_also_printed: true}
    - {zh: 添加乘机人|选择乘机人|乘机人, en: add passenger, explanation: Enter each name exactly as in the passport.}
    - {zh: 接送机|接送机/包车|接送站|接机|送机, en: airport or station transfer, explanation: Books a car with a driver.}
    - {zh: 酒店|酒店住宿|住宿|酒店民宿|订酒店, en: hotels, explanation: Searches and books rooms., is_also_printed: true}
    - {zh: 民宿|民宿/客栈|民宿公寓|客栈, en: homestays, explanation: Ask the host whether they can register foreign guests., is_also_printed: true}
    - {zh: 查询酒店|搜索酒店|查找酒店, en: search hotels, explanation: Lists the hotels for your dates.}
    - {zh: 选择房间|查看房型|房型, en: room types, explanation: Shows the rooms and prices.}
    - {zh: 联系酒店, en: contact the hotel, explanation: Calls or messages the front desk.}
    - {zh: 门票|景点门票|景点|门票/活动|景点游玩, en: attraction tickets, explanation: Books sights and activities., is_also_printed: true}
    - {zh: 地图找房|地图选房, en: find hotels on the map, explanation: Shows rooms by location.}
    - {zh: 住客点评|住客评价, en: guest reviews, explanation: What other guests say.}
    - {zh: 机+酒|机票+酒店, en: flight and hotel, explanation: Books both as a package.}
    - {zh: 汽车/船票, en: bus and ferry tickets, explanation: Opens coach and ferry booking.}
    - {zh: 问酒店, en: ask the hotel, explanation: Sends the hotel a message.}
    - {zh: 设施政策|设施/政策|设施详情, en: facilities and policies, explanation: Says whether foreign guests are accepted.}
    - {zh: 低价提醒|降价提醒, en: price alert, explanation: Tells you when the fare drops.}
    - {zh: 行程规划|行程助手, en: trip planner, explanation: Plans a route for you.}
    - {zh: 外币兑换, en: currency exchange, explanation: Reserves foreign cash., is_also_printed: true}
    - {zh: 续住, en: extend your stay, explanation: Adds nights to your booking., warning: adds_cost}
    - {zh: 联系房东, en: contact the host, explanation: Messages the owner.}

- role: button
  importance: 1
  terms:
    - {zh: 攻略|攻略/景点|旅游攻略, en: travel guides, explanation: Tips on what to see.}
    - {zh: 旅游|度假|旅游度假|跟团游, en: tours, explanation: "Package trips, usually guided in Chinese.", is_also_printed: true}
    - {zh: 自由行, en: flight and hotel packages, explanation: A trip without a guide.}
    - {zh: 一日游|周边游, en: day trips, explanation: Short tours nearby.}
    - {zh: 租车, en: car rental, explanation: Needs a Chinese driving permit., is_also_printed: true}
    - {zh: 包车, en: car with driver, explanation: Hires a driver by the day.}
    - {zh: 签证, en: visas, explanation: Visa services for trips abroad., is_also_printed: true}
    - {zh: 设施|酒店设施, en: facilities, explanation: What the hotel offers.}
    - {zh: 酒店政策|入住须知|订房必读, en: hotel policies, explanation: Check-in times and which guests are accepted.}
    - {zh: 行程|我的行程, en: trips, explanation: Your current and past journeys.}
    - {zh: 国内, en: domestic, explanation: Within mainland China., is_also_printed: true}
    - {zh: 海外|国际/港澳台|国际, en: international, explanation: Outside mainland China., is_also_printed: true}

- role: field
  importance: 2
  terms:
    - {zh: 入住|入住日期|入住时间, en: check-in, explanation: The day that you arrive.}
    - {zh: 离店|离店日期|退房|离店时间|退房时间, en: check-out, explanation: The day that you leave.}
    - {zh: 入住人|住客姓名|住客|入住人姓名, en: guest name, explanation: As in the passport that you will show.}
    - {zh: 房间数|房间数量, en: number of rooms, explanation: How many rooms you need.}
    - {zh: 预计到店|到店时间, en: arrival time, explanation: The room may be released if you come later.}
    - {zh: 价格/星级|星级, en: price and star rating, explanation: Filters the hotels.}
    - {zh: 位置区域|位置距离, en: area, explanation: Filters by district or landmark.}
    - {zh: 关键字/位置/品牌/酒店名|位置/品牌/酒店, en: "location, brand or hotel name", explanation: Type or paste what you are looking for.}
    - {zh: "{n}间房{n2}成人{n3}儿童|{n}间{n2}成人{n3}儿童", en: "{n} room(s), {n2} adult(s), {n3} child(ren)", explanation: Tap to change the rooms and guests.}
    - {zh: 特殊要求, en: special requests, explanation: "Optional wishes, which the hotel does not guarantee."}
    - {zh: 最晚到店|最晚到店时间|保留时间|房间保留至, en: latest arrival time, explanation: The room is held until then.}

- role: message
  importance: 3
  terms:
    - {zh: 不可取消|不可退|不可退改, en: non-refundable, explanation: You get nothing back if you cancel.}
    - {zh: 仅接待大陆居民|仅接待内宾|不接待外宾|仅限内宾|内宾, en: mainland Chinese guests only, explanation: This rate or hotel may refuse foreign passports. Ask before you book.}
    - {zh: 可接待外宾|接待外宾, en: accepts foreign guests, explanation: You can check in with a passport.}
    - {zh: 满房|已订完|订完, en: no rooms left, explanation: Choose other dates or another hotel.}
    - {zh: 预订成功, en: booking confirmed, explanation: Take a screenshot and bring your passport.}
    - {zh: 仅接待持中国大陆身份证的客人|该酒店仅接待持中国大陆身份证的客人|仅接待大陆客人|只接待大陆客人, en: guests with a mainland Chinese ID only, explanation: This hotel does not take foreign passports.}

- role: message
  importance: 2
  terms:
    - {zh: 托运行李|行李额|免费托运, en: checked baggage, explanation: The weight that your fare includes.}
    - {zh: 无免费托运行李|无免费托运, en: no free checked baggage, explanation: Bags cost extra on this fare.}
    - {zh: 手提行李, en: carry-on baggage, explanation: What you can take into the cabin.}
    - {zh: 机建燃油, en: airport and fuel fees, explanation: Added to the fare.}
    - {zh: 航站楼, en: terminal, explanation: Check it before you leave for the airport.}
    - {zh: 登机口, en: boarding gate, explanation: "It can change, so check the boards."}
    - {zh: 延误, en: delayed, explanation: The flight will leave late.}
    - {zh: 航班取消, en: flight canceled, explanation: Contact the airline to rebook.}
    - {zh: 航班号, en: flight number, explanation: Two letters and several digits.}
    - {zh: 经停, en: stopover, explanation: It stops on the way.}
    - {zh: 共享航班, en: codeshare, explanation: Another airline operates this flight.}
    - {zh: 起飞|起飞时间, en: departure (takeoff), explanation: Times are local and use the 24-hour clock.}
    - {zh: 准点率, en: on-time rate, explanation: How often this flight is punctual.}
    - {zh: 含税价|含税总价, en: price with taxes, explanation: Airport fees are included.}
    - {zh: "每间限住{n}人|可住{n}人", en: "up to {n} guests per room", explanation: More guests need another room.}
    - {zh: "{n}份早餐", en: "{n} breakfast(s)", explanation: Included in the price.}
    - {zh: 担保|需担保, en: guarantee required, explanation: You pay or hold money now to keep the room.}
    - {zh: 行李寄存, en: luggage storage, explanation: Bags can be left here.}
    - {zh: 有餐食|含餐食|有餐, en: meal included, explanation: A meal is served on this flight.}
    - {zh: 无餐食, en: no meal, explanation: No meal is served on this flight.}
    - {zh: 托运行李额, en: checked baggage allowance, explanation: The weight that you may check for free.}
    - {zh: "仅剩{n}间", en: "only {n} rooms left", explanation: Rooms left at this price.}
    - {zh: 取消政策|取消规则, en: cancellation policy, explanation: Says when canceling is free.}
    - {zh: 含双早|双早, en: breakfast for two included, explanation: Two breakfasts are in the price.}
    - {zh: 含单早|单早, en: breakfast for one included, explanation: One breakfast is in the price.}
    - {zh: "宜住{n}人", en: "sleeps {n}", explanation: How many guests fit.}

- role: message
  importance: 1
  terms:
    - {zh: "共{n}晚|{n}晚", en: "{n} night(s)", explanation: The length of your stay.}

- role: option
  importance: 2
  terms:
    - {zh: 经济舱, en: economy class, explanation: The standard cabin.}
    - {zh: 公务舱|头等舱|公务/头等舱|商务舱, en: business or first class, explanation: The premium cabins.}
    - {zh: 直飞|仅看直飞, en: nonstop, explanation: No stop on the way.}
    - {zh: 多程, en: multi-city, explanation: Several flights in one booking.}
    - {zh: 带儿童|携带儿童, en: with a child, explanation: Adds a child fare.}
    - {zh: 带婴儿|携带婴儿, en: with an infant, explanation: Adds an infant fare.}
    - {zh: 航意险|意外险|延误险|出行保障|航空意外险, en: travel insurance, explanation: An optional extra that is sometimes ticked for you., warning: adds_cost}
    - {zh: 无保障|不需要保障|放弃保障, en: no insurance, explanation: Books without the extra.}
    - {zh: 大床房|大床, en: double room (one large bed), explanation: One bed for two people.}
    - {zh: 双床房|双床|标准间|标间, en: twin room, explanation: Two separate beds.}
    - {zh: 单人间|单人房, en: single room, explanation: A room for one person.}
    - {zh: 家庭房|亲子房, en: family room, explanation: A room for adults and children.}
    - {zh: 套房, en: suite, explanation: A room with a living area.}
    - {zh: 钟点房|钟点, en: hourly room, explanation: "For a few hours, not overnight."}
    - {zh: 含早餐|含早|有早餐, en: breakfast included, explanation: Check for how many people.}
    - {zh: 无早餐|不含早|无早, en: no breakfast, explanation: Breakfast costs extra.}
    - {zh: 免费取消|限时免费取消, en: free cancellation, explanation: Only until the time shown.}
    - {zh: 无窗, en: no window, explanation: The room has no window.}
    - {zh: 有窗, en: has a window, explanation: The room has a window.}
    - {zh: 禁烟|无烟房, en: non-smoking, explanation: Smoking is not allowed.}
    - {zh: 立即确认, en: instant confirmation, explanation: The booking is confirmed at once.}
    - {zh: 特价机票|低价机票, en: discount flights, explanation: "Cheap fares, often with no baggage or refund."}
    - {zh: 特价酒店|特惠酒店, en: discount hotels, explanation: "Cheap rooms, often with no refund."}
    - {zh: 舱位|舱等, en: cabin class, explanation: 经济舱 is economy.}
    - {zh: 到店后付款|到店付款, en: pay at the hotel, explanation: A card may still be needed to hold the room.}
    - {zh: 早订优惠, en: early booking discount, explanation: Often not refundable.}
    - {zh: 时间排序, en: sort by time, explanation: Lists the earliest first.}
    - {zh: 价格排序, en: sort by price, explanation: Lists the cheapest first.}
    - {zh: 整套|整套房源, en: entire home, explanation: You get the whole place.}
    - {zh: 独立单间, en: private room, explanation: A room in a shared home.}
    - {zh: 欢迎度排序, en: sort by popularity, explanation: Lists the most booked first.}

- role: button
  importance: 3
  terms:
    - {zh: 去预定|在线预订|立即下订, en: book now, explanation: Opens the booking form.}
