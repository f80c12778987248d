import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Point } from "@/domain/photoGeometry";

import { flushTasks } from "./renderApp";

/** A 3:4 photo fills this viewport exactly in every tool but Crop. */
const VIEWPORT = { width: 300, height: 400 };

export async function tapCanvas(point: Point): Promise<void> {
  await fireCanvasGesture("editor-tap", [point]);
}

export async function dragOnCanvas(
  from: Point,
  to: Point,
  finalState: State = State.END
): Promise<void> {
  await fireCanvasGesture("editor-drag", [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    { state: State.ACTIVE, ...to },
    { state: finalState, ...to },
  ]);
}

async function fireCanvasGesture(testId: string, events: object[]): Promise<void> {
  fireEvent(await screen.findByTestId("editor-canvas"), "layout", {
    nativeEvent: { layout: VIEWPORT },
  });
  await fireGesture(testId, events);
}

export async function fireGesture(testId: string, events: object[]): Promise<void> {
  // Reanimated starts a mapper in one frame and updates its derived value in the next.
  await flushTasks();
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushTasks();
}
