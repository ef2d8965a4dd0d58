import type { Translation } from "../../i18n/translation.ts";
import type { loans as english } from "./text.en.ts";

export const loans: Translation<typeof english> = {
  title: "Loan",
};
