import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/design-system";

import { PAGE_WIDTH, toPoints } from "../layout/cardMetrics";
import type { CardPage } from "../layout/paginateCard";
import { PageView } from "./page/PageView";

/** Shows a page `width` points wide. It keeps the image's layout, so lines wrap as they will there. */
export function ScaledPage({ page, width }: { page: CardPage; width: number }): ReactElement {
  const styles = useStyles();
  const [pageHeight, setPageHeight] = useState(toPoints(page.estimatedHeight));
  const scale = width / toPoints(PAGE_WIDTH);
  return (
    <View style={[styles.frame, { width, height: pageHeight * scale }]}>
      <View style={[styles.page, { transform: [{ scale }] }]}>
        <PageView
          page={page}
          onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: "hidden",
    boxShadow: `0 4px 12px ${colors.shadow}, 0 0 0 1px ${colors.border}`,
  },
  page: { position: "absolute", width: toPoints(PAGE_WIDTH), transformOrigin: "top left" },
}));
