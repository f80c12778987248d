import { Platform } from "react-native";
import Share from "react-native-share";

import type { ShareSheet } from "../shareSheet";

export const nativeShareSheet: ShareSheet = {
  async shareFiles(uris, mimeType) {
    const { success } = await Share.open({ urls: [...uris], type: mimeType, failOnCancel: false });
    if (success) return "shared";
    // Android's send intent has no result, so success is false after most completed shares too.
    return Platform.OS === "android" ? "unknown" : "cancelled";
  },
};
