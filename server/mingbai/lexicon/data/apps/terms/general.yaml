# Controls and messages that most apps share. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 2
  terms:
    - {zh: 确定|好的|好, en: OK, explanation: Accepts what the screen shows and continues.}
    - {zh: 确认, en: confirm, explanation: Accepts what the screen shows. Check any amount first.}
    - {zh: 取消, en: cancel, explanation: "Backs out of this step. On an order, it may cancel the order."}
    - {zh: 完成, en: done, explanation: Finishes this step and closes the screen.}
    - {zh: 下一步, en: next step, explanation: Goes on to the next part of the form.}
    - {zh: 上一步, en: previous step, explanation: Goes back to the last part of the form.}
    - {zh: 继续, en: continue, explanation: Goes on to the next step.}
    - {zh: 提交|立即提交|确认提交, en: submit, explanation: Sends what you entered.}
    - {zh: 保存, en: save, explanation: Keeps what you entered.}
    - {zh: 保存并使用, en: save and use, explanation: Keeps these details and uses them for this order.}
    - {zh: 我知道了|知道了|我知道啦|知道啦, en: got it (OK), explanation: Closes this message.}
    - {zh: 重试|再试一次|点击重试|重新加载, en: retry, explanation: Tries the same step again.}
    - {zh: 跳过, en: skip, explanation: Leaves out this step or closes an ad.}
    - {zh: 以后再说|稍后再说|下次再说|暂不|暂不需要|暂不开通|暂不开启|暂不更新|暂不授权|暂时不用|不用了|残忍拒绝, en: not now, explanation: Closes this prompt and changes nothing.}
    - {zh: 再想想|我再想想|再看看, en: let me think (go back), explanation: Closes this prompt and changes nothing.}
    - {zh: 搜索|搜一搜|搜一下, en: search, explanation: "Looks for what you type. Chinese names work best, so paste one in."}
    - {zh: 查询|立即查询|开始搜索, en: search, explanation: Shows the results for your choices.}
    - {zh: 筛选|更多筛选, en: filter, explanation: "Narrows the list by price, time or type."}
    - {zh: 翻译|翻译全文, en: translate, explanation: Translates this text into your phone's language.}
    - {zh: 联系客服|客服|在线客服|我的客服|客服中心|官方客服, en: customer service, explanation: Opens a support chat. Type 人工 to ask for a person.}
    - {zh: 人工客服|转人工, en: human agent, explanation: Connects you to a person instead of the chatbot.}
    - {zh: 设置|系统设置, en: settings, explanation: "Opens the app's settings, where the language is usually found."}
    - {zh: 语言|多语言|语言设置|切换语言, en: language, explanation: Changes the app's language. Look for English.}
    - {zh: 删除, en: delete, explanation: Removes this item., warning: deletes}
    - {zh: 清空|全部清空, en: clear all, explanation: Removes everything in this list., warning: deletes}
    - {zh: 去完善|完善信息|完善资料, en: complete your details, explanation: Opens a form for the missing information.}
    - {zh: 确认添加, en: confirm and add, explanation: Saves what you entered.}
    - {zh: 联系我们, en: contact us, explanation: Shows the business's phone number or chat., is_also_printed: true}
    - {zh: 使用说明|使用须知|使用指南|用户指南|操作指南, en: instructions, explanation: Explains how this works., is_also_printed: true}
    - {zh: 我已知晓|已知悉|我已知悉|我已了解|我已阅读, en: I understand, explanation: Confirms that you read the notice.}
    - {zh: 立即参与|参与活动|立即体验, en: join now, explanation: Usually opens a promotion.}

- role: button
  importance: 1
  terms:
    - {zh: 返回, en: back, explanation: Goes to the previous screen., is_also_printed: true}
    - {zh: 返回首页|回到首页|回首页, en: back to home, explanation: Goes to the app's first screen.}
    - {zh: 关闭, en: close, explanation: Closes this screen or message., is_also_printed: true}
    - {zh: 退出, en: exit, explanation: Leaves this screen.}
    - {zh: 更多|查看更多|更多服务|更多功能, en: more, explanation: Shows more choices.}
    - {zh: 查看|去查看|立即查看|去看看, en: view, explanation: Opens this item.}
    - {zh: 查看全部|显示全部, en: view all, explanation: Shows the whole list.}
    - {zh: 详情|查看详情|详细信息, en: details, explanation: Opens the full information.}
    - {zh: 展开|展开更多, en: expand, explanation: Shows the hidden part.}
    - {zh: 收起, en: collapse, explanation: Hides this part.}
    - {zh: 编辑, en: edit, explanation: Lets you change this item.}
    - {zh: 修改|更改|更换, en: change, explanation: Lets you choose something else.}
    - {zh: 添加|新增, en: add, explanation: Adds a new item.}
    - {zh: 选择|请选择|去选择, en: select, explanation: Opens the list of choices.}
    - {zh: 全选, en: select all, explanation: Ticks every item in the list.}
    - {zh: 重置, en: reset, explanation: Clears your choices.}
    - {zh: 刷新, en: refresh, explanation: Loads the latest information.}
    - {zh: 复制, en: copy, explanation: Copies this text so that you can paste it.}
    - {zh: 粘贴, en: paste, explanation: Inserts the text that you copied.}
    - {zh: 分享|分享给好友|分享给朋友, en: share, explanation: Sends this page to someone.}
    - {zh: 收藏, en: save to favorites, explanation: Bookmarks this for later.}
    - {zh: 已收藏, en: saved to favorites, explanation: This is bookmarked. Tap to remove it.}
    - {zh: 关注, en: follow, explanation: "Follows this account, which can then send you messages.", warning: follows}
    - {zh: 已关注, en: following, explanation: You follow this account. Tap to stop.}
    - {zh: 发送, en: send, explanation: Sends your message.}
    - {zh: 发布|发表, en: post, explanation: Publishes what you wrote for others to see.}
    - {zh: 上传, en: upload, explanation: Sends a file or photo from your phone., warning: shares}
    - {zh: 下载|立即下载, en: download, explanation: Saves this to your phone.}
    - {zh: 安装, en: install, explanation: Installs an app on your phone.}
    - {zh: 打开|立即打开, en: open, explanation: Opens this item or app., is_also_printed: true}
    - {zh: 打开APP|APP内打开|在APP中打开|下载APP, en: open in the app, explanation: "Leaves this page for the full app, which you may need to install."}
    - {zh: 立即更新|立即升级|更新, en: update now, explanation: Downloads a newer version of the app.}
    - {zh: 拍照|拍摄, en: take a photo, explanation: Opens the camera., is_also_printed: true}
    - {zh: 相册|从相册选择|从手机相册选择, en: photo album, explanation: Picks a picture from your phone.}
    - {zh: 保存图片|保存到相册|保存到手机, en: save image, explanation: Saves this picture to your phone.}
    - {zh: 排序, en: sort, explanation: Changes the order of the list.}
    - {zh: 切换, en: switch, explanation: Changes to another choice.}
    - {zh: 管理, en: manage, explanation: Lets you edit or remove items.}
    - {zh: 帮助|帮助中心|常见问题|使用帮助|帮助与反馈, en: help, explanation: Opens answers to common questions., is_also_printed: true}
    - {zh: 反馈|意见反馈|问题反馈, en: feedback, explanation: Sends a comment to the company.}
    - {zh: 投诉|举报, en: report a problem, explanation: Files a complaint with the platform., is_also_printed: true}
    - {zh: 关于|关于我们, en: about, explanation: Shows information about the app.}
    - {zh: 通用, en: general, explanation: General settings. Language and translation are usually here.}
    - {zh: 隐私|隐私设置, en: privacy, explanation: Controls what the app collects and shows.}
    - {zh: 通知|消息通知|新消息通知, en: notifications, explanation: Shows or controls alerts., is_also_printed: true}
    - {zh: 清除缓存|清理缓存, en: clear cache, explanation: Frees storage. Your account is not affected.}
    - {zh: 评论, en: comments, explanation: Shows what other people wrote.}
    - {zh: 点赞, en: like, explanation: Marks that you like this.}
    - {zh: 回复, en: reply, explanation: Answers this message.}
    - {zh: 转发, en: forward, explanation: Sends this on to someone else.}
    - {zh: 撤回, en: recall, explanation: Takes back the message that you sent.}
    - {zh: 电话|拨打电话|打电话|呼叫, en: phone call, explanation: Starts a phone call. A data-only eSIM cannot call., is_also_printed: true}
    - {zh: 历史记录|搜索历史|历史搜索|最近搜索, en: search history, explanation: Things that you looked for before.}
    - {zh: 浏览记录|足迹|浏览历史, en: browsing history, explanation: Pages that you viewed before.}
    - {zh: 使用|去使用|立即使用, en: use now, explanation: Applies this item or opens the place where it works., is_also_printed: true}
    - {zh: 开始, en: start, explanation: Begins this step., is_also_printed: true}
    - {zh: 结束, en: end, explanation: Stops what is running., is_also_printed: true}
    - {zh: 长辈模式|关怀模式|敬老版|爱心版, en: large-text mode, explanation: A simpler layout with larger text.}
    - {zh: 是, en: "yes", explanation: Agrees to the question above., is_also_printed: true}
    - {zh: 否, en: "no", explanation: Declines the question above., is_also_printed: true}
    - {zh: 换一批|换一换, en: show others, explanation: Loads different suggestions.}
    - {zh: 了解更多|了解详情, en: learn more, explanation: Opens the full information.}
    - {zh: 加载更多, en: load more, explanation: Shows more of the list.}
    - {zh: 工具|常用工具|我的工具, en: tools, explanation: More of the app's features.}
    - {zh: 检查更新|版本更新, en: check for updates, explanation: Looks for a newer version of the app.}
    - {zh: 深色模式|夜间模式, en: dark mode, explanation: Switches to a dark background.}
    - {zh: 字体大小, en: text size, explanation: Makes text larger or smaller.}
    - {zh: 添加到桌面, en: add to home screen, explanation: Puts a shortcut on your phone.}
    - {zh: 发送给朋友|转发给朋友, en: send to a friend, explanation: Shares this in a chat.}
    - {zh: 分享到朋友圈, en: share to Moments, explanation: Posts this for your WeChat friends.}
    - {zh: 复制链接, en: copy link, explanation: Copies this page's address.}
    - {zh: 在浏览器打开|在浏览器中打开, en: open in browser, explanation: Opens this page where your browser can translate it.}
    - {zh: 切换城市|选择城市, en: change city, explanation: Shows results for another city.}
    - {zh: 兑换|立即兑换|去兑换, en: redeem, explanation: Swaps points or a code for a reward.}
    - {zh: 客服电话|客服热线|服务热线, en: customer service phone, explanation: Calls support. A data-only eSIM cannot call.}
    - {zh: 订阅, en: subscribe, explanation: Signs you up for updates. Check whether it costs money.}
    - {zh: 提醒我|设置提醒|开启提醒, en: remind me, explanation: Sends you an alert later.}
    - {zh: 忽略, en: ignore, explanation: Closes this and changes nothing.}
    - {zh: 不感兴趣, en: not interested, explanation: Hides this suggestion.}
    - {zh: 语音搜索, en: voice search, explanation: "Searches for what you say, usually in Chinese only."}
    - {zh: 清除历史|清空历史|清除历史记录|清空历史记录, en: clear history, explanation: Removes your past searches., warning: deletes}
    - {zh: 概览|概况, en: overview, explanation: Shows the main facts., is_also_printed: true}
    - {zh: 资讯|热门资讯|新闻, en: news, explanation: Shows articles., is_also_printed: true}
    - {zh: 常用功能|更多工具, en: more tools, explanation: Shortcuts to other features.}
    - {zh: 收藏夹管理|取消收藏, en: remove from favorites, explanation: Takes it off your saved list.}
    - {zh: 取消关注|不再关注, en: unfollow, explanation: Stops messages from this account.}
    - {zh: 放弃修改|不保存, en: discard changes, explanation: Leaves without saving.}
    - {zh: 返回上一页|返回上页, en: go back, explanation: Returns to the last screen.}
    - {zh: 下一页, en: next page, explanation: Shows the next page.}
    - {zh: 上一页, en: previous page, explanation: Shows the last page.}
    - {zh: 一键拨号|拨号, en: call, explanation: Dials the number.}
    - {zh: 查看位置|查看地图, en: view on the map, explanation: Shows where it is.}
    - {zh: 我的发布, en: my posts, explanation: Lists what you posted.}
    - {zh: 我的关注, en: following, explanation: Lists the accounts that you follow.}
    - {zh: 我的粉丝|粉丝数, en: followers, explanation: Lists the people who follow you.}
    - {zh: 系统消息|系统通知, en: system messages, explanation: Notices from the app.}
    - {zh: 活动中心, en: promotions, explanation: Lists current offers., is_also_printed: true}
    - {zh: 多选, en: select several, explanation: Lets you pick more than one item.}
    - {zh: 引用, en: quote, explanation: Replies to this message.}
    - {zh: 浮窗, en: floating window, explanation: Keeps this page open at the edge of the screen.}
    - {zh: 反馈与投诉, en: feedback and complaints, explanation: Reports a problem.}

- role: message
  importance: 2
  terms:
    - {zh: 加载中|正在加载, en: loading, explanation: Wait a moment.}
    - {zh: 网络异常|网络错误|网络不给力|网络连接失败|网络开小差了|当前网络不可用, en: network error, explanation: "The app cannot connect. Turn off any VPN, or switch between Wi-Fi and mobile data."}
    - {zh: 加载失败, en: could not load, explanation: Check your connection and try again.}
    - {zh: 系统繁忙|服务器繁忙, en: system busy, explanation: The service is overloaded. Wait a minute.}
    - {zh: 请稍后再试|请稍后重试, en: please try again later, explanation: Wait a little before you retry.}
    - {zh: 操作频繁|操作过于频繁, en: too many attempts, explanation: Wait several minutes before you retry.}
    - {zh: 操作成功|提交成功, en: submitted successfully, explanation: The app accepted this step.}
    - {zh: 操作失败|提交失败, en: could not submit, explanation: The app did not accept this step.}
    - {zh: 温馨提示|提示|重要提示|注意事项|特别提醒, en: notice, explanation: Read the text below before you continue.}
    - {zh: 暂无数据|暂无内容|暂无记录|空空如也, en: nothing here yet, explanation: This list is empty.}
    - {zh: 暂无订单, en: no orders yet, explanation: You have no orders in this list.}
    - {zh: 没有更多了|到底了, en: end of the list, explanation: There is nothing more to load.}
    - {zh: 必填, en: required, explanation: You must fill this in.}
    - {zh: 选填, en: optional, explanation: You can leave this empty.}
    - {zh: 公告|通知公告|商家公告, en: announcement, explanation: "News from the business, such as changed hours."}
    - {zh: 简介|介绍, en: introduction, explanation: A short description.}

- role: message
  importance: 1
  terms:
    - {zh: 已选|已选择, en: selected, explanation: What you have chosen so far.}
    - {zh: 热门城市, en: popular cities, explanation: "Tap one, or search for your city."}

- role: option
  importance: 1
  terms:
    - {zh: 不限, en: any (no limit), explanation: Applies no filter.}
    - {zh: 默认, en: default, explanation: The choice that is used unless you change it.}
    - {zh: 综合排序|智能排序|推荐排序|综合, en: recommended sort order, explanation: The app's own ranking. Tap to sort another way.}
    - {zh: 距离优先|距离最近|离我最近, en: nearest first, explanation: Sorts by distance from you.}
    - {zh: 好评优先|评分最高, en: top rated first, explanation: Sorts by customer rating.}
    - {zh: 销量|销量优先|销量最高, en: best selling, explanation: Sorts by number sold.}
    - {zh: 低价优先|价格最低|价格从低到高, en: lowest price first, explanation: Sorts from cheapest.}
    - {zh: 高价优先|价格从高到低, en: highest price first, explanation: Sorts from most expensive.}
    - {zh: 价格, en: price, explanation: Sorts or filters by price.}
    - {zh: 距离, en: distance, explanation: Sorts or filters by distance.}
    - {zh: 不再提示|不再提醒|不再询问, en: don't ask again, explanation: Stops this prompt from coming back.}
    - {zh: 简体中文, en: simplified Chinese, explanation: The current language. Tap to look for English.}
    - {zh: 跟随系统, en: match the phone, explanation: Uses your phone's own setting.}

- role: tab
  importance: 2
  terms:
    - {zh: 首页|主页, en: home, explanation: The app's first screen.}
    - {zh: 我的|我|个人中心, en: me (my account), explanation: "Your profile, orders and settings."}
    - {zh: 订单|我的订单|全部订单|订单列表|订单中心, en: orders, explanation: "Your bookings and purchases, with refunds and receipts."}
    - {zh: 消息|消息中心, en: messages, explanation: Chats and notices about your orders.}

- role: tab
  importance: 1
  terms:
    - {zh: 全部, en: all, explanation: "Shows everything, with no filter.", is_also_printed: true}
    - {zh: 推荐|为你推荐|猜你喜欢, en: recommended, explanation: "The app's suggestions, which may be paid placements.", is_also_printed: true}
    - {zh: 发现, en: discover, explanation: Feeds and extra features.}
    - {zh: 附近|周边, en: nearby, explanation: Places near you.}
    - {zh: 分类|全部分类, en: categories, explanation: Browse by type.}
    - {zh: 热门|热搜|热门搜索, en: popular, explanation: What other people look for most.}
    - {zh: 最新, en: newest, explanation: The latest items first.}
    - {zh: 精选, en: featured, explanation: Items that the app promotes., is_also_printed: true}
    - {zh: 视频, en: videos, explanation: A feed of short videos.}
    - {zh: 直播, en: live streams, explanation: "Live video, usually selling things."}
    - {zh: 社区|广场, en: community, explanation: Posts by other users., is_also_printed: true}
    - {zh: 服务, en: services, explanation: "Payments, travel and other services.", is_also_printed: true}
    - {zh: 其他|其它, en: other, explanation: Choices that fit no other group., is_also_printed: true}
    - {zh: 常用, en: frequently used, explanation: What you use most.}
    - {zh: 今天|今日, en: today, explanation: Shows today's results., is_also_printed: true}
    - {zh: 明天|明日, en: tomorrow, explanation: Shows tomorrow's results., is_also_printed: true}
    - {zh: 后天, en: day after tomorrow, explanation: Shows the results for two days from now.}
    - {zh: 前一天, en: previous day, explanation: Shows the results for one day earlier.}
    - {zh: 后一天, en: next day, explanation: Shows the results for one day later.}
    - {zh: 日历, en: calendar, explanation: Picks another date.}
