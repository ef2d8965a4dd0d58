import type { Translation } from "../../i18n/translation.ts";
import type { raffle as english } from "./text.en.ts";

export const raffle: Translation<typeof english> = {
  title: "Raffle",
};
