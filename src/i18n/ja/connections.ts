import type { Catalogue } from "../catalogue";

export const connections: Catalogue["connections"] = {
  receivedFiles: "受信済み",
  receivedFilesLabel: "受信ファイル",
  active: "接続済み · {{sessionCount}}/{{max}}",
  recent: "最近",
  connected: "接続済み",
  notConnected: "未接続",
  encrypted: "暗号化済み",
  disconnect: "切断",
  disconnectDevice: "{{name}}を切断",
  unread_one: "未読メッセージ{{count, number}}件",
  unread_other: "未読メッセージ{{count, number}}件",
  empty: {
    title: "接続はまだありません",
    message: "同じWi-Fiのデバイスに接続すると、ファイル送信、チャット、通話ができます。",
  },
  disconnectPrompt: {
    title: "{{name}}を切断しますか？",
    message: "進行中の通話や転送は停止します。転送は再接続すると再開できます。",
  },
  session: {
    segments: {
      chat: "チャット",
      files: "ファイル",
      call: "通話",
    },
    segmentWithCount: "{{segment}} · {{unreadCount}}",
    openPets: "{{name}}のペットを表示",
    more: "その他のオプション",
    saveDevice: "ライブラリに保存",
    editDevice: "ニックネームやグループを編集",
    saved: "{{name}}をライブラリに保存しました。",
    showFingerprints: "フィンガープリントを照合",
    fingerprintsMessage:
      "両方のデバイスに同じ2つのフィンガープリントが表示されていることを確認してください。",
    ownFingerprint: "自分",
    block: "ブロック",
    blockTitle: "{{name}}をブロックしますか？",
    blockMessage:
      "このデバイスはあなたに接続できなくなり、理由も通知されません。ブロックは「設定」で解除できます。",
    blocked: "ブロック中",
    unknownTitle: "このデバイスは見つかりません",
    unknownMessage: "「周辺」から接続してください。",
  },
};
