import type { Catalogue } from "../catalogue";

export const background: Catalogue["background"] = {
  channel: {
    invitation: "초대",
    message: "메시지",
    fileOffer: "파일 수신",
    call: "수신 전화",
    missedCall: "부재중 전화",
    service: "백그라운드에서 실행 중",
  },
  notification: {
    invitation: "연결을 요청했습니다. 탭하여 응답하세요.",
    message: "새 메시지",
    fileOffer: "파일을 보내려고 합니다. 탭하여 응답하세요.",
  },
  service: {
    listening: "초대 수신 대기 중",
    listeningDetail: "이 네트워크의 저장된 기기에서 초대를 받을 수 있습니다.",
    noNetwork: "Wi-Fi 연결 대기 중",
    noNetworkDetail: "네트워크에 연결하면 초대를 받을 수 있습니다.",
    connecting: "연결 중…",
    connected_one: "기기 {{count, number}}대에 연결됨",
    connected_other: "기기 {{count, number}}대에 연결됨",
    inCall: "통화 중",
    transferring: "파일 전송 중",
    progress: "{{percent}}% · {{done}} / {{total}}",
    tapToOpen: "탭하여 Lanyard를 여세요.",
  },
  settings: {
    title: "알림",
    label: "백그라운드 초대",
    hint: "저장된 기기에서 연결을 요청하면 알림을 받습니다.",
    denied: "알림이 꺼져 있어 Lanyard가 열려 있을 때만 초대를 받을 수 있습니다.",
    serviceFooter: "켜 두면 Lanyard가 계속 실행되며 무음 알림이 표시됩니다.",
    suspensionFooter:
      "앱을 나가거나 화면을 잠그면 약 30초 후 iOS가 Lanyard를 일시 정지합니다. Lanyard는 푸시 서버를 사용하지 않으므로 그 후에는 초대를 받을 수 없습니다.",
    enabledNotice:
      "백그라운드 초대가 켜졌습니다. 다른 앱을 사용하는 중에도 저장된 기기의 초대를 받을 수 있습니다.",
    brieflyEnabledNotice: "백그라운드 초대가 켜졌습니다. Lanyard를 나간 후 약 30초 동안 받을 수 있습니다.",
  },
  reconnect: {
    title: "{{name}} 연결 끊김",
    titleWithCount_one: "기기 {{count, number}}대의 연결 끊김",
    titleWithCount_other: "기기 {{count, number}}대의 연결 끊김",
    message: "Lanyard가 백그라운드에 있는 동안 연결이 종료되었습니다.",
    messageWithTransfers: "파일은 중단된 부분부터 이어서 전송됩니다.",
    resume: "다시 연결하고 이어서 전송",
  },
};
