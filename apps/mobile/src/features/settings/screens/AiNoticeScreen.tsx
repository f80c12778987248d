import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Row, Screen, Text, type IconName } from "@/design-system";
import { IconTile } from "@/shared/components/MenuRow";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { ScreenIntro } from "@/shared/components/ScreenIntro";
import { useQuota } from "@/shared/hooks/useQuota";

export function AiNoticeScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.notice" });
  const { data: quota } = useQuota();
  const recipient = quota
    ? t("recipient.provider", { providerName: quota.providerName })
    : t("recipient.unknownProvider");
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenIntro title={t("headline")} message={t("summary")} />
      <NoticeTopic
        icon="paper-plane-outline"
        title={t("sent.title")}
        paragraphs={[t("sent.selection"), t("sent.photos"), t("sent.excluded")]}
      />
      <NoticeTopic
        icon="sparkles-outline"
        title={t("recipient.title")}
        paragraphs={[recipient, t("recipient.terms")]}
      />
      <NoticeTopic
        icon="server-outline"
        title={t("server.title")}
        paragraphs={[t("server.counter"), t("server.content")]}
      />
      <NoticeTopic
        icon="phone-portrait-outline"
        title={t("phoneBackup.title")}
        paragraphs={[t("phoneBackup.ios"), t("phoneBackup.android")]}
      />
    </Screen>
  );
}

interface NoticeTopicProps {
  icon: IconName;
  title: string;
  paragraphs: readonly string[];
}

function NoticeTopic({ icon, title, paragraphs }: NoticeTopicProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Text variant="header" role="heading">
          {title}
        </Text>
      </Row>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="secondary" color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
