import type { Translation } from "../../i18n/translation.ts";
import type { products as english } from "./text.en.ts";

export const products: Translation<typeof english> = {
  title: "Mga produkto",
};
