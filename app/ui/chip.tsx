import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./icon.tsx";
import { Inline } from "./layout.tsx";
import { Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { RADIUS, SPACE, type Tone, TONES } from "./tokens.ts";

interface ChipProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone, icon }: ChipProps): ReactNode {
  const { colors, isStacked } = useTheme();
  const { foreground, background } = TONES[tone];
  // The outer row keeps the chip as narrow as its text in a parent of either direction.
  return (
    <Inline style={styles.row}>
      <Inline gap={isStacked ? "sm" : "xs"} style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={foreground} size={16} />}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "100%" },
  chip: { flexShrink: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.sheet },
});
