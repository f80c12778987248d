import type { ReactElement } from "react";

import { Column, Row, StarRating, Text } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useServices } from "@/services/DeviceServices";

import { SideBySide, type Side, type Sides } from "./SideBySide";

interface RoundCaptionsProps {
  records: ProjectRecords;
  sides: Sides;
}

/** Each round's rating, date and fabric. */
export function RoundCaptions({ records, sides }: RoundCaptionsProps): ReactElement {
  const { formatRecentDate } = useFormatters();
  const { clock } = useServices();

  function renderCaption(side: Side): ReactElement {
    const { rating, date, fabricId } = sides[side];
    const fabric = findById(records.project.fabrics, fabricId);
    return (
      <Column gap="xs">
        <Row wrap gap="sm">
          <StarRating rating={rating} />
          <Text variant="caption" color="textSecondary">
            {formatRecentDate(date, clock.now())}
          </Text>
        </Row>
        {fabric && (
          <Text variant="caption" color="textSecondary">
            {fabric.name}
          </Text>
        )}
      </Column>
    );
  }

  return <SideBySide renderSide={renderCaption} />;
}
