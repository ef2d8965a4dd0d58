import type { FieldValues, UseFormReturn } from "react-hook-form";
import type { Session } from "./session.ts";

/** An unconfirmed form, kept on the phone alone. Several screens may each edit a part of it. */
export interface DraftDefinition<Values extends FieldValues> {
  /** Unique among drafts and stored values. */
  name: string;
  /** JSON values, so "nothing chosen" is null and not undefined. */
  emptyValues: Values;
  /** Keeps the draft in memory only, because stored drafts are not encrypted. */
  isSensitive?: boolean;
}

type Store = Session["storedValues"];

export function getDraftStore(session: Session, { isSensitive }: DraftDefinition<FieldValues>): Store {
  return isSensitive ? session.memoryValues : session.storedValues;
}

export function getSavedValues<Values extends FieldValues>(
  store: Store,
  { name }: DraftDefinition<Values>,
): Partial<Values> | undefined {
  return store.getState()[name] as Partial<Values> | undefined;
}

export function readDraft<Values extends FieldValues>(
  store: Store,
  definition: DraftDefinition<Values>,
): Values {
  return { ...definition.emptyValues, ...getSavedValues(store, definition) };
}

export function updateDraft<Values extends FieldValues>(
  store: Store,
  definition: DraftDefinition<Values>,
  changes: Partial<Values>,
): void {
  store.setState({ [definition.name]: { ...getSavedValues(store, definition), ...changes } });
}

export function discardDraft(store: Store, { name }: DraftDefinition<FieldValues>): void {
  store.setState({ [name]: undefined });
}

/** Saves each edit of `form`, and resets it when another screen changes the draft. Returns the unsubscribe function. */
export function bindFormToDraft<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "subscribe" | "getValues" | "reset">,
  store: Store,
  definition: DraftDefinition<Values>,
): () => void {
  const serializeDraft = (): string => JSON.stringify(readDraft(store, definition));
  const serializeForm = (): string => JSON.stringify(form.getValues());

  const unsubscribeFromForm = form.subscribe({
    formState: { values: true },
    callback: () => {
      // Parsing makes a copy, since the form mutates its values in place.
      if (serializeForm() !== serializeDraft()) updateDraft(store, definition, JSON.parse(serializeForm()));
    },
  });
  const unsubscribeFromStore = store.subscribe(() => {
    if (serializeForm() !== serializeDraft()) form.reset(readDraft(store, definition));
  });

  return () => {
    unsubscribeFromForm();
    unsubscribeFromStore();
  };
}
