import type { Catalogue } from "../catalogue";

export const common: Catalogue["common"] = {
  accept: "수락",
  actionFailed: "완료하지 못했습니다. 다시 시도해 주세요.",
  back: "뒤로",
  cancel: "취소",
  close: "닫기",
  decline: "거절",
  delete: "삭제",
  dismiss: "숨기기",
  done: "완료",
  open: "열기",
  openSystemSettings: "시스템 설정 열기",
  reconnect: "다시 연결",
  retry: "재시도",
  findDevices: "주변 기기 찾기",
  save: "저장",
  share: "공유",
  today: "오늘",
  yesterday: "어제",
  displayName: {
    label: "내 이름",
    help: "주변 기기에 표시됩니다.",
    empty: "이름을 입력하세요.",
    tooLong: "{{max}}자 이내로 입력하세요.",
  },
  permissions: {
    localNetwork: { title: "로컬 네트워크", reason: "같은 Wi-Fi의 기기를 찾아 연결합니다." },
    notifications: { title: "알림", reason: "연결 요청이나 새로 받은 항목을 알려 드립니다." },
    microphone: { title: "마이크", reason: "통화하거나 음성 메시지를 녹음할 때만 사용합니다." },
    camera: { title: "카메라", reason: "채팅에서 사진과 동영상을 촬영합니다." },
  },
  tabs: {
    nearby: "주변",
    connections: "연결",
    library: "보관함",
    settings: "설정",
    withUnread_one: "{{tab}}, 읽지 않은 메시지 {{count, number}}개",
    withUnread_other: "{{tab}}, 읽지 않은 메시지 {{count, number}}개",
  },
  units: {
    byte: "{{value}}\u00a0B",
    kilobyte: "{{value}}\u00a0KB",
    megabyte: "{{value}}\u00a0MB",
    gigabyte: "{{value}}\u00a0GB",
    terabyte: "{{value}}\u00a0TB",
  },
  permissionPrompt: {
    microphone: {
      title: "마이크가 꺼져 있음",
      message: "통화하고 음성 메시지를 녹음하려면 시스템 설정에서 Lanyard의 마이크 접근을 허용하세요.",
    },
    camera: {
      title: "카메라가 꺼져 있음",
      message: "사진과 동영상을 촬영하려면 시스템 설정에서 Lanyard의 카메라 접근을 허용하세요.",
    },
    photos: {
      title: "사진 앱에 추가할 수 없음",
      message: "시스템 설정에서 Lanyard가 사진을 추가할 수 있도록 허용하세요.",
    },
  },
};
