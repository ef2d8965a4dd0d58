import type { FeedItem } from "@lending/core/api/notifications.ts";
import type { LucideIcon } from "lucide-react-native";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Ticket from "lucide-react-native/icons/ticket";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../i18n/use-format.ts";
import { useOpenDestination } from "../../navigation/use-open-destination.ts";
import { IconBadge } from "../../ui/icon.tsx";
import { Fill } from "../../ui/layout.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { RADIUS, SPACE, type Tone } from "../../ui/tokens.ts";
import { Touchable } from "../../ui/touchable.tsx";
import { describeFeedItem } from "./describe-feed-item.ts";

const BADGES: Record<FeedItem["type"], { icon: LucideIcon; tone: Tone }> = {
  installment_due: { icon: CalendarClock, tone: "caution" },
  payment_result: { icon: CircleCheck, tone: "positive" },
  charges_lifted: { icon: CalendarCheck, tone: "positive" },
  application_decision: { icon: CircleCheck, tone: "positive" },
  raffle_entry: { icon: Ticket, tone: "reward" },
  raffle_prize: { icon: Trophy, tone: "reward" },
  kyc_decision: { icon: ShieldCheck, tone: "positive" },
  deposit_matured: { icon: PiggyBank, tone: "positive" },
  payout_result: { icon: ArrowDownLeft, tone: "positive" },
  refund: { icon: Undo2, tone: "positive" },
  new_sign_in: { icon: Smartphone, tone: "caution" },
};

const FAILURE_BADGE = { icon: TriangleAlert, tone: "danger" } as const;
const FAILURE_STATUSES = ["failed", "reversed", "rejected", "declined"];

export function FeedRow({ item, isUnread }: { item: FeedItem; isUnread: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors, isStacked } = useTheme();
  const format = useFormat();
  const openDestination = useOpenDestination();
  const { title, detail, destination } = describeFeedItem(t, item);
  const isFailure = "status" in item && FAILURE_STATUSES.includes(item.status);
  return (
    <Touchable onPress={() => openDestination(destination)} style={styles.row}>
      {!isStacked && <IconBadge {...(isFailure ? FAILURE_BADGE : BADGES[item.type])} />}
      <Fill>
        <Text variant={isUnread ? "strong" : "body"}>{title}</Text>
        <Text variant="caption" color={isUnread ? "text" : "textMuted"}>
          {detail}
        </Text>
        <Caption>{format.time(item.createdAt)}</Caption>
      </Fill>
      {isUnread && (
        <View
          role="img"
          aria-label={t("notifications.unread")}
          style={[styles.unreadMark, { backgroundColor: colors.action }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    outlineOffset: -2,
  },
  unreadMark: { width: SPACE.sm, height: SPACE.sm, marginTop: SPACE.sm, borderRadius: RADIUS.full },
});
