import type { Catalogue } from "../catalogue";

export const onboarding: Catalogue["onboarding"] = {
  continue: "続ける",
  name: {
    title: "Lanyardへようこそ",
    message: "同じWi-Fiのスマホ同士で、ファイル送信、チャット、通話。インターネットもアカウントも不要です。",
  },
  permissions: {
    title: "3つの許可をお願いします",
    message: "1つずつ確認が表示されます。許可しなくても、あとから「設定」で変更できます。",
    skip: "あとで",
  },
};
