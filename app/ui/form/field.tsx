import { type ReactNode, useRef } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { FieldFrame } from "./field-frame.tsx";
import { Input, type InputInstance, type InputProps } from "./input.tsx";
import { type FieldBinding, useField } from "./use-field.ts";

export type FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = FieldBinding<
  Values,
  Name
> &
  Omit<InputProps, "ref" | "value" | "onFocus" | "onBlur"> & {
    /** Applied to each edit, before the form stores it. */
    normalizeText?: (text: string) => string;
  };

/** A labelled text input, bound to a string value of a form. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  label,
  hint,
  normalizeText,
  onChangeText,
  ...inputProps
}: FieldProps<Values, Name>): ReactNode {
  const inputRef = useRef<InputInstance>(null);
  const { value, error, setValue, markTouched, frameRef, scrollToField } = useField(
    { control, name, validate },
    () => inputRef.current?.focus(),
  );

  // An error makes the frame taller, which can push it behind the keyboard.
  function handleLayout(): void {
    if (inputRef.current?.isFocused()) scrollToField();
  }

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error} onLayout={handleLayout}>
      <Input
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        value={value}
        onChangeText={(typedText) => {
          const text = normalizeText?.(typedText) ?? typedText;
          setValue(text);
          onChangeText?.(text);
        }}
        onFocus={scrollToField}
        onBlur={markTouched}
        {...inputProps}
      />
    </FieldFrame>
  );
}
