# Everyday nouns and modifiers that signs combine with other terms. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- terms:
    同济: Tongji
    华中: Central China (Huazhong)
    华东: East China
    华北: North China
    华南: South China
    东北: Northeast
    西北: Northwest
    东南: Southeast
    西南: Southwest
    中华: Chinese
    全国: national
    首都: capital
    美国: American
    英国: British
    法国: French
    德国: German
    日本|日式: Japanese
    韩国|韩式: Korean
    意大利: Italian
    欧洲: European
    中式: Chinese-style
    西式: Western-style
    港式: Hong Kong-style
    三星: Samsung
    诺基亚: Nokia
    索尼: Sony
    佳能: Canon
    尼康: Nikon
    松下: Panasonic
    飞利浦: Philips
    西门子: Siemens
    英特尔: Intel
    惠普: HP
    戴尔: Dell
    华硕: Asus
    海尔: Haier
    格力: Gree
    美的(空调|电器): Midea appliances
    小米之家: Xiaomi store
    腾讯: Tencent
    百度: Baidu
    阿里巴巴: Alibaba
    谷歌: Google
    新浪: Sina
    搜狐: Sohu
    京东: JD
    可口可乐: Coca-Cola
    百事(可乐|): Pepsi
    蒙牛: Mengniu dairy
    伊利: Yili dairy
    茅台: Moutai liquor
    五粮液: Wuliangye liquor
    丰田: Toyota
    本田: Honda
    宝马: BMW
    奔驰: Mercedes-Benz
    奥迪: Audi
    比亚迪: BYD
    三菱: Mitsubishi
    奥的斯: Otis
    日立: Hitachi
    光电(子|): optoelectronics
    光学: optics
    激光: laser
    微电子: microelectronics
    半导体: semiconductors
    机电: mechanical and electrical
    机械工程: mechanical engineering
    电气工程: electrical engineering
    土木(工程|): civil engineering
    水利|水电: water and hydropower
    船舶: naval architecture
    海洋: ocean
    动力: power
    力学: mechanics
    控制: control
    图像: image
    识别: recognition
    机器人: robotics
    多媒体: multimedia
    互联网: internet
    数字|数字化: digital
    硬件: hardware
    无线: wireless
    纳米: nano
    测量|测绘: measurement
    分析: analysis
    统计: statistics
    应用: applied
    基础: basic
    理论: theory
    创新: innovation
    创业: entrepreneurship
    研发: research and development
    科研: scientific research
    教学: teaching
    学术: academic
    哲学: philosophy
    人文: humanities
    社会: society
    社会科学: social science
    心理: psychology
    政治: politics
    新闻: news and journalism
    传播: communication
    工商管理: business administration
    财经: finance and economics
    公共卫生: public health
    药学: pharmacy
    地理: geography
    天文: astronomy
    科学与技术|科学技术: science and technology
    继续教育: continuing education
    职业: vocational
    附属: affiliated
    教育部: Ministry of Education
    示范: demonstration
    实习|实训|实践: practical training
    交流: exchange
    合作: cooperation
    论坛: forum
    讲座: lecture
    研讨会: seminar
    大会: conference
    博览会|展会: expo
    比赛|大赛|竞赛: competition
    运动会: sports meet
    晚会: evening show
    音乐会|演唱会: concert
    招聘会: job fair
    典礼|仪式: ceremony
    毕业: graduation
    考试: exam
    考研: graduate entrance exam
    课程: course
    辅导(班|): tutoring
    留学: study abroad
    建校: founding of the school
    校庆: school anniversary
    社团: student club
    留学生: international students
    大学生: college students
    研究生: graduate students
    本科生: undergraduates
    博士(生|): doctoral
    博士后: postdoctoral
    新生: new students
    同学(们|): students
    教师|老师: teachers
    教授: professor
    专家: experts
    领导: leaders
    经理: manager
    主任: director
    管理员: administrator
    志愿者: volunteers
    市民: citizens
    用户: users
    消费者: consumers
    贵宾: VIP
    住店(客人|宾客|旅客): hotel guests
    家属: family members
    孩子|幼儿: children
    母婴: mother and baby
    监护人: guardian
    车主: vehicle owners
    导游: tour guide
    厨师: cook
    收银员: cashier
    营业员|导购(员|)|店员: sales assistant
    保洁(员|): cleaner
    专业人员: qualified staff
    施工人员: construction workers
    醉酒者: intoxicated people
    导盲犬: guide dogs
    本人: yourself
    个人: personal
    家庭: family
    亲子: parent and child
    黄线: yellow line
    (安全|警戒)线: safety line
    距离: distance
    展柜: display case
    货架: shelves
    书架: bookshelf
    桌(子|面): table
    椅子|桌椅: seats
    沙发: sofa
    床: bed
    柜(子|): cabinet
    箱(子|): box
    窗|窗台: window
    阳台: balcony
    屋顶|楼顶|天台: roof
    地下室: basement
    楼道|过道: hallway
    坡道: ramp
    平台: platform
    围墙: wall
    卷帘门: roller shutter
    玻璃门: glass door
    电梯门|轿门: elevator door
    轿厢: elevator car
    把手|手柄: handle
    锁|门锁: lock
    灯|电灯: lights
    照明: lighting
    插座: power outlet
    插头: plug
    电线: wires
    电缆: cable
    光缆|光纤: fiber-optic cable
    电池: batteries
    电: electricity
    水: water
    水龙头: faucet
    水池|水槽: sink
    水管: water pipe
    阀(门|): valve
    下水道: drain
    污水: sewage
    雨水: rainwater
    供水|给水: water supply
    排水: drainage
    供电: power supply
    供暖|暖气|热力: heating
    通风: ventilation
    井盖: manhole cover
    便池|小便池|小便器: urinal
    镜子: mirror
    冰箱: refrigerator
    电视(机|): TV
    热水器: water heater
    吹风机: hair dryer
    遥控器: remote control
    投影(仪|机): projector
    服务器: server
    相机|照相机: camera
    摄像头: security camera
    监控: video surveillance
    耳机: headphones
    音响: audio equipment
    机器: machine
    装置: device
    器材: equipment
    工具: tools
    用品: supplies
    纸杯: paper cups
    杯子|水杯: cups
    纸|纸张: paper
    塑料: plastic
    金属: metal
    不锈钢: stainless steel
    铝合金: aluminum
    瓶(子|): bottles
    易拉罐: cans
    果皮: fruit peel
    纸屑: paper scraps
    废弃物|废物: waste
    口香糖: chewing gum
    零食: snacks
    卫生巾: sanitary pads
    包|背包|包裹: bags
    钱包: wallet
    财物: belongings
    衣物|衣服: clothes
    鞋(子|): shoes
    鞋帽: shoes and hats
    帽子: hats
    高跟鞋: high heels
    手套: gloves
    防护(服|用品): protective gear
    工作服: work clothes
    护目镜|防护眼镜: safety goggles
    安全带: safety belt
    胸卡|工牌|工作证|出入证|通行证: pass
    学生证: student ID
    校园卡: campus card
    会员卡: membership card
    卡: card
    积分: points
    气球: balloons
    滑板(车|): skateboards
    平衡车: hoverboards
    帐篷: tents
    烟花(爆竹|)|鞭炮: fireworks
    枪支(弹药|): firearms
    毒品: drugs
    腐蚀性(物品|): corrosive items
    放射性(物品|): radioactive items
    化学品: chemicals
    汽油: gasoline
    柴油: diesel
    氧气: oxygen
    火种|火源: fire sources
    大功率电器: high-power appliances
    货物: goods
    文件: documents
    资料: materials
    书|书籍: books
    杂志|期刊: magazines
    照片|相片: photos
    海报: posters
    传单: leaflets
    电影: movies
    游戏: games
    动漫: comics and animation
    乐器: musical instruments
    钢琴: piano
    吉他: guitar
    篮球: basketball
    足球: soccer
    网球: tennis
    羽毛球: badminton
    乒乓球: table tennis
    高尔夫: golf
    书法: calligraphy
    绘画|书画|字画: painting
    雕塑: sculpture
    青铜(器|): bronzes
    玉器|玉石|翡翠: jade
    黄金: gold
    钻石: diamonds
    丝绸: silk
    羊绒|羊毛: wool
    皮鞋: leather shoes
    女鞋: women's shoes
    男鞋: men's shoes
    运动(装|服|服饰): sportswear
    休闲(装|服): casual wear
    床上用品: bedding
    厨具|厨卫: kitchenware
    橱柜: kitchen cabinets
    油漆|涂料: paint
    护肤(品|): skin care
    香水: perfume
    保健品: health supplements
    洗化|洗护(用品|): toiletries
    调味品: seasonings
    水产: seafood
    肉类|鲜肉: meat
    干果|炒货: nuts and dried fruit
    糖果: candy
    冷冻(食品|): frozen food
    鲜榨(果汁|): fresh juice
    红酒|葡萄酒: wine
    套餐: set meal
    贴膜: screen protectors
    打字: typing
    装订: binding
    彩印|彩色打印: color printing
    招牌: signboard
    话费: phone credit
    花|花草|花木: flowers and plants
    小草: grass
    树: trees
    植物: plants
    花坛: flower bed
    绿化(带|): greenery
    森林|树林: forest
    湖|湖面: lake
    河|河道: river
    池塘: pond
    水库: reservoir
    喷泉: fountain
    冰面: ice
    山顶: summit
    假山: rockery
    桥: bridge
    亭(子|): pavilion
    塔: tower
    鸟(类|): birds
    野生动物: wild animals
    (大|)熊猫: pandas
    地球: the Earth
    自然: nature
    生态: ecology
    空气: air
    阳光: sunshine
    生命: life
    梦想: dream
    未来: future
    幸福: happiness
    平安: safety
    快乐: happy
    美丽|美好: beautiful
    爱心: caring
    诚信: integrity
    团结: unity
    富强: prosperity
    民主: democracy
    自由: freedom
    平等: equality
    公正: justice
    法治: rule of law
    爱国: patriotism
    敬业: dedication
    友善: friendliness
    知识: knowledge
    品质: quality
    责任: responsibility
    秩序: order
    行为: behavior
    隐患: hazard
    风险: risk
    意外: accident
    损失: loss
    罚款: fine
    治安: public security
    保卫|安保: security
    人防(工程|)|人民防空: civil air defense
    救援: rescue
    急救: first aid
    监督: supervision
    投诉: complaints
    意见|建议: suggestions
    公示: public notice
    管理(规定|制度|办法|条例): management rules
    操作规程: operating procedures
    规则|公约|规范: rules
    标准: standard
    许可证: license
    营业执照: business license
    合格(证|): passed inspection
    检验: inspection
    记录(表|卡|): record
    项目: project
    计划|规划: planning
    生产: production
    加工: processing
    安装: installation
    定制|定做|订做: custom-made
    制作: production
    运输|货运: transport
    配送: delivery
    保养: maintenance
    清洗: cleaning
    节能: energy saving
    便民: convenience
    授权: authorized
    特约: appointed
    总代理: general agent
    官方: official
    网址|网站: website
    邮编: postal code
    主办(单位|方|): organizer
    承办(单位|方|): host
    施工单位: contractor
    建设单位: developer
    监理单位: supervising company
    监制: made under supervision
    场所|场地: venue
    公共场所: public places
    范围: range
    位置: location
    路线: route
    部门: department
    机构: organization
    园区: park
    厂区: factory grounds
    住宅: housing
    房屋|房子: house
    二手: secondhand
    新: new
    老: old
    大: large
    小: small
    高级|高档: premium
    优质: high-quality
    平价: low-price
    新鲜: fresh
    天然: natural
    传统: traditional
    经典: classic
    手工: handmade
    古代: ancient
    近代|当代: modern
    民俗: folk customs
    各种|各类: all kinds of
    主营|经营(范围|项目)|承接: we offer
    长期: long-term
    高温: high temperature
    温度: temperature
    重量: weight
    高度: height
    速度: speed
    人数: number of people
    黄牌: yellow-plate
    校车: school bus
    消防车: fire truck
    警车: police car
    新能源(车|汽车): electric vehicles
    夏季: summer
    冬季: winter
    暑假: summer vacation
    寒假: winter vacation
    假期: holiday
    雨天: rainy days
    上班时间: working hours
    预计: expected
    校内|校园内: on campus
    楼内: inside the building
    车内: inside the vehicle
    窗外: outside the window
    上方: above
    下方: below
    后方|后面: behind
    隔壁: next door
    里面: inside
    水带: hose
    水枪: nozzle
    箱门: cabinet door
    本层: this floor
    本机: this machine
    下次: next
    最后: last
    贵重: valuable
    数控: CNC (numerical control)
    煤|煤炭: coal
    石油: petroleum
    钢铁|钢材: steel
    模具: molds
    焊接: welding
    纺织: textiles
    制药|药业: pharmaceuticals
    航天: aerospace
    遥感: remote sensing
    传感器: sensors
    集成电路: integrated circuits
    电路: circuits
    信号: signal
    结构: structure
    计算: computing
    数据库: database
    仿真: simulation
    虚拟现实: virtual reality
    分子: molecular
    细胞: cell
    基因|遗传: genetics
    核能|核电: nuclear power
    太阳能: solar power
    制冷: refrigeration
    园林: landscaping
    市政: municipal
    环卫: sanitation
    国防: national defense
    国土: land
    民政: civil affairs
    司法: justice
    劳动: labor
    社保|社会保障: social security
    税务: tax
    知识产权: intellectual property
    专利: patents
    翻译: translation
    出版: publishing
    影视: film and television
    创意: creative
    策划: planning
    资金: funds
    资产: assets
    基金: fund
    账户: account
    利率: interest rate
    手续费: service fee
    吞卡: card retained by the machine
    硒鼓: toner cartridges
    墨盒: ink cartridges
    布鞋: cloth shoes
    火车票: train tickets
    (飞|)机票: air tickets
    代售: sales agent
    包装: packaging
    非卖品: not for sale
    样品|样机: display sample
    赠品: free gift
    复制品|仿制品: replica
    原价: original price
    现价: current price
    单价: unit price
    猪肉: pork
    鸡肉: chicken
    鸡蛋: eggs
    大米: rice
    专区: section
    启事: notice
    数名|若干(名|): several
    包吃(包|)住: meals and lodging included
    (待遇|工资|价格)面议|面议: negotiable
    工资|月薪|薪资: salary
    兼职: part-time
    全职: full-time
    学徒: apprentice
    未开发(区域|区): undeveloped area
    保护区: protected zone
    野外: outdoors
    猛兽: dangerous animals
    老虎: tigers
    猴(子|): monkeys
    银杏: ginkgo
    樱花: cherry blossoms
    梅花: plum blossoms
    荷花: lotus
    竹(子|林): bamboo
    殿|大殿: hall
    佛像: Buddha statues
    壁画: murals
    出土: excavated
    始建于: first built in
    清(代|朝): Qing dynasty
    明(代|朝): Ming dynasty
    唐(代|朝): Tang dynasty
    宋(代|朝): Song dynasty
    汉(代|朝): Han dynasty
    床单: sheets
    被子: quilt
    枕头: pillow
    牙刷: toothbrush
    洗发(水|露): shampoo
    沐浴(露|液): shower gel
    防滑垫: non-slip mat
    陪护(人员|): patients' companions
    空腹: empty stomach
    避光: away from light
    密封: sealed
    阴凉(处|): cool place
    (已|)接地: grounded (earthed)
    合闸: switch on
    备用: spare
    停靠(点|站): stop
    违法: illegal
    礼仪: ceremonies
    大众: popular
    一律: in all cases
    太阳: sun
    之家: home
    苑: garden
    厅: hall
    间: room
    所: office
    站: station
    中部: central section
    一期: phase 1
    二期: phase 2
    董事会: board of directors
    邮件|信件: mail
    收发: mail handling
    市政府: city government
    人类: humanity
    老百姓: the people
    最佳: best
    高空: overhead
    雨雪(天气|天|): rain or snow
    保洁时间: cleaning time
    已满: full
    叫号: your number to be called
    碎纸机: paper shredder
    咖啡机: coffee machine
    机: machine
    卡片: card
    牌: sign
    场: ground
    园: garden
    院: institute
    组: group
    队: team
    社: agency
    房: room
    车: vehicles
    人: people
    路: road
    票: ticket
    火: fire
    烟: cigarettes
    药: medicine
    左: left
    右: right
    总: main
    副: deputy
    总监: director
    工程师: engineer
    研究员: researcher
    院士: academician
    律师: lawyer
    护士: nurse
    会计师: accountant
    党员: Party members
    干部: officials
    退休|离退休: retired
    老年: senior
    青少年: young people
    武警: armed police
    解放军: People's Liberation Army
    奥运(会|): Olympics
    世博(会|): World Expo
    示范(区|点|基地): model site
    试验: testing
    监测: monitoring
    勘察|勘测: surveying
    评估: assessment
    认证: certification
    孵化器: incubator
    产业: industry
    高新(技术|)|高科技: high-tech
    电子商务: e-commerce
    有线电视: cable TV
    广电|广播电视: radio and television
    邮电: post and telecommunications
    电信: telecom
    燃料: fuel
    冶金: metallurgy
    矿业: mining
    粮食: grain
    农产品: farm produce
    水务: water utility
    公路: highway
    港口|港务: port
    民航: civil aviation
    天天: every day
    世纪: century
    时代: era
    环球|全球: global
    科普: popular science
    宣传: publicity
    展示: display
    荣誉: honors
    先进: advanced
    优秀: outstanding
    精神: spirit
    道德: ethics
    礼貌: courtesy
    微笑: smile
    奉献: dedication
    效率: efficiency
    成功: success
    希望: hope
    青春: youth
    温馨: welcoming
    舒适: comfortable
    清洁|整洁|干净: clean
    方便|便捷: convenient
    畅通: clear
    安静: quiet
    运营公司: operating company
    存放(点|处): storage point
    销售(处|点): sales counter
    租赁(点|处): rental point
    服务点: service point
    回收点: recycling point
    集合点: meeting point
    拍摄点|摄影点|打卡点: photo spot
    网点: branch
    茶点|点心: dim sum and snacks
    粤式|广式: Cantonese
    宴席|酒席: banquets
    营养: nutrition
    值班: on duty
    年检: annual inspection
    困梯|电梯困人: trapped in the elevator
    物资: supplies
    教工|教职工: faculty and staff
    外文: foreign-language
    课表|课程表: class timetable
    教材: textbooks
    高性能: high-performance
    东区: east area
    西区: west area
    南区: south area
    北区: north area
    休闲食品: snack foods
    女包: women's bags
    床品: bedding
    文体用品: stationery and sporting goods
    蔬果|果蔬: fruit and vegetables
    粮油: grain and cooking oil
    调味: seasonings
    纪念品: souvenirs
    古迹: historic sites
    客车: passenger vehicles
    全线: whole route
    路面: road surface
    积水: standing water
    芳草: grass
    中国铁通: China Tietong telecom
    天翼: China Telecom e-Surfing
    动感地带: China Mobile M-Zone
    神州行: China Mobile Easyown
    国泰君安: Guotai Junan
    洗碗工: dishwasher
    配菜(员|工): kitchen helper
    送餐员|骑手: delivery rider
    电工: electrician
    工人|普工: workers
    科技查新(站|): research novelty search
