import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Column, EmptyState, IconButton, Screen, useTheme } from "@/design-system";
import type { AppNavigation } from "@/navigation/types";

/** The photo editor while its file loads or when it is missing. There is nothing to save. */
export function EditorPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation<AppNavigation>();

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t("photos.editor.title"),
      headerLeft: () => (
        <IconButton icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />
      ),
    });
  }, [navigation, t]);

  return isLoading ? (
    <Column fill justify="center">
      <ActivityIndicator color={colors.primary} aria-hidden />
    </Column>
  ) : (
    <Screen>
      <EmptyState
        icon="image-outline"
        title={t("photos.missingFile")}
        message={t("photos.editor.missingMessage")}
      />
    </Screen>
  );
}
