import { useCallback, useEffect, useRef, useState } from "react";
import { v4 as createUuid } from "uuid";

import { getCacheDirectoryUri } from "@/services/cacheDirectories";
import { useServices } from "@/services/DeviceServices";
import { attemptCleanup } from "@/stores/persistence/cleanup";

import type { CaptureRequest, RenderedPage } from "../components/CaptureTarget";
import type { CardPage } from "../layout/paginateCard";

interface CardImages {
  /** The page that the caller must render in a CaptureTarget. */
  captureRequest: CaptureRequest | null;
  /** Writes one PNG per page to the cache. Returns their URIs, or null if the screen has closed. */
  createImages: (pages: readonly CardPage[]) => Promise<string[] | null>;
  /** Also runs when the screen closes. */
  deleteImages: () => Promise<void>;
}

/** Captures one page at a time, so that memory use does not grow with the length of the card. */
export function useCardImages(): CardImages {
  const { fileSystem, viewCapture } = useServices();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const isMountedRef = useRef(false);
  const cacheUri = getCacheDirectoryUri(fileSystem, "cards");

  const deleteImages = useCallback(
    () => attemptCleanup(() => fileSystem.deleteDirectory(cacheUri)),
    [fileSystem, cacheUri]
  );

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void deleteImages();
    };
  }, [deleteImages]);

  async function createImages(pages: readonly CardPage[]): Promise<string[] | null> {
    // A receiving app may cache an image by its URI, so no URI is used twice.
    const directoryUri = `${cacheUri}${createUuid()}/`;
    const uris: string[] = [];
    try {
      for (const page of pages) {
        const { view, size } = await new Promise<RenderedPage>((onRendered) =>
          setCaptureRequest({ page, onRendered })
        );
        const uri = directoryUri + getFileName(page);
        await viewCapture.captureView(view, size, uri);
        if (!isMountedRef.current) return null;
        uris.push(uri);
      }
      return uris;
    } finally {
      setCaptureRequest(null);
    }
  }

  return { captureRequest, createImages, deleteImages };
}

/** The recipient sees the name, so it holds none of the user's text. Names sort in page order. */
function getFileName({ number, pageCount }: CardPage): string {
  return `basteline-card-${String(number).padStart(String(pageCount).length, "0")}.png`;
}
