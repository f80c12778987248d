import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { radii, sizes, spacing } from "../theme/tokens";
import { createStyles, useTheme } from "../theme/useTheme";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.frame}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={[fieldStyles.input, styles.input]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { paddingLeft: 14, borderRadius: radii.input, backgroundColor: colors.track },
  input: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
}));
