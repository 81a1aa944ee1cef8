import type { Catalogue } from "../catalogue";

export const sharing: Catalogue["sharing"] = {
  title: "用 Lanyard 发送",
  loading: "正在准备文件…",
  textFileName: "分享的文本",
  unreadable_one: "{{count, number}} 个文件无法读取，已略过",
  unreadable_other: "{{count, number}} 个文件无法读取，已略过",
  failedTitle: "无法读取分享的内容",
  failedMessage: "请从原应用重新分享，或在连接的“文件”中选择。",
  emptyTitle: "没有可发送的内容",
  emptyMessage: "在其他应用中点按“分享”，然后选择 Lanyard。",
  sections: {
    connected: "已连接",
    nearby: "附近",
    saved: "已保存",
  },
  hints: {
    connected: "可以接收",
    nearby: "对方接受后即发送",
    saved: "目前不在附近",
    waiting: "连接后立即发送",
  },
  sendTo: "发送给 {{name}}，{{trust}}",
};
