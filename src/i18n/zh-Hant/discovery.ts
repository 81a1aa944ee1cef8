import type { Catalogue } from "../catalogue";

export const discovery: Catalogue["discovery"] = {
  connect: "連線",
  connectByIp: "透過 IP 連線",
  showMyCode: "顯示我的 QR 碼",
  deviceCount_one: "{{count, number}} 部裝置",
  deviceCount_other: "{{count, number}} 部裝置",
  ownDevice: {
    visible: "可被找到",
    hidden: "已隱藏",
    offline: "離線",
  },
  row: {
    label: "{{name}}，{{trust}}，{{state}}",
    connected: "已連線",
    connecting: "連線中…",
    available: "點一下即可連線",
    saved: "已儲存",
    renamed: "現已改名為 {{name}}",
  },
  sort: {
    title: "排序方式",
    label: "排序方式：{{order}}",
    name: "名稱",
    mostRecent: "最近",
    savedFirst: "已儲存優先",
  },
  searching: { title: "正在尋找裝置…", message: "請在另一支手機上開啟 Lanyard。" },
  empty: {
    title: "附近還沒有人",
    message: "找不到裝置。請確認兩支手機連上同一個 Wi-Fi。",
    searchAgain: "重新尋找",
  },
  noNetwork: { title: "正在等待網路", message: "連上 Wi-Fi 後，附近的裝置就會顯示在這裡。" },
  permission: {
    title: "區域網路權限已關閉",
    message: "Lanyard 需要這項權限，才能尋找並連上同一個 Wi-Fi 的裝置。",
    allow: "允許取用",
  },
  off: {
    title: "裝置探索已關閉",
    message: "你和其他人在這裡看不到彼此。QR 碼和「透過 IP 連線」仍可使用。",
    turnOn: "開啟裝置探索",
  },
  help: { title: "找不到裝置嗎？", direct: "也可以略過搜尋，直接連線。" },
  manual: {
    address: "IP 位址",
    addressHelp: "在對方裝置的「附近」分頁最上方。",
    port: "連接埠",
    errors: {
      empty: "請輸入對方裝置的位址。",
      ipv6: "請使用 IPv4 位址，例如 192.168.1.20。不支援 IPv6。",
      invalidCharacters: "只能輸入數字和點，例如 192.168.1.20。",
      octetCount: "位址由四組數字組成，例如 192.168.1.20。",
      octetRange: "每組數字都不能大於 255。",
      invalidPort: "連接埠必須是 1 到 65535 之間的數字。",
      nonLocalAddress: "這個位址不在你的區域網路內。Lanyard 絕不透過網際網路連線。",
      ownAddress: "這是本機的位址。請輸入對方裝置的位址。",
    },
  },
  code: {
    title: "我的 QR 碼",
    imageLabel: "用來連線到這支手機的 QR 碼",
    message: "請用另一支手機的相機掃描。兩支手機必須連上同一個 Wi-Fi。",
    unavailableTitle: "連上 Wi-Fi 才能顯示 QR 碼",
  },
  link: {
    header: "用 QR 碼連線",
    title: "要與這部裝置連線嗎？",
    knownTitle: "要與 {{name}} 連線嗎？",
    message: "只有位於 {{address}} 的裝置通過這組指紋的驗證，Lanyard 才會連線。",
    malformedTitle: "這個 QR 碼無效",
    malformedMessage:
      "QR 碼不完整或已損毀，因此沒有連線。請在另一支手機上點一下「顯示我的 QR 碼」，再重新掃描。",
    ownTitle: "這是你自己的 QR 碼",
    ownMessage: "請用另一支手機的相機掃描來連線。",
  },
};
