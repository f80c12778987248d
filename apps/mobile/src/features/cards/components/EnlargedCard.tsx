import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Modal, ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, createStyles, IconButton, Row, sizes, spacing, Text } from "@/design-system";

import { ScaledPage } from "./ScaledPage";
import type { CardPage } from "../layout/paginateCard";

interface EnlargedCardProps {
  pages: readonly CardPage[];
  initialIndex: number;
  onClose: () => void;
}

/** The pages at the width of the screen, one per swipe. It is open while it is mounted. */
export function EnlargedCard({ pages, initialIndex, onClose }: EnlargedCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [listHeight, setListHeight] = useState<number>();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t("cards.title")}
      onRequestClose={onClose}
    >
      <Column
        fill
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          <Text variant="header" role="heading" align="center" style={styles.title}>
            {pages.length === 1
              ? t("cards.title")
              : t("cards.pageNumber", { number: pageIndex + 1, total: pages.length })}
          </Text>
        </Row>
        <FlatList
          horizontal
          pagingEnabled
          data={pages}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
          onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item: page }) => (
            <ScrollView
              tabIndex={0}
              style={{ width, height: listHeight }}
              contentContainerStyle={styles.page}
            >
              <ScaledPage page={page} width={width - 2 * spacing.md} />
            </ScrollView>
          )}
        />
      </Column>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.camelTint },
  header: { padding: spacing.xs },
  title: { flex: 1, marginRight: sizes.touchTarget },
  page: { flexGrow: 1, justifyContent: "center", padding: spacing.md, paddingTop: spacing.xs },
}));
