import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "./icon.tsx";
import { Caption, Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { RADIUS, SPACE, type Tone, TONES } from "./tokens.ts";
import { useAnnouncement } from "./use-announcement.ts";

export interface TimelineStep {
  title: string;
  detail?: string;
  state: "done" | "current" | "upcoming" | "stopped";
}

const MARKERS: Record<TimelineStep["state"], { tone: Tone; icon?: LucideIcon }> = {
  done: { tone: "positive", icon: Check },
  current: { tone: "action", icon: Hourglass },
  upcoming: { tone: "neutral" },
  stopped: { tone: "danger", icon: X },
};

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  useAnnouncement(steps.findLast((step) => step.state !== "upcoming")?.title);
  return (
    <View role="list">
      {steps.map((step, index) => (
        <Step key={step.title} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function Step({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone, icon } = MARKERS[step.state];
  const isUpcoming = step.state === "upcoming";
  return (
    <View role="listitem" accessible style={styles.step}>
      <View role="img" aria-label={t(`common.step.${step.state}`)} style={styles.markerColumn}>
        <View style={[styles.marker, { backgroundColor: colors[TONES[tone].background] }]}>
          {icon && <Icon icon={icon} color={TONES[tone].foreground} size={16} />}
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.hairline }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <Text variant={isUpcoming ? "body" : "strong"} color={isUpcoming ? "textMuted" : "text"}>
          {step.title}
        </Text>
        {step.detail !== undefined && <Caption>{step.detail}</Caption>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACE.md },
  markerColumn: { alignItems: "center" },
  marker: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  connector: { flex: 1, width: 2 },
  text: { flex: 1, paddingTop: SPACE.xs },
  spaced: { paddingBottom: SPACE.lg },
});
