# Messages that say a payment was refused. Model-written.
# The format is described in lexicon/payment_messages.py. Specific messages come first.
- id: foreign_card_transfer
  outcome: failed
  pattern: (境外|国际|海外|外币|外卡|信用卡).{0,8}(不支持|无法|不能|不可).{0,6}(转账|红包|个人)|(转账|红包).{0,6}不支持.{0,4}(境外|国际|外卡|信用卡)
  title: This card can't send money to a person
  explanation: Foreign cards pay registered shops only. Transfers and red packets do not work.
  options: [merchant_code, be_scanned, cash]
  card_id: payment-merchant-code
- id: foreign_card_unsupported
  outcome: failed
  pattern: (不支持|无法使用|不能使用|不可使用|不接受|不受理|未开通).{0,8}(境外|国际|海外|外币|国外|外国|外卡|非大陆|visa|mastercard)|(境外|国际|海外|外币|国外|外卡).{0,8}(不支持|不可用|无法|不能)|(仅|只)(支持|限|能使用).{0,4}(境内|大陆|内地|国内).{0,5}卡|(not|n.t)(support|accept).{0,12}(international|foreign|overseas)|(international|foreign|overseas).{0,16}not(supported|accepted)
  title: Foreign cards aren't accepted here
  explanation: This payee does not take international cards. The QR code may belong to a person, not a registered shop.
  options: [be_scanned, merchant_code, cash, other_wallet]
  card_id: payment-foreign-card-failed
- id: credit_card_unsupported
  outcome: failed
  pattern: (不支持|无法使用|不能使用|不可使用).{0,4}信用卡|信用卡.{0,4}(不支持|不可用)|(仅|只)支持.{0,3}(储蓄|借记)卡
  title: Credit cards aren't accepted here
  explanation: This payee does not take credit cards, which often rules out foreign debit cards too.
  options: [be_scanned, merchant_code, cash]
  card_id: payment-foreign-card-failed
- id: card_type_unsupported
  outcome: failed
  pattern: 不支持.{0,4}(卡类型|卡种|[该此]卡|银行卡)|卡(类型|种)?暂?不(支持|可用)|(无法|不能)使用[该此](银行)?卡
  title: This card isn't supported
  explanation: The card cannot be used for this payment.
  options: [other_card, other_wallet, cash]
  card_id: payment-foreign-card-failed
- id: merchant_limit
  outcome: failed
  pattern: (商户|商家|对方|收款方|卖家).{0,10}(超限|上限|超[出过].{0,4}(限额|额度))|收款(额度|限额|金额).{0,3}(超|满|达)
  title: The payee has reached a limit
  explanation: The limit is on their account, not on yours.
  options: [merchant_code, other_wallet, cash]
  card_id: payment-cash
- id: daily_limit
  outcome: failed
  pattern: (单日|当日|今日|每日|日累计|日限额).{0,8}(超|已达|已用完)|(超[出过]|已达到?).{0,6}(单日|当日|今日|每日|日累计|日限额)
  title: You have reached a daily limit
  explanation: Your card or wallet does not allow more spending today.
  options: [other_card, other_wallet, cash, check_limits]
  card_id: payment-cash
- id: single_limit
  outcome: failed
  pattern: (超[出过]|已达到?).{0,6}单笔|单笔.{0,6}(超限|超出)
  title: The amount is over the limit for one payment
  explanation: Your card or wallet does not allow this much at once.
  options: [other_card, check_limits, cash]
  card_id: payment-cash
- id: payer_limit
  outcome: failed
  pattern: (金额|额度|限额|次数)已?(超限|用完|达上限)|(超[出过]|已达到?).{0,8}(限额|额度|上限)|exceed.{0,24}limit|limit(exceeded|reached)
  title: You have reached a payment limit
  explanation: A limit on your card or wallet stopped this payment.
  options: [check_limits, other_card, verify_identity, cash]
  card_id: payment-cash
- id: card_funds
  outcome: failed
  pattern: 卡内?(可用)?(余额|额度)不足|(信用|可用)额度不足
  title: The card has too little money
  explanation: The bank reports too little money or credit for this amount.
  options: [check_funds, other_card, cash]
  card_id: payment-cash
- id: insufficient_balance
  outcome: failed
  pattern: (余额|零钱|资金|额度)不足|insufficient(balance|funds)
  title: Insufficient balance
  explanation: There is not enough money in the selected method, which is often the wallet's empty balance.
  options: [select_card, check_funds, cash]
  card_id: payment-cash
- id: card_expired
  outcome: failed
  pattern: 卡片?已?(过期|失效|过有效期)
  title: The card has expired
  explanation: The saved card is past its expiration date.
  options: [other_card, add_card, cash]
  card_id: payment-cash
- id: card_blocked
  outcome: failed
  pattern: 卡片?(已被?|被)?(冻结|挂失|锁定|注销|停用)|卡片?(状态|存在)(异常|不正常)
  title: The card is blocked
  explanation: Your bank reports that this card cannot be used.
  options: [call_bank, other_card, cash]
  card_id: payment-foreign-card-failed
- id: card_details
  outcome: failed
  pattern: (卡号|有效期|安全码|cvv2?|卡信息|持卡人(信息|姓名))(输入|填写)?(错误|有误|不正确|无效|不符|不匹配)|无效的?卡号
  title: The card details are wrong
  explanation: The bank did not accept the card details as entered.
  options: [check_card_details, other_card, cash]
- id: bank_verification
  outcome: failed
  pattern: (3ds?|银行|发卡行)(安全)?(验证|认证)(失败|未通过)
  title: Your bank's check failed
  explanation: The bank asked you to approve the payment, and that step did not succeed.
  options: [bank_app, call_bank, other_card, cash]
  card_id: payment-foreign-card-failed
- id: online_payment_disabled
  outcome: failed
  pattern: 未开[通启].{0,4}(网上|在线|线上|快捷|跨境|无卡)(支付|交易)
  title: The card isn't enabled for this
  explanation: Online or overseas payments are switched off for this card.
  options: [bank_app, call_bank, other_card]
  card_id: payment-foreign-card-failed
- id: issuer_declined
  outcome: failed
  pattern: (发卡行|发卡银行|发卡机构|发卡方|银行).{0,3}(拒绝|不予|未授权|拒付)|请(联系|咨询|致电).{0,3}发卡|不予承兑|card(was|hasbeen)?declined|declinedby
  title: Your bank declined the payment
  explanation: The bank that issued your card refused it, often as a fraud precaution.
  options: [bank_app, other_card, call_bank, cash]
  card_id: payment-foreign-card-failed
- id: card_link_failed
  outcome: failed
  pattern: (绑卡|绑定银行卡|添加银行卡|银行卡绑定)失败
  title: The card could not be added
  explanation: The wallet or your bank refused to link this card.
  options: [check_card_details, bank_app, other_wallet, cash]
  card_id: payment-cash
- id: no_method
  outcome: failed
  pattern: (没有|无)可用的?(支付|付款)(方式|工具)|(未|没有)(绑定|添加)银行卡|请先(绑定|添加)银行卡
  title: No payment method works here
  explanation: The wallet has no card that it can use for this payment.
  options: [add_card, be_scanned, cash]
  card_id: payment-cash
- id: payee_restricted
  outcome: failed
  pattern: (商户|商家|对方|收款方|卖家).{0,8}(异常|被?限制|受限|冻结|违规|无法收款|不能收款|暂停收款)|收款功能.{0,4}(限制|关闭|暂停)|小程序.{0,6}违规
  title: The payee can't receive money
  explanation: The problem is with their account, not with yours.
  options: [merchant_code, other_wallet, cash]
  card_id: payment-merchant-code
- id: fraud_warning
  outcome: failed
  pattern: (涉嫌|疑似|存在|可能).{0,4}(诈骗|欺诈|被骗)|被(多人)?(投诉|举报)
  title: The wallet suspects a scam
  explanation: It stopped the payment because the payee looks unsafe.
  options: [beware_fraud, stop_retrying, check_bills_after_failure]
- id: account_restricted
  outcome: failed
  pattern: (账户|账号|帐号|帐户|支付功能).{0,4}(冻结|限制|受限|异常|锁定|暂停)
  title: Your account is restricted
  explanation: The wallet has paused payments from your account.
  options: [verify_identity, wallet_support, other_wallet, cash]
  card_id: payment-cash
- id: risk_control
  outcome: failed
  pattern: (存在|有)(安全|交易|资金|钓鱼)?风险|风控|(交易|支付|付款)已?被?(中止|终止|拦截)|(风险|环境)(交易|拦截|异常)|安全.{0,12}(中止|终止|拦截|无法|不能|暂停|限制)|未能?通过安全(验证|校验)
  title: A security check stopped the payment
  explanation: The wallet found the payment unusual. This is common with a new account or a foreign card.
  options: [stop_retrying, turn_off_vpn, verify_identity, cash]
  card_id: payment-cash
- id: document_expired
  outcome: failed
  pattern: (证件|护照|身份信息)已?(过期|失效)
  title: Your ID on file has expired
  explanation: The wallet needs a current passport before you can pay.
  options: [verify_identity, other_wallet, cash]
  card_id: payment-cash
- id: identity_mismatch
  outcome: failed
  pattern: (身份|实名|姓名|证件|人脸)(信息|认证|验证|识别)?(不一致|不匹配|不符|失败|未通过)
  title: The identity check failed
  explanation: Your details did not match. The name should be the same on the passport, wallet and card.
  options: [verify_identity, wallet_support, cash]
  card_id: payment-cash
- id: identity_required
  outcome: failed
  pattern: (请|需要?)[你您]?先?(完成|进行)?(实名|身份)(认证|验证)|未(完成|进行|通过)?实名|(完善|补充|补全).{0,3}(身份|实名)信息
  title: Identity verification is needed
  explanation: The wallet needs to verify your passport (real-name check) before it will pay.
  options: [verify_identity, other_wallet, cash]
  card_id: payment-cash
- id: password_locked
  outcome: failed
  pattern: 密码.{0,6}(次数过多|多次|上限|锁定)
  title: The payment password is locked
  explanation: There were too many wrong attempts.
  options: [reset_password, other_wallet, cash]
  card_id: payment-cash
- id: wrong_password
  outcome: failed
  pattern: 密码(输入)?(错误|不正确|有误)|(incorrect|wrong)(payment)?password
  title: Wrong payment password
  explanation: The wallet did not accept the password.
  options: [retype_password, reset_password, cash]
- id: wrong_verification_code
  outcome: failed
  pattern: (验证|校验)码(输入)?(错误|不正确|有误|已?过期|已?失效)
  title: The verification code wasn't accepted
  explanation: The code from the text message was wrong or too old.
  options: [resend_code, other_card]
- id: payment_code_expired
  outcome: failed
  pattern: (付款码|授权码|条码).{0,3}(过期|失效|无效|错误|已使用)
  title: Your payment code has expired
  explanation: A payment code works once, and only for a short time.
  options: [refresh_code, check_bills_after_failure]
  card_id: payment-scan-my-code
- id: qr_code_expired
  outcome: failed
  pattern: (二维码|收款码|链接).{0,3}(过期|过有效期|失效|停用)
  title: The QR code has expired
  explanation: This code can no longer be used.
  options: [new_code, refresh_code, cash]
  card_id: payment-new-code
- id: qr_code_unreadable
  outcome: failed
  pattern: (无法识别|未识别到?|未发现|无效的?|不支持).{0,3}二维码|二维码(无效|无法识别|错误)
  title: The QR code wasn't recognized
  explanation: The code may be damaged, or meant for another app.
  options: [matching_app, new_code, be_scanned]
  card_id: payment-new-code
- id: saved_image_refused
  outcome: failed
  pattern: 不支持.{0,6}(相册|长按|图片识别)
  title: A saved QR code can't be used
  explanation: This code has to be scanned live with the camera.
  options: [new_code, be_scanned]
  card_id: payment-new-code
- id: region_unsupported
  outcome: failed
  pattern: (地区|区域|国家).{0,4}(不支持|无法|不可用)|(仅|只)(支持|限).{0,4}(大陆|内地|境内).{0,4}(用户|居民|身份)
  title: This isn't available to your account
  explanation: The service is limited by region or to mainland residents.
  options: [turn_off_vpn, other_wallet, cash]
  card_id: payment-cash
- id: method_unsupported
  outcome: failed
  pattern: 不支持.{0,4}(支付|付款|交易)|(支付|付款)方式.{0,2}(不可用|不支持)|请(更换|换用|使用其[他它]|选择其[他它]).{0,3}(支付方式|付款方式|银行卡)
  title: This payment method can't be used
  explanation: The selected card or balance does not work for this payment.
  options: [other_card, be_scanned, other_wallet, cash]
  card_id: payment-foreign-card-failed
- id: too_many_attempts
  outcome: failed
  pattern: (操作|请求|交易|支付)(过于|太)?频繁|尝试次数过多
  title: Too many attempts
  explanation: The wallet wants you to wait before you try again.
  options: [stop_retrying, check_bills_after_failure, cash]
  card_id: payment-cash
- id: merchant_setup
  outcome: failed
  pattern: (参数|签名|配置)(格式)?(错误|有误|失败|异常)|验证签名失败|商[户家].{0,6}(未开通|无权限|没有权限|未配置|不存在)|(url|域名)未注册|缺少参数|权限未开通|不匹配.{0,4}(appid|mch)|(appid|mch_?id).{0,10}(不匹配|错误|无效|不存在)|没有.{0,6}(支付|接口)权限|订单参数|(验签|签名验证)(出错|失败)|订单信息(有错?误|错误|无法识别)|调试错误
  title: The shop's payment setup has an error
  explanation: The fault is in the merchant's system, not in your card.
  options: [tell_staff, other_wallet, cash]
  card_id: payment-cash
- id: account_mismatch
  outcome: failed
  pattern: (下单|登录)账[号户].{0,8}不一致|买家.{0,4}(不匹配|不一致)|买卖家.{0,4}相同
  title: The order belongs to another account
  explanation: It has to be paid from the account that placed it.
  options: [check_bills_after_failure, tell_staff, be_scanned]
  card_id: payment-scan-my-code
- id: wrong_app
  outcome: failed
  pattern: 请在(微信外|浏览器中?|(微信|支付宝)(客户端|app)?[内中]?)打开
  title: This page can't take payment here
  explanation: It has to be opened in the app or the browser that it names.
  options: [matching_app, be_scanned, cash]
  card_id: payment-scan-my-code
- id: invalid_amount
  outcome: failed
  pattern: 金额(异常|错误|有误|不正确|无效|不一致|不符)
  title: The amount wasn't accepted
  explanation: The amount is not valid or does not match the order.
  options: [tell_staff, check_bills_after_failure, new_code]
  card_id: payment-new-code
- id: app_outdated
  outcome: failed
  pattern: 版本(过低|太低|过旧|不支持)|未安装(微信|支付宝)
  title: The wallet app is missing or out of date
  explanation: This payment needs a current version of the wallet.
  options: [update_app, other_wallet, cash]
- id: maintenance
  outcome: failed
  pattern: (系统|银行|渠道)(正在)?(维护|升级)中
  title: The service is down for maintenance
  explanation: This way of paying is unavailable for now.
  options: [other_card, other_wallet, cash]
  card_id: payment-cash
- id: order_expired
  outcome: failed
  pattern: (订单|交易|支付|付款)已(超时|过期|失效)|^(订单|支付|付款)超时$|超时.{0,5}已(自动)?(取消|关闭)
  title: The order ran out of time
  explanation: The time allowed for paying has passed.
  options: [check_bills_after_failure, new_order]
  card_id: payment-new-code
- id: order_missing
  outcome: failed
  pattern: (订单|交易)号?(不存在|无效)|商户订单号重复
  title: The order number wasn't accepted
  explanation: The order is unknown to the wallet, or its number was used before.
  options: [check_bills_after_failure, tell_staff, new_order]
  card_id: payment-new-code
- id: order_closed
  outcome: failed
  pattern: (订单|交易)已经?被?(关闭|撤销|取消)|^(交易|订单)(关闭|撤销)$|^已(取消|关闭)$
  title: The order is closed
  explanation: It was canceled or reversed and can no longer be paid.
  options: [check_bills_after_failure, new_order]
  card_id: payment-new-code
- id: payment_canceled
  outcome: failed
  pattern: (支付|付款)已?被?取消|(已|用户|您|你)(中途)?取消了?(本次)?(支付|付款)|paymentcancell?ed|^用户取消$|failcancel
  title: The payment was canceled
  explanation: The payment was stopped before it finished.
  options: [check_bills_after_failure, be_scanned, cash]
- id: payment_failed
  outcome: failed
  pattern: (支付|付款|交易|转账|扣款|扣费|充值)(失败|未成功|不成功|没有?成功|未能成功|被拒)|未能?(支付|付款|扣款)成功|(无法|未能)(完成|继续)(本次|该笔|此次)?(支付|付款|交易)|^(payment|transaction)(failed|declined|unsuccessful)|(订单|交易)(处理|创建)失败|^unabletopay
  title: The payment failed
  explanation: The screen says that this payment did not go through.
  options: [check_bills_after_failure, other_card, be_scanned, cash]
  card_id: payment-foreign-card-failed
- id: security_notice
  outcome: failed
  is_hint: true
  pattern: ^为了?(保障|保护|确保).{0,6}(资金|账户)安全
  title: A security check stopped the payment
  explanation: The wallet shows this notice when it finds a payment unusual.
  options: [check_bills_after_failure, turn_off_vpn, verify_identity, cash]
  card_id: payment-cash
- id: payment_refused
  outcome: failed
  is_hint: true
  pattern: (支付|付款|交易).{0,8}(失败|出错|无法|不能|受限)|(无法|不能|不允许|不支持|禁止).{0,14}(支付|付款|交易)|^取消(支付|付款)$|requestpaymentfail
  title: The payment was refused
  explanation: The screen says that this payment cannot be made.
  options: [check_bills_after_failure, other_card, be_scanned, cash]
  card_id: payment-foreign-card-failed
