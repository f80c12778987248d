import type { SkImage } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";

import { discardOriginal, getSourceFileName } from "@/domain/photoEdit";
import type { Photo } from "@/domain/schemas/photo";
import { useServices } from "@/services/DeviceServices";
import type { PhotoFiles } from "@/services/photoFiles";
import { decodeImage } from "@/services/photos/jpegEncoding";

type EditSource =
  { status: "loading" | "missing" } | { status: "ready"; photo: Photo; image: SkImage };

/** Decodes the file that an edit of `photo` starts from, and frees it when the editor closes. */
export function useEditSource(photo: Photo | undefined): EditSource {
  const { photoFiles } = useServices();
  const [source, setSource] = useState<EditSource>({ status: photo ? "loading" : "missing" });

  useEffect(() => {
    if (!photo) return;
    const pendingSource = loadEditSource(photoFiles, photo);
    void pendingSource.then(setSource);
    return () => {
      void pendingSource.then((loaded) => loaded.status === "ready" && loaded.image.dispose());
    };
  }, [photoFiles, photo]);

  return source;
}

/** A photo whose kept original is lost can still be edited from its saved file. */
async function loadEditSource(photoFiles: PhotoFiles, photo: Photo): Promise<EditSource> {
  try {
    const image = decodeImage(await photoFiles.readFile(getSourceFileName(photo)));
    return { status: "ready", photo, image };
  } catch {
    if (photo.originalFileUri === null) return { status: "missing" };
    return loadEditSource(photoFiles, discardOriginal(photo));
  }
}
