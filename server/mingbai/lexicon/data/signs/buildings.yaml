# Entrances, toilets, building interiors, offices and campuses. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: facility
    title: Exit
    meaning: "This sign points to the way out: {phrase}."
    steps:
      - Follow the arrow to leave. If exits have letters or numbers, check which is nearest your destination.
  terms:
    "{code}(号|)(出口|出站口|口)|出口{code}": Exit {code}
    出口|出站口: exit
    东(出口|出站口|口): East Exit
    南(出口|出站口|口): South Exit
    西(出口|出站口|口): West Exit
    北(出口|出站口|口): North Exit
    东北(出口|口): Northeast Exit
    东南(出口|口): Southeast Exit
    西北(出口|口): Northwest Exit
    西南(出口|口): Southwest Exit

- topic:
    category: facility
    meaning: "This marks a way in: {phrase}."
    steps:
      - Go in here. Have any ticket or ID ready.
  terms:
    "{code}(号|)(入口|进站口)|入口{code}": Entrance {code}
    入口(处|)|进口处: entrance
    "{code}(号|)出入口": Entrance and Exit {code}
    出入口: entrance and exit
    正门|大门|主入口: main entrance
    侧门: side entrance
    (人行|行人)(入口|出入口): pedestrian entrance
    后门: back entrance
    东门: East Gate
    南门: South Gate
    西门: West Gate
    北门: North Gate

- topic:
    category: facility
    meaning: "This tells you how the door works: {phrase}."
    steps:
      - Use the door as shown. Ask staff if it does not open.
  terms:
    推: Push.
    拉: Pull.
    自动门|感应门: automatic door
    旋转门: revolving door
    (请|)按(门|)铃: Ring the bell.
    (请|)(按|按键|按钮|按此)开门|(开门|出门)(按钮|开关|请按): Press to open the door.
    (请|)刷卡(进入|开门|进门|出入): Tap your card to enter.
    (请|)敲门: Please knock.
    推(开|门): Push to open.
    拉(开|门): Pull to open.
    此门(不通|不开|已关|已封|关闭|停用): This door is closed.
    (请|)(勿|不要)(推|拉)(门|): Do not push or pull.
    门禁: access control
    (出门|开门)请按(开关|按钮|键): Press the button to open the door.
    (请|)(走|使用)(旁门|侧门|边门): Use the side door.
    (请|)(走|使用)(正门|大门): Use the main entrance.
    (左右|向左|向右)(推|拉|移)(门|开|)|推拉门|移门: sliding door
    冷气开放|空调开放: "Air-conditioned: keep the door closed."
    请进: Please come in.
    (轻触|按下|触摸)(开门|即开): Touch to open the door.

- topic:
    category: facility
    meaning: "This points to the toilets: {phrase}."
    steps:
      - Look for 男 (men) or 女 (women).
      - Bring your own tissue. Many public restrooms have none.
  terms:
    洗手间|卫生间|厕所|盥洗室: restroom (toilets)
    公共(厕所|卫生间|洗手间)|公厕: public restroom (toilets)
    男(洗手间|卫生间|厕所|厕|士洗手间|士卫生间): men's restroom (toilets)
    女(洗手间|卫生间|厕所|厕|士洗手间|士卫生间): women's restroom (toilets)
    (无障碍|残疾人)(洗手间|卫生间|厕所|厕位): accessible restroom (toilets)
    (第三|家庭|亲子)(卫生间|洗手间): family restroom (toilets)
    蹲(便|位|厕)(器|): squat toilet
    (坐便|座便)(器|)|马桶: seated toilet

- topic:
    category: rule
    meaning: "This is a restroom notice: {phrase}."
    steps:
      - Follow it to keep the restroom clean. If there is a bin beside the toilet, used paper goes there.
  terms:
    (便后|用后)(请|)冲(水|洗|厕)|请冲水: Flush after use.
    (请勿|不要|禁止)(将|把)(手纸|厕纸|卫生纸|纸巾|杂物)(扔|丢|投)(入|进)(马桶|便池)(内|中|): Do not put paper or objects in the toilet.
    (请将|)(手纸|厕纸|卫生纸)(请|)(扔|丢|投|放|)(入|进)(纸篓|篓|垃圾桶): Put toilet paper in the bin.
    (向前|上前|前进)一小步: Step closer to the urinal.
    贴近(文明|方便)|靠近(文明|方便): Step closer to the urinal.
    来也匆匆: You come in a rush.
    去也冲冲: Flush before you go.
    (感应|自动)(冲水|出水): Automatic water sensor.
    伸手(出水|即出|即来): Hold out your hands for water.
    (脚踏|脚踩)(冲水|式): Press the foot pedal to flush.
    (请|)(踩踏板|按钮|按键)冲水: Press to flush.
    (请|)(对准|靠近)(便池|小便池): Stand close to the urinal.
    (请勿|禁止)(踩踏|蹲在|站在)(马桶|坐便器)(上|): Do not stand on the toilet.
    文明一大步: Keep it clean.

- topic:
    category: rule
    title: Not drinking water
    meaning: This water is not safe to drink.
    steps:
      - Do not drink it. Use bottled or boiled water.
  terms:
    非饮用水|(不可|不能|禁止|请勿|不宜)(直接|)饮用|中水|再生水: "Not drinking water: do not drink."

- topic:
    category: facility
    title: Drinking water
    meaning: This marks a drinking or hot water point.
    steps:
      - Bring your own cup, and take care. The water may be boiling.
  terms:
    饮用水|直饮水|饮水(处|机|间|点|台): drinking water
    开水(间|房|处|器|炉|)|热水(间|房)|电茶炉: boiled hot water
    茶水(间|房|处): tea and water room

- topic:
    category: facility
    meaning: "This shows the way between floors: {phrase}."
    steps:
      - Follow the arrow. Floor 1 is the ground floor in China.
  terms:
    电梯(间|厅|)|直梯|升降梯|客梯: elevator
    货梯|货运电梯: freight elevator
    观光电梯: sightseeing elevator
    无障碍电梯: accessible elevator
    (自动|电动|)扶梯: escalator
    楼梯(间|口|)|步梯|步行梯: stairs
    防烟楼梯(间|): smoke-proof stairs
    (扶梯|电梯)(入口|口): elevator or escalator entrance
    (高|高层)区电梯: elevator to upper floors
    (低|低层)区电梯: elevator to lower floors
    (员工|职工)电梯: staff elevator
    (医用|病床)(电梯|梯): hospital bed elevator
    (乘梯|电梯使用|电梯安全|安全乘梯)(须知|注意事项): elevator safety instructions
    (限载|限乘|载客|准乘){n}人: Maximum {n} people.
    (只|仅)停{noun}: Stops only at {noun}.
    单(层|数层)(停靠|): odd floors
    双(层|数层)(停靠|): even floors

- topic:
    category: facility
    meaning: "This marks a facility: {phrase}."
    steps:
      - Follow the arrow, or ask staff to show you the way.
  terms:
    无障碍(通道|坡道|设施)|轮椅(通道|坡道): wheelchair access
    母婴(室|间|休息室|候车室)|哺乳室: baby care room
    休息(室|区|处|厅): rest area
    等候(区|室): waiting area
    更衣(室|间): changing room
    试衣(间|室): fitting room
    淋浴(间|室)|浴室: showers
    (接待|会客)(室|处|区|中心): reception
    (手机|)充电(处|区)|共享充电宝: phone charging
    (免费|)无线(网络|上网): Wi-Fi
    公用电话: public phone
    自动(售货|贩卖)机: vending machine
    (祈祷|礼拜)室: prayer room
    (衣帽|存衣)(间|处): coat check
    (儿童|)(游乐|游戏|娱乐)(区|室): play area
    (快递|取件|外卖)(自提柜|存放处|自提点): parcel pickup
    (自助|)(查询|服务)(机|终端)|自助服务区: self-service terminal
    (雨伞|爱心伞)(架|存放处|): umbrellas
    吸烟亭: smoking shelter
    洗手(池|台|处): sinks
    意见箱: suggestion box
    (投诉|举报|建议)箱: complaints box
    (捐款|募捐|功德)箱: donation box
    报箱|奶箱: delivery box
    还书(处|箱|口|机|台): book return
    (借书|借还书|借阅|借还)(处|台|区|机|室): book borrowing (lending)
    (自助|)(打印|复印)(区|处)|自助(打印|复印)(机|): printing and copying
    复印机: photocopier
    茶歇(区|处|): refreshment break area
    (打卡|考勤)机: time clock
    签到(处|台)|报到处: sign-in desk
    报名(处|点): registration desk
    登记(处|台): registration desk
    电话亭: phone booth
    (便民|志愿者|志愿)服务(点|台|亭|岗)|(志愿者|志愿)服务站: public service and help point
    (会员|积分)(服务|兑换)(中心|处|台)|会员中心|会员积分兑换处: member points and services desk
    (赠品|礼品|奖品)(领取|兑换|发放)(处|台): gift pickup
    退换货(处|中心|): returns and exchanges
    (开|)发票(处|领取处|开具处): invoice desk
    (包装|打包)(处|台|区): packing counter
    提货(处|区|点): goods pickup
    填单(台|处|区): form-filling desk
    取报告(处|): report pickup
    (卸货|收货|装卸)(区|处|口|平台): loading area
    男(宾|宾部|浴室|浴|更衣室): men's section
    女(宾|宾部|浴室|浴|更衣室): women's section
    (化妆|补妆)(间|室): powder room
    洗衣(间|机): laundry
    微波炉: microwave
    (阅读|读书|学习)(区|角|室): reading and study area
    体验(区|中心|店|馆): hands-on experience area
    (就餐|用餐)区: dining area
    信箱|邮箱|信报箱|邮筒: mailbox
    (公告|宣传|通知|信息|公示|布告|告示|张贴)(栏|板|牌): notice (bulletin) board

- topic:
    category: disruption
    title: Out of service
    meaning: "Something here is out of service: {phrase}."
    steps:
      - Use another one nearby. Ask staff if you cannot find one.
  terms:
    "{noun}(暂停|停止|暂不能|暂时停止)(使用|服务)|{noun}停用": "{noun} out of service."
    "{noun}(正在维修|维修中|正在检修|检修中|维护中|已坏|已损坏)": "{noun} under repair."
    "{noun}(发生故障|出现故障|故障中)": "{noun} out of order."
    "{noun}(因|由于){noun2}(原因|)(暂停使用|停止使用|停用|暂停服务)|{noun}{noun2}中暂停使用": "{noun} out of service due to {noun2}."
    (暂停|停止|暂不能|暂时停止)(使用|服务|办理)|停用: Out of service.
    正在(维修|检修|维护)|(维修|检修|维护)中: Under repair.
    停水: Water supply cut off.
    停电: Power cut.
    (自动|)扶梯(维修|检修|保养|维保): Escalator under maintenance.
    电梯(维修|检修|保养|维保): Elevator under maintenance.
    停气: Gas supply cut off.
    (机器|电梯|系统)故障: Out of order.

- topic:
    category: name
    meaning: "This marks a service room that is for staff only: {phrase}."
    steps:
      - Do not go in. It is not open to the public.
  terms:
    (配|变|变配|高压配|低压配)电(室|间|房|站|所): electrical power distribution room
    强电(间|井|室|房): electrical power room
    弱电(间|井|室|房): low-voltage wiring room
    (管道|水管|水暖|管|风|电缆)井: utility shaft
    (设备|机械)(间|室|房): equipment room
    机房: machine room
    空调机房|新风机房|风机房: air-conditioning machine room
    (水|消防)泵房: pump room
    锅炉房: boiler room
    (监控|控制|中控)(室|中心): control room
    (储藏|储物|杂物)(室|间)|仓库|库房: storage room
    (清洁|保洁|工具|清扫)(间|室): cleaning room
    (操作|工作)间: workroom
    厨房|后厨: kitchen
    值班室: duty room
    电梯机房: elevator machine room
    (通信|电信|网络)机房: network equipment room
    计算机(机房|房|室)|电脑室: computer room
    电气(间|室|井): electrical room
    电表(间|室|井): electricity meter room
    水表(间|室|井|箱): water meter
    燃气表(间|室|箱): gas meter
    阀门(间|室|井): valve room
    变压器室: transformer room
    (垃圾|污物|污洗)(间|室): waste room
    (员工|职工)(休息室|更衣室): staff room
    布草间: linen room
    (超净|洁净|无尘|无菌)(间|室|区|车间): clean room
    (配餐|备餐)(间|室): pantry
    (洗碗|洗消|消毒)(间|室): washing and disinfection room
    发电机房: generator room
    冷库: cold storage
    (排烟|排风|送风)(机房|井): ventilation room

- topic:
    category: name
    meaning: "This marks an office or room: {phrase}."
    steps:
      - Ask at reception before you go in. Visitors may need to show a passport.
  terms:
    办公(室|区|区域): office
    办公(楼|大楼)|写字楼: office building
    会议(室|厅): meeting room
    会议中心: conference center
    (报告|演讲)厅: lecture hall
    多功能(厅|室): multipurpose hall
    (洽谈|讨论|研讨)室: discussion room
    培训(室|中心|部|教室): training center
    活动(室|中心): activity center
    (打印|复印|文印)室: copy room
    档案(室|馆): archives (records room)
    资料室: reference room
    (收发|传达)室: mail and reception room
    (总|)经理(室|办公室): manager's office
    主任(室|办公室): director's office
    院长(室|办公室): dean's or director's office
    校长(室|办公室): principal's or president's office
    书记(室|办公室): Party secretary's office
    财务(部|室|处|科): finance department
    人事(部|处|科)|人力资源(部|): human resources
    行政(部|楼|处): administration
    (销售|市场|营销)部: sales and marketing department
    (研发|技术)(部|中心): research and development department
    后勤(部|处|): logistics office
    物业(管理|服务|)(处|中心|部|): property management
    管理(处|办公室|中心): management office
    办事处: branch office
    (董事长|总裁|总监|主管)(室|办公室): executive office
    秘书(室|处): secretary's office
    工程部: engineering department
    项目部: project office
    业务部: business department
    采购部: purchasing department
    生产部: production department
    运营部: operations department
    党(委|支部|总支)(办公室|): Communist Party office
    工会: labor union
    领导(办公室|办公区): leadership offices
    总务(处|科|部): general affairs office
    (综合|行政)办公室|综合(部|科|处): general office
    客服部: customer service department
    设计(部|室|院): design department
    法务部: legal department
    审计(处|部|室|局): audit office
    宣传(部|科): publicity department
    组织部: organization department
    外事(处|办|办公室)|国际(交流|合作)(处|中心|部): international office
    团委: Youth League committee
    纪委: discipline committee
    信访(办|室|局): petitions office
    调度(室|中心): dispatch room
    (演播|录音|广播)(室|厅|棚|站): broadcast and recording studio
    编辑部: editorial office
    大堂经理: lobby manager
    值班经理: duty manager
    贵宾接待室: VIP reception room
    车间: workshop
    指挥(部|中心): command center
    办证大厅|办证中心|办证处|办事大厅|办事中心|业务大厅|业务中心|业务处: service hall
    (电话|视频)会议室: conference call room
    (面试|谈话)室: interview room

- topic:
    category: name
    meaning: "This names a school, campus or research building: {phrase}."
    steps:
      - Ask at the gate before you go in. Campuses often need a booking and your passport.
  terms:
    大学: university
    学院: college
    学校: school
    (附属|)中学|附中: middle school
    (附属|)小学|附小: elementary school
    幼儿园: kindergarten
    校区|校园: campus
    研究(院|所): research institute
    研究(中心|室): research center
    (中国|)科学院|中科院: Chinese Academy of Sciences
    (重点|)实验室: laboratory
    实验(楼|中心): laboratory building
    教学楼: teaching building
    教室: classroom
    自习室: study room
    自修室: self-study room
    教材(科|中心): textbook office
    图书馆: library
    阅览室: reading room
    (学生|)宿舍(楼|): dormitory
    教务处: academic affairs office
    研究生院: graduate school
    礼堂: auditorium
    (教师|教授|导师)(办公室|休息室): faculty room
    教研室: teaching and research office
    (计算|网络|信息)中心: computing center
    (学生|大学生)(活动中心|会): student center
    招生(办|办公室): admissions office
    留学生(公寓|楼|宿舍): international student dormitory
    (男生|男)(宿舍|公寓): men's dormitory
    (女生|女)(宿舍|公寓): women's dormitory
    学生公寓: student apartments (dormitory)
    学生(食堂|餐厅): student cafeteria (canteen)
    教(工|职工)(食堂|餐厅): staff cafeteria (canteen)
    多媒体教室: multimedia classroom
    阶梯教室: lecture theater
    (学术|)交流中心: exchange and conference center
    学术报告厅: academic lecture hall
    国家(重点|)实验室: national key laboratory
    工程(技术|)(研究|)中心: engineering research center
    科技(楼|大楼): science and technology building
    主(楼|教学楼): main building
    综合楼: general building
    学(生工作|工)(处|部|办|办公室)|学生处: student affairs office
    就业(指导|服务|指导服务)中心: career center
    心理(健康教育|健康|辅导)中心: mental health counseling center
    校史馆: school history museum
    校友会: alumni association
    校(门|大门): campus gate
    医学院: medical school
    法学院: law school
    商学院: business school
    理学院: school of science
    工学院: school of engineering
    文学院: school of literature
    "{noun}学院": "{noun} school (college)"
    科技大学: University of Science and Technology
    理工大学: University of Technology
    师范大学: Normal University
    交通大学: Jiaotong University
    复旦大学: Fudan University
    同济大学: Tongji University
    (中国|)人民大学: Renmin University
    高中|高级中学: high school
    初中: junior high school
    党校: Party school
    (信息|电子信息)工程: information engineering
    模式识别: pattern recognition
    考(场|点|试中心): exam room
    书库: book stacks
    (期刊|报刊)(室|阅览室): periodicals reading room
    电子阅览室: computer reading room
    少年宫: children's activity center
    托(儿所|管班|育): child care
    操场|运动场: sports field
    篮球(场|馆): basketball court
    网球(场|馆): tennis court
    足球场: soccer (football) field
    羽毛球(场|馆): badminton court
    乒乓球(馆|室): table tennis room
    排球(场|馆): volleyball court
    田径场: running track
    "{noun}系": department of {noun}
    清华大学: Tsinghua University
    北京大学: Peking University
    培训(学校|机构): training school
    驾校|驾驶(员|)培训(学校|): driving school

- topic:
    category: name
    meaning: "This names an organization or a building: {phrase}."
    steps:
      - Compare the name with your map or address. Ask at the entrance if you need to go in.
  terms:
    (股份|)有限(责任|)公司: Co., Ltd
    公司: company
    分公司: branch company
    集团: group
    总部: headquarters
    事务所: firm
    律师事务所: law firm
    工作室: studio
    工厂|厂: factory
    大厦|大楼: building
    公寓: apartments
    小区|家园|住宅区: residential compound
    (科技|产业|工业|软件|创业)园(区|): business park
    (人民|)政府: government
    委员会: committee
    (居民|社区居民)委员会|居委会: neighborhood committee
    (服务|便民服务|政务服务)(中心|大厅|站): service center
    管理局|局: bureau
    协会|学会: association
    (人民|)法院: court
    税务(局|所): tax office
    大使馆: embassy
    (总|)领事馆: consulate
    出版社: publishing house
    电视台: TV station
    基地: base
    海事局: maritime bureau
    工商(局|所|行政管理局)|市场监(督管理|管)(局|所): market regulation office
    (人民|)检察院: prosecutor's office
    街道办(事处|): subdistrict office
    村(民委员|委)会: village committee
    供电(局|所|公司): power company
    国家电网: State Grid
    自来水(厂|公司): water company
    气象(局|台|站): weather bureau
    报社|杂志社: newspaper office
    基金会: foundation
    商会: chamber of commerce
    红十字会: Red Cross
    (养老|敬老|福利)院|老年公寓: care home
    (开发|高新|高新技术开发|经济开发|经济技术开发)区: development zone
    人才(市场|中心|交流中心): job center
    公证处: notary office
    文化(馆|宫|中心|站): cultural center
    别墅: villas
    家属(院|区|楼): staff housing
    中国共产党|中共: Communist Party of China

- terms:
    男|男士: men
    女|女士: women
    有人: Occupied.
    无人: unattended
    门: door
    门口|门前: doorway
    窗口: window
    柜台: counter
    通道: passage
    走廊: corridor
    大厅: hall
    楼层: floor
    房间: room
    空调: air conditioning
    热水: hot water
    冷水: cold water
    洗手液: hand soap
    (干|烘)手(器|机): hand dryer
    手纸|厕纸|卫生纸|纸巾: toilet paper
    擦手纸: paper towels
    轮椅: wheelchair
    婴儿车: strollers
    无障碍: accessible
    洗手: to wash your hands
    关门: to close the door
    开门: to open the door
    上楼: to go upstairs
    下楼: to go downstairs
    上行: going up
    下行: going down
    消毒|已消毒: disinfected
    科技: technology
    技术: technology
    科学: science
    工程: engineering
    计算机: computer
    软件: software
    网络: network
    通信|通讯: telecommunications
    机械: machinery
    电气|电力: electric power
    自动化: automation
    材料: materials
    化学: chemistry
    化工: chemical engineering
    物理: physics
    数学: mathematics
    生物: biology
    生命科学: life science
    航空航天: aeronautics and astronautics
    理工: science and technology
    师范: teacher training
    外国语|外语: foreign languages
    经济: economics
    金融: finance
    贸易|商贸: trade
    投资: investment
    发展|开发: development
    建筑: architecture and building
    建设: construction
    设计: design
    文化: culture
    艺术: art
    教育: education
    培训: training
    体育|运动: sports
    传媒: media
    广告: advertising
    研究: research
    实验: experiment
    工业: industry
    农业: agriculture
    商业: commercial
    商务: business
    企业: enterprise
    单位: organization
    综合: general
    会议: meeting
    办公: office
    人民: people's
    中华人民共和国: People's Republic of China
    亚洲: Asia
    世界: world
    电子工程: electronic engineering
    信息技术: information technology
    人工智能: artificial intelligence
    智能: smart
    数据: data
    能源: energy
    资源: resources
    质量: quality
    检测|测试: testing
    仪器: instruments
    制造: manufacturing
    实业: industries
    控股: holdings
    顾问|咨询公司: consulting
    法律: law
    会计: accounting
    历史: history
    文学: literature
    语言: language
    英语: English
    音乐: music
    舞蹈: dance
    美术: fine arts
    医学: medicine
    地质: geology
    林业: forestry
    民族: ethnic
    青年: youth
    少儿: children's
    妇女: women
    职工: employees
    中央: central
    东方: Oriental
    联合: united
    现代: modern
    天地|大世界: world
