import type { validation as english } from "../en/validation";
import type { Translation } from "../Translation";

export const validation: Translation<typeof english> = {
  required: "填写此项后才能保存。",
  invalid: "请检查此项。",
  tooLong: "最多 {{maximum, number}} 个字符，现有 {{length, number}} 个。",
  length: {
    invalid: "请输入长度，例如 1.5 厘米或 1 1/4 英寸。",
    ambiguousRange: "这是一个范围。请只输入一个长度。",
    ambiguousFraction: "这个分数有两种读法。请在整数后加空格，例如 2 1/2。",
    ambiguousSeparator: "逗号可能是小数点，也可能是千位分隔符。请写成 1.25 或 1250。",
    ambiguousUnit: "“寸”可能指市寸，也可能指英寸。请改用厘米或英寸。",
    notPositive: "请输入大于零的长度。",
  },
};
