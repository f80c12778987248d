import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createStyles, Icon, overlayColors, radii, Row, sizes, spacing } from "@/design-system";
import type { Photo } from "@/domain/schemas/photo";
import { OverlayLabel } from "@/shared/photos/OverlayLabel";

import { ContainedPhoto } from "./ContainedPhoto";
import type { Side, Sides } from "./SideBySide";
import { useSliderPosition } from "../hooks/useSliderPosition";

interface PhotoSliderProps {
  sides: Sides;
  photos: Record<Side, Photo>;
  aspectRatio: number;
}

/** Overlays two photos, with a draggable divider between them. */
export function PhotoSlider({ sides, photos, aspectRatio }: PhotoSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { percent, gesture, trackProps } = useSliderPosition();
  // The clip moves right and its content equally far left, so a drag needs no layout pass.
  const clipOffset = useAnimatedStyle(() => ({ transform: [{ translateX: `${percent.get()}%` }] }));
  const contentOffset = useAnimatedStyle(() => ({
    transform: [{ translateX: `${-percent.get()}%` }],
  }));

  function renderPhoto(side: Side): ReactElement {
    return (
      <ContainedPhoto photo={photos[side]} aspectRatio={aspectRatio}>
        <OverlayLabel
          text={t("vocabulary.round", { round: sides[side].round })}
          style={[styles.label, { [side]: spacing.sm }]}
        />
      </ContainedPhoto>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...trackProps}
        aria-label={t("compare.photos.divider", {
          leftRound: sides.left.round,
          rightRound: sides.right.round,
        })}
        style={styles.track}
      >
        {renderPhoto("left")}
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipOffset]}>
          <Animated.View style={contentOffset}>{renderPhoto("right")}</Animated.View>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.dividerLayer, clipOffset]}>
          <View style={styles.divider} />
          <Row justify="center" style={styles.handle}>
            <Icon name="chevron-back" size={16} color="onPrimary" />
            <Icon name="chevron-forward" size={16} color="onPrimary" />
          </Row>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  track: { overflow: "hidden", borderRadius: radii.image },
  clip: { overflow: "hidden" },
  dividerLayer: { justifyContent: "center" },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: overlayColors.foreground,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: overlayColors.foreground,
    backgroundColor: colors.primary,
  },
  label: { position: "absolute", top: spacing.sm },
}));
