import { useEffect, useMemo } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import { useStore } from "zustand";
import { useSession } from "./contexts.ts";
import {
  bindFormToDraft,
  type DraftDefinition,
  discardDraft,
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
  const { storedValues } = useSession();
  const savedValues = useStore(storedValues, () => getSavedValues(storedValues, definition));
  return {
    values: useMemo(() => ({ ...definition.emptyValues, ...savedValues }), [definition, savedValues]),
    isStarted: savedValues !== undefined,
    updateDraft: (changes) => updateDraft(storedValues, definition, changes),
    discardDraft: () => discardDraft(storedValues, definition),
  };
}

/** `useForm` for a draft. `definition` must be a module-level constant. */
export function useDraftForm<Values extends FieldValues>(
  definition: DraftDefinition<Values>,
): UseFormReturn<Values> {
  const { storedValues } = useSession();
  const form = useForm<Values>({
    defaultValues: readDraft(storedValues, definition) as DefaultValues<Values>,
  });
  useEffect(() => bindFormToDraft(form, storedValues, definition), [form, storedValues, definition]);
  return form;
}
