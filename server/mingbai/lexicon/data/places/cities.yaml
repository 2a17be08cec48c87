# Provinces, cities and districts. Model-written.
# pinyin_names: names separated by spaces, whose English is their pinyin.
# english_names: names with a different English form, or whose pinyin is easy to get wrong.
# A direction and a suffix are added by rule, so 北京 also gives 北京南, 北京南站 and 北京东路.
- pinyin_names: >-
    河北 山西 辽宁 吉林 黑龙江 江苏 浙江 安徽 福建 江西 山东 河南 湖北 湖南 广东 海南 四川 贵州 云南
    甘肃 青海 广西 宁夏 新疆 台湾
  english_names: {中国: China, 陕西: Shaanxi, 内蒙古: Inner Mongolia, 西藏: Tibet, 香港: Hong Kong, 澳门: Macao, 台北: Taipei}
- pinyin_names: >-
    北京 上海 天津 广州 深圳 成都 杭州 南京 武汉 西安 苏州 郑州 青岛 沈阳 大连 济南 宁波 福州 合肥
    昆明 南昌 南宁 贵阳 太原 石家庄 兰州 西宁 银川 海口 三亚 无锡 常州 南通 扬州 镇江 徐州 盐城 淮安
    连云港 泰州 宿迁 昆山 常熟 张家港 江阴 宜兴 丹阳 温州 嘉兴 湖州 绍兴 金华 义乌 衢州 舟山 桐乡 海宁
    余姚 诸暨 千岛湖 芜湖 安庆 黄山 阜阳 滁州 池州 宣城 马鞍山 铜陵 淮南 泉州 漳州 莆田 龙岩 三明 南平
    宁德 武夷山 晋江 九江 赣州 景德镇 上饶 婺源 宜春 吉安 鹰潭 萍乡 烟台 威海 潍坊 淄博 泰安 曲阜 济宁
    临沂 日照 德州 聊城 菏泽 枣庄 洛阳 开封 安阳 新乡 许昌 南阳 信阳 商丘 焦作 三门峡 驻马店 登封 宜昌
    襄阳 荆州 十堰 恩施 黄冈 孝感 咸宁 武当山 株洲 湘潭 衡阳 岳阳 常德 张家界 郴州 怀化 娄底 永州 邵阳
    韶山 吉首 珠海 佛山 东莞 中山 惠州 汕头 潮州 潮汕 江门 湛江 肇庆 韶关 清远 梅州 揭阳 茂名 汕尾 虎门
    桂林 柳州 北海 阳朔 梧州 玉林 百色 钦州 绵阳 德阳 宜宾 泸州 南充 自贡 广元 达州 雅安 西昌 峨眉山
    九寨沟 攀枝花 遵义 安顺 凯里 铜仁 毕节 六盘水 大理 丽江 曲靖 玉溪 普洱 腾冲 景洪 西双版纳 楚雄 宝鸡
    咸阳 延安 汉中 渭南 榆林 安康 天水 敦煌 张掖 嘉峪关 酒泉 武威 中卫 大同 平遥 临汾 运城 忻州 保定 唐山
    秦皇岛 北戴河 山海关 承德 张家口 邯郸 邢台 沧州 廊坊 衡水 雄安 鞍山 丹东 锦州 抚顺 营口 延吉 四平 大庆
    牡丹江 佳木斯 漠河 包头 赤峰 通辽 满洲里 林芝 伊宁 哈密 文昌 琼海 万宁 陵水 万州
  english_names:
    {重庆: Chongqing, 长沙: Changsha, 长春: Changchun, 厦门: Xiamen, 哈尔滨: Harbin, 呼和浩特: Hohhot,
     乌鲁木齐: Urumqi, 拉萨: Lhasa, 喀什: Kashgar, 吐鲁番: Turpan, 香格里拉: Shangri-La, 蚌埠: Bengbu,
     六安: "Lu'an", 亳州: Bozhou, 丽水: Lishui, 台州: Taizhou, 乐山: Leshan, 都江堰: Dujiangyan,
     齐齐哈尔: Qiqihar, 鄂尔多斯: Ordos, 日喀则: Shigatse, 格尔木: Golmud, 长治: Changzhi,
     长白山: Changbaishan, 华山: Huashan, 海拉尔: Hailar, 九龙: Kowloon}
- pinyin_names: >-
    海淀 东城 西城 丰台 通州 昌平 顺义 大兴 石景山 怀柔 延庆 浦东 浦西 黄浦 徐汇 静安 虹口 杨浦 普陀 闵行
    松江 嘉定 宝山 青浦 天河 越秀 海珠 荔湾 白云 福田 罗湖 南山 宝安 龙岗 龙华 武昌 汉口 汉阳 萧山 余杭
    锦江 武侯 渝中 雁塔
  english_names: {朝阳: Chaoyang, 长宁: Changning, 番禺: Panyu, 长安: "Chang'an", 长江: Yangtze River, 黄河: Yellow River}
