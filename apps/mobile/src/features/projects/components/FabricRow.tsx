import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, ListRow } from "@/design-system";
import type { Fabric } from "@/domain/schemas/project";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";

export function FabricRow({ fabric }: { fabric: Fabric }): ReactElement {
  const { t } = useTranslation();
  const { name, fiber, weight, stretchPct, isPrivate } = fabric;
  const { formatStretch } = useFormatters();
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([fiber, weight, formatStretch(stretchPct)])}
      trailing={
        isPrivate && <Badge tone="info" icon="lock-closed" label={t("projects.fabrics.private")} />
      }
    />
  );
}
