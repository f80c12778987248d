import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/design-system";

import { Toolbar, ToolbarButton } from "./Toolbar";
import type { EditorTool, PhotoEditor } from "../hooks/usePhotoEditor";

const TOOLS: { tool: EditorTool; icon: IconName; selectedIcon: IconName }[] = [
  { tool: "crop", icon: "crop-outline", selectedIcon: "crop" },
  { tool: "mask", icon: "eye-off-outline", selectedIcon: "eye-off" },
  { tool: "marker", icon: "location-outline", selectedIcon: "location" },
  { tool: "viewAngle", icon: "pricetag-outline", selectedIcon: "pricetag" },
];

export function EditorToolbar({ editor }: { editor: PhotoEditor }): ReactElement {
  const { t } = useTranslation();
  return (
    <Toolbar>
      {TOOLS.map(({ tool, icon, selectedIcon }) => (
        <ToolbarButton
          key={tool}
          role="radio"
          icon={tool === editor.tool ? selectedIcon : icon}
          label={t(`photos.editor.tool.${tool}`)}
          isChecked={tool === editor.tool}
          onPress={() => editor.selectTool(tool)}
        />
      ))}
      <ToolbarButton
        icon="arrow-undo-outline"
        label={t("common.undo")}
        isDisabled={!editor.canUndo}
        onPress={editor.undoUpdate}
      />
    </Toolbar>
  );
}
