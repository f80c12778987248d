import type { launch as english } from "../en/launch";
import type { Translation } from "../Translation";

export const launch: Translation<typeof english> = {
  recovery: {
    unreadable: {
      title: "试衣记录未能打开",
      message: "没有任何内容被修改或删除。请重试，或先重启手机。",
    },
    newerFormat: {
      title: "请更新 Basteline",
      message: "这些记录由更新版本的应用保存，目前完好无损。",
    },
  },
};
