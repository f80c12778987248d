import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { playHaptic } from "../haptics";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";
import { sizes } from "../theme/tokens";

const STAR_COUNTS = [1, 2, 3, 4, 5];

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      name={isFilled ? "star" : "star-outline"}
      color={isFilled ? "star" : "controlBorder"}
      size={size}
    />
  );
}

export function StarRating({ rating }: { rating: number | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={rating === null ? t("common.notRated") : t("common.starCount", { count: rating })}
    >
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= (rating ?? 0)} size={16} />
      ))}
    </Row>
  );
}

interface StarRatingInputProps {
  rating: number | null;
  /** Receives null when the current rating is pressed again. */
  onChange: (rating: number | null) => void;
}

export function StarRatingInput({ rating, onChange }: StarRatingInputProps): ReactElement {
  const { t } = useTranslation();
  function selectCount(count: number): void {
    playHaptic();
    onChange(count === rating ? null : count);
  }
  return (
    <Row role="radiogroup" aria-label={t("common.rating")}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t("common.starCount", { count })}
          aria-checked={count === rating}
          onPress={() => selectCount(count)}
          style={styles.touchTarget}
        >
          <Star isFilled={count <= (rating ?? 0)} size={28} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
