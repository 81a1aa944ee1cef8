import type { Catalogue } from "../catalogue";

export const background: Catalogue["background"] = {
  channel: {
    invitation: "招待",
    message: "メッセージ",
    fileOffer: "ファイルの受信",
    call: "着信",
    missedCall: "不在着信",
    service: "バックグラウンドで実行中",
  },
  notification: {
    invitation: "接続をリクエストしています。タップして応答。",
    message: "新着メッセージ",
    fileOffer: "ファイルを送ろうとしています。タップして応答。",
  },
  service: {
    listening: "招待を受け取れます",
    listeningDetail: "このネットワーク上の保存済みデバイスから招待が届きます。",
    noNetwork: "Wi-Fiの接続待ち",
    noNetworkDetail: "ネットワークに接続すると招待が届きます。",
    connecting: "接続中…",
    connected_one: "{{count, number}}台のデバイスに接続済み",
    connected_other: "{{count, number}}台のデバイスに接続済み",
    inCall: "通話中",
    transferring: "ファイルを転送中",
    progress: "{{percent}}% · {{done}} / {{total}}",
    tapToOpen: "タップしてLanyardを開きます。",
  },
  settings: {
    title: "通知",
    label: "バックグラウンド招待",
    hint: "保存済みデバイスからの接続リクエストを通知します。",
    denied: "通知がオフのため、招待はLanyardを開いている間だけ届きます。",
    serviceFooter: "オンの間はLanyardが動作し続け、サイレント通知が表示されます。",
    suspensionFooter:
      "アプリを離れるか画面をロックすると、約30秒後にiOSがLanyardを一時停止します。Lanyardはプッシュサーバーを使わないため、その後は招待が届きません。",
    enabledNotice:
      "バックグラウンド招待をオンにしました。ほかのアプリの使用中も、保存済みデバイスから招待が届きます。",
    brieflyEnabledNotice: "バックグラウンド招待をオンにしました。Lanyardを離れてから約30秒間届きます。",
  },
  reconnect: {
    title: "{{name}}との接続が切れました",
    titleWithCount_one: "{{count, number}}台との接続が切れました",
    titleWithCount_other: "{{count, number}}台との接続が切れました",
    message: "Lanyardがバックグラウンドにある間に接続が終了しました。",
    messageWithTransfers: "ファイルは中断したところから再開されます。",
    resume: "再接続して再開",
  },
};
