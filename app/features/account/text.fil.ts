import type { Translation } from "../../i18n/translation.ts";
import type { account as english } from "./text.en.ts";

export const account: Translation<typeof english> = {
  title: "Account",
};
