import type { Catalogue } from "../catalogue";

export const sessions: Catalogue["sessions"] = {
  block: "차단",
  blocked: "기기를 차단했습니다. 설정에서 해제할 수 있습니다.",
  connected: "{{name}}에 연결됨",
  expiresIn: "{{time}} 후 만료",
  fingerprint: "기기 지문",
  trust: {
    new: "새 기기",
    firstTime: "첫 연결",
    trusted: "신뢰함",
    changed: "기기 지문 변경됨",
  },
  noNetwork: {
    title: "Wi-Fi 연결 없음",
    message: "Wi-Fi에 연결하거나 핫스팟을 켜세요. 인터넷은 필요 없습니다.",
  },
  request: {
    position: "{{position}}/{{total}}",
    wantsToConnect: "연결을 요청했습니다",
    compare: "상대방 화면에 같은 기기 지문이 표시되는지 확인하세요.",
    knownNameTitle: "이름은 같지만 다른 기기",
    knownNameMessage: "전에 연결했던 같은 이름의 기기와는 다른 기기입니다.",
    declined: "{{name}}의 요청을 거절했습니다.",
    trustAndSave: "신뢰 및 저장",
  },
  changed: {
    message:
      "이 기기는 {{name}} 이름을 사용하지만 기기 지문이 저장된 것과 다릅니다. 누군가 사칭하고 있을 수 있습니다. 새 기기 지문이 상대방의 설정에 표시된 것과 일치할 때만 연결하세요.",
    savedFingerprint: "저장된 기기 지문",
    newFingerprint: "새 기기 지문",
    connectAnyway: "그래도 연결",
    notNow: "나중에",
  },
  waiting: {
    dialing: "연결 중…",
    dialingMessage: "이 네트워크에서 {{name}} 기기를 찾고 있습니다.",
    redialing: "아직 응답 없음",
    redialingMessage: "{{name}}에서 Lanyard를 여세요. 이 화면이 열려 있는 동안 계속 시도합니다.",
    awaitingApproval: "수락을 기다리는 중…",
    awaitingApprovalMessage: "{{name}}에서 수락해야 합니다. 상대방 화면에 내 기기 지문이 표시됩니다.",
    ownFingerprint: "내 기기 지문",
    remoteFingerprint: "상대방 기기 지문",
    showHelp: "계속 응답이 없나요?",
  },
  failure: {
    tryAgain: "다시 시도",
    showConnections: "연결 보기",
    showBlockedDevices: "차단된 기기 보기",
    declined: {
      title: "거절됨",
      message: "{{name}}에서 요청을 거절했습니다. 실수였다면 30초 후에 다시 요청하세요.",
    },
    approvalTimeout: {
      title: "요청 만료됨",
      message: "{{name}}에서 30초 안에 응답하지 않았습니다. Lanyard를 열어 달라고 한 후 다시 시도하세요.",
    },
    busy: {
      title: "상대 기기의 연결이 가득 참",
      message: "{{name}}에 이미 기기 5대가 연결되어 있습니다. 하나를 해제해 달라고 한 후 다시 시도하세요.",
    },
    connectionLimit: {
      title: "최대 5대까지 연결 가능",
      message: "{{name}}에 연결하려면 기기 하나의 연결을 해제하세요.",
    },
    localUpdateRequired: {
      title: "업데이트 필요",
      message: "{{name}}의 Lanyard가 더 최신 버전입니다. 이 기기의 Lanyard를 업데이트한 후 다시 연결하세요.",
    },
    remoteUpdateRequired: {
      title: "업데이트 필요",
      message: "{{name}}의 Lanyard가 이전 버전입니다. 업데이트를 요청한 후 다시 연결하세요.",
    },
    noNetwork: {
      title: "Wi-Fi 연결 없음",
      message: "{{name}} 기기와 같은 Wi-Fi에 연결하거나 핫스팟을 공유한 후 다시 시도하세요.",
    },
    nonLocalAddress: {
      title: "이 네트워크에 없음",
      message: "{{name}} 기기가 로컬 네트워크 밖에 있습니다. 같은 Wi-Fi에 연결한 후 다시 시도하세요.",
    },
    ownAddress: {
      title: "이 기기의 주소입니다",
      message: "상대 기기의 주변 탭 상단에 있는 주소를 사용하세요.",
    },
    refused: {
      title: "상대 기기에 Lanyard가 열려 있지 않음",
      message: "{{name}}에서 Lanyard를 열고 주변 탭 상단의 주소를 확인하세요.",
    },
    timeout: {
      title: "응답 없음",
      message: "{{name}}에서 응답하지 않습니다. 주소가 맞는지, Lanyard가 열려 있는지 확인하세요.",
    },
    wrongDevice: {
      title: "다른 기기가 응답함",
      message:
        "선택한 기기와 기기 지문이 달라 연결하지 않았습니다. 주변 탭에서 다시 선택하거나 코드를 스캔하세요.",
    },
    blocked: { title: "차단한 기기입니다", message: "차단을 해제한 후 다시 연결하세요." },
    handshakeFailed: {
      title: "안전하게 연결할 수 없음",
      message: "{{name}}에서 연결을 종료했거나 기기를 검증하지 못했습니다. Lanyard가 열려 있는지 확인하세요.",
    },
    connectionLost: {
      title: "연결 끊김",
      message: "응답하기 전에 {{name}} 연결이 끊겼습니다. Lanyard가 열려 있는지 확인한 후 다시 시도하세요.",
    },
    storageFailed: {
      title: "기기를 저장할 수 없음",
      message: "저장 공간이 부족할 수 있습니다. 공간을 확보한 후 다시 시도하세요.",
    },
  },
  versionMismatch: {
    localUpdateRequired:
      "업데이트가 필요합니다. {{address}}에서 연결할 수 있도록 이 기기의 Lanyard를 업데이트하세요.",
    remoteUpdateRequired:
      "업데이트가 필요합니다. {{address}}의 기기에서 Lanyard를 업데이트해야 연결할 수 있습니다.",
  },
  help: {
    sameNetwork: {
      title: "같은 Wi-Fi 사용",
      message: "두 기기 모두 같은 네트워크에서 Lanyard를 열어 두어야 합니다. 인터넷은 필요 없습니다.",
    },
    vpn: {
      title: "VPN 일시 중지",
      message: "일부 VPN은 로컬 네트워크를 숨깁니다. VPN을 일시 중지하거나 로컬 트래픽을 허용하세요.",
    },
    isolation: {
      title: "게스트 네트워크 피하기",
      message: "호텔, 카페, 게스트용 공유기는 기기 간 통신을 막는 경우가 많습니다.",
    },
    hotspot: {
      title: "또는 핫스팟 사용",
      message:
        "한 기기에서 핫스팟을 켜고 다른 기기에서 연결하세요. Lanyard는 모바일 데이터를 사용하지 않습니다.",
    },
  },
};
