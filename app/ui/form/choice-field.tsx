import type { ReactNode } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Choice, type ChoiceOption } from "../choice.tsx";
import { FieldFrame } from "./field-frame.tsx";
import { type FieldBinding, useField } from "./use-field.ts";

export interface ChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends Omit<
  FieldBinding<Values, Name>,
  "validate"
> {
  options: readonly ChoiceOption<FieldPathValue<Values, Name>>[];
  /** The error while no enabled option is chosen. */
  requiredMessage?: string;
}

/** Labelled radio rows, bound to a form. One enabled option must be chosen. */
export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  hint,
  options,
  requiredMessage,
}: ChoiceFieldProps<Values, Name>): ReactNode {
  const { t } = useTranslation();

  function validateChoice(value: unknown): string | undefined {
    const isChosen = options.some((option) => option.value === value && !option.isDisabled);
    return isChosen ? undefined : (requiredMessage ?? t("common.form.choiceRequired"));
  }

  const { value, error, setValue, frameRef } = useField({ control, name, validate: validateChoice }, () =>
    Keyboard.dismiss(),
  );
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Choice label={label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
