import type { finalNotes as english } from "../en/finalNotes";
import type { Translation } from "../Translation";

export const finalNotes: Translation<typeof english> = {
  title: "定版笔记",
  saved: "定版笔记已保存",
  fitNotes: "合身笔记",
  fitNotesPlaceholder: "穿着感觉如何？下次还想改哪里？",
  cuttingNotes: "裁剪笔记",
  cuttingNotesPlaceholder: "排料、布纹方向、缝份、用料",
  wearable: {
    label: "可穿版本",
    none: "暂无",
    hint: "选出最合身的一次。",
    noFittings: "请先记录一次试衣。",
    change: "更换",
    choose: "选择",
  },
  changes: "修改汇总",
  copy: "复制",
  copied: "修改已复制",
  copyFailed: "复制失败，请重试。",
  scope: {
    round: "在原纸样上做这些修改，即可还原第 {{round}} 次试衣。",
    roundUnchanged: "第 {{round}} 次试衣前没有记录任何修改。",
    noRound: "这些是首次试衣前的修改，在本项目中还没试穿过。",
    noRoundUnchanged: "还没有修改。每次试衣记下的修改都会汇总在这里。",
  },
  latestRoundWarning: "还没有标记可穿版本，以下按最近一次试衣汇总。裁剪前请先确认是否合身。",
  afterRound: "第 {{round}} 次试衣后",
  cancelled: "相互抵消",
  approximatelyCancelled: "大致抵消",
  noArea: "其他修改",
  alsoNoted: "纸样改动",
  revertedLater: {
    heading: "后来撤回",
    caption: "第 {{round}} 次试衣的样衣包含这些修改，所以上面仍然计入。",
  },
  untried: {
    heading: "尚未试穿",
    caption: "第 {{round}} 次试衣的样衣不含这些修改，所以没有计入。",
  },
  reverted: { heading: "已撤回", caption: "没有计入，不必再改。" },
};
