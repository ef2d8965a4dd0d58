import type { Translation } from "../../i18n/translation.ts";
import type { creditLine as english } from "./text.en.ts";

export const creditLine: Translation<typeof english> = {
  title: "Credit line",
};
