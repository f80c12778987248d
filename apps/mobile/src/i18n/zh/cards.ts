import type { cards as english } from "../en/cards";
import type { Translation } from "../Translation";

export const cards: Translation<typeof english> = {};
