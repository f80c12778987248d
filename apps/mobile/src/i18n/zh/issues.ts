import type { issues as english } from "../en/issues";
import type { Translation } from "../Translation";

export const issues: Translation<typeof english> = {};
