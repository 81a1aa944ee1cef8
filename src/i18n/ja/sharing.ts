import type { Catalogue } from "../catalogue";

export const sharing: Catalogue["sharing"] = {
  title: "Lanyardで送信",
  loading: "ファイルを準備しています…",
  textFileName: "共有テキスト",
  unreadable_one: "{{count, number}}個のファイルは読み込めないため除外しました",
  unreadable_other: "{{count, number}}個のファイルは読み込めないため除外しました",
  failedTitle: "共有された内容を読み込めません",
  failedMessage: "元のアプリからもう一度共有するか、接続先の「ファイル」から選択してください。",
  emptyTitle: "送信するものがありません",
  emptyMessage: "ほかのアプリの共有ボタンからLanyardを選んでください。",
  sections: {
    connected: "接続済み",
    nearby: "周辺",
    saved: "保存済み",
  },
  hints: {
    connected: "すぐに送れます",
    nearby: "相手が承認すると送信されます",
    saved: "現在は近くにありません",
    waiting: "接続しだい送信されます",
  },
  sendTo: "{{name}}に送信、{{trust}}",
};
