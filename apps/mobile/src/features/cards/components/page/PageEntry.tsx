import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, lightColors, Row } from "@/design-system";

import { PagePin } from "./PagePin";
import { PageText } from "./PageText";
import type { CardEntry } from "../../cardDocument";
import {
  BLOCK_GAP,
  BODY_GAP,
  ENTRY_INDENT,
  MAX_AMOUNT_WIDTH,
  PIN_DIAMETER,
  toPoints,
} from "../../layout/cardMetrics";

const BULLET_DIAMETER = 8;

export function PageEntry({ entry }: { entry: CardEntry }): ReactElement {
  const { title, detail, amount, body, isIndented, markerNumber } = entry;
  return (
    <View style={[styles.entry, isIndented && styles.indentedEntry]}>
      {isIndented && title !== "" && (
        <Column align="center" justify="center" style={styles.pinColumn}>
          {markerNumber === null ? (
            <View style={styles.bullet} />
          ) : (
            <PagePin number={markerNumber} diameter={PIN_DIAMETER} />
          )}
        </Column>
      )}
      {title !== "" && (
        <Row style={styles.titleRow}>
          <Column fill>
            <PageText variant="bodyStrong">{title}</PageText>
            {detail !== "" && (
              <PageText variant="caption" color="textTertiary">
                {detail}
              </PageText>
            )}
          </Column>
          {amount !== "" && (
            <PageText variant="bodyStrong" color="primary" align="right" style={styles.amount}>
              {attachUnit(amount)}
            </PageText>
          )}
        </Row>
      )}
      {body !== "" && (
        <PageText variant="note" color="textSecondary">
          {body.trim()}
        </PageText>
      )}
    </View>
  );
}

/** Keeps a line from wrapping between a number and its fraction or unit. */
function attachUnit(amount: string): string {
  return amount.replace(/(\p{N}) /gu, "$1\u00a0");
}

const styles = StyleSheet.create({
  entry: { gap: toPoints(BODY_GAP) },
  indentedEntry: { minHeight: toPoints(PIN_DIAMETER), paddingLeft: toPoints(ENTRY_INDENT) },
  pinColumn: {
    position: "absolute",
    top: 0,
    left: 0,
    width: toPoints(PIN_DIAMETER),
    height: toPoints(PIN_DIAMETER),
  },
  bullet: {
    width: toPoints(BULLET_DIAMETER),
    height: toPoints(BULLET_DIAMETER),
    borderRadius: toPoints(BULLET_DIAMETER / 2),
    backgroundColor: lightColors.accent,
  },
  titleRow: { gap: toPoints(BLOCK_GAP) },
  amount: { maxWidth: toPoints(MAX_AMOUNT_WIDTH) },
});
