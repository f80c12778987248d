import type { photos as english } from "../en/photos";
import type { Translation } from "../Translation";

export const photos: Translation<typeof english> = {
  title: "照片",
  photoNumber: "照片 {{number}}",
  addPhoto: "添加照片",
  removePhoto: "移除照片 {{number}}",
  missingFile: "照片缺失",
  source: { camera: "拍照", library: "从相册选择" },
  denied: {
    camera: "Basteline 没有相机权限，可以在系统设置中开启。",
    library: "Basteline 没有相册权限，可以在系统设置中开启。",
  },
  unreadable_other: "有 {{count}} 张照片无法读取，未能添加。",
  pickerFailed: "相机或相册未能打开，请重试。",
};
