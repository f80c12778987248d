import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, IconButton, type SheetAction } from "@/design-system";
import type { AppNavigation } from "@/navigation/types";

interface ScreenHeaderProps {
  title?: string;
  /** Rare and destructive actions, shown in a sheet behind the header's menu button. */
  menu?: { title: string; actions: readonly SheetAction[] };
}

/** Configures the native header of the screen that renders it. */
export function ScreenHeader({ title = "", menu }: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = menu !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: hasMenu
        ? () => (
            <IconButton
              icon="ellipsis-horizontal"
              label={t("common.moreActions")}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        : undefined,
    });
  }, [navigation, title, hasMenu, t]);

  return menu && isMenuOpen ? <ActionSheet {...menu} onClose={() => setIsMenuOpen(false)} /> : null;
}
