import type { projectCopy as english } from "../en/projectCopy";
import type { Translation } from "../Translation";

export const projectCopy: Translation<typeof english> = {
  title: "复制为新项目",
  screenTitle: "复制项目",
  confirm: "继续",
  basis: {
    wearable: "将复制截至第 {{round}} 次试衣（可穿版本）的纸样。",
    latest: "尚无可穿版本，将复制截至最近一次试衣（第 {{round}} 次）的纸样。",
    noFittings: "还没有试衣记录，将复制最初的纸样。",
  },
  chooseRound: "选择可穿版本",
  changeRound: "更换可穿版本",
  included: "将会复制",
  notSet: "未填写",
  noChanges: "没有修改，新项目从原始纸样开始。",
  excluded: "不会复制",
  excludedLabel: "不会复制：{{item}}",
  exclusion: {
    photos: "照片",
    measurements: "量体尺寸",
    notes: "备注和合身笔记",
    wearer: "穿着者姓名",
    privateFabrics: "私密面料",
    fittings: "试衣、问题、点评和卡片",
    cancelledChanges_other: "{{count}} 项相互抵消的修改",
    otherChanges_other: "后续或其他试衣中的 {{count}} 项修改",
  },
  namePlaceholder: "给新项目起个名字",
  editorNotice: "沿用“{{name}}”的纸样、修改和裁剪笔记。点“保存”后才会创建项目。",
};
