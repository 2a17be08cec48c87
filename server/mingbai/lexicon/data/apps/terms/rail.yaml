# Train booking, as in 12306. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 查询车票|车票查询|搜索车票|查询车次|火车票查询, en: search train tickets, explanation: Lists the trains for your stations and date.}
    - {zh: 添加乘车人|选择乘车人|添加乘客|选择乘客|新增乘客|添加旅客|新增乘车人, en: add or select passenger, explanation: Enter each name and passport number exactly as printed.}
    - {zh: 候补|候补购票|提交候补|候补下单, en: join the waiting list, explanation: "This train is sold out. You pay now, get a seat if one frees up, and are refunded if none does.", warning: pays}
    - {zh: 改签, en: change ticket (rebook), explanation: Moves you to another train. A fee or fare difference may apply., warning: cancels, is_also_printed: true}
    - {zh: 退票, en: refund ticket, explanation: Cancels the ticket. The fee rises near departure., warning: cancels, is_also_printed: true}
    - {zh: 抢票|去抢票|立即抢票, en: try for a sold-out ticket, explanation: "The agent keeps trying to buy it. A seat is not guaranteed, and extras cost more.", warning: orders}
    - {zh: 预订|立即预订|订|预定|去预订|立即预定, en: book, explanation: Opens the booking form for this choice., is_also_printed: true}
    - {zh: 确认改签, en: confirm the ticket change, explanation: Replaces your ticket., warning: cancels}
    - {zh: 确认退票, en: confirm the ticket refund, explanation: Cancels your ticket., warning: cancels}

- role: button
  importance: 2
  terms:
    - {zh: 火车票|火车|高铁票|火车高铁, en: train tickets, explanation: Searches and books trains., is_also_printed: true}
    - {zh: 变更到站, en: change destination, explanation: Rebooks the ticket to another station., warning: cancels}
    - {zh: 车站大屏, en: station departure board, explanation: "Live departures, gates and delays."}
    - {zh: 时刻表|列车时刻表|经停站|经停信息, en: timetable and stops, explanation: Every stop with its times., is_also_printed: true}
    - {zh: 正晚点|正晚点查询, en: delay status, explanation: Shows whether a train is on time.}
    - {zh: 本人车票|我的车票, en: my tickets, explanation: Your tickets. Your passport is what gets you through the gate.}
    - {zh: 选座|在线选座|选座服务, en: choose seats, explanation: A and F are window seats. C and D are on the aisle.}
    - {zh: 候补订单, en: waiting list orders, explanation: "These are requests, not tickets."}
    - {zh: 餐饮特产|订餐, en: order food to your seat, explanation: Meals delivered on the train.}
    - {zh: 开售提醒|起售提醒, en: sale reminder, explanation: Alerts you when tickets go on sale.}
    - {zh: 常用联系人|常用旅客|常用信息, en: saved travelers, explanation: People whose details you entered before.}
    - {zh: 订返程|预订返程|购买返程, en: book the return trip, explanation: Searches for tickets back.}
    - {zh: 历史行程|历史订单, en: past trips and orders, explanation: What you booked before.}
    - {zh: 二维码检票|扫码检票, en: QR code for the gate, explanation: "With a passport, use the staffed gate.", is_also_printed: true}
    - {zh: 行程信息提示, en: trip information sheet, explanation: A reminder of your trip. It is not a ticket.}
    - {zh: 购乘意险|乘意险, en: buy accident insurance, explanation: Optional insurance for the trip., warning: adds_cost}
    - {zh: 显示票价|显示余票, en: show fares or seats left, explanation: Switches what the list shows.}
    - {zh: 站站查询, en: search by stations, explanation: Finds trains between two stations.}
    - {zh: 车次查询, en: search by train number, explanation: Finds one train's timetable.}
    - {zh: 余票查询, en: search available tickets, explanation: Shows the seats left.}
    - {zh: 监控余票|余票监控, en: watch for tickets, explanation: Alerts you when a seat is free.}
    - {zh: 订单跟踪, en: track the order, explanation: Shows its progress.}
    - {zh: 送票上门, en: ticket delivery, explanation: "Not needed: your passport is the ticket.", warning: adds_cost}

- role: button
  importance: 1
  terms:
    - {zh: 汽车票, en: bus tickets, explanation: Long-distance coaches., is_also_printed: true}
    - {zh: 船票, en: ferry tickets, explanation: Boats and ferries., is_also_printed: true}
    - {zh: 起售时间, en: sale start time, explanation: When tickets for a date go on sale.}
    - {zh: 票价查询, en: fare search, explanation: Looks up ticket prices.}
    - {zh: 遗失物品|遗失物品查找, en: lost property, explanation: Reports something left on a train., is_also_printed: true}
    - {zh: 重点旅客|重点旅客预约, en: special assistance, explanation: Books help for older or disabled passengers., is_also_printed: true}
    - {zh: 临时身份证明|临时身份证, en: temporary ID, explanation: For Chinese citizens who forgot their ID card., is_also_printed: true}
    - {zh: 计次定期票, en: multi-ride passes, explanation: For regular commuters.}
    - {zh: 铁路e卡通, en: rail e-card, explanation: "Scan-and-ride on some short lines, for residents."}
    - {zh: 报销凭证, en: expense receipt, explanation: "A receipt, not a ticket."}
    - {zh: 退改说明|退改签规则|退改规则|退改签, en: refund and change rules, explanation: The fees for canceling or changing.}
    - {zh: 出行服务, en: travel services, explanation: Station and onboard services.}
    - {zh: 铁路会员, en: railway membership, explanation: The rail loyalty program.}
    - {zh: 温馨服务, en: passenger help, explanation: Assistance and lost property.}
    - {zh: 空铁联运|空铁联程, en: air and rail tickets, explanation: Books a flight and a train together.}
    - {zh: 铁路商城, en: railway shop, explanation: Sells souvenirs and food.}
    - {zh: 雪具快运, en: ski gear delivery, explanation: Sends equipment ahead.}

- role: field
  importance: 3
  terms:
    - {zh: 出发地|出发站|出发城市|始发站, en: from (departure), explanation: Big cities have several stations. Check the full name.}
    - {zh: 到达地|到达站|到达城市|终点站, en: To (arrival), explanation: Big cities have several stations. Check the full name.}
    - {zh: 出发日期|乘车日期, en: departure date, explanation: Tap to pick the day.}
    - {zh: 乘车人|乘客|旅客|乘客信息|旅客信息, en: passenger, explanation: The name and number must match the passport.}
    - {zh: 出发车站, en: departure station, explanation: Big cities have several stations. Check the full name.}
    - {zh: 到达车站, en: arrival station, explanation: Big cities have several stations. Check the full name.}

- role: field
  importance: 2
  terms:
    - {zh: 车次, en: train number, explanation: "G, D and C trains are high-speed."}
    - {zh: 出发时间|发车时间|发时, en: departure time, explanation: Times use the 24-hour clock.}
    - {zh: 到达时间, en: arrival time, explanation: Times use the 24-hour clock.}
    - {zh: 席别|座席|席别类型|坐席, en: seat class, explanation: 二等座 is the standard class.}
    - {zh: 旅客类型|优惠类型|票种, en: ticket type, explanation: Choose 成人 for an adult.}
    - {zh: 优惠待类型, en: ticket type, explanation: Choose 成人 (adult).}
    - {zh: 通知手机, en: phone for notifications, explanation: Where booking messages are sent.}

- role: message
  importance: 2
  terms:
    - {zh: 有票, en: tickets available, explanation: You can book this class.}
    - {zh: 无票|售完|已售完, en: sold out, explanation: Try another train or class.}
    - {zh: 余票, en: tickets left, explanation: How many are still on sale.}
    - {zh: 检票口, en: boarding gate, explanation: Gates close several minutes before departure.}
    - {zh: 车厢, en: car, explanation: The number of your train car.}
    - {zh: 座位号|座位, en: seat, explanation: Your row and seat letter.}
    - {zh: 历时|耗时, en: trip duration, explanation: The total travel time.}
    - {zh: 票价, en: fare, explanation: The price for one person.}
    - {zh: 已出票|出票成功, en: ticket issued, explanation: Your booking is confirmed.}
    - {zh: 出票中|占座中, en: issuing ticket, explanation: Not confirmed yet. Wait for the result.}
    - {zh: 出票失败, en: ticket not issued, explanation: You have no ticket. Check the order for a refund.}
    - {zh: 列车停运, en: train canceled, explanation: Request a refund or another train.}
    - {zh: 停运|暂停运营, en: service suspended (not running), explanation: "Choose another train, station or route."}
    - {zh: 未出行|待出行, en: upcoming trips, explanation: Tickets that you have not used yet.}
    - {zh: 电子客票, en: e-ticket, explanation: Show your passport at the staffed gate.}
    - {zh: 复兴号, en: Fuxing train, explanation: The newest type of high-speed train.}
    - {zh: "{n}人候补", en: "{n} on the waiting list", explanation: A seat is not guaranteed.}
    - {zh: 同站换乘, en: transfer in the same station, explanation: You do not need to leave the station.}
    - {zh: 跨站换乘|不同站换乘, en: transfer between stations, explanation: You must cross town. Allow plenty of time.}
    - {zh: 次日|次日到达|次日达, en: arrives the next day, explanation: This runs overnight.}
    - {zh: 车票当日当次有效|限乘当日当次车, en: valid only for this train and date, explanation: Change the ticket if you will miss it.}
    - {zh: 总票价, en: total fare, explanation: The price of all the tickets.}
    - {zh: 未完成订单|未支付订单, en: unpaid orders, explanation: Seats are held only until the timer ends.}
    - {zh: 席位已锁定, en: your seat is held, explanation: Pay before the timer ends.}
    - {zh: 退票成功, en: ticket canceled for a refund, explanation: The money can take days to come back.}
    - {zh: 退票费|退票手续费, en: cancellation fee, explanation: Kept from your refund.}
    - {zh: 应退票款, en: fare to be refunded, explanation: What you get back after the fee.}
    - {zh: 已改签, en: ticket changed, explanation: This ticket was replaced by another.}
    - {zh: 已退票, en: ticket refunded, explanation: This ticket is no longer valid.}
    - {zh: 待兑现, en: on the waiting list, explanation: You do not have a ticket yet.}
    - {zh: 兑现成功, en: waiting list ticket issued, explanation: You now have a ticket.}
    - {zh: 兑现失败, en: waiting list failed, explanation: No seat became free.}
    - {zh: 截止兑现时间, en: waiting list deadline, explanation: It stops trying at this time.}

- role: message
  importance: 1
  terms:
    - {zh: "剩{n}张|余{n}张|仅剩{n}张", en: "{n} tickets left", explanation: Book soon.}
    - {zh: "{n}车{n2}号", en: "car {n}, seat {n2}", explanation: Your place on the train.}
    - {zh: 始, en: first station, explanation: The train starts here.}
    - {zh: 终, en: last station, explanation: The train ends here.}
    - {zh: 过, en: passing through, explanation: The train stops here on its way.}
    - {zh: 到时|到点, en: arrival time, explanation: When the train arrives.}
    - {zh: 发点, en: departure time, explanation: When the train leaves.}
    - {zh: 停留|停留时间, en: stop duration, explanation: How long the train waits.}
    - {zh: 运行时间|运行时长, en: travel time, explanation: How long the trip takes.}
    - {zh: 站序, en: stop number, explanation: The order of the stops.}

- role: option
  importance: 3
  terms:
    - {zh: 二等座|二等, en: second class, explanation: The standard seat on high-speed trains.}
    - {zh: 一等座|一等, en: first class, explanation: "A wider seat, four to a row."}
    - {zh: 商务座|商务|特等座, en: business class, explanation: "The most expensive seat, which often lies flat."}
    - {zh: 无座, en: standing (no seat), explanation: You can board but have no seat.}
    - {zh: 硬座, en: hard seat, explanation: The cheapest seat on slow trains.}
    - {zh: 硬卧|二等卧, en: hard sleeper, explanation: An open compartment with six bunks.}
    - {zh: 软卧|一等卧, en: soft sleeper, explanation: A closed compartment with four bunks.}
    - {zh: 只看高铁/动车|只看高铁|高铁动车|高铁, en: high-speed trains only, explanation: Hides the slow trains.}

- role: option
  importance: 2
  terms:
    - {zh: 软座, en: soft seat, explanation: A padded seat on slow trains.}
    - {zh: 动卧, en: high-speed sleeper, explanation: A bunk on an overnight bullet train.}
    - {zh: 高级软卧, en: deluxe soft sleeper, explanation: A private compartment with two bunks.}
    - {zh: 动车, en: bullet train (D), explanation: A little slower than a G train.}
    - {zh: 普通列车|普通车|普速|只看普通车, en: regular trains, explanation: Slower and cheaper trains.}
    - {zh: 只看有票|有票优先|仅看有票, en: only with tickets available, explanation: Hides sold-out trains.}
    - {zh: 直达, en: direct, explanation: No change on the way.}
    - {zh: 中转|换乘|中转换乘, en: transfer (connection), explanation: You change on the way. Allow plenty of time.}
    - {zh: 单程, en: one way, explanation: A ticket in one direction.}
    - {zh: 往返, en: round trip, explanation: Tickets there and back.}
    - {zh: 耗时最短|历时最短|用时最短, en: shortest trip, explanation: Sorts by travel time.}
    - {zh: 发时最早|最早出发|出发最早, en: earliest departure, explanation: Sorts by departure time.}
    - {zh: 靠窗|窗, en: window, explanation: A window seat.}
    - {zh: 过道|靠过道, en: aisle, explanation: An aisle seat.}
    - {zh: 下铺, en: lower berth, explanation: The bottom bunk.}
    - {zh: 中铺, en: middle berth, explanation: The middle bunk.}
    - {zh: 上铺, en: upper berth, explanation: The top bunk.}
    - {zh: 静音车厢, en: quiet car, explanation: No calls or loud audio.}
    - {zh: 接受无座, en: accept standing tickets, explanation: You may get a ticket with no seat.}
    - {zh: 优选一等座|优选一等, en: premium first class, explanation: Between first and business class.}
    - {zh: 智能动车|智能动车组, en: smart bullet train, explanation: A newer train with more amenities.}
    - {zh: 有票车次, en: trains with tickets available, explanation: Hides sold-out trains.}
    - {zh: 卧铺, en: sleeper, explanation: A bunk for an overnight trip.}
    - {zh: 积分兑换, en: redeem points, explanation: Pays with loyalty points.}
    - {zh: 仅看直达|只看直达, en: direct only, explanation: Hides trips with a change.}
    - {zh: 高铁优先, en: high-speed trains first, explanation: Lists the fast trains at the top.}
    - {zh: 加速包|光速抢票, en: paid priority for sold-out tickets, explanation: An agent's extra. It does not guarantee a seat., warning: adds_cost}
    - {zh: 出发最晚|最晚出发, en: latest departure, explanation: "Sorts by departure time, latest first."}
    - {zh: 车型|车次类型, en: train or vehicle type, explanation: Filters by kind of train or car.}
    - {zh: 跨站|多买几站, en: buy a longer trip, explanation: Buys extra stops to get a seat on a sold-out train., warning: adds_cost}
    - {zh: 极速出票|优先出票, en: priority ticketing, explanation: A paid extra that you do not need., warning: adds_cost}
    - {zh: 普通预订, en: standard booking, explanation: Books without paid extras.}
