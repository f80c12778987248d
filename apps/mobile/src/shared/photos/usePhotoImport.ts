import { useState } from "react";

import { useServices } from "@/services/DeviceServices";
import type { PhotoSource } from "@/services/imagePicker";
import { useStores } from "@/stores/AppStores";
import { pickDraftPhotos, type ImportOutcome, type ImportProgress } from "@/stores/draftPhotos";

export type PhotoImportState =
  { status: "idle" | "picking" } | ({ status: "importing" } & ImportProgress) | ImportOutcome;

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
    setState({ status: "picking" });
    const outcome = await pickDraftPhotos(stores, services, source, (progress) =>
      setState({ status: "importing", ...progress })
    );
    setState(outcome);
  }

  return { state, importPhotos };
}
