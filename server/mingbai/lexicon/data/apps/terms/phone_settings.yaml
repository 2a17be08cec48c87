# The phone's own settings. Model-written.
# The format is described in lexicon/app_terms.py.

- role: button
  importance: 2
  terms:
    - {zh: 飞行模式, en: airplane mode, explanation: Turns off mobile data and calls.}
    - {zh: 无线局域网|无线网络, en: Wi-Fi, explanation: Chooses a wireless network.}
    - {zh: 蓝牙, en: Bluetooth, explanation: Shared bikes and some metro codes need it on.}
    - {zh: 蜂窝网络|移动网络|双卡与移动网络, en: mobile network, explanation: Settings for your SIM and mobile data.}
    - {zh: 移动数据|蜂窝数据|数据网络, en: mobile data, explanation: Turns internet over the SIM on or off.}
    - {zh: 数据漫游|国际漫游, en: data roaming, explanation: A foreign SIM or a travel eSIM needs it on., warning: adds_cost}
    - {zh: 个人热点, en: personal hotspot, explanation: Shares your connection with other devices.}
    - {zh: 默认上网卡|默认数据卡, en: default SIM for data, explanation: Chooses which SIM connects to the internet.}
    - {zh: 接入点名称, en: access point name, explanation: Your SIM's provider gives this setting.}
    - {zh: 首选网络类型, en: preferred network type, explanation: Chooses between 4G and 5G.}
    - {zh: 流量管理|流量使用情况|剩余流量, en: data usage, explanation: Shows how much mobile data you have used.}
    - {zh: 语言和输入法|语言与地区|语言和地区|语言与输入法, en: language and keyboard, explanation: Switches the phone to English.}
    - {zh: 定位服务|位置服务, en: location services, explanation: Maps and taxis need it on.}
    - {zh: 隐私与安全性|隐私与安全, en: privacy and security, explanation: Sets what apps may access.}
    - {zh: 权限管理|应用权限, en: app permissions, explanation: Sets what each app may access.}
    - {zh: 恢复出厂设置|抹掉所有内容和设置, en: factory reset, explanation: Erases everything on the phone., warning: deletes}

- role: button
  importance: 1
  terms:
    - {zh: 声音与触感|声音和振动|声音与振动, en: sounds and vibration, explanation: Sets the ringtone and volume.}
    - {zh: 显示与亮度|显示和亮度, en: display and brightness, explanation: Sets the screen's brightness and text size.}
    - {zh: 专注模式|勿扰模式, en: do not disturb, explanation: Silences notifications.}
    - {zh: 屏幕使用时间, en: screen time, explanation: Shows and limits your phone use.}
    - {zh: 辅助功能|无障碍, en: accessibility, explanation: "Settings for sight, hearing and touch."}
    - {zh: 电池, en: battery, explanation: Shows the charge and power saving., is_also_printed: true}
    - {zh: 存储空间, en: storage, explanation: Shows the free space.}
    - {zh: 应用管理|应用设置, en: app settings, explanation: Manages the installed apps.}
    - {zh: 日期与时间|日期和时间, en: date and time, explanation: Sets the clock and the time zone.}
    - {zh: 关于手机|关于本机, en: about this phone, explanation: Shows the model and version.}

- role: message
  importance: 2
  terms:
    - {zh: 未连接, en: not connected, explanation: Tap to choose a network or a device.}
    - {zh: 已连接, en: connected, explanation: The connection is on.}
