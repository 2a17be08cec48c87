# WeChat and Alipay. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 扫一扫|扫码|扫描二维码, en: scan a QR code, explanation: "Opens the camera to pay, order or unlock by QR code.", is_also_printed: true}
    - {zh: 收付款, en: pay or receive money, explanation: Shows your payment code for a cashier to scan., warning: shows_code}
    - {zh: 付款码|付钱|向商家付款|向商家付钱|付钱码, en: payment code (pay a merchant), explanation: Shows your code for a cashier to scan., warning: shows_code, is_also_printed: true}
    - {zh: 点击可查看付款码数字|点击查看付款码数字|查看付款码数字|查看数字, en: show the payment code number, explanation: Reveals the digits of your own payment code., warning: shows_code}
    - {zh: 我的付款码|出示付款码|请出示付款码|向商家出示付款码, en: my payment code, explanation: The code that a cashier scans to charge you., warning: shows_code, is_also_printed: true}
    - {zh: 扫码支付|扫码付款|扫一扫付款|扫描二维码支付|扫二维码付款, en: scan the QR code to pay, explanation: Scan this code with your wallet app., is_also_printed: true}
    - {zh: 同意协议并领卡|立即领卡|领取乘车码|开通乘车码|立即开通乘车码, en: agree and activate the ride code, explanation: Sets up the code for this city. Fares are then charged by themselves., warning: auto_debits}
    - {zh: 同意协议并下一步|同意协议并绑卡|同意协议并添加|同意协议并验证, en: agree and continue, explanation: Links the card to your wallet., warning: shares_card}

- role: button
  importance: 2
  terms:
    - {zh: 收款码|收钱|二维码收款|收钱码|收款, en: receive money, explanation: Shows a code that others scan to pay you., is_also_printed: true}
    - {zh: 转账|转帐, en: transfer money, explanation: Sends money to a person. Foreign cards usually cannot do this., warning: pays}
    - {zh: 红包|发红包, en: red packet, explanation: A cash gift or a discount voucher. Foreign cards cannot send gifts.}
    - {zh: 钱包|我的钱包, en: wallet, explanation: "Your cards, balance and bill list."}
    - {zh: 账单|我的账单|交易记录|账单明细|交易明细, en: bills (transaction history), explanation: Lists your payments. Check here before you pay a second time.}
    - {zh: 银行卡|我的银行卡, en: bank cards, explanation: Your linked cards. Add a Visa or Mastercard here., is_also_printed: true}
    - {zh: 添加银行卡|绑定银行卡|添加新卡|使用新卡支付|添加新卡支付|添加银行卡支付, en: add a bank card, explanation: Links a card to this wallet., warning: shares_card}
    - {zh: 余额|账户余额|我的余额, en: balance, explanation: Money held in the app. It is usually empty for visitors., is_also_printed: true}
    - {zh: 零钱, en: WeChat balance, explanation: Money held in WeChat. It is usually empty for visitors.}
    - {zh: 卡包, en: cards and passes, explanation: "Your coupons, tickets and membership cards."}
    - {zh: 出行, en: travel and transport, explanation: "Metro and bus codes, taxis, bikes and trains."}
    - {zh: 乘车码|地铁码|公交码|地铁乘车码, en: transit ride code, explanation: A code to scan at metro gates and on buses. Each city has its own.}
    - {zh: 充值|立即充值|去充值, en: top up, explanation: Adds money to this account. It can be hard to get back., warning: pays, is_also_printed: true}
    - {zh: 手机充值|充值中心|话费充值, en: mobile top-up, explanation: Adds credit to a Chinese phone number.}
    - {zh: 支付设置|支付管理, en: payment settings, explanation: "Your payment password, card order and automatic charges."}
    - {zh: 自动扣款|自动续费|扣费服务|免密支付/自动扣款, en: automatic charges (auto-renewal), explanation: Lets a service charge you again without asking., warning: subscribes}
    - {zh: 免密支付|开通免密支付|小额免密, en: password-free payment, explanation: Lets this service charge you with no password., warning: auto_debits}
    - {zh: 委托扣款|扣款授权|扣款授权书|委托扣款授权书|代扣协议, en: automatic debit agreement, explanation: Lets this service charge you with no password., warning: auto_debits}
    - {zh: 国际版|切换国际版, en: international version, explanation: Switches to a simpler version in English.}
    - {zh: 添加朋友|添加好友|加好友|添加到通讯录, en: add a friend (contact), explanation: Sends a friend request.}
    - {zh: 小程序, en: mini programs, explanation: "Small apps that run inside this one, for ordering and tickets."}
    - {zh: 发消息, en: send a message, explanation: Opens a chat.}
    - {zh: 按住说话, en: hold to talk, explanation: Records a voice message while you hold it.}
    - {zh: 转文字, en: convert to text, explanation: Writes out a voice message so that you can translate it.}
    - {zh: 位置|发送位置, en: location, explanation: Shows or sends a place on the map., is_also_printed: true}
    - {zh: 共享实时位置, en: share live location, explanation: Lets this chat follow where you are., warning: shares_location}
    - {zh: 我的二维码|二维码名片, en: my QR code, explanation: Others scan it to add you as a friend.}
    - {zh: 关注公众号, en: follow official account, explanation: Follows this business. Booking is often in its bottom menu., warning: follows}
    - {zh: 扫码乘车|刷码乘车, en: scan to ride, explanation: Shows a code for the metro gate or the bus reader.}
    - {zh: 碰一下, en: tap to pay, explanation: Pays when you touch your phone to Alipay's reader., warning: pays}
    - {zh: 扣款顺序|付款顺序|优先支付方式, en: payment method order, explanation: Sets which card is tried first.}
    - {zh: 输入卡号添加, en: add by card number, explanation: The way to add a foreign card., warning: shares_card}
    - {zh: 免输卡号添加, en: add without a card number, explanation: For Chinese banks only.}
    - {zh: 拍照添卡, en: scan the card, explanation: Reads the card number with the camera., warning: shares_card}
    - {zh: 查看支持的银行, en: see supported banks, explanation: Lists the cards that can be added.}
    - {zh: 自助补登|补登, en: fix a missed scan, explanation: Records an entry or exit that the gate missed.}
    - {zh: 切换卡片, en: switch card, explanation: Chooses another city's ride code.}
    - {zh: 出示, en: show, explanation: Shows your code or ticket., is_also_printed: true}
    - {zh: 好友辅助验证|辅助验证, en: verification by a friend, explanation: An existing user has to scan your code.}
    - {zh: 开始验证, en: start verification, explanation: Begins the security check.}
    - {zh: 火车票机票, en: train and flight tickets, explanation: Opens travel booking.}
    - {zh: 订单与卡包, en: orders and cards, explanation: "Lists your orders, coupons and membership cards."}
    - {zh: 识别图中二维码|识别二维码, en: scan the QR code in this image, explanation: Opens what the code links to.}
    - {zh: 接听, en: answer, explanation: Takes the call., is_also_printed: true}
    - {zh: 挂断, en: hang up, explanation: Ends the call.}
    - {zh: 静音, en: mute, explanation: Turns your microphone off., is_also_printed: true}
    - {zh: 免提|扬声器, en: speakerphone, explanation: Plays the call aloud.}
    - {zh: 余额充值, en: top up balance, explanation: Adds money to this account.}

- role: button
  importance: 1
  terms:
    - {zh: 提现, en: withdraw, explanation: Moves your balance to a Chinese bank account.}
    - {zh: 零钱通, en: WeChat savings fund, explanation: An investment product for residents.}
    - {zh: 余额宝, en: Alipay savings fund (Yu'e Bao), explanation: An investment product for residents.}
    - {zh: 花呗, en: Huabei (pay later), explanation: Alipay's credit line for residents., warning: borrows}
    - {zh: 借呗|微粒贷|借钱, en: loans, explanation: A loan product for residents., warning: borrows}
    - {zh: 白条|美团月付|分期|分期付款|花呗分期, en: pay later or in installments, explanation: A credit product for residents., warning: borrows}
    - {zh: 理财|理财通|财富|基金, en: investments, explanation: Financial products for residents.}
    - {zh: 保险|保险服务|蚂蚁保, en: insurance, explanation: Insurance products. They are optional., is_also_printed: true}
    - {zh: 信用卡还款, en: credit card repayment, explanation: Pays off a Chinese credit card.}
    - {zh: 生活缴费, en: utility bills, explanation: "Pays for water, power and gas."}
    - {zh: 城市服务|市民中心, en: city services, explanation: Government services for residents.}
    - {zh: 医疗健康, en: health care, explanation: Hospital appointments and medicine., is_also_printed: true}
    - {zh: 芝麻信用|微信支付分, en: credit score, explanation: Waives deposits for residents with a good score.}
    - {zh: 蚂蚁森林|蚂蚁庄园|芭芭农场, en: Alipay game, explanation: A points game that you can ignore.}
    - {zh: 汇率|汇率换算, en: exchange rates, explanation: Converts between currencies.}
    - {zh: 退税|离境退税, en: tax refund, explanation: Claims back sales tax when you leave China., is_also_printed: true}
    - {zh: 亲属卡|亲情卡, en: family card, explanation: Lets a relative spend from your account.}
    - {zh: 总资产, en: total assets, explanation: All the money held in this app.}
    - {zh: 群收款, en: split a bill, explanation: Collects money from a group chat.}
    - {zh: 赞赏码, en: tip code, explanation: A code for receiving tips.}
    - {zh: 面对面红包, en: face-to-face red packet, explanation: Gives cash gifts to people nearby., warning: pays}
    - {zh: 向银行卡或手机号转账|转账到银行卡, en: transfer to a bank card, explanation: Sends money to a Chinese account., warning: pays}
    - {zh: 解除绑定|解绑, en: unlink, explanation: Removes this card or account from the app.}
    - {zh: 设置金额, en: set amount, explanation: Fixes the amount on your receiving code.}
    - {zh: 保存收款码, en: save receiving code, explanation: Saves the code as a picture.}
    - {zh: 朋友圈, en: moments, explanation: Your friends' posts.}
    - {zh: 视频号, en: channels, explanation: WeChat's video feed.}
    - {zh: 公众号|服务号|订阅号|订阅号消息, en: official accounts, explanation: Businesses and venues that you follow.}
    - {zh: 发起群聊, en: new group chat, explanation: Starts a chat with several people.}
    - {zh: 群聊, en: group chats, explanation: Your saved groups.}
    - {zh: 新的朋友, en: new friends, explanation: Friend requests that await your answer.}
    - {zh: 标签, en: tags, explanation: Groups of contacts.}
    - {zh: 视频通话|音视频通话, en: video call, explanation: Calls over the internet.}
    - {zh: 语音通话, en: voice call, explanation: Calls over the internet.}
    - {zh: 语音输入, en: voice input, explanation: Types what you say.}
    - {zh: 看一看, en: top stories, explanation: Articles that friends liked.}
    - {zh: 摇一摇, en: shake, explanation: Finds people or music by shaking the phone.}
    - {zh: 表情, en: stickers, explanation: Pictures for chats.}
    - {zh: 文件, en: files, explanation: Sends or opens a document.}
    - {zh: 文件传输助手, en: file Transfer, explanation: "A chat with yourself, for notes and files."}
    - {zh: 名片|个人名片, en: contact card, explanation: Shares someone's WeChat details.}
    - {zh: 微信号, en: WeChat ID, explanation: The name that others can search for.}
    - {zh: 服务通知, en: service notices, explanation: Updates about orders and bookings.}
    - {zh: 消息免打扰, en: mute notifications, explanation: Silences this chat.}
    - {zh: 置顶聊天, en: pin chat, explanation: Keeps this chat at the top.}
    - {zh: 聊天记录|查找聊天记录, en: chat history, explanation: Finds earlier messages.}
    - {zh: 加入黑名单, en: block, explanation: Stops this person from contacting you.}
    - {zh: 最近使用|最近使用的小程序, en: recently used, explanation: Mini programs that you opened before.}
    - {zh: 我的小程序, en: my mini programs, explanation: Mini programs that you saved.}
    - {zh: 重新进入小程序, en: restart mini program, explanation: "Reloads it, which often fixes a stuck page."}
    - {zh: 游戏, en: games, explanation: Games inside the app.}
    - {zh: 消费者保护|安全保障, en: consumer protection, explanation: The wallet's help with fraud and disputes.}
    - {zh: 添加到我的小程序, en: add to my mini programs, explanation: Saves this mini program for later.}
    - {zh: 乘车记录, en: ride history, explanation: Your past metro and bus trips.}
    - {zh: 企业微信, en: WeCom (WeChat for work), explanation: Chats with a company's staff.}
    - {zh: 仅聊天, en: chats only, explanation: This contact will not see your posts.}
    - {zh: 朋友权限|设置朋友权限, en: privacy for this contact, explanation: Sets what this contact can see.}
    - {zh: 设置备注|设置备注和标签|备注名, en: set a nickname, explanation: Gives this contact a name that only you see.}
    - {zh: 微粒贷借钱, en: Weilidai loans, explanation: Borrowing for mainland residents., warning: borrows}
    - {zh: 腾讯公益, en: Tencent charity, explanation: Opens donations.}
    - {zh: Q币充值, en: QQ coin top-up, explanation: Buys game credit.}
    - {zh: 收支统计, en: spending summary, explanation: Totals your bills by month.}
    - {zh: 查找交易, en: find a transaction, explanation: Searches your bill list.}

- role: field
  importance: 2
  terms:
    - {zh: 卡号|银行卡号, en: card number, explanation: The long number on your card.}
    - {zh: 持卡人|持卡人姓名, en: cardholder name, explanation: Your name as printed on the card.}
    - {zh: 有效期, en: valid until, explanation: The expiration date.}
    - {zh: 安全码, en: security code (CVV), explanation: The three digits on the back of your card.}
    - {zh: 账单地址, en: billing address, explanation: The address that your bank has for you.}
    - {zh: 银行预留手机号|预留手机号, en: phone number registered with the bank, explanation: The number that your bank has on file.}
    - {zh: 卡类型, en: card type, explanation: The network and kind of your card.}

- role: tab
  importance: 2
  terms:
    - {zh: 微信, en: WeChat (chats), explanation: "Your conversations, or WeChat as a way to pay or share."}
    - {zh: 通讯录, en: contacts, explanation: "Your friends, groups and followed accounts."}

- role: message
  importance: 2
  terms:
    - {zh: 将二维码放入框内即可自动扫描|将二维码/条码放入框内即可自动扫描, en: place the QR code in the frame to scan, explanation: Point the camera at the code.}
