import type { fitGuide as english } from "../en/fitGuide";
import type { Translation } from "../Translation";

export const fitGuide: Translation<typeof english> = {};
