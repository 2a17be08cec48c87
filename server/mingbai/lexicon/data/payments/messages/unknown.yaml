# Messages that leave the outcome open. Model-written.
# The format is described in lexicon/payment_messages.py. Specific messages come first.
- id: result_question
  outcome: unknown
  pattern: 是否(已经?)?(完成|成功)?(支付|付款)(成功|完成|$)|(支付|付款)是否(已经?)?(完成|成功)|(支付|付款)遇到问题|(支付|付款)(成功|完成)了?吗|请确认(支付|付款)(结果|状态)|在新(打开|开)的?(页面|窗口).{0,3}完成(支付|付款)
  title: The app is asking whether you paid
  explanation: The shop's page does not know the result. Its buttons do not prove a payment.
  options: [check_bills, ask_received]
  card_id: payment-check-received
- id: result_unknown
  outcome: unknown
  pattern: (结果|状态)(未知|不明|异常|待确认)|(未|无法|没有)(能)?(查询|获取|确认|收到)到?.{0,3}(结果|状态)|(查询|获取).{0,4}结果失败
  title: The result is unknown
  explanation: The app could not find out whether the payment went through.
  options: [check_bills, ask_received, keep_record]
  card_id: payment-check-received
- id: bank_error
  outcome: unknown
  pattern: (银行|渠道|发卡行)(系统|端|通道)?(异常|繁忙|超时|错误|无响应|响应超时)
  title: The bank's system had an error
  explanation: The bank did not give a clear answer, so you may or may not have been charged.
  options: [check_bills, ask_received, bank_app]
  card_id: payment-check-received
- id: system_timeout
  outcome: unknown
  pattern: (系统|请求|网络|连接|响应|处理|接口|通讯|通信)超时
  title: The system timed out
  explanation: No answer came back in time, so you may or may not have been charged.
  options: [check_bills, ask_received, check_connection]
  card_id: payment-check-received
- id: charged_without_order
  outcome: unknown
  pattern: ^(银行卡?)?已扣款|扣款成功.{0,8}(未|失败)|商[家户]未收到(款|付款)
  title: The charge and the order do not match
  explanation: The screen mentions a charge that the merchant has not confirmed.
  options: [check_bills, ask_received, keep_record, wallet_support]
  card_id: payment-check-received
- id: refund_failed
  outcome: unknown
  pattern: 退款(失败|异常|关闭|被拒|已拒绝|未成功)|拒绝了?退款|退款申请(被驳回|未通过|已关闭)
  title: The refund did not go through
  explanation: The refund was refused or failed. This screen does not show that your money came back.
  options: [check_bills, ask_refund, wallet_support]
  card_id: payment-refund
- id: possible_duplicate
  outcome: unknown
  pattern: (相同|同样)金额|(疑似|可能|存在)重复(支付|付款)
  title: This may be a repeat payment
  explanation: The app found a similar recent payment or order.
  options: [check_bills, ask_received]
  card_id: payment-check-received
- id: own_payment_code
  outcome: unknown
  is_hint: true
  pattern: ^向商[家户]付[款钱]$|付款码数字|^(我的)?付[款钱]码$|^请?(向(商家|收银员))?出示(此|该|本)?付款码|^paymerchant$|paymentcode
  title: This looks like your own payment code
  explanation: It is for a cashier to scan, and it does not show that a payment was made.
  options: [check_bills, be_scanned]
  card_id: payment-scan-my-code
- id: receiving_code
  outcome: unknown
  is_hint: true
  pattern: ^(个人|二维码|商家)?收[款钱]码?$|^推荐使用(微信支付|支付宝)$|扫二维码向我付[款钱]|^扫码(支付|付款)$|扫一扫.{0,4}(付款|付钱|支付)|扫(描二维)?码(完成|进行)?(支付|付款)$
  title: This is a code for receiving money
  explanation: The payer scans it with a wallet app. It does not show that a payment was made.
  options: [check_bills, matching_app, be_scanned]
  card_id: payment-scan-my-code
- id: network_error
  outcome: unknown
  is_hint: true
  pattern: 网络(异常|错误|不给力|不可用|繁忙|中断|不稳定|连接(失败|异常)|开小差)|无法连接|network(error|unavailable)
  title: The connection failed
  explanation: The app lost its connection, so it cannot show whether you were charged.
  options: [check_bills, check_connection, turn_off_vpn, cash]
  card_id: payment-check-received
- id: system_busy
  outcome: unknown
  is_hint: true
  pattern: (系统|服务器?)(繁忙|异常|错误|开小差)|(支付|交易)异常|未知错误|system(is)?(busy|error)
  title: The system had an error
  explanation: The message does not say whether you were charged.
  options: [check_bills, ask_received, cash]
  card_id: payment-check-received
- id: order_placed
  outcome: unknown
  is_hint: true
  pattern: ^(订单)?(下单|提交|预订|预约|购买|购票)成功|^订单(已提交|处理中)
  title: The order was placed
  explanation: The screen confirms an order, but does not say that it was paid.
  options: [check_bills, ask_received]
  card_id: payment-check-received
- id: card_slip
  outcome: unknown
  is_hint: true
  pattern: 签购单|^持卡人(存根|签名)
  title: This is a card terminal slip
  explanation: It lists a card transaction, but has no line that states the result.
  options: [check_bills, bank_app, keep_record]
  card_id: payment-check-received
- id: bill_list
  outcome: unknown
  is_title: true
  pattern: ^\W?((全部|我的)?(账单|订单)(列表|中心)?|(交易|支付|消费|充值)记录|(零钱|余额|账单|交易)明细|transactions|bills)$
  title: This is a list of payments or orders
  explanation: Each row has its own status, so the list does not show the result of one payment.
  options: [check_bills, check_details]
