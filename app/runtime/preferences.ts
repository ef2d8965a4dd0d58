import type { Language } from "@lending/core/language.ts";
import type { StoreApi } from "zustand";
import { type KeyValueStorage, loadPersistedStore } from "./persisted-store.ts";

/** What belongs to the phone and not to a customer. It survives sign-out. */
export interface Preferences {
  language: Language;
  /** The language was chosen on this phone, and the server has not stored it yet. */
  isLanguageUnsaved: boolean;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

export function loadPreferences(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  return loadPersistedStore<Preferences>(storage, "preferences", {
    language: "en",
    isLanguageUnsaved: false,
    clockOffsetMs: 0,
  });
}

export function getUnsavedLanguage({ language, isLanguageUnsaved }: Preferences): Language | undefined {
  return isLanguageUnsaved ? language : undefined;
}
