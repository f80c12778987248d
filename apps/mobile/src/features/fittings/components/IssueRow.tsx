import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow, NumberPin } from "@/design-system";
import { filterByFitting, findById } from "@/domain/recordList";
import type { Issue } from "@/domain/schemas/issue";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";
import { PriorityBadge } from "@/shared/components/StatusBadges";

import type { FittingProps } from "./FittingProps";

interface IssueRowProps extends FittingProps {
  issue: Issue;
  /** Follows the body area in the subtitle. */
  detail?: string;
}

export function IssueRow({ records, fitting, issue, detail }: IssueRowProps): ReactElement {
  const { formatBodyArea } = useFormatters();
  const navigation = useNavigation<AppNavigation>();
  // The number of another round's marker would point at the wrong pin on this round's photos.
  const markers = filterByFitting(records.photos, fitting.id).flatMap((photo) => photo.markers);
  const marker = findById(markers, issue.markerId);
  return (
    <ListRow
      title={issue.title}
      subtitle={joinDetails([formatBodyArea(issue.area), detail])}
      leading={marker && <NumberPin number={marker.n} />}
      trailing={<PriorityBadge priority={issue.priority} />}
      onPress={() =>
        navigation.navigate("IssueEditor", {
          projectId: fitting.projectId,
          fittingId: fitting.id,
          issueId: issue.id,
        })
      }
    />
  );
}
