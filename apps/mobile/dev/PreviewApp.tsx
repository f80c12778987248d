import { useEffect, useState, type ReactElement } from "react";

import { App } from "@/App";
import type { ProjectRecords } from "@/domain/journal";
import type { DeviceServices } from "@/services/DeviceServices";
import { createAppStores } from "@/stores/AppStores";

import { createPreviewServices } from "./createPreviewServices";
import { createPhotoBenchmark, type PhotoBenchmark } from "./photoBenchmark";
import { replaceStoredJournal } from "./samples/replaceStoredJournal";

declare global {
  interface Window {
    /** Lets the shell's panel and Playwright control the app's frame. */
    preview?: {
      services: DeviceServices;
      /** Replaces the stored journal and launches the app again. */
      loadJournal: (projects: ProjectRecords[]) => Promise<void>;
      createPhotoBenchmark: () => Promise<PhotoBenchmark>;
    };
  }
}

export function PreviewApp(): ReactElement | null {
  const [services, setServices] = useState<DeviceServices | null>(null);

  useEffect(() => {
    void createPreviewServices().then((previewServices) => {
      window.preview = {
        services: previewServices,
        async loadJournal(projects) {
          setServices(null);
          await replaceStoredJournal(previewServices, projects);
          setServices(previewServices);
        },
        createPhotoBenchmark: () => createPhotoBenchmark(previewServices.photoFiles),
      };
      setServices(previewServices);
    });
  }, []);

  return services && <AppProcess services={services} />;
}

/** Each mount has new stores, like a new process on a phone. */
function AppProcess({ services }: { services: DeviceServices }): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  return <App services={services} stores={stores} />;
}
