# Words that say who pays a price. Model-written.
# tier: regular and special prices are open to anyone; a member price needs a card or a voucher;
# an original price applies only when no open price is printed.
- {terms: [单价, 售价, 价格, 定价, 非会员, 非会员价, 门市价, 零售价, 价钱, 本店价, 堂食价, price], tier: regular, en: Price}
- {terms: [特价, 现价, 优惠价, 活动价, 尝鲜价, 促销价, 折后价, 仅售, 仅需, 只需, 只要, 特惠, 特惠价,
    秒杀价, 抢购价, 体验价, 惊爆价, 新品价], tier: special, en: Special price}
- {terms: [原价], tier: original, en: Original price}
- {terms: [会员价, 会员, vip价, vip], tier: member, en: Member price}
- {terms: [团购价, 券后价, 券后, 到手价, 预估价], tier: member, en: Voucher price}
