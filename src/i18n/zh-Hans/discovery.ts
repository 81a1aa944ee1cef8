import type { Catalogue } from "../catalogue";

export const discovery: Catalogue["discovery"] = {
  connect: "连接",
  connectByIp: "通过 IP 连接",
  showMyCode: "显示我的二维码",
  deviceCount_one: "{{count, number}} 台设备",
  deviceCount_other: "{{count, number}} 台设备",
  ownDevice: {
    visible: "可被发现",
    hidden: "已隐藏",
    offline: "离线",
  },
  row: {
    label: "{{name}}，{{trust}}，{{state}}",
    connected: "已连接",
    connecting: "正在连接…",
    available: "点按以连接",
    saved: "已保存",
    renamed: "现已改名为 {{name}}",
  },
  sort: {
    title: "排序方式",
    label: "排序方式：{{order}}",
    name: "名称",
    mostRecent: "最近",
    savedFirst: "已保存优先",
  },
  searching: { title: "正在查找设备…", message: "请在另一台手机上打开 Lanyard。" },
  empty: {
    title: "附近还没有人",
    message: "未找到设备。请确认两台手机连接了同一个 Wi-Fi。",
    searchAgain: "重新查找",
  },
  noNetwork: { title: "正在等待网络", message: "连上 Wi-Fi 后，附近的设备就会显示在这里。" },
  permission: {
    title: "本地网络权限未开启",
    message: "Lanyard 需要此权限来查找并连接同一 Wi-Fi 下的设备。",
    allow: "允许访问",
  },
  off: {
    title: "设备发现已关闭",
    message: "你和其他人在这里互不可见。二维码和“通过 IP 连接”仍可使用。",
    turnOn: "开启设备发现",
  },
  help: { title: "找不到设备？", direct: "也可以跳过查找，直接连接。" },
  manual: {
    address: "IP 地址",
    addressHelp: "在对方设备的“附近”页顶部。",
    port: "端口",
    errors: {
      empty: "请输入对方设备的地址。",
      ipv6: "请使用 IPv4 地址，例如 192.168.1.20。不支持 IPv6。",
      invalidCharacters: "只能输入数字和点，例如 192.168.1.20。",
      octetCount: "地址由四组数字组成，例如 192.168.1.20。",
      octetRange: "每组数字都不能大于 255。",
      invalidPort: "端口必须是 1 到 65535 之间的数字。",
      nonLocalAddress: "该地址不在你的本地网络中。Lanyard 从不通过互联网连接。",
      ownAddress: "这是本机的地址。请输入对方设备的地址。",
    },
  },
  code: {
    title: "我的二维码",
    imageLabel: "用于连接本机的二维码",
    message: "请用另一台手机的相机扫描。两台手机需连接同一个 Wi-Fi。",
    unavailableTitle: "连接 Wi-Fi 后才有二维码",
  },
  link: {
    header: "扫码连接",
    title: "连接此设备？",
    knownTitle: "连接 {{name}}？",
    message: "只有 {{address}} 上的设备通过此指纹验证，Lanyard 才会连接。",
    malformedTitle: "此二维码无效",
    malformedMessage:
      "二维码不完整或已损坏，因此未连接。请在另一台手机上点按“显示我的二维码”，然后重新扫描。",
    ownTitle: "这是你自己的二维码",
    ownMessage: "请用另一台手机的相机扫描以连接。",
  },
};
