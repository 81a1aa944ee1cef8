import type { Catalogue } from "../catalogue";

export const sessions: Catalogue["sessions"] = {
  block: "屏蔽",
  blocked: "已屏蔽设备。你可以在“设置”中取消屏蔽。",
  connected: "已连接到 {{name}}",
  expiresIn: "{{time}} 后过期",
  fingerprint: "设备指纹",
  trust: {
    new: "新设备",
    firstTime: "首次连接",
    trusted: "已信任",
    changed: "指纹已更改",
  },
  noNetwork: { title: "未连接 Wi-Fi", message: "请连接 Wi-Fi 或开启热点，无需互联网。" },
  request: {
    position: "{{position}}/{{total}}",
    wantsToConnect: "请求与你连接",
    compare: "请确认对方屏幕上显示相同的设备指纹。",
    knownNameTitle: "名称相同，设备不同",
    knownNameMessage: "你连接过另一台同名设备，但这不是那一台。",
    declined: "你已拒绝 {{name}}。",
    trustAndSave: "信任并保存",
  },
  changed: {
    message:
      "此设备自称是 {{name}}，但它的指纹与你保存的不同，可能有人在冒充。只有新指纹与对方“设置”中的一致时才可连接。",
    savedFingerprint: "已保存的指纹",
    newFingerprint: "新指纹",
    connectAnyway: "仍然连接",
    notNow: "暂不",
  },
  waiting: {
    dialing: "正在连接…",
    dialingMessage: "正在此网络中查找 {{name}}。",
    redialing: "暂无应答",
    redialingMessage: "请在 {{name}} 上打开 Lanyard。停留在此页面时会持续尝试。",
    awaitingApproval: "等待对方同意…",
    awaitingApprovalMessage: "需要 {{name}} 接受请求。对方屏幕上会显示你的设备指纹。",
    ownFingerprint: "你的设备指纹",
    remoteFingerprint: "对方的设备指纹",
    showHelp: "仍然没有应答？",
  },
  failure: {
    tryAgain: "再试一次",
    showConnections: "查看连接",
    showBlockedDevices: "查看已屏蔽的设备",
    declined: { title: "已拒绝", message: "{{name}} 拒绝了你的请求。如果是误操作，请等 30 秒后再试。" },
    approvalTimeout: {
      title: "请求已过期",
      message: "{{name}} 未在 30 秒内回应。请让对方打开 Lanyard 后重试。",
    },
    busy: { title: "设备正忙", message: "{{name}} 已有 5 个连接。请让对方断开一个后重试。" },
    connectionLimit: { title: "最多 5 个连接", message: "请先断开一台设备，再连接 {{name}}。" },
    localUpdateRequired: {
      title: "需要更新",
      message: "{{name}} 的 Lanyard 版本较新。请更新本机的 Lanyard 后重新连接。",
    },
    remoteUpdateRequired: {
      title: "需要更新",
      message: "{{name}} 的 Lanyard 版本较旧。请让对方更新后重新连接。",
    },
    noNetwork: { title: "未连接 Wi-Fi", message: "请与 {{name}} 连接同一个 Wi-Fi 或共享热点，然后重试。" },
    nonLocalAddress: {
      title: "不在此网络中",
      message: "{{name}} 不在你的本地网络中。请连接同一个 Wi-Fi 后重试。",
    },
    ownAddress: { title: "这是本机", message: "请使用对方设备“附近”页顶部的地址。" },
    refused: {
      title: "对方未打开 Lanyard",
      message: "请在 {{name}} 上打开 Lanyard，并核对“附近”页顶部的地址。",
    },
    timeout: { title: "无应答", message: "{{name}} 没有响应。请检查地址，并确认对方已打开 Lanyard。" },
    wrongDevice: {
      title: "应答的是另一台设备",
      message: "它的指纹与你选择的设备不符，因此未连接。请在“附近”中重新选择，或扫描对方的二维码。",
    },
    blocked: { title: "你已屏蔽此设备", message: "请先取消屏蔽，再重新连接。" },
    handshakeFailed: {
      title: "无法建立安全连接",
      message: "{{name}} 关闭了连接或未能通过验证。请确认对方已打开 Lanyard。",
    },
    connectionLost: {
      title: "连接已断开",
      message: "{{name}} 在回应前已断开。请确认对方已打开 Lanyard 后重试。",
    },
    storageFailed: { title: "无法保存此设备", message: "手机的存储空间可能不足。请清理后重试。" },
  },
  versionMismatch: {
    localUpdateRequired: "需要更新。请更新本机的 Lanyard，{{address}} 才能连接。",
    remoteUpdateRequired: "需要更新。{{address}} 上的设备必须更新 Lanyard 才能连接。",
  },
  help: {
    sameNetwork: {
      title: "使用同一个 Wi-Fi",
      message: "两台设备需在同一网络中，并打开 Lanyard。无需互联网。",
    },
    vpn: { title: "暂停 VPN", message: "有些 VPN 会隐藏本地网络。请暂停 VPN，或允许本地流量。" },
    isolation: { title: "避免使用访客网络", message: "酒店、咖啡馆和访客网络常会将设备相互隔离。" },
    hotspot: {
      title: "或者使用热点",
      message: "在一台手机上开启热点，再用另一台加入。Lanyard 不消耗移动数据。",
    },
  },
};
