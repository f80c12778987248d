import Share from "react-native-share";

import type { ShareSheet } from "../shareSheet";

export const nativeShareSheet: ShareSheet = {
  async shareFiles(uris, mimeType) {
    const { success } = await Share.open({ urls: [...uris], type: mimeType, failOnCancel: false });
    return success ? "shared" : "cancelled";
  },
};
