# Hospitals, pharmacies, medicine labels and food labels. Model-written.
# Each group maps Chinese terms to English. Its optional topic is the advice that they call for.
# docs/signs.md describes the fields and the notation of terms.

- topic:
    category: danger
    title: Emergency care
    meaning: This points to emergency medical care.
    steps:
      - Go straight here if someone is seriously ill or hurt. Bring their passport.
      - Call 120 for an ambulance.
  terms:
    急诊(科|室|部|中心|楼|入口|): emergency department
    急救(中心|站|室)|抢救室: emergency first aid

- topic:
    category: name
    meaning: "This is a hospital or clinic sign: {phrase}."
    steps:
      - Register first at 挂号 (registration) with your passport. You usually pay before each step.
      - Go to 急诊 (emergency) or call 120 if it is urgent.
  terms:
    医院: hospital
    人民医院: People's Hospital
    中医(医|)院: traditional Chinese medicine hospital
    校医院: campus hospital
    附属医院: affiliated hospital
    儿童医院: children's hospital
    妇幼保健(院|所): maternity and child hospital
    西药房: Western medicine pharmacy
    中药房: Chinese medicine pharmacy
    (献血|无偿献血)(屋|车|点|站|): blood donation
    疾(病预防控制|控)中心: disease control center
    门诊收费(处|): outpatient cashier
    住院收费(处|): inpatient cashier
    产房: delivery room
    隔离(区|病房|室): isolation area
    核酸(检测|采样)(点|处|): PCR testing
    (体温|测温)(检测|测量|)(点|处): temperature check
    医生办公室: doctors' office
    诊所|卫生(院|所|室|站)|(社区|)卫生服务(中心|站): medical clinic
    医务室|医疗(室|点|站): first aid room
    门诊(部|楼|大厅|): outpatient clinic
    发热门诊: fever clinic
    国际(医疗|门诊)(部|中心|): international clinic
    住院(部|处|楼)|病(房|区): inpatient ward
    挂号(处|室|窗口|): registration
    (导诊|分诊|导医|预检)(台|处): triage desk
    候诊(区|室|厅): waiting area
    诊室: consulting room
    护士站: nurses' station
    内科: internal medicine
    外科: surgery
    儿科: pediatrics
    妇(产|)科|产科: gynecology and obstetrics
    骨科: orthopedics
    眼科: eye clinic
    (口腔|牙)(科|医院|诊所|门诊)|口腔: dental clinic
    耳鼻(咽|)喉科: ear, nose and throat
    皮肤科: dermatology
    (放射|影像)科: radiology
    检验科|化验(室|处): laboratory tests
    (抽|采)血(处|室|): blood tests
    (输液|注射)(室|区): injection and IV room
    手术室: operating room
    超声(科|室)|B超(室|): ultrasound
    体检(中心|): health checkups
    取药(处|窗口): medicine pickup
    心(血管|脏|)内科|心脏科|心血管科: cardiology
    心(脏|血管|脏血管|胸)外科: heart surgery
    神经(内|)科: neurology
    神经外科|脑外科: neurosurgery
    消化(内|)科: gastroenterology
    呼吸(内|)科: respiratory medicine
    内分泌(科|): endocrinology
    肾(内|病|脏)科: kidney medicine
    血液(内|)科: hematology
    风湿(免疫|)科: rheumatology
    肿瘤(内|外|)科: oncology
    (感染|传染)(病|)科: infectious diseases
    泌尿(外|)科: urology
    男科: men's health
    普(通|)外科: general surgery
    胸外科: thoracic surgery
    整形(外|)科: plastic surgery
    烧伤科: burns unit
    肛肠科: colorectal clinic
    麻醉科: anesthesiology
    康复(医学|)(科|中心): rehabilitation
    (精神|心理)(科|门诊|咨询): mental health clinic
    中医(科|门诊|): traditional Chinese medicine
    针灸(科|): acupuncture
    全科(医学|)(科|门诊|): general practice
    营养科: nutrition clinic
    病理科: pathology
    药剂科|药学部: hospital pharmacy
    变态反应科|过敏(科|门诊): allergy clinic
    重症(监护|医学)(室|科|病房): intensive care
    (血液|)透析(室|中心|): dialysis
    (特需|专家)门诊: specialist clinic
    (治疗|处置)(室|区|中心): treatment room
    换药室: wound dressing room
    (观察|留观)室: observation room
    心电图(室|): ECG
    (胃|肠|内)镜(室|中心|): endoscopy
    (核磁|磁)共振(室|): MRI
    (预防|疫苗)接种(门诊|室|): vaccinations
    (出|入|出入)院(处|办理|手续|结算): admission and discharge
    (报告|化验单)(领取|打印)(处|): test results
    划价(处|): prescription pricing
    (科室|楼层科室)(分布|索引|导引)(图|): hospital floor directory
    探视时间: visiting hours

- topic:
    category: name
    meaning: "This is a pharmacy: {phrase}."
    card_id: help-ask-pharmacist
    steps:
      - Show the pharmacist the generic name of the medicine you need.
      - Mention your allergies and any other medicine you take.
  terms:
    (大|)药(房|店)|药局|医药(商店|超市): pharmacy (drugstore)
    同仁堂: Tongrentang pharmacy

- topic:
    category: danger
    title: Medicine label
    meaning: This is a medicine label, translated as printed and not as dosing advice.
    card_id: help-ask-pharmacist
    steps:
      - Confirm the dose with a pharmacist before you take it. A photo can be misread.
      - Mention your allergies and any other medicine you take.
  terms:
    用法(与|及|和|)用量: directions and dose
    (一|每)(日|天){n}次: "{n} times a day"
    (一|每)次{n}片: "{n} tablets each time"
    (一|每)次{n}粒: "{n} capsules each time"
    (一|每)次{n}(袋|包): "{n} sachets each time"
    (一|每)次{n}丸: "{n} pills each time"
    (一|每)次{n}滴: "{n} drops each time"
    (一|每)次{n}(毫升|ml|mL): "{n} ml each time"
    (一|每)次{n}(毫克|mg): "{n} mg each time"
    (一|每)次{n}(克|g): "{n} g each time"
    (一|每)次半片: half a tablet each time
    早晚各(一|1)次: once in the morning and once in the evening
    早中晚各(一|1)次: once each in the morning, at noon and in the evening
    每(隔|){n}小时(一|1)次: once every {n} hours
    (一|每)(日|天)(不超过|不得超过|最多){n}次: no more than {n} times a day
    24小时(内|)(不超过|不得超过){n}次: no more than {n} times in 24 hours
    口服: by mouth
    外用: for external use
    (禁止|不可|不得|切勿)(内服|口服): Do not swallow.
    (饭|餐)前(服用|服|口服): take before meals
    (饭|餐)后(服用|服|口服): take after meals
    睡前(服用|服): take at bedtime
    空腹(服用|服): take on an empty stomach
    (温|)开水(冲|送)服: take with warm water
    (请|)遵医嘱: as directed by a doctor
    处方药: prescription medicine
    非处方药: over-the-counter medicine
    适应症|功能主治: used for
    不良反应|副作用: side effects
    禁忌(症|): contraindications (when not to use it)
    "{noun}禁用": Must not be used by {noun}.
    "{noun}慎用": Use with caution in {noun}.
    (请|)(将本品|将药品|)(放在|置于)儿童不(能|易)(接触|触及)的地方: Keep out of reach of children.
    国药准字: drug approval number

- terms:
    对{noun}过敏(者|的人): people allergic to {noun}
    过敏(者|体质者): people with allergies
    过敏: allergy
    本(产|)品: this product
    患者|病人: patients
    哺乳期(妇女|): breastfeeding women
    婴幼儿|婴儿: infants
    医生|医师: doctor
    药师: pharmacist
    处方: prescription
    药品|药物|医药: medicine
    中药: traditional Chinese medicine
    西药: Western medicine
    医保(定点|): public health insurance
    医疗: medical
    健康: health
    卫生: hygiene
    感冒: cold
    发热|发烧: fever
    咳嗽: cough
    头痛: headache
    疼痛: pain
    腹泻: diarrhea
    高血压: high blood pressure
    心脏病: heart disease
    布洛芬: ibuprofen
    对乙酰氨基酚: acetaminophen (paracetamol)
    阿司匹林: aspirin
    阿莫西林: amoxicillin
    青霉素: penicillin
    头孢: cephalosporin
    氯雷他定: loratadine
    胶囊: capsules
    缓释: extended-release
    颗粒: granules
    "{n}片": "{n} tablets"
    "{n}次": "{n} times"
    "{n}粒": "{n} capsules"
    "{n}毫克": "{n} mg"
    "{n}毫升": "{n} ml"
    "{n}克": "{n} g"
    (不超过|不得超过){noun}: no more than {noun}
    超过{noun}: more than {noun}
    (饭|餐)前: before meals
    (饭|餐)后: after meals
    服用|服药: to take medicine
    就医|就诊: to see a doctor
    规格: size
    有效期(至|): valid until
    生产日期: production date
    保质期: shelf life
    净含量: net contents
    (贮藏|贮存|储存)(条件|方法|): storage
    冷藏(保存|): keep refrigerated
    产地: place of origin
    生产(商|厂家|企业): manufacturer
    (产品|食品|药品|通用)名称|品名: product name
    配料(表|)|原料|原辅料|成(分|份): ingredients
    (致敏|过敏)(原|物质|源)(信息|提示|): allergen information
    营养成分(表|): nutrition facts
    能量: energy
    蛋白质: protein
    脂肪: fat
    碳水化合物: carbohydrate
    钠: sodium
    (含有|含){x}: contains {x}
    可能含有{x}: may contain {x}
    "{noun}(及其|)制品": "{noun} products"
    (此|本|该|)生产(线|设备)(也|还|同时)(加工|生产|处理)(含有|含|){x}(的产品|的食品|): made on equipment that also handles {x}
    食品添加剂: food additives
    (食用|食品用|)香精: flavoring
    白砂糖: sugar
    食用盐|食盐: salt
    植物油: vegetable oil
    小麦粉: wheat flour
    麸质: gluten
    谷物: grains
    (全脂|脱脂|)(乳|奶)粉: milk powder
    乳制品|奶制品: dairy products
    坚果: tree nuts
    甲壳(类|纲类)(动物|): crustaceans
    临床: clinical
    专科: specialist
    检查: inspection (check)
    治疗: treatment
    手术: surgery
    护理: nursing
    注射: injection
    血压: blood pressure
    心脏: heart
    血管: blood vessels
    糖尿病: diabetes
    救护车: ambulance
    科: department
    (用量|剂量|)减半: half the amount
    酒|酒精: alcohol
    (忌|忌食){noun}: Avoid {noun}.
    辛辣(食物|): spicy food
    生冷(食物|): raw or cold food
    油腻(食物|): greasy food
