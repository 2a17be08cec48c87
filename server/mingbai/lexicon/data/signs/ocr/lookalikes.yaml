# Characters that OCR confuses on signs. Model-written.
# groups: separated by spaces. Any character of a group may be read as any other of that group.
- groups: >-
    勿匆忽勾 止上正址 禁楚梦 严产 请清晴情 不丕 得碍 谢射 口囗囚 入人八 全金 栓拴 间问闻 台合 心必 意竟
    烟姻咽 吸汲 停亭 车东 场扬 厕侧 所听 洗冼 手毛 卫工 灭天 火大 器嚣 消清 防坊妨 电龟 梯涕 危厄 险验脸
    滑猾 地池 碰磁 触蚀 摸模 攀樊 紧素 急争 通道 室窒至 办力 议仪 楼搂 区凶 银根 行衍 店庄 药约 院皖 医匿
    餐督 厅斤 市巾 站钻 票栗 检捡 候侯 乘乖 客容 警譬 报极 未末 已己巳 日曰目 免兔 营管 闭闲 馆棺 圾极 垃拉
    水永 压庄 施拖 处外 务各 管菅 理埋 路络 街衔 学字 校较 验脸 书节 男勇 厢箱 层屋 购构 码玛 询洵 暂皙
