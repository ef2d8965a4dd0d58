import type { Day } from "@lending/core/day.ts";
import type { Language } from "@lending/core/language.ts";
import { createInstance, type i18n } from "i18next";
import { createFormatters, type Formatters, type FormatValues } from "./formatters.ts";
import { ENGLISH } from "./resources.en.ts";
import { FILIPINO } from "./resources.fil.ts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
    interpolationFormatTypeMap: FormatValues;
  }
}

export interface Localization {
  i18n: i18n;
  formatters: Formatters;
}

export async function createLocalization(
  getLanguage: () => Language,
  getToday: () => Day,
): Promise<Localization> {
  const i18n = createInstance();
  const t = await i18n.init({
    lng: getLanguage(),
    fallbackLng: false,
    resources: { en: { translation: ENGLISH }, fil: { translation: FILIPINO } },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  const formatters = createFormatters({ t, getLanguage, getToday });
  for (const [name, formatValue] of Object.entries(formatters))
    i18n.services.formatter?.add(name, formatValue);
  return { i18n, formatters };
}
