import { createContext, use } from "react";

import type { ApiTransport } from "./api/apiClient";
import type { Archive } from "./archive";
import type { Clipboard } from "./clipboard";
import type { Connectivity } from "./connectivity";
import type { DatePicker } from "./datePicker";
import type { DocumentPicker } from "./documentPicker";
import type { FileSystem } from "./fileSystem";
import type { ImageConverter } from "./imageConverter";
import type { ImagePicker } from "./imagePicker";
import type { KeyValueStorage } from "./keyValueStorage";
import type { PhotoFiles } from "./photoFiles";
import type { PhotoLibrary } from "./photoLibrary";
import type { ShareSheet } from "./shareSheet";
import type { SpeechRecognizer } from "./speechRecognizer";
import type { SystemSettings } from "./systemSettings";
import type { ViewCapture } from "./viewCapture";

export interface Clock {
  now: () => Date;
}

/** Every device capability that the app uses. The entry point passes it to App. */
export interface DeviceServices {
  storage: KeyValueStorage;
  fileSystem: FileSystem;
  photoFiles: PhotoFiles;
  imagePicker: ImagePicker;
  imageConverter: ImageConverter;
  speechRecognizer: SpeechRecognizer;
  photoLibrary: PhotoLibrary;
  viewCapture: ViewCapture;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  archive: Archive;
  DatePicker: DatePicker;
  connectivity: Connectivity;
  systemSettings: SystemSettings;
  apiTransport: ApiTransport;
  clock: Clock;
  appVersion: string;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
