import type { fittings as english } from "../en/fittings";
import type { Translation } from "../Translation";

export const fittings: Translation<typeof english> = {
  patternChanges: "本次试衣前的纸样改动",
  notes: "备注",
  editor: {
    date: "日期",
    follows: "接续",
    noPreviousRound: "不接续之前的试衣",
    patternChangesPlaceholder: "上次试穿之后改了什么",
    notesPlaceholder: "看起来、穿起来、活动起来怎么样？",
    draftRestored: "Basteline 在保存前关闭了，草稿已恢复。",
    saved: "试衣已保存",
  },
  detail: {
    editFitting: "编辑试衣",
    requestReview: "请求点评",
    followUp: "下次试衣",
    issues: "问题",
  },
};
