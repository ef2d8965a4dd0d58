import { useTranslation } from "react-i18next";
import { useRuntime } from "../runtime/contexts.ts";
import type { Formatters } from "./formatters.ts";

/** Formats a value that stands alone: `format.day(dueDate)`. Inside a sentence, use a placeholder. */
export function useFormat(): Formatters {
  // Renders the caller again when the language changes.
  useTranslation();
  return useRuntime().formatters;
}
