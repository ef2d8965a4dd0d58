import type { Translation } from "../../i18n/translation.ts";
import type { notifications as english } from "./text.en.ts";

export const notifications: Translation<typeof english> = {
  title: "Mga abiso",
};
