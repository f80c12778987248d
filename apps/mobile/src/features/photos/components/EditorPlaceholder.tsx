import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ColorSchemeContext, Column, IconButton, useTheme } from "@/design-system";
import type { AppNavigation } from "@/navigation/types";

import { MissingPhotoState } from "./MissingPhotoState";

/** The photo editor while its file loads or when it is missing. There is nothing to save. */
export function EditorPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const navigation = useNavigation<AppNavigation>();

  useLayoutEffect(() => {
    // The header renders outside the screen's layout, which overrides the scheme.
    navigation.setOptions({
      title: t("photos.editor.title"),
      headerLeft: () => (
        <ColorSchemeContext value={scheme}>
          <IconButton icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />
        </ColorSchemeContext>
      ),
    });
  }, [navigation, scheme, t]);

  return isLoading ? (
    <Column fill justify="center">
      <ActivityIndicator color={colors.primary} aria-hidden />
    </Column>
  ) : (
    <MissingPhotoState />
  );
}
