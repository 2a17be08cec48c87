# Words that give a menu's text its role. Model-written. terms are simplified and lowercase.
# notice: a text that contains one is not a dish, and its numbers are not prices.
# filler: a text that is exactly one is not a dish. heading_suffix: ends a section heading.
# tag: a mark beside a name that is no part of it.
# description_prefix: starts a description. set_meal: a heading whose price is for all its dishes.
# measure: a number before one is a quantity. counter: a number after one is not a price.
- role: notice
  terms: [电话, 热线, 手机, 地址, 传真, 网址, 邮箱, 联系, 订餐, 定餐, 订座, 预订, 预定, 预约, 微信, 支付宝,
    扫码, 扫一扫, 二维码, 公众号, 关注, 密码, wifi, www, http, .com, .cn, 营业, 供应时间, 欢迎, 光临, 惠顾,
    谢谢, 感谢, 敬请, 谢绝, 请勿, 禁止, 温馨提示, 提示, 注意, 备注, 须知, 如有, 仅供参考, 实物为准, 图片, 解释权,
    版权, 编号, 日期, 桌号, 台号, 人数, 服务员, 合计, 总计, 小计, 投诉, 监督, 加盟, 连锁, 有限公司, 集团, 浪费,
    节约, 光盘行动, 顾客, 免费, 充值, 办卡, 积分, 优惠券, 领券, 红包, 月售, 已售, 销量, 好评, 点赞, 评价, 评分,
    回头客, 人推荐, 起送, 购物车, 去结算, 选规格, 选好了, 搜索, 外卖, 送餐, 人均, 最低消费, 消费满, 始于, 创始,
    指数, 热量, 千卡, 大卡, 卡路里, 限购, 库存, 剩余, 回购, 下单, 收藏, 配送, 分钟, 模板, 请输入, 点击, 文字]
- role: filler
  terms: [菜单, 菜谱, 菜牌, 餐单, 餐牌, 食谱, 价目表, 价目单, 价格表, 点菜单, 点餐单, 点单, 点餐, 菜名, 品名,
    名称, 菜品, 菜品名称, 品种, 品项, 价格, 单价, 售价, 金额, 数量, 单位, 规格, 序号, 份数, 商家, 首页, 订单,
    我的, 更多, 全部, 详情, 加入, 堂食, 自取, 外带, 内用, 微辣, 中辣, 特辣, 重辣, 不辣, 辣度, 糖度, 甜度, 温度,
    少冰, 去冰, 常温, 无糖, 半糖, 全糖, 少糖, 美味, 美食, 正宗, 健康, 营养, 新鲜]
- role: tag
  terms: [招牌, 新品, 推荐, 人气, 特色, 必点, 热销, 热卖, 爆款, 特价, 限量, 新, 荐, 辣, 微辣, 中辣, 特辣,
    hot, new]
- role: venue_suffix
  terms: [餐厅, 饭店, 酒店, 酒楼, 酒家, 菜馆, 餐馆, 饭馆, 面馆, 饭庄, 食府, 食堂, 山庄, 大排档, 小馆, 分店, 总店,
    专卖店, 店, 馆, 菜单, 菜谱, 价目表, 价格表]
- role: heading_suffix
  terms: [类, 系列, 专区, 篇, 推荐, 精选, 必点]
- role: description_prefix
  terms: [配料, 主料, 辅料, 原料, 食材, 用料, 材料, 成分, 口味, 特点, 内含, 包含, 含有, 含, 不含, 选用, 采用, 搭配,
    配有, 赠, 送, 附, 可选, 过敏原]
- role: set_meal
  terms: [套餐, 人餐, 宴, 席, 自助]
- role: uniform_price
  terms: [以下均为, 以下一律, 以下全部, 以下均, 以下各, 以上均为, 以上均, 以上各, 一律, 全部, 均为, 统一, 任选, 每款, 每样, 全场, 各, 均]
- role: market_price
  terms: [时价, 市价, 时令价, 价格面议, 面议]
- role: sold_out
  terms: [已售罄, 售罄, 已沽清, 沽清, 估清, 已售完, 售完, 卖完, 暂停供应]
- role: measure
  terms: [ml, cc, kg, cm, oz, g, l, k, am, pm, pcs, 毫升, 升, 克, 千克, 公斤, 斤, 两, 寸, 吋, 英寸, 度, °, '%', 折,
    号, 年, 月, 日, 天, 点, 时, 小时, 分, 成熟, 楼, 层, 岁, 种, 款, 选, 合, 拼, 道, 菜, 荤, 素, 倍, 大卡]
- role: counter
  terms: [第, 满, 减, 售, 赞, 约, 共, 限, no., '#', x, ×]
