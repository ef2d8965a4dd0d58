import type { Translation } from "../../i18n/translation.ts";
import type { activity as english } from "./text.en.ts";

export const activity: Translation<typeof english> = {
  title: "Aktibidad",
};
