# Sentence patterns, values and common words. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: rule
    meaning: "This sign sets a rule: {phrase}."
    steps:
      - Follow this rule. Ask staff if you are unsure whether it applies to you.
  terms:
    (请勿|切勿|勿|请不要|不要|不得|不准|不许|不可|严禁|禁止|谢绝|不允许|莫|切莫|请别|别|禁){verb}: Do not {verb}.
    "{verb}(均|都|一律|)(禁止|严禁|不允许)": Do not {verb}.
    (禁止|严禁|不得|不准|不允许){noun}{verb}: "{noun} must not {verb}."
    (禁带|禁止携带|严禁携带|请勿携带|不得携带|禁止带入){noun}: Do not bring {noun}.
    (禁止|严禁|不得)(有|从事|进行|出现|)(以下|下列|如下)(行为|活动|事项)|(以下|下列)(行为|活动)(均|一律|)(禁止|严禁)|禁止(事项|行为): The following are prohibited.
    (禁止|严禁|不得|请勿)(携带|带入)(以下|下列|如下)物品(入内|进站|)|(以下|下列)物品(禁止|严禁|不得)(携带|带入): Do not bring the following items.
    (均|都|一律|全部)(禁止|严禁|不允许): All are prohibited.
    除{noun}(外|以外|之外)(禁止|严禁|不得|请勿)(通行|入内|进入|驶入): No entry except for {noun}.
    除{noun}(外|以外|之外)(禁止|严禁|不得|请勿){verb}: Do not {verb}, except for {noun}.
    未经(许可|允许|批准|授权|同意)(禁止|严禁|不得|请勿|不准){verb}: Do not {verb} without permission.
    非紧急情况(下|时|)(请勿|禁止|不得|严禁|勿){verb}: Do not {verb} except in an emergency.
    "{noun}(内|里|中|)(全面|一律|)(禁止|严禁|请勿)(吸烟|抽烟)": No smoking in the {noun}.
    "{noun}(上|上面|上方)(请勿|不得|严禁|禁止){verb}": Do not {verb} on the {noun}.
    "{noun}(下|下面|下方)(请勿|不得|严禁|禁止){verb}": Do not {verb} under the {noun}.
    "{noun}(内|里)(请勿|不得|严禁|禁止){verb}": Do not {verb} in the {noun}.
    请勿在{noun}上面{verb}|请不要在{noun}上面{verb}|不要在{noun}上面{verb}|不得在{noun}上面{verb}|严禁在{noun}上面{verb}|禁止在{noun}上面{verb}: Do not {verb} on the {noun}.
    (请勿|禁止|严禁|不要)(将|把|)(头|手|头手|身体)伸出{noun}(外|): Do not put your head or hands outside the {noun}.
    (严禁|禁止|谢绝|不准){noun}: No {noun}.
    (请勿|切勿|请不要|不要|不得|不许|不准|严禁|禁止){x}: Do not {x}.
    "{noun}(请勿|切勿|不得|不准|不许|不可|严禁|禁止|谢绝){verb}": "{noun}: do not {verb}."
    "{noun}(禁止|不得|严禁|请勿|谢绝)(入内|进入)|{noun}(止步|免进|莫入|禁入|勿入|勿进)|(禁止|严禁|谢绝){noun}(入内|进入)": No entry for {noun}.
    "{noun}(禁止|不得|严禁)(通行|驶入)|(禁止|严禁){noun}(通行|驶入)|{noun}禁行": "{noun} may not pass."
    "{noun}(禁止|不得|严禁|不可)(携带|带入|携带乘机|携带登机|带上飞机|携带上车)": "{noun} may not be brought along."
    "{noun}(禁止|不得|严禁|不可)托运": "{noun} may not go in checked baggage."
    (请勿|请不要|不要|不得|严禁|禁止)(将|把){noun}{verb}: "{noun}: do not {verb}."
    (请勿|请不要|不要|不得|严禁|禁止)(将|把){noun}(倒|扔|丢|投|放|冲)(入|进|到|在){noun2}(内|里|中|): Do not put {noun} in the {noun2}.
    (请勿|请不要|不要|不得|严禁|禁止)(将|把){noun}(带|推|拿)(出|离){noun2}: Do not take {noun} out of the {noun2}.
    (请将|请把){noun}(倒|扔|丢|投|放)(入|进|到){noun2}(内|里|中|): Put {noun} in the {noun2}.
    非{noun}未经(许可|允许|批准|同意)(请勿|禁止|不得|严禁)(入内|进入): No entry without permission, except for {noun}.
    (请勿|请不要|不要|不得|严禁|禁止)在{noun}{verb}: Do not {verb} at the {noun}.
    请勿在{noun}上{verb}|请不要在{noun}上{verb}|不要在{noun}上{verb}|不得在{noun}上{verb}|严禁在{noun}上{verb}|禁止在{noun}上{verb}: Do not {verb} on the {noun}.
    (请勿|请不要|不要|不得|严禁|禁止)在{noun}(内|里|中){verb}: Do not {verb} in the {noun}.
    (请勿|请不要|不要|不得|严禁|禁止)在(此|此处){verb}|(此处|此地)(请勿|不得|严禁|禁止){verb}: Do not {verb} here.
    (请勿|请不要|不要|不得|严禁|禁止)向{noun}(内|里|){verb}: Do not {verb} to the {noun}.
    (请勿|请不要|不要|不得|严禁|禁止)(携带|带){noun}(入内|进入|进站|上车|乘车|进站乘车|进站上车|入园|入馆|登机|乘机): Do not bring in {noun}.
    (请勿|请不要|不要|不得|严禁|禁止)(携带|带){noun}进入{noun2}|(请勿|请不要|不要|不得|严禁|禁止)(将|把){noun}带(入|进){noun2}: Do not bring {noun} into the {noun2}.
    非{noun}(请勿|禁止|不得|严禁|勿){verb}: Do not {verb}, except for {noun}.
    非{noun}(请勿|禁止|不得|严禁|谢绝)(入内|进入)|非{noun}(止步|免进|莫入|勿入): No entry except for {noun}.
    (仅限|只限|仅供){noun}(使用|通行|)|{noun}专用: "{noun} only."
    禁止|严禁|不准: prohibited
    请勿|切勿|不得|不许: do not

- topic:
    category: danger
    meaning: "This is a safety warning: {phrase}."
    steps:
      - Take care here. Keep children close and stay behind any barrier.
  terms:
    (小心|当心|谨防){noun}: Beware of {noun}.
    (小心|当心){verb}: "Take care: {verb}."
    (请|)(小心|谨慎|安全)(驾驶|行驶): Drive carefully.
    (请|)小心(慢行|行走|通行|通过): Go slowly and carefully.
    (路面|道路)结冰: Icy road.
    "{noun}危险": "Danger: {noun}."
    危险: Danger.
    小心|当心|警告|警示: Caution.
    注意安全|请注意安全: Take care and stay safe.
    安全第一: Safety first.
    危险(区域|地带|区): danger zone

- terms:
    (请您|请|敬请|请各位旅客|请旅客们|请旅客|请乘客|请游客|请顾客|请大家){verb}: Please {verb}.
    请{noun}{verb}: "{noun}: please {verb}."
    请{x}: Please {x}.
    (到|至|前往|去|移步){noun}{verb}: to go to the {noun} to {verb}
    (到|前往|去|移步|移步至){noun}: to go to the {noun}
    (在|于){noun}(内|里|中|){verb}: to {verb} at the {noun}
    在(此|此处|这里){verb}: to {verb} here
    (到|至|前往|去){noun}办理: to go to the {noun}
    (凭|持){noun}(到|至|前往|在){noun2}(办理|): to take your {noun} to the {noun2}
    提前{n}分钟(到达|到|抵达){noun}: to reach the {noun} {n} minutes early
    (从|由|经){noun}{verb}: to {verb} via the {noun}
    (从|由|经){noun}(通行|通过|进出|出入)|(走|改走){noun}: to use the {noun}
    (走|改走|使用){noun}{verb}: to use the {noun} to {verb}
    (沿|顺){noun}{verb}: to {verb} along the {noun}
    向{noun}{verb}: to {verb} toward the {noun}
    "{verb}(以|来){verb2}": to {verb} in order to {verb2}
    (凭|持|用){noun}{verb}: to {verb} with your {noun}
    (将|把){noun}{verb}: to {verb} {noun}
    (按|按照|根据){noun}{verb}: to {verb} according to the {noun}
    (向|与){noun}(联系|咨询): to contact the {noun}
    (主动|自觉|及时|妥善|耐心|自行|务必){verb}: to {verb}
    (有序|依次|按顺序|按序){verb}: to {verb} in turn
    提前{verb}: to {verb} in advance
    提前{n}分钟{verb}: to {verb} {n} minutes early
    提前{n}小时{verb}: to {verb} {n} hours early
    提前{n}天{verb}: to {verb} {n} days in advance
    (立即|尽快|马上|抓紧时间){verb}: to {verb} right away
    先{verb}(后|再){verb2}: to {verb} first, then {verb2}
    "{verb}(并|并且){verb2}": to {verb} and {verb2}
    "{verb}(或|或者){verb2}": to {verb} or {verb2}
    免费{verb}: to {verb} for free
    (必须|须|需|需要|均需|均须){verb}: You must {verb}.
    "{noun}(必须|须|需|需要|均需|均须|应){verb}": "{noun} must {verb}."
    "{noun}请{verb}": "{noun}: please {verb}."
    (如需|若需|需要){verb}请{verb2}|{verb}请{verb2}: To {verb}, please {verb2}.
    "{verb}(须|需|必须){verb2}": To {verb}, you must {verb2}.
    "{noun}(即将|将要|马上){verb}": "{noun} about to {verb}."
    即将{verb}: About to {verb}.
    "{noun}正在{verb}": "{noun} starting to {verb}."
    (停止|暂停|暂不|暂时停止){verb}: You cannot {verb} for now.
    (停止|暂停|暂不)(供应|提供){noun}|{noun}(停止|暂停)供应: No {noun} for now.
    暂停{noun}: No {noun} for now.
    (不再|不可再|不能再){verb}: You can no longer {verb}.
    不再(提供|供应|设|设置|设立|有){noun}: There is no longer any {noun}.
    不再{x}: no longer {x}
    (忘记|忘了){verb}: to forget to {verb}
    (勿忘|别忘了){verb}: Do not forget to {verb}.
    (勿忘|别忘了){noun}: Do not forget {noun}.
    (试图|尝试){verb}: to try to {verb}
    继续{verb}: to continue to {verb}
    (阻止|妨碍|影响){noun}{verb}: to make it hard for {noun} to {verb}
    (未|没有){verb}者: those who did not {verb}
    (非|不是)出口: Not an exit.
    (非|不是)入口: Not an entrance.
    "{verb}期间": while you {verb}
    违规: illegal
    将被(锁车|拖走|处罚): Violators will be penalized.
    "{noun}(不再|不可再){verb}": "{noun}: you can no longer {verb}."
    (暂停|停止)(出售|销售|发售){noun}: "{noun} not on sale for now."
    "{noun}(暂停|停止|暂不){verb}": "{noun}: you cannot {verb} for now."
    "{noun}(上|上面)": on the {noun}
    (尚未|还未|暂未){x}: not yet {x}
    恢复{verb}: You can {verb} again.
    暂不可用|暂不可使用|暂不能用|暂无法用|暂无法使用|暂时不可用|暂时不可使用|暂时不能用|暂时不能使用|暂时无法用|暂时无法使用|不可用|不可使用|不能用|不能使用|无法用|无法使用: Not available.
    恕不{verb}: We do not {verb}.
    (不予|恕不)(办理|受理): Not handled here.
    未经(许可|允许|批准|授权|同意): without permission
    除{noun}(以外|之外): except {noun}
    (为|给){noun}让座: to give up your seat to {noun}
    (需要帮助|有需要)的(人|乘客|人士|旅客): people in need
    "{noun}(下|下方|下面)": under the {noun}
    (下有|下方有|地下有){noun}: "{noun} underground."
    (请|)(保持|间隔){n}米(以上|)(距离|间距): Keep a distance of {n} m.
    (请|)保持(安全|)距离: Keep a safe distance.
    "{noun}由此(去|进|上|下|前往|进入)": This way to {noun}.
    "{noun}(已|)(搬|迁|移|搬迁)(至|到){noun2}": "{noun} has moved to {noun2}."
    (已|)(搬|迁|移|搬迁)(至|到){noun}: Moved to {noun}.
    "{verb}处": place to {verb}
    "{verb}窗口": window to {verb}
    "{n}月": month {n}
    "{n}周年": "{n}-year anniversary"
    第{n}(届|期): No. {n}
    "{n}(平方米|平米)": "{n} square meters"
    "{n}(个|件|张|位|份|只|本|台)": "{n}"
    (只|仅)(能|可|许|准){verb}: You may only {verb}.
    (只|仅)收{noun}: Only {noun} accepted.
    只出不进: Exit only, no entry.
    只进不出: Entry only, no exit.
    (无需|无须|不必|不用|不需要|免){verb}: No need to {verb}.
    (不能|无法|不可以|暂不能|暂时无法){verb}: You cannot {verb}.
    (不能|无法|不可以|不可){x}: You cannot {x}.
    (可以|可|允许){verb}: You can {verb}.
    "{noun}(可以|可){verb}": "{noun} can {verb}."
    (建议|建议您){verb}: You are advised to {verb}.
    (如需|若需){verb}: if you need to {verb}
    (如需|若需){noun}: if you need {noun}
    (如遇|如有|如果|若|如发生|遇|如){x}: in case of {x}
    "{verb}(前|之前)": before you {verb}
    "{verb}(后|之后)": after you {verb}
    "{verb}时": when you {verb}
    "{noun}时|{noun}期间": during {noun}
    (因|由于){noun}(原因|影响|需要|)|受{noun}影响: due to {noun}
    (为了|为){verb}: in order to {verb}
    (以免|以防|防止){x}: to prevent {x}
    (不含|不包含|不包括){x}: does not include {x}
    (不支持|暂不支持|不接受|不收){x}: "{x} not accepted."
    (不提供|暂不提供|恕不提供){x}: "{x} not provided."
    (不设|没有|未设){noun}: There is no {noun}.
    无{noun}: no {noun}
    非{noun}: non-{noun}
    不是{noun}: not {noun}
    (不宜|不建议){verb}: You should not {verb}.
    "{noun}(不宜|不建议){verb}": "{noun} should not {verb}."
    "{x}(已|已经|)解除": "Lifted: {x}."
    (即可|方可){verb}: in order to {verb}
    (没有|未|不会|并未)(取消|停运): not canceled
    (没有|未|不会|并未)(晚点|延误): not delayed
    (没有|未|不会|不)(关闭|闭馆|闭园): not closed
    (不得|不可|不能|禁止|请勿)与{noun}(同服|同时服用): Do not take with {noun}.
    "{noun}(无|没有|不设){noun2}": "{noun} has no {noun2}."
    "{noun}(在|位于|设在){noun2}": "{noun} is at {noun2}."
    前方有{noun}: "{noun} ahead"
    (于|将于){date}: on {date}
    (与|和|同){noun}(交谈|闲谈|讲话): to talk to the {noun}
    (将|把){noun}(放在|放入|放到|置于|放置在){noun2}(上|内|里|中|): to put {noun} on or in the {noun2}
    (放在|放到|置于){noun}(上|内|里|中|): to put it on or in the {noun}
    (为|为了)(保障|保证|确保){noun}: for {noun}
    (距离|距){noun}(还有|){noun2}: "{noun2} to {noun}"
    还有{noun}: "{noun} to go"
    (此处|这里|此)(不是|非){noun}: This is not the {noun}.
    "{noun}(为|是){noun2}": "{noun} is {noun2}"
    "{noun}们": "{noun}"
    "{noun}(不能|无法|不可以|暂不能){verb}": "{noun}: you cannot {verb}."
    "{noun}以下(的|)(儿童|小孩)": children under {noun}
    "{noun}以上(的|)(老人|老年人)": seniors over {noun}
    "{noun}(以外|之外)": outside the {noun}
    未{verb}: did not {verb}
    (未|没有){verb}的{noun}: "{noun} who did not {verb}"
    不{verb}: does not {verb}
    (内有|设有|此处有){noun}: "{noun} here."
    "{noun}除外|除{noun}外": except {noun}
    "{noun}内": inside the {noun}
    "{noun}外": outside the {noun}
    "{noun}(旁|附近)": near the {noun}
    "{noun}对面": opposite the {noun}
    "{noun}的{noun2}": "{noun} {noun2}"
    "{verb}的{noun}": "{noun} who {verb}"
    以{noun}为准: Go by the {noun}.
    注意{noun}: to watch for {noun}
    欢迎{verb}: You are welcome to {verb}.
    (欢迎光临|欢迎来到|欢迎您来到|欢迎进入){noun}|{noun}欢迎您: Welcome to {noun}.
    "{n}(楼|层)": floor {n}
    (地下|负){n}(楼|层): basement level {n}
    "{code}层": level {code}
    "{n}号楼|{n}(栋|幢)": Building {n}
    "{code}(栋|座)": Building {code}
    "{n}单元": Unit {n}
    "{code}区": Zone {code}
    "{code}室|{code}(号|)房间": Room {code}
    "{n}号": No. {n}
    第{n}: No. {n}
    "{n}号窗口": Window {n}
    "{code}(号|)柜台": Counter {code}
    "{n}号门": Gate {n}
    "{n}米": "{n} m"
    "{n}(公里|千米)": "{n} km"
    "{n}(厘米|公分)": "{n} cm"
    "{n}(公斤|千克)": "{n} kg"
    "{n}吨": "{n} tons"
    "{n}元": "{n} yuan"
    ¥{n}元: ¥{n}
    "{n}秒": "{n} seconds"
    "{n}分钟后": in {n} minutes
    每{n}分钟{verb}(一次|): to {verb} every {n} minutes
    "{n}年": year {n}
    "{n}月{n2}": "{n}/{n2}"
    "{n}日": day {n}
    "{n}元/(小时|时)|每小时{n}元": "{n} yuan per hour"
    "{n}元/(人|位)|每(人|位){n}元": "{n} yuan per person"
    "{n}元/(天|日)|每(天|日){n}元": "{n} yuan per day"
    "{n}元/次|每次{n}元": "{n} yuan each time"
    "{n}元起": from {n} yuan
    "{n}分钟": "{n} minutes"
    "{n}(小时|个小时)": "{n} hours"
    "{n}小时{n2}(分|分钟)": "{n} hours {n2} minutes"
    24小时: 24-hour
    "{n}天": "{n} days"
    "{n}个月": "{n} months"
    "{n}人": "{n} people"
    "{n}(岁|周岁)": age {n}
    "{n}(岁|周岁)以下": under age {n}
    "{n}(岁|周岁)以上": over age {n}
    "{noun}以下": under {noun}
    "{noun}以上": over {noun}
    "{noun}以内": within {noun}
    (约|大约){noun}: about {noun}
    (自|从|于|将于|){date}起: from {date}
    (自|从|){time}起: from {time}
    (自|从|于|将于|){date}(起|)(至|到|-|~|—){date2}: from {date} to {date2}
    (自|从|){time}(至|到|—){time2}: from {time} to {time2}
    "{time}(前|之前|以前)": before {time}
    "{time}(后|之后|以后)": after {time}
    (至|截至|截止到){date}: until {date}
    "{noun}(至|到){noun2}": "{noun} to {noun2}"
    即日起|从即日起|自即日起: from today
    今(日|天): today
    明(日|天): tomorrow
    当(日|天): same day
    次日: next day
    每(日|天): daily
    全天: all day
    全年: all year
    上午|早上: morning
    中午: noon
    下午: afternoon
    晚上|晚间: evening
    夜间: night
    (周|星期)一: Monday
    (周|星期)二: Tuesday
    (周|星期)三: Wednesday
    (周|星期)四: Thursday
    (周|星期)五: Friday
    (周|星期)六: Saturday
    (周|星期)(日|天): Sunday
    每{noun}: every {noun}
    周末|双休日: weekends
    工作日: weekdays
    (法定|国家法定|)节假日: public holidays
    春节: Spring Festival
    国庆节|国庆: National Day
    旺季: high season
    淡季: low season
    高峰(期|时段|): peak hours
    和|及|与|以及: and
    或|或者: or
    等: etc
    本{noun}|此{noun}|该{noun}: this {noun}
    各{noun}|所有{noun}|一切{noun}: all {noun}
    您的{noun}|你的{noun}: your {noun}
    其他|其它: other
    此处|这里|在此|在此处: here
    前方: ahead
    前方{n}米: "{n} m ahead"
    左侧|左边: left side
    右侧|右边: right side
    两侧: both sides
    楼上: upstairs
    楼下: downstairs
    对面: opposite
    东侧: east side
    西侧: west side
    南侧: south side
    北侧: north side
    东: East
    南: South
    西: West
    北: North
    室内: indoor
    室外|户外: outdoor
    地下: underground
    地面: ground level
    内部: internal
    外来: outside
    临时: temporary
    紧急|应急: emergency
    公共|公用: public
    自助: self-service
    自动: automatic
    人工: staffed
    免费: free
    国际: international
    国内: domestic
    国家: national
    专用: reserved
    有效: valid
    指定: designated
    电子: electronic
    原件: original
    现场: on-site
    区域: area
    中心: center
    服务: service
    管理: management
    安全: safety
    信息: information
    系统: system
    设备|设施: equipment
    物品: items
    时间: time
    日期: date
    地点: location
    地址: address
    (联系|咨询|服务|)电话|(服务|咨询|客服|)热线: phone
    (投诉|监督|举报)(电话|热线): complaints phone
    姓名: name
    价格|价目表|收费标准: prices
    费用: fee
    押金: deposit
    现金: cash
    银行卡: bank card
    信用卡: credit card
    微信: WeChat
    支付宝: Alipay
    二维码: QR code
    小程序: mini program
    公众号: official WeChat account
    官网|官方网站: official website
    手机: cell phone
    密码: password
    旅客|乘客: passengers
    游客|观众: visitors
    顾客|客户: customers
    宾客|客人|住客: guests
    行人: pedestrians
    儿童|小孩: children
    成人|成年人: adults
    未成年人: minors
    老人|老年人: seniors
    孕妇: pregnant women
    残疾人: people with disabilities
    学生: students
    人员: people
    (工作|服务|车站工作|现场工作)人员|员工|服务员: staff
    外来人员|无关人员|闲杂人员|闲杂人等: unauthorized people
    宠物|犬类|犬只: pets
    行李: luggage
    大件行李: large luggage
    (随身|个人)(物品|财物|携带物品): belongings
    贵重物品: valuables
    食品|食物: food
    饮料|饮品: drinks
    垃圾: trash
    杂物: objects
    天气: weather
    恶劣天气: severe weather
    台风: typhoon
    暴雨: heavy rain
    暴雪|大雪: heavy snow
    大雾: fog
    大风: strong wind
    雷雨|雷电: thunderstorms
    (设备|)故障: equipment failure
    (设备|)(检修|维护|维保): maintenance
    升级|改造|升级改造: upgrades
    调整: adjustment
    活动: event
    疑问|问题: questions
    紧急情况: emergency
    帮助: help
    指示|指引|引导: directions
    广播: announcements
    公告|通告|告示: notice
    通知: notice
    (温馨|友情|)提示: Please note.
    注意|请注意: Attention.
    注意事项|须知: things to know
    规定|守则|制度: rules
    (尊敬的|各位|亲爱的){noun}(朋友们|朋友|们|): dear {noun}
    (由此|因此|)(给您|给大家|)(带来|造成)(的|)不便|不便之处: Sorry for the inconvenience.
    (敬请|请您|请|望)(谅解|理解|见谅): Thank you for understanding.
    (谢谢|感谢)(您的|)(合作|配合|理解与配合|理解与支持|理解和支持): Thank you for your cooperation.
    谢谢: Thank you.
    欢迎光临|欢迎您|欢迎: Welcome.
    (谢谢|感谢)(惠顾|光临)|欢迎(再次|下次)光临: Thank you for coming.
    一路平安|(祝您|)旅途愉快|一路顺风: Have a safe trip.
    特此(通知|公告): End of notice.
    (恢复时间|开放时间|)另行(通知|公告): Wait for further notice.
    (违者|)(后果|责任)自负: At your own risk.
    违者罚款|违者必(究|罚): Violators will be penalized.
    (违者|)罚款{n}元: "Fine: {n} yuan."
    概不负责: No responsibility accepted.
    进入|入内: to enter
    通行|通过: to pass through
    离开: to leave
    使用: to use
    携带: to carry
    带入: to bring in
    出示: to show
    准备好|准备|备好: to get ready
    保管好|保管|看管好|照看好|看好|看护好: to look after
    带好|带齐|拿好|携带好: to take
    保持: to keep
    爱护|保护: to protect
    遵守: to obey
    配合: to cooperate with
    接受: to accept
    听从|服从: to follow
    留意|关注: to watch for
    联系: to contact
    咨询|询问: to ask
    拨打|致电: to call
    办理: to arrange
    领取: to collect
    购买: to buy
    选择: to choose
    更换: to change
    等候|等待|稍候|稍等: to wait
    排队: to line up
    排队(等候|等待): to wait in line
    登记: to register
    扫码|扫描二维码|扫一扫: to scan the QR code
    扫描|扫: to scan
    刷: to scan
    刷卡: to tap your card
    刷脸: to scan your face
    付款|支付|缴费|付费|交费: to pay
    按|按下|按压: to press
    打开|开启: to open
    关好|关掉|关上: to close
    走|改走: to use
    停留|逗留: to linger
    靠近: to come near
    远离: to keep away from
    触摸|触碰|碰触|触动|动手: to touch
    攀爬|攀登: to climb
    翻越: to climb over
    跨越|穿越|横穿|穿行: to cross
    倚靠|依靠|扶靠: to lean
    奔跑|追逐|追逐打闹|奔跑打闹|奔跑嬉戏|嬉戏打闹|打闹: to run or play
    拥挤|推挤: to push
    跳下: to jump down
    坐卧|躺卧: to sit or lie down
    堆放: to pile up
    放置|摆放|存放: to place
    占用|占道: to occupy
    堵塞|阻挡|遮挡: to block
    移动|挪用: to move
    损坏|破坏: to damage
    张贴: to post
    乱扔|乱丢|丢弃|乱倒|倾倒|扔|丢|抛: to throw away
    投入|放入|扔入|丢入: to put in
    乞讨: to beg
    摆摊|摆摊设点|兜售: to sell goods
    推销: to solicit
    饮用: to drink
    食用: to eat
    佩戴|戴: to wear
    操作: to operate
    打扰: to disturb
    参观|游览: to visit
    休息: to rest
    试穿: to try on
    品尝|试吃: to taste
    充电: to charge
    更新: to update
    查询|查看|核对: to check
    确认: to confirm
    阅读: to read
    了解: to learn about
    提供: to provide
    实行|实施|执行: to apply
    设置|设立: to set up
    开放: open
    运营|运行: service
    开始: to start
    结束: to end
    恢复: to resume
    延长: to extend
    变更|更改: to change
    退回|退还: to return
    退款: refund
    搬迁|迁至|搬至|已搬至|已迁至: moved to
    提醒: reminder
    照顾|照看: to look after
    看管: to watch
    抓紧|扶好: to hold
    站立: to stand
    行走: to walk
    坐: to sit
    踩踏|践踏|踩: to step on
    敲打|拍打|敲击: to tap on
    悬挂: to hang
    晾晒: to hang out laundry
    遮盖|覆盖: to cover
    伸出: to stick out
    插入: to insert
    拔出|拔掉: to pull out
    拉下: to pull down
    转动|旋转: to turn
    对准: to aim at
    呼叫: to call
    求助: to ask for help
    拿走|带走|取走: to take away
    归还|放回: to put back
    浪费: to waste
    节约: to save
    超载: to overload
    插队: to cut in line
    聚集: to gather
    玩耍|嬉戏: to play
    睡觉: to sleep
    (随意|随便|乱){verb}: to {verb} carelessly
    (擅自|私自){verb}: to {verb} without permission
    (用力|强行){verb}: to {verb} by force
    (长时间|久){verb}: to {verb} for long
    随地{verb}: to {verb} on the ground
    仅供参考: For reference only.
    (具体|实际|)(情况|信息|时间|)以(现场|实际|车站)(公告|情况|运行情况|显示|)为准: Check on site for the latest information.
    深表歉意|抱歉|对不起: We apologize.
    (请|)(互相|相互)转告: Please pass this on.
    您好|你好: Hello.
    再见: Goodbye.
    (如下|以下|下列): the following
    (如下|以下|下列)(列车|车次): the following trains
    (如下|以下|下列)航班: the following flights
    表示: means
    以上: above
    原因: reason
    情况: situation
    具体: specific
    实际: actual
    部分: some
    全部: all
    正常: normal
    特殊: special
    普通: general
    优先: priority
    快速: express
    重点: key
    重要: important
    最新: latest
    附近|周边: nearby
    期间: period
    之间: between
    显示屏|屏幕: display
    标志|标识|标牌: sign
    指南: guide
    说明: instructions
    使用(说明|方法)|操作(说明|方法|步骤|流程): how to use
    流程: procedure
    号码|编号: number
    名称: name
    责任人|负责人: person in charge
    联系人: contact person
    军人: military personnel
    消防(救援|)人员: firefighters
    老弱病残孕|老幼病残孕: older, disabled or pregnant people
    家长: parents
    司机|驾驶员: driver
    居民|业主|住户: residents
    读者: readers
    朋友(们|): friends
    大家: everyone
    我们: we
    您|你: you
    头|头部: head
    手: hands
    脚: feet
    墙|墙壁|墙面: wall
    窗户|车窗: window
    座椅: seats
    地板: floor
    室: room
    当前|目前: currently
    他人: others
    为了(您|您和他人|您和家人|大家)的(健康|安全|健康和安全|健康与安全): for everyone's health and safety
    超时: overtime
    加收|另收|另付: extra charge of
    半天: half a day
    房费: room rate
    每件{n}元|{n}元/件: "{n} yuan per item"
    自来水: tap water
    带: to bring
    传送带: conveyor belt
    行车安全: driving safety
    本校: this school
    师生: teachers and students
    酒后: after drinking alcohol
    乘梯: to take the elevator
    干燥: dry
    (已|)预留|已(预订|预定)|留座: reserved
    上下楼(梯|): on the stairs
    推: to push
    拉: to pull
    停: to stop
    倒: to dump
    进: to enter
    入: to go in
    堆物: to store things
    通话: to talk
    (与|和){noun}通话: to talk to the {noun}
    (出售|销售|售卖|售): to sell
    售票: to sell tickets
    节约使用: to use sparingly
    (请|)保持{noun}(清洁|整洁|卫生): Keep the {noun} clean.
    (请|)保持{noun}(畅通|通畅): Keep the {noun} clear.
    (请|)保持{noun}安静: Keep the {noun} quiet.
    (已|)(上锁|锁闭): Locked.
    如有需要|如需帮助|需要帮助(时|): if you need help
    (遇|)紧急情况(下|时): in an emergency
    早{time}: "{time} in the morning"
    晚{time}: "{time} in the evening"
    访客|来宾: visitors
    (呼叫|服务|门)铃: call bell
    线(内|外): behind the line
    不小心: accidentally
    私拉乱接(电线|): to run wires without permission
    惊慌: to panic
    刻字: to carve words
    占座: to save a seat
    美化: to beautify
    开发票|开具发票: to get an invoice
    存包: to store your bag
    订座|订位: to reserve a table
    凭证{verb}: to {verb} with a pass or ID
    滑轮滑|玩轮滑|玩滑板: to skate
    骑: to ride
    (请|)(在|){noun}(上|)(排队|)等候叫号: Wait at the {noun} for your number to be called.
    (请|)(往|向){noun}走: Go toward the {noun}.
    入座|就座: to take a seat
    留下: to leave
    留给: to leave for
    查验: to inspect
    支持: to support
    经营: to run a business
    做: to be
    爱: to love
    求: to seek
    "{verb}中": "in progress: {verb}"
    "{verb}者": those who {verb}
    (发生|遇|遇到)(火灾|火警)时|(火灾|火警)时: in a fire
    (发生|出现){noun}时: in case of {noun}
    (暂无|暂时没有){noun}: No {noun} for now.
    为了{noun}: for {noun}
    在{noun}陪同下|(由|有){noun}陪同: accompanied by {noun}
    "{verb}在{noun}": to {verb} at the {noun}
    (上|登上){noun}: to go on the {noun}
    "{n}元/斤": "{n} yuan per 500 g"
    "{n}元/(公斤|千克)": "{n} yuan per kg"
    "{n}元/(月)": "{n} yuan per month"
    更{noun}: more {noun}
    让{x}: to let {x}
    "{noun}专区": "{noun} section"
    提起|拿起: to pick up
    连接|接上: to connect
    拔下: to pull out
    压下: to press down
    退出: to exit
    锁门: to lock the door
    更衣: to change clothes
    换鞋: to change shoes
    洗澡|淋浴: to shower
    登山|爬山: to climb the mountain
    游玩: to play
    抱起|抱好: to carry
    阻止|阻碍: to obstruct
    掉落|掉入: to fall onto
    推出: to push out
    倒入: to pour into
    烧开: to boil
    保存: to keep
    储水: to store water
    做好: to make
    上班: to start work
    下班: to leave work
    上课: to attend class
    自习: to study
    借阅: to borrow
    申报: to declare
    抽血: to have blood drawn
    探视: to visit patients
    测温|测量体温: to have your temperature taken
    售药: to sell medicine
    过夜|留宿: to stay overnight
    养犬|饲养: to keep animals
    私拉(电线|): to run wires without permission
    开采: to mine
    排放: to discharge
    污染: to pollute
    放生: to release animals
    划船: to go boating
    骑马: to ride horses
    跑步: to run
    锻炼: to exercise
    试用|试戴|试玩: to try
    挑选|挑拣: to pick over
    称重: to weigh
    点餐|点菜: to order food
    打包: to pack to go
    蹦跳|跳跃: to jump
    遗忘|忘记|遗留: to forget
    丢失|遗失: to lose
    越过|超越: to cross
    嬉水|戏水: to play in the water
    滑冰|溜冰|轮滑: to skate
    开挖|挖掘: to dig
    避让|让行|礼让: to give way to
    交回|交还: to hand back
    交给|交至|交到: to hand in to
    关闭|关: to close
    关灯: to turn off the lights
    切断|断开: to cut off
    锁好|上锁: to lock
    启动: to start
    拆卸|拆除|拆: to take apart
    拆封|拆开: to unwrap
    搬动|搬运|搬: to move
    扒|撬: to pry
    摇晃: to shake
    撞击|碰撞: to hit
    按动|乱按: to press
    动|碰|摸: to touch
    靠: to lean on
    爬: to climb
    喝: to drink
    吃: to eat
    穿|穿着|穿戴: to wear
    脱|脱下: to take off
    取|拿|拿取|取用: to take
    放: to put
    冲洗|冲水: to flush
    洗: to wash
    洗衣: to wash clothes
    清理|打扫: to clean
    整理|收拾: to tidy
    涂写|涂画|刻画|涂鸦: to write graffiti
    吐痰: to spit
    采摘|攀折|摘: to pick
    投喂|喂食|喂: to feed
    逗弄|挑逗|惊吓: to tease
    遛狗: to walk dogs
    捕捞|捕捉: to catch
    砍伐: to cut down
    焚烧|燃烧: to burn
    燃放: to set off
    生火|用火|点火: to light a fire
    抛物|抛掷|投掷: to throw things
    唱歌: to sing
    跳舞: to dance
    踢球|打球: to play ball
    说话|讲话|交谈: to talk
    打电话|接打电话: to make phone calls
    录音: to record audio
    直播: to livestream
    自拍: to take selfies
    散发|派发|发放: to hand out
    自带: to bring your own
    带出: to take out
    外借|借用|借: to borrow
    转借: to lend
    接待: to receive
    供应: to supply
    申请: to apply for
    报名: to sign up
    签到|签字|签名: to sign
    填写: to fill in
    输入: to enter
    兑换: to exchange
    转账|汇款: to transfer money
    点清|清点: to count
    当面点清: to count your money at the counter
    泄露|透露: to reveal
    轻信: to trust
    陌生人: strangers
    报告|告知: to report
    举报: to report
    发现: to find
    陪同|陪伴: to accompany
    搀扶: to support
    照顾好|照料: to look after
    牵好: to hold on to
    握住|紧握|握紧|扶: to hold
    站稳: to stand firm
    尾随: to follow others through
    返回: to go back
    停靠: to stop
    倒车: to reverse
    熄火: to turn off the engine
    加油: to refuel
    卸货|装卸: to unload
    珍惜|爱惜|珍爱: to cherish
    关爱: to care for
    尊重: to respect
    维护: to maintain
    预防|防范: to prevent
    避免: to avoid
    减少: to reduce
    提高: to improve
    加强: to strengthen
    促进|推动|推进: to promote
    创建|打造|创造|共建|共创: to build
    享受: to enjoy
    体验: to experience
    分享: to share
    参加|参与: to take part in
    庆祝: to celebrate
    学习: to study
    影响|妨碍: to disturb
    违反: to violate
    赔偿: to pay for damage
    承担: to bear
    光临|惠顾: to visit
    选购: to shop
    随手{verb}: to {verb} as you go
    (轻轻|轻){verb}: to {verb} gently
    (大声|高声){verb}: to {verb} loudly
    正确{verb}: to {verb} correctly
    (单独|独自){verb}: to {verb} alone
    定期{verb}: to {verb} regularly
    (仔细|认真){verb}: to {verb} carefully
    共同{verb}: to {verb} together
    (已|已经)(安装|装有|设置){noun}: "{noun} in use."
    (将|把){noun}(交回|交还|交给|交至|交到|归还){noun2}: to return {noun} to the {noun2}
    下周: next week
