import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useSheetProps } from "@/design-system";
import { findById } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { useProjectRecords } from "@/stores/AppStores";

import { ReviewRequestForm } from "../components/ReviewRequestForm";

export function ReviewRequestScreen({
  navigation,
  route,
}: ScreenProps<"ReviewRequest">): ReactElement | null {
  const { projectId, fittingId } = route.params;
  const records = useProjectRecords(projectId);
  const sheetProps = useSheetProps();
  const insets = useSafeAreaInsets();
  const fitting = records && findById(records.fittings, fittingId);
  if (!fitting) return null;
  return (
    <BottomSheet {...sheetProps} onClose={() => navigation.goBack()}>
      <BottomSheetScrollView
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: insets.bottom + spacing.screen,
        }}
      >
        <ReviewRequestForm
          records={records}
          fitting={fitting}
          onSent={(reviewId) => navigation.replace("ReviewResult", { projectId, reviewId })}
        />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
