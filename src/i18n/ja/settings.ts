import type { Catalogue } from "../catalogue";

export const settings: Catalogue["settings"] = {
  editName: "名前を編集",
  thisPhone: "このデバイス",
  fingerprint: "フィンガープリント",
  address: { label: "アドレス", none: "Wi-Fi未接続" },
  myCode: "マイコードを表示",
  myPet: "マイペット",
  discovery: {
    label: "デバイス検出",
    on: "近くのデバイスとお互いに表示されます。",
    off: "非公開です。IPでの接続は受けられます。",
  },
  appearance: {
    title: "外観",
    system: "システムに合わせる",
    light: "ライト",
    dark: "ダーク",
  },
  privacy: "プライバシーとストレージ",
  receivedFiles: "受信ファイル",
  blocked: {
    title: "ブロック中のデバイス",
    unblock: "解除",
    unblockDevice: "{{name}}のブロックを解除",
    unblocked: "{{name}}から再び接続リクエストを受け取れます。",
    emptyTitle: "ブロック中のデバイスはありません",
    emptyMessage: "ブロックしたデバイスは接続をリクエストできず、理由も通知されません。",
  },
  clearHistory: {
    label: "すべてのチャット履歴を消去",
    title: "すべてのチャット履歴を消去しますか？",
    message:
      "チャット内のメッセージ、写真、動画、ボイスメッセージがすべてこのデバイスから削除されます。相手側には残ります。この操作は取り消せません。",
    confirm: "履歴を消去",
    done: "チャット履歴を消去しました。",
  },
  permissions: {
    title: "アクセス許可",
    granted: "許可済み",
    denied: "オフ",
    undetermined: "未確認",
  },
  version: "Lanyard {{version}}",
  tagline: "データがデバイスとWi-Fiの外に出ることはありません。",
  startup: {
    keyStoreUnreadable: {
      title: "暗号鍵を開けません",
      message:
        "デバイスのセキュアストレージが応答しません。ロックを解除するか再起動して、もう一度お試しください。データは削除されていません。",
    },
    databaseUnreadable: {
      title: "データを開けません",
      message: "空き容量を確認して、もう一度お試しください。データは削除されていません。",
    },
    keysMissing: {
      title: "暗号鍵が見つかりません",
      message:
        "Lanyardのデータはありますが、それを開く暗号鍵がありません。デバイスの復元後に起こることがあります。データは削除されていません。",
    },
    databaseTooNew: {
      title: "アップデートが必要です",
      message:
        "新しいバージョンのLanyardで保存されたデータです。開くにはアプリをアップデートしてください。データは変更されていません。",
    },
    stillFailing: "まだ開けません。",
    erase: {
      label: "最初からやり直す",
      title: "Lanyardのデータを消去しますか？",
      message:
        "チャット、受信ファイル、保存済みデバイス、フィンガープリントがこのデバイスから削除されます。この操作は取り消せません。",
      confirm: "消去してやり直す",
    },
  },
};
