# Railway stations, airports, metro stations and sights that signs point to. Model-written.
# The format is that of cities.yaml.
- pinyin_names: 虹桥 清河 沙坪坝 拱北 蛇口 八达岭
  english_names:
    {上海虹桥: Shanghai Hongqiao, 上海松江: Shanghai Songjiang, 北京丰台: Beijing Fengtai,
     北京朝阳: Beijing Chaoyang, 广州白云: Guangzhou Baiyun, 深圳坪山: Shenzhen Pingshan,
     苏州园区: Suzhou Industrial Park, 洛阳龙门: Luoyang Longmen, 香港西九龙: Hong Kong West Kowloon,
     西九龙: West Kowloon, 首都机场: Capital Airport, 首都国际机场: Capital International Airport,
     北京首都: Beijing Capital, 北京大兴: Beijing Daxing, 上海浦东: Shanghai Pudong,
     深圳宝安: "Shenzhen Bao'an", 成都天府: Chengdu Tianfu, 成都双流: Chengdu Shuangliu,
     西安咸阳: "Xi'an Xianyang", 杭州萧山: Hangzhou Xiaoshan, 重庆江北: Chongqing Jiangbei,
     昆明长水: Kunming Changshui, 南京禄口: Nanjing Lukou, 武汉天河: Wuhan Tianhe}
- pinyin_names: >-
    王府井 西单 东单 前门 国贸 三里屯 东直门 西直门 建国门 复兴门 崇文门 宣武门 安定门 阜成门 中关村 五道口
    望京 三元桥 四惠 苹果园 公主坟 什刹海 南锣鼓巷 宋家庄 天通苑 西二旗 草桥 陆家嘴 徐家汇 新天地 张江
    五角场 七宝 田子坊 朱家角 客村 公园前 岗顶 沙面 车公庙 华强北 前海湾 解放碑 洪崖洞 磁器口 观音桥
    李子坝 新街口 龙翔桥 光谷 小寨 乌镇 周庄 鼓浪屿
    上地 黄庄 西三旗 回龙观 亚运村 木樨地 马甸 安贞 双井 劲松 方庄 亦庄 莲花池 魏公村
    街道口 水果湖 徐东 关山 鲁巷 洪山 江汉 硚口 江夏
  english_names:
    {天安门: "Tian'anmen", 故宫: Forbidden City, 天坛: Temple of Heaven, 颐和园: Summer Palace,
     圆明园: Old Summer Palace, 雍和宫: Lama Temple, 长城: Great Wall, 朝阳门: Chaoyangmen,
     奥林匹克公园: Olympic Park, 环球度假区: Universal Resort, 人民广场: "People's Square",
     人民公园: "People's Park", 外滩: the Bund, 豫园: Yu Garden, 世纪大道: Century Avenue,
     莘庄: Xinzhuang, 迪士尼: Disney Resort, 东方明珠: Oriental Pearl Tower, 广州塔: Canton Tower,
     珠江新城: Zhujiang New Town, 世界之窗: Window of the World, 西湖: West Lake, 东湖: East Lake,
     南湖: South Lake, 香山: Fragrant Hills, 黄鹤楼: Yellow Crane Tower, 钟楼: Bell Tower,
     鼓楼: Drum Tower, 大雁塔: Giant Wild Goose Pagoda, 兵马俑: Terracotta Army,
     宽窄巷子: Kuanzhai Alley, 夫子庙: Confucius Temple, 二环: Second Ring, 三环: Third Ring,
     四环: Fourth Ring, 五环: Fifth Ring, 内环: Inner Ring, 外环: Outer Ring}
