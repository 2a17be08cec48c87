# Forms, reservations and identity checks. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 立即预约|预约|去预约|我要预约|马上预约, en: reserve now, explanation: Starts a reservation. Have each visitor's passport ready.}
    - {zh: 提交预约|确认预约, en: confirm reservation, explanation: Sends your reservation with the details shown., warning: shares_identity}
    - {zh: 门票预约|参观预约|预约参观|个人预约|散客预约, en: reserve a visit, explanation: Books entry for individual visitors., is_also_printed: true}
    - {zh: 购票|立即购票|在线购票|购买门票|门票预订, en: buy tickets, explanation: Opens the dates and ticket types., is_also_printed: true}
    - {zh: 添加游客|添加观众|添加参观人|新增游客|添加出行人|新增出行人, en: add a visitor, explanation: Enter each person's name and passport number.}
    - {zh: 实名认证|去认证|立即认证|身份认证|身份验证|去实名, en: verify your identity (real name), explanation: Asks for your passport details and often a photo., warning: shares_identity}
    - {zh: 人脸识别|刷脸验证|开始人脸识别|人脸认证, en: face verification, explanation: Scans your face with the front camera., warning: shares_identity}
    - {zh: 上传证件|上传护照|上传证件照片, en: upload your ID document, explanation: Sends a photo of your passport's photo page., warning: shares_identity}
    - {zh: 确认挂号|立即挂号, en: confirm the appointment, explanation: "Books the doctor, usually for a fee.", warning: orders}
    - {zh: 确认选座, en: confirm seats, explanation: Holds these seats for payment., warning: orders}
    - {zh: 一键上网|立即上网|连接网络, en: connect to the internet, explanation: Signs you in to the Wi-Fi.}
    - {zh: 存包|存件|我要寄存|立即寄存, en: store a bag, explanation: Opens a locker for a fee., warning: starts_rental, is_also_printed: true}
    - {zh: 取包|取件|我要取件, en: collect, explanation: Opens your locker., is_also_printed: true}
    - {zh: 开柜|打开柜门, en: open the locker, explanation: Unlocks the door.}
    - {zh: 结束寄存, en: end the rental, explanation: Opens the locker and stops the charges.}
    - {zh: 添加同行人|新增同行人, en: add a companion, explanation: Adds another visitor's details., warning: shares_identity}
    - {zh: 预约入口|预约登记, en: make a reservation, explanation: Opens the booking form., is_also_printed: true}

- role: button
  importance: 2
  terms:
    - {zh: 团队预约|团体预约, en: group reservation, explanation: For tour groups and schools., is_also_printed: true}
    - {zh: 我的预约|预约记录|预约查询, en: my reservations, explanation: Your bookings and their entry codes.}
    - {zh: 取消预约, en: cancel reservation, explanation: Gives up this booking., warning: cancels}
    - {zh: 预约须知|购票须知|参观须知|预订须知|购买须知, en: booking rules, explanation: "Covers ID, entry times and refunds.", is_also_printed: true}
    - {zh: 语音导览|语音讲解, en: audio guide, explanation: "Spoken commentary, sometimes in English.", is_also_printed: true}
    - {zh: 入园码|入馆码|核销码|预约码, en: entry code, explanation: Show this at the gate with your passport.}
    - {zh: 挂号|预约挂号, en: book a doctor's appointment, explanation: Registers you with a hospital department., warning: shares_identity, is_also_printed: true}
    - {zh: 报名|立即报名, en: sign up, explanation: Registers you for this event., warning: shares}
    - {zh: 中途开门|临时开柜, en: open without ending, explanation: Opens the locker and keeps it yours.}
    - {zh: 亲子预约, en: family reservation, explanation: Books adults with children.}
    - {zh: 展览预约|特展预约, en: exhibition reservation, explanation: Books a special exhibition. You also need entry.}
    - {zh: 讲解预约, en: guided tour reservation, explanation: Books a guide., is_also_printed: true}
    - {zh: 活动预约, en: event reservation, explanation: Books a talk or a workshop.}
    - {zh: 参观指南|游览指南|游玩攻略, en: visitor guide, explanation: "Shows hours, rules and directions.", is_also_printed: true}
    - {zh: 地图导览|导览|景区导览|导览图, en: guide map, explanation: Opens a map of the site., is_also_printed: true}
    - {zh: 交通路线|交通指南, en: how to get there, explanation: Shows directions to the site., is_also_printed: true}
    - {zh: 门诊缴费, en: pay outpatient fees, explanation: Pays for tests or medicine., is_also_printed: true}
    - {zh: 报告查询|检查报告, en: test results, explanation: Shows your medical reports., is_also_printed: true}
    - {zh: 当日挂号, en: same-day appointment, explanation: Books a doctor for today., is_also_printed: true}
    - {zh: 在线问诊, en: online consultation, explanation: Chats with a doctor., is_also_printed: true}
    - {zh: 添加就诊人, en: add a patient, explanation: Enter the patient's passport details., warning: shares_identity}
    - {zh: 选择影院, en: choose a movie theater, explanation: Lists theaters near you.}
    - {zh: 护照取号上网, en: get online with a passport, explanation: Get a code from a kiosk or the desk.}
    - {zh: 填写说明, en: how to fill this in, explanation: Explains the form's rules.}
    - {zh: 修改预约|预约改期|改期, en: change the reservation, explanation: Moves it to another time.}

- role: field
  importance: 3
  terms:
    - {zh: 姓名|真实姓名|名字, en: full name, explanation: "Type it exactly as in your passport, usually surname first."}
    - {zh: 证件类型, en: ID document type, explanation: Change this to 护照 (passport). The default is a Chinese ID card.}
    - {zh: 证件号码|证件号, en: ID document number, explanation: "Type your passport number, after choosing 护照 as the type."}
    - {zh: 身份证号|身份证号码, en: Chinese ID card number, explanation: A passport number will not fit. Look for 证件类型 to switch to passport.}
    - {zh: 护照号|护照号码, en: passport number, explanation: Type it with no spaces.}
    - {zh: 手机号|手机号码|手机|联系电话|联系手机|电话号码|联系方式, en: phone number, explanation: Your mobile number. Change +86 to your own country code if you can.}

- role: field
  importance: 2
  terms:
    - {zh: 英文姓|姓拼音|姓氏, en: surname, explanation: "Your family name, as in your passport."}
    - {zh: 英文名|名拼音, en: given names, explanation: "Your first and middle names, as in your passport."}
    - {zh: 中文姓名|中文名, en: Chinese name, explanation: Type your passport name if you have no Chinese name.}
    - {zh: 性别, en: gender, explanation: 男 is male and 女 is female.}
    - {zh: 出生日期|生日, en: date of birth, explanation: "The order is year, month, day."}
    - {zh: 国籍, en: nationality, explanation: Countries are usually listed by their Chinese names.}
    - {zh: 证件有效期|有效期至|证件有效期截止日期, en: expiration date, explanation: "The order is year, month, day."}
    - {zh: 签发地|签发国家, en: place of issue, explanation: The country that issued your passport.}
    - {zh: 邮箱|电子邮箱|电子邮件|邮箱地址, en: email, explanation: Your email address.}
    - {zh: 联系人|联系人信息|联系人姓名, en: contact person, explanation: Who to contact about this booking.}
    - {zh: 紧急联系人, en: emergency contact, explanation: Who to call if something happens to you.}
    - {zh: 年龄, en: age, explanation: Your age in years.}
    - {zh: 地址, en: address, explanation: The street address.}
    - {zh: 详细地址, en: detailed address, explanation: "Street, building and room. Paste your hotel's Chinese address."}
    - {zh: 所在地区|省市区, en: "province, city and district", explanation: Choose each from the list.}
    - {zh: 门牌号, en: building and room number, explanation: "For a hotel, add 前台 to leave it at the front desk."}
    - {zh: 备注|订单备注|留言|买家留言, en: note (remarks), explanation: "A message for the shop. Write it in Chinese, and confirm allergies in person."}
    - {zh: 日期, en: date, explanation: "The order is year, month, day."}
    - {zh: 时间, en: time, explanation: Times use the 24-hour clock.}
    - {zh: 数量|购买数量, en: quantity, explanation: How many you want.}
    - {zh: 人数, en: number of people, explanation: How many are in your group.}
    - {zh: 城市|当前城市, en: city, explanation: Tap to choose another city.}
    - {zh: 参观日期|游玩日期|使用日期|预约日期|入园日期, en: visit date, explanation: The ticket works only on this day.}
    - {zh: 参观时段|预约时段|入园时间|入馆时间|预约时间|场次, en: time slot, explanation: Arrive within this period.}
    - {zh: 游客信息|观众信息|出行人|出行人信息|参观人, en: visitor details, explanation: Each person needs a name and passport number.}
    - {zh: 可预约时段|可选时段|选择时段|时段|时间段, en: available time slots, explanation: Choose when you will come.}
    - {zh: 预约人数|参观人数, en: number of visitors, explanation: How many are in your group.}
    - {zh: 预约人|预约人姓名, en: name for the reservation, explanation: As in your passport.}
    - {zh: 身份信息|实名信息, en: identity information, explanation: Your name and passport details.}
    - {zh: 就诊人, en: patient, explanation: Who will see the doctor.}
    - {zh: 科室|选择科室, en: hospital department, explanation: Ask the information desk if you are unsure.}
    - {zh: 预约项目|服务项目, en: service to book, explanation: Choose what you are coming for.}
    - {zh: 使用人|取票人, en: ticket holder, explanation: Who will use the booking.}
    - {zh: 发票抬头, en: invoice name, explanation: Choose 个人 (individual) unless it is for a Chinese company.}
    - {zh: 职业, en: occupation, explanation: Your job.}
    - {zh: 入境口岸, en: port of entry, explanation: The airport or border where you arrive.}
    - {zh: 入境事由|来华事由, en: purpose of visit, explanation: Choose 旅游 for tourism.}
    - {zh: 签证号码|签证号, en: visa number, explanation: As printed on your visa.}
    - {zh: 抵达航班|入境航班, en: arrival flight, explanation: Your flight number.}
    - {zh: 在华住址|在华地址, en: address in China, explanation: Your hotel's address.}
    - {zh: 离境日期, en: departure date, explanation: When you leave China.}
    - {zh: 邀请单位, en: inviting organization, explanation: "Who invited you, if anyone."}
    - {zh: 签名, en: signature, explanation: Sign with your finger.}
    - {zh: 取件密码|设置取件密码, en: locker password, explanation: You need it to get your bag back.}
    - {zh: 开始时间|开始日期, en: start time or date, explanation: When it begins.}
    - {zh: 结束时间|结束日期, en: end time or date, explanation: When it ends.}
    - {zh: 同行人, en: companions, explanation: The people visiting with you.}
    - {zh: 来访事由|访问事由, en: purpose of visit, explanation: Why you are visiting.}
    - {zh: 被访人, en: person to visit, explanation: Your host's name.}
    - {zh: 车牌号码, en: license plate number, explanation: Leave it empty if you have no car.}

- role: message
  importance: 3
  terms:
    - {zh: 约满|已约满|预约已满, en: fully booked, explanation: Choose another date or time.}
    - {zh: 闭馆|闭园, en: closed, explanation: It is not open on this date.}
    - {zh: 预约成功, en: reservation confirmed, explanation: Take a screenshot and bring your passport.}
    - {zh: 预约失败, en: reservation failed, explanation: Nothing is booked. Check the details and try again.}
    - {zh: 未放票|暂未开放|未开售, en: not on sale yet, explanation: Come back when booking opens.}

- role: message
  importance: 2
  terms:
    - {zh: 开放时间|营业时间, en: opening hours, explanation: Times use the 24-hour clock.}
    - {zh: 待核验|未核验|核验中, en: identity not verified yet, explanation: "Upload your passport, or show it at a counter."}
    - {zh: 已通过|已认证|已实名|核验通过, en: verified, explanation: Your identity check has passed.}
    - {zh: 审核中, en: under review, explanation: Wait for the result.}
    - {zh: 未通过|审核未通过|认证失败, en: verification failed, explanation: Check that your name and number match your passport.}
    - {zh: "请输入{x}|输入{x}|请填写{x}|填写{x}|点击输入{x}", en: "enter {x}", explanation: Tap here and type it.}
    - {zh: "请选择{x}|选择{x}", en: "select {x}", explanation: Tap to choose from a list.}
    - {zh: 预约详情|预约信息, en: reservation details, explanation: "The date, time and people of this booking."}
    - {zh: 已预约, en: reserved, explanation: You have a booking for this.}
    - {zh: 不可预约, en: not bookable, explanation: Choose another date or time.}
    - {zh: 剩余名额|余量|名额, en: places left, explanation: How many people can still book.}
    - {zh: 待核销, en: not checked in yet, explanation: Show the code to staff when you arrive.}
    - {zh: 已核销|已使用, en: already used, explanation: This code was scanned and will not work again.}
    - {zh: 预约截止|截止时间, en: booking deadline, explanation: You cannot book after this.}
    - {zh: 即将开放|即将开售, en: opening soon, explanation: Come back when booking starts.}
    - {zh: 余票充足|充足, en: plenty available, explanation: There is no rush.}
    - {zh: 余票紧张|紧张|少量, en: few left, explanation: Book soon.}
    - {zh: 无需取票|无需换票, en: no ticket pickup needed, explanation: Go straight to the gate with your passport.}
    - {zh: 需取票|需换票, en: collect a paper ticket, explanation: Take your passport to the ticket office first.}
    - {zh: 基本信息, en: basic information, explanation: The main details of this form.}
    - {zh: 有号, en: appointments available, explanation: This doctor can be booked.}
    - {zh: 无号, en: no appointments left, explanation: Try another doctor or day.}
    - {zh: 挂号费, en: appointment fee, explanation: Paid before you see the doctor.}
    - {zh: 已满|名额已满, en: full, explanation: Choose another time.}
    - {zh: 预约状态, en: reservation status, explanation: Whether your booking is confirmed.}
    - {zh: 预约编号|预约号, en: reservation number, explanation: Show this to staff.}
    - {zh: 暂无预约|暂无预约记录, en: no reservations, explanation: Nothing is booked yet.}
    - {zh: 签到成功, en: checked in, explanation: Your arrival was recorded.}

- role: option
  importance: 3
  terms:
    - {zh: 护照|外国护照|普通护照, en: passport, explanation: Choose this as a foreign visitor.}

- role: option
  importance: 2
  terms:
    - {zh: 身份证|居民身份证|中国居民身份证|二代身份证, en: Chinese ID card, explanation: Only for Chinese citizens. Choose 护照 (passport) instead.}
    - {zh: 外国人永久居留身份证, en: foreign permanent resident ID, explanation: Only for holders of a Chinese green card.}
    - {zh: 港澳居民来往内地通行证|港澳通行证|回乡证, en: Hong Kong and Macao travel permit, explanation: Not for foreign passports.}
    - {zh: 台湾居民来往大陆通行证|台胞证, en: Taiwan travel permit, explanation: Not for foreign passports.}
    - {zh: 上午|上午场, en: morning, explanation: A time before noon.}
    - {zh: 下午|下午场, en: afternoon, explanation: A time after noon.}
    - {zh: 可预约|可订|有余票, en: available, explanation: There are still places.}
    - {zh: 标准票|全价票|全票, en: standard ticket, explanation: The full adult price.}
    - {zh: 老年人票, en: senior ticket, explanation: Check the age rule. Bring your passport.}
    - {zh: 免费票|未成年人免费票, en: free ticket, explanation: It still has to be reserved.}
    - {zh: 小柜, en: small locker, explanation: For a backpack.}
    - {zh: 中柜, en: medium locker, explanation: For a cabin bag.}
    - {zh: 大柜, en: large locker, explanation: For a large suitcase.}
    - {zh: 国语, en: in Mandarin, explanation: Dubbed or made in Chinese.}
    - {zh: 原版|英语原版, en: original language, explanation: Not dubbed.}

- role: option
  importance: 1
  terms:
    - {zh: 男, en: male, explanation: Selects male.}
    - {zh: 女, en: female, explanation: Selects female.}
    - {zh: 先生, en: Mr, explanation: How staff will address you.}
    - {zh: 女士, en: Ms, explanation: How staff will address you.}
    - {zh: 成人|成人票, en: adult, explanation: A full-price ticket.}
    - {zh: 儿童|儿童票, en: child, explanation: Age or height limits apply.}
    - {zh: 学生|学生票, en: student, explanation: Usually needs a Chinese student card.}
    - {zh: 老人票|老年票, en: senior ticket, explanation: Bring your passport as proof of age.}
    - {zh: 优惠票|半价票, en: discounted ticket, explanation: Check that foreign visitors qualify.}
    - {zh: 设为默认|设为默认地址, en: set as default, explanation: Uses this for future orders.}

- role: tab
  importance: 1
  terms:
    - {zh: 正在热映|热映, en: now showing, explanation: Lists current movies., is_also_printed: true}
    - {zh: 即将上映|待映, en: coming soon, explanation: Lists future movies., is_also_printed: true}
    - {zh: 文创|文创商店, en: gift shop, explanation: Sells souvenirs., is_also_printed: true}
