import type { fitGuide as english } from "../en/fitGuide";
import type { Translation } from "../Translation";

export const fitGuide: Translation<typeof english> = {
  title: "合身指南",
  search: "搜索现象或常用叫法",
  allAreas: "全部",
  noResult: {
    title: "没有找到相关问题",
    message: "试试“起空”“拉纹”这样的现象描述，或“溜肩”等常用叫法。",
    showAll: "显示全部问题",
  },
  entry: {
    symptom: "看到的现象",
    cause: "可能的原因",
    test: "在坯样上验证",
    change: "验证有效后",
    startingAmount: "起始量",
    amountCaveat: "以坯样上实际别出的量为准。",
    confusedWith: "容易混淆的问题",
    addToThisFitting: "添加到这次试衣",
    addToFitting: "添加到试衣",
    chooseFitting: "添加到哪次试衣？",
  },
  legend: { problem: "问题所在", target: "应在的位置" },
};
