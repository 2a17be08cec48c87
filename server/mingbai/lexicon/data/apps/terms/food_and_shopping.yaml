# Scan-to-order, delivery, reviews and shopping. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 点餐|点单|开始点餐|去点餐|立即点餐|点菜|扫码点餐|去点单|开始点单|立即点单|自助点餐, en: order food, explanation: Opens the menu., is_also_printed: true}
    - {zh: 选规格|选择规格|选套餐|选口味, en: "choose options (size, flavor)", explanation: Opens choices such as size and spice before adding the item.}
    - {zh: 选好了|点好了, en: done choosing, explanation: Goes on to review your order.}
    - {zh: 加菜|继续点餐|继续加菜|继续点单, en: add more dishes, explanation: Goes back to the menu to add to your order., is_also_printed: true}
    - {zh: 呼叫服务员|呼叫服务|服务铃, en: call a server, explanation: Asks staff to come to your table.}
    - {zh: 加入购物车|加购|加入购物袋, en: add to cart, explanation: Adds the item. You do not pay yet.}
    - {zh: 购物车|购物袋|已选商品|已点菜品, en: shopping cart, explanation: What you have chosen so far.}
    - {zh: 外卖|外送|美团外卖|外卖配送|饿了么|外卖到家, en: food delivery, explanation: Orders food to your address., is_also_printed: true}
    - {zh: 我要加菜, en: add more dishes, explanation: Reopens the menu for your table.}
    - {zh: 我要结账|我要买单, en: pay the bill, explanation: Opens the checkout., warning: orders}
    - {zh: 去点菜|去这里点单|去这下单, en: order here, explanation: Opens this shop's menu.}

- role: button
  importance: 2
  terms:
    - {zh: 清空购物车, en: empty cart, explanation: Removes everything that you chose.}
    - {zh: 催单|催菜, en: hurry my order, explanation: Reminds the shop that you are waiting.}
    - {zh: 排队|取号|排队取号|立即取号|在线取号, en: join the queue, explanation: Takes a number for a table., is_also_printed: true}
    - {zh: 订座|预订座位|订桌, en: reserve a table, explanation: Books a table for a set time., is_also_printed: true}
    - {zh: 选择门店|切换门店|门店, en: choose a branch, explanation: Check that it is the branch where you are.}
    - {zh: 菜单, en: menu, explanation: The list of dishes., is_also_printed: true}
    - {zh: 美食|餐厅|餐饮, en: food and restaurants, explanation: Finds places to eat., is_also_printed: true}
    - {zh: 团购|特价团|到店团购, en: group-buy deals, explanation: Prepaid vouchers to use at the shop.}
    - {zh: 代金券, en: cash voucher, explanation: Prepaid credit at a discount. Ask staff before you buy.}
    - {zh: 看病买药|买药|送药上门, en: medicine delivery, explanation: Orders from a nearby pharmacy.}
    - {zh: 超市便利|超市|便利店|超市便利店, en: supermarkets and convenience stores, explanation: Groceries and everyday goods., is_also_printed: true}
    - {zh: 联系骑手, en: contact the courier, explanation: Calls or messages your delivery rider.}
    - {zh: 新增收货地址|添加收货地址|新增地址|添加地址|新建地址, en: add a delivery address, explanation: Paste your hotel's Chinese address.}
    - {zh: 评价|点评|用户评价|全部评价, en: reviews, explanation: What other customers say.}
    - {zh: 商家|商家信息, en: merchant (shop) info, explanation: "The shop's address, hours and phone."}
    - {zh: 店铺|进店|进店逛逛|进入店铺, en: shop (store page), explanation: Opens the seller's page.}
    - {zh: 查看物流|物流|物流详情, en: track parcel, explanation: Shows where your order is.}
    - {zh: 确认收货, en: confirm receipt, explanation: Releases your money to the seller. Tap it only once you have the goods., warning: pays}
    - {zh: 退货|退货退款, en: return for a refund, explanation: Sends the goods back., warning: cancels}
    - {zh: 领券购买|领券购, en: buy with coupon, explanation: Applies a coupon and goes to checkout., warning: orders}
    - {zh: 发起拼单|去拼单, en: start a group buy, explanation: A lower price once another buyer joins., warning: orders}
    - {zh: 单独购买, en: buy alone, explanation: "The regular price, with no group.", warning: orders}
    - {zh: 闪购|小时达|秒送, en: instant delivery, explanation: "Goods from nearby shops, brought within about an hour."}
    - {zh: 拼好饭, en: budget group meals, explanation: "Cheap set meals, delivered together with other orders."}
    - {zh: 一起点|一起点餐|多人点餐, en: order together, explanation: Lets everyone at the table add to one order.}
    - {zh: 扫码下单, en: scan to order, explanation: Scans the code on your table.}
    - {zh: 附近美食, en: food nearby, explanation: Finds restaurants around you.}
    - {zh: 到店, en: in store, explanation: Deals and orders for when you go there yourself.}
    - {zh: 查看菜单, en: view menu, explanation: Opens the list of dishes.}
    - {zh: 堂食点单, en: order to dine in, explanation: Opens the menu for eating here., is_also_printed: true}
    - {zh: 取消排队|取消取号, en: leave the queue, explanation: Gives up your number.}
    - {zh: 提前点菜|提前点餐, en: order ahead, explanation: Lets you choose dishes while you wait.}
    - {zh: 再来一份, en: one more, explanation: Adds another portion.}
    - {zh: 预约订座, en: reserve a table, explanation: Books a table for later., is_also_printed: true}
    - {zh: 门店信息|门店详情, en: store information, explanation: Shows the address and hours.}
    - {zh: 连接WIFI|WIFI连接|一键连WiFi, en: connect to Wi-Fi, explanation: Joins the shop's network., is_also_printed: true}
    - {zh: 美食团购, en: restaurant deals, explanation: Lists prepaid meal deals.}
    - {zh: 搜索菜品|搜索商品|搜索商家|搜索商家或商品, en: search items or shops, explanation: Type or paste a Chinese name.}
    - {zh: 联系店家|联系门店, en: contact the shop, explanation: Calls or messages the shop.}
    - {zh: 更换门店, en: change store, explanation: Chooses another branch.}
    - {zh: 扫码入座, en: scan your table's code, explanation: Links the order to your table., is_also_printed: true}
    - {zh: 加入订单, en: add to order, explanation: Adds this item.}
    - {zh: 食品安全档案|商家资质, en: business licenses, explanation: Shows the shop's permits.}

- role: button
  importance: 1
  terms:
    - {zh: 休闲玩乐|休闲娱乐, en: leisure and entertainment, explanation: "Massage, karaoke and activities."}
    - {zh: 电影演出|电影|电影票, en: movies and shows, explanation: Books tickets.}
    - {zh: 丽人美发|美容美发, en: beauty and hair, explanation: Salons and barbers., is_also_printed: true}
    - {zh: 按摩足疗, en: massage, explanation: Body and foot massage., is_also_printed: true}
    - {zh: 甜点饮品|奶茶咖啡, en: desserts and drinks, explanation: "Tea, coffee and cakes.", is_also_printed: true}
    - {zh: 蔬菜水果|水果|买菜|生鲜, en: fresh groceries, explanation: Fruit and vegetables., is_also_printed: true}
    - {zh: 跑腿, en: errand courier, explanation: Pays a rider to fetch or deliver something.}
    - {zh: 必吃榜, en: must-eat list, explanation: The app's top restaurants.}
    - {zh: 打卡, en: check in here, explanation: Posts that you visited.}
    - {zh: 拼单|好友拼单, en: group order, explanation: Lets friends add to one order.}
    - {zh: 地址管理|我的地址, en: my addresses, explanation: Your saved addresses.}
    - {zh: 购物|商城, en: shopping, explanation: Goods for sale., is_also_printed: true}
    - {zh: 逛逛, en: browse, explanation: A feed of shopping posts.}
    - {zh: 我的淘宝, en: my Taobao, explanation: Your orders and settings.}
    - {zh: 秒杀|限时秒杀|限时抢购, en: flash sale, explanation: Short-lived offers.}
    - {zh: 百亿补贴, en: subsidized deals, explanation: Discounted goods.}
    - {zh: 快递|我的快递|寄快递|菜鸟, en: parcels, explanation: Tracks or sends packages., is_also_printed: true}
    - {zh: 提醒发货|催发货, en: remind the seller to ship, explanation: Sends the seller a nudge.}
    - {zh: 商品详情|宝贝详情|宝贝, en: product details, explanation: The full description.}
    - {zh: 美团, en: Meituan, explanation: "An app for delivery, restaurants and tickets.", is_also_printed: true}
    - {zh: 大众点评, en: Dianping, explanation: An app for restaurant reviews., is_also_printed: true}
    - {zh: 携程|携程旅行, en: Ctrip, explanation: A travel booking app. Its English version is Trip.com.}
    - {zh: 淘宝, en: Taobao, explanation: A shopping app.}
    - {zh: 京东, en: JD.com, explanation: A shopping app.}
    - {zh: 榜单|排行榜, en: rankings, explanation: The top-rated places.}
    - {zh: 储值|会员储值|会员充值, en: prepay a balance, explanation: Stores money with this shop. It can be hard to get back., warning: pays}
    - {zh: 猫眼电影, en: movie tickets, explanation: Opens movie booking.}
    - {zh: 网友推荐菜, en: dishes recommended by diners, explanation: What other customers liked.}
    - {zh: 美团优选, en: Meituan groceries, explanation: Next-day grocery pickup.}
    - {zh: 商超便利|果蔬生鲜, en: supermarkets and groceries, explanation: Lists shops that deliver groceries.}
    - {zh: 医药健康, en: pharmacy and health, explanation: Lists pharmacies that deliver.}
    - {zh: 甜品饮品|饮品甜点, en: desserts and drinks, explanation: Lists sweets and drinks., is_also_printed: true}
    - {zh: 快餐便当|快餐简餐, en: fast food and boxed meals, explanation: Lists quick meals., is_also_printed: true}
    - {zh: 地方菜系|地方菜, en: regional cuisine, explanation: Lists restaurants by region.}

- role: field
  importance: 3
  terms:
    - {zh: 就餐人数|用餐人数, en: number of diners, explanation: A small cover charge may apply for each person.}
    - {zh: 桌号|桌台|台号|餐桌号, en: table number, explanation: Check that it matches your table.}
    - {zh: 就餐方式|用餐方式|取餐方式, en: dining option, explanation: Eat in or take away.}
    - {zh: 取餐码|取餐号|取单号|取茶号, en: pickup number, explanation: Show it at the counter when it is called.}
    - {zh: 收货地址|配送地址|送达地址, en: delivery address, explanation: Where the order goes. Hotels usually take it at the front desk.}

- role: field
  importance: 2
  terms:
    - {zh: 规格, en: size or option, explanation: Choose one.}
    - {zh: 口味, en: flavor, explanation: Choose one.}
    - {zh: 辣度, en: spice level, explanation: 不辣 is not spicy.}
    - {zh: 甜度|糖度, en: sweetness, explanation: How much sugar is added.}
    - {zh: 温度, en: temperature, explanation: Hot or iced.}
    - {zh: 加料|小料|配料, en: toppings and ingredients, explanation: Extras may cost more. Check them against your allergies.}
    - {zh: 份量|分量|杯型, en: portion size, explanation: Choose one.}
    - {zh: 忌口|口味偏好, en: foods to avoid, explanation: Also confirm any allergy with staff.}
    - {zh: 餐具数量|餐具份数|餐具, en: utensils, explanation: How many sets of chopsticks you need.}
    - {zh: 取餐时间|自取时间, en: pickup time, explanation: When to collect the order.}
    - {zh: 收货人|收件人, en: recipient, explanation: Who receives the order.}
    - {zh: 送达时间|配送时间|预计送达, en: delivery time, explanation: When it should arrive.}
    - {zh: 配送方式, en: delivery method, explanation: How the order reaches you.}
    - {zh: 颜色|颜色分类, en: color, explanation: Choose one.}
    - {zh: 尺码|尺寸, en: size, explanation: Chinese sizes often run small.}
    - {zh: 取件码, en: parcel pickup code, explanation: Enter or show it to collect your parcel.}
    - {zh: 做法, en: preparation, explanation: How it is cooked.}
    - {zh: 锅底, en: hot pot broth, explanation: Choose one. It is charged separately.}

- role: message
  importance: 2
  terms:
    - {zh: 售罄|已售罄|沽清, en: sold out, explanation: Choose something else.}
    - {zh: 制作中|备餐中, en: being prepared, explanation: The kitchen has your order.}
    - {zh: 请取餐|待取餐, en: ready for pickup, explanation: Show your number at the counter.}
    - {zh: 下单成功|已下单, en: order placed, explanation: The shop has your order. This does not say that it is paid.}
    - {zh: 休息中|已打烊|商家休息|暂停营业, en: closed now, explanation: The shop is not taking orders.}
    - {zh: 营业中, en: open now, explanation: The shop is open.}
    - {zh: 餐位费|茶位费|餐具费, en: cover charge, explanation: A small fee for each person.}
    - {zh: 打包费|包装费|餐盒费, en: packaging fee, explanation: A charge for takeout boxes.}
    - {zh: 未选购商品|购物车是空的, en: your cart is empty, explanation: Add something first.}
    - {zh: 配送费, en: delivery fee, explanation: Added to the price.}
    - {zh: 免配送费, en: free delivery, explanation: No delivery fee.}
    - {zh: 起送|起送价, en: minimum order, explanation: The least that you must spend for delivery.}
    - {zh: "{n}起送|¥{n}起送|起送¥{n}|{n}元起送|起送{n}", en: "minimum order ¥{n}", explanation: The least that you must spend for delivery.}
    - {zh: "还差{n}起送|还差¥{n}起送|差¥{n}起送|还差{n}元起送|差{n}起送", en: "add ¥{n} to reach the minimum order", explanation: You cannot check out until then.}
    - {zh: 配送中|骑手正在送货, en: out for delivery, explanation: The courier may phone you.}
    - {zh: 已送达, en: delivered, explanation: Check the front desk or delivery locker.}
    - {zh: 商家已接单, en: the shop accepted your order, explanation: It is being prepared.}
    - {zh: 超出配送范围|不在配送范围内, en: outside the delivery area, explanation: Choose a closer shop.}
    - {zh: 随时退, en: refundable at any time, explanation: Until you use it.}
    - {zh: 过期退|过期自动退, en: refunded if it expires, explanation: Unused vouchers are paid back.}
    - {zh: 券码, en: voucher code, explanation: Show it to staff before you order.}
    - {zh: 单点不送, en: not delivered on its own, explanation: Add a main item to order this.}
    - {zh: 商家配送|商家自配, en: delivered by the shop, explanation: There may be no live tracking.}
    - {zh: 美团专送|美团快送|蜂鸟专送, en: delivered by the platform's courier, explanation: You can follow the rider on a map.}
    - {zh: 前方等待|前面还有, en: ahead of you in the queue, explanation: How many tables or orders come first.}
    - {zh: 已过号|过号, en: number missed, explanation: "Ask staff, or take a new number."}
    - {zh: 骑手正在赶往商家|骑手已接单|骑手已到店, en: the courier is collecting your order, explanation: It has not left the shop yet.}
    - {zh: 另需配送费, en: plus delivery fee, explanation: Added to the total at checkout.}
    - {zh: 过号作废|过号不补, en: a missed number is void, explanation: Be there when your number is called.}
    - {zh: 已下单菜品|已点菜单, en: dishes already ordered, explanation: What your table has ordered so far.}
    - {zh: 期望时间|期望送达时间, en: requested delivery time, explanation: When you asked for it to arrive.}
    - {zh: 免预约|无需预约, en: no reservation needed, explanation: You can just go.}
    - {zh: 购物车为空|购物车空空如也, en: your cart is empty, explanation: Add an item first.}
    - {zh: 商家正在备餐|商家备餐中, en: the shop is preparing your order, explanation: It is not ready yet.}
    - {zh: 配送范围, en: delivery area, explanation: Where this shop delivers.}
    - {zh: 预计送达时间, en: estimated delivery time, explanation: When it should arrive.}

- role: message
  importance: 1
  terms:
    - {zh: "月售{n}|月销{n}", en: "{n} sold a month", explanation: How popular this is.}
    - {zh: "已售{n}", en: "{n} sold", explanation: How popular this is.}
    - {zh: "人均{n}|人均¥{n}|人均{n}元", en: "about ¥{n} per person", explanation: What customers usually spend.}
    - {zh: 评分, en: rating, explanation: Out of five.}
    - {zh: 运费, en: shipping fee, explanation: Added to the price.}
    - {zh: 包邮|免运费, en: free shipping, explanation: Within mainland China.}
    - {zh: 已发货, en: shipped, explanation: The parcel is on the way.}
    - {zh: 已签收, en: signed for, explanation: The parcel was delivered.}
    - {zh: 库存, en: in stock, explanation: How many are left.}
    - {zh: 缺货|无货, en: out of stock, explanation: Choose something else.}
    - {zh: 预售, en: presale, explanation: "It ships later, possibly after your trip."}
    - {zh: 券后|券后价|到手价, en: price after coupons, explanation: You may need to claim the coupon first.}
    - {zh: 七天无理由退货|7天无理由退货, en: seven-day returns, explanation: You can return it unused within a week.}
    - {zh: 旗舰店|官方旗舰店, en: official brand store, explanation: Run by the brand.}
    - {zh: 自营, en: sold by the platform, explanation: Not a third-party seller.}
    - {zh: 好评率, en: positive reviews, explanation: The share of buyers who were satisfied.}
    - {zh: 7天无理由退换|七天无理由退换|7天无理由, en: 7-day free returns, explanation: You can send it back without a reason.}
    - {zh: 假一赔四|假一赔十|正品保证|正品保障, en: authenticity guarantee, explanation: The seller promises compensation for fakes.}
    - {zh: 退货宝|运费险, en: return shipping insurance, explanation: Covers the postage of a return.}

- role: option
  importance: 3
  terms:
    - {zh: 堂食|店内就餐|店内用餐|堂食点餐, en: dine in, explanation: You eat at the restaurant.}
    - {zh: 打包|外带|打包带走, en: takeout (to go), explanation: Packed to take away. A box fee may apply.}
    - {zh: 自取|到店自取|自提|到店取|门店自取|到店自提|门店自提, en: self pickup, explanation: You collect the order at the counter.}

- role: option
  importance: 2
  terms:
    - {zh: 不辣|免辣, en: not spicy, explanation: "No chili is added, though sauces may have some."}
    - {zh: 微辣, en: mildly spicy, explanation: It can still be hot.}
    - {zh: 中辣, en: medium spicy, explanation: Hot for most visitors.}
    - {zh: 特辣|重辣, en: extra spicy, explanation: Very hot.}
    - {zh: 大份, en: large portion, explanation: The bigger size.}
    - {zh: 中份, en: medium portion, explanation: The middle size.}
    - {zh: 小份, en: small portion, explanation: The smaller size.}
    - {zh: 大杯, en: large cup, explanation: The bigger drink.}
    - {zh: 中杯, en: medium cup, explanation: The regular drink.}
    - {zh: 小杯, en: small cup, explanation: The smaller drink.}
    - {zh: 超大杯, en: extra-large cup, explanation: The biggest drink.}
    - {zh: 正常冰|标准冰|冰, en: iced, explanation: The usual amount of ice.}
    - {zh: 少冰, en: less ice, explanation: "Cold, with a little ice."}
    - {zh: 去冰, en: no ice, explanation: "Cold, without ice."}
    - {zh: 常温, en: room temperature, explanation: Neither hot nor cold.}
    - {zh: 热|热饮, en: hot, explanation: Served hot.}
    - {zh: 全糖|标准糖|正常糖|标准甜, en: regular sugar, explanation: The sweetest choice.}
    - {zh: 少糖|七分糖|少甜, en: less sugar, explanation: A little less sweet.}
    - {zh: 半糖|五分糖, en: half sugar, explanation: Half as sweet.}
    - {zh: 三分糖|微糖, en: light sugar, explanation: Slightly sweet.}
    - {zh: 无糖|不加糖|不另外加糖, en: no added sugar, explanation: Other ingredients may still be sweet.}
    - {zh: 不要香菜, en: no cilantro, explanation: Leaves out cilantro.}
    - {zh: 不要葱, en: no scallion, explanation: Leaves out scallion.}
    - {zh: 不要蒜, en: no garlic, explanation: Leaves out garlic.}
    - {zh: 无需餐具, en: no utensils, explanation: No chopsticks will be included.}
    - {zh: 立即送出|尽快送达|立即配送, en: deliver now, explanation: Sends it as soon as it is ready.}
    - {zh: 号码保护, en: hide my number, explanation: The courier sees a temporary number.}
    - {zh: 神券|津贴, en: voucher, explanation: A discount that applies at checkout.}
    - {zh: 准时宝|准时保, en: on-time guarantee, explanation: Pays a little back if the order is late., warning: adds_cost}
    - {zh: 小桌, en: small table, explanation: For the smallest groups. Check the number of people.}
    - {zh: 中桌, en: medium table, explanation: For mid-size groups. Check the number of people.}
    - {zh: 大桌, en: large table, explanation: For large groups. Check the number of people.}
    - {zh: 微甜|少少甜, en: slightly sweet, explanation: Very little sugar.}
    - {zh: 多冰, en: extra ice, explanation: More ice than usual.}
    - {zh: 温, en: warm, explanation: Served warm.}
    - {zh: 单人餐|单人套餐, en: set meal for one, explanation: A fixed meal for one person.}
    - {zh: 双人餐|双人套餐, en: set meal for two, explanation: A fixed meal for two people.}
    - {zh: 立即取餐, en: pick up now, explanation: The shop starts on it right away.}
    - {zh: 预约取餐, en: schedule pickup, explanation: Choose a later time.}
    - {zh: 不要辣, en: no chili, explanation: Asks for no spice.}
    - {zh: 少点辣|少辣, en: less spicy, explanation: Asks for less chili.}
    - {zh: 多点辣|加辣, en: extra spicy, explanation: Asks for more chili.}
    - {zh: 少盐, en: less salt, explanation: Asks for less salt.}
    - {zh: 少油, en: less oil, explanation: Asks for less oil.}

- role: tab
  importance: 2
  terms:
    - {zh: 待发货, en: awaiting shipment, explanation: Orders that the seller has not sent.}
    - {zh: 待收货, en: awaiting delivery, explanation: Orders that are on the way.}
    - {zh: 热菜, en: hot dishes, explanation: Cooked dishes to share., is_also_printed: true}
    - {zh: 凉菜, en: cold dishes, explanation: Starters served cold., is_also_printed: true}
    - {zh: 取餐, en: pickup, explanation: Shows your order number., is_also_printed: true}

- role: tab
  importance: 1
  terms:
    - {zh: 热销|热卖|人气热销|热销榜, en: best sellers, explanation: The most ordered items., is_also_printed: true}
    - {zh: 招牌|招牌菜|店长推荐|招牌推荐|推荐菜, en: signature dishes, explanation: The shop's own picks., is_also_printed: true}
    - {zh: 新品|新品上市, en: new items, explanation: Recently added., is_also_printed: true}
    - {zh: 套餐, en: set meals, explanation: Several items at one price., is_also_printed: true}
    - {zh: 主食, en: staples, explanation: "Rice, noodles and buns.", is_also_printed: true}
    - {zh: 小吃|小食, en: snacks, explanation: Small dishes., is_also_printed: true}
    - {zh: 饮品|饮料|酒水, en: drinks, explanation: The drinks list., is_also_printed: true}
    - {zh: 甜品, en: desserts, explanation: Sweet dishes., is_also_printed: true}
    - {zh: 必选品|必点, en: required or must-try items, explanation: You may need to add one before you can order., is_also_printed: true}
    - {zh: 必选汤底|必选锅底, en: soup base (required), explanation: You must choose one., is_also_printed: true}
    - {zh: 汤类|汤品|汤羹, en: soups, explanation: Lists the soups., is_also_printed: true}
    - {zh: 荤菜|肉类, en: meat dishes, explanation: Lists dishes with meat., is_also_printed: true}
    - {zh: 素菜|时蔬, en: vegetable dishes, explanation: They can still contain meat or lard., is_also_printed: true}
    - {zh: 特色小炒|小炒, en: stir-fries, explanation: Lists the stir-fried dishes., is_also_printed: true}
    - {zh: 酒水饮料, en: drinks, explanation: "Lists drinks, including alcohol.", is_also_printed: true}
    - {zh: 今日特价, en: today's specials, explanation: Lists discounted dishes., is_also_printed: true}
    - {zh: 今日推荐|厨师推荐|本店特色|本店招牌, en: house specials (recommended), explanation: Lists what the shop recommends., is_also_printed: true}
    - {zh: 热销排行, en: best sellers, explanation: Lists the most ordered items., is_also_printed: true}

- role: option
  importance: 1
  terms:
    - {zh: 速度最快|配送最快, en: fastest delivery, explanation: Lists the quickest shops first.}
    - {zh: 起送价最低, en: lowest minimum order, explanation: Lists the smallest minimums first.}
    - {zh: 配送费最低, en: lowest delivery fee, explanation: Lists the cheapest delivery first.}
    - {zh: 满意, en: satisfied, explanation: Shows or gives a good rating.}
    - {zh: 不满意|吐槽, en: not satisfied, explanation: Shows or gives a bad rating.}
    - {zh: 只看有内容的评价, en: only reviews with text, explanation: Hides bare ratings.}
