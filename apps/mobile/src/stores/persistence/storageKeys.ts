export const MANIFEST_KEY = "journal/manifest";
export const CHUNK_KEY_PREFIX = "journal/chunks/";
export const PREFERENCES_KEY = "preferences";
export const FITTING_DRAFT_KEY = "fittingDraft";
/** Present from the start of Delete all until its last step. */
export const PENDING_DELETION_KEY = "pendingDeletion";
/** Present while the photo directory may still hold files of a replaced, unreadable journal. */
export const PENDING_QUARANTINE_KEY = "pendingQuarantine";
