import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";

import { PreviewShell } from "./shell/PreviewShell";

/** Skia reads CanvasKit when it is imported, so the app is imported only after that has loaded. */
async function startApp(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { PreviewApp } = await import("./PreviewApp");
  registerRootComponent(PreviewApp);
}

// The shell shows "/?app" in a frame, so the app's window has the size of a phone.
if (new URLSearchParams(location.search).has("app")) void startApp();
else registerRootComponent(PreviewShell);
