import type { Catalogue } from "../catalogue";

export const discovery: Catalogue["discovery"] = {
  connect: "接続",
  connectByIp: "IPで接続",
  showMyCode: "マイコードを表示",
  deviceCount_one: "{{count, number}}台のデバイス",
  deviceCount_other: "{{count, number}}台のデバイス",
  ownDevice: {
    visible: "公開中",
    hidden: "非公開",
    offline: "オフライン",
  },
  row: {
    label: "{{name}}、{{trust}}、{{state}}",
    connected: "接続済み",
    connecting: "接続中…",
    available: "タップして接続",
    saved: "保存済み",
    renamed: "現在の名前：{{name}}",
  },
  sort: {
    title: "並べ替え",
    label: "並べ替え：{{order}}",
    name: "名前順",
    mostRecent: "新しい順",
    savedFirst: "保存済みを優先",
  },
  searching: { title: "デバイスを探しています…", message: "相手のデバイスでLanyardを開いてください。" },
  empty: {
    title: "まだ誰もいません",
    message: "デバイスが見つかりません。両方が同じWi-Fiに接続されているか確認してください。",
    searchAgain: "もう一度探す",
  },
  noNetwork: {
    title: "ネットワークの接続待ち",
    message: "Wi-Fiに接続すると、近くのデバイスがここに表示されます。",
  },
  permission: {
    title: "ローカルネットワークがオフです",
    message: "同じWi-Fiのデバイスを探して接続するために必要です。",
    allow: "アクセスを許可",
  },
  off: {
    title: "デバイス検出がオフです",
    message: "お互いの一覧に表示されません。マイコードと「IPで接続」は引き続き使えます。",
    turnOn: "デバイス検出をオンにする",
  },
  help: { title: "デバイスが見つからない場合", direct: "探さずに直接接続することもできます。" },
  manual: {
    address: "IPアドレス",
    addressHelp: "相手のデバイスの「周辺」タブ上部に表示されています。",
    port: "ポート",
    errors: {
      empty: "相手のデバイスのアドレスを入力してください。",
      ipv6: "192.168.1.20のようなIPv4アドレスを入力してください。IPv6には対応していません。",
      invalidCharacters: "192.168.1.20のように、数字とピリオドだけで入力してください。",
      octetCount: "アドレスは192.168.1.20のような4つの数字です。",
      octetRange: "4つの数字はそれぞれ255以下にしてください。",
      invalidPort: "ポートは1〜65535の数字で入力してください。",
      nonLocalAddress:
        "ローカルネットワーク外のアドレスです。Lanyardがインターネット経由で接続することはありません。",
      ownAddress: "このデバイスのアドレスです。相手のアドレスを入力してください。",
    },
  },
  code: {
    title: "マイコード",
    imageLabel: "このデバイスに接続するQRコード",
    message: "相手のカメラアプリで読み取ってください。両方が同じWi-Fiに接続している必要があります。",
    unavailableTitle: "コードの表示にはWi-Fiが必要です",
  },
  link: {
    header: "コードで接続",
    title: "このデバイスに接続しますか？",
    knownTitle: "{{name}}に接続しますか？",
    message: "{{address}}のデバイスがこのフィンガープリントを証明できた場合にのみ接続します。",
    malformedTitle: "このコードは使えません",
    malformedMessage:
      "コードが不完全か破損しているため、接続しませんでした。相手のデバイスで「マイコードを表示」をタップし、もう一度読み取ってください。",
    ownTitle: "これは自分のコードです",
    ownMessage: "相手のカメラアプリで読み取ると接続できます。",
  },
};
