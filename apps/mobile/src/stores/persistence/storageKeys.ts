export const MANIFEST_KEY = "journal/manifest";
export const CHUNK_KEY_PREFIX = "journal/chunks/";
export const PREFERENCES_KEY = "preferences";
export const FITTING_DRAFT_KEY = "fittingDraft";
