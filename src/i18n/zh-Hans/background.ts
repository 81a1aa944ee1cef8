import type { Catalogue } from "../catalogue";

export const background: Catalogue["background"] = {
  channel: {
    invitation: "邀请",
    message: "消息",
    fileOffer: "文件接收",
    call: "来电",
    missedCall: "未接来电",
    service: "后台运行",
  },
  notification: {
    invitation: "请求与你连接，点按即可回应。",
    message: "新消息",
    fileOffer: "想给你发送文件，点按即可回应。",
  },
  service: {
    listening: "可接收邀请",
    listeningDetail: "已保存的设备可以通过此网络联系你。",
    noNetwork: "正在等待 Wi-Fi",
    noNetworkDetail: "加入网络后即可收到邀请。",
    connecting: "正在连接…",
    connected_one: "已连接 {{count, number}} 台设备",
    connected_other: "已连接 {{count, number}} 台设备",
    inCall: "通话中",
    transferring: "正在传输文件",
    progress: "{{percent}}% · {{done}} / {{total}}",
    tapToOpen: "点按以打开 Lanyard。",
  },
  settings: {
    title: "通知",
    label: "后台邀请",
    hint: "已保存的设备请求连接时通知你。",
    denied: "通知已关闭，只有打开 Lanyard 时才能收到邀请。",
    serviceFooter: "开启后，Lanyard 会保持运行并显示一条静默通知。",
    suspensionFooter:
      "离开应用或锁屏约 30 秒后，iOS 会暂停 Lanyard。由于 Lanyard 不使用推送服务器，此后将无法收到邀请。",
    enabledNotice: "后台邀请已开启。使用其他应用时，已保存的设备也能联系你。",
    brieflyEnabledNotice: "后台邀请已开启。离开 Lanyard 后约 30 秒内仍可收到。",
  },
  reconnect: {
    title: "已与 {{name}} 断开连接",
    titleWithCount_one: "已与 {{count, number}} 台设备断开连接",
    titleWithCount_other: "已与 {{count, number}} 台设备断开连接",
    message: "Lanyard 在后台时连接已断开。",
    messageWithTransfers: "文件会从中断处继续传输。",
    resume: "重新连接并继续",
  },
};
