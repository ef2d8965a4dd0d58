import { createFormControl } from "react-hook-form";
import { expect, test } from "vitest";
import { createStore } from "zustand";
import { bindFormToDraft, discardDraft, getSavedValues, readDraft, updateDraft } from "./draft.ts";

const LOAN_DRAFT = { name: "loan", emptyValues: { price: "", store: null } };

function createBoundForm() {
  const store = createStore(() => ({}));
  const form = createFormControl({ defaultValues: readDraft(store, LOAN_DRAFT) });
  bindFormToDraft(form, store, LOAN_DRAFT);
  form.setValue("price", "12,000");
  return { store, form };
}

test("an edit is saved to the draft", () => {
  expect(readDraft(createBoundForm().store, LOAN_DRAFT)).toEqual({ price: "12,000", store: null });
});

test("a change from another screen reaches the form, and keeps what was typed", () => {
  const { store, form } = createBoundForm();
  updateDraft(store, LOAN_DRAFT, { store: { id: "1" } });
  expect(form.getValues()).toEqual({ price: "12,000", store: { id: "1" } });
});

test("a form that is still mounted does not save a discarded draft again", () => {
  const { store } = createBoundForm();
  discardDraft(store, LOAN_DRAFT);
  expect(getSavedValues(store, LOAN_DRAFT)).toBeUndefined();
});
