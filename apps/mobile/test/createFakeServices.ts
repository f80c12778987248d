import type { DeviceServices } from "@/services/DeviceServices";
import { createPhotoFiles } from "@/services/photoFiles";

import { NOW } from "./builders";
import { createFakeApiTransport } from "./fakes/fakeApiTransport";
import { FakeDatePicker } from "./fakes/FakeDatePicker";
import { createFakeDocumentPicker } from "./fakes/fakeDocumentPicker";
import { createFakeImageConverter, createFakeImagePicker } from "./fakes/fakeImageServices";
import { createFakeSharing } from "./fakes/fakeSharing";
import { createFakeSpeechRecognizer } from "./fakes/fakeSpeechRecognizer";
import { createFakeStorage } from "./fakes/fakeStorage";
import { createMemoryArchive } from "./fakes/memoryArchive";
import { createMemoryFileSystem } from "./fakes/memoryFileSystem";

/** Services on which everything succeeds. A test changes one with jest.spyOn. */
export function createFakeServices() {
  const fileSystem = createMemoryFileSystem();
  return {
    storage: createFakeStorage(),
    fileSystem,
    photoFiles: createPhotoFiles(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    imageConverter: createFakeImageConverter(fileSystem),
    speechRecognizer: createFakeSpeechRecognizer(),
    ...createFakeSharing(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    archive: createMemoryArchive(fileSystem),
    DatePicker: FakeDatePicker,
    connectivity: { isOffline: jest.fn(async () => false) },
    systemSettings: {
      openAppSettings: jest.fn(async () => {}),
      getLocales: jest.fn(() => [{ languageCode: "en", regionCode: "GB" }]),
    },
    apiTransport: createFakeApiTransport(),
    clock: { now: () => new Date(NOW) },
    appVersion: "1.2.3",
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
