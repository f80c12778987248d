import type { issues as english } from "../en/issues";
import type { Translation } from "../Translation";

export const issues: Translation<typeof english> = {
  newTitle: "新建问题",
  editTitle: "编辑问题",
  title: "标题",
  titlePlaceholder: "你看到了什么？",
  titleRequired: "请给问题写个标题。",
  area: "部位",
  customArea: "自定义部位",
  description: "描述",
  descriptionPlaceholder: "褶皱指向哪里？",
  priority: "优先级",
  status: "状态",
  changeRequired: "写下改了什么，才能标为已修正。",
  addFirstChange: "添加一项修改",
  addChange: "再添加一项修改",
  fromSuggestion: "来自合身点评，可先编辑，保存即采纳。",
  solvedWithoutChange: "已在第 {{round}} 次试衣时解决。请在下方补上修改。",
  saved: "问题已保存",
  marker: {
    label: "照片标记",
    none: "不关联标记",
  },
  guide: {
    open: "打开合身指南",
    hint: "拿不准是什么问题？点书本图标查看合身指南。",
    openEntry: "在合身指南中查看",
    replaceTitle: "替换你写的内容？",
    replaceMessage: "合身指南里的“{{title}}”有现成的标题、部位和描述。",
    replace: "使用指南的内容",
    keep: "保留我写的",
  },
  history: {
    title: "处理记录",
    found: "发现",
    undone: "已撤回：{{description}}",
  },
  deletion: {
    action: "删除问题",
    title: "删除这个问题？",
    message: "它将从每次试衣中移除。为它做过的修改仍保留在纸样上。",
    done: "问题已删除",
  },
};
