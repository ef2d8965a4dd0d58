import type { Language } from "@lending/core/language.ts";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useIsOnline } from "../api/use-is-online.ts";
import { useUpdateMe } from "../api/use-me.ts";
import { useRuntime } from "../runtime/contexts.ts";
import { getUnsavedLanguage } from "../runtime/preferences.ts";

/** Each in its own language, so that a reader of either finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", fil: "Filipino" };

/** `chooseLanguage` applies at once, also offline and before sign-in. */
export function useLanguage(): { language: Language; chooseLanguage: (language: Language) => void } {
  const { preferences } = useRuntime();
  return {
    language: useStore(preferences, (state) => state.language),
    chooseLanguage: (language) => preferences.setState({ language, isLanguageUnsaved: true }),
  };
}

/** Stores a language chosen on this phone with the signed-in customer, as soon as the app is online. */
export function useLanguageSync(): void {
  const { preferences } = useRuntime();
  const unsavedLanguage = useStore(preferences, getUnsavedLanguage);
  const isOnline = useIsOnline();
  const { mutate: updateMe } = useUpdateMe();
  useEffect(() => {
    if (!unsavedLanguage || !isOnline) return;
    updateMe(
      { body: { language: unsavedLanguage } },
      { onSuccess: () => preferences.setState({ isLanguageUnsaved: false }) },
    );
  }, [unsavedLanguage, isOnline, updateMe, preferences]);
}
