# Messages of a payment that is not finished. Model-written.
# The format is described in lexicon/payment_messages.py. Specific messages come first.
- id: refund_in_progress
  outcome: refunding
  pattern: 退款(处理|审核|受理|申请)?中$|退款待(处理|审核)|待退款|退款申请已(提交|受理)|等待(商家|卖家)?(处理)?退款|正在退款|^已(申请|发起)退款|(商家|卖家)已?同意退款$|^refund(ing|inprogress|pending)|(退款|款项).{0,16}(工作日|小时)内.{0,4}(退回|退还|到账)|将退款给[你您]|^退票成功$
  title: The refund is being processed
  explanation: A refund was requested. The screen does not say that it has arrived.
  options: [wait_refund, ask_refund, keep_record]
  card_id: payment-refund
- id: transfer_not_accepted
  outcome: processing
  pattern: 待.{0,8}确认收[款钱]|^待.{0,6}收[款钱]$|等待对方(收款|领取)
  title: The transfer is waiting to be accepted
  explanation: The other person still has to accept it in their wallet.
  options: [check_bills, ask_received, wait]
  card_id: payment-check-received
- id: wallet_prompt_open
  outcome: processing
  pattern: 用户支付中|等待(用户|顾客).{0,2}(输入|确认|支付|付款)|需要(用户)?输入(支付)?密码
  title: The payment is waiting for your password
  explanation: Look at your wallet app, which should be asking you to confirm.
  options: [finish_in_wallet, check_bills]
  card_id: payment-check-received
- id: processing
  outcome: processing
  pattern: (支付|付款|交易|银行|转账|结果)(处理|确认|查询)中|^(支付|付款|处理)中$|正在(支付|付款|处理|(查询|确认|获取).{0,3}结果)|等待(支付|付款|银行)(结果|处理)|^(payment)?(is)?processing$
  title: The payment is still processing
  explanation: There is no result yet, so it could still succeed or fail.
  options: [check_bills, wait, ask_received]
  card_id: payment-check-received
- id: password_prompt
  outcome: awaiting
  pattern: 输入.{0,6}(支付|付款|交易)密码|^请?验证(指纹|面容)|enter(your)?(payment)?password
  title: Waiting for your payment password
  explanation: Entering your password or fingerprint will make the payment. This screen does not show it as paid.
  options: [check_amount, hide_password, finish_in_wallet]
- id: bank_approval
  outcome: awaiting
  pattern: 请(在|到|前往|打开|通过|完成).{0,4}银行.{0,6}(验证|确认|授权)|3ds(安全)?验证
  title: Your bank wants you to approve this
  explanation: The payment waits until you pass your bank's check.
  options: [check_amount, bank_app]
- id: auto_debit_agreement
  outcome: awaiting
  pattern: ^(同意协议并开通|开通并支付|确认开通)|^连续包[月季年]
  title: This sets up automatic charges
  explanation: Confirming may let the merchant charge you again without asking.
  options: [read_terms, check_amount, cancel_auto_debit]
- id: deposit_request
  outcome: awaiting
  pattern: ^请?(支付|缴纳|交)押金|需(支付|缴纳).{0,6}押金
  title: A deposit is requested
  explanation: The service wants a deposit before you can rent.
  options: [check_amount, finish_in_wallet, return_rental]
- id: leave_prompt
  outcome: awaiting
  pattern: 放弃(本次)?(支付|付款)|离开收银台|订单.{0,2}未(完成)?支付.{0,6}离开
  title: The payment isn't finished
  explanation: The app is asking whether you want to continue or leave without paying.
  options: [check_amount, finish_in_wallet, check_bills_after_failure]
- id: scan_prompt
  outcome: awaiting
  pattern: ^请?(使用|用|打开)(手机)?(微信|支付宝).{0,6}(扫一扫|扫码|扫描)|^扫一扫继续付款$|扫码(支付|付款).{0,2}[¥\d.]+元?$|^请付款[¥\d]
  title: Waiting for you to scan and pay
  explanation: This code is for your wallet app to scan. It does not show a completed payment.
  options: [matching_app, check_amount, be_scanned]
  card_id: payment-scan-my-code
- id: unpaid_order
  outcome: awaiting
  pattern: ^(订单|(当前|订单|支付|交易)状态)?(等?待(买家)?|尚?未(完成)?)(支付|付款)([¥\d]|$)|(支付|付款)(尚?未完成|剩余时间)|剩余(支付|付款)时间|请[你您]?(尽快|及时|在.{1,16}[内前](尽快)?)(完成)?(支付|付款)|^(awaiting|pending)payment$|^unpaid$
  title: This order isn't paid yet
  explanation: The order is waiting for payment, and may be canceled if time runs out.
  options: [check_amount, finish_in_wallet, check_bills_after_failure]
- id: checkout
  outcome: awaiting
  pattern: ^[¥\d.元]*(立即|确认|确定|马上|去|极速|同意协议并|确认并)(支付|付款|交易|转账|充值|缴费|买单)[¥\d.元]*$|^请?选择(支付|付款)方式$|^(confirm(payment|andpay)|paynow)[¥\d.]*$
  title: Waiting for you to confirm
  explanation: This is a checkout screen. It does not show a completed payment.
  options: [check_amount, finish_in_wallet, other_card]
- id: amount_entry
  outcome: awaiting
  is_hint: true
  pattern: ^请?输入(付款|支付|消费|转账)?金额|^添加(付款)?备注$|^添加转账说明$|^(付款|支付)$|^(微信|支付宝)?(支付|付款)¥?[\d.]+元?$|^(支付订单|订单支付|在线支付)$|收银台$|^(付款|转账)给|^(继续|指纹|面容)(支付|付款)$|^[需应待](支付|付款?)(金额)?[¥\d.元]*$|^请支付|^(pay|enteramount)$|^请输入密码$
  title: Waiting for you to pay
  explanation: Check or type the amount in yuan, then confirm. This screen does not show a completed payment.
  options: [check_amount, finish_in_wallet, be_scanned]
  card_id: payment-scan-my-code
