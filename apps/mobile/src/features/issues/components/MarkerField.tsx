import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Column, Row, SelectField } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import type { Marker, Photo } from "@/domain/schemas/photo";
import { joinDetails } from "@/i18n/formatters";
import { MarkerPins } from "@/shared/photos/MarkerPins";
import { PhotoImage } from "@/shared/photos/PhotoImage";

import type { IssueFormValues } from "../issueForm";

/** The height of the field beside the preview, with its label. */
const PREVIEW_LONG_EDGE = 72;
const NO_BREAK_SPACE = "\u00A0";

interface MarkerFieldProps {
  records: ProjectRecords;
  fittingId: string;
}

/** Links the issue to a marker of the round. A link made at another round stays selectable. */
export function MarkerField({ records, fittingId }: MarkerFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<IssueFormValues>();
  const { field, formState } = useController({ control, name: "markerId" });
  const options = records.fittings.flatMap(({ id, round }) =>
    filterByFitting(records.photos, id).flatMap((photo, index) => {
      const source =
        id === fittingId
          ? t("photos.photoNumber", { number: index + 1 })
          : t("vocabulary.round", { round });
      return photo.markers
        .filter((marker) => id === fittingId || marker.id === formState.defaultValues?.markerId)
        .map((marker) => ({
          photo,
          marker,
          value: marker.id,
          label: joinDetails([
            marker.label || t("photos.marker.name", { number: marker.n }),
            source.replaceAll(" ", NO_BREAK_SPACE),
          ]),
        }));
    })
  );
  if (options.length === 0) return null;

  const selectedOption = options.find((option) => option.value === field.value);
  return (
    <Row gap="md" align="flex-end">
      <Column fill>
        <SelectField
          label={t("issues.marker.label")}
          options={[{ value: null, label: t("issues.marker.none") }, ...options]}
          value={field.value}
          onChange={field.onChange}
        />
      </Column>
      {selectedOption && (
        <MarkerPreview photo={selectedOption.photo} marker={selectedOption.marker} />
      )}
    </Row>
  );
}

function MarkerPreview({ photo, marker }: { photo: Photo; marker: Marker }): ReactElement {
  const scale = PREVIEW_LONG_EDGE / Math.max(photo.width, photo.height);
  return (
    <PhotoImage
      fileName={photo.thumbnailUri}
      style={{ width: photo.width * scale, height: photo.height * scale }}
    >
      <MarkerPins markers={[marker]} />
    </PhotoImage>
  );
}
