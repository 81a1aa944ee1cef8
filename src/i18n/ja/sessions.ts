import type { Catalogue } from "../catalogue";

export const sessions: Catalogue["sessions"] = {
  block: "ブロック",
  blocked: "デバイスをブロックしました。「設定」で解除できます。",
  connected: "{{name}}に接続しました",
  expiresIn: "期限まであと{{time}}",
  fingerprint: "フィンガープリント",
  trust: {
    new: "新規",
    firstTime: "初めての接続",
    trusted: "信頼済み",
    changed: "フィンガープリント変更",
  },
  noNetwork: {
    title: "Wi-Fi未接続",
    message: "Wi-Fiに接続するか、テザリングをオンにしてください。インターネットは不要です。",
  },
  request: {
    position: "{{position}}/{{total}}",
    wantsToConnect: "接続をリクエストしています",
    compare: "相手の画面に同じフィンガープリントが表示されているか確認してください。",
    knownNameTitle: "同じ名前の別のデバイスです",
    knownNameMessage: "以前に接続した同じ名前のデバイスとは別のものです。",
    declined: "{{name}}を拒否しました。",
    trustAndSave: "信頼して保存",
  },
  changed: {
    message:
      "このデバイスは{{name}}と名乗っていますが、フィンガープリントが保存済みのものと異なります。なりすましの可能性があります。新しいフィンガープリントが相手の「設定」の表示と一致する場合にのみ接続してください。",
    savedFingerprint: "保存済みのフィンガープリント",
    newFingerprint: "新しいフィンガープリント",
    connectAnyway: "このまま接続",
    notNow: "あとで",
  },
  waiting: {
    dialing: "接続中…",
    dialingMessage: "このネットワークで{{name}}を探しています。",
    redialing: "まだ応答がありません",
    redialingMessage: "{{name}}でLanyardを開いてください。この画面を開いている間は接続を試み続けます。",
    awaitingApproval: "承認を待っています…",
    awaitingApprovalMessage:
      "{{name}}の承認が必要です。相手の画面にはあなたのフィンガープリントが表示されています。",
    ownFingerprint: "あなたのフィンガープリント",
    remoteFingerprint: "相手のフィンガープリント",
    showHelp: "応答がない場合",
  },
  failure: {
    tryAgain: "もう一度試す",
    showConnections: "接続を表示",
    showBlockedDevices: "ブロック中のデバイスを表示",
    declined: {
      title: "拒否されました",
      message:
        "{{name}}がリクエストを拒否しました。間違いの場合は、30秒待ってからもう一度リクエストしてください。",
    },
    approvalTimeout: {
      title: "リクエストの期限切れ",
      message:
        "{{name}}から30秒以内に応答がありませんでした。Lanyardを開いてもらってから、もう一度お試しください。",
    },
    busy: {
      title: "相手の接続数が上限です",
      message: "{{name}}はすでに5台と接続しています。1台切断してもらってから、もう一度お試しください。",
    },
    connectionLimit: {
      title: "接続は最大5台です",
      message: "{{name}}に接続するには、いずれかのデバイスを切断してください。",
    },
    localUpdateRequired: {
      title: "アップデートが必要です",
      message:
        "{{name}}のLanyardのほうが新しいバージョンです。このデバイスのLanyardをアップデートしてから接続してください。",
    },
    remoteUpdateRequired: {
      title: "アップデートが必要です",
      message: "{{name}}のLanyardは古いバージョンです。アップデートしてもらってから接続してください。",
    },
    noNetwork: {
      title: "Wi-Fi未接続",
      message: "{{name}}と同じWi-Fiに接続するか、テザリングを使ってから、もう一度お試しください。",
    },
    nonLocalAddress: {
      title: "このネットワークにありません",
      message:
        "{{name}}はローカルネットワークの外にあります。同じWi-Fiに接続してから、もう一度お試しください。",
    },
    ownAddress: {
      title: "このデバイスのアドレスです",
      message: "相手のデバイスの「周辺」タブ上部にあるアドレスを使ってください。",
    },
    refused: {
      title: "相手がLanyardを開いていません",
      message: "{{name}}でLanyardを開き、「周辺」タブ上部のアドレスを確認してください。",
    },
    timeout: {
      title: "応答なし",
      message: "{{name}}から応答がありません。アドレスが正しいか、Lanyardが開いているか確認してください。",
    },
    wrongDevice: {
      title: "別のデバイスが応答しました",
      message:
        "選んだデバイスとフィンガープリントが異なるため、接続しませんでした。「周辺」で選び直すか、相手のコードを読み取ってください。",
    },
    blocked: {
      title: "ブロック中のデバイスです",
      message: "ブロックを解除してから、もう一度接続してください。",
    },
    handshakeFailed: {
      title: "安全に接続できませんでした",
      message:
        "{{name}}が接続を閉じたか、相手を検証できませんでした。Lanyardが開いているか確認してください。",
    },
    connectionLost: {
      title: "接続が切れました",
      message:
        "応答の前に{{name}}との接続が切れました。Lanyardが開いているか確認して、もう一度お試しください。",
    },
    storageFailed: {
      title: "デバイスを保存できませんでした",
      message: "空き容量が足りない可能性があります。容量を空けてから、もう一度お試しください。",
    },
  },
  versionMismatch: {
    localUpdateRequired:
      "アップデートが必要です。{{address}}から接続できるよう、このデバイスのLanyardをアップデートしてください。",
    remoteUpdateRequired:
      "アップデートが必要です。{{address}}のデバイスは、Lanyardをアップデートすると接続できます。",
  },
  help: {
    sameNetwork: {
      title: "同じWi-Fiを使う",
      message:
        "両方のデバイスを同じネットワークに接続し、Lanyardを開いてください。インターネットは不要です。",
    },
    vpn: {
      title: "VPNを一時停止する",
      message:
        "VPNによってはローカルネットワークが見えなくなります。一時停止するか、ローカル通信を許可してください。",
    },
    isolation: {
      title: "ゲスト用ネットワークを避ける",
      message: "ホテルやカフェ、ゲスト用のWi-Fiでは、デバイス同士の通信が遮断されていることがよくあります。",
    },
    hotspot: {
      title: "テザリングを使う",
      message: "片方でテザリングをオンにして、もう片方から接続します。Lanyardはモバイルデータを使いません。",
    },
  },
};
