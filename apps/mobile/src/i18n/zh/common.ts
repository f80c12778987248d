import type { common as english } from "../en/common";
import type { Translation } from "../Translation";

export const common: Translation<typeof english> = {
  save: "保存",
  cancel: "取消",
  close: "关闭",
  closeSheet: "关闭面板",
  done: "完成",
  edit: "编辑",
  delete: "删除",
  undo: "撤销",
  retry: "重试",
  moreActions: "更多操作",
  moreDetails: "更多细节",
  clearSearch: "清除搜索",
  chooseDate: "选择日期",
  openSettings: "打开系统设置",
  other: "其他…",
  listSeparator: "、",
  today: "今天",
  yesterday: "昨天",
  rating: "评分",
  notRated: "未评分",
  starCount_other: "{{count}} 星",
  unit: "单位",
  saveFailed: "保存失败，内容未丢失。请清理空间后重试。",
  discard: {
    title: "放弃这些更改？",
    message: "这里填写的内容还没有保存。",
    confirm: "放弃",
    cancel: "继续编辑",
  },
};
