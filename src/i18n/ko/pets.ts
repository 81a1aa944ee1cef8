import type { Catalogue } from "../catalogue";

export const pets: Catalogue["pets"] = {
  title: "펫",
  ownPet: "내 펫",
  peerPet: "{{name}} 님의 펫",
  notShared: "다음에 연결하면 만날 수 있습니다.",
  giveFood: "먹이 주기",
  careHint: "먹이를 주면 하루 동안 행복해합니다. 매주 자랍니다.",
  chooseSpecies: "펫 선택",
  speciesHint: "펫은 내 프로필 이미지로도 쓰입니다. 바꿔도 나이는 그대로입니다.",
  saveFailed: "펫을 저장하지 못했습니다. 다시 시도해 주세요.",
  fields: {
    species: "종류",
    food: "먹이",
    mood: "기분",
    lifeStage: "성장 단계",
  },
  fieldValue: "{{field}}: {{value}}",
  species: {
    cat: "고양이",
    dog: "강아지",
    rabbit: "토끼",
    bird: "새",
  },
  foods: {
    fish: "생선",
    meat: "고기",
    carrot: "당근",
    seed: "씨앗",
    none: "아직 없음",
  },
  moods: {
    happy: "행복함",
    calm: "평온함",
    hungry: "배고픔",
    sleepy: "졸림",
  },
  lifeStages: {
    baby: "아기",
    young: "어린이",
    adult: "어른",
    elder: "어르신",
  },
};
