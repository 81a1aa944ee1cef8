import type { Catalogue } from "../catalogue";

export const sharing: Catalogue["sharing"] = {
  title: "Lanyard로 보내기",
  loading: "파일을 준비하는 중…",
  textFileName: "공유한 텍스트",
  unreadable_one: "파일 {{count, number}}개는 읽을 수 없어 제외했습니다",
  unreadable_other: "파일 {{count, number}}개는 읽을 수 없어 제외했습니다",
  failedTitle: "공유한 항목을 읽을 수 없음",
  failedMessage: "다른 앱에서 다시 공유하거나, 연결된 기기의 ‘파일’에서 선택하세요.",
  emptyTitle: "보낼 항목 없음",
  emptyMessage: "다른 앱에서 공유 버튼을 누르고 Lanyard를 선택하세요.",
  sections: {
    connected: "연결됨",
    nearby: "주변",
    saved: "저장됨",
  },
  hints: {
    connected: "바로 보낼 수 있음",
    nearby: "수락하면 전송됩니다",
    saved: "지금은 주변에 없음",
    waiting: "연결되는 즉시 전송됩니다",
  },
  sendTo: "{{name}}에 보내기, {{trust}}",
};
