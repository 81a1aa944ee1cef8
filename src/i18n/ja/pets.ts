import type { Catalogue } from "../catalogue";

export const pets: Catalogue["pets"] = {
  title: "ペット",
  ownPet: "あなたのペット",
  peerPet: "{{name}}のペット",
  notShared: "次に接続したときに会えます。",
  giveFood: "ごはんをあげる",
  careHint: "ごはんをあげると1日ごきげんです。1週間ごとに成長します。",
  chooseSpecies: "ペットを選ぶ",
  speciesHint: "ペットはあなたのアイコンにもなります。種類を変えても年齢はそのままです。",
  saveFailed: "ペットを保存できませんでした。もう一度お試しください。",
  fields: {
    species: "種類",
    food: "ごはん",
    mood: "気分",
    lifeStage: "成長",
  },
  fieldValue: "{{field}}：{{value}}",
  species: {
    cat: "ネコ",
    dog: "イヌ",
    rabbit: "ウサギ",
    bird: "トリ",
  },
  foods: {
    fish: "さかな",
    meat: "おにく",
    carrot: "にんじん",
    seed: "たね",
    none: "まだなし",
  },
  moods: {
    happy: "ごきげん",
    calm: "おだやか",
    hungry: "はらぺこ",
    sleepy: "ねむい",
  },
  lifeStages: {
    baby: "赤ちゃん",
    young: "こども",
    adult: "おとな",
    elder: "シニア",
  },
};
