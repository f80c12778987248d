import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/design-system";
import { containsName } from "@/domain/cardPrivacy";
import {
  countItems,
  listAvailableItems,
  listSelectedItems,
  type CardSettings,
} from "@/domain/cardSettings";
import type { ProjectRecords } from "@/domain/journal";

interface CardNoticesProps {
  records: ProjectRecords;
  settings: CardSettings;
  cardText: string;
}

/** Says when the card is empty, or when the user's own choices could identify the wearer in public. */
export function CardNotices({ records, settings, cardText }: CardNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName } = records.project;
  const selection = listSelectedItems(records, settings);
  const hasAvailableItems = countItems(listAvailableItems(records, settings)) > 0;
  const isPublic = settings.audience === "community";
  const unmaskedCount = selection.photos.filter((photo) => !photo.faceHidden).length;
  const labels = selection.photos.flatMap((photo) => photo.markers).map((marker) => marker.label);
  return (
    <>
      {countItems(selection) === 0 && (
        <Banner
          message={t(
            hasAvailableItems ? "cards.notice.nothingSelected" : "cards.notice.nothingRecorded"
          )}
        />
      )}
      {isPublic && unmaskedCount > 0 && (
        <Banner
          tone="warning"
          icon="eye-outline"
          message={t("cards.notice.unmaskedPhotos", { count: unmaskedCount })}
        />
      )}
      {isPublic && [cardText, ...labels].some((text) => containsName(text, wearerName)) && (
        <Banner
          tone="warning"
          icon="person-outline"
          message={t("cards.notice.wearerNamed", { name: wearerName })}
        />
      )}
    </>
  );
}
