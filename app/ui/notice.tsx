import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LinkButton } from "./button.tsx";
import { Icon } from "./icon.tsx";
import { Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { RADIUS, SPACE, TONES } from "./tokens.ts";
import { useAnnouncement } from "./use-announcement.ts";

const TONE_ICONS = {
  neutral: Info,
  action: Info,
  positive: CircleCheck,
  caution: Clock,
  danger: TriangleAlert,
};

interface NoticeProps {
  /** A `danger` notice is announced to screen readers. */
  tone?: keyof typeof TONE_ICONS;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({
  tone = "action",
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const { colors, isStacked } = useTheme();
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? "alert" : undefined}
      style={[
        styles.notice,
        !isStacked && styles.inline,
        { backgroundColor: colors[TONES[tone].background] },
      ]}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={20} />
      <View style={styles.text}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && (
          <View style={styles.action}>
            <LinkButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
  inline: { flexDirection: "row" },
  text: { flexShrink: 1 },
  action: { marginBottom: -SPACE.sm },
});
