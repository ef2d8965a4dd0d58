import type { Translation } from "../../i18n/translation.ts";
import type { kyc as english } from "./text.en.ts";

export const kyc: Translation<typeof english> = {
  title: "I-set up ang profile mo",
};
