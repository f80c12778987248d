import type { finalNotes as english } from "../en/finalNotes";
import type { Translation } from "../Translation";

export const finalNotes: Translation<typeof english> = {
  title: "定版笔记",
  saved: "定版笔记已保存",
  fitNotes: "合体笔记",
  fitNotesPlaceholder: "穿着感觉如何？下次还想改哪里？",
  cuttingNotes: "裁剪笔记",
  cuttingNotesPlaceholder: "排料、布纹方向、缝份、用料",
  wearable: {
    label: "可穿版本",
    none: "暂无",
    noFittings: "请先记录一次试衣。",
    change: "更换",
    choose: "选择",
  },
  changes: "纸样改动汇总",
  copy: "复制",
  copied: "改动已复制",
  copyFailed: "复制失败，请重试。",
  scope: {
    round: "在原纸样上做这些改动，即可还原第 {{round}} 次试衣。",
    roundUnchanged: "第 {{round}} 次试衣的样衣没有记录任何纸样改动。",
    noRound: "这些改动做于首次试衣前，在本项目中还没有试穿过。",
    noRoundUnchanged: "还没有改动。每次试衣记下的改动都会汇总在这里。",
  },
  latestRoundWarning: "还没有标记可穿版本，以下按最近一次试衣汇总。裁剪前请先确认是否合身。",
  afterRound: "第 {{round}} 次试衣后",
  cancelled: "相互抵消",
  approximatelyCancelled: "大致抵消",
  noArea: "其他改动",
  alsoNoted: "文字记录",
  revertedLater: {
    heading: "后来撤回",
    caption: "第 {{round}} 次试衣的样衣包含这些改动，所以上面仍然计入。",
  },
  untried: {
    heading: "尚未试穿",
    caption: "第 {{round}} 次试衣的样衣不含这些改动，所以没有计入。",
  },
  reverted: { heading: "已撤回", caption: "没有计入，不必再改。" },
};
