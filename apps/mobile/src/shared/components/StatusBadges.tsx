import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, type Tone } from "@/design-system";
import type { IssuePriority } from "@/domain/schemas/issue";

const PRIORITY_TONES: Record<IssuePriority, Tone> = {
  high: "error",
  medium: "warning",
  low: "info",
};

export function WearableBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="success" icon="checkmark-circle" label={t("vocabulary.wearable")} />;
}

export function OpenIssuesBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="warning" label={t("vocabulary.openIssueCount", { count })} />;
}

export function PriorityBadge({ priority }: { priority: IssuePriority }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={PRIORITY_TONES[priority]} label={t(`vocabulary.priority.${priority}`)} />;
}
