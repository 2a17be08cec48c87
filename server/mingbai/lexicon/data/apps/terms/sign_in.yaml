# Sign-in screens and permission dialogs. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 3
  terms:
    - {zh: 登录|立即登录|去登录|点击登录|请登录|登陆, en: log in, explanation: Signs you in to your account.}
    - {zh: 注册|立即注册|注册账号|新用户注册|免费注册, en: register (sign up), explanation: Creates a new account.}
    - {zh: 登录/注册|注册/登录, en: log in or register, explanation: "Signs you in, and creates an account if you have none."}
    - {zh: 获取验证码|发送验证码|获取短信验证码|获取动态码, en: get verification code, explanation: Texts a code to the number above. Your SIM must be able to receive texts.}
    - {zh: 重新获取|重新发送|重发验证码, en: resend code, explanation: Texts a new verification code.}
    - {zh: 一键登录|本机号码一键登录|本机号码登录, en: one-tap login with this phone number, explanation: Signs in with your SIM's number. It works only with a Chinese SIM., warning: shares_phone}
    - {zh: 微信登录|微信一键登录|微信授权登录|微信快捷登录|微信用户一键登录, en: log in with WeChat, explanation: Signs in with your WeChat account., warning: shares_profile}
    - {zh: 支付宝登录|支付宝授权登录, en: log in with Alipay, explanation: Signs in with your Alipay account., warning: shares_profile}
    - {zh: 手机号快捷登录|手机号码快捷登录|手机号一键登录|授权手机号|授权登录|快捷登录, en: quick login with your phone number, explanation: "Signs in with your phone number, with no password.", warning: shares_phone}
    - {zh: 同意并登录, en: agree and log in, explanation: Accepts the terms and signs you in., warning: agrees}
    - {zh: 允许, en: allow, explanation: Gives the app the access that it asks for., warning: shares}
    - {zh: 不允许|拒绝|禁止, en: don't allow (deny), explanation: Refuses the request. You can change this later in settings., is_also_printed: true}
    - {zh: 始终允许, en: always allow, explanation: Gives access even when the app is closed., warning: shares}
    - {zh: 仅在使用中允许|使用App时允许|仅使用期间允许|使用时允许|仅在使用该应用时允许, en: allow while using the app, explanation: Gives access only while the app is open., warning: shares}
    - {zh: 允许一次|仅本次允许|本次运行允许|仅限这一次, en: allow once, explanation: Gives access this time only., warning: shares}
    - {zh: 同意|同意并继续|同意并使用|接受, en: agree and continue, explanation: Accepts the terms and continues., warning: agrees}
    - {zh: 不同意|不同意并退出|暂不同意, en: disagree, explanation: Refuses the terms. The app may close.}
    - {zh: 授权|确认授权|同意授权|去授权|立即授权, en: authorize, explanation: Lets this service use the details listed., warning: shares}
    - {zh: 去设置|前往设置, en: go to settings, explanation: Opens your phone's settings to change a permission.}
    - {zh: 去开启|立即开启|开启, en: turn on, explanation: Switches on the feature described.}
    - {zh: 开启定位|打开定位|开启定位服务, en: turn on location, explanation: Lets the app see where you are., warning: shares_location}
    - {zh: 仅浏览|仅使用基本功能, en: browse only, explanation: Uses the app without sharing extra data.}
    - {zh: 微信授权|点击授权|授权微信登录, en: authorize with WeChat, explanation: Signs you in with WeChat., warning: shares_profile}
    - {zh: 获取用户信息|获取头像昵称, en: get profile photo and nickname, explanation: Signs you in with your profile., warning: shares_profile}
    - {zh: 确认登录, en: confirm login, explanation: Signs in the other device. Confirm only if it is yours.}

- role: button
  importance: 2
  terms:
    - {zh: 验证码登录|短信登录|短信验证码登录|手机验证码登录, en: log in with a text code, explanation: Signs in with a code sent by text message.}
    - {zh: 密码登录|账号密码登录|账号登录, en: log in with a password, explanation: Signs in with a user name and password.}
    - {zh: 手机号登录|手机登录, en: log in with a phone number, explanation: Change +86 to your own country code first.}
    - {zh: 邮箱登录, en: log in with email, explanation: Signs in with an email address.}
    - {zh: 其他登录方式|其他方式登录|更多登录方式|第三方登录, en: other ways to log in, explanation: Shows choices such as email or Apple ID.}
    - {zh: 其他手机号登录|使用其他手机号|使用其他号码|使用其他手机号码, en: use another phone number, explanation: "Lets you type a number, including a foreign one."}
    - {zh: 忘记密码|找回密码, en: forgot password, explanation: Resets your password.}
    - {zh: 收不到验证码|没收到验证码, en: "didn't get the code?", explanation: Shows other ways to get the verification code.}
    - {zh: 语音验证码, en: voice verification code, explanation: "Calls you and reads the code, usually in Chinese."}
    - {zh: 暂不登录|游客模式|随便看看|先逛逛, en: continue without logging in, explanation: Lets you look around as a guest.}
    - {zh: 绑定手机号|绑定手机, en: link a phone number, explanation: Adds a number to this account., warning: shares_phone}
    - {zh: 登录遇到问题|遇到问题, en: trouble logging in, explanation: Opens help for signing in.}
    - {zh: 换个方式登录|切换登录方式|换个验证方式, en: log in another way, explanation: Shows the other sign-in methods.}
    - {zh: 刷脸登录, en: log in with your face, explanation: Scans your face with the front camera., warning: shares_identity}
    - {zh: 更多选项, en: more options, explanation: Shows the other choices.}
    - {zh: 会员登录, en: member login, explanation: Signs you in to the shop's loyalty program., warning: shares_phone}
    - {zh: 手机号注册, en: register with a phone number, explanation: Change +86 to your own country code first.}
    - {zh: 同意并注册, en: agree and register, explanation: Accepts the terms and creates an account., warning: agrees}
    - {zh: 用短信验证码登录|使用验证码登录|使用短信验证码登录, en: log in with an SMS verification code, explanation: Signs in with a code sent by text message.}
    - {zh: 用微信号/QQ号/邮箱登录|微信号/QQ号/邮箱登录, en: "log in with WeChat ID, QQ or email", explanation: Signs in without a phone number.}
    - {zh: 找回账号, en: recover account, explanation: Helps you get back into your account.}
    - {zh: 冻结账号|紧急冻结, en: freeze account, explanation: Locks your account if your phone is lost.}
    - {zh: 更换手机号|换绑手机, en: change phone number, explanation: Moves your account to another number.}
    - {zh: 扫码登录|二维码登录, en: log in by QR code, explanation: Shows a code to scan with your phone.}
    - {zh: 免密登录, en: log in without a password, explanation: Uses a text message code.}
    - {zh: 取消登录, en: cancel login, explanation: Leaves you signed out.}
    - {zh: 看不清|换一张|看不清换一张, en: show another image, explanation: Loads a new verification picture.}
    - {zh: 重置密码, en: reset password, explanation: Sets a new password.}
    - {zh: 完成注册, en: finish signing up, explanation: Creates the account., warning: agrees}
    - {zh: 没有账号|还没有账号, en: "no account yet? (register)", explanation: Opens the sign-up form.}
    - {zh: 已有账号, en: "already have an account? (log in)", explanation: Opens the sign-in form.}
    - {zh: 绑定微信, en: link WeChat, explanation: Connects your WeChat account., warning: shares_profile}
    - {zh: 编辑资料|修改资料|编辑个人资料, en: edit profile, explanation: Changes your name and photo.}

- role: button
  importance: 1
  terms:
    - {zh: 退出登录, en: log out, explanation: Signs you out on this phone.}
    - {zh: 切换账号, en: switch account, explanation: Signs in with another account.}
    - {zh: 注销账号|注销账户, en: delete account, explanation: Closes your account for good., warning: deletes}
    - {zh: 修改密码, en: change password, explanation: Sets a new password.}
    - {zh: 账号与安全|账户与安全|安全中心, en: account and security, explanation: "Your password, phone number and devices."}
    - {zh: 个人信息|个人资料, en: personal information, explanation: "Your name, photo and other details."}
    - {zh: 用户协议|服务协议|服务条款|用户服务协议, en: user agreement, explanation: Opens the terms of use.}
    - {zh: 隐私政策|隐私协议|隐私权政策|隐私保护指引|用户隐私保护提示, en: privacy policy, explanation: Explains what data the app collects.}

- role: field
  importance: 3
  terms:
    - {zh: 中国大陆|中国内地, en: mainland China, explanation: The country of the phone number. Tap to choose your own.}
    - {zh: 国家|国家代码|区号|国际区号, en: country code, explanation: Tap to choose the country of your phone number.}

- role: field
  importance: 2
  terms:
    - {zh: 验证码|短信验证码|动态码|校验码, en: verification code, explanation: Type the digits from the text message. Never tell them to anyone.}
    - {zh: 图形验证码|图片验证码, en: picture code, explanation: Type the characters that the picture shows.}
    - {zh: 密码|登录密码, en: password, explanation: Your password for this app.}
    - {zh: 确认密码|再次输入密码, en: confirm password, explanation: Type the same password again.}
    - {zh: 新密码, en: new password, explanation: Choose a password.}
    - {zh: 账号|用户名|帐号, en: account name, explanation: "Your user name, phone number or email."}
    - {zh: 国家/地区|国家和地区|国家或地区, en: country or region, explanation: "Choose your country. For a phone number, this sets the dialing code."}
    - {zh: 昵称, en: nickname, explanation: The name that other users see.}
    - {zh: 邀请码, en: invitation code, explanation: Optional. Leave it empty.}
    - {zh: 设置密码, en: set a password, explanation: Choose a password for this app.}
    - {zh: 原密码|旧密码, en: current password, explanation: The password that you use now.}
    - {zh: 个性签名, en: bio, explanation: A short line on your profile.}

- role: message
  importance: 3
  terms:
    - {zh: 验证码错误|验证码不正确, en: wrong verification code, explanation: "Type it again, or ask for a new one."}
    - {zh: 验证码已过期|验证码已失效, en: verification code expired, explanation: Ask for a new code.}
    - {zh: 验证码已发送, en: verification code sent, explanation: Check your text messages.}
    - {zh: 手机号格式不正确|手机号格式错误|请输入正确的手机号, en: phone number not accepted, explanation: Check the country code. Some services take only Chinese numbers.}
    - {zh: 请先登录|您还未登录|未登录, en: not logged in, explanation: Log in to continue.}
    - {zh: 登录已过期|登录失效, en: login expired, explanation: Log in again.}
    - {zh: 安全验证|请完成安全验证, en: security check, explanation: Finish the puzzle to show that you are a person.}
    - {zh: 向右滑动完成验证|拖动滑块完成拼图|请按住滑块拖动到最右边|向右拖动滑块填充拼图, en: drag the slider to verify, explanation: Slide right until the piece fits or the bar fills.}
    - {zh: 请依次点击, en: tap these in order, explanation: "Tap the matching characters in the picture, from left to right as listed."}
    - {zh: 获取你的位置信息|获取您的位置信息|获取你的地理位置|获取位置信息, en: wants your location, explanation: "Needed for taxis, maps and nearby shops.", warning: shares_location}
    - {zh: 获取你的手机号|获取您的手机号|申请获取并验证你的手机号|获取手机号, en: wants your phone number, explanation: "Shops often ask for it, but many work without it.", warning: shares_phone}
    - {zh: 获取你的昵称、头像|获取你的公开信息, en: wants your nickname and profile photo, explanation: The service will see your public profile., warning: shares_profile}
    - {zh: 发送一次以下消息|发送以下消息, en: wants to send you these messages, explanation: "Allows order updates, such as when your food is ready."}
    - {zh: 定位失败|无法获取位置|定位服务未开启, en: location unavailable, explanation: "Turn on location for this app, or type the address."}
    - {zh: 账号不存在|用户不存在, en: account does not exist, explanation: "Check the number, or register first."}
    - {zh: 该手机号已注册|手机号已注册, en: phone number already registered, explanation: Log in instead.}

- role: message
  importance: 2
  terms:
    - {zh: 未注册的手机号验证后自动创建账户|未注册手机号验证后自动注册|未注册的手机号将自动注册|未注册手机号登录后将自动创建账号, en: a new number gets an account automatically, explanation: You do not need to register first.}
    - {zh: 登录即代表同意|登录即表示同意|登录代表您已同意|登录即同意, en: logging in means that you agree to, explanation: The linked terms apply once you sign in., warning: agrees}

- role: option
  importance: 3
  terms:
    - {zh: 我已阅读并同意|已阅读并同意|阅读并同意|我已阅读并接受|我同意, en: I have read and agree, explanation: "Tick the small circle beside this, or the main button will not work.", warning: agrees}

- role: option
  importance: 2
  terms:
    - {zh: 记住密码, en: remember password, explanation: Keeps you signed in on this phone.}
    - {zh: 自动登录, en: log in automatically, explanation: Keeps you signed in on this phone.}
    - {zh: 总是保持以上选择, en: always keep this choice, explanation: Stops the app from asking again.}
    - {zh: 记住我, en: remember me, explanation: Keeps you signed in on this device.}
