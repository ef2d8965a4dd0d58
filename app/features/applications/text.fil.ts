import type { Translation } from "../../i18n/translation.ts";
import type { applications as english } from "./text.en.ts";

export const applications: Translation<typeof english> = {
  title: "Application",
};
