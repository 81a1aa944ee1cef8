import type { Catalogue } from "../catalogue";

export const onboarding: Catalogue["onboarding"] = {
  continue: "계속",
  name: {
    title: "Lanyard에 오신 것을 환영합니다",
    message: "같은 Wi-Fi의 휴대폰끼리 파일을 보내고 채팅하고 통화하세요. 인터넷도 계정도 필요 없습니다.",
  },
  permissions: {
    title: "세 가지 권한이 필요합니다",
    message: "하나씩 허용 여부를 묻습니다. 거부해도 나중에 설정에서 바꿀 수 있습니다.",
    skip: "나중에",
  },
};
