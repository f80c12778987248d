import { useTranslation } from "react-i18next";

import type { Photo } from "@/domain/schemas/photo";

/** Returns a function that adds a photo's view and mask status to the name of its control. */
export function usePhotoLabel(): (name: string, photo: Photo) => string {
  const { t } = useTranslation();
  return (name, { viewAngle, faceHidden }) =>
    [
      name,
      viewAngle && t(`vocabulary.viewAngle.${viewAngle}`),
      faceHidden && t("photos.faceHidden"),
    ]
      .filter(Boolean)
      .join(", ");
}
