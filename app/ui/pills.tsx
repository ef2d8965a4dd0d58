import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { RADIUS, SPACE } from "./tokens.ts";
import { Touchable } from "./touchable.tsx";

interface PillsProps<Value> {
  /** The group's name, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A compact single choice among short labels. */
export function Pills<Value>({ label, options, value, onChange }: PillsProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            background={isSelected ? "action" : "surface"}
            pressedBackground={isSelected ? "actionPressed" : "sunken"}
            onPress={() => onChange(option.value)}
            style={[styles.pill, { borderColor: isSelected ? colors.action : colors.hairline }]}
          >
            <Text variant="label" color={isSelected ? "onAction" : "text"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  pill: { maxWidth: "100%", paddingHorizontal: SPACE.lg, borderRadius: RADIUS.sheet, borderWidth: 1 },
});
