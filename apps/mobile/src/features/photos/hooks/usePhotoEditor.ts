import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { playHaptic } from "@/design-system";
import {
  createPhotoEdit,
  getNextMarkerNumber,
  type MarkerShape,
  type MaskShape,
  type PhotoEdit,
  type Shape,
} from "@/domain/photoEdit";
import {
  cropRegions,
  FULL_CROP,
  getCroppedSize,
  mapToCrop,
  mapToSource,
  type Crop,
  type Point,
  type Rectangle,
  type Size,
} from "@/domain/photoGeometry";
import { patchById, removeById } from "@/domain/recordList";
import type { Marker, Photo } from "@/domain/schemas/photo";

import { useUndoHistory, type UndoHistory } from "./useUndoHistory";
import { moveRectangle } from "../gestures/shapeTransforms";

const CROP_SHAPE_ID = "crop";
/** The side of a mask that is added without a drag, as a fraction of the photo's short edge. */
const DEFAULT_MASK_FRACTION = 0.3;

export type EditorTool = "crop" | "mask" | "marker" | "viewAngle";

/** What the canvas shows. Its shapes are in fractions of visibleCrop. */
export interface EditorScene {
  visibleCrop: Crop;
  aspectRatio: number;
  cropShape: Shape;
  masks: MaskShape[];
  markers: MarkerShape[];
}

/** Every point and rectangle that the methods take is in the coordinates of the scene. */
export interface PhotoEditor {
  edit: PhotoEdit;
  scene: EditorScene;
  tool: EditorTool;
  selectedId: string | null;
  canUndo: boolean;
  updateEdit: UndoHistory<PhotoEdit>["updateValue"];
  undoUpdate: () => void;
  selectTool: (tool: EditorTool) => void;
  selectShape: (id: string | null) => void;
  addMask: (rectangle: Rectangle) => void;
  addMaskAt: (center: Point) => void;
  addMarkerAt: (point: Point) => void;
  updateShape: (shape: Shape) => void;
  deleteShape: (id: string) => void;
}

export interface PhotoEditorOptions {
  photo: Photo;
  sourceSize: Size;
  /** The markers on the round's other photos, whose numbers are taken. */
  otherMarkers: readonly Marker[];
  initialTool: EditorTool;
}

export function usePhotoEditor({
  photo,
  sourceSize,
  otherMarkers,
  initialTool,
}: PhotoEditorOptions): PhotoEditor {
  const history = useUndoHistory(() => createPhotoEdit(photo));
  const { value: edit, updateValue: updateEdit, canUndo, undoUpdate } = history;
  const [tool, setTool] = useState(initialTool);
  const [selectedId, selectShape] = useState<string | null>(null);
  const scene = createScene(edit, tool, sourceSize);

  function createShape(rectangle: Rectangle): Shape {
    const id = createUuid();
    playHaptic();
    selectShape(id);
    return { id, ...mapToSource(rectangle, scene.visibleCrop) };
  }

  function addMask(rectangle: Rectangle): void {
    const mask: MaskShape = { ...createShape(rectangle), style: "solid" };
    updateEdit(({ masks }) => ({ masks: [...masks, mask] }));
  }

  return {
    edit,
    scene,
    tool,
    selectedId,
    canUndo,
    updateEdit,
    undoUpdate,
    selectShape,
    addMask,
    selectTool(selectedTool) {
      setTool(selectedTool);
      selectShape(null);
    },
    addMaskAt(center) {
      const w = DEFAULT_MASK_FRACTION * Math.min(1, 1 / scene.aspectRatio);
      const h = w * scene.aspectRatio;
      addMask(moveRectangle({ x: -w / 2, y: -h / 2, w, h }, center));
    },
    addMarkerAt(point) {
      const shape = createShape({ ...point, w: 0, h: 0 });
      updateEdit(({ markers }) => {
        const n = getNextMarkerNumber([...otherMarkers, ...markers]);
        return { markers: [...markers, { ...shape, n, label: "" }] };
      });
    },
    updateShape(shape) {
      const rectangle = mapToSource(shape, scene.visibleCrop);
      selectShape(shape.id);
      updateEdit(({ crop, masks, markers }) => ({
        crop: shape.id === CROP_SHAPE_ID ? { ...crop, ...rectangle } : crop,
        masks: patchById(masks, shape.id, rectangle),
        markers: patchById(markers, shape.id, rectangle),
      }));
    },
    deleteShape: (id) =>
      updateEdit(({ masks, markers }) => ({
        masks: removeById(masks, id),
        markers: removeById(markers, id),
      })),
  };
}

/** The crop tool shows the whole source, and every other tool shows the result. */
function createScene(
  { crop, masks, markers }: PhotoEdit,
  tool: EditorTool,
  sourceSize: Size
): EditorScene {
  const visibleCrop = tool === "crop" ? { ...FULL_CROP, quarterTurns: crop.quarterTurns } : crop;
  const { width, height } = getCroppedSize(sourceSize, visibleCrop);
  return {
    visibleCrop,
    aspectRatio: width / height,
    cropShape: { ...mapToCrop(crop, visibleCrop), id: CROP_SHAPE_ID },
    masks: cropRegions(masks, visibleCrop),
    markers: cropRegions(markers, visibleCrop),
  };
}
