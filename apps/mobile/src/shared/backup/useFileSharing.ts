import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/design-system";

interface FileSharing {
  isSharing: boolean;
  startSharing: () => Promise<void>;
}

/** Runs shareFile and shows its failure as a toast. */
export function useFileSharing(shareFile: () => Promise<void>): FileSharing {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function startSharing(): Promise<void> {
    setIsSharing(true);
    try {
      await shareFile();
    } catch {
      showToast({ message: t("backup.shareFailed"), isError: true });
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, startSharing };
}
