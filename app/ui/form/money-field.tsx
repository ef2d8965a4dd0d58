import { parseAmount } from "@lending/core/money-text.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { Text } from "../text.tsx";
import { Field, type FieldProps } from "./field.tsx";
import type { ValidationResult } from "./use-field.ts";

type MoneyFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Omit<
  FieldProps<Values, Name>,
  "validate"
> & {
  /** Accepts empty text. */
  isOptional?: boolean;
  /** Runs only for text that is a well-formed amount. */
  validate?: (amount: Centavos, values: Values) => ValidationResult;
};

/** The amount in a `MoneyField`'s text, or undefined while the text is not one. */
export function readAmount(text: string): Centavos | undefined {
  const amount = parseAmount(text);
  return typeof amount === "number" ? amount : undefined;
}

/** The form holds the text as typed. Convert it with `readAmount`. */
export function MoneyField<Values extends FieldValues, Name extends FieldPath<Values>>({
  isOptional = false,
  validate,
  ...fieldProps
}: MoneyFieldProps<Values, Name>): ReactNode {
  return (
    <Field
      variant="title"
      inputMode="decimal"
      maxLength={20}
      leading={
        <Text aria-hidden variant="title" color="textMuted">
          ₱
        </Text>
      }
      validate={(text, values) => {
        if (isOptional && text === "") return undefined;
        const amount = parseAmount(text);
        return typeof amount === "number" ? validate?.(amount, values) : amount;
      }}
      {...fieldProps}
    />
  );
}
