import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { ColorSchemeContext, lightColors, StitchLine } from "@/design-system";
import { joinDetails } from "@/i18n/formatters";
import { LanguageProvider } from "@/i18n/LanguageProvider";

import { PageEntry } from "./PageEntry";
import { PagePhotos, type PhotoListener } from "./PagePhotos";
import { PageText } from "./PageText";
import { cardColors } from "../../cardColors";
import {
  BLOCK_GAP,
  BODY_GAP,
  CONTENT_WIDTH,
  PAGE_PADDING,
  PAGE_WIDTH,
  toPoints,
} from "../../layout/cardMetrics";
import type { CardBlock, CardPage } from "../../layout/paginateCard";

interface PageViewProps extends PhotoListener, Pick<ViewProps, "onLayout"> {
  page: CardPage;
  ref?: Ref<View>;
}

/** One page at the size of its image, in the card's language and always in the light scheme. */
export function PageView({ page, onPhotoSettled, ...props }: PageViewProps): ReactElement {
  return (
    <LanguageProvider language={page.language}>
      <ColorSchemeContext value="light">
        <View testID="card-page" collapsable={false} style={styles.page} {...props}>
          <View style={styles.border} />
          <PageHeader page={page} />
          {page.blocks.map((block, index) => (
            <PageBlock key={index} block={block} onPhotoSettled={onPhotoSettled} />
          ))}
          <PageFooter page={page} />
        </View>
      </ColorSchemeContext>
    </LanguageProvider>
  );
}

function PageHeader({ page: { header, number } }: { page: CardPage }): ReactElement {
  return (
    <View style={styles.header}>
      <PageText variant="overline" color="primary">
        {header.overline}
      </PageText>
      <PageText variant={number === 1 ? "title" : "heading"} role="heading">
        {header.title}
      </PageText>
      {number === 1 && (
        <PageText variant="caption" color="textTertiary">
          {header.details.join("\n")}
        </PageText>
      )}
    </View>
  );
}

function PageBlock({ block, onPhotoSettled }: PhotoListener & { block: CardBlock }): ReactElement {
  const { t } = useTranslation();
  switch (block.type) {
    case "photos":
      return <PagePhotos row={block.row} onPhotoSettled={onPhotoSettled} />;
    case "entry":
      return <PageEntry entry={block.entry} />;
    case "heading":
      return (
        <>
          <PageDivider />
          <PageText variant="overline" color="textTertiary" role="heading">
            {block.isContinued ? t("cards.content.continued", { title: block.title }) : block.title}
          </PageText>
        </>
      );
  }
}

function PageFooter({ page: { number, pageCount } }: { page: CardPage }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageDivider />
      <PageText variant="caption" color="textTertiary" align="center">
        {joinDetails([
          t("cards.content.footer"),
          pageCount > 1 && t("cards.pageNumber", { number, total: pageCount }),
        ])}
      </PageText>
    </>
  );
}

function PageDivider(): ReactElement {
  return (
    <View style={styles.divider}>
      <StitchLine />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: toPoints(PAGE_WIDTH),
    gap: toPoints(BLOCK_GAP),
    padding: toPoints(PAGE_PADDING),
    backgroundColor: cardColors.paper,
  },
  border: {
    position: "absolute",
    inset: toPoints(10),
    borderWidth: toPoints(1),
    borderRadius: toPoints(12),
    borderStyle: "dashed",
    borderColor: lightColors.accent,
  },
  header: { gap: toPoints(BODY_GAP) },
  // StitchLine is drawn in points; the transform converts it to card units.
  divider: { width: CONTENT_WIDTH, alignSelf: "center", transform: [{ scale: toPoints(1) }] },
});
