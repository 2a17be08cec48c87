# Words that say who pays a price. Model-written.
# tier: regular and special prices are open to anyone; a member price needs a card or a voucher;
# an original price applies only when no open price is printed.
- {terms: [单价, 售价, 价格, 定价, 非会员, 非会员价, 门市价, 零售价], tier: regular, en: Price}
- {terms: [特价, 现价, 优惠价, 活动价, 尝鲜价, 促销价, 折后价, 仅售], tier: special, en: Special price}
- {terms: [原价], tier: original, en: Original price}
- {terms: [会员价, 会员, vip价, vip], tier: member, en: Member price}
- {terms: [团购价, 券后价, 券后], tier: member, en: Voucher price}
