import { fireEvent, screen, within } from "@testing-library/react-native";

import type { ProjectRecords } from "@/domain/journal";

import type { FakeServices } from "./createFakeServices";
import { flushTasks, openFitting, pressButton } from "./renderApp";

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Launches the app and starts a card of round 1. */
export async function openCardBuilder(records: ProjectRecords): Promise<FakeServices> {
  const services = await openFitting(records);
  await pressButton("Make card");
  return services;
}

/** Sends a native event, which Jest's renderer never sends itself, to the page being captured. */
export async function emitCaptureEvent(
  testId: "card-page" | "card-photo",
  eventName: "layout" | "display" | "error",
  nativeEvent = {}
): Promise<void> {
  const target = within(screen.getByTestId("capture-target", INCLUDE_HIDDEN));
  fireEvent(target.getByTestId(testId, INCLUDE_HIDDEN), eventName, { nativeEvent });
  await flushTasks();
}

/** Presses an action that captures the card, and lays out its first page. */
export async function startImageExport(action: "Save image" | "Share"): Promise<void> {
  await pressButton(action);
  await emitCaptureEvent("card-page", "layout", { layout: { width: 540, height: 900 } });
}
