# Checkouts, orders and receipts. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 立即支付|去支付|马上支付|立即付款|去付款|现在支付, en: pay now, explanation: Opens your wallet to pay the amount shown., warning: pays}
    - {zh: 确认支付|确认付款|确定支付|确认交易, en: confirm payment, explanation: Pays the amount shown. Check the amount and the payee first., warning: pays}
    - {zh: 支付|付款, en: pay, explanation: Pays the amount shown., warning: pays, is_also_printed: true}
    - {zh: 继续支付|继续付款, en: continue to pay, explanation: Goes back to the unfinished payment., warning: pays}
    - {zh: 重新支付|重新付款, en: pay again, explanation: Tries the payment again. Check your bill list first., warning: pays}
    - {zh: 极速支付|一键支付|极速付款, en: instant pay, explanation: "Pays at once, possibly with no password.", warning: pays}
    - {zh: 提交订单|立即下单|确认下单|去下单|下单, en: submit (place) order, explanation: Places the order. Payment usually comes next., warning: orders}
    - {zh: 下单并支付|提交并支付, en: place order and pay, explanation: Places the order and takes payment., warning: pays}
    - {zh: 去结算|结算|去买单|买单|结账|去结账, en: check out, explanation: Shows the total so that you can pay., warning: orders}
    - {zh: 立即购买|马上抢|立即抢购|抢购|购买|去购买, en: buy now, explanation: Goes straight to checkout with this item., warning: orders}
    - {zh: 更换支付方式|更换付款方式|其他支付方式|其他付款方式|选择其他支付方式|换卡支付, en: change payment method, explanation: Lets you choose another card or wallet.}
    - {zh: 同意协议并支付|同意协议并付款, en: agree to the terms and pay, explanation: Accepts the terms and pays. Check for a subscription., warning: pays}
    - {zh: 开通并支付|同意协议并开通|立即开通|确认开通|去开通|确认协议并开通|开通, en: activate now, explanation: Signs you up for the service described., warning: subscribes}
    - {zh: 确认买单|立即买单|优惠买单, en: pay the bill, explanation: Pays the amount that you entered., warning: pays}
    - {zh: 立即缴费|确认缴费|去缴费|缴费, en: pay the fee, explanation: Pays the amount shown., warning: pays, is_also_printed: true}
    - {zh: 确认转账|立即转账, en: confirm transfer, explanation: Sends the money., warning: pays}
    - {zh: 确认充值, en: confirm top-up, explanation: Adds this amount to the account., warning: pays}
    - {zh: 确认购买|确定购买, en: confirm purchase, explanation: Places the order., warning: orders}
    - {zh: 支付并下单, en: pay and place the order, explanation: Pays and sends the order., warning: pays}

- role: button
  importance: 2
  terms:
    - {zh: 取消订单, en: cancel order, explanation: Cancels this order., warning: cancels}
    - {zh: 取消支付|放弃支付|放弃付款|确认离开|放弃, en: cancel payment (leave), explanation: Leaves without paying.}
    - {zh: 查看订单|查看订单详情, en: view order, explanation: Opens the order and its status.}
    - {zh: 查看账单|查看账单详情, en: view bill details, explanation: Opens the wallet's record of this payment.}
    - {zh: 返回商家|返回商户, en: back to merchant, explanation: Returns to the shop's app or page.}
    - {zh: 申请退款|退款|我要退款, en: request a refund, explanation: Asks for your money back., warning: cancels}
    - {zh: 退款/售后|售后|申请售后|退换/售后, en: refunds and after-sales, explanation: "Returns, exchanges and their progress."}
    - {zh: 联系商家|联系卖家|联系收款方, en: contact the merchant, explanation: Calls or messages the shop.}
    - {zh: 对订单有疑惑|对此订单有疑问|对订单有疑问, en: question this payment, explanation: Opens help and disputes for this payment.}
    - {zh: 发票|开发票|申请发票|开具发票|申请开票, en: invoice (fapiao), explanation: An official tax receipt. You need one only for expenses or a tax refund., is_also_printed: true}
    - {zh: 找人代付|找朋友帮忙付|找朋友付|好友代付|朋友代付, en: ask a friend to pay, explanation: Sends this bill to someone else.}
    - {zh: 使用密码|使用密码支付, en: use password, explanation: Pays with your six-digit payment password., warning: pays}
    - {zh: 指纹支付|面容支付|刷脸支付, en: pay with fingerprint or face, explanation: Confirms the payment without a password., warning: pays}
    - {zh: 忘记支付密码, en: forgot payment password, explanation: Resets your six-digit payment password.}
    - {zh: 添加备注|添加转账说明|添加付款备注, en: add a note, explanation: A short message that the payee will see.}
    - {zh: 开通会员|加入会员|立即入会|成为会员|注册会员, en: become a member, explanation: "Joins the shop's membership, which may cost money.", warning: subscribes}
    - {zh: 连续包月|连续包年|连续包季, en: auto-renewing subscription, explanation: Charges you again each period until you cancel., warning: subscribes}
    - {zh: 继续购物|继续逛逛|去逛逛, en: continue shopping, explanation: Goes back to the shop.}
    - {zh: 撤销申请|撤销退款|取消退款, en: withdraw the refund request, explanation: Stops the refund and keeps the order.}
    - {zh: 查询支付结果|刷新支付状态|查询支付状态, en: check the payment result, explanation: Asks again whether the payment went through. It does not pay.}
    - {zh: 凑单|去凑单, en: add more to reach the discount, explanation: Suggests extra items.}
    - {zh: 修改地址, en: change address, explanation: Changes where the order goes.}
    - {zh: 修改申请, en: edit the request, explanation: Changes your refund request.}
    - {zh: 电子发票, en: e-invoice (fapiao), explanation: Requests an official receipt., is_also_printed: true}
    - {zh: 退换货|退款/退货|退货/售后, en: returns and exchanges, explanation: Starts a return or a refund.}
    - {zh: 打赏骑手|打赏, en: tip, explanation: Sends an optional tip., warning: pays}
    - {zh: 使用优惠券|选择优惠券, en: choose a coupon, explanation: Applies a discount to this order.}

- role: button
  importance: 1
  terms:
    - {zh: 删除订单, en: delete order, explanation: Hides this order from your list. It does not refund it., warning: deletes}
    - {zh: 再来一单|再次购买, en: order again, explanation: Puts the same items in your cart.}
    - {zh: 去评价|立即评价|写评价|写点评, en: write a review, explanation: Rates this order.}
    - {zh: 申请电子回单|电子凭证, en: electronic receipt, explanation: Gets a proof of this payment.}
    - {zh: 查看往来记录, en: view past payments, explanation: Lists your payments with this payee.}
    - {zh: 优惠券|我的优惠券|卡券|红包卡券|抵用券|红包/抵用券, en: coupons, explanation: Discounts that you can apply.}
    - {zh: 领券|领取|立即领取|去领取|领券中心, en: claim coupon, explanation: Takes an offer. It may sign you up for marketing.}
    - {zh: 积分|我的积分, en: points, explanation: Loyalty points.}
    - {zh: 积分商城, en: points shop, explanation: Swaps loyalty points for gifts.}
    - {zh: 会员|会员中心|会员卡|会员码, en: membership, explanation: The loyalty program. You can usually order without it., is_also_printed: true}
    - {zh: 礼品卡, en: gift card, explanation: Buys or uses prepaid credit.}
    - {zh: 签到|每日签到, en: daily check-in, explanation: Collects loyalty points.}
    - {zh: 明细|费用明细|价格明细, en: price breakdown, explanation: Shows what makes up the total.}
    - {zh: 移入收藏|移入收藏夹, en: move to favorites, explanation: Takes the item out of the cart and saves it.}
    - {zh: 看相似|找相似, en: see similar items, explanation: Lists items like this one.}
    - {zh: 邀请好友|邀请有礼, en: invite friends, explanation: A referral promotion.}
    - {zh: 我的评价, en: my reviews, explanation: Lists the reviews that you wrote.}
    - {zh: 我的足迹, en: browsing history, explanation: Lists what you looked at.}
    - {zh: 分销中心|我的推广|推广中心, en: referral center, explanation: For people who resell this shop's goods.}
    - {zh: 商家入驻|商务合作|加盟合作|我要合作, en: become a partner, explanation: "For businesses, not for customers."}
    - {zh: 问大家, en: buyers' questions, explanation: Questions that earlier buyers answered.}
    - {zh: 我的拼团|拼团, en: group buys, explanation: Deals that need several buyers.}
    - {zh: 我的砍价|砍价, en: price-cut deals, explanation: A promotion that asks friends to help.}
    - {zh: 兑换中心, en: redemption center, explanation: Exchanges points or codes., is_also_printed: true}
    - {zh: 提交评价|发表评价, en: submit review, explanation: Publishes your review.}

- role: field
  importance: 3
  terms:
    - {zh: 支付方式|付款方式, en: payment method, explanation: The card or wallet that is charged.}
    - {zh: 支付密码, en: payment password, explanation: "The six digits that you set in the wallet, not your card's PIN.", warning: pays}
    - {zh: 金额|付款金额|支付金额|消费金额|转账金额|交易金额, en: payment amount, explanation: The amount in yuan. Check it against the price.}

- role: message
  importance: 3
  terms:
    - {zh: 合计|总计|总价|总额|总金额|共计|订单金额|订单总额|订单总价, en: total amount, explanation: The full amount in yuan.}
    - {zh: 实付|实付款|实付金额|实际支付, en: actual payment, explanation: The total after discounts.}
    - {zh: 应付|应付金额|需付款|需支付|还需支付|应付款|应付总额, en: amount to pay, explanation: "What you owe, in yuan."}
    - {zh: 待支付|待付款|等待付款|等待支付|未支付|等待买家付款|未付款, en: awaiting payment (unpaid), explanation: The order is not paid yet and may be canceled if time runs out.}
    - {zh: 支付剩余时间|剩余支付时间|剩余时间, en: time left to pay, explanation: The order is canceled when this runs out.}
    - {zh: "付款给{x}|向{x}付款|支付给{x}", en: "pay to {x}", explanation: Who receives the money. Check the name with staff.}
    - {zh: "转账给{x}|向{x}转账", en: "transfer to {x}", explanation: "The money goes to a person, which foreign cards usually cannot do."}
    - {zh: 合计金额|应付合计|实付合计, en: total amount, explanation: The total of this order.}

- role: message
  importance: 2
  terms:
    - {zh: 确认订单|订单确认|填写订单|订单填写, en: confirm order, explanation: Check the details on this screen before you pay.}
    - {zh: 收银台|支付订单|订单支付, en: checkout (pay for the order), explanation: Choose how to pay on this screen.}
    - {zh: 订单详情|订单信息, en: order details, explanation: What you ordered and its status.}
    - {zh: 账单详情|交易详情|付款详情|支付详情, en: payment details, explanation: The wallet's record of one payment.}
    - {zh: 订单号|订单编号, en: order number, explanation: Quote it when you contact support.}
    - {zh: 交易单号|交易号|转账单号|支付单号|流水号, en: transaction number, explanation: The wallet's reference for this payment.}
    - {zh: 商户单号|商家订单号|商户订单号, en: merchant order number, explanation: Staff can look up your payment with this.}
    - {zh: 收款方|收款人|收款商户|商户全称|商户名称|收款方全称|收款账户, en: payee (merchant), explanation: Who receives the money.}
    - {zh: 当前状态|订单状态|交易状态|支付状态, en: current status, explanation: Where this order or payment stands.}
    - {zh: 支付时间|付款时间|交易时间|转账时间, en: payment time, explanation: "When the payment was made, in China time."}
    - {zh: 支付结果|付款结果, en: payment result, explanation: The outcome is shown below.}
    - {zh: 手续费|服务费, en: service fee, explanation: An extra charge on top of the price.}
    - {zh: 押金, en: deposit, explanation: Held now and returned afterward.}
    - {zh: 已取消|订单已取消, en: canceled, explanation: This order will not go ahead.}
    - {zh: 已完成|订单已完成, en: completed, explanation: This order is finished.}
    - {zh: 退款原因|退款理由|申请理由, en: reason for the refund, explanation: Why the money is being asked for.}
    - {zh: 退款进度|退款详情|退款记录|退款状态, en: refund progress, explanation: Where the refund stands.}
    - {zh: 支付编号|支付订单号, en: payment number, explanation: The reference for this payment.}
    - {zh: 支付截止|支付截止时间|最晚支付时间, en: payment deadline, explanation: The order is canceled if it is not paid by then.}
    - {zh: 退款单号|退款编号, en: refund number, explanation: The reference for this refund.}
    - {zh: 到账时间|预计到账时间, en: arrival time of the money, explanation: A foreign card can take longer.}
    - {zh: 标价|当地价|外币金额, en: local price, explanation: The price in the merchant's currency.}
    - {zh: 付款账户|付款账号|付款人, en: paying account, explanation: Who pays.}
    - {zh: 待接单|等待接单|等待商家接单, en: waiting for the shop to accept, explanation: The shop has not confirmed the order yet.}
    - {zh: 充值金额, en: top-up amount, explanation: "How much is added, in yuan."}

- role: message
  importance: 1
  terms:
    - {zh: 下单时间|创建时间, en: order time, explanation: When the order was created.}
    - {zh: 商品|商品说明|商品名称|商品信息, en: item, explanation: What the order is for.}
    - {zh: 商品金额|商品总价|商品总额|商品小计, en: item total, explanation: The price before fees and discounts.}
    - {zh: 小计, en: subtotal, explanation: The total for this part of the order.}
    - {zh: 优惠|已优惠|优惠金额|立减|共优惠|折扣, en: discount, explanation: Taken off the price.}
    - {zh: 原价, en: original price, explanation: The price before discounts.}
    - {zh: 会员价, en: member price, explanation: Only for members.}
    - {zh: 收单机构, en: payment processor, explanation: The company that handles the shop's payments.}
    - {zh: 账单分类, en: bill category, explanation: How the wallet files this payment.}
    - {zh: 暂无可用|无可用优惠券|暂无可用优惠券, en: none available, explanation: You have no coupon for this order.}
    - {zh: 退款金额, en: refund amount, explanation: How much is returned.}
    - {zh: 退款方式|退回方式, en: refund method, explanation: Where the money is returned.}
    - {zh: 进行中, en: in progress, explanation: Orders that are not finished.}
    - {zh: 待使用|未使用, en: not used yet, explanation: Vouchers or tickets that you can still use.}
    - {zh: 待评价, en: To review, explanation: Orders that you have not rated.}
    - {zh: 已过期|已失效, en: expired, explanation: This can no longer be used.}
    - {zh: "满{n}减{n2}", en: "¥{n2} off when you spend ¥{n}", explanation: A discount above a minimum spend.}
    - {zh: "共{n}件|共{n}件商品|共{n}份", en: "{n} items in total", explanation: How many things are in this order.}
    - {zh: 满减|满减优惠, en: spend-and-save discount, explanation: Money off above a minimum spend.}
    - {zh: 极速退款, en: fast refund, explanation: The platform refunds you without waiting for the seller.}
    - {zh: 积分抵扣, en: points discount, explanation: Loyalty points taken off the price.}
    - {zh: 成长值, en: membership points, explanation: Progress toward the next level.}

- role: option
  importance: 3
  terms:
    - {zh: 微信支付|微信付款, en: WeChat Pay, explanation: Pays through WeChat. It works with a linked foreign card at most shops.}
    - {zh: 支付宝|支付宝支付|支付宝付款, en: Alipay, explanation: Pays through Alipay. It works with a linked foreign card at most shops.}
    - {zh: 国际卡|境外卡|国际信用卡|境外银行卡|外卡支付, en: international card, explanation: Pays with a card issued outside China.}

- role: option
  importance: 2
  terms:
    - {zh: 云闪付|银联|银联支付|银联云闪付|中国银联, en: UnionPay, explanation: Needs a UnionPay card or app.}
    - {zh: 银行卡支付, en: pay by bank card, explanation: Often takes only Chinese cards.}
    - {zh: 信用卡, en: credit card, explanation: Pays by credit card.}
    - {zh: 储蓄卡|借记卡, en: debit card, explanation: Pays by debit card.}
    - {zh: 余额支付|零钱支付|钱包支付|会员余额, en: pay with balance, explanation: Uses money held in the app. Choose your card if it is empty.}
    - {zh: 数字人民币, en: digital yuan, explanation: Needs the separate e-CNY app.}
    - {zh: 现金|现金支付, en: cash, explanation: Pay staff in person.}
    - {zh: 货到付款, en: pay on delivery, explanation: You pay when the order arrives.}
    - {zh: 在线支付|在线付, en: pay online, explanation: You pay now in the app.}
    - {zh: 到店付|到店支付|线下支付, en: pay on arrival, explanation: You pay staff in person.}
    - {zh: 先用后付, en: "use now, pay later", explanation: Charges you automatically afterward., warning: auto_debits}
    - {zh: 工商银行|中国工商银行, en: ICBC, explanation: A Chinese bank.}
    - {zh: 建设银行|中国建设银行, en: China Construction Bank, explanation: A Chinese bank.}
    - {zh: 农业银行|中国农业银行, en: Agricultural Bank of China, explanation: A Chinese bank.}
    - {zh: 中国银行, en: Bank of China, explanation: A Chinese bank.}
    - {zh: 招商银行, en: China Merchants Bank, explanation: A Chinese bank.}
    - {zh: 交通银行, en: Bank of Communications, explanation: A Chinese bank.}
    - {zh: 邮储银行|邮政储蓄银行, en: Postal Savings Bank, explanation: A Chinese bank.}
    - {zh: 匿名评价, en: review anonymously, explanation: Hides your name.}
    - {zh: 先吃后付|餐后付款, en: "eat first, pay later", explanation: You pay at the end of the meal.}

- role: field
  importance: 2
  terms:
    - {zh: 兑换码|优惠码, en: promo code, explanation: Type a code if you have one.}
    - {zh: 取消原因, en: cancellation reason, explanation: Choose why you are canceling.}
