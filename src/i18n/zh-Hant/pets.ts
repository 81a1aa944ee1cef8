import type { Catalogue } from "../catalogue";

export const pets: Catalogue["pets"] = {
  title: "寵物",
  ownPet: "你的寵物",
  peerPet: "{{name}} 的寵物",
  notShared: "下次連線時就能見到這隻寵物。",
  giveFood: "餵食",
  careHint: "餵一次，寵物就能開心一整天。牠每週都會長大。",
  chooseSpecies: "選擇寵物",
  speciesHint: "寵物也是你的大頭貼。更換後年齡不變。",
  saveFailed: "無法儲存寵物，請再試一次。",
  fields: {
    species: "種類",
    food: "食物",
    mood: "心情",
    lifeStage: "成長階段",
  },
  fieldValue: "{{field}}：{{value}}",
  species: {
    cat: "貓",
    dog: "狗",
    rabbit: "兔子",
    bird: "小鳥",
  },
  foods: {
    fish: "魚",
    meat: "肉",
    carrot: "紅蘿蔔",
    seed: "種子",
    none: "還沒吃",
  },
  moods: {
    happy: "開心",
    calm: "平靜",
    hungry: "肚子餓",
    sleepy: "想睡",
  },
  lifeStages: {
    baby: "幼年",
    young: "少年",
    adult: "成年",
    elder: "老年",
  },
};
