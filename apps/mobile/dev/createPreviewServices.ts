import type { DeviceServices } from "@/services/DeviceServices";
import { nativeImageConverter } from "@/services/native/nativeImageConverter";
import { nativeSystemSettings } from "@/services/native/nativeSystemSettings";
import { createMemoryArchive } from "@test/fakes/memoryArchive";

import { getApiBaseUrl, getPreviewFlag } from "./previewSettings";
import { version } from "../package.json";
import { BrowserDatePicker } from "./standIns/BrowserDatePicker";
import { createBrowserDocumentPicker } from "./standIns/browserDocumentPicker";
import { createBrowserFiles } from "./standIns/browserFiles";
import { browserImagePicker } from "./standIns/browserImagePicker";
import { createBrowserSharing } from "./standIns/browserSharing";
import { browserStorage } from "./standIns/browserStorage";
import { createScriptedSpeechRecognizer } from "./standIns/scriptedSpeechRecognizer";

export async function createPreviewServices(): Promise<DeviceServices> {
  const { fileSystem, photoFiles } = await createBrowserFiles();
  return {
    storage: browserStorage,
    fileSystem,
    photoFiles,
    imagePicker: browserImagePicker,
    imageConverter: nativeImageConverter,
    speechRecognizer: createScriptedSpeechRecognizer(),
    ...createBrowserSharing(fileSystem),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    archive: createMemoryArchive(fileSystem),
    DatePicker: BrowserDatePicker,
    connectivity: { isOffline: async () => getPreviewFlag("offline") },
    systemSettings: {
      ...nativeSystemSettings,
      openAppSettings: async () =>
        alert("In the preview, permissions are set in the panel beside the phone."),
    },
    apiTransport: {
      baseUrl: getApiBaseUrl(),
      fetch: (request) =>
        getPreviewFlag("offline")
          ? Promise.reject(new TypeError("preview flag offline is on"))
          : fetch(request),
    },
    clock: { now: () => new Date() },
    appVersion: version,
  };
}
