# Payment results. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 已完成支付|我已支付|我已完成支付|已完成付款|我已付款, en: I have paid, explanation: Tells the shop to look for your payment. It does not pay.}
    - {zh: 支付遇到问题|付款遇到问题, en: problem with payment, explanation: Goes back so that you can try another way.}

- role: message
  importance: 3
  terms:
    - {zh: 支付成功|付款成功|成功支付|支付完成, en: payment successful, explanation: "Trust this only as a result on its own, not inside an offer or a question."}
    - {zh: 交易成功, en: transaction successful, explanation: The status of this order.}
    - {zh: 转账成功, en: transfer successful, explanation: The status of this transfer.}
    - {zh: 充值成功, en: top-up successful, explanation: The status of this top-up.}
    - {zh: 已支付|已付款, en: paid, explanation: "As a tab or a button, this does not prove a payment."}
    - {zh: 支付失败|付款失败, en: payment failed, explanation: Check your bill list before you pay again.}
    - {zh: 交易失败, en: transaction failed, explanation: Check your bill list before you pay again.}
    - {zh: 交易关闭|订单已关闭|交易已关闭, en: order closed, explanation: It can no longer be paid.}
    - {zh: 支付中|支付处理中|正在支付|处理中, en: processing, explanation: There is no result yet. Do not pay again.}
    - {zh: 退款成功, en: refund successful, explanation: It can take a while to show on your card.}
    - {zh: 已退款, en: refunded, explanation: It can take a while to show on your card.}
    - {zh: 已全额退款, en: fully refunded, explanation: It can take a while to show on your card.}
    - {zh: 退款中|退款处理中, en: refund in progress, explanation: The money has not come back yet.}
    - {zh: 余额不足|零钱不足, en: insufficient balance, explanation: Choose your card instead.}
    - {zh: 支付未成功|付款未成功|交易未成功, en: the payment did not go through, explanation: Check your bill list before you pay again.}
    - {zh: 支付结果确认中|支付确认中|支付结果查询中, en: confirming the payment result, explanation: There is no result yet. Do not pay again.}
    - {zh: 支付已取消|已取消支付|用户取消支付, en: payment canceled, explanation: The payment was stopped before it finished.}
    - {zh: 支付超时, en: payment timed out, explanation: Check your bill list before you pay again.}
    - {zh: 退款完成|退款已完成, en: refund completed, explanation: It can take a while to show on your card.}
    - {zh: 退款失败, en: refund failed, explanation: Ask the merchant what happened.}
    - {zh: 已收款|已收钱|对方已收款|对方已收钱|朋友已收钱|收款成功, en: payment received, explanation: The receiving side has the money.}
    - {zh: "待{name}确认收款|待{name}收款", en: "waiting for {name} to accept the transfer", explanation: The other person has not accepted it yet.}
    - {zh: 已存入零钱|资金已存入零钱, en: added to the WeChat balance, explanation: The money is in the wallet.}
    - {zh: 已扣费|扣费成功|扣款成功|自动扣款成功, en: charged successfully, explanation: The service says that it took the money.}
    - {zh: 退款已到账|退款到账通知|退款到账, en: refund received, explanation: It can take a while to show on your card.}
    - {zh: 到账成功, en: money arrived, explanation: "In a timeline, this may be a stage that is still to come."}
    - {zh: 银行处理中, en: the bank is processing it, explanation: There is no result yet. Do not pay again.}
    - {zh: 商家处理中|等待商家处理|请等待商家处理, en: waiting for the merchant, explanation: The merchant has not answered yet.}
    - {zh: 商家同意退款|商家已同意退款|卖家同意退款, en: the merchant agreed to the refund, explanation: The money may not have come back yet.}
    - {zh: 订单处理失败|交易订单处理失败, en: order processing failed, explanation: Check your bill list before you pay again.}
    - {zh: 支付验证签名失败|验证签名失败|签名错误|验签出错, en: payment signature verification failed, explanation: The fault is in the merchant's system.}
    - {zh: 缴费成功, en: fee paid successfully, explanation: The status of this payment.}
    - {zh: 购买成功, en: purchase successful, explanation: Check your bill list to see what was charged.}
    - {zh: 订单提交成功|订单已提交|订单创建成功, en: order submitted, explanation: "The order exists, but it may not be paid yet."}
    - {zh: 请输入支付密码|输入支付密码|请输入交易密码, en: enter your payment password, explanation: The six digits set in your wallet. Typing them makes the payment., warning: pays}
    - {zh: 支付密码错误|支付密码不正确, en: wrong payment password, explanation: Several wrong attempts lock the wallet.}

- role: message
  importance: 2
  terms:
    - {zh: 微信支付凭证|支付凭证|付款凭证|扣费凭证, en: payment receipt, explanation: The wallet's record of one payment.}
    - {zh: 错误码|错误代码, en: error code, explanation: Show this to staff or to the wallet's support.}
    - {zh: 错误原因|失败原因, en: reason for the error, explanation: Why the step did not work.}
    - {zh: 收款金额|到账金额, en: amount received, explanation: What the receiving side gets.}
    - {zh: 扣费金额|扣款金额, en: amount charged, explanation: What the service took.}
    - {zh: 应缴金额|应缴费用|待缴金额|待支付金额|待付金额, en: amount due, explanation: What you are asked to pay.}
    - {zh: 消费总额|消费总金额, en: total bill amount, explanation: Type or check the total of your bill.}
    - {zh: 收款时间, en: time received, explanation: When the other side got the money.}
    - {zh: 退款时间, en: refund time, explanation: When the refund was made.}
    - {zh: 退回账户|退款账户, en: refund account, explanation: Where the money goes back to.}
    - {zh: 处理进度, en: progress, explanation: The stages of this request so far.}
    - {zh: 交易类型, en: transaction type, explanation: "Whether it was a purchase, a refund or a transfer."}
    - {zh: 收款方备注|付款方留言|转账说明|付款备注, en: payment note, explanation: A note saved with the payment.}
    - {zh: 收款理由, en: payment reason, explanation: What the payee says it is for.}
    - {zh: 沙箱环境|沙箱, en: sandbox (test environment), explanation: "A developer's test, not a real payment."}

- role: button
  importance: 2
  terms:
    - {zh: 查看解决方法|查看解决方案, en: see how to fix it, explanation: Opens the wallet's help for this message.}
    - {zh: 再转一笔, en: make another transfer, explanation: Starts a new transfer.}
    - {zh: 提醒对方收款, en: remind them to accept, explanation: Sends the other person a reminder.}
    - {zh: 查询订单|订单查询, en: look up the order, explanation: Shows the order's status.}
    - {zh: 发起群收款|AA收款, en: split the bill, explanation: Asks others to pay their share.}
    - {zh: 在此商户的交易, en: transactions with this merchant, explanation: Lists your other payments to them.}
    - {zh: 商家名片|商家小程序, en: merchant profile, explanation: Opens the merchant's page.}
    - {zh: 登录账户付款, en: log in to pay, explanation: Pays by signing in instead of scanning.}
    - {zh: 展开更多支付方式|更多支付方式|更多付款方式, en: more payment methods, explanation: Shows the other ways to pay.}
