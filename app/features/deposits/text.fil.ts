import type { Translation } from "../../i18n/translation.ts";
import type { deposits as english } from "./text.en.ts";

export const deposits: Translation<typeof english> = {
  title: "Time deposit",
};
