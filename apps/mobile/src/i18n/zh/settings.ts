import type { settings as english } from "../en/settings";
import type { Translation } from "../Translation";

export const settings: Translation<typeof english> = {
  title: "设置",
  version: "版本 {{version}}",
  quota: {
    section: "AI 点评",
    remaining: "今天还剩 {{remaining}}/{{limit}} 次",
    reset: "{{time}} 重置 · AI 对比也计入次数",
    loading: "正在查询今天的次数…",
    unknownTitle: "暂时查不到次数",
    unknownMessage: "无法连接点评服务。",
  },
  preferences: {
    section: "偏好",
    language: "语言",
    languages: { system: "跟随系统", en: "English", zh: "中文" },
    unit: "常用单位",
    unitHint: "用于新填的修改量和尺寸，已保存的数值保持原样。",
    units: { cm: "厘米", in: "英寸" },
    onlineDictation: "联网听写",
    onlineDictationHint: "手机无法在本机转写时，允许把语音发送给系统的语音服务。",
  },
  journal: {
    section: "你的试衣记录",
    lastBackup: "上次备份：{{date}}",
    neverBackedUp: "还没有备份过",
    restoreHint: "补上这部手机里没有的内容",
    exportJson: "导出 JSON",
    exportHint: "全部记录，不含图片",
  },
  quarantine: {
    title: "无法读取的旧记录",
    hint: "恢复备份时另行保留",
    delete: "删除无法读取的旧记录",
    confirmTitle: "删除无法读取的旧记录？",
    confirmMessage: "其中的记录和照片将无法再修复。现有项目不受影响。",
  },
  notice: {
    title: "AI 数据说明",
    hint: "发送哪些内容，谁会保留什么",
    headline: "点“发送”后，内容才会交给 AI",
    summary: "无需账号。试衣记录保存在这部手机上，不在我们的服务器上。",
    sent: {
      title: "发送哪些内容",
      selection: "只有你为点评或对比勾选的信息和照片，以及你使用的语言和单位。",
      photos:
        "照片最长边不超过 1568 像素，保留你添加的面部遮挡，不含位置和相机信息。保留的原图不会发送。",
      excluded: "穿着者姓名和标为私密的面料不会包含在内。",
    },
    recipient: {
      title: "谁会收到",
      provider: "我们的服务器会把所选内容转给外部 AI 服务 {{providerName}}。",
      unknownProvider: "我们的服务器会把所选内容转给外部 AI 服务。联网后，这里会显示它的名称。",
      terms: "所选内容保留多久、如何使用，由该服务自己的条款决定。",
    },
    server: {
      title: "我们的服务器保留什么",
      counter: "只保留你的点评次数，用于计算每日限额。次数记在一个随机 ID 下，保留两天。",
      content: "不保存照片、备注和点评结果。日志里没有这些内容，也没有你的 ID 和网络地址。",
    },
    phoneBackup: {
      title: "手机自带的备份",
      ios: "在 iPhone 上，iCloud 和电脑备份会包含试衣记录和全部照片，保留的原图也在内。",
      android: "在 Android 上，云备份不包含 Basteline。请用“备份记录和照片”留一份副本。",
    },
  },
};
