import type { Catalogue } from "../catalogue";

export const sharing: Catalogue["sharing"] = {
  title: "用 Lanyard 傳送",
  loading: "正在準備檔案…",
  textFileName: "分享的文字",
  unreadable_one: "{{count, number}} 個檔案無法讀取，已略過",
  unreadable_other: "{{count, number}} 個檔案無法讀取，已略過",
  failedTitle: "無法讀取分享的內容",
  failedMessage: "請從原本的 App 重新分享，或在連線的「檔案」中選擇。",
  emptyTitle: "沒有可傳送的內容",
  emptyMessage: "在其他 App 中點一下「分享」，然後選擇 Lanyard。",
  sections: {
    connected: "已連線",
    nearby: "附近",
    saved: "已儲存",
  },
  hints: {
    connected: "可以接收",
    nearby: "對方接受後就會傳送",
    saved: "目前不在附近",
    waiting: "連線後立即傳送",
  },
  sendTo: "傳送給 {{name}}，{{trust}}",
};
