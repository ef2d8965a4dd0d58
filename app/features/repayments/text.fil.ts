import type { Translation } from "../../i18n/translation.ts";
import type { repayments as english } from "./text.en.ts";

export const repayments: Translation<typeof english> = {
  title: "Bayad",
};
