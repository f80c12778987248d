import { useState } from "react";

import { useServices } from "@/services/DeviceServices";
import type { PhotoSource } from "@/services/imagePicker";
import { useStores } from "@/stores/AppStores";
import { importDraftPhotos } from "@/stores/draftPhotos";

export type PhotoImportState =
  | { status: "idle" | "importing" | "pickerFailed" }
  | { status: "denied"; source: PhotoSource }
  | { status: "unreadable"; failureCount: number };

interface PhotoImport {
  state: PhotoImportState;
  importPhotos: (source: PhotoSource) => Promise<void>;
}

/** Adds photos from the camera or the library to the fitting draft. */
export function usePhotoImport(): PhotoImport {
  const services = useServices();
  const stores = useStores();
  const [state, setState] = useState<PhotoImportState>({ status: "idle" });

  async function importPhotos(source: PhotoSource): Promise<void> {
    try {
      const result = await services.imagePicker.pickImages(source);
      if (result.status === "denied") return setState({ status: "denied", source });
      setState({ status: "importing" });
      const failureCount = await importDraftPhotos(stores, services, result.uris);
      setState(failureCount > 0 ? { status: "unreadable", failureCount } : { status: "idle" });
    } catch {
      setState({ status: "pickerFailed" });
    }
  }

  return { state, importPhotos };
}
