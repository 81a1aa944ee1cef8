import type { Catalogue } from "../catalogue";

export const background: Catalogue["background"] = {
  channel: {
    invitation: "邀請",
    message: "訊息",
    fileOffer: "檔案接收",
    call: "來電",
    missedCall: "未接來電",
    service: "在背景執行",
  },
  notification: {
    invitation: "想與你連線，點一下即可回應。",
    message: "新訊息",
    fileOffer: "想傳送檔案給你，點一下即可回應。",
  },
  service: {
    listening: "可接收邀請",
    listeningDetail: "已儲存的裝置可以透過這個網路聯絡你。",
    noNetwork: "正在等待 Wi-Fi",
    noNetworkDetail: "連上網路後就能收到邀請。",
    connecting: "連線中…",
    connected_one: "已與 {{count, number}} 部裝置連線",
    connected_other: "已與 {{count, number}} 部裝置連線",
    inCall: "通話中",
    transferring: "正在傳輸檔案",
    progress: "{{percent}}% · {{done}} / {{total}}",
    tapToOpen: "點一下即可開啟 Lanyard。",
  },
  settings: {
    title: "通知",
    label: "背景邀請",
    hint: "已儲存的裝置要求連線時通知你。",
    denied: "通知已關閉，只有開著 Lanyard 時才能收到邀請。",
    serviceFooter: "開啟後，Lanyard 會持續執行並顯示一則靜音通知。",
    suspensionFooter:
      "離開 App 或鎖定螢幕約 30 秒後，iOS 會暫停 Lanyard。由於 Lanyard 不使用推播伺服器，之後就無法收到邀請。",
    enabledNotice: "背景邀請已開啟。使用其他 App 時，已儲存的裝置也能聯絡你。",
    brieflyEnabledNotice: "背景邀請已開啟。離開 Lanyard 後約 30 秒內仍可收到。",
  },
  reconnect: {
    title: "已與 {{name}} 中斷連線",
    titleWithCount_one: "已與 {{count, number}} 部裝置中斷連線",
    titleWithCount_other: "已與 {{count, number}} 部裝置中斷連線",
    message: "Lanyard 在背景時連線已中斷。",
    messageWithTransfers: "檔案會從中斷處繼續傳輸。",
    resume: "重新連線並繼續",
  },
};
