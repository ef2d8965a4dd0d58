import { type ReactNode, useState } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { Choice } from "../choice.tsx";
import { Sheet } from "../sheet.tsx";
import type { ChoiceFieldProps } from "./choice-field.tsx";
import { PickerField } from "./picker-field.tsx";

/** A `ChoiceField` whose options open in a sheet, for a list too long to show in the form. */
export function SelectField<Values extends FieldValues, Name extends FieldPath<Values>>({
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Name>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...fieldProps}
      describeValue={(value) => options.find((option) => option.value === value)?.label}
      onPress={() => setIsOpen(true)}
    >
      {(value, setValue) => (
        <Sheet isOpen={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <Choice
            label={fieldProps.label}
            options={options}
            value={value}
            onChange={(chosenValue) => {
              setValue(chosenValue);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </PickerField>
  );
}
