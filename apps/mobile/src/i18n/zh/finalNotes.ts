import type { finalNotes as english } from "../en/finalNotes";
import type { Translation } from "../Translation";

export const finalNotes: Translation<typeof english> = {};
