import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useToast } from "@/design-system";
import { storeCard, type CardSettings } from "@/domain/cardSettings";
import { useServices } from "@/services/DeviceServices";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";

import type { CardOutput } from "../cardOutput";
import { useCardImages } from "./useCardImages";
import type { CaptureRequest } from "../components/CaptureTarget";

export const CARD_ACTIONS = ["copy", "save", "share"] as const;
type CardAction = (typeof CARD_ACTIONS)[number];

type ActionResult = "completed" | "cancelled" | "denied" | "failed";
type ActionStatus = "idle" | "running" | "denied";

interface CardActions {
  status: ActionStatus;
  captureRequest: CaptureRequest | null;
  /** Runs the action, and stores the card if the action completes. */
  runAction: (action: CardAction) => Promise<void>;
}

export function useCardActions(
  projectId: string,
  settings: CardSettings,
  { text, pages }: CardOutput
): CardActions {
  const { t } = useTranslation();
  const { clipboard, photoLibrary, shareSheet } = useServices();
  const showToast = useToast();
  const updateProject = useProjectUpdate(projectId);
  const { captureRequest, createImages, deleteImages } = useCardImages();
  const [status, setStatus] = useState<ActionStatus>("idle");

  // The user may grant the permission while the app is in the background. The next save asks again.
  useEffect(() => {
    if (status !== "denied") return;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") setStatus("idle");
    });
    return () => subscription.remove();
  }, [status]);

  async function copyText(): Promise<ActionResult> {
    await clipboard.copyText(text);
    showToast({ message: t("cards.copied") });
    return "completed";
  }

  async function saveImages(): Promise<ActionResult> {
    const uris = await createImages(pages);
    if (!uris) return "cancelled";
    if ((await photoLibrary.saveImages(uris)) === "denied") return "denied";
    showToast({ message: t("cards.saved", { count: uris.length }) });
    return "completed";
  }

  async function shareImages(): Promise<ActionResult> {
    const uris = await createImages(pages);
    if (!uris) return "cancelled";
    const result = await shareSheet.shareFiles(uris, "image/png");
    return result === "cancelled" ? "cancelled" : "completed";
  }

  async function runAction(action: CardAction): Promise<void> {
    setStatus("running");
    const handlers = { copy: copyText, save: saveImages, share: shareImages };
    const result = await handlers[action]().catch((): ActionResult => "failed");
    if (result === "failed") showToast({ message: t(`cards.failure.${action}`), isError: true });
    if (result === "completed") {
      await updateProject((records, context) => storeCard(records, settings, context));
    }
    // On Android the receiving app reads the files after the share sheet has closed.
    const areImagesInUse = action === "share" && result === "completed";
    if (!areImagesInUse) await deleteImages();
    setStatus(result === "denied" ? "denied" : "idle");
  }

  return { status, captureRequest, runAction };
}
