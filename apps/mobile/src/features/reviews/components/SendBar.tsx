import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, BottomBar, Button, Column, useAnnouncement } from "@/design-system";
import type { ReviewDraft } from "@/domain/reviewSelection";
import { isRequestTooLarge } from "@/services/api/apiClient";

import type { QuotaStatus } from "../hooks/useQuotaStatus";
import type { SubmissionStatus } from "../hooks/useReviewSubmission";

interface SendBarProps {
  draft: ReviewDraft;
  quotaStatus: QuotaStatus;
  submissionStatus: SubmissionStatus;
  onSend: () => void;
}

export function SendBar({
  draft,
  quotaStatus: { providerName, resetMessage },
  submissionStatus,
  onSend,
}: SendBarProps): ReactElement {
  const { t } = useTranslation();

  function getDisabledReason(): string | undefined {
    if (resetMessage) return t("reviews.quota.exhausted", { resetMessage });
    if (draft.sentFields.length + draft.sentPhotoIds.length === 0) {
      return t("reviews.request.nothingSelected");
    }
    return isRequestTooLarge(draft.request) ? t("reviews.request.tooLarge") : undefined;
  }

  const disabledReason = getDisabledReason();
  useAnnouncement(disabledReason);
  const notice = providerName
    ? t("reviews.request.notice", { providerName })
    : t("reviews.request.noticeWithoutProvider");
  return (
    <BottomBar>
      <Column fill gap="sm">
        {!disabledReason && submissionStatus === "offline" && (
          <Banner
            tone="error"
            icon="cloud-offline-outline"
            message={t("reviews.request.offline")}
          />
        )}
        {disabledReason ? (
          <Banner tone="warning" message={disabledReason} />
        ) : (
          <Banner icon="cloud-upload-outline" message={notice} />
        )}
        <Button
          label={t("reviews.request.send")}
          isDisabled={disabledReason !== undefined}
          isLoading={submissionStatus === "submitting"}
          onPress={onSend}
        />
      </Column>
    </BottomBar>
  );
}
