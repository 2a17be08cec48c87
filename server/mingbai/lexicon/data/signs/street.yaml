# Roads, traffic, parking and street furniture. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: rule
    title: No parking
    meaning: Vehicles may not park or stop here.
    steps:
      - Do not leave a car or shared bike here.
      - Meet your taxi or ride somewhere else.
  terms:
    (禁止|严禁|请勿|不得)(停车|停放|泊车|停放车辆|乱停乱放)|禁停(区|区域|路段|): No parking.
    (门前|门口|此处|车库门前|出入口)(禁止|严禁|请勿)停车: No parking in front of this entrance.
    (禁止|严禁|请勿)停放{noun}|{noun}(禁止|严禁|请勿)停放: No parking for {noun}.
    违(停|章|者)(拖车|拖走|拖移|抓拍|锁车): Illegal parking is penalized.

- topic:
    category: facility
    meaning: "This is a parking sign: {phrase}."
    steps:
      - Check the rate before you park. Many lots take payment by QR code.
  terms:
    (公共|收费|)停车(场|库|楼)|车库: parking lot
    地下(停车场|车库|停车库): underground parking garage
    地库: underground parking garage
    路(侧|边)停车(位|场|): roadside parking
    立体(车库|停车场): multilevel parking garage
    停车(位|泊位)|车位: parking space
    (停车|停放)(处|区|点|区域): parking area
    (剩余|空余|空)车位: parking spaces free
    车位已满: Parking lot full.
    车位紧张: Few parking spaces left.
    停车收费|收费停车: paid parking
    免费停车: free parking
    停车(入口|进口): parking entrance
    停车(取卡|领卡): Stop and take a parking ticket.
    停车(缴费|交费): Pay for parking here.
    内部(停车场|车位): private parking
    (自行车|非机动车)(停放处|停车处|停放区|存放处|停放点|停车区)|存车处: bicycle parking
    (专用|私家|私人|固定)车位: reserved parking space
    充电(桩|站): charging station
    (公共|共享)自行车(租赁|服务|停放|)(点|站|): public bicycle rental
    (电动车|摩托车)(停放处|停车处|停放区|停车区): scooter parking
    (无障碍|残疾人)(停车位|车位|专用车位): accessible parking space
    (访客|来宾|顾客)(停车位|车位|停车场): visitor parking
    停车(须知|管理规定): parking rules

- topic:
    category: rule
    meaning: "This is a traffic sign: {phrase}."
    steps:
      - Follow it if you are driving or cycling.
      - Look both ways on foot. Scooters and turning cars may not stop.
  terms:
    (车辆|请|)减速(慢行|行驶|)|慢行|慢: Slow down.
    限速{n}(公里|): Speed limit {n}.
    限速: speed limit
    限高{noun}: Height limit {noun}.
    限高: height limit
    限宽: width limit
    限(重|载): load limit
    (停车|减速)让行|让: Yield.
    停: Stop.
    (禁止|严禁)驶入: No entry for vehicles.
    (禁止|严禁)(鸣笛|鸣喇叭): No honking.
    (禁止|严禁)(掉头|调头): No U-turn.
    (禁止|严禁)左转(弯|): No left turn.
    (禁止|严禁)右转(弯|): No right turn.
    (禁止|严禁)超车: No passing.
    (禁止|严禁)(酒后驾车|酒后驾驶|酒驾): No drunk driving.
    单行(道|线|路)|单向(行驶|通行): one-way street
    (礼让|注意|避让)行人|车让人: Yield to pedestrians.
    前方学校|学校(区域|路段): School ahead.
    注意儿童: Watch for children.
    事故(多发|易发)(路段|地段|区|): Accident-prone road.
    急(转|)弯(路|): sharp bend
    陡坡: steep slope
    保持车距: Keep your distance.
    公交(专用|专用车|车)道: bus lane
    非机动车道|自行车道: bicycle lane
    机动车道: motor vehicle lane
    应急车道: emergency lane
    一车一杆: One vehicle at a time.
    (车辆|)出入(口|)(请|)(慢行|减速): "Slow down: vehicles entering and leaving."
    电子警察|违法抓拍|(区间|)测速: traffic cameras
    收费站: toll station
    服务区: service area
    (下车|请下车)推行: Get off and walk your bike.
    (机动车|车辆)(入口|进口): vehicle entrance
    (机动车|车辆)出口: vehicle exit
    (行人|车辆)(靠右|靠边)(行走|行驶|通行|): Keep to the side.
    (各行其道|按道行驶): Stay in your lane.
    (请|)走(人行横道|斑马线): Use the pedestrian crossing.
    (禁止|严禁|请勿|不)闯红灯: Do not cross on a red light.
    (红灯停|绿灯行): Obey the traffic lights.
    (左转|直行)(弯|)待(转|行)区: waiting area for turning traffic
    允许掉头: U-turn allowed.
    (前方|)(道路|车道)变窄: Road narrows.
    减速带: speed bump
    (请|)按(线|标线|车道)行驶: Stay in your lane.
    (靠|)右侧(通行|行驶)|靠右行驶: Keep right.
    (靠|)左侧(通行|行驶)|靠左行驶: Keep left.
    注意(避让|让行): Watch out and give way.
    注意(信号灯|红绿灯): Traffic lights ahead.
    注意(非机动车|自行车): Watch for bicycles.
    (注意|前方)合流: Merging traffic.
    双向(交通|通行|行驶): two-way traffic
    潮汐车道|可变(导向|)车道: reversible lane
    (左转|左转弯)(专用|)车道: left-turn lane
    (右转|右转弯)(专用|)车道: right-turn lane
    (禁止|严禁|请勿)(变道|变更车道): No lane changes.
    (禁止|严禁|请勿)逆行: Do not go against traffic.
    (禁止|严禁|请勿)超速(行驶|): No speeding.
    (禁止|严禁|请勿)疲劳驾驶: Do not drive tired.
    (禁止|严禁|请勿)(横穿|穿越)(马路|道路|公路): Do not cross the road here.
    (禁止|严禁)直行: No straight ahead.
    (请|)开(启|)(车灯|大灯|灯行驶): Turn on your headlights.
    连续(弯道|弯路|转弯): winding road
    (连续|长)下坡: long downhill
    遵守交通(规则|法规|信号): Obey traffic rules.
    一停二看三通过|一慢二看三通过: Stop, look, then cross.
    停车(检查|接受检查): Stop for inspection.
    检查站: checkpoint
    断头路|死胡同: dead end
    严管(路段|街|路): strictly enforced road
    违(法|章)停车: illegal parking
    (一律|)(拖移|拖走|拖离): Vehicles will be towed.
    (行人|)过街(请|)按(按钮|钮|键): Press the button to cross.
    限行: driving restrictions
    (铁路|铁道)道口: railroad crossing
    人车分流: People and vehicles use separate ways.
    机非(分道|分离): Cars and bicycles use separate lanes.
    (前方|)(拥堵|事故): congestion or accident
    (限时|临时)停车: short-stay parking
    (请|)(按位|入位|有序|规范)(停车|停放): Park inside the marked spaces.
    (请|)(锁好|关好)(车门|门窗|车门车窗): Lock up before you leave.

- topic:
    category: disruption
    title: Road closed
    meaning: The way ahead is closed or restricted.
    steps:
      - Follow the detour, and allow extra time.
  terms:
    (道路|前方道路|前方)封闭|封路: Road closed.
    (车辆|行人|车辆行人|)(请|注意|)(绕行|绕道|绕道行驶|绕道而行): Please take the detour.
    (临时|)交通管制: traffic restrictions

- topic:
    category: facility
    meaning: "This shows the way for pedestrians: {phrase}."
    steps:
      - Cross here. Watch for scooters and turning cars, even on a green light.
  terms:
    人行横道|斑马线: pedestrian crossing
    (人行|过街)天桥|天桥: pedestrian bridge
    (地下|过街|人行地下)通道|地道: pedestrian underpass
    人行(道|通道)|行人通道: pedestrian walkway
    步行街: pedestrian street
    盲道: tactile path for blind people

- topic:
    category: facility
    meaning: "This marks a trash or recycling bin: {phrase}."
    steps:
      - Sort your trash by the pictures. If unsure, use 其他垃圾 (other waste).
  terms:
    可回收(物|垃圾|): recyclable waste
    不可回收(物|垃圾|): non-recyclable waste
    (其他|其它|干)垃圾: other waste
    (厨余|餐厨|湿|易腐)垃圾: food waste
    有害垃圾: hazardous waste
    垃圾(桶|箱)|果皮箱|废物箱|废纸篓|纸篓: trash can
    垃圾分类: waste sorting
    垃圾(站|房|投放点|收集点|中转站): trash collection point
    废(旧|)电池: used batteries
    (废旧|)电池回收(箱|处|): battery recycling
    废纸(回收|): waste paper recycling
    (旧衣|旧衣物|衣物)回收(箱|): clothing recycling
    回收(箱|桶|站): recycling bin
    灭烟(处|柱|台)|烟灰(缸|桶): ashtray
    (剩饭|剩菜|泔水|残渣)(桶|): leftover food
    茶(叶|)渣(桶|): used tea leaves

- topic:
    category: facility
    meaning: "This marks the police or security staff: {phrase}."
    steps:
      - Go here to report a loss or ask for help. Bring your passport.
      - Call 110 in an emergency.
  terms:
    派出所|公安(局|分局)|警察局: police station
    警务(室|站|工作站|亭)|治安(岗亭|亭)|岗亭: police post
    警察|公安|民警: police
    (治安|)报警(点|亭|服务点|服务台): police call point
    交(通|)警(察|)(大队|支队|中队): traffic police unit
    城管|城市管理(执法|)(局|): city enforcement officers
    有困难找(民警|警察): Ask the police if you need help.
    交警|交通警察: traffic police
    出入境管理(局|处|大厅|): exit and entry administration (visas)
    保安(室|部|)|保卫(处|科|部)|门卫(室|)|警卫(室|): security office

- topic:
    category: facility
    meaning: "This shows a direction: {phrase}."
    steps:
      - Follow the arrow, and compare the name with your map.
  terms:
    (向|往|请|)左(转|拐|转弯): to turn left
    (向|往|请|)右(转|拐|转弯): to turn right
    直行|向前|往前|前行: to go straight ahead
    前方路口: intersection ahead
    (向|往)(里|内)(走|)|(请|)(往|向)里走: to go further in
    向后(转|走): to turn back
    (请|)上楼(即到|): Go upstairs.
    (请|)下楼(即到|): Go downstairs.
    向东: east
    向西: west
    向南: south
    向北: north
    "{n}米(即到|处)": "{n} m away"
    (由此|从此)(去|前往|向前|进入|进): This way.
    (请|)上{n}楼: Go up to floor {n}.
    (您|你)(所在|现在|当前)(的|)位置|(当前|现在|所在)位置|您在(此|这里|此处): You are here.
    (导览|导游|游览|平面|导向|示意|全景|平面示意|街区)图|地图: map
    楼层(导览|指引|索引|指南|导购|分布图): floor directory

- terms:
    车辆: vehicles
    机动车: motor vehicles
    非机动车: bicycles and scooters
    外来车辆|社会车辆: outside vehicles
    汽车|轿车|小客车: car
    货车|卡车: trucks
    大型车|大型车辆: large vehicles
    小型车|小型车辆: small vehicles
    摩托车: motorcycles
    电动(车|自行车)|电瓶车: electric scooters
    自行车|单车: bicycles
    共享单车: shared bikes
    三轮车: tricycles
    道路|马路: road
    路口: intersection
    路段: stretch of road
    车道: lane
    辅路: side road
    主路: main road
    高速(公路|): expressway
    环岛: roundabout
    隧道: tunnel
    红绿灯|信号灯: traffic light
    交通: traffic
    街道: subdistrict
    社区: community
    城市: city
    市区|市中心: city center
    方向: direction
    停车|停放|泊车: to park
    骑行|骑车: to ride a bike
    驾驶|行驶|开车: to drive
    掉头|调头: to make a U-turn
    逆行: to go the wrong way
    绕行: to take a detour
    靠右: to keep right
    靠左: to keep left
    步行: to walk
    过马路|过街: to cross the street
    收费: fee charged
    文明: courteous
    和谐: harmony
    环保|环境保护: environmental protection
    环境: environment
    绿色: green
    车棚: bike shed
    鸣笛|鸣喇叭: to honk
    超车: to pass other vehicles
