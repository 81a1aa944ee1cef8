import type { Catalogue } from "../catalogue";

export const onboarding: Catalogue["onboarding"] = {
  continue: "繼續",
  name: {
    title: "歡迎使用 Lanyard",
    message: "在同一個 Wi-Fi 的手機之間傳檔案、聊天和通話。不需要網際網路，也不需要帳號。",
  },
  permissions: {
    title: "需要三項權限",
    message: "手機會逐項詢問。你可以拒絕，之後再到「設定」中更改。",
    skip: "稍後再說",
  },
};
