import type { alterations as english } from "../en/alterations";
import type { Translation } from "../Translation";

export const alterations: Translation<typeof english> = {
  newTitle: "新改动",
  editTitle: "编辑改动",
  description: "所做的改动",
  descriptionPlaceholder: "改了哪里？",
  descriptionRequired: "请写下改了什么。",
  direction: "方向",
  amount: "改动量",
  fraction: "英寸分数",
  amountBasis: "改动量按",
  bodySide: "只改一侧？",
  undone: "已撤回",
  undoneHint: "从纸样上去掉，记录仍保留",
  inRound: "第 {{round}} 次试衣时",
  numbered: "改动 {{number}}",
  editNumbered: "编辑改动 {{number}}",
  deleteNumbered: "删除改动 {{number}}",
  saved: "改动已保存",
  deletion: {
    action: "删除改动",
    title: "删除这项改动？",
    message: "它将从所有包含它的试衣中移除。如果只是试过之后又改了回去，请标为已撤回。",
    done: "改动已删除",
  },
};
