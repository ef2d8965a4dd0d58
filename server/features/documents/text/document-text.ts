import type { Language } from "@lending/core/language.ts";
import { en } from "./en.ts";
import { fil } from "./fil.ts";

export type DocumentText = typeof en;

export const TEXT_BY_LANGUAGE: Record<Language, DocumentText> = { en, fil };
