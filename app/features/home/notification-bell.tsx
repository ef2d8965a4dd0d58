import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/button.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { RADIUS, SPACE } from "../../ui/tokens.ts";

export function NotificationBell({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const hasUnread = unreadCount > 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={hasUnread ? t("home.unreadNotifications", { count: unreadCount }) : t("home.notifications")}
        onPress={() => navigation.navigate("Notifications")}
      />
      {hasUnread && (
        <View style={[styles.badge, { backgroundColor: colors.action, borderColor: colors.canvas }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 10,
    right: 10,
    width: SPACE.md,
    height: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    pointerEvents: "none",
  },
});
