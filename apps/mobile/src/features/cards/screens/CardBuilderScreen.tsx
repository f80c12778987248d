import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Screen } from "@/design-system";
import { createDefaultSettings, type CardDraft } from "@/domain/cardSettings";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { ScreenProps } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectRecords } from "@/stores/AppStores";

import { createCardOutput } from "../cardOutput";
import { CardActions } from "../components/CardActions";
import { CardOptions } from "../components/CardOptions";
import { CardPreview } from "../components/CardPreview";

export function CardBuilderScreen({ route }: ScreenProps<"CardBuilder">): ReactElement | null {
  const { projectId, fittingId, cardId } = route.params;
  const records = useProjectRecords(projectId);
  if (!records || !findById(records.fittings, fittingId)) return null;
  return <CardBuilder records={records} fittingId={fittingId} cardId={cardId} />;
}

interface CardBuilderProps {
  records: ProjectRecords;
  fittingId: string;
  cardId?: string;
}

function CardBuilder({ records, fittingId, cardId }: CardBuilderProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [draft, setDraft] = useState<CardDraft>(
    () => findById(records.cards, cardId) ?? createDefaultSettings(records, fittingId, language)
  );
  const output = useMemo(() => createCardOutput(records, draft), [records, draft]);
  return (
    <Column fill>
      <ScreenHeader title={t("cards.title")} />
      <Screen>
        <CardPreview pages={output.pages} />
        <CardOptions records={records} draft={draft} cardText={output.text} onChange={setDraft} />
      </Screen>
      <CardActions projectId={records.project.id} settings={draft} output={output} />
    </Column>
  );
}
