import { startTransition, useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/**
 * Like `useWatch`, but renders the caller in a transition, so a typed character shows before the figures that
 * depend on it. The result can lag behind the form: submit the values that `handleSubmit` passes.
 */
export function useDeferredValues<Values extends FieldValues>({
  getValues,
  subscribe,
}: UseFormReturn<Values>): Values {
  const [values, setValues] = useState(() => getValues());
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => startTransition(() => setValues(getValues())),
      }),
    [getValues, subscribe],
  );
  return values;
}
