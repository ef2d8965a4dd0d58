import type { UseQueryResult } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsOnline } from "../api/use-is-online.ts";
import { useClockOffset } from "../api/use-server-time.ts";
import { LinkButton } from "./button.tsx";
import { Icon } from "./icon.tsx";
import { Inline, Split } from "./layout.tsx";
import { Caption } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { SPACE } from "./tokens.ts";
import { useAnnouncement } from "./use-announcement.ts";

export interface QueryStatus extends Pick<UseQueryResult, "error" | "dataUpdatedAt"> {
  refetch: () => Promise<unknown>;
  /** `PagedList` shows this error, with a Retry that reads one page instead of all of them. */
  isFetchNextPageError?: boolean;
}

/** Says how old the cached data is, while the app is offline or after a failed refetch. */
export function StaleDataStrip({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const updatedAt = new Date(query.dataUpdatedAt + useClockOffset());
  const isVisible = !isOnline || (query.error !== null && !query.isFetchNextPageError);
  const message = t(isOnline ? "common.refreshFailed" : "common.offline.lastUpdated", { updatedAt });
  useAnnouncement(isVisible ? message : undefined);
  if (!isVisible) return null;
  return (
    <Split role="status" style={[styles.strip, { backgroundColor: colors.sunken }]}>
      <Inline style={styles.message}>
        <Icon icon={isOnline ? TriangleAlert : WifiOff} color="textMuted" size={16} />
        <Caption>{message}</Caption>
      </Inline>
      {isOnline && <LinkButton label={t("common.retry")} onPress={query.refetch} />}
    </Split>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.lg, marginBottom: SPACE.xs },
  message: { flexShrink: 1, paddingVertical: SPACE.sm },
});
