import { z } from "zod";

export const MAX_TITLE_LENGTH = 80;
export const MAX_LINE_LENGTH = 200;
export const MAX_FREE_TEXT_LENGTH = 20_000;

export const idSchema = z.string().min(1).max(64);
export const timestampSchema = z.iso.datetime();
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const lineSchema = z.string().trim().max(MAX_LINE_LENGTH);
export const freeTextSchema = z.string().max(MAX_FREE_TEXT_LENGTH);

export const languageSchema = z.enum(["en", "zh"]);
export type Language = z.infer<typeof languageSchema>;
