# Fire equipment, hazards and rules of conduct. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: facility
    title: Emergency exit
    meaning: This marks an emergency exit or evacuation route.
    steps:
      - Note where it is. Follow the green signs in a fire or other emergency.
      - Use the normal exit otherwise. This door may set off an alarm.
  terms:
    (安全|紧急|应急|疏散|消防|逃生)出口|太平门: emergency exit
    (安全|紧急|应急|疏散|逃生|紧急疏散|消防疏散|安全疏散)通道: emergency escape route
    (疏散|安全|消防|逃生)楼梯: emergency stairs
    (消防|安全|紧急|应急|消防安全|)疏散(示意图|图|指示图|路线图|平面图)|逃生(路线图|图|示意图): evacuation map
    (应急|紧急|)避难(场所|所|层|间): emergency shelter
    (紧急|应急|疏散)集合(点|地点): emergency assembly point
    逃生(窗|口|门): escape hatch
    安全门: safety door
    (推开|开)门(即|会|将)报警|此门(有|装有|设有)(报警|警报)(器|装置): An alarm sounds if this door is opened.
    (安全|消防|应急|紧急|)疏散(指示|标志|指示灯|方向|路线|线路): evacuation route
    (消防|应急|紧急)门: emergency door
    (避难|疏散)(区|区域|场地): emergency shelter area

- topic:
    category: facility
    meaning: "This marks firefighting or emergency equipment: {phrase}."
    steps:
      - Use it only in an emergency. Keep the space in front of it clear.
      - Call 119 if you see a fire.
  terms:
    (室内|室外|地下|)(消火栓|消防栓)(箱|): fire hydrant
    (干粉|手提式|二氧化碳|)灭火器(箱|放置点|存放处|): fire extinguisher
    消防(水带|软管|卷盘|软管卷盘): fire hose
    消防(器材|设施|设备|箱): firefighting equipment
    消防(设施|器材)(严禁|禁止|请勿)(挪用|遮挡|圈占): Do not move or block firefighting equipment.
    灭火器使用(方法|说明): how to use the fire extinguisher
    (火警|火灾)(时|)(请|)(按下|击碎玻璃): In case of fire, break the glass or press.
    (拔下|拔出|拔掉|拉出)保险(销|栓): Pull out the safety pin.
    (用力|)(压下|按下|握紧)(手柄|压把): Squeeze the handle.
    对准(火源|火焰)(根部|)(扫射|喷射|): Aim at the base of the fire.
    消防(水池|水源|水箱|取水口): firefighting water supply
    消防取水(点|处): firefighting water point
    应急(物资|救援物资|器材)(存放点|存放处|柜|库|): emergency supplies
    (自动|)喷(淋|水灭火)(系统|): fire sprinklers
    (烟感|烟雾)(报警|探测)器: smoke detector
    (火警|火灾|消防|手动|手动火灾)(报警|警报)(按钮|器|装置|): fire alarm
    火警(电话|): fire emergency number
    消防电话: fire phone
    (消防|喷淋|)水泵接合器: fire department connection
    消防电梯: firefighters' elevator
    防火卷帘(门|): fire shutter
    消防(控制室|中控室|值班室): fire control room
    (微型|)消防站|消防(队|中队|支队): fire station
    灭火毯: fire blanket
    (按下|按此|压下|击碎玻璃)(报警|按钮报警): Press to sound the alarm.
    (消火栓|消防栓)(按钮|启泵按钮): fire hydrant pump button
    (消防|防火)(重点|安全重点)(部位|单位|区域): key fire safety area
    消防(沙|砂)(箱|池|桶|): fire sand
    消防(水枪|水泵|管道|水管): firefighting water equipment
    (声光|)(报警|警报)器|警铃: alarm
    消防(广播|应急广播): fire announcement speaker
    消防(救援|登高)(窗|窗口|口|面|场地): firefighter access
    消防(安全|)(须知|常识|知识|提示|宣传栏): fire safety information
    火警(请|)(拨打|打|拨): In a fire, call.
    (排烟|送风)口: smoke vent
    (正压|加压)送风(口|阀): pressurized air vent
    (排烟|防火)阀: smoke and fire damper
    应急(照明|灯): emergency lighting
    (安全|应急|逃生)锤: emergency hammer
    (防毒|防烟|消防)面(具|罩): smoke mask

- topic:
    category: facility
    meaning: "This marks emergency equipment: {phrase}."
    steps:
      - Use it only in a real emergency. Misuse can be fined.
      - Call 120 for an ambulance or 110 for the police.
  terms:
    紧急(停止|停车|制动|停机)(按钮|装置|阀|)|急停(按钮|): emergency stop
    紧急(呼叫|求助|报警|对讲|通话)(按钮|装置|器|)|一键报警|求助按钮: emergency call button
    紧急(开门|解锁)(装置|手柄|按钮|): emergency door release
    自动体外除颤(器|仪): defibrillator (AED)
    急救(箱|包): first aid kit
    救生(衣|圈): life-saving equipment
    (报警|匪警)电话: police emergency number
    (急救|救援)电话: emergency phone number
    紧急(情况|)(时|下)(使用|按下|请按): Use in an emergency.
    非紧急情况(请勿|严禁|禁止)(使用|触动|操作): Do not use except in an emergency.

- topic:
    category: rule
    title: Keep clear for fire access
    meaning: This door or route is for fire safety and must not be blocked.
    steps:
      - Do not park or leave luggage here.
      - Close any fire door behind you.
  terms:
    消防(车|)(通道|车道): fire lane
    (常闭|常闭式|常开|)防火门: fire door
    (请|)保持(关闭|常闭)(状态|): Keep closed.
    (此门|本门)常闭: Keep this door closed.

- topic:
    category: rule
    title: Keep clear
    meaning: This space must not be blocked.
    steps:
      - Do not park, stand or leave luggage here.
  terms:
    (请|)保持(通道|)畅通: Keep clear.
    (禁止|严禁|请勿)(占用|堵塞|阻塞): Do not block.

- topic:
    category: rule
    title: No elevator in a fire
    meaning: If there is a fire, use the stairs and not the elevator.
    steps:
      - Find the nearest stairs now, so that you know the way.
  terms:
    (如遇|遇|发生|)(火灾|火警)(时|)(请勿|严禁|禁止|不要)(使用|乘坐|乘)电梯: Do not use the elevator in a fire.
    (如遇|遇|发生|)(火灾|火警)(时|)请(走|使用)(楼梯|安全通道|疏散楼梯): In a fire, use the stairs.

- topic:
    category: rule
    title: No smoking
    meaning: Smoking is not allowed here.
    steps:
      - Do not smoke or vape here. You can be fined.
      - Look for 吸烟区 (smoking area) if you want to smoke.
  terms:
    (禁止|严禁|请勿|请不要|不准|不得)(吸烟|抽烟)|禁烟: No smoking.
    (无烟|禁烟|非吸烟)(区|区域|场所|楼层|餐厅|房|单位|校园): no-smoking area
    吸烟有害健康: Smoking harms your health.
    无烟{noun}: no-smoking {noun}

- topic:
    category: facility
    title: Smoking area
    meaning: This marks a place where smoking is allowed.
    steps:
      - Smoke only inside the marked area.
  terms:
    吸烟(区|室|处|点): smoking area

- topic:
    category: danger
    title: Fire risk
    meaning: There is a fire risk here, so flames and smoking are forbidden.
    steps:
      - Do not smoke or use a lighter.
      - Call 119 if you see a fire.
  terms:
    (严禁|禁止)(烟火|明火|火种|用火|带火种): No smoking or open flames.
    (当心|小心|注意)(火灾|防火)|防火重点(部位|单位): "Caution: fire hazard."
    (森林|护林)防火: Prevent forest fires.
    (当心|小心)爆炸: "Caution: explosion hazard."

- topic:
    category: danger
    title: Electrical hazard
    meaning: There is a danger of electric shock here.
    steps:
      - Keep away and do not touch the equipment.
  terms:
    (有电|高压|高压电)危险: "Danger: high voltage electricity."
    (当心|小心|注意|防止)(触电|有电): "Caution: risk of electric shock."
    高压(电|): high voltage
    (配电|动力|照明配电|照明|强电|弱电|电)(箱|柜): electrical power distribution box
    电表箱: electricity meter box
    (电源|控制|开关)(箱|柜): electrical control box
    变压器: electrical transformer
    (下有|地下)(电缆|光缆): Buried cable.
    (禁止|严禁)合闸: Do not switch on.

- topic:
    category: danger
    title: Slippery floor
    meaning: The floor here may be wet and slippery.
    steps:
      - Walk slowly and hold any handrail.
  terms:
    (小心|当心|注意)(地滑|路滑)|(地面|路面)湿滑|地滑: "Caution: wet, slippery floor."
    (小心|当心|谨防|注意)(滑倒|滑跌|摔倒|跌倒|防滑): Be careful not to slip or fall.
    (雨天|雪天|雨雪天)路滑: Slippery when wet.
    (正在|)清洁(进行|)中|正在(清洁|保洁|打扫): Cleaning in progress.

- topic:
    category: danger
    title: Watch your step
    meaning: There is a step, gap or uneven surface here.
    steps:
      - Watch your feet, and lift wheeled luggage.
  terms:
    (小心|当心|注意)(台阶|脚下|楼梯|阶梯|绊倒|脚下安全|门槛|踏空): "Caution: watch your step."
    (请|)(小心|当心|注意)(站台|列车与站台|列车与站台之间的|脚下|)(间隙|空隙|缝隙): Mind the gap.

- topic:
    category: danger
    title: Watch your head
    meaning: There is a low ceiling or beam here.
    steps:
      - Duck as you pass.
  terms:
    (小心|当心|注意)(碰头|撞头|头部): "Caution: watch your head."
    (小心|当心|注意)头顶: "Caution: watch your head."

- topic:
    category: danger
    title: Deep water
    meaning: The water here is dangerous.
    steps:
      - Stay out of the water and keep children back from the edge.
  terms:
    水深危险|深水区: "Danger: deep water."
    (湖水|河水|池水|此处水|水)(较|很|)深: Deep water.
    水流湍急: Strong current.
    (小心|当心|谨防)(落水|溺水): "Caution: risk of drowning."

- topic:
    category: rule
    meaning: "This sign keeps people out of the water: {phrase}."
    steps:
      - Stay out of the water and off any ice. Keep children back from the edge.
  terms:
    (禁止|严禁|请勿)(游泳|下水|戏水|嬉水|野泳|下河|下湖): No swimming.
    (禁止|严禁|请勿)(滑冰|上冰): "No skating: keep off the ice."

- topic:
    category: danger
    meaning: "This is a safety warning: {phrase}."
    steps:
      - Take care here. Keep children close and stay behind any barrier.
  terms:
    (小心|当心|注意|谨防)(夹手|夹伤|门夹): "Caution: keep hands clear of the door."
    (小心|当心|注意|谨防)夹脚: "Caution: keep your feet clear."
    (小心|当心|注意|谨防)(烫伤|烫手|高温|开水): "Caution: hot."
    (小心|当心|注意)玻璃: "Caution: glass."
    (小心|当心|注意)(落石|滚石): "Caution: falling rocks."
    (小心|当心|注意)(玻璃门|玻璃幕墙): "Caution: glass door."
    (小心|当心|注意)(衣裙|裙摆|衣物)(夹入|卷入|): "Caution: keep loose clothing clear."
    (小心|当心|注意)(叉车|吊物): "Caution: forklifts and cranes."
    (小心|当心|注意)(火车|列车): Beware of trains.
    (小心|当心|注意)(斜坡|坡道|陡坡): "Caution: slope."
    (悬崖|陡崖)危险|(小心|当心)悬崖: "Danger: cliff."
    (高温|表面高温)(危险|勿触): "Danger: hot surface."
    (开水|热水|高温)(烫手|烫伤)|水温(高|很高): "Caution: hot water."
    山高路(险|陡|滑)|(山路|坡)陡(峭|路滑): "Caution: steep mountain path."
    注意防(尘|毒): "Caution: dust or fumes."
    (设备|机器)(运行|运转)中: Machinery running.
    (请勿|禁止|严禁)(阻止|阻挡|阻碍)(车门|电梯门|门)(关闭|): Do not block the doors from closing.
    灯亮(时|)(勿入|请勿入内|禁止入内): Do not enter when the light is on.
    (危房|危墙|墙体危险): "Danger: unsafe structure."
    (路面|道路|前方)积水: Flooded road.
    (放射|辐射)(区|区域)|电离辐射: radiation area
    (已|)(喷洒|喷施)农药: Pesticide has been sprayed.
    (高空|上方|吊装)(作业|施工): Work overhead.
    (禁止|严禁|请勿)(跨越|越过|超越)(黄线|安全线|警戒线): Do not cross the yellow safety line.
    (小心|当心|注意)(落物|坠物|高空坠物): "Caution: falling objects."
    (小心|当心|注意)(坠落|跌落): "Caution: risk of falling."
    (小心|当心|注意|谨防)高空(落物|抛物|掉物): "Caution: falling objects."
    (小心|当心|注意)(车辆|来车|来往车辆): Watch for vehicles.
    油漆未干: Wet paint.
    内有(恶犬|猛犬)|(小心|当心)(有狗|恶犬): Beware of the dog.
    (当心|小心)(电离|)辐射: "Caution: radiation."
    (当心|小心)中毒: "Caution: poison."
    (有毒|剧毒)(物品|品|物质|): poisonous (toxic) substances
    小心轻放|易碎(物品|品|): "Fragile: handle with care."
    (禁止|严禁|请勿)(攀爬|攀登|翻越): No climbing.
    (禁止|严禁|请勿)(倚靠|依靠|依扶|扶靠): Do not lean here.
    (禁止|严禁|请勿)(倚靠|依靠)(车门|屏蔽门|站台门): Do not lean on the doors.
    (禁止|严禁|请勿)靠近: Keep away.
    (禁止|严禁|请勿)跳下(站台|): Do not jump onto the tracks.
    (禁止|严禁|请勿)(扒门|强行上下车|抢上抢下): Do not force the doors.
    (灯闪|铃响|灯闪铃响)(时|)(请勿|禁止|勿)上下车: Do not get on or off when the alarm sounds.
    (禁止|严禁|请勿)(进入|跳入|翻入)轨道(区|区域|)|(禁止|严禁|请勿)(穿越|横越|跨越)(铁路|股道|线路|轨道): Keep off the tracks.
    (请勿|禁止|严禁)(手扶|扶|触摸)车门: Keep your hands off the doors.
    (请勿|禁止|严禁)(将|)(头|手|头手)伸出(窗外|扶梯外|): Do not lean out.
    (禁止|严禁|请勿)高空抛物: Do not throw things from windows.
    (当心|小心|注意)(机械伤人|伤手|压手): "Caution: machinery can injure hands."
    (当心|小心)(腐蚀|化学品): "Caution: corrosive chemicals."
    (当心|小心|注意)激光: "Caution: laser."
    (当心|小心|注意)(强|)磁场: "Caution: magnetic field."
    (当心|小心)感染|生物危害: "Caution: biohazard."
    (当心|小心|注意)(坑洞|塌方|滑坡): "Caution: unstable ground."
    (当心|小心|注意)(碰撞|撞伤): "Caution: risk of collision."
    (当心|小心|注意)(有蛇|蛇虫|毒蛇|野生动物): Beware of snakes and wild animals.
    注意通风: Keep ventilated.

- topic:
    category: danger
    title: Construction work
    meaning: There is construction work here.
    steps:
      - Keep out of the work area and follow the detour.
  terms:
    (正在|前方|道路|前方道路)施工|施工中: Construction work ahead.
    施工(现场|重地|区域|工地)|工地: construction site
    (进入施工现场|)(必须|请)(戴|佩戴)安全帽: Hard hats must be worn.

- topic:
    category: rule
    title: No entry
    meaning: The public may not go in here.
    steps:
      - Do not go in. Look for another entrance, or ask staff the way.
  terms:
    (禁止|严禁|请勿|不得|谢绝)(入内|进入)|禁入: No entry.
    (禁止|严禁)(通行|穿行)|此路不通: "No entry: no way through."
    (闲人|闲杂人等|闲杂人员)(免进|免入|莫入|止步|勿入)|非(请|公)(勿|莫)(入|进): "No entry: staff only."
    非(工作|本单位|本公司|专业)人员(请勿|禁止|不得|严禁|谢绝)(入内|进入)|非工作人员(止步|免进|勿入): "No entry: staff only."
    (游客|顾客|旅客|乘客|宾客|观众|游人)止步|谢绝参观: No entry for visitors.
    止步: "Stop: do not enter."
    未经(许可|允许|批准|授权|同意)(禁止|严禁|不得|请勿|不准)(入内|进入): No entry without permission.
    员工(通道|专用|入口|专用通道): Staff only.
    "{noun}重地": "Restricted area: {noun}."
    军事(禁区|管理区): restricted military area
    非(营业|开放|工作)时间(请勿|禁止|不得|严禁|谢绝)(入内|进入): No entry outside opening hours.
    非(开放|游览|参观)区(域|): Not open to visitors.
    "{time}(后|之后|以后)(请勿|禁止|不得|严禁|谢绝)(入内|进入)": No entry after {time}.
    (无票|未购票)(者|人员|)(请勿|禁止|不得|严禁|谢绝)(入内|进入|进站): No entry without a ticket.

- topic:
    category: rule
    title: No photos
    meaning: Photography is restricted here.
    steps:
      - Put your camera away, or ask staff what you may photograph.
  terms:
    (禁止|严禁|请勿|谢绝)(拍照|摄影|拍摄|照相): No photography.
    (禁止|严禁|请勿|谢绝)(录像|摄像): No filming.
    (禁止|严禁|请勿)(使用|放飞|)无人机|禁飞区: No drones.

- topic:
    category: rule
    title: No flash
    meaning: Flash photography is not allowed here.
    steps:
      - Turn off your flash before you take a photo.
  terms:
    (禁止|严禁|请勿)(使用|开|用|开启)闪光灯|(请|)关闭闪光灯: No flash photography.

- topic:
    category: rule
    meaning: "This sign asks you to follow a rule: {phrase}."
    steps:
      - Follow this rule. Ask staff if you are unsure whether it applies to you.
  terms:
    (禁止|严禁|请勿)(触摸|触碰|用手触摸): Do not touch.
    (禁止|严禁|请勿)(饮食|进食): No eating or drinking.
    (禁止|严禁|请勿)(大声|高声|)喧哗|(请|)保持安静|肃静: "Keep quiet: no noise."
    (禁止|严禁|请勿|不要)(乱扔|乱丢|乱倒|倾倒|随地乱扔)(垃圾|杂物|废弃物|果皮纸屑): No littering.
    (禁止|严禁|请勿|不要)(随地|)吐痰: No spitting.
    (禁止|严禁|请勿)(践踏|踩踏)(草坪|草地|绿地|花草|)|(请|)(爱护|保护)(草坪|绿地|小草): Keep off the grass.
    (请|)爱护(花草|树木|花草树木|绿化): Take care of the plants.
    (禁止|严禁|请勿)(采摘|攀折)(花木|花草|): Do not pick the plants.
    (禁止|严禁|请勿)(投喂|喂食|投食)(动物|): Do not feed the animals.
    (禁止|严禁|请勿)(钓鱼|垂钓): No fishing.
    (禁止|严禁|请勿)(涂写|刻画|乱写乱画|乱涂乱画): No graffiti.
    (禁止|严禁|请勿|谢绝)(携带|带)宠物(入内|)|(禁止|请勿)遛狗: No pets.
    (谢绝|禁止|请勿)(自带|外带)(酒水|食品|食物|饮料): No outside food or drink.
    (请|)随手关门: Close the door behind you.
    (请|)随手关灯|人走灯灭: Turn off the lights when you leave.
    (请|)节约用水|珍惜水资源: Save water.
    (请|)节约用电: Save electricity.
    (请|)(节约|珍惜)粮食|光盘行动|(杜绝|拒绝)浪费: Do not waste food.
    (请|)节约用纸: Save paper.
    (请|)保持(清洁|卫生|整洁|环境卫生): Keep this place clean.
    (请|)(爱护|保护)环境: Protect the environment.
    (请|)爱护(公物|公共设施|公共财物): Take care of public property.
    (请|)(脱鞋|换鞋)(入内|): Take off your shoes.
    (请|)(佩戴|戴好|戴)口罩: Wear a face mask.
    (请|)(系好|系上|系)安全带: Fasten your seat belt.
    (请|)(紧握|握紧|抓紧|扶好|握好)扶手|(请|)站稳扶好: Hold the handrail.
    (请|)靠右(站立|行走|通行|行): Keep right.
    (请|)(关闭手机|将手机调至静音|将手机静音): Silence your phone.
    (请|)(自觉|依次|有序)排队: Please wait in line.
    (请|)(在|)(一米|安全|白|白色安全)线(外|以外|后|以内|内)(排队|)(等候|候车): Wait behind the line.
    (请|)在此(处|)(排队|等候|排队等候|候车|排队候车): Wait in line here.
    (请|)(站|)在(黄|黄色安全)线(外|以外|后|以内|内)(排队|)(等候|候车): Wait behind the yellow line.
    先下后上: Let passengers off first.
    (儿童|小孩)(须|需|必须)(由|有)(成人|家长)(陪同|陪伴|看护): Children must be with an adult.
    (来访|访客|来客|外来人员)(请|)登记: Visitors must sign in.
    (请|)出示证件: Show your ID.
    (请|)(出示|佩戴)(工作证|胸卡|工牌|学生证): Show your pass.
    (禁止|严禁|请勿)(使用手机|打手机|接打电话|拨打手机): No cell phones.
    (禁止|严禁|请勿)(张贴|乱贴)(广告|小广告|): Post no bills.
    (禁止|严禁|请勿)(堆放|堆积)(杂物|物品|): Do not store things here.
    (禁止|严禁|请勿)(摆摊|摆摊设点|占道经营): No street vending.
    (禁止|严禁|请勿)(随地|)(大小便|小便): No urinating.
    (禁止|严禁|请勿)(轮滑|滑板|滑旱冰): No skating.
    (禁止|严禁|请勿)(骑车|骑行): No cycling.
    (禁止|严禁|请勿)(停留|逗留): Do not stop or linger here.
    (谢绝|禁止)推销: No soliciting.
    (小草|青草|芳草)(青青|依依|有生命|也有生命)|(足|脚)下留(情|青): Keep off the grass.
    手下留情: Leave the plants alone.
    (请|)(轻声|小声)(说话|交谈|细语)|(请|)(轻声慢步|轻关轻开): "Keep quiet: speak softly."
    (请|)(用后|使用后|)(放回原处|归位): Put it back after use.
    (请|)(将|把|)垃圾(请|)(入箱|入桶|带走|扔进垃圾桶|放入垃圾箱): Put trash in the bin or take it with you.
    (请|)(看管|照看|看护|照顾)好(您的|)(小孩|孩子|儿童|老人和小孩): Look after your children.
    (请|)左行右立: Stand on the right, walk on the left.
    (禁止|严禁|请勿)(烧烤|野炊): No barbecues.
    (禁止|严禁|请勿)(露营|搭帐篷|搭建帐篷): No camping.
    (禁止|严禁|请勿)(奔跑|追逐|追逐打闹|嬉戏打闹|打闹): No running or rough play.
    (禁止|严禁|请勿)(蹦跳|跳跃): No jumping.
    (禁止|严禁|请勿)(饮酒|喝酒|酗酒): No alcohol.
    (禁止|严禁|请勿)(赌博): No gambling.
    (禁止|严禁|请勿)(乞讨|乞讨卖艺|卖艺): No begging or busking.
    (禁止|严禁|请勿)(放风筝): No kites.
    (禁止|严禁|请勿)(躺卧|坐卧): Do not sit or lie here.
    (禁止|严禁|请勿)(使用|动用)明火: No open flames.
    (禁止|严禁|请勿)(派发|散发|发放)(传单|广告): No leafleting.
    (禁止|严禁|请勿)(乱扔|乱丢)烟头: Do not drop cigarette butts.
    (禁止|严禁|请勿)(开挖|挖掘|取土): No digging.
    (禁止|严禁|请勿)(超载|超员): No overloading.
    (禁止|严禁|请勿)(乘人|载人): No passengers.
    (禁止|严禁|请勿)(占座|占位): Do not save seats.
    (禁止|严禁|请勿)(捕鱼|捕捞|捕猎): No fishing or hunting.
    (禁止|严禁|请勿)(吃东西|吃零食): No eating.
    (禁止|严禁|请勿)(外放|外放声音): "No speaker audio: use headphones."
    请保持室内卫生|请保持室内清洁|请保持室内整洁|请保持公共卫生|请保持公共清洁|请保持公共整洁|请保持环境清洁|请保持环境整洁|请注意室内卫生|请注意室内清洁|请注意室内整洁|请注意公共卫生|请注意公共清洁|请注意公共整洁|请注意环境卫生|请注意环境清洁|请注意环境整洁|保持室内卫生|保持室内清洁|保持室内整洁|保持公共卫生|保持公共清洁|保持公共整洁|保持环境清洁|保持环境整洁|注意室内卫生|注意室内清洁|注意室内整洁|注意公共卫生|注意公共清洁|注意公共整洁|注意环境卫生|注意环境清洁|注意环境整洁: Keep this place clean.
    (请|)(爱护|保护)(花木|绿植|植物|一草一木): Take care of the flowers and trees.
    (请|)(节约|珍惜)每一滴水: Save every drop of water.
    (请|)(节约|珍惜)每一度电: Save electricity.
    (请|)(节约|珍惜)(能源|资源): Save energy and resources.
    (请|)(随手|及时)关(水|水龙头|闭水龙头): Turn off the faucet.
    (请|)(轻拿轻放|小心轻拿): Handle with care.
    偷一罚十: Shoplifters pay ten times the price.
    (禁止|严禁|请勿)燃放(烟花爆竹|鞭炮|烟花): No fireworks.
    垃圾不落地: No littering.
    (请勿|禁止|严禁)(乱动|动): Do not touch.
    谢绝同行(参观|)|同行(免进|勿入|莫入): No competitors.
    (请勿|禁止|不要)(拆开|拆|打开)包装: Do not open the packaging.
    (请勿|禁止|严禁)野外用火: No outdoor fires.
    (每次|每人|)限带{n}件: Take in at most {n} items.
    (每人|)限购{n}(件|份|个|): "Limit: {n} per customer."
    (儿童|小孩)乘梯(须|需|必须)(由|有)(成人|家长)陪同|(儿童|小孩)(须|需|应)在(成人|家长)(陪同|看护)下(乘坐|游玩|使用|进入): Children must be with an adult.
    (宠物|小孩)(必须|须|请)抱(起|住|好): Carry small children and pets.
    (遛狗|遛犬)(请|须|)(牵绳|拴绳): Keep dogs on a leash.
    草坪(养护|养护中|维护中): "Lawn under maintenance: keep off the grass."
    (会议|考试)(进行|)中|正在(开会|考试): Meeting or exam in progress.
    (静|安静): Quiet.
    (请|)(爱护|爱惜)(图书|书籍): Take care of the books.
    (餐后|用餐后|)(请|)(自觉|自行|)(回收|送回|收拾|归还)餐具: Return your tray and dishes.
    (请|)文明(用餐|就餐): Dine considerately.
    (请|)(出入|进出)(请|)(出示证件|登记): Show your ID or sign in to pass.
    (出入|进出)(请|)下车: Get off your bike at the gate.
    (请|)(穿|换|戴)鞋套: Wear shoe covers.
    衣冠不整(者|)(谢绝|请勿|禁止)入内: No entry without proper dress.

- topic:
    category: rule
    title: Look after your belongings
    meaning: This is a reminder to keep your belongings with you.
    steps:
      - Keep your phone, wallet and passport where you can see them.
  terms:
    (请|)(妥善|)(保管|看管|带|携带|照看)(好|)(您的|自己的|)(随身|贵重|个人|随身携带的)(物品|财物): Look after your belongings.
    (小心|当心|谨防)(扒手|小偷|扒窃|被盗)|注意防盗: Beware of pickpockets.
    (谨防|小心|警惕|防范)(电信|网络|)诈骗: Beware of scams.

- topic:
    category: facility
    title: Security cameras
    meaning: This area is under video surveillance.
    steps:
      - Carry on as normal. The sign only tells you about the cameras.
  terms:
    (您已进入|)(24小时|)(视频|电子|图像|)(监控|采集)(区域|区|范围|中)|内有监控|(视频|电子)监控: "Video surveillance area: security cameras in use."
    (此处|本区域|本店|店内)(有|设有|装有)(监控|摄像头): Security cameras in use.

- topic:
    category: name
    title: Public slogan
    meaning: "This is a public slogan, not an instruction for visitors: {phrase}."
    steps:
      - Carry on. It asks nothing specific of you.
  terms:
    社会主义核心价值观: core socialist values
    (创建|共建|争创|建设)(全国|)文明(城市|城区|社区|校园): Build a civilized city.
    讲文明: Be civil.
    树新风: Foster good habits.
    文明(出行|乘车|旅游|交通): Travel considerately.
    为人民服务: Serve the people.
    中国梦: the Chinese Dream
    安全生产: workplace safety
    预防为主: Prevention comes first.
    (关爱|珍爱|珍惜)生命: Cherish life.
    从我做起: It starts with me.
    (高高兴兴|平平安安)(上班|回家|出门)(来|去|): Get there and home safely.
    绿色出行|低碳(生活|出行): Go green.
    同一个世界: One world.
    同一个梦想: One dream.
    知识就是力量: Knowledge is power.
    文明施工: Considerate construction work.
    你我同行|你我共建|你我共同的责任: We are in it together.
    安全(责任|)重于泰山|责任重于泰山: Safety is a heavy responsibility.
    质量第一|百年大计: Quality first.
    (顾客|客户|用户)至上|顾客是上帝: The customer comes first.
    诚信(经营|为本|服务)|诚实守信: Honest business.
    以人为本: People first.
    实事求是: Seek truth from facts.
    与时俱进: Move with the times.
    自强不息: Never stop striving.
    好好学习: Study hard.
    天天向上: Improve every day.
    (共建|构建|建设|共创)和谐(社会|社区|校园|家园): Build a harmonious society.
    (共建|共创|建设|爱护)(美好|美丽|绿色|我们的)(家园|校园|城市): Make our home beautiful.
    节能(减排|环保|降耗): Save energy and protect the environment.
    绿水青山就是金山银山: Clear waters and green mountains are priceless.
    不忘初心: Stay true to the founding mission.
    牢记使命: Remember the mission.
    科学发展(观|): scientific development
    远离毒品|拒绝毒品: Stay away from drugs.
    扫黑除恶: Fight organized crime.
    消除(火灾|安全|)隐患: Remove safety hazards.
    (关注|重视)消防: Take fire safety seriously.
    预防火灾: Prevent fires.
    警钟长鸣: Stay alert.
    生命至上: Life comes first.
    防患于未然: Prevent trouble before it starts.
    (祝您|)购物愉快: Enjoy your shopping.
    (祝您|)用餐愉快: Enjoy your meal.
    宾至如归: Make yourself at home.
    (争|)做文明(市民|人|游客|乘客): Be a considerate citizen.
    手牵手: Hand in hand.
    心连心: Heart to heart.
    (您的满意|顾客满意)(是|就是)我们的(追求|心愿|目标): Your satisfaction is our goal.
    (厉行|勤俭)节约: Be thrifty.
    (反对|杜绝)铺张浪费: Do not waste.
    (举手之劳|从小事做起): Small acts help.
    植树造林: Plant trees.
    全民健身: Fitness for all.
    计划生育: family planning
    改革开放: reform and opening up
    乡村振兴: rural revitalization
    尊老爱幼: Respect the old and care for the young.
    遵纪守法: Obey the law.
    微笑服务: Service with a smile.
    饮水思源: When you drink water, remember its source.
    出入平安: Come and go in safety.
    恭喜发财: May you prosper.
    生意兴隆: May business thrive.
    (新年|新春|春节)快乐|恭贺新(禧|春): Happy New Year.
    圣诞快乐: Merry Christmas.
    节日快乐|欢度(佳节|国庆|春节): Happy holidays.
    门前三包(责任牌|责任制|): responsibility for keeping the storefront clean
    文明(单位|窗口|示范单位): model workplace award
    热烈(庆祝|祝贺){x}: Warm congratulations on {x}.
    热烈欢迎{x}: A warm welcome to {x}.
    热烈欢迎: A warm welcome.
    欢迎(新同学|新生): Welcome, new students.

- terms:
    吸烟|抽烟: to smoke
    拍照|摄影|拍摄: to take photos
    录像|摄像: to film
    饮食|进食: to eat or drink
    饮酒|喝酒: to drink alcohol
    喧哗|大声喧哗: to make noise
    游泳: to swim
    钓鱼|垂钓: to fish
    烧烤: barbecue
    露营: to camp
    报警: to call the police
    疏散|撤离: to evacuate
    逃生: to escape
    灭火: to put out a fire
    击碎|敲碎|打碎: to break
    消防: fire safety
    消防安全: fire safety
    防火: fire prevention
    火灾: fire
    地震: earthquake
    明火|烟火: open flames
    易燃(物品|品|物|): flammable items
    易爆(物品|品|物|): explosives
    易燃易爆(物品|品|危险品|): flammable or explosive items
    危险(品|物品): dangerous goods
    违禁(品|物品): prohibited items
    管制(刀具|器具)|刀具: knives
    打火机: lighters
    火柴: matches
    液体|液态物品: liquids
    电子烟: e-cigarettes
    烟头|烟蒂: cigarette butts
    闪光灯: flash
    三脚架: tripods
    自拍杆: selfie sticks
    无人机: drones
    口罩: face mask
    安全帽: hard hat
    头盔: helmet
    扶手: handrail
    护栏|栏杆|围栏: railing
    玻璃: glass
    台阶: steps
    按钮: button
    开关: switch
    电源: power supply
    燃气|天然气|煤气: gas
    管道: pipeline
    施工: construction work
    人人有责: It is everyone's responsibility.
    可疑(物品|人员): anything suspicious
