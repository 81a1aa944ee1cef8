import type { Catalogue } from "../catalogue";

export const connections: Catalogue["connections"] = {
  receivedFiles: "받은 파일",
  receivedFilesLabel: "받은 파일",
  active: "연결됨 · {{sessionCount}}/{{max}}",
  recent: "최근",
  connected: "연결됨",
  notConnected: "연결 안 됨",
  encrypted: "암호화됨",
  disconnect: "연결 해제",
  disconnectDevice: "{{name}} 연결 해제",
  unread_one: "읽지 않은 메시지 {{count, number}}개",
  unread_other: "읽지 않은 메시지 {{count, number}}개",
  empty: {
    title: "아직 연결이 없습니다",
    message: "같은 Wi-Fi의 기기에 연결해 파일을 보내고 채팅과 통화를 해 보세요.",
  },
  disconnectPrompt: {
    title: "{{name}} 연결을 해제할까요?",
    message: "진행 중인 통화나 전송이 중단됩니다. 다시 연결하면 이어서 전송할 수 있습니다.",
  },
  session: {
    segments: {
      chat: "채팅",
      files: "파일",
      call: "통화",
    },
    segmentWithCount: "{{segment}} · {{unreadCount}}",
    openPets: "{{name}} 님의 펫 보기",
    more: "더보기",
    saveDevice: "보관함에 저장",
    editDevice: "별명 또는 그룹 편집",
    saved: "{{name}} 기기를 보관함에 저장했습니다.",
    showFingerprints: "기기 지문 비교",
    fingerprintsMessage: "두 기기에 같은 기기 지문 두 개가 표시되어야 합니다.",
    ownFingerprint: "나",
    block: "차단",
    blockTitle: "{{name}} 기기를 차단할까요?",
    blockMessage:
      "이 기기는 나에게 연결할 수 없게 되며, 이유는 알리지 않습니다. 설정에서 차단을 해제할 수 있습니다.",
    blocked: "차단됨",
    unknownTitle: "기기를 찾을 수 없음",
    unknownMessage: "주변 탭에서 연결해 시작하세요.",
  },
};
