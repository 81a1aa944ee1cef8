import type { Catalogue } from "../catalogue";

export const onboarding: Catalogue["onboarding"] = {
  continue: "继续",
  name: {
    title: "欢迎使用 Lanyard",
    message: "在同一 Wi-Fi 下的手机之间传文件、聊天和通话。无需互联网，无需账号。",
  },
  permissions: {
    title: "需要三项权限",
    message: "手机会逐项询问。你可以拒绝，之后再到“设置”中更改。",
    skip: "暂不",
  },
};
