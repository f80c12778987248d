import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";

import type { SystemSettings } from "../systemSettings";

export const nativeSystemSettings: SystemSettings = { openAppSettings: openSettings, getLocales };
