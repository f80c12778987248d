import BottomSheet from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";

import { Column, useSheetProps } from "@/design-system";
import { findById } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { useProjectRecords } from "@/stores/AppStores";

import { ReviewRequestForm } from "../components/ReviewRequestForm";

/** A fixed height keeps the checkboxes in position when a row or a banner appears. */
const SNAP_POINTS = ["95%"];

export function ReviewRequestScreen({
  navigation,
  route,
}: ScreenProps<"ReviewRequest">): ReactElement | null {
  const { projectId, fittingId, compareFittingId, retryReviewId } = route.params;
  const records = useProjectRecords(projectId);
  const sheetProps = useSheetProps();
  const fitting = records && findById(records.fittings, fittingId);
  if (!fitting) return null;

  function openResult(reviewId: string): void {
    // If the user has closed the sheet meanwhile, replace would remove the screen beneath it.
    if (navigation.isFocused()) navigation.replace("ReviewResult", { projectId, reviewId });
  }

  return (
    <BottomSheet
      {...sheetProps}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      onClose={() => navigation.goBack()}
    >
      <Column fill onAccessibilityEscape={() => navigation.goBack()}>
        <ReviewRequestForm
          target={{
            records,
            fitting,
            compareFitting: findById(records.fittings, compareFittingId),
          }}
          retryReview={findById(records.reviews, retryReviewId)}
          onHideFace={(photoId) =>
            navigation.navigate("PhotoEditor", { projectId, photoId, tool: "mask" })
          }
          onSubmitted={openResult}
        />
      </Column>
    </BottomSheet>
  );
}
