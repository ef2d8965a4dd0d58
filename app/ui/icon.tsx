import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "./theme.tsx";
import { type ColorName, RADIUS, type Tone, TONES } from "./tokens.ts";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: 16 | 20 | 24;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, color = "text", size = 24 }: IconProps): ReactNode {
  const { colors, isStacked } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={isStacked ? 24 : size} />
    </View>
  );
});

export function IconBadge({ icon, tone = "action" }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon icon={icon} color={TONES[tone].foreground} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
});
