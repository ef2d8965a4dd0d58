import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Fill, Inline, Split, Stack } from "./layout.tsx";
import { Caption, Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { MIN_HEIGHT, RADIUS, SPACE } from "./tokens.ts";
import { Touchable } from "./touchable.tsx";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** The consequence of choosing it or, if `isDisabled`, why it cannot be chosen. */
  description?: string;
  /** Shown opposite the label, usually a `Money`. */
  trailing?: ReactNode;
  /** Shown at full width under the label, such as a plan's `Row`s. It must contain no control. */
  details?: ReactNode;
  isDisabled?: boolean;
}

interface ChoiceProps<Value> {
  /** The group's name, for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Radio rows. */
export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map((option, index) => (
        <RadioRow
          key={index}
          option={option}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}

interface RadioRowProps {
  option: ChoiceOption<unknown>;
  isSelected: boolean;
  onSelect: () => void;
}

function RadioRow({ option, isSelected, onSelect }: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  const { label, description, trailing, details, isDisabled = false } = option;
  const enabledBackground = isSelected ? "actionTint" : "surface";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      background={isDisabled ? "sunken" : enabledBackground}
      onPress={onSelect}
      style={[styles.row, { borderColor: isSelected ? colors.action : colors.hairline }]}
    >
      <Inline gap="md">
        <View
          style={[
            styles.radio,
            isSelected && styles.selectedRadio,
            isDisabled && styles.disabledRadio,
            { borderColor: isSelected ? colors.action : colors.outline },
          ]}
        />
        <Fill>
          <Split>
            <Text variant="strong" color={isDisabled ? "textMuted" : "text"}>
              {label}
            </Text>
            {trailing}
          </Split>
          {description !== undefined && <Caption>{description}</Caption>}
        </Fill>
      </Inline>
      {details}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT.control,
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  radio: { width: 22, height: 22, borderRadius: RADIUS.full, borderWidth: 2 },
  selectedRadio: { borderWidth: 7 },
  disabledRadio: { opacity: 0.4 },
});
