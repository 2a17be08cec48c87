# Messages that say money moved. Each pattern must match a whole clause. Model-written.
# The format is described in lexicon/payment_messages.py. Specific messages come first.
- id: deposit_returned
  outcome: refunded
  pattern: 押金已(原路)?(退还|退回|退款|解冻)|押金退[还回款]成功
  title: The screen says the deposit was returned
  explanation: It can take a while to show on your card.
  options: [wait_refund, keep_record]
  card_id: payment-refund
- id: partly_refunded
  outcome: refunded
  pattern: 已?部分退款(成功)?
  title: The screen says part was refunded
  explanation: Only some of the payment was sent back.
  options: [wait_refund, ask_refund, keep_record]
  card_id: payment-refund
- id: refunded
  outcome: refunded
  pattern: (款项|资金|退款|对方|商家)?已(全额|原路)?(退款|退还|退回)([至到].{2,12})?|(全额)?退款(成功|已?完成|已?到账(通知)?)|(fully)?refunded|refund(successful|completed?)
  title: The screen says it was refunded
  explanation: The money goes back the way you paid, which can take a while on a foreign card.
  options: [wait_refund, keep_record, ask_refund]
  card_id: payment-refund
- id: already_paid
  outcome: succeeded
  pattern: (该|此|当前)?(订单|交易)已经?被?(支付|付款)过?了?
  title: The screen says this order is already paid
  explanation: A payment for this order was recorded earlier.
  options: [do_not_repeat, show_staff, keep_record]
  card_id: payment-check-received
- id: automatic_charge
  outcome: succeeded
  pattern: (自动|免密)(扣款|扣费|续费|支付)成功|(扣款|扣费)成功|已(自动)?扣费
  title: The screen says you were charged
  explanation: This looks like a charge made without a password prompt.
  options: [check_amount, cancel_auto_debit, keep_record]
- id: transfer_completed
  outcome: succeeded
  pattern: 转账已?(成功|完成)|(对方|朋友)已收[款钱]|[^未待不没如若否认你您]{2,4}已收款|transfersuccessful
  title: The screen says the transfer went through
  explanation: It shows the transfer as completed. Confirm with the other person.
  options: [show_staff, do_not_repeat, keep_record]
  card_id: payment-check-received
- id: money_received
  outcome: succeeded
  pattern: 收款成功|已收[款钱]|已存入(零钱|余额)|收款到账(通知)?
  title: The screen says money was received
  explanation: This is the receiving side of a payment. On someone else's phone, it may be another customer's.
  options: [check_amount, keep_record]
  card_id: payment-check-received
- id: top_up_completed
  outcome: succeeded
  pattern: (充值|缴费)成功
  title: The screen says the top-up or fee was paid
  explanation: It can take a few minutes to reach the other account.
  options: [do_not_repeat, keep_record]
- id: payment_completed
  outcome: succeeded
  pattern: (支付|付款|交易|买单|消费|结账)已?成功|成功(支付|付款)|(支付|付款)已?完成|已(支付|付款)(成功)?|(payment|transaction)(was|is)?(success(ful)?|succeeded|completed?)|paidsuccessfully
  title: The screen says the payment succeeded
  explanation: It shows this payment as completed. Staff can confirm that it arrived.
  options: [show_staff, do_not_repeat, ask_receipt]
  card_id: payment-receipt
