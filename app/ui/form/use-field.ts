import { type RefObject, useImperativeHandle, useRef } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { HostInstance } from "react-native";
import { type AnyRefusal, describeRefusal } from "../../i18n/describe-refusal.ts";
import { useScrollIntoView } from "../scroll-area.tsx";

/** A message that states the fix, a refusal from a core rule, or undefined for a valid value. */
export type ValidationResult = string | AnyRefusal | undefined;

export interface FieldBinding<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  label: string;
  hint?: string;
  validate?: (value: FieldPathValue<Values, Name>, values: Values) => ValidationResult;
}

interface BoundField<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: unknown) => void;
  markTouched: () => void;
  frameRef: RefObject<HostInstance | null>;
  scrollToField: () => void;
}

/** Binds a control to its form. When it has the form's first error, `focusControl` runs and it scrolls into view. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
  { control, name, validate }: Pick<FieldBinding<Values, Name>, "control" | "name" | "validate">,
  focusControl: () => void,
): BoundField<FieldPathValue<Values, Name>> {
  const { t } = useTranslation();
  const frameRef = useRef<HostInstance>(null);
  const scrollIntoView = useScrollIntoView();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value, values) => {
        const result = validate?.(value, values);
        return typeof result === "object" ? describeRefusal(t, result) : result;
      },
    },
  });
  const { ref: registerControl, value, onChange, onBlur } = field;
  const scrollToField = (): void => scrollIntoView(frameRef);

  useImperativeHandle(registerControl, () => ({
    focus: () => {
      focusControl();
      scrollToField();
    },
  }));

  return {
    value,
    error: fieldState.error?.message,
    setValue: onChange,
    markTouched: onBlur,
    frameRef,
    scrollToField,
  };
}
