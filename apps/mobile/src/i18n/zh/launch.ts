import type { launch as english } from "../en/launch";
import type { Translation } from "../Translation";

export const launch: Translation<typeof english> = {
  recovery: {
    unreadable: {
      title: "试衣记录未能打开",
      message: "内容没有被更改或删除。请重试；如果仍打不开，请重启手机后再试。",
    },
    newerFormat: {
      title: "请更新 Basteline",
      message: "这些记录由新版应用保存，目前完好。",
    },
    deletionPending: {
      title: "删除尚未完成",
      message: "还有部分数据未能删除。请重试；如果仍不成功，请重启手机后再试。",
    },
    otherOptions: "其他办法",
    back: "返回",
    shareRawData: "分享原始数据",
    shareRawDataHint: "按存储原样导出记录以便修复，不含照片",
    restoreHint: "现有内容会另行保留，不会删除",
  },
  loading: "请稍候",
  crash: {
    title: "出了点问题",
    message: "已保存的内容都还在，重启即可继续。",
    restart: "重启",
  },
};
