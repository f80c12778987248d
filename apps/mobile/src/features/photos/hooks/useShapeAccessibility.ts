import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type AccessibilityProps } from "react-native";

import type { Shape } from "@/domain/photoEdit";
import type { Rectangle } from "@/domain/photoGeometry";

import type { PhotoEditor } from "./usePhotoEditor";
import { MOVE_HANDLE, moveRectangle, scaleRectangle } from "../gestures/shapeTransforms";

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.2;

const ADJUSTMENTS = {
  moveUp: (shape: Shape) => moveRectangle(shape, { x: 0, y: -MOVE_STEP }),
  moveDown: (shape: Shape) => moveRectangle(shape, { x: 0, y: MOVE_STEP }),
  moveLeft: (shape: Shape) => moveRectangle(shape, { x: -MOVE_STEP, y: 0 }),
  moveRight: (shape: Shape) => moveRectangle(shape, { x: MOVE_STEP, y: 0 }),
  enlarge: (shape: Shape) => scaleRectangle(shape, MOVE_HANDLE, SCALE_STEP),
  shrink: (shape: Shape) => scaleRectangle(shape, MOVE_HANDLE, 1 / SCALE_STEP),
} as const;

type ActionName = keyof typeof ADJUSTMENTS | "activate" | "delete";

const MOVE_ACTIONS: ActionName[] = ["moveUp", "moveDown", "moveLeft", "moveRight"];
const ACTION_NAMES: Record<"crop" | "mask" | "marker", ActionName[]> = {
  crop: [...MOVE_ACTIONS, "enlarge", "shrink"],
  mask: ["activate", ...MOVE_ACTIONS, "enlarge", "shrink", "delete"],
  marker: ["activate", ...MOVE_ACTIONS, "delete"],
};

type GetAccessibilityProps = (
  tool: keyof typeof ACTION_NAMES,
  shape: Shape,
  name: string
) => AccessibilityProps;

/** Returns the props through which a screen reader selects, moves, resizes and deletes a shape. */
export function useShapeAccessibility(editor: PhotoEditor): GetAccessibilityProps {
  const { t } = useTranslation();

  function describeRectangle({ x, y, w, h }: Rectangle): string {
    const position = t("photos.shape.position", {
      x: toPercent(x + w / 2),
      y: toPercent(y + h / 2),
    });
    const size = t("photos.shape.size", { width: toPercent(w), height: toPercent(h) });
    return w === 0 ? position : `${position}, ${size}`;
  }

  function getActionLabel(actionName: ActionName): string {
    if (actionName === "activate") return t("common.edit");
    return actionName === "delete" ? t("common.delete") : t(`photos.shape.${actionName}`);
  }

  function runAction(actionName: ActionName, shape: Shape): void {
    if (actionName === "activate") return editor.selectShape(shape.id);
    if (actionName === "delete") return editor.deleteShape(shape.id);
    const rectangle = ADJUSTMENTS[actionName](shape);
    editor.updateShape({ ...rectangle, id: shape.id });
    AccessibilityInfo.announceForAccessibility(describeRectangle(rectangle));
  }

  return (tool, shape, name) => {
    if (tool !== editor.tool) return { "aria-hidden": true };
    return {
      accessible: true,
      role: "button",
      "aria-label": `${name}, ${describeRectangle(shape)}`,
      accessibilityActions: ACTION_NAMES[tool].map((actionName) => ({
        name: actionName,
        label: getActionLabel(actionName),
      })),
      onAccessibilityAction: ({ nativeEvent }) =>
        runAction(nativeEvent.actionName as ActionName, shape),
    };
  };
}

function toPercent(fraction: number): number {
  return Math.round(fraction * 100);
}
