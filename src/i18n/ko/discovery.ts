import type { Catalogue } from "../catalogue";

export const discovery: Catalogue["discovery"] = {
  connect: "연결",
  connectByIp: "IP로 연결",
  showMyCode: "내 코드 보기",
  deviceCount_one: "기기 {{count, number}}대",
  deviceCount_other: "기기 {{count, number}}대",
  ownDevice: {
    visible: "공개",
    hidden: "숨김",
    offline: "오프라인",
  },
  row: {
    label: "{{name}}, {{trust}}, {{state}}",
    connected: "연결됨",
    connecting: "연결 중…",
    available: "탭하여 연결",
    saved: "저장됨",
    renamed: "현재 이름: {{name}}",
  },
  sort: {
    title: "정렬 기준",
    label: "정렬 기준: {{order}}",
    name: "이름순",
    mostRecent: "최근순",
    savedFirst: "저장된 기기 먼저",
  },
  searching: { title: "기기를 찾는 중…", message: "상대 기기에서 Lanyard를 여세요." },
  empty: {
    title: "아직 아무도 없습니다",
    message: "기기를 찾지 못했습니다. 두 기기가 같은 Wi-Fi에 연결되어 있는지 확인하세요.",
    searchAgain: "다시 찾기",
  },
  noNetwork: {
    title: "네트워크 연결 대기 중",
    message: "Wi-Fi에 다시 연결되면 주변 기기가 여기에 표시됩니다.",
  },
  permission: {
    title: "로컬 네트워크 접근이 꺼져 있음",
    message: "같은 Wi-Fi의 기기를 찾아 연결하는 데 필요합니다.",
    allow: "접근 허용",
  },
  off: {
    title: "기기 검색이 꺼져 있음",
    message: "서로의 목록에 표시되지 않습니다. 내 코드와 ‘IP로 연결’은 계속 사용할 수 있습니다.",
    turnOn: "기기 검색 켜기",
  },
  help: { title: "기기를 찾을 수 없나요?", direct: "검색 없이 바로 연결할 수도 있습니다." },
  manual: {
    address: "IP 주소",
    addressHelp: "상대 기기의 주변 탭 상단에 있습니다.",
    port: "포트",
    errors: {
      empty: "상대 기기의 주소를 입력하세요.",
      ipv6: "192.168.1.20 같은 IPv4 주소를 입력하세요. IPv6는 지원되지 않습니다.",
      invalidCharacters: "192.168.1.20처럼 숫자와 점만 입력하세요.",
      octetCount: "주소는 192.168.1.20처럼 숫자 네 개로 이루어집니다.",
      octetRange: "네 숫자는 각각 255 이하여야 합니다.",
      invalidPort: "포트는 1~65535 사이의 숫자여야 합니다.",
      nonLocalAddress: "로컬 네트워크 밖의 주소입니다. Lanyard는 인터넷을 통해 연결하지 않습니다.",
      ownAddress: "이 기기의 주소입니다. 상대 기기의 주소를 입력하세요.",
    },
  },
  code: {
    title: "내 코드",
    imageLabel: "이 기기에 연결하는 QR 코드",
    message: "상대 기기의 카메라 앱으로 스캔하세요. 두 기기가 같은 Wi-Fi에 있어야 합니다.",
    unavailableTitle: "코드를 표시하려면 Wi-Fi 필요",
  },
  link: {
    header: "코드로 연결",
    title: "이 기기에 연결할까요?",
    knownTitle: "{{name}}에 연결할까요?",
    message: "{{address}}의 기기가 이 기기 지문을 증명한 경우에만 연결합니다.",
    malformedTitle: "사용할 수 없는 코드",
    malformedMessage:
      "코드가 불완전하거나 손상되어 연결하지 않았습니다. 상대 기기에서 ‘내 코드 보기’를 탭한 후 다시 스캔하세요.",
    ownTitle: "내 코드입니다",
    ownMessage: "연결하려면 상대 기기의 카메라 앱으로 스캔하세요.",
  },
};
