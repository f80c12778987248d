import { setStringAsync } from "expo-clipboard";

import type { Clipboard } from "../clipboard";

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error(`clipboard refused text of length ${text.length}`);
  },
};
