import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup, Column, SegmentedControl } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { pairPhotos, type PhotoPair } from "@/domain/photoPairs";
import { filterByFitting } from "@/domain/recordList";

import { PhotoPane } from "./PhotoPane";
import { PhotoPlaceholder } from "./PhotoPlaceholder";
import { PhotoSlider } from "./PhotoSlider";
import { SideBySide, type Sides } from "./SideBySide";

const LAYOUTS = ["sideBySide", "slider"] as const;
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 4 / 3;

interface PhotoComparisonProps {
  records: ProjectRecords;
  sides: Sides;
}

/** Shows one view of the two rounds at a time, side by side or under a slider. */
export function PhotoComparison({ records, sides }: PhotoComparisonProps): ReactElement {
  const { t } = useTranslation();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>("sideBySide");
  // The label identifies a view across rounds, so it stays selected when a round changes.
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const pairs = pairPhotos(
    filterByFitting(records.photos, sides.left.id),
    filterByFitting(records.photos, sides.right.id)
  );

  function formatLabel({ viewAngle, ordinal }: PhotoPair): string {
    if (!viewAngle) return t("compare.photos.unlabelled", { ordinal });
    const view = t(`vocabulary.viewAngle.${viewAngle}`);
    return ordinal === 1 ? view : `${view} ${ordinal}`;
  }

  const pair = pairs.find((candidate) => formatLabel(candidate) === selectedLabel) ?? pairs[0];
  if (!pair) return <PhotoPlaceholder message={t("compare.photos.none")} />;

  const aspectRatio = getFrameAspectRatio(pair);
  return (
    <Column gap="sm">
      {pairs.some(({ left, right }) => left && right) && (
        <SegmentedControl
          label={t("compare.photos.layout")}
          options={LAYOUTS.map((value) => ({ value, label: t(`compare.photos.${value}`) }))}
          value={layout}
          onChange={setLayout}
        />
      )}
      {pairs.length > 1 && (
        <ChipGroup layout="scroll">
          {pairs.map(formatLabel).map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === formatLabel(pair)}
              onPress={() => setSelectedLabel(label)}
            />
          ))}
        </ChipGroup>
      )}
      {layout === "slider" && pair.left && pair.right ? (
        <PhotoSlider
          sides={sides}
          photos={{ left: pair.left, right: pair.right }}
          aspectRatio={aspectRatio}
        />
      ) : (
        <SideBySide
          renderSide={(side) => (
            <PhotoPane
              fitting={sides[side]}
              photo={pair[side]}
              hasOtherPhotos={pairs.some((other) => other[side])}
              aspectRatio={aspectRatio}
            />
          )}
        />
      )}
    </Column>
  );
}

/** The frame has the shape of the taller photo, within limits. */
function getFrameAspectRatio({ left, right }: PhotoPair): number {
  const ratios = [left, right].flatMap((photo) => (photo ? [photo.width / photo.height] : []));
  return Math.max(MIN_ASPECT_RATIO, Math.min(MAX_ASPECT_RATIO, ...ratios));
}
