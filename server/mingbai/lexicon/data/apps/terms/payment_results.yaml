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
