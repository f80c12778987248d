import type { dictation as english } from "../en/dictation";
import type { Translation } from "../Translation";

export const dictation: Translation<typeof english> = {
  start: "语音输入：{{fieldLabel}}",
  stop: "停止语音输入",
  listening: "正在听…",
  hint: {
    denied: "允许使用麦克风和语音识别后，才能语音输入。",
    missing: "这部手机无法使用语音识别，可以试试输入法自带的语音输入。",
  },
  failure: {
    noSpeech: "没有听到声音，请点麦克风再试一次。",
    network: "连不上语音服务，请检查网络后重试。",
    unavailable: "这部手机无法识别中文语音，请检查系统的语音输入设置。",
    unknown: "语音输入已中断，点麦克风可以继续。",
  },
  online: {
    title: "允许联网识别语音？",
    message:
      "为了把语音转成文字，这部手机可能会把你说的话发送给系统的在线语音服务（由 Apple、Google 或手机厂商提供）。Basteline 只保存文字。",
    confirm: "允许",
    cancel: "暂不",
  },
};
