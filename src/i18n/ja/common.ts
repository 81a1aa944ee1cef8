import type { Catalogue } from "../catalogue";

export const common: Catalogue["common"] = {
  accept: "承認",
  actionFailed: "完了できませんでした。もう一度お試しください。",
  back: "戻る",
  cancel: "キャンセル",
  close: "閉じる",
  decline: "拒否",
  delete: "削除",
  dismiss: "非表示",
  done: "完了",
  open: "開く",
  openSystemSettings: "システム設定を開く",
  reconnect: "再接続",
  retry: "再試行",
  findDevices: "近くのデバイスを探す",
  save: "保存",
  share: "共有",
  today: "今日",
  yesterday: "昨日",
  displayName: {
    label: "あなたの名前",
    help: "近くのデバイスに表示されます。",
    empty: "名前を入力してください。",
    tooLong: "{{max}}文字以内で入力してください。",
  },
  permissions: {
    localNetwork: { title: "ローカルネットワーク", reason: "同じWi-Fiのデバイスを探して接続します。" },
    notifications: { title: "通知", reason: "接続リクエストや届いたものをお知らせします。" },
    microphone: { title: "マイク", reason: "通話とボイスメッセージのときだけ使用します。" },
    camera: { title: "カメラ", reason: "チャットで写真や動画を撮影します。" },
  },
  tabs: {
    nearby: "周辺",
    connections: "接続",
    library: "ライブラリ",
    settings: "設定",
    withUnread_one: "{{tab}}、未読メッセージ{{count, number}}件",
    withUnread_other: "{{tab}}、未読メッセージ{{count, number}}件",
  },
  units: {
    byte: "{{value}}\u00a0B",
    kilobyte: "{{value}}\u00a0KB",
    megabyte: "{{value}}\u00a0MB",
    gigabyte: "{{value}}\u00a0GB",
    terabyte: "{{value}}\u00a0TB",
  },
  permissionPrompt: {
    microphone: {
      title: "マイクがオフです",
      message: "通話やボイスメッセージを使うには、システム設定でLanyardにマイクを許可してください。",
    },
    camera: {
      title: "カメラがオフです",
      message: "写真や動画を撮影するには、システム設定でLanyardにカメラを許可してください。",
    },
    photos: {
      title: "「写真」に追加できません",
      message: "システム設定で、Lanyardに写真ライブラリへの追加を許可してください。",
    },
  },
};
