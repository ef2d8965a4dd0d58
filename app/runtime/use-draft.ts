import { useEffect, useMemo } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import { useStore } from "zustand";
import { useSession } from "./contexts.ts";
import {
  bindFormToDraft,
  type DraftDefinition,
  discardDraft,
  getDraftStore,
  getSavedValues,
  readDraft,
  updateDraft,
} from "./draft.ts";

interface Draft<Values> {
  values: Values;
  /** The customer has entered something. */
  isStarted: boolean;
  updateDraft: (changes: Partial<Values>) => void;
  discardDraft: () => void;
}

export function useDraft<Values extends FieldValues>(definition: DraftDefinition<Values>): Draft<Values> {
  const store = getDraftStore(useSession(), definition);
  const savedValues = useStore(store, () => getSavedValues(store, definition));
  return {
    values: useMemo(() => ({ ...definition.emptyValues, ...savedValues }), [definition, savedValues]),
    isStarted: savedValues !== undefined,
    updateDraft: (changes) => updateDraft(store, definition, changes),
    discardDraft: () => discardDraft(store, definition),
  };
}

/** Unlike `useDraft`, it does not render its component again for each keystroke. */
export function useIsDraftFieldFilled<Values extends FieldValues>(
  definition: DraftDefinition<Values>,
  fieldName: keyof Values,
): boolean {
  const store = getDraftStore(useSession(), definition);
  return useStore(store, () => readDraft(store, definition)[fieldName] !== definition.emptyValues[fieldName]);
}

/** `useForm` for a draft. `definition` must be a module-level constant. */
export function useDraftForm<Values extends FieldValues>(
  definition: DraftDefinition<Values>,
): UseFormReturn<Values> {
  const store = getDraftStore(useSession(), definition);
  const form = useForm<Values>({
    defaultValues: readDraft(store, definition) as DefaultValues<Values>,
  });
  useEffect(() => bindFormToDraft(form, store, definition), [form, store, definition]);
  return form;
}
