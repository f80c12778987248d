import type { dictation as english } from "../en/dictation";
import type { Translation } from "../Translation";

export const dictation: Translation<typeof english> = {};
