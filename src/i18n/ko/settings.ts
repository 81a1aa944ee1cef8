import type { Catalogue } from "../catalogue";

export const settings: Catalogue["settings"] = {
  editName: "이름 편집",
  thisPhone: "이 기기",
  fingerprint: "기기 지문",
  address: { label: "주소", none: "Wi-Fi 연결 없음" },
  myCode: "내 코드 보기",
  myPet: "내 펫",
  discovery: {
    label: "기기 검색",
    on: "주변 기기와 서로를 볼 수 있습니다.",
    off: "숨김 상태입니다. IP로는 연결할 수 있습니다.",
  },
  appearance: {
    title: "화면 모드",
    system: "시스템 설정",
    light: "라이트",
    dark: "다크",
  },
  privacy: "개인정보 및 저장 공간",
  receivedFiles: "받은 파일",
  blocked: {
    title: "차단된 기기",
    unblock: "차단 해제",
    unblockDevice: "{{name}} 차단 해제",
    unblocked: "{{name}}에서 다시 연결을 요청할 수 있습니다.",
    emptyTitle: "차단된 기기 없음",
    emptyMessage: "차단한 기기는 연결을 요청할 수 없으며, 이유는 알리지 않습니다.",
  },
  clearHistory: {
    label: "모든 채팅 기록 삭제",
    title: "모든 채팅 기록을 삭제할까요?",
    message:
      "채팅의 모든 메시지, 사진, 동영상, 음성 메시지가 이 기기에서 삭제됩니다. 상대방의 기록은 유지됩니다. 되돌릴 수 없습니다.",
    confirm: "기록 삭제",
    done: "채팅 기록을 삭제했습니다.",
  },
  permissions: {
    title: "권한",
    granted: "허용됨",
    denied: "꺼짐",
    undetermined: "요청 안 함",
  },
  version: "Lanyard {{version}}",
  tagline: "모든 것은 내 기기와 Wi-Fi 안에만 머뭅니다.",
  startup: {
    keyStoreUnreadable: {
      title: "암호화 키를 열 수 없음",
      message:
        "기기의 보안 저장소가 응답하지 않습니다. 잠금을 해제하거나 재시동한 후 다시 시도하세요. 삭제된 데이터는 없습니다.",
    },
    databaseUnreadable: {
      title: "데이터를 열 수 없음",
      message: "여유 저장 공간을 확인한 후 다시 시도하세요. 삭제된 데이터는 없습니다.",
    },
    keysMissing: {
      title: "암호화 키가 없음",
      message:
        "Lanyard 데이터는 있지만 이를 여는 키가 없습니다. 기기를 복원한 후에 발생할 수 있습니다. 삭제된 데이터는 없습니다.",
    },
    databaseTooNew: {
      title: "업데이트 필요",
      message:
        "더 최신 버전의 Lanyard에서 저장한 데이터입니다. 열려면 앱을 업데이트하세요. 변경된 데이터는 없습니다.",
    },
    stillFailing: "여전히 열 수 없습니다.",
    erase: {
      label: "처음부터 다시 시작",
      title: "Lanyard 데이터를 지울까요?",
      message: "채팅, 받은 파일, 저장된 기기, 기기 지문이 이 기기에서 삭제됩니다. 되돌릴 수 없습니다.",
      confirm: "지우고 다시 시작",
    },
  },
};
