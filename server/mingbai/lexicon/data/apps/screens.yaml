# Kinds of screen, recognized by the words on them. Model-written.
# The format is described in lexicon/app_screens.py. Of two equal scores, the earlier screen wins.
- title: Permission request
  summary: The app is asking for access to something on your phone or in your account.
  key_cues: 不允许 始终允许 使用中允许 时允许 允许一次 仅本次允许 是否允许 想访问 获取你的 保持以上选择
  cues: 允许 拒绝 权限 申请
  steps:
    - Allow only what the task needs. Taxis and maps need your location, and scanning needs the camera.
    - Refuse if you are unsure. You can change it later in your phone's settings.
- title: Terms and privacy notice
  summary: The app wants you to accept its terms before you continue.
  key_cues: 不同意 同意并继续 仅浏览
  cues: 隐私政策 用户协议 个人信息 隐私保护
  steps:
    - Agree only if you need the app. Most will not open otherwise.
- title: Sign in
  summary: This screen signs you in, usually with a code sent to your phone.
  key_cues: 获取验证码 发送验证码 一键登录 密码登录 验证码登录 忘记密码 登录方式 微信登录 手机号登录 账户登录 账号登录 快捷登录
  cues: 登录 注册 手机号 验证码 密码 用户协议
  steps:
    - Change +86 to your own country code. Then enter your phone number.
    - Tick the agreement circle. If there is one, signing in does not work without it.
- title: Identity check
  summary: The app wants to verify who you are.
  key_cues: 实名认证 人脸识别 上传证件 身份认证
  cues: 证件 护照 姓名 身份证
  steps:
    - Choose 护照 (passport). It is listed under the document type.
    - Type your name as in your passport. It has to match exactly.
- title: Passenger or visitor details
  summary: This form asks for each person's name and ID document.
  key_cues: 证件类型 证件号 身份证号
  cues: 姓名 手机号 国籍 性别 出生日期 联系方式
  steps:
    - Choose 护照 (passport) as the ID type. The default is a Chinese ID card.
    - Copy the passport exactly. Staff compare the name and number at the gate.
  card_id: help-book-with-passport
- title: Train booking
  summary: This is the order form for a train ticket.
  key_cues: 添加乘车人 选择乘车人 选择乘客 选座服务
  cues: 二等座 一等座 商务座 硬座 硬卧 提交订单 乘车人 经停
  steps:
    - Check the date and both station names. Big cities have several stations.
    - Add each passenger. Use their passport details.
    - Bring the same passport to the station. It is your ticket.
  card_id: help-passport-lane
- title: Train ticket
  summary: This screen shows a train booking and lets you change or refund it.
  key_cues: 改签 变更到站 检票口 电子客票 已出票
  cues: 退票 二等座 一等座 车厢 订单号 成人票
  steps:
    - Note the station, train and time. Gates close several minutes before departure.
    - Take your passport to the staffed gate.
  card_id: help-passport-lane
- title: Train search
  summary: This screen searches for trains between two places.
  key_cues: 查询车票 只看高铁 车站大屏 车票查询
  cues: 火车票 学生票 出发地 时刻表 高铁 汽车票 铁路
  steps:
    - Set the two stations. The departure is on the left and the destination on the right.
    - Pick the date, then search.
- title: Train list
  summary: These are the trains for your route, with the seats left in each class.
  key_cues: 耗时最短 发时最早 只看有票 历时
  cues: 二等 一等 商务 无座 硬座 硬卧 软卧 候补 前一天 后一天 直达 中转 有票
  steps:
    - Tap a train to see its seats. 有 or a number means available, and 无 means sold out.
    - Treat 候补 as a waiting list. It is not a ticket.
- title: Flight booking
  summary: This screen searches for or books flights.
  key_cues: 经济舱 乘机人 机建 托运行李 直飞 登机牌
  cues: 机票 航班 单程 往返 航空 机场 值机
  steps:
    - Check the airport and terminal. Large cities have more than one.
    - Look for extras before you pay. Insurance is sometimes ticked for you.
- title: Hotel booking
  summary: This screen searches for or books a room.
  key_cues: 入住 离店 大床 双床 房型 钟点 星级
  cues: 酒店 早餐 免费取消 不可取消 房间 民宿 成人
  steps:
    - Check that foreigners can stay. 内宾 means mainland Chinese guests only.
    - Check the dates. Read the cancellation rule before you pay.
- title: Reservation
  summary: This screen reserves a visit, an event or an appointment.
  key_cues: 参观日期 预约日期 游玩日期 预约须知 个人预约 立即预约 预约时段 约满 入园 入馆 添加游客
  cues: 预约 门票 成人票 上午 下午 参观 余票
  steps:
    - Pick a date and time slot. 约满 means fully booked.
    - Choose 护照 (passport) as your ID. Bring the same passport.
  card_id: help-book-with-passport
- title: Your ride
  summary: This screen follows a car that you have booked.
  key_cues: 联系司机 司机已 司机正在 取消行程 行程分享 等待应答
  cues: 司机 车牌 尾号 上车点 师傅 报警
  steps:
    - Match the license plate. Do it before you get in.
    - Confirm the ride with the driver. Show the last four digits of your phone number.
  card_id: help-find-taxi
- title: Book a ride
  summary: This screen books a taxi or a private car.
  key_cues: 要去哪 快车 上车点 呼叫 叫车 专车 一口价
  cues: 打车 出租车 拼车 顺风车 代驾 预估 目的地 滴滴
  steps:
    - Check the pickup point. Drag the map if it is wrong.
    - Paste your destination in Chinese. Then compare the prices before you call a car.
  card_id: help-find-taxi
- title: Power bank rental
  summary: This screen rents a portable phone charger.
  key_cues: 租借 可借 可还 柜机
  cues: 充电宝 押金 免押 归还 封顶 计费
  steps:
    - Check the price and the deposit. The price is usually by the hour or half hour.
    - Return it to the same brand. Any of its stations works, but check that the order shows as ended.
- title: Shared bike
  summary: This screen unlocks or returns a shared bike.
  key_cues: 开锁 还车 扫码用车 扫码骑 共享单车 骑行卡 禁停区 骑行中
  cues: 单车 用车 骑行 停车点 运营区 调度费
  steps:
    - Scan the code on the bike to unlock it.
    - Park in a marked zone. Charges run until you end the ride in the app.
- title: Map and directions
  summary: This screen finds places and routes.
  key_cues: 导航 到这去 去这里 号线 我的位置 查找地点 步行少 换乘少 图层 路况
  cues: 路线 驾车 公交 步行 骑行 地铁 周边 公里 出入口 票价
  steps:
    - Paste the Chinese name of the place. It finds more than English does.
    - Choose how to travel. 公交 covers both metro and bus.
- title: Transit ride code
  summary: This screen shows or sets up a QR code for the metro or bus.
  key_cues: 乘车码 乘车记录 扫码乘车
  cues: 地铁 公交 闸机 刷新 开通
  steps:
    - Check that the city is right. Each city has its own code.
    - Hold the code to the reader. On the metro, do it as you enter and again as you leave.
- title: Luggage locker
  summary: This screen rents or opens a locker.
  key_cues: 存包 取包 开柜 结束寄存 中途开门
  cues: 寄存 小柜 中柜 大柜 押金 密码
  steps:
    - Note the locker number and password. You need both to get your bag back.
    - End the rental when you leave. Charges run until you do.
- title: Hospital services
  summary: This screen books a doctor, pays fees or shows test results.
  key_cues: 就诊人 预约挂号 门诊缴费 科室 挂号费
  cues: 挂号 门诊 医院 医生 急诊 报告
  steps:
    - Add the patient first. If 护照 (passport) is not offered, register at the hospital's counter.
    - Call 120 in an emergency.
- title: Restaurant queue
  summary: This screen holds your place in line for a table.
  key_cues: 过号 取消排队 小桌 排队取号 叫号
  cues: 排队 取号 中桌 大桌 等待 前方
  steps:
    - Stay near the entrance. Numbers are called in Chinese, so show yours to the host.
- title: Food delivery
  summary: This screen follows an order on its way to you.
  key_cues: 联系骑手 骑手正在 骑手已 催单
  cues: 配送 送达 骑手 联系商家
  steps:
    - Keep your phone nearby. The courier may call, or leave the order at the front desk.
- title: Add a bank card
  summary: This form links a card to your wallet.
  key_cues: 输入卡号 预留手机号 安全码 卡类型 持卡人
  cues: 添加银行卡 卡号 有效期 信用卡 银行
  steps:
    - Type the name as on the card. It should also match your passport.
    - Keep your bank's app at hand. It may ask you to approve the card.
- title: Item options
  summary: This screen sets the size, flavor and extras of one item.
  key_cues: 甜度 糖度 辣度 少冰 去冰 加料 已选规格
  cues: 规格 温度 大杯 中杯 大份 小份 口味 加入购物车
  steps:
    - Choose one option in each group. Then add the item to your cart.
    - Confirm any allergy with staff. The options do not list every ingredient.
  card_id: payment-order-without-code
- title: Confirm your order
  summary: This is the last check of an order before you pay.
  key_cues: 提交订单 确认订单 订单确认 确认下单 填写订单
  cues: 合计 备注 优惠券 配送费 打包费 餐具 去支付 支付方式 地址 小计
  steps:
    - Check the items and the total. Check the branch or the address too.
    - Submit the order when it is right. Your wallet then asks you to pay.
- title: Order food
  summary: This is a menu that you order from on your phone.
  key_cues: 选规格 选好了 就餐人数 用餐人数 桌号 堂食 点餐 点单 起送
  cues: 去结算 购物车 热销 招牌 月售 自取 套餐 点菜
  steps:
    - Tap + to add a dish. Then open the cart at the bottom to order.
    - Scan the dishes in Menu mode. It shows ingredient cues, but confirm any allergy with staff.
  card_id: payment-order-without-code
- title: Membership offer
  summary: This screen sells a membership, which may renew and charge you by itself.
  key_cues: 连续包 自动续费 开通会员 首月
  cues: 会员 开通 权益 协议 月卡
  steps:
    - Skip it unless you need it. The low price is often for the first month only.
    - Turn off renewal if you buy it. Look under Payment Settings (支付设置) in your wallet.
- title: Payment screen
  summary: This screen is part of a payment.
  can_be_payment: true
  key_cues: 收银台 确认支付 确认付款 立即支付 支付密码 支付成功 支付失败 交易单号 选择付款方式 转账金额 转账说明 付款给 付款码数字 向商家付 扫一扫付款 扫码支付 请输入金额
  cues: 支付方式 付款方式 微信支付 支付宝 金额 收款方 银行卡 零钱 支付剩余时间
  steps:
    - Check the amount and the payee. If the outcome is unclear, check your bill list before paying again.
- title: Shopping cart
  summary: These are the items that you have chosen but not yet bought.
  key_cues: 全选
  cues: 购物车 结算 合计 删除
  steps:
    - Tick the items that you want. Then check out at the bottom right.
- title: Product page
  summary: This page describes an item for sale.
  key_cues: 加入购物车 立即购买 领券购买 商品详情
  cues: 店铺 客服 收藏 包邮 运费 已售 发货
  steps:
    - Check the delivery time. It has to arrive before you move on.
- title: Delivery address
  summary: This screen sets where an order is delivered.
  key_cues: 详细地址 门牌号 所在地区 收货人
  cues: 收货地址 联系人 手机号 默认 保存
  steps:
    - Paste your hotel's Chinese address. Ask the front desk whether you may use its phone number.
- title: Your orders
  summary: This screen shows your orders and their status.
  can_be_payment: true
  key_cues: 订单详情 再来一单 取消订单 订单编号 下单时间 全部订单 取餐码 取餐号
  cues: 订单 全部 待收货 待付款 待支付 已完成 已取消 退款 订单号 实付 待评价
  steps:
    - Check the order's status. 待付款 and 待支付 mean that it is not paid yet.
- title: Restaurant or shop page
  summary: This page shows a business with its ratings and deals.
  key_cues: 人均 推荐菜 代金券 写点评 营业中
  cues: 评价 团购 打卡 电话 营业时间 收藏 订座
  steps:
    - Check the opening hours and the branch.
    - Ask staff before you buy a voucher. Some have day or time limits.
- title: Wallet
  summary: This screen holds your payment code, cards and bill list.
  key_cues: 收付款 零钱通 余额宝 支付设置
  cues: 扫一扫 钱包 银行卡 账单 零钱 卡包 转账 出行 生活缴费 手机充值 信用卡还款
  steps:
    - Scan the shop's code to pay. Or show your own for them to scan.
    - Look under 账单 (bills). It lists your past payments.
  card_id: payment-scan-my-code
- title: WeChat
  summary: This is one of WeChat's screens for chats, contacts and mini programs.
  key_cues: 通讯录 朋友圈 发起群聊 微信号 按住说话 视频通话
  cues: 微信 发现 小程序 公众号 扫一扫 添加朋友 视频号
  steps:
    - Press and hold a message. Then choose 翻译 to translate it.
    - Switch WeChat to English. Go to 我, 设置, 通用, then 多语言.
- title: Local services
  summary: This is the home screen of an app for food, hotels and things to do.
  key_cues: 休闲玩乐 看病买药 电影演出 跑腿 超市便利
  cues: 外卖 美食 酒店 团购 打车 首页 电影 民宿
  steps:
    - Check the city at the top left. Then pick a category or search.
- title: Travel booking
  summary: This is the home screen of an app for hotels, flights and trains.
  key_cues: 攻略 接送机 跟团游 自由行
  cues: 酒店 机票 火车票 旅游 门票 民宿 租车 行程
  steps:
    - Choose what you want to book. Have your passport details ready.
- title: Phone settings
  summary: This screen changes the phone's own settings.
  key_cues: 飞行模式 蜂窝网络 数据漫游 个人热点 无线局域网 移动数据
  cues: 设置 蓝牙 电池 通用 通知 亮度
  steps:
    - Turn on 数据漫游 for a foreign SIM. It means data roaming, which your provider may charge for.
    - Look for 语言 (language). It switches the phone to English.
- title: Settings
  summary: This screen changes the app's settings.
  key_cues: 退出登录 账号与安全 清除缓存 多语言 切换账号
  cues: 设置 通用 隐私 关于 通知 语言
  steps:
    - Look for 语言 (language). It is often under 通用 (general).
- title: Your account
  summary: This is your account page, with your orders and settings.
  key_cues: 我的订单 个人中心 我的钱包
  cues: 优惠券 积分 收藏 客服 设置 会员 地址 余额 待收货
  steps:
    - Look under 订单 (orders). It lists your bookings and refunds.
