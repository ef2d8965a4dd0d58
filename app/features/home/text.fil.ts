import type { Translation } from "../../i18n/translation.ts";
import type { home as english } from "./text.en.ts";

export const home: Translation<typeof english> = {
  title: "Home",
};
