import type { Translation } from "../../i18n/translation.ts";
import type { payouts as english } from "./text.en.ts";

export const payouts: Translation<typeof english> = {
  title: "Payout",
};
