import type { projects as english } from "../en/projects";
import type { Translation } from "../Translation";

export const projects: Translation<typeof english> = {
  title: "项目",
  newProject: "新建项目",
  editProject: "编辑项目",
  fittingCount_zero: "还没有试衣",
  fittingCount_other: "{{count}} 次试衣",
  empty: {
    title: "合身，从第一件坯样开始",
    message: "记下每次试衣的照片、问题和修改，直到纸样真正合你的身。",
    privacy: "无需账号，记录只保存在这部手机上。",
  },
  editor: {
    name: "名称",
    namePlaceholder: "亚麻直身连衣裙",
    nameRequired: "请给项目起个名字。",
    garmentType: "服装类型",
    customGarmentType: "自定义服装类型",
    patternSource: "纸样来源",
    patternSourcePlaceholder: "品牌和编号，或自己打版",
    sizeCut: "裁剪尺码",
    sizeCutPlaceholder: "165/88A",
    notes: "备注",
    saved: "项目已保存",
  },
  detail: {
    fittings: "试衣记录",
    newFitting: "新建试衣",
    noOpenIssues: "没有待解决问题",
    noFittingsTitle: "准备第一次试衣",
    noFittingsMessage: "穿上第一件坯样，拍几张照片，记下你看到的情况。",
  },
};
