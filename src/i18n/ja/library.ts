import type { Catalogue } from "../catalogue";

export const library: Catalogue["library"] = {
  edit: "編集",
  newGroup: "新規グループ",
  ungrouped: "未分類",
  empty: {
    title: "ライブラリは空です",
    message: "よく接続するデバイスを保存しましょう。",
  },
  device: {
    label: "{{name}}、{{state}}",
    connected: "接続済み",
    nearby: "近くにあります",
    lastConnected: "最終接続：{{day}}",
    edit: "{{name}}を編集",
    editTitle: "デバイスを編集",
    saveTitle: "デバイスを保存",
    nickname: "ニックネーム",
    nicknameHelp: "自分にだけ表示されます。空欄にするとデバイスの名前を使います。",
    nicknameTooLong: "{{maxLength}}文字以内で入力してください。",
    group: "グループ",
    delete: "ライブラリから削除",
    deleteTitle: "{{name}}を削除しますか？",
    deleteMessage:
      "ライブラリから削除され、バックグラウンド招待が届かなくなります。チャットとファイルは残ります。",
  },
  group: {
    options: "{{name}}のオプション",
    empty: "デバイスはまだありません。デバイスを編集するとここに移動できます。",
    name: "グループ名",
    placeholder: "自宅",
    create: "グループを作成",
    rename: "名前を変更",
    renameTitle: "グループ名を変更",
    moveUp: "上へ移動",
    moveDown: "下へ移動",
    delete: "グループを削除",
    deleteTitle: "「{{name}}」を削除しますか？",
    deleteMessage: "中のデバイスはライブラリの「未分類」に残ります。",
    errors: {
      empty: "名前を入力してください。",
      tooLong: "{{maxLength}}文字以内で入力してください。",
      duplicate: "同じ名前のグループがすでにあります。",
    },
  },
  offer: {
    title: "このデバイスを保存しますか？",
    message: "ワンタップで再接続できます。",
    saved: "{{name}}をライブラリに保存しました",
  },
};
