import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, ProgressBar, Text, useAnnouncement } from "@/design-system";
import type { ProgressListener } from "@/services/archive";

/** Holds whole percents, so that thousands of files cause at most a hundred renders. */
export function usePercent(): [percent: number, setProgress: ProgressListener] {
  const [percent, setPercent] = useState(0);
  return [percent, useCallback((progress) => setPercent(Math.round(progress * 100)), [])];
}

interface TransferProgressProps {
  label: string;
  percent: number;
}

/** Takes the position of a bottom bar's buttons while a backup is written or read. */
export function TransferProgress({ label, percent }: TransferProgressProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(label);
  return (
    <Column gap="sm" style={styles.progress}>
      <ProgressBar label={t("backup.progress", { label, percent })} progress={percent / 100} />
      <Text variant="caption" color="textTertiary">
        {t("backup.keepOpen")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { width: "100%" } });
