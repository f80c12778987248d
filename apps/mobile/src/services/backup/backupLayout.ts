export const JOURNAL_FILE_NAME = "journal.json";

/**
 * Photos sit in a subdirectory because on Android the ZIP library rewrites the archive's index
 * after each top-level entry, which takes quadratic time.
 */
export const PHOTO_DIRECTORY_PATH = "photos/";
