import { createContext, use } from "react";

import type { ApiTransport } from "./api/apiClient";
import type { Connectivity } from "./connectivity";
import type { DatePicker } from "./datePicker";
import type { FileSystem } from "./fileSystem";
import type { ImageConverter } from "./imageConverter";
import type { ImagePicker } from "./imagePicker";
import type { KeyValueStorage } from "./keyValueStorage";
import type { PhotoFiles } from "./photoFiles";
import type { SystemSettings } from "./systemSettings";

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
  DatePicker: DatePicker;
  connectivity: Connectivity;
  systemSettings: SystemSettings;
  apiTransport: ApiTransport;
  clock: Clock;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
