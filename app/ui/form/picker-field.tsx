import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Icon } from "../icon.tsx";
import { Fill } from "../layout.tsx";
import { Text } from "../text.tsx";
import { useTheme } from "../theme.tsx";
import { SPACE } from "../tokens.ts";
import { Touchable } from "../touchable.tsx";
import { FieldFrame } from "./field-frame.tsx";
import { INPUT_BOX_STYLE } from "./input.tsx";
import { type FieldBinding, useField } from "./use-field.ts";

interface PickerFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends Omit<
  FieldBinding<Values, Name>,
  "validate"
> {
  /** The text for a value, or undefined while nothing is chosen. */
  describeValue: (value: FieldPathValue<Values, Name>) => string | undefined;
  /** The error while nothing is chosen. */
  requiredMessage?: string;
  onPress: () => void;
  /** Renders a modal picker that sets the value. */
  children?: (
    value: FieldPathValue<Values, Name>,
    setValue: (value: FieldPathValue<Values, Name>) => void,
  ) => ReactNode;
}

/** A required field whose value is chosen elsewhere: in a sheet, or on a search screen. */
export function PickerField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  hint,
  describeValue,
  requiredMessage,
  onPress,
  children,
}: PickerFieldProps<Values, Name>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function validateChoice(value: FieldPathValue<Values, Name>): string | undefined {
    return describeValue(value) ? undefined : (requiredMessage ?? t("common.form.choiceRequired"));
  }

  const { value, error, setValue, frameRef } = useField<Values, Name>(
    { control, name, validate: validateChoice },
    () => Keyboard.dismiss(),
  );
  const valueText = describeValue(value);
  const text = valueText ?? t("common.form.choose");
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        background="surface"
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          INPUT_BOX_STYLE,
          { paddingVertical: SPACE.sm, borderColor: error ? colors.danger : colors.outline },
        ]}
      >
        <Fill>
          <Text color={valueText ? "text" : "textMuted"}>{text}</Text>
        </Fill>
        <Icon icon={ChevronDown} color="textMuted" size={20} />
      </Touchable>
      {children?.(value, setValue)}
    </FieldFrame>
  );
}
