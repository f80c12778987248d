import type { projectCopy as english } from "../en/projectCopy";
import type { Translation } from "../Translation";

export const projectCopy: Translation<typeof english> = {};
