import type { compare as english } from "../en/compare";
import type { Translation } from "../Translation";

export const compare: Translation<typeof english> = {
  title: "对比",
  side: { left: "左侧的试衣", right: "右侧的试衣" },
  swap: "左右互换",
  nothingWritten: "没有记录",
  empty: {
    title: "试衣两次后才能对比",
    message: "记录第二次试衣后，就能并排查看照片，看看每处修改解决了什么。",
  },
  photos: {
    layout: "照片布局",
    sideBySide: "并排",
    slider: "滑动对比",
    divider: "第 {{leftRound}} 次与第 {{rightRound}} 次试衣的分隔线",
    unlabelled: "照片 {{ordinal}}",
    open: "查看第 {{round}} 次试衣的照片",
    none: "这两次试衣都没有照片。添加照片后就能并排对比。",
    noneInRound: "第 {{round}} 次试衣没有照片",
    noneOfView: "第 {{round}} 次试衣没有对应的照片",
  },
  alterations: {
    title: "做了哪些修改",
    none: "这两次试衣之间没有修改记录。",
    removed: "第 {{round}} 次试衣不含这项修改",
  },
  issues: {
    title: "问题",
    none: "这两次试衣都没有待解决的问题。",
    foundInRound: "第 {{round}} 次试衣发现",
    result: {
      worsened: "第 {{round}} 次更差",
      unchanged: "第 {{round}} 次没变",
      improved: "第 {{round}} 次好转",
    },
    outcome: {
      resolved: "已解决",
      unresolved: "仍未解决",
      new: "新问题",
      wontfix: "不修改",
      unchecked: "未核对",
    },
  },
  diff: {
    title: "纸样改动",
    beforeRound: "第 {{round}} 次试衣前",
    same: "没有差异",
    removed: "（删去：{{text}}）",
    added: "（新增：{{text}}）",
  },
  ai: {
    request: "AI 对比",
    caveat: "这些是需要在衣服上验证的线索，不是结论。",
    pending: "正在对比这两次试衣，最多需要一分钟。",
    open: { pending: "查看进度", done: "查看完整对比", failed: "打开并重试" },
  },
};
