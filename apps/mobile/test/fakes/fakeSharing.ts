import type { Clipboard } from "@/services/clipboard";
import type { FileSystem } from "@/services/fileSystem";
import type { PhotoLibrary } from "@/services/photoLibrary";
import type { ShareSheet } from "@/services/shareSheet";
import type { ViewCapture } from "@/services/viewCapture";

interface SharedFile {
  uri: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Records what leaves the app. */
export function createFakeSharing(fileSystem: FileSystem) {
  const shareSheet: ShareSheet & { sharedFiles: SharedFile[] } = {
    sharedFiles: [],
    async shareFiles(uris, mimeType) {
      for (const uri of uris)
        shareSheet.sharedFiles.push({ uri, mimeType, bytes: await fileSystem.readBytes(uri) });
      return "shared";
    },
  };
  const clipboard: Clipboard & { text: string } = {
    text: "",
    async copyText(text) {
      clipboard.text = text;
    },
  };
  const photoLibrary: PhotoLibrary = { saveImages: jest.fn(async () => "saved") };
  const viewCapture: ViewCapture = {
    captureView: (_view, size, uri) => fileSystem.writeFile(uri, JSON.stringify(size)),
  };
  return { shareSheet, clipboard, photoLibrary, viewCapture };
}
