import type { alterations as english } from "../en/alterations";
import type { Translation } from "../Translation";

export const alterations: Translation<typeof english> = {};
