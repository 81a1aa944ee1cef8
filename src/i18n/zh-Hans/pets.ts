import type { Catalogue } from "../catalogue";

export const pets: Catalogue["pets"] = {
  title: "宠物",
  ownPet: "你的宠物",
  peerPet: "{{name}} 的宠物",
  notShared: "下次连接时就能见到这只宠物。",
  giveFood: "喂食",
  careHint: "喂一次，宠物就能开心一整天。它每周都会长大。",
  chooseSpecies: "选择宠物",
  speciesHint: "宠物也是你的头像。更换后年龄不变。",
  saveFailed: "无法保存宠物，请重试。",
  fields: {
    species: "种类",
    food: "食物",
    mood: "心情",
    lifeStage: "成长阶段",
  },
  fieldValue: "{{field}}：{{value}}",
  species: {
    cat: "猫",
    dog: "狗",
    rabbit: "兔子",
    bird: "小鸟",
  },
  foods: {
    fish: "鱼",
    meat: "肉",
    carrot: "胡萝卜",
    seed: "种子",
    none: "还没吃",
  },
  moods: {
    happy: "开心",
    calm: "平静",
    hungry: "饿了",
    sleepy: "困了",
  },
  lifeStages: {
    baby: "幼年",
    young: "少年",
    adult: "成年",
    elder: "老年",
  },
};
