import type { alterations as english } from "../en/alterations";
import type { Translation } from "../Translation";

export const alterations: Translation<typeof english> = {
  newTitle: "添加修改",
  editTitle: "编辑这项修改",
  description: "修改内容",
  descriptionPlaceholder: "改了哪里？",
  descriptionRequired: "请写下改了什么。",
  direction: "方向",
  amount: "修改量",
  fraction: "英寸分数",
  amountBasis: "修改量怎么算？",
  bodySide: "只改一侧？",
  undone: "已撤回",
  undoneHint: "从纸样上去掉，记录仍保留",
  inRound: "第 {{round}} 次试衣时",
  numbered: "第 {{number}} 项修改",
  editNumbered: "编辑第 {{number}} 项修改",
  deleteNumbered: "删除第 {{number}} 项修改",
  saved: "修改已保存",
  deletion: {
    action: "删除这项修改",
    title: "删除这项修改？",
    message: "这项修改会从用到它的每次试衣中移除。如果只是试过之后又改了回去，请标为已撤回。",
    done: "修改已删除",
  },
};
